import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
	persistQueryClientRestore,
	persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { forgetToken } from '@/lib/tokenStorage';
import { beginSession, endSession } from '@/stores/session';
import { appointment, conversation, list, message, patient } from '@/testing/records';
import { offlineCache } from '../offlineCache';

const paged = (...pages) => ({ pages, pageParams: pages.map(() => null) });
const stored = async () =>
	JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const save = (queryClient) => persistQueryClientSave({ ...offlineCache, queryClient });

async function restored() {
	const queryClient = new QueryClient();
	await persistQueryClientRestore({ ...offlineCache, queryClient });
	const queries = queryClient.getQueriesData({});
	queryClient.clear();
	return Object.fromEntries(queries.map(([[name], data]) => [name, data]));
}

let client;

beforeEach(async () => {
	await beginSession('token');
	client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
	client.setQueryData(['agenda'], [appointment()]);
	client.setQueryData(['inbox'], paged(list([conversation()]), list([conversation({ id: 'c2' })])));
	client.setQueryData(['conversation'], conversation());
	client.setQueryData(['messages'], paged(list([message()])));
	client.setQueryData(['patient'], patient());
	await save(client);
});

test('keeps the Agenda and the top of the Inbox, and no message text', async () => {
	expect(await restored()).toEqual({
		agenda: [appointment()],
		inbox: paged(list([conversation({ lastMessage: null })])),
	});
	expect(await stored()).not.toContain(message().text);
});

test('keeps a list whose refresh failed', async () => {
	const queryFn = () => Promise.reject(new Error('offline'));
	await client.prefetchQuery({ queryKey: ['agenda'], queryFn });
	await save(client);
	expect((await restored()).agenda).toEqual([appointment()]);
});

test('a save that was waiting when the session ended writes nothing', async () => {
	const waiting = save(client);
	await endSession();
	await waiting;
	expect(await stored()).toBe('[]');
});

test.each([
	['another account', () => beginSession('another token')],
	['a phone that lost its token', forgetToken],
])('%s finds nothing, and wipes it', async (_, change) => {
	await change();
	expect(await restored()).toEqual({});
	expect(await stored()).toBe('[]');
});
