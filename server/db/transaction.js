import { sql } from 'kysely';
import { noWait } from './no-wait.js';
import { setTimers } from './timers.js';

export const EVENTS_CHANNEL = 'citas_events';

const DEADLOCK = '40P01';
const TRIES = 3;

/**
 * Returns `transact(work)`. `work` gets a `tx` with `db`, `now`, and three ways to cause what must
 * follow the commit, and only the commit. It makes no network call, so it is safe to run again.
 */
export function createTransact({ db, queue, clock }) {
	async function once(work) {
		const jobs = new Map();
		const timers = [];
		const events = new Set();
		const result = await db.transaction().execute(async (trx) => {
			const answer = await work({
				db: trx,
				now: new Date(clock.now()),
				/** Runs a queue's handler for this key as soon as possible. */
				enqueue: (name, key) => jobs.set(name, (jobs.get(name) ?? new Set()).add(key)),
				/** Runs it no later than `dueAt`. */
				wakeAt: (name, key, dueAt) => timers.push({ queue: name, key, dueAt }),
				/** Tells the professional's open apps. A payload holds ids only. */
				announce: (professionalId, event, payload = {}) =>
					events.add(JSON.stringify({ professionalId, event, payload })),
			});
			for (const [name, keys] of jobs) await queue.insert(trx, name, [...keys]);
			await setTimers(trx, timers);
			if (events.size > 0) {
				await sql`select pg_notify(${EVENTS_CHANNEL}, event)
					from unnest(${[...events]}::text[]) as event ${noWait}`.execute(trx);
			}
			return answer;
		});
		for (const name of jobs.keys()) queue.wake(name);
		return result;
	}

	return async function transact(work) {
		for (let tries = 1; ; tries++) {
			try {
				return await once(work);
			} catch (error) {
				if (error.code !== DEADLOCK || tries === TRIES) throw error;
			}
		}
	};
}

/** Makes transactions that name the same thing take turns. */
export const lock = (tx, name) =>
	sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0)) ${noWait}`.execute(tx.db);
