import { sql } from 'kysely';
import { compiledOnce } from './compiled.js';
import { noWait } from './no-wait.js';
import { setTimers } from './timers.js';

const DEADLOCK = '40P01';
const TRIES = 3;

/**
 * The two ways to run `work(tx)` as a whole or not at all. `tx` has `db`, `now`, and ways to cause
 * what must follow the commit, and only the commit. `work` makes no network call, so it is safe to
 * run again.
 */
export function createTransactions({ db, queue, events, clock }) {
	async function untilCommitted(attempt) {
		for (let tries = 1; ; tries++) {
			const news = [];
			/** Tells the professional's open apps. A payload holds ids only. */
			const announce = (professionalId, event, payload = {}) =>
				news.push({ professionalId, event, payload });
			try {
				const result = await attempt(announce);
				news.forEach(events.publish);
				return result;
			} catch (error) {
				if (error.code !== DEADLOCK || tries === TRIES) throw error;
			}
		}
	}

	async function inTransaction(work, announce) {
		const jobs = new Map();
		const timers = [];
		const result = await db.transaction().execute(async (trx) => {
			const answer = await work({
				db: trx,
				now: new Date(clock.now()),
				announce,
				/** Runs a queue's handler for this key as soon as possible. */
				enqueue: (name, key) => jobs.set(name, (jobs.get(name) ?? new Set()).add(key)),
				/** Runs it no later than `dueAt`. */
				wakeAt: (name, key, dueAt) => timers.push({ queue: name, key, dueAt }),
			});
			for (const [name, keys] of jobs) await queue.insert(trx, name, [...keys]);
			await setTimers(trx, timers);
			return answer;
		});
		for (const name of jobs.keys()) queue.wake(name);
		return result;
	}

	return {
		transact: (work) => untilCommitted((announce) => inTransaction(work, announce)),
		/** Spares the `begin` and `commit`, for work that runs one statement and has no job or timer. */
		inOneStatement: (work) =>
			untilCommitted((announce) => work({ db, now: new Date(clock.now()), announce })),
	};
}

const takeLock = compiledOnce(
	(_, { name }) => sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0)) ${noWait}`,
);

/** Makes transactions that name the same thing take turns. */
export const lock = (tx, name) => takeLock(tx.db, { name });
