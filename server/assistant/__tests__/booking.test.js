import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { HOUR, MINUTE } from '#server/clock';
import { slotsIn, startSandbox } from '#testing/harness';

const world = await startSandbox({ environment: { SERVICE_TIMEOUT_MS: '1500' } });
const { google } = world.standIns;
after(world.close);
afterEach(google.recover);

const TRY_LATER = 'Por ahora no puedo consultar la agenda. Por favor intenta más tarde.';
const MONDAY_MORNINGS = { windows: [{ weekday: 1, start: '09:00', end: '13:00' }] };
const hoursIn = (message) => slotsIn(message).map(({ title }) => /\d+:\d\d/.exec(title)[0]);

async function mondayPractice(...events) {
	const practice = await world.practice({ availability: MONDAY_MORNINGS, pro: 'monthly' });
	for (const event of events)
		await world.api.post(`/sandbox/google/${practice.account}/events`, event);
	const patient = world.patient();
	await patient.join(practice);
	return { practice, patient };
}

const onMonday = (start, end, more) => ({
	start: { dateTime: new Date(world.next(1, start)).toISOString() },
	end: { dateTime: new Date(world.next(1, end)).toISOString() },
	...more,
});

async function calendarCallsDuring(work) {
	const before = { ...google.calls };
	await work();
	const made = Object.entries(google.calls).map(([name, count]) => [
		name,
		count - (before[name] ?? 0),
	]);
	return Object.fromEntries(made.filter(([, count]) => count > 0));
}

test('acceptance check 2: without a subscription the patient is turned away once, and flagged', async () => {
	const practice = await world.practice({ pro: false });
	const patient = world.patient();
	const reply = await patient.say(practice.linkText);
	assert.equal(
		reply.text,
		'El consultorio no está recibiendo citas por este medio; por favor contacta directamente',
	);
	assert.deepEqual(await patient.act({ text: 'hola?' }), []);
	const [conversation] = await practice.conversations();
	assert.deepEqual([conversation.needsAttention, conversation.handoffOpen], [true, false]);

	await practice.api.post('/billing/purchase', { productId: 'monthly' });
	await patient.join(practice);
	await patient.tap(/9:00/);
	assert.equal((await practice.conversations())[0].needsAttention, false);
});

test('acceptance checks 3 and 4: 9:00 and 11:10 are offered, and 11:10 is booked with two reminders', async () => {
	const { practice, patient } = await mondayPractice(onMonday('10:00', '11:00'));
	const offering = await calendarCallsDuring(async () => {
		assert.deepEqual(hoursIn(await patient.say('¿tiene lugar el lunes?')), ['9:00', '11:10']);
	});
	const booking = await calendarCallsDuring(() => patient.tap(/11:10/));
	assert.deepEqual(offering, { 'events.list': 1 });
	assert.deepEqual(booking, { 'events.list': 1, 'events.insert': 1 });

	const [appointment] = await practice.appointments();
	assert.deepEqual(
		[appointment.start, appointment.status],
		['2027-01-11T11:10:00-06:00', 'booked'],
	);
	const event = (await practice.events()).find(({ id }) => id === appointment.calendarEventId);
	assert.equal(Date.parse(event.start.dateTime), Date.parse(appointment.start));
	assert.equal(event.summary, 'Luis Pérez (Presencial)');
	assert.ok(!JSON.stringify(event).includes(patient.from.slice(-10)));
	assert.deepEqual((await practice.api.get(`/appointments/${appointment.id}`)).reminders, [
		{ sendAt: '2027-01-10T11:10:00-06:00', status: 'pending', reason: null },
		{ sendAt: '2027-01-11T09:10:00-06:00', status: 'pending', reason: null },
	]);
});

test('events that are Free or declined block nothing; a Busy all-day event blocks its day', async () => {
	const allDay = { start: { date: '2027-01-11' }, end: { date: '2027-01-12' } };
	const declined = onMonday('09:00', '13:00', {
		attendees: [{ self: true, email: 'yo@example.com', responseStatus: 'declined' }],
	});
	const open = await mondayPractice({ ...allDay, transparency: 'transparent' }, declined);
	assert.deepEqual(hoursIn(await open.patient.say('el lunes')), [
		'9:00',
		'10:00',
		'11:00',
		'12:00',
	]);

	const closed = await mondayPractice(allDay);
	const reply = await closed.patient.say('el lunes');
	assert.match(reply.text, /No tengo lugar/);
	assert.ok(slotsIn(reply).every(({ title }) => !title.startsWith('Lun 11')));
});

test('whoever loses a slot is offered new ones', async () => {
	const { practice, patient } = await mondayPractice();
	const rival = world.patient();
	await rival.join(practice, 'Rosa Vega');
	await Promise.all([patient.say('el lunes'), rival.say('el lunes')]);
	const replies = await Promise.all([patient.tap(/Lun 11, 9:00/), rival.tap(/Lun 11, 9:00/)]);
	const [loser, ...others] = replies.filter(({ text }) => !/agendada/.test(text));
	assert.deepEqual(others, []);
	assert.match(loser.text, /ya no está disponible/);
	assert.deepEqual(hoursIn(loser), ['10:00', '11:00', '12:00']);
	assert.equal((await practice.events()).length, 1);
});

