import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#server/clock';
import { HEARTBEAT_SECONDS } from './queue.js';
import { nextTimers } from './timers.js';
import { createWorker } from './worker.js';

const POLL_EVERY = SECOND / 2;
const SHORTEST_POLL = SECOND / 20;

/** Starts a worker for each of `handlers`, and polls for timers and other processes' jobs. */
export function startWorkers(core, handlers) {
	const names = Object.keys(handlers);
	const workers = new Map(names.map((name) => [name, createWorker(core, name, handlers[name])]));
	const eachWorker = (act) => Promise.all([...workers.values()].map(act));

	/** Wakes the workers that have a timer due. Resolves the time until the earliest timer. */
	async function pollTimers() {
		const timers = (await nextTimers(core.db, names)).filter(({ dueAt }) => dueAt);
		const now = core.clock.now();
		for (const { name, dueAt } of timers) if (dueAt <= now) workers.get(name).wakeForTimers();
		return Math.min(...timers.map(({ dueAt }) => dueAt - now));
	}

	/** Wakes the workers whose queue has jobs, and says whether any has. */
	async function pollJobs() {
		const backlog = await core.queue.backlog();
		for (const { name } of backlog) workers.get(name).wake();
		return backlog.length > 0;
	}

	const stopping = new AbortController();
	async function repeat(work, waitAfter) {
		while (!stopping.signal.aborted) {
			const result = await work().catch((err) => core.log.warn({ err }, 'queue unreachable'));
			await sleep(waitAfter(result), null, stopping).catch(() => {});
		}
	}

	const loops = [
		// Each timer starts on time, so that thousands of calendar polls do not run in bursts.
		repeat(pollTimers, (wait = POLL_EVERY) => Math.min(Math.max(wait, SHORTEST_POLL), POLL_EVERY)),
		repeat(pollJobs, () => POLL_EVERY),
		repeat(
			() => eachWorker((worker) => worker.heartbeat()),
			() => (HEARTBEAT_SECONDS * SECOND) / 4,
		),
	];
	const busyWith = () => [...workers.values()].flatMap((worker) => worker.busyWith());

	return {
		/** Resolves once no process has a job and no timer is due. */
		async drain() {
			for (let rounds = 0; !stopping.signal.aborted; rounds++) {
				while (busyWith().length > 0) await Promise.all(busyWith());
				const isTimerDue = (await pollTimers()) <= 0;
				if (!(await pollJobs()) && !isTimerDue && busyWith().length === 0) return;
				if (rounds > 2) await sleep(20);
			}
		},
		async stop() {
			// Heartbeats go on until the last job ends, or another process would start it again.
			await eachWorker((worker) => worker.stop());
			stopping.abort();
			await Promise.all(loops);
		},
	};
}
