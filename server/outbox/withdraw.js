import { forgetStrangers } from '#server/persons/persons';

/** Takes rows out of the outbox. One that never left is taken out of its thread too. */
export async function withdraw(tx, narrow) {
	const rows = await narrow(tx.db.deleteFrom('outbox')).returningAll().execute();
	for (const { id, state, professionalId, conversationId } of rows) {
		if (state !== 'pending' || !conversationId) continue;
		await tx.db.deleteFrom('messages').where('id', '=', id).execute();
		tx.announce(professionalId, 'message:updated', { conversationId });
	}
}

/** A message outside any thread is not followed up, and is the last trace of an erased patient. */
export async function dropThreadless(tx, id) {
	const row = await tx.db
		.deleteFrom('outbox')
		.where('id', '=', id)
		.returning(['purpose', 'personId'])
		.executeTakeFirst();
	if (row?.purpose === 'farewell') await forgetStrangers(tx, [row.personId]);
}

/**
 * So that no retry can tell a patient of a time that no longer holds. A message of unknown outcome
 * only expires, since its thread has yet to learn whether it arrived.
 */
export async function withdrawMessagesAbout(tx, appointment, purpose) {
	const expired = await tx.db
		.updateTable('outbox')
		.set((eb) => ({ expiresAt: eb.ref('createdAt') }))
		.where('appointmentId', '=', appointment.id)
		.$if(Boolean(purpose), (some) => some.where('purpose', '=', purpose))
		.returning(['id', 'state'])
		.execute();
	const ids = expired.filter(({ state }) => state !== 'unknown').map(({ id }) => id);
	if (ids.length > 0) await withdraw(tx, (rows) => rows.where('id', 'in', ids));
}
