import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { readToken } from '@/lib/tokenStorage';
import { failing, refusal, timeout } from '@/testing/fakeServer';
import { fill, press } from '@/testing/gestures';
import { openApp } from '@/testing/openApp';
import { professional } from '@/testing/professional';

const openSignUp = (answer) =>
	openApp('/sign-up', {
		signedIn: false,
		me: professional({ onboardingStep: 0 }),
		answers: { 'POST /auth/signup': answer },
	});

async function typeCredentials() {
	await fill('Correo', '  Ana@Example.COM ');
	await fill('Contraseña', 'una clave larga');
}

afterEach(() => jest.restoreAllMocks());

test('sign-up sends a clean address and an unticked box, keeps the token and opens Onboarding', async () => {
	const server = await openSignUp({ token: 'fresh' });
	await typeCredentials();
	await press('Crear cuenta');
	await screen.findByText('Paso 1 de 3');
	expect(server.sent('POST /auth/signup')).toEqual([
		{ email: 'ana@example.com', password: 'una clave larga', marketingOptIn: false },
	]);
	expect(await readToken()).toBe('fresh');
});

test('mistakes are named beside their fields and nothing is sent', async () => {
	const server = await openSignUp({});
	await fill('Correo', 'ana@');
	await fill('Contraseña', 'corta');
	await press('Crear cuenta');
	expect(await screen.findByText(/correo válido/)).toBeOnTheScreen();
	expect(screen.getByText('Usa al menos 8 caracteres.')).toBeOnTheScreen();
	expect(server.sent('POST /auth/signup')).toEqual([]);
});

test('a taken address is explained, and follows the professional to sign-in', async () => {
	await openSignUp(
		failing(refusal(409, { code: 'email_taken', field: 'email', message: 'Ya hay una cuenta.' })),
	);
	await typeCredentials();
	await press('Crear cuenta');
	await screen.findByText('Ya hay una cuenta.');
	await press('Inicia sesión');
	await screen.findByRole('button', { name: 'Entrar' });
	expect(screen.getByLabelText('Correo')).toHaveDisplayValue(/Ana@Example/);
});

test('after a timeout, Retry sends what was typed again', async () => {
	const server = await openSignUp(failing(timeout()));
	await typeCredentials();
	await press('Crear cuenta');
	await screen.findByText('El servidor tardó demasiado en responder.');
	server.answers['POST /auth/signup'] = { token: 'fresh' };
	await press('Reintentar');
	expect(await screen.findByText('Paso 1 de 3')).toBeOnTheScreen();
});

test.each([
	['ios', 0],
	['android', 1],
])('on %s there are %i Google buttons', async (platform, count) => {
	jest.replaceProperty(Platform, 'OS', platform);
	await openSignUp({});
	await screen.findByRole('button', { name: 'Crear cuenta' });
	expect(screen.queryAllByRole('button', { name: 'Continuar con Google' })).toHaveLength(count);
});
