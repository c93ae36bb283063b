import { later, SECOND } from '#server/clock';
import { setTimers, takeDueKeys } from './timers.js';

const RETRY_AFTER = 2 * SECOND;

/**
 * Runs one queue's jobs, each on its own. It fetches when woken instead of using pg-boss's `work`,
 * where a key's next job waits for a poll.
 */
export function createWorker(core, name, { concurrency, run }) {
	const { db, queue, clock, log } = core;
	const running = new Map();
	let finished = [];
	let pumping = null;
	let woken = false;
	let timersDue = false;
	let stopped = false;
	const noteUnreachable = (err) => log.warn({ err, queue: name }, 'queue unreachable');

	async function runJob(job) {
		const { key } = job.data;
		try {
			await run(core, key);
		} catch (err) {
			log.error({ err, queue: name, key }, 'job failed');
			await setTimers(db, [{ queue: name, key, dueAt: later(clock.now(), RETRY_AFTER) }]);
		}
		finished.push(job);
	}

	function start(job) {
		// With the database down the job stays active, and pg-boss retries it once heartbeats stop.
		const done = runJob(job)
			.catch((err) => log.error({ err, queue: name }, 'job abandoned'))
			.finally(() => {
				running.delete(job);
				wake();
			});
		running.set(job, done);
	}

	async function deleteFinished() {
		const jobs = finished;
		finished = [];
		if (jobs.length > 0) await queue.boss.deleteJob(name, jobs);
	}

	// A few at a time, because each fetch reads the whole backlog of jobs.
	async function enqueueDueTimers() {
		timersDue = false;
		await db.transaction().execute(async (trx) => {
			const keys = await takeDueKeys(trx, { name, now: new Date(clock.now()), limit: concurrency });
			if (keys.length > 0) await queue.insert(trx, name, keys);
			if (keys.length === concurrency) timersDue = true;
		});
	}

	async function fill() {
		const room = concurrency - running.size;
		const jobs = room > 0 ? await queue.boss.fetch(name, { batchSize: room }) : [];
		jobs.forEach(start);
		return jobs.length < room;
	}

	async function pump() {
		while (woken && !stopped) {
			woken = false;
			await deleteFinished();
			const hasRoom = await fill();
			if (hasRoom && timersDue) {
				await enqueueDueTimers();
				woken = true;
			}
		}
	}

	function wake() {
		woken = true;
		if (stopped) return;
		pumping ??= pump()
			.catch(noteUnreachable)
			.finally(() => {
				pumping = null;
				if (woken) wake();
			});
	}

	queue.onWake(name, wake);
	return {
		wake,
		wakeForTimers() {
			timersDue = true;
			wake();
		},
		heartbeat: async () => running.size > 0 && queue.boss.touch(name, [...running.keys()]),
		/** What is under way in this process. */
		busyWith: () => [...running.values(), pumping].filter(Boolean),
		async stop() {
			stopped = true;
			await pumping;
			await Promise.all(running.values());
			await deleteFinished().catch(noteUnreachable);
		},
	};
}
