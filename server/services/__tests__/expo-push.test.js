import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServiceRig } from '#testing/service-rig';
import { createPushClient } from '../expo-push.js';

const pushTo = (device) => ({ to: `ExponentPushToken[${device}]`, title: 'Citas', body: 'Aviso' });

async function openPush(t) {
	const expo = (await startServiceRig(t)).standIns.push;
	return { expo, client: createPushClient({ baseUrl: expo.url, accessToken: null }) };
}

test('any number of pushes go out in chunks, with tickets in order', async (t) => {
	const { expo, client } = await openPush(t);
	expo.unregister(pushTo(150).to);
	const tickets = await client.send(Array.from({ length: 250 }, (_, device) => pushTo(device)));
	assert.equal(tickets[150].details.error, 'DeviceNotRegistered');
	assert.deepEqual([tickets.length, expo.sent().length, expo.calls.send], [250, 249, 3]);
});

test('a dead device may show only in its receipt', async (t) => {
	const { expo, client } = await openPush(t);
	expo.unregister(pushTo('old').to, { reportedIn: 'receipt' });
	const [old, current] = await client.send([pushTo('old'), pushTo('current')]);
	const receipts = await client.receipts([old.id, current.id, 'unknown']);
	assert.deepEqual(Object.keys(receipts), [old.id, current.id]);
	assert.equal(receipts[old.id].details.error, 'DeviceNotRegistered');
	assert.equal(receipts[current.id].status, 'ok');
});

test('two clients in one process each reach their own service', async (t) => {
	const [first, second] = [await openPush(t), await openPush(t)];
	await second.client.send([pushTo(1)]);
	assert.deepEqual([first.expo.sent().length, second.expo.sent().length], [0, 1]);
});

test('an outage is thrown with its status alone', async (t) => {
	const { expo, client } = await openPush(t);
	expo.failNext({ match: 'send' });
	await assert.rejects(client.send([pushTo(1)]), { message: 'Expo push failed (HTTP 503)' });
	assert.deepEqual([pushTo(1).to, 'hola'].map(client.isToken), [true, false]);
});
