import { findRecipient } from '#server/conversations/recipient';
import { postMessage } from '#server/outbox/post';
import { withdrawMessagesAbout } from '#server/outbox/withdraw';
import { isEntitled } from '#server/practice';
import { appointmentMessage } from '#server/wording/appointment-messages';
import { skipReminders } from './plan.js';

function reasonToSkip(practice, appointment, to, now) {
	if (appointment.startAt <= now) return 'started';
	if (to.noContact) return 'no_contact';
	return isEntitled(practice, now) ? null : 'no_entitlement';
}

async function remind(tx, practice, { reminderId, sendAt, ...appointment }) {
	const to = await findRecipient(tx.db, appointment.patientId);
	const reason = reasonToSkip(practice, appointment, to, tx.now);
	// After downtime, here or at WhatsApp, only the latest of the overdue reminders is of any use.
	await withdrawMessagesAbout(tx, appointment, 'reminder');
	await skipReminders(tx, appointment.id, reason ?? 'superseded', sendAt);

	let outcome = { status: 'skipped', reason };
	if (!reason) {
		const template = appointment.status === 'confirmed' ? 'reminderConfirmed' : 'reminder';
		const messageId = await postMessage(tx, to, {
			purpose: 'reminder',
			content: appointmentMessage(template, practice, appointment),
			appointmentId: appointment.id,
			expiresAt: appointment.startAt,
		});
		outcome = { messageId };
	}
	await tx.db.updateTable('reminders').set(outcome).where('id', '=', reminderId).execute();
}

/** Hands the practice's due reminders to the outbox. The caller holds the agenda's lock. */
export async function sendDueReminders(tx, practice) {
	const due = await tx.db
		.selectFrom('reminders as r')
		.innerJoin('appointments as a', 'a.id', 'r.appointmentId')
		.distinctOn('a.id')
		.selectAll('a')
		.select(['r.id as reminderId', 'r.sendAt'])
		.where('r.professionalId', '=', practice.id)
		.where('r.status', '=', 'pending')
		.where('r.messageId', 'is', null)
		.where('r.sendAt', '<=', tx.now)
		.orderBy('a.id')
		.orderBy('r.sendAt', 'desc')
		.execute();
	for (const job of due.sort((one, other) => one.startAt - other.startAt))
		await remind(tx, practice, job);
}
