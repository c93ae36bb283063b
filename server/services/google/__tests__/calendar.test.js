import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServiceRig } from '#testing/service-rig';

const ANA = 'ana@gmail.com';
const local = (time, day = 11) => `2027-01-${day}T${time}:00-06:00`;
const at = (time, day) => Date.parse(local(time, day));
const MONDAY = { from: at('00:00'), to: at('00:00', 12) };
const VISIT = {
	id: 'abc123',
	appointmentId: 'appointment-1',
	title: 'Cita: Eva',
	start: at('11:10'),
	end: at('12:00'),
	timezone: 'America/Mexico_City',
};
const ALL_MONDAY = { start: { date: '2027-01-11' }, end: { date: '2027-01-12' } };
const between = (start, end) => ({
	start: { dateTime: local(start) },
	end: { dateTime: local(end) },
});

async function openCalendar(t) {
	const rig = await startServiceRig(t);
	const owner = rig.standIns.google;
	const add = (event) => owner.insertEvent(ANA, event).id;
	return { ...rig, ...(await rig.connect(ANA)), owner, add };
}

test('only events that take the owner’s time are busy, found in one request', async (t) => {
	const { calendar, add, owner } = await openCalendar(t);
	const answering = (responseStatus, email = ANA) => ({ attendees: [{ email, responseStatus }] });
	const hour = between('09:00', '10:00');
	const busy = [
		add({ ...hour, status: 'tentative' }),
		add({ ...hour, eventType: 'outOfOffice' }),
		add({ ...hour, ...answering('needsAction') }),
		add({ ...hour, ...answering('declined', 'otro@gmail.com') }),
	];
	add({ ...hour, ...answering('declined') });
	add({ ...ALL_MONDAY, transparency: 'transparent' });
	add({ ...ALL_MONDAY, eventType: 'birthday' });
	add({ ...hour, eventType: 'workingLocation' });
	owner.deleteEvent(ANA, add(hour));

	assert.deepEqual(
		(await calendar.listBusy(MONDAY)).map(({ id }) => id),
		busy,
	);
	assert.equal(owner.calls['events.list'], 1);
	assert.equal((await calendar.listEvents(MONDAY)).length, 6);
});

test('an event under way is busy, one that only touches is not, and overlaps keep their ids', async (t) => {
	const { calendar, add } = await openCalendar(t);
	add(between('08:00', '09:00'));
	const [short, long] = [add(between('09:15', '09:30')), add(between('08:30', '09:20'))];
	assert.deepEqual(await calendar.listBusy({ from: at('09:00'), to: at('10:00') }), [
		{ id: long, start: at('08:30'), end: at('09:20'), allDay: false },
		{ id: short, start: at('09:15'), end: at('09:30'), allDay: false },
	]);
});

test("an all-day event blocks the calendar's local day, 23 hours at a clock change", async (t) => {
	const { calendar, add, owner } = await openCalendar(t);
	owner.setTimeZone(ANA, 'America/Tijuana');
	const id = add({ start: { date: '2027-03-14' }, end: { date: '2027-03-15' } });
	const [start, end] = ['2027-03-14T08:00Z', '2027-03-15T07:00Z'].map(Date.parse);
	assert.deepEqual(await calendar.listBusy({ from: MONDAY.from, to: at('00:00') + 4e10 }), [
		{ id, start, end, allDay: true },
	]);
	assert.equal((await calendar.getEvent(id)).start, start);
});

test('a series blocks each occurrence at its local hour, over every page', async (t) => {
	const { calendar, add, owner } = await openCalendar(t);
	owner.setPageSize(2);
	const edge = (time) => ({ dateTime: `2027-03-08T${time}:00`, timeZone: 'America/Tijuana' });
	const recurrence = ['RRULE:FREQ=WEEKLY;BYDAY=MO,TH;COUNT=5'];
	const id = add({ start: edge('09:00'), end: edge('10:00'), recurrence });
	owner.deleteEvent(ANA, `${id}_20270311T170000Z`);
	const busy = await calendar.listBusy({ from: MONDAY.from, to: Date.parse('2027-06-01') });
	assert.deepEqual(
		busy.map(({ start }) => new Date(start).toISOString().slice(5, 16)),
		['03-08T17:00', '03-15T16:00', '03-18T16:00', '03-22T16:00'],
	);
});

test('a failed or garbled read is never an empty calendar, and is retried once', async (t) => {
	const { calendar, owner } = await openCalendar(t);
	owner.failNext({ match: 'events.list', count: 2 });
	await assert.rejects(calendar.listBusy(MONDAY), { kind: 'unavailable' });
	assert.equal(owner.calls['events.list'], 2);
	owner.failNext({ match: 'events.list', status: 200 });
	await assert.rejects(calendar.listBusy(MONDAY), { kind: 'unavailable' });
	owner.failNext({ match: 'events.list', mode: 'reset' });
	assert.deepEqual(await calendar.listBusy(MONDAY), []);
});

