import { noWait } from '#server/db/no-wait';

/** Adds a message to a thread, and moves the thread to the top of the Inbox. */
export async function recordMessage(tx, { professionalId, conversationId }, message) {
	const wroteAt = message.sender === 'patient' ? 'patientWroteAt' : 'practiceWroteAt';
	await tx.db
		.with('touched', (db) =>
			db
				.updateTable('conversations')
				.set({ lastMessageAt: tx.now, [wroteAt]: tx.now })
				.where('id', '=', conversationId),
		)
		.insertInto('messages')
		.values({ conversationId, createdAt: tx.now, ...message })
		.modifyEnd(noWait)
		.execute();
	tx.announce(professionalId, 'message:new', { conversationId, messageId: message.id });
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