test('an event added after the offer is seen before booking', async () => {
	const { practice, patient } = await mondayPractice();
	await patient.say('el lunes');
	await world.api.post(`/sandbox/google/${practice.account}/events`, onMonday('09:15', '09:30'));
	assert.match((await patient.tap(/Lun 11, 9:00/)).text, /ya no está disponible/);
	assert.deepEqual(await practice.appointments(), []);
});

test('a calendar that cannot be read offers nothing, and is not taken for revoked', async () => {
	const { practice, patient } = await mondayPractice();
	google.failNext({
		match: 'events.list',
		account: practice.account,
		count: 2,
		status: 403,
		code: 'rateLimitExceeded',
	});
	assert.equal((await patient.say('el lunes')).text, TRY_LATER);
	assert.equal((await practice.conversations())[0].needsAttention, true);
	assert.equal((await practice.api.get('/me')).calendar.status, 'connected');
	google.recover();
	assert.equal(slotsIn(await patient.say('el lunes')).length, 4);
});

test('a timeout after the event was created leaves one event and one appointment', async () => {
	const { practice, patient } = await mondayPractice();
	google.failNext({ match: 'events.insert', account: practice.account, mode: 'drop' });
	assert.match((await patient.tap(/9:00/)).text, /agendada/);
	assert.equal((await practice.events()).length, 1);
	assert.equal((await practice.appointments()).length, 1);
});

test('a booking that Google never confirms is undone, and the same tap then works', async () => {
	const { practice, patient } = await mondayPractice();
	google.failNext({ match: 'events.insert', account: practice.account, mode: 'drop' });
	google.failNext({ match: 'events.insert', account: practice.account, status: 503, count: 5 });
	assert.equal((await patient.tap(/Lun 11, 9:00/)).text, TRY_LATER);
	assert.deepEqual([await practice.events(), await practice.appointments()], [[], []]);
	google.recover();
	assert.match((await patient.tap(/Lun 11, 9:00/)).text, /agendada/);
	assert.equal((await practice.events()).length, 1);
});

test('a move that fails keeps the old time', async () => {
	const { practice, patient } = await mondayPractice();
	const appointment = await patient.book(practice, 'el lunes a las 9');
	await patient.say('cámbiala a las 12');
	google.failNext({ match: 'events.patch', account: practice.account, status: 503, count: 2 });
	assert.equal((await patient.tap(/12:00/)).text, TRY_LATER);
	assert.deepEqual(await practice.appointments(), [appointment]);
	assert.equal(
		Date.parse((await practice.events())[0].start.dateTime),
		Date.parse(appointment.start),
	);
});

test('with no free slot in the horizon, or six appointments ahead, a person takes over', async () => {
	const full = await world.practice({ availability: { ...MONDAY_MORNINGS, horizonDays: 2 } });
	assert.match((await world.patient().join(full)).text, /no hay horarios libres/);
	assert.equal((await full.conversations())[0].handoffReason, 'requested');

	const { practice, patient } = await mondayPractice();
	for (let count = 0; count < 6; count++) await patient.book(practice, 'quiero otra cita');
	assert.match((await patient.say('quiero otra cita')).text, /Ya tienes 6 citas/);
	assert.equal((await practice.conversations())[0].handoffOpen, true);
});

test('a push tells of a booking only when it is within 48 hours, and names nobody', async () => {
	const practice = await world.practice();
	const patient = world.patient();
	await patient.join(practice);
	await patient.book(practice, 'el lunes');
	const soon = await patient.book(practice, 'mañana');
	assert.deepEqual(
		practice.pushes().map(({ data }) => data),
		[{ kind: 'booked', appointmentId: soon.id }],
	);
	assert.doesNotMatch(JSON.stringify(practice.pushes()), /Luis/);
});

test('past 30 replies in a burst messages are stored and flagged, but an emergency is answered', async () => {
	const practice = await world.practice();
	const patient = world.patient();
	await patient.join(practice);
	let unanswered = 0;
	for (let count = 0; count < 40 && !unanswered; count++) {
		if ((await patient.act({ text: 'hola' })).length === 0) unanswered++;
	}
	assert.equal(unanswered, 1);
	assert.ok(patient.received().length >= 30);
	assert.equal((await practice.conversations())[0].needsAttention, true);
	assert.match((await patient.say('me quiero suicidar')).text, /911/);
});

test('the turned-away reply comes again after a day', async () => {
	const practice = await world.practice({ account: false });
	const patient = world.patient();
	await patient.say(practice.linkText);
	await world.advance(24 * HOUR + MINUTE);
	assert.match((await patient.say('hola')).text, /no está recibiendo citas/);
});

test('a "sí" written before our question, and delivered late, cancels nothing', async () => {
	const { practice, patient } = await world.patientOf();
	await patient.book(practice);
	await patient.say('quiero cancelar mi cita');
	await world.standIns.whatsapp.inbound({
		from: patient.from,
		text: 'sí',
		sentAt: world.clock.now() - 10 * MINUTE,
	});
	await world.settle();
	assert.equal((await practice.appointments())[0].status, 'booked');
});
