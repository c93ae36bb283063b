import { sql } from 'kysely';
import { LIVE_STATUSES } from '#schemas/appointment';
import { compiledOnce } from '#server/db/compiled';
import { selectPractices } from '#server/practice';

const milliseconds = (instant) => sql`extract(epoch from ${sql.raw(instant)}) * 1000`;

// `remindedAt` is when a reminder for an appointment's present time last went out.
const appointmentsAhead = (now) => sql`array(
	select json_build_object(
		'id', v.id, 'mode', v.mode, 'status', v.status, 'source', v.source,
		'calendarEventId', v.calendar_event_id, 'startAt', ${milliseconds('v.start_at')},
		'remindedAt', (
			select ${milliseconds('max(r.sent_at)')} from reminders r
			where r.appointment_id = v.id and r.for_start_at = v.start_at
		)
	)
	from appointments v
	where v.patient_id = patient.id and v.start_at > ${now} and v.status = any(${LIVE_STATUSES})
	order by v.start_at
)`;

const practicesWithThread = compiledOnce((db, { personId, now }) =>
	selectPractices(db)
		.innerJoin('patients as patient', 'patient.professionalId', 'p.id')
		.innerJoin('conversations as chat', 'chat.patientId', 'patient.id')
		.select(
			sql`json_build_object(
				'professionalId', p.id, 'displayName', p.display_name, 'linkCode', p.link_code,
				'personId', patient.person_id, 'patientId', patient.id, 'name', patient.name,
				'consentAt', ${milliseconds('patient.consent_at')},
				'assistantPaused', patient.assistant_paused,
				'conversationId', chat.id, 'handoffReason', chat.handoff_reason, 'dialogue', chat.dialogue,
				'patientWroteAt', ${milliseconds('chat.patient_wrote_at')},
				'practiceWroteAt', ${milliseconds('chat.practice_wrote_at')},
				'appointments', ${appointmentsAhead(now)}
			)`.as('thread'),
		)
		.where('patient.personId', '=', personId)
		.orderBy('patient.createdAt')
		.orderBy('patient.id'),
);

/** A person's threads, oldest first, each with its `practice` and the `appointments` ahead. */
export async function loadThreads(db, personId, now) {
	const rows = await practicesWithThread(db, { personId, now: new Date(now) });
	return rows.map(({ thread, ...practice }) => ({ ...thread, practice }));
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
