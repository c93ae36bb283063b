import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { DAY, MINUTE } from '#server/clock';
import { startSandbox } from '#testing/harness';
import { raiseAlert } from '../raise.js';

let world, expo;
before(async () => {
	world = await startSandbox();
	expo = world.standIns.push;
});
afterEach(() => expo.recover());
after(() => world.close());

async function raise(practice, ...kinds) {
	await world.core.transact(async (tx) => {
		for (const kind of kinds) await raiseAlert(tx, practice.id, kind);
	});
	await world.settle();
}

const kindsIn = (pushes) => pushes.map(({ data }) => data.kind);
const sentTo = (token) => expo.sent().filter(({ to }) => to === token);
const rowsOf = (table, { id }) =>
	world.core.db.selectFrom(table).selectAll().where('professionalId', '=', id).execute();

async function addPhone(practice, name) {
	const token = `ExponentPushToken[${name}]`;
	await practice.api.post('/devices', { token });
	return token;
}

test("a handoff reaches every phone, with its conversation and none of the patient's words", async () => {
	const practice = await world.practice();
	const tablet = await addPhone(practice, 'tablet');
	const patient = world.patient();
	await patient.join(practice, 'Luis Pérez');
	await patient.say('¿qué medicina tomo para el dolor?');
	const [{ id: conversationId }] = await practice.conversations();
	for (const pushes of [practice.pushes(), sentTo(tablet)]) {
		assert.deepEqual(
			pushes.map(({ data }) => data),
			[{ kind: 'handoff', conversationId }],
		);
		assert.doesNotMatch(JSON.stringify(pushes), /Luis|medicina|dolor|52155/);
	}
});

test('every kind has its own words, and alerts that read alike give one push', async () => {
	const practice = await world.practice();
	const kinds = ['emergency', 'handoff', 'message', 'booked', 'moved', 'cancelled', 'clash'];
	kinds.push('event_unclear', 'delivery_failed', 'calendar_expired');
	await raise(practice, ...kinds, 'message');
	assert.deepEqual(kindsIn(practice.pushes()), kinds);
	assert.equal(new Set(practice.pushes().map(({ title }) => title)).size, kinds.length);
});

test('with notifications off only an emergency is pushed, on the urgent channel', async () => {
	const practice = await world.practice();
	await practice.api.patch('/me', { notificationsEnabled: false });
	await raise(practice, 'handoff', 'emergency');
	await practice.api.patch('/me', { notificationsEnabled: true });
	await raise(practice, 'booked');
	assert.deepEqual(
		practice.pushes().map(({ data, channelId }) => [data.kind, channelId]),
		[
			['emergency', 'urgent'],
			['booked', 'alerts'],
		],
	);
});

test('an alert outlasts an outage at Expo and arrives once', async () => {
	const practice = await world.practice();
	expo.failNext({ match: 'send', count: 3, status: 503 });
	await raise(practice, 'handoff');
	assert.deepEqual(practice.pushes(), []);
	for (let tries = 0; tries < 5; tries++) await world.advance(MINUTE);
	assert.deepEqual(kindsIn(practice.pushes()), ['handoff']);
	assert.deepEqual(await rowsOf('alerts', practice), []);
});

test('an alert that is a day old is given up', async () => {
	const practice = await world.practice();
	expo.failNext({ match: 'send', count: Infinity, status: 503 });
	await raise(practice, 'booked');
	await world.advance(DAY);
	assert.deepEqual(await rowsOf('alerts', practice), []);
});

for (const reportedIn of ['ticket', 'receipt']) {
	test(`a token that a ${reportedIn} reports dead is dropped, and the other phone stays`, async () => {
		const practice = await world.practice();
		const dead = await addPhone(practice, `dead-${reportedIn}`);
		expo.unregister(dead, { reportedIn });
		await raise(practice, 'handoff', 'booked');
		expo.failNext({ match: 'receipts', status: 503 });
		await world.advance(16 * MINUTE);
		await world.advance(16 * MINUTE);
		const left = await rowsOf('devices', practice);
		assert.deepEqual(
			left.map(({ token }) => token),
			[practice.pushes()[0].to],
		);
		assert.deepEqual(await rowsOf('pushTickets', practice), []);
	});
}

test('an old receipt does not drop a phone that has registered again', async () => {
	const practice = await world.practice();
	expo.unregister(await addPhone(practice, 'reinstalled'), { reportedIn: 'receipt' });
	await raise(practice, 'handoff');
	await world.advance(MINUTE);
	await addPhone(practice, 'reinstalled');
	await world.advance(16 * MINUTE);
	assert.equal((await rowsOf('devices', practice)).length, 2);
});

test('a phone belongs to the account that last registered it, until that signs out', async () => {
	const [first, second] = [await world.practice(), await world.practice()];
	const shared = await addPhone(first, 'shared');
	await addPhone(second, 'shared');
	await raise(first, 'booked');
	await first.api.post('/auth/logout', { pushToken: shared });
	await raise(second, 'moved');
	await second.api.post('/auth/logout');
	await raise(second, 'cancelled');
	assert.deepEqual(kindsIn(sentTo(shared)), ['moved']);
});

test('only Expo tokens are taken, and only the latest ten are kept', async () => {
	const practice = await world.practice();
	const { status, body } = await practice.api.request('POST', '/devices', { token: 'hola' });
	assert.deepEqual([status, body.error.field], [400, 'token']);
	for (let count = 0; count < 12; count++) await addPhone(practice, `many-${count}`);
	const kept = (await rowsOf('devices', practice)).map(({ token }) => token);
	assert.equal(kept.length, 10);
	assert.ok(kept.includes('ExponentPushToken[many-11]'));
});
