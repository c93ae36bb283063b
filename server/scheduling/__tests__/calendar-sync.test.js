import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { connectCalendar } from '#sandbox/practice-setup';
import { DAY, HOUR, MINUTE } from '#server/clock';
import { slotsIn, startSandbox } from '#testing/harness';

const world = await startSandbox();
const { google } = world.standIns;
after(world.close);
afterEach(google.recover);

const nextPoll = () => world.advance(5 * MINUTE);
const spanFrom = (start, minutes = 50) => ({
	start: { dateTime: new Date(start).toISOString() },
	end: { dateTime: new Date(start + minutes * MINUTE).toISOString() },
});

/** Opening the Agenda asks for a sync. */
async function lookNow({ api }) {
	await world.advance(MINUTE / 2);
	await api.get('/calendar/busy?from=2027-01-11T00:00:00Z&to=2027-01-12T00:00:00Z');
	await world.settle();
}

async function booked() {
	const { practice, patient } = await world.patientOf();
	const appointment = await patient.book(practice, 'el lunes a las 12');
	const heard = patient.received().length;
	const path = `/sandbox/google/${practice.account}/events/${appointment.calendarEventId}`;
	return {
		practice,
		patient,
		appointment,
		start: Date.parse(appointment.start),
		edit: (changes) => world.api.patch(path, changes),
		remove: () => world.api.delete(path),
		detail: () => practice.api.get(`/appointments/${appointment.id}`),
		news: () =>
			patient
				.received()
				.slice(heard)
				.map(({ text }) => text),
		pushed: () => practice.pushes().map(({ data }) => data.kind),
	};
}

test('acceptance check 8: an event moved in Google moves the appointment and tells the patient once', async () => {
	const { start, edit, detail, news } = await booked();
	await edit(spanFrom(start + DAY + HOUR));
	await nextPoll();
	await nextPoll();
	const { status, start: now, reminders } = await detail();
	assert.deepEqual([status, now], ['moved', '2027-01-12T13:00:00-06:00']);
	assert.deepEqual(
		reminders.map((job) => job.status),
		['skipped', 'skipped', 'pending', 'pending'],
	);
	assert.equal(news().length, 1);
	assert.match(news()[0], /cambió de horario.*martes 12 de enero a la 1:00 p\.m\./);
});

test('quick successive edits give one notice, and an edit undone gives none', async () => {
	const [dragged, undone] = [await booked(), await booked()];
	for (const hours of [1, 4, 5]) {
		await dragged.edit(spanFrom(dragged.start + hours * HOUR));
		await lookNow(dragged.practice);
		assert.equal(Date.parse((await dragged.detail()).start), dragged.start + hours * HOUR);
	}
	for (const hours of [1, 0]) {
		await undone.edit(spanFrom(undone.start + hours * HOUR));
		await lookNow(undone.practice);
	}
	await nextPoll();
	assert.equal(dragged.news().length, 1);
	assert.match(dragged.news()[0], /5:00 p\.m\./);
	assert.deepEqual(undone.news(), []);
});

test('an event deleted in Google cancels, across pages and after an expired sync token', async (t) => {
	google.setPageSize(1);
	t.after(() => google.setPageSize(2500));
	for (const expiresToken of [false, true]) {
		const { practice, start, remove, detail, news } = await booked();
		for (const days of [1, 2])
			await world.api.post(
				`/sandbox/google/${practice.account}/events`,
				spanFrom(start + days * DAY),
			);
		await remove();
		if (expiresToken) google.expireSyncTokens(practice.account);
		await nextPoll();
		await nextPoll();
		assert.equal((await detail()).status, 'cancelled');
		assert.deepEqual(
			news().map((text) => /fue cancelada/.test(text)),
			[true],
		);
	}
});

test('a deletion undone in time is never announced', async () => {
	const { practice, remove, edit, detail, news } = await booked();
	await remove();
	await lookNow(practice);
	assert.equal((await detail()).status, 'cancelled');
	await edit({ status: 'confirmed' });
	await nextPoll();
	const { status, reminders } = await detail();
	assert.deepEqual(
		[status, reminders.filter((job) => job.status === 'pending').length, news()],
		['booked', 2, []],
	);
});

test("undoing a failed move does not undo the professional's own deletion", async () => {
	const { practice, patient, remove, detail } = await booked();
	await patient.say('cámbiala a las 5');
	google.failNext({
		match: 'events.patch',
		account: practice.account,
		status: 503,
		count: Infinity,
	});
	await patient.tap(/5:00/);
	await remove();
	google.recover();
	await nextPoll();
	assert.deepEqual([(await detail()).status, await practice.events()], ['cancelled', []]);
});

