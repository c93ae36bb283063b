import { sql } from 'kysely';
import { futureAppointments, presentAppointment, selectAppointments } from '#server/agenda/queries';
import { addCalendarTasks } from '#server/calendar/tasks';
import { presentMessage, selectMessages } from '#server/conversations/messages';
import { reminderLog } from '#server/reminders/log';
import { phoneKey } from '#server/services/whatsapp/phone';
import { foldName, nameColumns } from './names.js';

export const selectPatients = (db, professionalId) =>
	db
		.selectFrom('patients as p')
		.innerJoin('persons as w', 'w.id', 'p.personId')
		.innerJoin('conversations as c', 'c.patientId', 'p.id')
		.selectAll('p')
		.select(['w.phone as waPhone', 'w.userId', 'c.id as conversationId'])
		.where('p.professionalId', '=', professionalId);

/** Each word typed must be in the name, in any order; or the digits typed, in the phone. */
export function matching(patients, search) {
	if (/^[\d\s()+.-]+$/.test(search)) {
		const digits = phoneKey(search).slice(1);
		return patients.where(sql`strpos(w.phone, ${digits}) > 0`);
	}
	return foldName(search)
		.split(' ')
		.reduce((some, word) => some.where(sql`strpos(p.search_name, ${word}) > 0`), patients);
}

export const presentPatient = ({ personId, searchName, consentProof, userId, ...patient }) => ({
	...patient,
	consentVersion: consentProof?.noticeVersion ?? null,
});

export async function updatePatient(tx, patient, { name, ...switches }) {
	const changes = { ...switches, ...(name && nameColumns(name)) };
	if (Object.keys(changes).length === 0) return;
	await tx.db.updateTable('patients').set(changes).where('id', '=', patient.id).execute();
	if (name && name !== patient.name) {
		const ahead = await futureAppointments(tx.db, { patientId: patient.id }, tx.now)
			.selectAll()
			.execute();
		await addCalendarTasks(tx, ahead, 'rename');
	}
	const { professionalId, conversationId } = patient;
	tx.announce(professionalId, 'conversation:updated', { conversationId });
}

/** All that is held about one patient, for their right of access. */
export async function exportPatient(db, practice, patient) {
	const appointments = await selectAppointments(db, practice.id)
		.where('a.patientId', '=', patient.id)
		.orderBy('a.startAt')
		.execute();
	const messages = await selectMessages(db, patient.conversationId).orderBy('m.seq').execute();
	return {
		practice: { displayName: practice.displayName, address: practice.address },
		patient: {
			...presentPatient(patient),
			waUserId: patient.userId,
			consentProof: patient.consentProof,
		},
		conversation: await db
			.selectFrom('conversations')
			.select(['id', 'handoffReason', 'flagged', 'lastMessageAt'])
			.where('id', '=', patient.conversationId)
			.executeTakeFirst(),
		appointments: await Promise.all(
			appointments.map(async (row) => ({
				...presentAppointment(practice, row),
				reminders: await reminderLog(db, practice, row.id),
			})),
		),
		messages: messages.map(presentMessage),
	};
}
