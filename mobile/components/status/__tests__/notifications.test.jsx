import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { press } from '@/testing/gestures';
import { openApp } from '@/testing/openApp';

const REASON = 'Entérate cuando un paciente te necesite';
const TOKEN = 'ExponentPushToken[phone]';

const permissionIs = (granted, canAskAgain) =>
	Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });

beforeEach(() => Notifications.requestPermissionsAsync.mockReset());

test("the reason comes before the system's prompt, and a yes registers the phone", async () => {
	permissionIs(false, true);
	Notifications.requestPermissionsAsync.mockImplementation(
		async () => void permissionIs(true, true),
	);
	const server = await openApp('/');
	await screen.findByText(REASON);
	expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
	await press('Activar avisos');
	await waitFor(() => expect(server.sent('POST /devices')).toEqual([{ token: TOKEN }]));
	expect(screen.queryByText(REASON)).toBeNull();
});

test('a prompt that fails says so, and can be asked for again', async () => {
	permissionIs(false, true);
	Notifications.requestPermissionsAsync.mockRejectedValue(new Error('No activity found'));
	await openApp('/');
	await press('Activar avisos');
	await screen.findByText('No se pudo pedir el permiso para avisarte.');
	expect(screen.getByText(REASON)).toBeOnTheScreen();
});

test('"Ahora no" spends no prompt', async () => {
	permissionIs(false, true);
	await openApp('/');
	await press('Ahora no');
	await waitFor(() => expect(screen.queryByText(REASON)).toBeNull());
	expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("Settings explains a denial and opens the system's settings", async () => {
	permissionIs(false, false);
	Linking.openSettings.mockResolvedValue();
	await openApp('/settings');
	await screen.findByText('Tu teléfono bloquea los avisos');
	await press('Abrir ajustes del sistema');
	expect(Linking.openSettings).toHaveBeenCalled();
});

test('signing out takes this phone off the alerts', async () => {
	permissionIs(true, true);
	const server = await openApp('/settings');
	await waitFor(() => expect(server.sent('POST /devices')).toHaveLength(1));
	await press('Cerrar sesión');
	await screen.findByRole('button', { name: 'Entrar' });
	expect(server.sent('POST /auth/logout')).toEqual([{ pushToken: TOKEN }]);
});
