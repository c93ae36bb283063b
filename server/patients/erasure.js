import { LIVE_STATUSES } from '#schemas/appointment';
import { lockAgenda } from '#server/agenda/lock';
import { addCalendarTasks } from '#server/calendar/tasks';
import { later } from '#server/clock';
import { postMessage } from '#server/outbox/post';
import { forgetStrangers } from '#server/persons/persons';
import { STRAGGLER_WAIT } from '#server/scheduling/holds';
import { appointmentMessage } from '#server/wording/appointment-messages';

/**
 * Erases a patient now. What outlives this transaction is a keyed hash with two dates, the ids of
 * the events still to be blanked, and their address until the cancellations have been sent.
 */
export async function erasePatient(tx, keys, practice, patient) {
	await lockAgenda(tx, practice.id);
	const appointments = await tx.db
		.selectFrom('appointments')
		.selectAll()
		.where('patientId', '=', patient.id)
		.orderBy('startAt')
		.execute();
	const deleted = await tx.db
		.deleteFrom('patients')
		.where('id', '=', patient.id)
		.executeTakeFirst();
	if (deleted.numDeletedRows === 0n) return;

	// Google keeps a deleted event's title for restoring, so every event is blanked first.
	const ahead = appointments.filter(({ startAt }) => startAt > tx.now);
	await addCalendarTasks(tx, appointments, 'blank');
	await addCalendarTasks(tx, ahead, 'delete');

	// A booking under way may still write its event, and its turn would start a new thread.
	const held = appointments.filter(({ status }) => status === 'held');
	await addCalendarTasks(tx, held, 'write', { dueAt: later(tx.now, STRAGGLER_WAIT) });
	await tx.db
		.deleteFrom('inbound')
		.where('personId', '=', patient.personId)
		.where((eb) =>
			eb('tapId', 'like', `${practice.linkCode}:%`).or(
				eb.not(
					eb.exists(
						eb.selectFrom('patients').select('id').where('personId', '=', patient.personId),
					),
				),
			),
		)
		.execute();

	const to = { personId: patient.personId };
	for (const { toldStartAt, ...appointment } of patient.noContact ? [] : ahead) {
		// With an edit in Google not yet announced, the patient still expects the old time.
		if (!toldStartAt && !LIVE_STATUSES.includes(appointment.status)) continue;
		const expected = { ...appointment, startAt: toldStartAt ?? appointment.startAt };
		const content = appointmentMessage('cancelled', practice, expected);
		await postMessage(tx, to, { purpose: 'farewell', content });
	}

	const patientHash = keys.hash(
		'erased patient',
		`${practice.id} ${patient.waPhone ?? patient.userId}`,
	);
	await tx.db
		.insertInto('erasures')
		.values({ patientHash, consentAt: patient.consentAt, erasedAt: tx.now })
		.execute();
	await forgetStrangers(tx, [patient.personId]);
	tx.announce(practice.id, 'patient:erased', {
		patientId: patient.id,
		conversationId: patient.conversationId,
	});
}

/** For a deleted account. Its events stay in the professional's own calendar. */
export async function erasePatientsOf(tx, professionalId) {
	await lockAgenda(tx, professionalId);
	const patients = await tx.db
		.deleteFrom('patients')
		.where('professionalId', '=', professionalId)
		.returning('personId')
		.execute();
	await forgetStrangers(
		tx,
		patients.map(({ personId }) => personId),
	);
}
