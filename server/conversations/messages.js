import { compiledOnce } from '#server/db/compiled';
import { noWait } from '#server/db/no-wait';

const insertMessage = compiledOnce(
	(db, { now, patientWroteAt, practiceWroteAt, dialogue, phoneNumberId, ...message }) =>
		db
			.with('touched', (db) =>
				db
					.updateTable('conversations')
					.set({ lastMessageAt: now, patientWroteAt, practiceWroteAt, dialogue, phoneNumberId })
					.where('id', '=', message.conversationId),
			)
			.insertInto('messages')
			.values({ createdAt: now, ...message })
			.modifyEnd(noWait),
);

/**
 * Adds a message to a thread, and moves the thread to the top of the Inbox. A patient's message also
 * gives the `phoneNumberId` that it came through, and the `dialogue` as it leaves it.
 */
export async function recordMessage(tx, { professionalId, conversationId }, message) {
	const wroteAt = message.sender === 'patient' ? 'patientWroteAt' : 'practiceWroteAt';
	await insertMessage(tx.db, { conversationId, now: tx.now, [wroteAt]: tx.now, ...message });
	tx.announce(professionalId, 'message:new', { conversationId, messageId: message.id });
}

/** Shows a message as failed, and says so, unless it is known to have arrived. */
export async function failMessage(tx, id) {
	const failed = await tx.db
		.updateTable('messages as m')
		.from('conversations as c')
		.set({ deliveryStatus: 'failed' })
		.where('m.id', '=', id)
		.whereRef('c.id', '=', 'm.conversationId')
		.where((eb) => eb('deliveryStatus', 'is', null).or('deliveryStatus', '=', 'sent'))
		.returning(['c.professionalId', 'm.conversationId'])
		.executeTakeFirst();
	if (!failed) return false;
	tx.announce(failed.professionalId, 'message:updated', { conversationId: failed.conversationId });
	return true;
}

/** Shows a message as waiting to be sent again. */
export async function clearDeliveryStatus(tx, { id, professionalId, conversationId }) {
	if (!conversationId) return;
	await tx.db.updateTable('messages').set({ deliveryStatus: null }).where('id', '=', id).execute();
	tx.announce(professionalId, 'message:updated', { conversationId });
}

export const selectMessages = (db, conversationId) =>
	db
		.selectFrom('messages as m')
		.selectAll('m')
		.select((eb) =>
			eb
				.selectFrom('outbox as o')
				.select('o.state')
				.whereRef('o.id', '=', 'm.id')
				.as('outboxState'),
		)
		.where('m.conversationId', '=', conversationId);

export const presentMessage = ({ seq, outboxState, ...message }) => ({
	...message,
	held: outboxState === 'held',
});
