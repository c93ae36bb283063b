import { sql } from 'kysely';
import { selectAppointments } from '#server/agenda/queries';
import { backoff, later, MINUTE, SECOND } from '#server/clock';
import { GoogleError } from '#server/services/google/errors';
import { withCalendar } from './connection.js';
import { eventFor } from './events.js';

const TASKS_PER_RUN = 50;
const RETRY = { first: 10 * SECOND, longest: 3 * MINUTE };

/** Resolves true if it wrote the event's time. */
async function perform(db, practice, calendar, { kind, eventId, onlyIfAt }) {
	if (kind === 'delete') return calendar.deleteEvent(eventId);
	if (kind === 'blank') return calendar.blankEvent(eventId);

	const appointment = await selectAppointments(db, practice.id)
		.where('a.calendarEventId', '=', eventId)
		.executeTakeFirst();
	if (!appointment) await calendar.blankEvent(eventId);
	if (!appointment || appointment.status === 'cancelled') return calendar.deleteEvent(eventId);

	const event = eventFor(practice, appointment, appointment.patientName);
	if (kind === 'rename') return calendar.renameEvent(eventId, event.title);
	if (onlyIfAt) {
		const found = await calendar.getEvent(eventId);
		if (found?.deleted || found?.start !== onlyIfAt.getTime()) return false;
	}
	await calendar.writeEvent(event);
	return true;
}

/** A move that ran beside a 'write' may have been overwritten by it, so the write must be redone. */
const changedSince = (db, task, revision) =>
	eventRevision(db, task).then((current) => current !== revision || current?.includes('held'));

async function eventRevision(db, { professionalId, eventId }) {
	const { rows } = await sql`
		select string_agg(status || revision, ' ' order by id) as revision from appointments
		where professional_id = ${professionalId} and calendar_event_id = ${eventId}
	`.execute(db);
	return rows[0].revision;
}

/** Tells Google what is pending, oldest first. Tasks for another Google account wait for it. */
export async function runCalendarTasks(core, practice) {
	const { db, clock } = core;
	const due = (query) =>
		query
			.where('professionalId', '=', practice.id)
			.where('googleSub', '=', practice.calendarSub)
			.where('dueAt', '<=', new Date(clock.now()));
	const postpone = ({ failures }) => ({
		failures: failures + 1,
		dueAt: later(clock.now(), backoff(failures, RETRY)),
	});

	const tasks = await due(db.selectFrom('calendarTasks'))
		.selectAll()
		.orderBy('id')
		.limit(TASKS_PER_RUN)
		.execute();
	for (const task of tasks) {
		const revision = task.kind === 'write' && (await eventRevision(db, task));
		let wrote;
		try {
			wrote = await withCalendar(core, practice, (calendar) =>
				perform(db, practice, calendar, task),
			);
		} catch (err) {
			if (!(err instanceof GoogleError)) throw err;
			core.log.warn({ err, professionalId: practice.id, task: task.kind }, 'calendar task failed');
			if (err.kind === 'unavailable' || err.kind === 'revoked') {
				// All wait together, so that an event is still blanked before it is deleted.
				await due(db.updateTable('calendarTasks')).set(postpone(task)).execute();
				return;
			}
		}
		const redo = wrote === true && (await changedSince(db, task, revision));
		const row = redo
			? db.updateTable('calendarTasks').set({ ...postpone(task), onlyIfAt: null })
			: db.deleteFrom('calendarTasks');
		await row.where('id', '=', task.id).execute();
	}
}
