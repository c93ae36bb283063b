// Things that change while a booking waits for Google, or that Google hands back changed.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { connectCalendar } from '#sandbox/practice-setup';
import { MINUTE } from '#server/clock';
import { startSandbox } from '#testing/harness';
import { until } from '#testing/until';

const world = await startSandbox({ environment: { SERVICE_TIMEOUT_MS: '120000' } });
after(world.close);
const { google } = world.standIns;

const START = '2027-01-11T11:00:00-06:00';

async function practiceWithPatient() {
	const practice = await world.practice();
	await world.patient().join(practice);
	const [{ id: patientId }] = await practice.patients();
	const book = (start) => practice.api.request('POST', '/appointments', { patientId, start });
	return { practice, book };
}

/** Books, and does `meanwhile` between the hold and the event's creation. */
async function bookDuring(book, meanwhile) {
	const inserts = google.calls['events.insert'] ?? 0;
	google.failNext({ match: 'events.insert', mode: 'stall' });
	const booking = book(START);
	await until('the write to hang', () => google.calls['events.insert'] > inserts);
	await meanwhile();
	google.recover();
	const answer = await booking;
	await world.settle();
	return answer;
}

test('offsets saved during a booking are the ones that it gets', async () => {
	const { practice, book } = await practiceWithPatient();

	const { body } = await bookDuring(book, () =>
		practice.api.put('/reminder-settings', { offsetsHours: [3] }),
	);

	assert.deepEqual(
		body.reminders.map(({ sendAt }) => sendAt),
		['2027-01-11T08:00:00-06:00'],
	);
});

test('a booking is not left in a Google account that was replaced meanwhile', async () => {
	const { practice, book } = await practiceWithPatient();

	const { status } = await bookDuring(book, () =>
		connectCalendar(practice.api, google, 'otra@example.com'),
	);

	assert.equal(status, 409);
	assert.deepEqual(await practice.appointments(), []);
	assert.equal((await book(START)).status, 200);
	assert.equal(google.listEvents('otra@example.com').length, 1);
});

test('a start with a fraction of a second is not taken for a move by the next sync', async () => {
	const { practice, book } = await practiceWithPatient();
	await book('2027-01-11T11:00:00.250-06:00');

	await world.advance(10 * MINUTE);

	const [{ start, status }] = await practice.appointments();
	assert.deepEqual([start, status], [START, 'booked']);
});
