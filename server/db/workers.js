import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#server/clock';
import { HEARTBEAT_SECONDS } from './queue.js';
import { nextTimers } from './timers.js';
import { createWorker } from './worker.js';

const POLL_EVERY = SECOND / 2;

/** Starts a worker for each of `handlers`, and polls for timers and other processes' jobs. */
export function startWorkers(core, handlers) {
	const names = Object.keys(handlers);
	const workers = names.map((name) => createWorker(core, name, handlers[name]));

	/** Wakes the workers that have something due, and says whether any has. */
	async function poll() {
		const timers = await nextTimers(core.db, names);
		const backlog = await core.queue.backlog();
		const due = timers.filter(({ dueAt }) => dueAt && dueAt <= core.clock.now());
		for (const worker of workers) {
			if (due.some(({ name }) => name === worker.name)) worker.wakeForTimers();
			else if (backlog.some(({ name }) => name === worker.name)) worker.wake();
		}
		return due.length + backlog.length > 0;
	}

	const stopping = new AbortController();
	async function repeat(work, every) {
		while (!stopping.signal.aborted) {
			await work().catch((err) => core.log.warn({ err }, 'queue unreachable'));
			await sleep(every, null, stopping).catch(() => {});
		}
	}

	const heartbeat = () => Promise.all(workers.map((worker) => worker.heartbeat()));
	const loops = [repeat(poll, POLL_EVERY), repeat(heartbeat, (HEARTBEAT_SECONDS * SECOND) / 4)];
	const busyWith = () => workers.flatMap((worker) => worker.busyWith());

	return {
		/** Resolves once no process has a job and no timer is due. */
		async drain() {
			for (let rounds = 0; !stopping.signal.aborted; rounds++) {
				while (busyWith().length > 0) await Promise.all(busyWith());
				if (!(await poll()) && busyWith().length === 0) return;
				if (rounds > 2) await sleep(20);
			}
		},
		async stop() {
			// Heartbeats go on until the last job ends, or another process would start it again.
			await Promise.all(workers.map((worker) => worker.stop()));
			stopping.abort();
			await Promise.all(loops);
		},
	};
}
