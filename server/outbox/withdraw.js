/** Takes rows out of the outbox. One that never left is taken out of its thread too. */
export async function withdraw(tx, narrow) {
	const rows = await narrow(tx.db.deleteFrom('outbox')).returningAll().execute();
	for (const { id, state, professionalId, conversationId } of rows) {
		if (state !== 'pending' || !conversationId) continue;
		await tx.db.deleteFrom('messages').where('id', '=', id).execute();
		tx.announce(professionalId, 'message:updated', { conversationId });
	}
}

/** So that no retry can tell a patient of a time that no longer holds. */
export const withdrawMessagesAbout = (tx, appointment, purpose) =>
	withdraw(tx, (rows) =>
		rows
			.where('appointmentId', '=', appointment.id)
			.$if(Boolean(purpose), (some) => some.where('purpose', '=', purpose)),
	);
