import { sql } from 'kysely';

/**
 * A person's thread with each of their practices, oldest first, with the appointments ahead.
 * `remindedAt` is when a reminder for an appointment's present time last went out.
 */
export async function loadThreads(db, personId, now) {
	const { rows } = await sql`
		select
			p.id as patient_id, p.professional_id, p.person_id, p.name, p.consent_at, p.assistant_paused,
			c.id as conversation_id, c.handoff_reason, c.dialogue, c.patient_wrote_at, c.practice_wrote_at,
			o.display_name, o.link_code,
			array(
				select json_build_object(
					'id', a.id, 'mode', a.mode, 'status', a.status, 'source', a.source,
					'calendarEventId', a.calendar_event_id,
					'startAt', extract(epoch from a.start_at) * 1000,
					'remindedAt', (
						select extract(epoch from max(r.sent_at)) * 1000 from reminders r
						where r.appointment_id = a.id and r.for_start_at = a.start_at
					)
				)
				from appointments a
				where a.patient_id = p.id and a.start_at > ${new Date(now)}
					and a.status in ('booked', 'confirmed', 'moved')
				order by a.start_at
			) as appointments
		from patients p
		join conversations c on c.patient_id = p.id
		join professionals o on o.id = p.professional_id
		where p.person_id = ${personId}
		order by p.created_at, p.id
	`.execute(db);
	return rows;
}

/** Before consent a patient is only a way to reach someone, and their messages. */
export async function startThread(tx, professionalId, { personId, phoneNumberId }) {
	const patient = await tx.db
		.insertInto('patients')
		.values({ professionalId, personId, createdAt: tx.now })
		.returning('id')
		.executeTakeFirst();
	const conversation = await tx.db
		.insertInto('conversations')
		.values({ professionalId, patientId: patient.id, phoneNumberId, lastMessageAt: tx.now })
		.returning('id')
		.executeTakeFirst();
	return { professionalId, personId, patientId: patient.id, conversationId: conversation.id };
}
