// What each piece of news about a send does to its outbox row, its message and its reminder. The news
// may come as the answer to the send or as a later status, twice, or out of order.
import { sql } from 'kysely';
import { loadPractice } from '#server/accounts/practice';
import { raiseAlert } from '#server/alerts/raise';
import { DAY, later } from '#server/clock';
import { setFlag } from '#server/conversations/attention';
import { forgetStrangers } from '#server/patients/persons';
import { logReminder } from '#server/reminders/log';
import { practiceMessage } from '#server/wording/appointment-messages';
import { postMessage } from './post.js';
import { withdraw } from './withdraw.js';

// WhatsApp can report both a failure and a delivery for one message; the delivery is the truth.
const STATUS_ORDER = ['sent', 'failed', 'delivered', 'read'];

export const advances = (from, to) => STATUS_ORDER.indexOf(to) > STATUS_ORDER.indexOf(from);

export async function advanceMessage(tx, id, deliveryStatus, waMessageId = null) {
	const earlier = STATUS_ORDER.slice(0, STATUS_ORDER.indexOf(deliveryStatus));
	const { rows } = await sql`
		update messages m
		set delivery_status = ${deliveryStatus}, wa_message_id = coalesce(${waMessageId}, wa_message_id)
		from conversations c
		where m.id = ${id} and c.id = m.conversation_id
			and (delivery_status is null or delivery_status = any(${earlier}))
		returning c.professional_id, m.conversation_id
	`.execute(tx.db);
	for (const { professionalId, conversationId } of rows) {
		tx.announce(professionalId, 'message:updated', { conversationId });
	}
	return rows.length > 0;
}

/** For a message whose row is gone, as when its appointment changed while it was on its way. */
export async function markWithoutRow(tx, id, status, waMessageId) {
	if (!(await advanceMessage(tx, id, status, waMessageId))) return;
	await logReminder(tx, id, ...(status === 'failed' ? ['failed', 'undelivered'] : ['sent']));
}

/** Changes a row only if nothing else has happened to it since it was read. */
export const changeRow = (db, { id, attempt }, states, changes) =>
	db
		.updateTable('outbox')
		.set(changes)
		.where('id', '=', id)
		.where('attempt', '=', attempt)
		.where('state', 'in', states)
		.returningAll()
		.executeTakeFirst();

/** A message outside any thread is not followed up, and is the last trace of an erased patient. */
async function dropThreadless(tx, { id, purpose, personId }) {
	await withdraw(tx, (rows) => rows.where('id', '=', id));
	if (purpose === 'farewell') await forgetStrangers(tx, [personId]);
}

export async function markAccepted(tx, row, waMessageId) {
	if (!row.conversationId) return dropThreadless(tx, row);
	const accepted = await changeRow(tx.db, row, ['unknown'], { state: 'accepted' });
	if (!accepted) return;
	await advanceMessage(tx, row.id, 'sent', waMessageId);
	if (row.purpose === 'reminder') await logReminder(tx, row.id, 'sent');
}

export async function markDelivered(tx, id, status, waMessageId) {
	const row = await tx.db
		.deleteFrom('outbox')
		.where('id', '=', id)
		.returningAll()
		.executeTakeFirst();
	if (!row) return markWithoutRow(tx, id, status, waMessageId);
	await advanceMessage(tx, id, status, waMessageId);
	if (row.purpose === 'reminder') await logReminder(tx, id, 'sent');
	if (row.purpose === 'farewell') await forgetStrangers(tx, [row.personId]);
}

export async function markFailed(tx, row, reason) {
	if (!row.conversationId) return dropThreadless(tx, row);
	if (!(await changeRow(tx.db, row, ['pending', 'unknown', 'accepted'], { state: 'failed' })))
		return;
	await advanceMessage(tx, row.id, 'failed');
	await setFlag(tx, row, true);
	if (row.purpose === 'reminder') await logReminder(tx, row.id, 'failed', reason);
	if (row.purpose !== 'reply') await raiseAlert(tx, row.professionalId, 'delivery_failed', row);
}

/** The patient asked for no contact after this was queued. */
export async function markWithheld(tx, row) {
	if (row.purpose === 'professional') return markFailed(tx, row);
	await withdraw(tx, (rows) => rows.where('id', '=', row.id));
	await logReminder(tx, row.id, 'skipped', 'no_contact');
}

/** Keeps free text until the patient writes, and tells them, once a day, that something waits. */
export async function holdForWindow(tx, row) {
	if (!row.conversationId) return dropThreadless(tx, row);
	// Under the person's lock, a message that reopens the window is seen here or finds the row held.
	const person = await tx.db
		.selectFrom('persons')
		.select('windowOpenedAt')
		.where('id', '=', row.personId)
		.forNoKeyUpdate()
		.executeTakeFirst();
	if (Number(person?.windowOpenedAt) !== Number(row.windowOpenedAt)) return;

	const alreadyTold = await tx.db
		.selectFrom('outbox')
		.select('id')
		.where('conversationId', '=', row.conversationId)
		.where('state', '=', 'held')
		.where('createdAt', '>', later(tx.now, -DAY))
		.executeTakeFirst();
	if (!(await changeRow(tx.db, row, ['pending'], { state: 'held' }))) return;
	tx.announce(row.professionalId, 'message:updated', { conversationId: row.conversationId });
	if (alreadyTold) return;
	const { asTemplate, text } = practiceMessage(
		'messageWaiting',
		await loadPractice(tx.db, row.professionalId),
	);
	await postMessage(tx, row, { purpose: 'waiting', content: { text, asTemplate } });
}
