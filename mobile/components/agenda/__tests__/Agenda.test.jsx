import { act, screen, waitFor } from '@testing-library/react-native';
import { setOnline } from '@/stores/connection';
import { failing, noNetwork, refusal, timeout } from '@/testing/fakeServer';
import { announce } from '@/testing/fakeSocket';
import { press } from '@/testing/gestures';
import { openApp } from '@/testing/openApp';
import { appointment, list } from '@/testing/records';

const button = (name) => screen.getByRole('button', { name });
const choose = (name) => press(name, 'radio');

const inRange =
	(appointments) =>
	({ params: { from, to } }) =>
		list(
			appointments.filter(
				({ start }) => new Date(start) >= new Date(from) && new Date(start) < new Date(to),
			),
		);

const openDetail = (changes, answers) =>
	openApp('/visits/a1', {
		answers: {
			'GET /appointments/a1': appointment({ reminders: [], ...changes }),
			'GET /slots': list([{ start: '2027-01-08T16:00:00-06:00' }]),
			...answers,
		},
	});

test("the day is the server's, and the week shows the other days", async () => {
	const tuesday = { id: 'a2', patientName: 'Luis Soto', start: '2027-01-05T09:00:00-06:00' };
	await openApp('/', {
		answers: { 'GET /appointments': inRange([appointment(tuesday), appointment()]) },
	});
	expect(await screen.findByRole('button', { name: /María Pérez/ })).toHaveTextContent(
		/11:10.*12:00.*Presencial.*Agendada/,
	);
	expect(screen.getByText('Hoy, viernes 8 de enero')).toBeOnTheScreen();
	expect(screen.queryByText('Luis Soto')).toBeNull();
	await choose('Semana');
	expect(await screen.findByText('Luis Soto')).toBeOnTheScreen();
	await press('Semana siguiente');
	expect(await screen.findByText('Sin citas')).toBeOnTheScreen();
});

test('a failed load offers Retry, and never passes for an empty day', async () => {
	const server = await openApp('/', { answers: { 'GET /appointments': failing(timeout()) } });
	await screen.findByText('No se pudo cargar');
	expect(screen.queryByText('Sin citas')).toBeNull();
	server.answers['GET /appointments'] = inRange([appointment()]);
	await press('Reintentar');
	expect(await screen.findByText('María Pérez')).toBeOnTheScreen();
});

test('a calendar that cannot be read is mentioned above the appointments', async () => {
	await openApp('/', {
		answers: {
			'GET /appointments': inRange([appointment()]),
			'GET /calendar/busy': failing(refusal(503, { code: 'calendar_unavailable' })),
		},
	});
	await screen.findByText('No pudimos leer los demás eventos de tu calendario.');
	expect(await screen.findByText('María Pérez')).toBeOnTheScreen();
});

test('a change announced during a read is not lost to that older answer', async () => {
	let answerLate;
	const older = new Promise((resolve) => (answerLate = resolve));
	const server = await openApp('/', { answers: { 'GET /appointments': () => older } });
	await waitFor(() => expect(server.sent('GET /appointments')).not.toHaveLength(0));
	server.answers['GET /appointments'] = inRange([appointment()]);
	await announce('appointment:updated', { appointmentId: 'a1' });
	await act(async () => answerLate(list([])));
	expect(await screen.findByText('María Pérez')).toBeOnTheScreen();
});

test('offline, an appointment opens from its row and cannot be changed', async () => {
	const server = await openApp('/', { answers: { 'GET /appointments': inRange([appointment()]) } });
	await screen.findByText('María Pérez');
	for (const key of ['GET /me', 'GET /health', 'GET /appointments/a1']) {
		server.answers[key] = failing(noNetwork());
	}
	await act(async () => setOnline(false));
	await press(/María Pérez/);
	await screen.findByText('No se pudieron cargar los recordatorios');
	expect(button('Mover')).toBeDisabled();
	expect(button('Cancelar cita')).toBeDisabled();
});

test('the reminder log gives the reason for a skip', async () => {
	const skipped = { sendAt: '2027-01-07T11:10:00-06:00', status: 'skipped', reason: 'past' };
	await openDetail({ reminders: [skipped] });
	expect(await screen.findByText('Jue 7 ene, 11:10')).toBeOnTheScreen();
	expect(screen.getByText('Su hora ya había pasado.')).toBeOnTheScreen();
});

test('a move that timed out is retried as the same request', async () => {
	const server = await openDetail({}, { 'POST /appointments/a1/move': failing(timeout()) });
	await press('Mover');
	expect(button('Guardar')).toBeDisabled();
	await choose('16:00');
	await press('Guardar');
	await screen.findByText('El servidor tardó demasiado en responder.');
	server.answers['POST /appointments/a1/move'] = { notice: 'sent' };
	await press('Reintentar');
	await screen.findByText('Cita movida. Le avisamos por WhatsApp.');
	const [first, second] = server.sent('POST /appointments/a1/move');
	expect(first).toEqual({ start: '2027-01-08T16:00:00-06:00', clientId: expect.any(String) });
	expect(second).toEqual(first);
});

test('cancelling asks first, and says when the patient was not told', async () => {
	const server = await openDetail({}, { 'POST /appointments/a1/cancel': { notice: 'withheld' } });
	await press('Cancelar cita');
	expect(server.sent('POST /appointments/a1/cancel')).toHaveLength(0);
	await press('Sí, cancelar');
	await screen.findByText('Cita cancelada. No le avisamos: pidió no recibir mensajes.');
});

test.each([
	['move', 'Mover cita', () => press('Mover').then(() => choose('16:00')), 'Guardar'],
	['cancel', '¿Cancelar esta cita?', () => press('Cancelar cita'), 'Sí, cancelar'],
])(
	"the phone's back button during a %s does not hide its failure",
	async (call, label, open, confirm) => {
		let fail;
		const answer = () => new Promise((_, reject) => (fail = reject));
		await openDetail({}, { [`POST /appointments/a1/${call}`]: answer });
		await open();
		await press(confirm);
		await waitFor(() => expect(button(confirm)).toBeDisabled());
		const [modal] = screen.UNSAFE_getAllByProps({ 'aria-label': label });
		await act(async () => modal.props.onRequestClose());
		await act(async () => fail(timeout()));
		expect(await screen.findByText('El servidor tardó demasiado en responder.')).toBeOnTheScreen();
	},
);

test('an appointment that has begun takes its outcome instead of changes', async () => {
	const server = await openDetail({ start: '2027-01-08T08:30:00-06:00' });
	await choose('No asistió');
	expect(server.sent('POST /appointments/a1/outcome')).toEqual([{ status: 'no_show' }]);
	expect(screen.queryByRole('button', { name: 'Mover' })).toBeNull();
});
