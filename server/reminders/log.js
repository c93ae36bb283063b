import { toZonedIso } from '#server/zone';

export async function reminderLog(db, { timezone }, appointmentId) {
	const jobs = await db
		.selectFrom('reminders')
		.select(['sendAt', 'status', 'reason'])
		.where('appointmentId', '=', appointmentId)
		.orderBy('sendAt')
		.orderBy('id')
		.execute();
	return jobs.map((job) => ({ ...job, sendAt: toZonedIso(timezone, job.sendAt) }));
}
