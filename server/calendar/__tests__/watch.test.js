import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '#server/clock';
import { startSandbox } from '#testing/harness';

const world = await startSandbox({ environment: { PUBLIC_URL: 'https://citas.example' } });
const { google } = world.standIns;
after(world.close);

const notify = (headers) => fetch(`${world.url}/webhooks/google`, { method: 'POST', headers });

test('with a public https address, a notice from Google syncs without waiting for the poll', async () => {
	const { practice, patient } = await world.patientOf();
	const { id, calendarEventId } = await patient.book(practice);
	const notices = [];
	google.onNotice((notice) => notices.push(notice));
	await world.api.delete(`/sandbox/google/${practice.account}/events/${calendarEventId}`);
	const statusNow = async () => (await practice.api.get(`/appointments/${id}`)).status;

	const { address, headers } = notices.at(-1);
	assert.equal(address, 'https://citas.example/webhooks/google');
	assert.equal((await notify({ 'x-goog-channel-token': `${practice.id}.forged` })).status, 401);
	await world.settle();
	assert.equal(await statusNow(), 'booked');

	assert.equal((await notify(headers)).status, 204);
	await world.settle();
	assert.equal(await statusNow(), 'cancelled');
});

test('a channel is replaced before it ends, and the old one stopped', async () => {
	const { account } = await world.practice();
	const [first] = google.channels(account);
	await world.advance(6.5 * DAY);
	const [second, ...others] = google.channels(account);
	assert.notEqual(second.id, first.id);
	assert.deepEqual(others, []);
});
