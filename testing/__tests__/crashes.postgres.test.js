import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR } from '#server/clock';
import { audit, spanOf } from '../audit.js';
import { startCluster } from '../cluster.js';
import { slotsIn } from '../players.js';
import { until } from '../until.js';

let cluster, google, whatsapp;
before(async () => {
	// No call times out by itself: it hangs until the test ends it.
	cluster = await startCluster({ environment: { SERVICE_TIMEOUT_MS: 600_000 } });
	({ google, whatsapp } = cluster.standIns);
});
after(() => cluster.close());

async function crashAndRestart(meanwhile) {
	await Promise.all(cluster.servers.map((server) => server.kill()));
	cluster.standIns.recover();
	meanwhile?.();
	await Promise.all(cluster.servers.map((server) => server.start()));
	// The statuses that found nobody are delivered again.
	cluster.redeliver();
	await cluster.settle();
}

/** A patient of a practice of their own, who has just been offered `slot`. */
async function atTheSlots({ moving = false } = {}) {
	const practice = await cluster.practice();
	const patient = cluster.patient();
	await patient.join(practice);
	if (moving) await patient.book(practice, 'quiero una cita el martes');
	const wish = moving ? 'quiero cambiar mi cita al jueves' : 'quiero una cita el jueves';
	const [slot] = slotsIn(await patient.say(wish));
	const earlier = patient.received().length;
	const webhook = whatsapp.inboundBody({ from: patient.from, tap: slot.id });
	return {
		practice,
		patient,
		start: Number(slot.id.split(':').at(-1)),
		tap: () => whatsapp.deliver(webhook),
		replies: () => patient.received().slice(earlier),
	};
}

const hasEventAt = ({ practice, start }) =>
	google.listEvents(practice.account).some((event) => spanOf(event).start === start);

async function assertBookedOnce({ practice, start, replies }, receipt) {
	const appointments = await practice.appointments();
	assert.deepEqual(
		appointments.map((appointment) => Date.parse(appointment.start)),
		[start],
	);
	assert.equal(google.allEvents(practice.account).length, 1);
	assert.equal(replies().length, 1);
	assert.match(replies()[0].text, receipt);
}

test('two processes that start together on an empty database migrate it once', async () => {
	const twice = 'select name from kysely_migration group by name having count(*) > 1';
	assert.deepEqual(await cluster.query(twice), []);
	assert.deepEqual(await cluster.query('select kind from installation'), [{ kind: 'production' }]);
	for (const server of cluster.servers) {
		assert.equal((await fetch(`${server.url}/health`)).status, 200);
		assert.equal(server.log(), '');
	}
});

// They share one crash, since the queue takes some seconds to notice each.
test('work cut short by kill -9 is finished once by the next process', async (t) => {
	const [created, moved, unwritten, overtaken, answered, refused] = await Promise.all(
		[false, true, false, false, false, true].map((moving) => atTheSlots({ moving })),
	);
	const hang = ({ practice }, match, mode) =>
		google.failNext({ match, mode, account: practice.account });
	hang(created, 'events.insert', 'drop');
	hang(moved, 'events.patch', 'drop');
	hang(refused, 'events.patch', 'drop');
	hang(unwritten, 'events.insert', 'stall');
	hang(overtaken, 'events.insert', 'stall');
	whatsapp.failNext({ match: 'send', mode: 'drop', recipient: answered.patient.from });
	const inserts = google.calls['events.insert'];

	await Promise.all(
		[created, moved, unwritten, overtaken, answered, refused].map(({ tap }) => tap()),
	);
	await until('each call to hang', () => {
		const areWritten = [created, moved, refused].every(hasEventAt) && answered.replies().length > 0;
		return areWritten && google.calls['events.insert'] === inserts + 4;
	});
	await crashAndRestart(() => {
		google.failNext({ match: 'events.list', account: refused.practice.account, count: 2 });
		google.insertEvent(overtaken.practice.account, {
			start: { dateTime: new Date(overtaken.start).toISOString() },
			end: { dateTime: new Date(overtaken.start + HOUR).toISOString() },
		});
	});

	await t.test('after the event was created', () => assertBookedOnce(created, /agendada/));
	await t.test('after the event was moved', () => assertBookedOnce(moved, /cambió de horario/));
	await t.test('before the event was created', () => assertBookedOnce(unwritten, /agendada/));
	await t.test('after the receipt was sent', () => assertBookedOnce(answered, /agendada/));
	await t.test('unless the professional took the time meanwhile', async () => {
		assert.deepEqual(await overtaken.practice.appointments(), []);
		assert.match(overtaken.replies()[0].text, /ya no está disponible/);
	});
	await t.test('or undone at once, if Google fails the retry', async () => {
		assert.match(refused.replies()[0].text, /no puedo consultar la agenda/);
		assert.equal(hasEventAt(refused), false);
	});
	await cluster.skipWaits();
	assert.deepEqual(await audit(cluster), []);
});

test('both processes carry on after every database connection is cut', async () => {
	const booking = await atTheSlots();
	await cluster.cutConnections();

	await until('the webhook to be taken', async () => (await booking.tap()) === 200);
	await until('the receipt', () => booking.replies().length > 0);
	await cluster.settle();

	assert.match(booking.replies()[0].text, /agendada/);
	assert.ok(cluster.servers.every((server) => server.isUp()));
	assert.deepEqual(await audit(cluster), []);
});
