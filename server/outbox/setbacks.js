// What a send that fails, or may not be made, does to its outbox row, its message and its reminder.
import { raiseAlert } from '#server/alerts/raise';
import { DAY, later } from '#server/clock';
import { setFlag } from '#server/conversations/attention';
import { failMessage } from '#server/conversations/messages';
import { loadPractice } from '#server/practice';
import { practiceMessage } from '#server/wording/appointment-messages';
import { changeRow } from './change-row.js';
import { postMessage } from './post.js';
import { dropThreadless, withdraw } from './withdraw.js';

/** Records what became of the reminder that a message carries, if it has not been sent. */
export const logUnsentReminder = (tx, messageId, status, reason = null) =>
	tx.db
		.updateTable('reminders')
		.set({ status, reason, sentAt: null })
		.where('messageId', '=', messageId)
		.execute();

/** For a message whose row is gone, as when its appointment changed while it was on its way. */
export async function markFailedWithoutRow(tx, id) {
	if (await failMessage(tx, id)) await logUnsentReminder(tx, id, 'failed', 'undelivered');
}

export async function markFailed(tx, row, reason) {
	if (!row.conversationId) return dropThreadless(tx, row.id);
	if (!(await changeRow(tx.db, row, ['pending', 'unknown', 'accepted'], { state: 'failed' })))
		return;
	await failMessage(tx, row.id);
	await setFlag(tx, row, true);
	if (row.purpose === 'reminder') await logUnsentReminder(tx, row.id, 'failed', reason);
	if (row.purpose !== 'reply') await raiseAlert(tx, row.professionalId, 'delivery_failed', row);
}

/** The patient asked for no contact after this was queued. */
export async function markWithheld(tx, row) {
	if (row.purpose === 'professional') return markFailed(tx, row);
	await withdraw(tx, (rows) => rows.where('id', '=', row.id));
	await logUnsentReminder(tx, row.id, 'skipped', 'no_contact');
}

/** Keeps free text until the patient writes, and tells them, once a day, that something waits. */
export async function holdForWindow(tx, row) {
	if (!row.conversationId) return dropThreadless(tx, row.id);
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
