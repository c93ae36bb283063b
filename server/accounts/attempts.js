import { sql } from 'kysely';
import { later } from '#server/clock';

const keyOf = (keys, subject) => keys.hash('attempt', subject);

/**
 * Counts one more attempt by `subject` in a window that opens at its first. The count is in the
 * database, so a limit holds across processes. `wait` is the time left in the window.
 */
export async function countAttempt({ db, keys, clock }, subject, window) {
	const now = new Date(clock.now());
	const isOpen = sql`attempts.resets_at > ${now}`;
	const { count, resetsAt } = await db
		.insertInto('attempts')
		.values({ key: keyOf(keys, subject), count: 1, resetsAt: later(now, window) })
		.onConflict((conflict) =>
			conflict.column('key').doUpdateSet({
				count: sql`case when ${isOpen} then attempts.count + 1 else 1 end`,
				resetsAt: sql`case when ${isOpen} then attempts.resets_at else excluded.resets_at end`,
			}),
		)
		.returning(['count', 'resetsAt'])
		.executeTakeFirstOrThrow();
	return { count, wait: resetsAt - now };
}

export const forgetAttempts = (db, keys, subject) =>
	db.deleteFrom('attempts').where('key', '=', keyOf(keys, subject)).execute();