test('the professional learns of a notice that was withheld, or that would name a past time', async () => {
	const [quiet, past] = [await booked(), await booked()];
	await quiet.patient.say('BAJA');
	await quiet.remove();
	await past.edit(spanFrom(world.clock.now() - 2 * HOUR));
	await nextPoll();
	const [{ needsAttention, lastMessage }] = await quiet.practice.conversations();
	assert.deepEqual([needsAttention, lastMessage.sender, quiet.news().length], [true, 'system', 1]);
	assert.deepEqual([past.news(), past.pushed()], [[], ['delivery_failed']]);
});

test('our own writes, a new colour, a resync and a failing Google change nothing', async () => {
	const { practice, appointment, edit, news } = await booked();
	await edit({ colorId: '5', summary: 'Luis, segunda vez' });
	await nextPoll();
	google.expireSyncTokens(practice.account);
	await nextPoll();
	google.expireSyncTokens(practice.account);
	google.failNext({
		match: 'events',
		account: practice.account,
		status: 404,
		code: 'notFound',
		count: Infinity,
	});
	await nextPoll();
	assert.deepEqual([await practice.appointments(), news()], [[appointment], []]);
	assert.equal((await practice.events()).length, 1);
});

test("the professional's own time stands over another appointment, with a warning", async () => {
	const { practice, start, edit, detail, pushed } = await booked();
	const other = world.patient();
	await other.join(practice, 'Rosa Vega');
	await other.book(practice, 'el lunes a las 4');
	await edit(spanFrom(start + 4 * HOUR, 110));
	await nextPoll();
	assert.equal((await detail()).start, '2027-01-11T16:00:00-06:00');
	assert.deepEqual(pushed(), ['clash']);
	const offered = slotsIn(await other.say('quiero otra cita el lunes después de las 3'));
	assert.deepEqual(
		offered.map(({ title }) => title),
		['Lun 11, 6:00 p.m.', 'Lun 11, 7:00 p.m.'],
	);
});

test('an event made all-day keeps its appointment, and the professional is asked to look', async () => {
	const { practice, appointment, edit, news, pushed } = await booked();
	await edit({
		start: { date: '2027-01-11', dateTime: null },
		end: { date: '2027-01-12', dateTime: null },
	});
	await nextPoll();
	assert.deepEqual(
		[await practice.appointments(), news(), pushed()],
		[[appointment], [], ['event_unclear']],
	);
});

test('another Google account silently gets the appointments ahead', async () => {
	const { practice, start, detail, news } = await booked();
	await connectCalendar(practice.api, google, 'otra.cuenta@example.com');
	await nextPoll();
	const { items } = await world.api.get('/sandbox/google/otra.cuenta@example.com/events');
	const { status, calendarEventId } = await detail();
	assert.deepEqual(
		items.map((event) => [event.id, Date.parse(event.start.dateTime)]),
		[[calendarEventId, start]],
	);
	assert.deepEqual([status, news()], ['booked', []]);

	await connectCalendar(practice.api, google, practice.account);
	await nextPoll();
	assert.equal((await practice.events()).length, 1);
});

test('acceptance check 11: a revoked calendar expires once, stops booking, and resumes on reconnecting', async () => {
	const { practice, patient, start, detail, pushed } = await booked();
	await world.api.post(`/sandbox/google/${practice.account}/revoke`);
	assert.equal(
		(await patient.say('quiero otra cita')).text,
		'Por ahora no puedo consultar la agenda. Por favor intenta más tarde.',
	);
	await world.moveClockTo(start - 24 * HOUR);
	assert.equal((await practice.api.get('/me')).calendar.status, 'expired');
	assert.deepEqual(pushed(), ['calendar_expired']);

	assert.match((await patient.say('CANCELAR')).text, /cancelada/);
	assert.deepEqual([(await detail()).status, (await practice.events()).length], ['cancelled', 1]);
	await connectCalendar(practice.api, google, practice.account);
	await world.settle();
	assert.deepEqual(await practice.events(), []);
	assert.equal(slotsIn(await patient.say('quiero una cita')).length, 5);
});

test('deleting the event of a past visit cancels nothing', async () => {
	const { start, remove, detail, news } = await booked();
	await world.moveClockTo(start + 2 * HOUR);
	await remove();
	await nextPoll();
	assert.deepEqual([(await detail()).status, news()], ['booked', []]);
});
