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
 * Meta counts both.
 */
export async function awaitTurnToSend({ db, clock, settings }, phoneNumberId, queue) {
	const rate = settings.whatsappMessagesPerSecond;
	if (rate === 0) return;
	const step = SECOND / (rate * STEADY_SHARE);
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
		returning replies_at, reminders_at
	`.execute(db);
	const [{ repliesAt, remindersAt }] = rows;
	const wait = (isReply ? repliesAt : remindersAt) - step - clock.now();
	if (wait > 0) await sleep(wait);
}

/** Stops all sending from the number through which this person writes. */
export const pauseSending = (tx, personId, until) =>
	sql`
		insert into send_pace as pace (phone_number_id, paused_until)
		select phone_number_id, ${until.getTime()} from persons where id = ${personId}
		on conflict (phone_number_id) do update
		set paused_until = greatest(pace.paused_until, excluded.paused_until)
	`.execute(tx.db);
