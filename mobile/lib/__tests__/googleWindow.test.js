import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { askGoogle } from '../googleWindow';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove() {} })) }));

const CONSENT = { url: 'https://accounts.example/auth', state: 's1' };
const returnWith = (tail) =>
	openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `citas://oauth${tail}` });

afterEach(() => jest.restoreAllMocks());

test('it reads a code from the query and an ID token from the fragment', async () => {
	returnWith('?code=c1&state=s1');
	expect(await askGoogle(CONSENT)).toEqual({ code: 'c1', state: 's1' });
	returnWith('#id_token=t1&state=s1');
	expect(await askGoogle(CONSENT)).toEqual({ id_token: 't1', state: 's1' });
	expect(openAuthSessionAsync).toHaveBeenLastCalledWith(CONSENT.url, 'citas://oauth', {});
});

test('an answer to another request is refused', async () => {
	returnWith('?code=c1&state=other');
	await expect(askGoogle(CONSENT)).rejects.toMatchObject({ code: 'refused' });
});

test('on Android, a link that arrives after the dismissal still finishes the consent', async () => {
	jest.replaceProperty(Platform, 'OS', 'android');
	openAuthSessionAsync.mockImplementation(async () => {
		const [, deliver] = Linking.addEventListener.mock.lastCall;
		setTimeout(() => deliver({ url: 'citas://oauth?code=late&state=s1' }));
		return { type: 'dismiss' };
	});
	expect(await askGoogle(CONSENT)).toMatchObject({ code: 'late' });
});

test("Google's link never navigates away from the screen that waits for it", () => {
	expect(redirectSystemPath({ path: 'citas://oauth?code=c1', initial: false })).toBeNull();
	expect(redirectSystemPath({ path: 'citas://oauth?code=c1', initial: true })).toBe('/');
	expect(redirectSystemPath({ path: 'citas://settings', initial: false })).toBe('citas://settings');
});
