import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { screen as routes } from 'expo-router/testing-library';
import { io } from 'socket.io-client';
import { failing, refusal, timeout } from '@/testing/fakeServer';
import { announce } from '@/testing/fakeSocket';
import { fill, press } from '@/testing/gestures';
import { openApp } from '@/testing/openApp';
import { appointment, conversation, HANDOFF, list, message } from '@/testing/records';

const SEND = 'POST /conversations/c1/messages';

// The chat draws nothing until it has a height.
const layOutChat = async () =>
	fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
		nativeEvent: { layout: { height: 600 } },
	});

const threadAnswers = (changes, messages = [message()]) => ({
	'GET /conversations': list([conversation(changes)]),
	'GET /conversations/c1': conversation(changes),
	'GET /conversations/c1/messages': list(messages),
});

async function openThread(changes, messages) {
	const server = await openApp('/inbox', { answers: threadAnswers(changes, messages) });
	await press(/María Pérez/);
	await layOutChat();
	return server;
}

test.each(['handoff:opened', 'connect'])(
	'%s brings the badge to the row and the tab',
	async (event) => {
		const server = await openApp('/inbox', { answers: threadAnswers() });
		await screen.findByText('Me duele la espalda');
		expect(io.mock.lastCall[1].auth).toEqual({ token: 'token' });
		server.answers['GET /conversations'] = list([conversation(HANDOFF)], { attentionCount: 1 });
		await announce(event, { conversationId: 'c1' });
		expect(await screen.findByText('Tema clínico')).toBeOnTheScreen();
		expect(screen.getByLabelText('Por atender: 1, Mensajes')).toBeOnTheScreen();
	},
);

test('the filter leaves what needs attention, and a nameless patient goes by four digits', async () => {
	const flagged = conversation({
		id: 'c2',
		patientName: null,
		flagged: true,
		needsAttention: true,
	});
	const answer = ({ params }) => list(params.filter ? [flagged] : [conversation(), flagged]);
	await openApp('/inbox', { answers: { 'GET /conversations': answer } });
	await screen.findByText('María Pérez');
	await press('Requieren atención', 'radio');
	expect(await screen.findByText('Paciente •••• 5678')).toBeOnTheScreen();
	expect(screen.queryByText('María Pérez')).toBeNull();
});

test("each message has its sender, its delivery, and its day in the practice's zone", async () => {
	await openThread({}, [
		message({ createdAt: '2027-01-08T03:00:00.000Z' }),
		message({ id: 'm2', sender: 'assistant', deliveryStatus: 'read' }),
		message({ id: 'm3', sender: 'professional', held: true }),
	]);
	for (const text of [
		'Ayer',
		'Paciente · 21:00',
		'Hoy',
		'Asistente · 8:30 · Leído',
		'Tú · 8:30 · En espera de que conteste',
	]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
});

test('a reply that timed out stays in the box, and goes again under the same id', async () => {
	const server = await openThread();
	server.answers[SEND] = failing(timeout());
	await fill('Mensaje', 'Te llamo en un momento');
	await press('Enviar');
	await screen.findByText('No se confirmó el envío');
	expect(screen.getByLabelText('Mensaje')).toHaveDisplayValue('Te llamo en un momento');
	server.answers[SEND] = message();
	await press('Enviar');
	await waitFor(() => expect(screen.getByLabelText('Mensaje')).toHaveDisplayValue(''));
	const [first, second] = server.sent(SEND);
	expect(first).toEqual({ text: 'Te llamo en un momento', clientId: expect.any(String) });
	expect(second).toEqual(first);
});

test('a blank or oversized reply cannot be sent, and a draft outlasts the screen', async () => {
	await openThread();
	await fill('Mensaje', ' \n');
	expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
	await fill('Mensaje', 'a'.repeat(4097));
	expect(screen.getByText('Usa como máximo 4096 caracteres.')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
	await fill('Mensaje', 'A medio escribir');
	await press('Atrás');
	await press(/María Pérez/);
	await layOutChat();
	expect(screen.getByLabelText('Mensaje')).toHaveDisplayValue('A medio escribir');
});

test.each([
	[{}, 'WhatsApp te deja responder hasta mañana a las 8:30.', true],
	[{ noContact: true }, 'WhatsApp te deja responder hasta mañana a las 8:30.', true],
	[{ windowOpenUntil: null }, /^Pasaron más de 24 horas/, true],
	[{ windowOpenUntil: null, noContact: true }, /^Pidió no recibir mensajes/, false],
])('the reply box explains the 24-hour window of %j', async (changes, note, writable) => {
	await openThread(changes);
	expect(screen.getByText(note)).toBeOnTheScreen();
	expect(screen.getByLabelText('Mensaje').props.readOnly).toBe(!writable);
});

test("WhatsApp's bold marks become bold, and other asterisks stay", async () => {
	await openThread({}, [message({ text: '*Psic. Ana*\n2*3*4 y * suelto *' })]);
	expect(screen.getByText('Psic. Ana')).toBeOnTheScreen();
	expect(screen.getByText('Psic. Ana 2*3*4 y * suelto *')).toBeOnTheScreen();
});

test('a refused resend says why', async () => {
	const server = await openThread({}, [message({ sender: 'assistant', deliveryStatus: 'failed' })]);
	const outdated = refusal(409, { code: 'outdated', message: 'La cita ya pasó.' });
	server.answers['POST /conversations/c1/messages/m1/retry'] = failing(outdated);
	await press('Reintentar');
	expect(await screen.findByText('La cita ya pasó.')).toBeOnTheScreen();
});

test.each([
	[{ kind: 'handoff', conversationId: 'c1' }, '/conversations/c1'],
	[{ kind: 'moved', appointmentId: 'a1' }, '/visits/a1'],
	[{ kind: 'calendar_expired' }, '/settings/calendar'],
])('a tap on the push %j opens its subject', async (data, pathname) => {
	const tap = { notification: { request: { content: { data } } } };
	Notifications.useLastNotificationResponse.mockReturnValue(tap);
	Notifications.clearLastNotificationResponse.mockImplementation(() =>
		Notifications.useLastNotificationResponse.mockReturnValue(null),
	);
	await openApp('/', { answers: { ...threadAnswers(), 'GET /appointments/a1': appointment() } });
	await waitFor(() => expect(routes).toHavePathname(pathname));
	expect(Notifications.useLastNotificationResponse()).toBeNull();
});
