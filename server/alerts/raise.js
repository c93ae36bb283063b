/** Pushes an alert to the professional's phones once the transaction commits. */
export async function raiseAlert(tx, professionalId, kind, { conversationId, appointmentId } = {}) {
	await tx.db
		.insertInto('alerts')
		.values({ professionalId, kind, conversationId, appointmentId, createdAt: tx.now })
		.execute();
	tx.enqueue('alerts', professionalId);
}
