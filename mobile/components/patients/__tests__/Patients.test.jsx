import { act, screen, waitFor } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';
import { queryClient } from '@/lib/queryClient';
import { endSession } from '@/stores/session';
import { files } from '@/testing/fakeFiles';
import { failing, noNetwork, refusal } from '@/testing/fakeServer';
import { announce } from '@/testing/fakeSocket';
import { fill, finishDismissal, press } from '@/testing/gestures';
import { openApp } from '@/testing/openApp';
import { appointment, conversation, list, patient } from '@/testing/records';

async function openPatient(changes) {
	const server = await openApp('/patients', {
		answers: {
			'GET /patients': list([patient(changes)]),
			'GET /patients/p1': patient(changes),
			'GET /patients/p1/export': { patient: patient(changes) },
			'GET /appointments': list([appointment()]),
			'GET /conversations': list([conversation()]),
		},
	});
	await press(/•••• 5678/);
	await screen.findByText('+52 55 1234 5678');
	return server;
}

async function chooseFromMenu(action) {
	await press('Más opciones');
	await press(action);
	await finishDismissal('Más opciones');
}

test('the list masks phones, and a search with no match says so', async () => {
	const answer = ({ params }) => list(params.q === 'zoe' ? [] : [patient()]);
	await openApp('/patients', { answers: { 'GET /patients': answer } });
	await screen.findByText('•••• 5678');
	expect(screen.queryByText(/1234/)).toBeNull();
	await fill('Buscar paciente', ' zoe ');
	expect(await screen.findByText('Sin resultados')).toBeOnTheScreen();
});

test("the detail has the history, and the consent's date in the practice's zone", async () => {
	await openPatient();
	expect(screen.getByText('4 de enero de 2027')).toBeOnTheScreen();
	expect(await screen.findByText('Viernes 8 de enero')).toBeOnTheScreen();
});

test('without consent there is no name to edit and no booking', async () => {
	await openPatient({ name: null, consentAt: null });
	await press('Más opciones');
	expect(screen.getByRole('button', { name: 'Exportar datos' })).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /Editar datos|Nueva cita/ })).toBeNull();
});

test('an export goes to the share sheet as a JSON file, which leaves with the session', async () => {
	await openPatient();
	await chooseFromMenu('Exportar datos');
	await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
	const [uri, { mimeType }] = Sharing.shareAsync.mock.lastCall;
	expect([JSON.parse(files.get(uri)), mimeType]).toEqual([
		{ patient: patient() },
		'application/json',
	]);
	await act(() => endSession());
	expect(files.size).toBe(0);
});

test('"No contactar" falls back when it could not be saved', async () => {
	const server = await openPatient();
	server.answers['PATCH /patients/p1'] = failing(refusal(503, { message: 'En mantenimiento.' }));
	await press(/No contactar/, 'switch');
	await screen.findByText('En mantenimiento.');
	expect(screen.getByRole('switch', { name: /No contactar/ })).not.toBeChecked();
});

test('a failed deletion keeps its dialog and shows the cause', async () => {
	const server = await openPatient();
	server.answers['DELETE /patients/p1'] = failing(refusal(503, { message: 'En mantenimiento.' }));
	await chooseFromMenu('Eliminar paciente');
	await screen.findByText(/Cancelaremos 1 cita futura/);
	await press('Sí, eliminar');
	await screen.findByText('En mantenimiento.');
	expect(screen.getByText('¿Eliminar a María Pérez?')).toBeOnTheScreen();
});

test('a patient erased elsewhere leaves memory even if the network then drops', async () => {
	const server = await openPatient();
	for (const key of Object.keys(server.answers)) server.answers[key] = failing(noNetwork());
	await announce('patient:erased', { patientId: 'p1', conversationId: 'c1' });
	await screen.findByText('No se pudo cargar');
	expect(JSON.stringify(queryClient.getQueriesData({}))).not.toMatch(/María|5678/);
});
