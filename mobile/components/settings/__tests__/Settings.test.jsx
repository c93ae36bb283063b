import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { failing, refusal } from '@/testing/fakeServer';
import { fill, finishDismissal, press } from '@/testing/gestures';
import { openApp } from '@/testing/openApp';
import { professional } from '@/testing/professional';

test('sharing hands the system a ready message with the name and the link', async () => {
	const share = jest.spyOn(Share, 'share').mockResolvedValue({});
	await openApp('/settings');
	await press('Compartir');
	const [{ message }] = share.mock.lastCall;
	expect(message).toContain('Psic. Ana López');
	expect(message.endsWith(professional().link)).toBe(true);
});

test('a share sheet that does not open says so', async () => {
	jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity found'));
	await openApp('/settings');
	await press('Compartir');
	expect(await screen.findByText('No se pudo compartir el link.')).toBeOnTheScreen();
});

test('a greeting over 300 characters is explained and cannot be saved', async () => {
	await openApp('/settings');
	await press(/^Saludo/);
	await fill('Tu saludo', 'a'.repeat(301));
	expect(await screen.findByText('Usa como máximo 300 caracteres.')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Guardar' })).toBeDisabled();
});

test('a failed save keeps the sheet, and closing it asks first', async () => {
	await openApp('/settings', {
		answers: { 'PATCH /me': failing(refusal(503, { message: 'En mantenimiento.' })) },
	});
	await press(/^Saludo/);
	await fill('Tu saludo', 'Con gusto te atiendo.');
	await press('Guardar');
	await screen.findByText('En mantenimiento.');
	await press('Cerrar');
	await press('Seguir editando');
	expect(screen.getByLabelText('Tu saludo')).toHaveDisplayValue('Con gusto te atiendo.');
	await press('Cerrar');
	await press('Descartar');
	// iOS would leave the sheet stuck on screen if it went together with its dialog.
	expect(screen.getByLabelText('Tu saludo')).toBeOnTheScreen();
	await finishDismissal('¿Descartar los cambios?');
	await waitFor(() => expect(screen.queryByLabelText('Tu saludo')).toBeNull());
});

test('deleting the account counts the future appointments and needs the typed word', async () => {
	const server = await openApp('/delete-account', {
		answers: { 'GET /me/deletion': { futureAppointments: 3, patients: 12 } },
	});
	await screen.findByText('Tienes 3 citas futuras');
	expect(screen.getByRole('button', { name: 'Eliminar mi cuenta' })).toBeDisabled();
	await fill('Escribe ELIMINAR para confirmar', ' eliminar ');
	await press('Eliminar mi cuenta');
	await screen.findByRole('button', { name: 'Entrar' });
	expect(server.sent('DELETE /me')).toHaveLength(1);
});
