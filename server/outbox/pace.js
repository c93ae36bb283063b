import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { SECOND } from '#server/clock';

// Meta allows one message to a person every 6 seconds, and lends up to 45 in a burst.
export const PERSON_INTERVAL = 6 * SECOND;
export const PERSON_BURST = 44;
const AUTOMATIC_BURST = 30;

// A tenth of the number's allowance is kept for bursts of replies.
const STEADY_SHARE = 0.9;
const BURST_MS = 100;
const LONGEST_YIELD_MS = 2 * SECOND;

/** False while a person has used up their automatic replies, as another bot in a loop would. */
export const mayReplyAutomatically = ({ pacedUntil }, now) =>
	pacedUntil - now <= (AUTOMATIC_BURST - 1) * PERSON_INTERVAL;

/**
 * Waits for this send's turn under the number's rate, which all processes share. A reply waits only
 * for other replies; reminders give way to each reply and to the message that it answers, since
 * Meta counts both. Resolves the end of the pause when sending is paused, or else null.
 */
export async function awaitTurnToSend({ db, clock, settings }, phoneNumberId, queue) {
	const rate = settings.whatsappMessagesPerSecond;
	const step = rate > 0 ? SECOND / (rate * STEADY_SHARE) : 0;
	const now = clock.now();
	const isReply = queue === 'replies';
	const advance = isReply
		? sql`replies_at = greatest(pace.replies_at, ${now - BURST_MS}) + ${step},
			reminders_at = greatest(pace.reminders_at,
				least(greatest(pace.reminders_at, ${now}) + ${2 * step}, ${now + LONGEST_YIELD_MS}))`
		: sql`reminders_at = greatest(pace.reminders_at, ${now}) + ${step}`;
	const { rows } = await sql`
		insert into send_pace as pace (phone_number_id) values (${phoneNumberId})
		on conflict (phone_number_id) do update set ${advance}
		returning *
	`.execute(db);
	const [{ repliesAt, remindersAt, pausedUntil }] = rows;
	if (pausedUntil > now) return new Date(pausedUntil);
	const wait = (isReply ? repliesAt : remindersAt) - step - clock.now();
	if (step > 0 && wait > 0) await sleep(wait);
	return null;
}

export const pauseSending = (tx, until) =>
	tx.db
		.updateTable('sendPace')
		.set({ pausedUntil: sql`greatest(paused_until, ${until.getTime()})` })
		.execute();
