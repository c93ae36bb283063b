import { lockAgenda } from '#server/agenda/lock';
import { futureAppointments } from '#server/agenda/queries';
import { HOUR, later } from '#server/clock';

const ROWS_PER_INSERT = 2000;

function jobsFor(tx, offsetsHours, { id, professionalId, startAt }) {
	return offsetsHours.map((hours) => {
		const sendAt = later(startAt, -hours * HOUR);
		const state = sendAt > tx.now ? { status: 'pending' } : { status: 'skipped', reason: 'past' };
		return { appointmentId: id, professionalId, forStartAt: startAt, sendAt, ...state };
	});
}

async function insertJobs(tx, jobs) {
	for (let from = 0; from < jobs.length; from += ROWS_PER_INSERT) {
		await tx.db
			.insertInto('reminders')
			.values(jobs.slice(from, from + ROWS_PER_INSERT))
			.execute();
	}
	for (const { status, professionalId, sendAt } of jobs) {
		if (status === 'pending') tx.wakeAt('practices', professionalId, sendAt);
	}
}

/** One job for each offset. They may just have changed, so they are read under the agenda's lock. */
export async function planReminders(tx, appointment) {
	const { reminderOffsetsHours } = await tx.db
		.selectFrom('professionals')
		.select('reminderOffsetsHours')
		.where('id', '=', appointment.professionalId)
		.executeTakeFirst();
	await insertJobs(tx, jobsFor(tx, reminderOffsetsHours, appointment));
}

/** Skips the appointment's pending jobs: all, or those due before `before`. */
export const skipReminders = (tx, appointmentId, reason, before) =>
	tx.db
		.updateTable('reminders')
		.set({ status: 'skipped', reason })
		.where('appointmentId', '=', appointmentId)
		.where('status', '=', 'pending')
		.$if(Boolean(before), (jobs) => jobs.where('sendAt', '<', before))
		.execute();

/** Saves new offsets and rebuilds the jobs still to come. Nothing is sent a second time. */
export async function changeOffsets(tx, professionalId, offsetsHours) {
	await lockAgenda(tx, professionalId);
	await tx.db
		.updateTable('professionals')
		.set({ reminderOffsetsHours: offsetsHours })
		.where('id', '=', professionalId)
		.execute();
	await tx.db
		.deleteFrom('reminders')
		.where('professionalId', '=', professionalId)
		.where('status', '=', 'pending')
		.where('messageId', 'is', null)
		.where('sendAt', '>', tx.now)
		.execute();

	const ahead = futureAppointments(tx.db, { professionalId }, tx.now);
	const past = await tx.db
		.selectFrom('reminders')
		.select(['appointmentId', 'sendAt'])
		.where('appointmentId', 'in', ahead.select('id'))
		.where('sendAt', '<=', tx.now)
		.execute();
	const identity = ({ appointmentId, sendAt }) => `${appointmentId} ${sendAt.getTime()}`;
	const logged = new Set(past.map(identity));
	const jobs = (await ahead.selectAll().execute()).flatMap((row) => jobsFor(tx, offsetsHours, row));
	await insertJobs(
		tx,
		jobs.filter((job) => !logged.has(identity(job))),
	);
}
