import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#server/clock';
import { startSandbox, titlesIn } from '#testing/harness';

const world = await startSandbox();
after(world.close);

async function booked(options, wish = 'el lunes a las 12') {
	await world.moveClockTo(world.next(3, '08:00'));
	const { practice, patient } = await world.patientOf(options);
	const appointment = await patient.book(practice, wish);
	const detail = () => practice.api.get(`/appointments/${appointment.id}`);
	return {
		practice,
		patient,
		appointment,
		detail,
		log: async () => (await detail()).reminders.map(({ status, reason }) => reason ?? status),
		reminders: () => patient.received().filter(({ text }) => text.startsWith('Te recordamos')),
		hoursBefore: (hours) => world.moveClockTo(Date.parse(appointment.start) - hours * HOUR),
	};
}

test('acceptance check 5: CANCELAR cancels, deletes the event and skips the other job', async () => {
	const { practice, patient, detail, log, reminders, hoursBefore } = await booked();
	await hoursBefore(24.1);
	assert.deepEqual(reminders(), []);
	await hoursBefore(24);
	assert.deepEqual(titlesIn(reminders()[0]), ['Confirmar', 'Cambiar', 'Cancelar']);

	assert.match((await patient.say(' cancelar. ')).text, /cancelada/);
	assert.equal((await detail()).status, 'cancelled');
	assert.deepEqual(await practice.events(), []);
	await hoursBefore(1);
	assert.deepEqual([await log(), reminders().length], [['sent', 'cancelled'], 1]);
});

test('a reminder is a template outside the window and free text inside it', async () => {
	const { patient, detail, reminders, hoursBefore } = await booked();
	await hoursBefore(24);
	await patient.tap('Confirmar');
	assert.equal((await detail()).status, 'confirmed');
	await hoursBefore(2);
	assert.deepEqual(
		reminders().map(({ template }) => template),
		['cita_recordatorio', null],
	);
	assert.deepEqual(titlesIn(reminders()[1]), ['Cambiar', 'Cancelar']);
});

test("a move replaces the jobs, clears the confirmation, and leaves the old reminder's buttons stale", async () => {
	const { patient, detail, log, reminders, hoursBefore } = await booked();
	await hoursBefore(24);
	const [reminder] = reminders();
	await patient.say('CONFIRMO');
	await patient.say('cámbiala al jueves a las 10');
	await patient.say('sí');
	assert.deepEqual(await log(), ['sent', 'moved', 'pending', 'pending']);
	assert.match((await patient.tap(reminder.options[2])).text, /ya no está vigente[^]*jueves/);
	assert.equal((await detail()).status, 'moved');
	await hoursBefore(1);
	assert.equal(reminders().length, 1);
});

test('a job already past is born skipped', async () => {
	const { log } = await booked({}, 'hoy a las 5');
	assert.deepEqual(await log(), ['past', 'pending']);
});

test('after downtime only the latest overdue reminder goes, and none once the visit has begun', async () => {
	const late = await booked();
	await late.hoursBefore(1);
	assert.deepEqual([await late.log(), late.reminders().length], [['superseded', 'sent'], 1]);

	const missed = await booked();
	await missed.hoursBefore(-0.1);
	assert.deepEqual([await missed.log(), missed.reminders()], [['started', 'started'], []]);
});

test('no-contact and a lapsed subscription are checked when the reminder is due', async () => {
	const quiet = await booked();
	await quiet.patient.say('BAJA');
	await quiet.hoursBefore(24);
	await quiet.patient.say('ALTA');
	await quiet.hoursBefore(2);
	assert.deepEqual(await quiet.log(), ['no_contact', 'sent']);

	const trial = await booked({ pro: 'monthly' }, 'dentro de 20 días a las 12');
	await trial.hoursBefore(24);
	assert.deepEqual([await trial.log(), trial.reminders()], [['no_entitlement', 'pending'], []]);
});

test('the calendar is read just before a reminder', async () => {
	const { practice, appointment, reminders, hoursBefore, log } = await booked();
	await hoursBefore(24.01);
	await world.api.delete(
		`/sandbox/google/${practice.account}/events/${appointment.calendarEventId}`,
	);
	await hoursBefore(24);
	assert.deepEqual([await log(), reminders()], [['cancelled', 'cancelled'], []]);
});

test('a reminder goes even while Google is down', async (t) => {
	const { practice, reminders, hoursBefore } = await booked();
	world.standIns.google.failNext({ account: practice.account, status: 503, count: Infinity });
	t.after(world.standIns.google.recover);
	await hoursBefore(24);
	assert.equal(reminders().length, 1);
});

test('new offsets rebuild the jobs to come, and repeat none', async () => {
	const { practice, appointment, detail, log, reminders, hoursBefore } = await booked();
	await hoursBefore(24);
	await practice.api.put('/reminder-settings', { offsetsHours: [1, 24, 5] });
	const start = Date.parse(appointment.start);
	assert.deepEqual(
		(await detail()).reminders.map(({ sendAt }) => (start - Date.parse(sendAt)) / HOUR),
		[24, 5, 1],
	);
	for (const hours of [5, 2, 1]) await hoursBefore(hours);
	assert.deepEqual([await log(), reminders().length], [['sent', 'sent', 'sent'], 3]);
});

test('invalid offsets are refused with their cause, and change nothing', async () => {
	const { api } = await world.practice();
	for (const [offsetsHours, cause] of [
		[[1, 2, 3, 4], /hasta 3/],
		[[0], /de 1 a 72/],
		[[73], /de 1 a 72/],
		[[1.5], /enteras/],
		[[2, 2], /iguales/],
	]) {
		const { status, body } = await api.request('PUT', '/reminder-settings', { offsetsHours });
		assert.equal(status, 400);
		assert.match(body.error.message, cause);
	}
	assert.deepEqual((await api.get('/reminder-settings')).offsetsHours, [24, 2]);
});

test('a reminder that waits out a WhatsApp outage is not sent for a cancelled visit', async (t) => {
	const { practice, patient, appointment, reminders, hoursBefore, log } = await booked();
	const { whatsapp } = world.standIns;
	t.after(whatsapp.recover);
	whatsapp.failNext({ match: 'send', recipient: patient.from, code: 131016 });
	await hoursBefore(24);
	await practice.api.post(`/appointments/${appointment.id}/cancel`);
	await world.advance(10 * MINUTE);
	await world.advance(DAY / 2);
	assert.deepEqual([await log(), reminders()], [['cancelled', 'cancelled'], []]);
});
