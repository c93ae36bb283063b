import { randomUUID } from 'node:crypto';
import { MINUTE } from '#server/clock';
import { setFlag } from '#server/conversations/attention';
import { recordMessage } from '#server/conversations/messages';
import { findRecipient } from '#server/conversations/recipient';
import { postMessage } from '#server/outbox/post';
import { appointmentMessage } from '#server/wording/appointment-messages';

const QUIET_PERIOD = 2 * MINUTE;
const LONGEST_WAIT = 4 * MINUTE;

const NOT_TOLD =
	'Su cita cambió en tu calendario, pero no le avisamos porque pidió no ser contactado.';

export const NO_NOTICE_PENDING = { toldStartAt: null, editSeenAt: null, noticeDueAt: null };

/** Tells the patient that an appointment was 'booked', 'moved' or 'cancelled'. */
export async function notifyPatient(tx, practice, appointment, change) {
	const to = await findRecipient(tx.db, appointment.patientId);
	if (to.noContact) return 'withheld';
	await postMessage(tx, to, {
		purpose: 'notice',
		content: appointmentMessage(change, practice, appointment),
		appointmentId: appointment.id,
		expiresAt: appointment.startAt,
	});
	return 'sent';
}

/** People drag an event several times before it rests, so its notice waits for a quiet moment. */
export function postponedNotice(tx, appointment, editedAt) {
	const editSeenAt = appointment.editSeenAt ?? tx.now;
	const quietAt = Math.min(editedAt ?? Infinity, tx.now) + QUIET_PERIOD;
	return {
		toldStartAt: appointment.toldStartAt ?? appointment.startAt,
		editSeenAt,
		noticeDueAt: new Date(Math.min(quietAt, editSeenAt.getTime() + LONGEST_WAIT)),
	};
}

/** An edit made in Google has no screen of ours on which to say so. */
async function noteWithheld(tx, { patientId }) {
	const thread = await findRecipient(tx.db, patientId);
	await recordMessage(tx, thread, { id: randomUUID(), sender: 'system', text: NOT_TOLD });
	await setFlag(tx, thread, true);
}

/** The caller holds the agenda's lock. */
export async function sendDueNotices(tx, practice) {
	const due = await tx.db
		.selectFrom('appointments')
		.selectAll()
		.where('professionalId', '=', practice.id)
		.where('noticeDueAt', '<=', tx.now)
		.execute();
	for (const appointment of due) {
		const { id, status, startAt, toldStartAt } = appointment;
		await tx.db.updateTable('appointments').set(NO_NOTICE_PENDING).where('id', '=', id).execute();
		const isCancelled = status === 'cancelled';
		if (!isCancelled && startAt.getTime() === toldStartAt.getTime()) continue;
		const notice = isCancelled
			? await notifyPatient(tx, practice, { ...appointment, startAt: toldStartAt }, 'cancelled')
			: await notifyPatient(tx, practice, appointment, 'moved');
		if (notice === 'withheld') await noteWithheld(tx, appointment);
	}
}
