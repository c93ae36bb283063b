import { screen } from '@testing-library/react-native';
import { readToken } from '@/lib/tokenStorage';
import { failing, refusal, timeout } from '@/testing/fakeServer';
import { press } from '@/testing/gestures';
import { openApp } from '@/testing/openApp';
import { professional } from '@/testing/professional';

test('a fresh install opens on sign-up', async () => {
	await openApp('/', { signedIn: false });
	expect(await screen.findByRole('heading', { name: 'Crea tu cuenta' })).toBeOnTheScreen();
});

test('a stored token opens the Agenda and is sent as a bearer header', async () => {
	const server = await openApp('/');
	expect(await screen.findByText('Sin citas')).toBeOnTheScreen();
	expect(server.calls.find((call) => call.key === 'GET /me').headers.Authorization).toBe(
		'Bearer token',
	);
});

test('a 401 forgets the token and goes to sign-in', async () => {
	await openApp('/', { me: failing(refusal(401, { code: 'unauthorized' })) });
	expect(await screen.findByRole('heading', { name: 'Inicia sesión' })).toBeOnTheScreen();
	expect(await readToken()).toBeNull();
});

test('a slow server ends in Retry, which opens the account', async () => {
	const server = await openApp('/', { me: failing(timeout()) });
	await screen.findByText('El servidor tardó demasiado en responder.');
	server.answers['GET /me'] = professional();
	await press('Reintentar');
	expect(await screen.findByText('Sin citas')).toBeOnTheScreen();
});