test('an event lands at its instant whatever the zone of the calendar', async (t) => {
	const { calendar, owner, clock } = await openCalendar(t);
	owner.setTimeZone(ANA, 'America/Cancun');
	await calendar.createEvent(VISIT);
	assert.equal(owner.listEvents(ANA)[0].start.dateTime, '2027-01-11T12:10:00-05:00');
	const { id, start, end } = VISIT;
	const state = { id, start, end, allDay: false, deleted: false, updatedAt: clock.at };
	assert.deepEqual(await calendar.getEvent(id), state);
});

test('a create whose answer is lost leaves one event', async (t) => {
	const { googleWith, refreshToken, owner } = await openCalendar(t);
	owner.failNext({ match: 'events.insert', mode: 'drop' });
	await googleWith({ timeoutMs: 1000 }).calendar(refreshToken).createEvent(VISIT);
	assert.deepEqual([owner.allEvents(ANA).length, owner.calls['events.insert']], [1, 2]);
});

test('the id of a deleted event cannot be created again, but can be written', async (t) => {
	const { calendar, owner } = await openCalendar(t);
	await calendar.writeEvent(VISIT);
	owner.patchEvent(ANA, VISIT.id, ALL_MONDAY);
	owner.deleteEvent(ANA, VISIT.id);
	await assert.rejects(calendar.createEvent(VISIT), { kind: 'gone' });
	await calendar.writeEvent({ ...VISIT, start: at('09:00') });
	assert.deepEqual(await calendar.listBusy(MONDAY), [
		{ id: VISIT.id, start: at('09:00'), end: VISIT.end, allDay: false },
	]);
	await assert.rejects(calendar.createEvent({ ...VISIT, id: 'not-base32' }), { kind: 'rejected' });
});

test('renaming, blanking and deleting succeed on a deleted or missing event', async (t) => {
	const { calendar, owner } = await openCalendar(t);
	await calendar.createEvent(VISIT);
	for (const id of [VISIT.id, VISIT.id, 'never1']) {
		await calendar.deleteEvent(id);
		await calendar.renameEvent(id, 'Cita: Eva Luna');
		await calendar.blankEvent(id);
	}
	const [{ status, summary }, ...others] = owner.allEvents(ANA);
	assert.deepEqual([status, summary, others], ['cancelled', '', []]);
	assert.equal(await calendar.getEvent('never1'), null);
});

test('an outage never reads as a missing or deleted event', async (t) => {
	const { calendar, owner } = await openCalendar(t);
	owner.failNext({ match: 'events', count: Infinity });
	await assert.rejects(calendar.getEvent(VISIT.id), { kind: 'unavailable' });
	await assert.rejects(calendar.deleteEvent(VISIT.id), { kind: 'unavailable' });
});

test('a sync gives each change once, a deletion as a bare id, and all again after a 410', async (t) => {
	const { calendar, add, owner } = await openCalendar(t);
	owner.setPageSize(1);
	let syncToken = null;
	async function sync() {
		const changes = await calendar.listChanges({ syncToken, from: MONDAY.from });
		({ syncToken } = changes);
		return [changes.full, ...changes.events.map(({ id, start, deleted }) => [id, start, deleted])];
	}
	await calendar.createEvent(VISIT);
	const other = add(between('09:00', '10:00'));
	assert.deepEqual(await sync(), [
		true,
		[VISIT.id, VISIT.start, false],
		[other, at('09:00'), false],
	]);
	assert.deepEqual(await sync(), [false]);

	owner.patchEvent(ANA, other, between('16:00', '17:00'));
	owner.deleteEvent(ANA, VISIT.id);
	const changed = [
		[other, at('16:00'), false],
		[VISIT.id, undefined, true],
	];
	assert.deepEqual(await sync(), [false, ...changed]);
	owner.expireSyncTokens(ANA);
	assert.deepEqual(await sync(), [true, ...changed]);
});

test('a channel needs https, and tells of changes until it is stopped', async (t) => {
	const { calendar, add, owner, clock } = await openCalendar(t);
	const notices = [];
	owner.onNotice(({ headers }) =>
		notices.push(`${headers['x-goog-resource-state']} ${headers['x-goog-channel-token']}`),
	);
	const channel = { id: 'channel-1', token: 'proof', address: 'https://citas.example/hook' };
	const plain = { ...channel, address: 'http://citas.example/hook' };
	await assert.rejects(calendar.watch(plain), { kind: 'rejected' });
	const { resourceId, expiresAt } = await calendar.watch(channel);
	assert.equal(expiresAt, clock.at + 604_800_000);
	add(ALL_MONDAY);
	await calendar.stopWatch({ id: channel.id, resourceId });
	await calendar.stopWatch({ id: channel.id, resourceId });
	add(ALL_MONDAY);
	assert.deepEqual(notices, ['sync proof', 'exists proof']);
});
