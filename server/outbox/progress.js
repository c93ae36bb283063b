// Good news about a send. It may come as the answer to the send or as a later status, twice, or out
// of order, so a message's status only ever moves forward.
import { sql } from 'kysely';
import { compiledOnce } from '#server/db/compiled';
import { dropThreadless } from './withdraw.js';

// WhatsApp can report both a failure and a delivery for one message; the delivery is the truth.
const STATUS_ORDER = sql`array['sent', 'failed', 'delivered', 'read']`;

// The row may be gone, as when its appointment changed while it was on its way. If it is not, a
// 'sent' counts only for the attempt that is awaited, and a delivery counts for any.
const whenSent = ({ id, attempt }) => ({
	change: sql`update outbox set state = 'accepted'`,
	matching: sql`id = ${id} and attempt = ${attempt} and state = 'unknown'`,
	leastSettled: sql`(select count(*) from outbox where id = ${id})`,
});
const whenDelivered = ({ id }) => ({
	change: sql`delete from outbox`,
	matching: sql`id = ${id}`,
	leastSettled: sql`0`,
});

/**
 * One statement, which gives the thread whose message advanced, or nulls for a row with no thread.
 * Counting the settled rows also takes the row's lock before the message's, as every writer does.
 */
const recording = (settling) =>
	compiledOnce((_, news) => {
		const { id, status, waMessageId, now } = news;
		const { change, matching, leastSettled } = settling(news);
		return sql`
			with settled as (${change} where ${matching} and conversation_id is not null returning id),
			advanced as (
				update messages m set delivery_status = ${status}, wa_message_id = ${waMessageId}
				from conversations c
				where m.id = ${id} and c.id = m.conversation_id
					and (select count(*) from settled) >= ${leastSettled}
					and coalesce(array_position(${STATUS_ORDER}, delivery_status), 0)
						< array_position(${STATUS_ORDER}, ${status})
				returning m.id, c.professional_id, m.conversation_id
			),
			logged as (
				update reminders set status = 'sent', reason = null, sent_at = coalesce(sent_at, ${now})
				where message_id = (select id from advanced)
			)
			select professional_id, conversation_id from advanced
			union all
			select null, null from outbox where ${matching} and conversation_id is null
		`;
	});

const recordSent = recording(whenSent);
const recordDelivered = recording(whenDelivered);

/** Records a `status` of 'sent', 'delivered' or 'read' in the outbox, the thread and the reminder. */
export async function recordProgress(core, { id, attempt }, status, waMessageId) {
	const record = status === 'sent' ? recordSent : recordDelivered;
	const isThreadless = await core.inOneStatement(async (tx) => {
		const [thread] = await record(tx.db, { id, attempt, status, waMessageId, now: tx.now });
		if (!thread?.conversationId) return Boolean(thread);
		tx.announce(thread.professionalId, 'message:updated', {
			conversationId: thread.conversationId,
		});
		return false;
	});
	if (isThreadless) await core.transact((tx) => dropThreadless(tx, id));
}
