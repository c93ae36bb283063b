import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLog } from '#server/log';
import { startSandbox } from '#testing/harness';
import { openSocket } from '#testing/sockets';
import { createEvents } from '../events.js';

const world = await startSandbox();
after(world.close);

test('events arrive in order, and go on after a batch that the database refused', async (t) => {
	const practice = await world.practice();
	const phone = await openSocket(t, world.url, practice.token);
	const events = createEvents({ db: world.core.db, log: createLog('silent') });
	const publish = (event, payload = {}) =>
		events.publish({ professionalId: practice.id, event, payload });

	publish('too long for a notification', { text: 'x'.repeat(9000) });
	await events.allSent();
	const names = Array.from({ length: 50 }, (_, index) => `event ${index}`);
	names.forEach((name) => publish(name));
	await phone.heard(names.at(-1));
	assert.deepEqual(
		phone.events.map(([name]) => name),
		names,
	);
});
