const patientsOf = (db, personId) =>
	db
		.selectFrom('patients as p')
		.innerJoin('conversations as c', 'c.patientId', 'p.id')
		.selectAll('p')
		.select(['c.id as conversationId', 'c.handoffReason', 'c.flagged'])
		.where('p.personId', '=', personId)
		.execute();

const repoint = (tx, table, column, from, to) =>
	tx.db
		.updateTable(table)
		.set({ [column]: to })
		.where(column, '=', from)
		.execute();

/** The record with consent survives, and takes the other's history and any wish for silence. */
async function mergePatients(tx, one, other) {
	const [kept, dropped] = one.consentAt || !other.consentAt ? [one, other] : [other, one];
	await repoint(tx, 'appointments', 'patientId', dropped.id, kept.id);
	for (const table of ['messages', 'outbox']) {
		await repoint(tx, table, 'conversationId', dropped.conversationId, kept.conversationId);
	}
	await tx.db.deleteFrom('patients').where('id', '=', dropped.id).execute();
	const { name, searchName } = kept.name ? kept : dropped;
	await tx.db
		.updateTable('patients')
		.set({
			name,
			searchName,
			noContact: kept.noContact || dropped.noContact,
			assistantPaused: kept.assistantPaused || dropped.assistantPaused,
		})
		.where('id', '=', kept.id)
		.execute();
	await tx.db
		.updateTable('conversations')
		.set({
			handoffReason: kept.handoffReason ?? dropped.handoffReason,
			flagged: kept.flagged || dropped.flagged,
		})
		.where('id', '=', kept.conversationId)
		.execute();
	tx.announce(kept.professionalId, 'conversation:updated', { conversationId: kept.conversationId });
}

/** For someone who wrote once under a username and once from their phone. */
export async function mergePersons(tx, fromId, intoId) {
	const existing = await patientsOf(tx.db, intoId);
	for (const patient of await patientsOf(tx.db, fromId)) {
		const twin = existing.find(({ professionalId }) => professionalId === patient.professionalId);
		if (twin) await mergePatients(tx, twin, patient);
	}
	for (const table of ['patients', 'inbound', 'outbox']) {
		await repoint(tx, table, 'personId', fromId, intoId);
	}
	await tx.db.deleteFrom('persons').where('id', '=', fromId).execute();
	for (const queue of ['turns', 'replies', 'reminders']) tx.enqueue(queue, intoId);
}
