import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openHome } from '#sandbox/home';
import { HOUR, later } from '#server/clock';
import { createLog } from '#server/log';
import { mortalEngine } from '#testing/mortal-engine';
import { createTestDatabase } from '#testing/postgres';
import { until } from '#testing/until';
import { openDatabase } from '../database.js';
import { createEvents } from '../events.js';
import { openQueue } from '../queue.js';
import { createTransactions } from '../transaction.js';
import { startWorkers } from '../workers.js';

const log = createLog('silent');
let database, shared, clock;
let queues = 0;

before(async () => {
	database = await createTestDatabase();
	const home = await openHome({ databaseUrl: database?.url, log });
	({ clock } = home);
	shared = await home.openEngine();
});
after(async () => {
	await shared.close();
	await database?.drop();
});

/** Workers as one process has them, for one queue, which is a new one unless `name` is given. */
async function startProcess(t, run, name = `chores_${++queues}`) {
	const engine = mortalEngine(shared);
	const db = await openDatabase(engine, 'sandbox');
	const queue = await openQueue({ engine, names: [name], log });
	const { transact } = createTransactions({ db, queue, clock, events: createEvents({ db }) });
	const workers = startWorkers({ db, queue, clock, log }, { [name]: { concurrency: 4, run } });
	t.after(() => workers.stop().then(queue.close));
	const enqueue = (key) => transact(async (tx) => tx.enqueue(name, key));
	return { name, engine, transact, workers, enqueue };
}

/** A handler that runs until it is told to finish. */
function longJob() {
	const job = { hasBegun: false };
	const finished = new Promise((resolve) => (job.finish = resolve));
	job.run = () => {
		job.hasBegun = true;
		return finished;
	};
	return job;
}

test('a key runs in one process at a time, and again after each enqueue', async (t) => {
	const running = new Set();
	const wanted = new Set();
	let clashes = 0;
	async function run(_core, key) {
		if (running.has(key)) clashes++;
		running.add(key);
		wanted.delete(key);
		await sleep(5);
		running.delete(key);
	}
	const first = await startProcess(t, run);
	const both = [first, await startProcess(t, run, first.name)];

	for (let count = 0; count < 60; count++) {
		wanted.add(`key ${count % 3}`);
		await both[count % 2].enqueue(`key ${count % 3}`);
	}
	await Promise.all(both.map(({ workers }) => workers.drain()));

	assert.equal(clashes, 0);
	assert.deepEqual([...wanted], []);
});

test('what a transaction enqueues runs only if it commits, and a timer only when due', async (t) => {
	const ran = [];
	const { name, transact, workers } = await startProcess(t, (_core, key) => ran.push(key));

	const failing = transact(async (tx) => {
		tx.enqueue(name, 'rolled back');
		throw new Error('no');
	});
	await assert.rejects(failing);
	await transact(async (tx) => {
		tx.enqueue(name, 'now');
		tx.wakeAt(name, 'later', later(tx.now, HOUR));
	});
	await workers.drain();
	assert.deepEqual(ran, ['now']);

	clock.moveTo(clock.now() + HOUR);
	await workers.drain();
	assert.deepEqual(ran, ['now', 'later']);
});

test('a job that throws is run again', async (t) => {
	let runs = 0;
	const { enqueue } = await startProcess(t, () => assert.ok(++runs > 1));

	await enqueue('key');

	await until('the second run', () => runs === 2);
});

test('a process that is stopping keeps its claim on a job until the job ends', async (t) => {
	const job = longJob();
	const { name, workers, enqueue } = await startProcess(t, job.run);
	const lastHeartbeat = async () => {
		const text = 'select heartbeat_on as at from pgboss.job where name = $1';
		return (await shared.executeSql(text, [name])).rows[0].at;
	};
	await enqueue('key');
	await until('the job to begin', () => job.hasBegun);

	const stopped = workers.stop();
	const since = new Date();
	const beats = until('a heartbeat', async () => (await lastHeartbeat()) > since, {
		within: 30_000,
	});
	await beats.finally(job.finish);

	await stopped;
});

test('a process stops cleanly while the database is out of reach', async (t) => {
	const job = longJob();
	const { engine, workers, enqueue } = await startProcess(t, job.run);
	await enqueue('key');
	await until('the job to begin', () => job.hasBegun);

	const stopped = workers.stop();
	engine.dieAfter(0);
	job.finish();

	await assert.doesNotReject(stopped);
});
