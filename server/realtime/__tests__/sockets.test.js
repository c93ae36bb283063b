import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createResetLink } from '#server/accounts/password-reset';
import { submitForm, tryPassword } from '#testing/accounts';
import { startSandbox } from '#testing/harness';
import { openSocket } from '#testing/sockets';

const BY_SERVER = 'io server disconnect';

let world;
before(async () => (world = await startSandbox()));
after(() => world.close());

async function twoPhones(t) {
	const practice = await world.practice();
	const { token } = (await tryPassword(world, practice.email)).body;
	const first = await openSocket(t, world.url, practice.token);
	return { practice, first, second: await openSocket(t, world.url, token) };
}

test('a socket needs a live token', async (t) => {
	const practice = await world.practice();
	await practice.api.post('/auth/logout');
	for (const token of [undefined, '', 'inventado', { token: 1 }, practice.token]) {
		await assert.rejects(openSocket(t, world.url, token), { message: 'unauthorized' });
	}
});

test('a transaction that rolls back announces nothing', async (t) => {
	const practice = await world.practice();
	const phone = await openSocket(t, world.url, practice.token);
	const failing = world.core.transact(async (tx) => {
		tx.announce(practice.id, 'handoff:opened');
		throw new Error('rolled back');
	});
	await assert.rejects(failing);
	await world.core.transact(async (tx) => tx.announce(practice.id, 'handoff:resolved'));
	await phone.heard('handoff:resolved');
	assert.deepEqual(phone.events, [['handoff:resolved', {}]]);
});

test("signing out ends that phone's socket, and the other hears nothing of it", async (t) => {
	const { practice, first, second } = await twoPhones(t);
	await practice.api.post('/auth/logout');
	assert.equal(await first.ended, BY_SERVER);
	await world.patient().say(practice.linkText);
	await second.heard('message:new');
	assert.equal(second.events[0][0], 'message:new');
	assert.deepEqual(first.events, []);
});

test('a password reset ends every socket', async (t) => {
	const { practice, first, second } = await twoPhones(t);
	await submitForm(await createResetLink(world.core, practice.id), { password: 'clave distinta' });
	assert.deepEqual([await first.ended, await second.ended], [BY_SERVER, BY_SERVER]);
});

test('deleting the account ends every socket', async (t) => {
	const { practice, first, second } = await twoPhones(t);
	await practice.api.delete('/me');
	assert.deepEqual([await first.ended, await second.ended], [BY_SERVER, BY_SERVER]);
});

test('a server that stops leaves its apps free to reconnect', async (t) => {
	const phone = await openSocket(t, world.url, (await world.practice()).token);
	await world.close();
	world.close = () => {};
	assert.match(await phone.ended, /^transport/);
});
