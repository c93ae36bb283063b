import { LIVE_STATUSES } from '#schemas/appointment';
import { toZonedIso } from '#server/zone';

/** The live appointments still ahead, of `{ professionalId }` or of `{ patientId }`. */
export const futureAppointments = (db, owner, now) =>
	db
		.selectFrom('appointments')
		.where((eb) => eb.and(owner))
		.where('startAt', '>', new Date(now))
		.where('status', 'in', LIVE_STATUSES);

export async function countFutureAppointments(db, owner, now) {
	const { count } = await futureAppointments(db, owner, now)
		.select((eb) => eb.fn.countAll().as('count'))
		.executeTakeFirst();
	return count;
}

/** A professional's appointments with their patients' names. Holds are not appointments. */
export const selectAppointments = (db, professionalId) =>
	db
		.selectFrom('appointments as a')
		.innerJoin('patients as p', 'p.id', 'a.patientId')
		.selectAll('a')
		.select('p.name as patientName')
		.where('a.professionalId', '=', professionalId)
		.where('a.status', '<>', 'held');

export const presentAppointment = ({ timezone }, row) => ({
	id: row.id,
	professionalId: row.professionalId,
	patientId: row.patientId,
	patientName: row.patientName,
	start: toZonedIso(timezone, row.startAt),
	end: toZonedIso(timezone, row.endAt),
	mode: row.mode,
	status: row.status,
	calendarEventId: row.calendarEventId,
	source: row.source,
	updatedAt: row.updatedAt,
});
