/** What the outbox needs in order to write to a patient. */
export const findRecipient = (db, patientId) =>
	db
		.selectFrom('patients as p')
		.innerJoin('conversations as c', 'c.patientId', 'p.id')
		.select(['p.personId', 'p.professionalId', 'p.noContact', 'c.id as conversationId'])
		.where('p.id', '=', patientId)
		.executeTakeFirst();
