import { LIVE_STATUSES } from '#schemas/appointment';
import { addCalendarTasks } from '#server/calendar/tasks';
import { postMessage } from '#server/outbox/post';
import { lockAgenda } from '#server/scheduling/agenda-lock';
import { appointmentMessage } from '#server/wording/appointment-messages';
import { forgetStrangers } from './persons.js';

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

	const to = { personId: patient.personId };
	for (const appointment of ahead) {
		if (patient.noContact || !LIVE_STATUSES.includes(appointment.status)) continue;
		const content = appointmentMessage('cancelled', practice, appointment);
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
