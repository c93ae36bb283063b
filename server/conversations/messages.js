import { compiledOnce } from '#server/db/compiled';
import { noWait } from '#server/db/no-wait';

const insertMessage = compiledOnce((db, { now, patientWroteAt, practiceWroteAt, ...message }) =>
	db
		.with('touched', (db) =>
			db
				.updateTable('conversations')
				.set({ lastMessageAt: now, patientWroteAt, practiceWroteAt })
				.where('id', '=', message.conversationId),
		)
		.insertInto('messages')
		.values({ createdAt: now, ...message })
		.modifyEnd(noWait),
);

/** Adds a message to a thread, and moves the thread to the top of the Inbox. */
export async function recordMessage(tx, { professionalId, conversationId }, message) {
	const wroteAt = message.sender === 'patient' ? 'patientWroteAt' : 'practiceWroteAt';
	await insertMessage(tx.db, { conversationId, now: tx.now, [wroteAt]: tx.now, ...message });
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
