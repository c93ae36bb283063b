// A handoff and a flag both put a conversation under "Needs attention". Only a handoff silences
// the assistant.

const update = (tx, { conversationId }, changes) =>
	tx.db.updateTable('conversations').set(changes).where('id', '=', conversationId);

export async function setFlag(tx, thread, flagged) {
	const { numUpdatedRows } = await update(tx, thread, { flagged })
		.where('flagged', '<>', flagged)
		.executeTakeFirst();
	const { professionalId, conversationId } = thread;
	if (numUpdatedRows > 0n) tx.announce(professionalId, 'conversation:updated', { conversationId });
}

export async function openHandoff(tx, thread, reason) {
	await update(tx, thread, { handoffReason: reason }).execute();
	const { professionalId, conversationId } = thread;
	tx.announce(professionalId, 'handoff:opened', { conversationId, reason });
}

export async function resolveConversation(tx, thread) {
	await update(tx, thread, { handoffReason: null, flagged: false }).execute();
	const { professionalId, conversationId } = thread;
	tx.announce(professionalId, 'handoff:resolved', { conversationId });
}
