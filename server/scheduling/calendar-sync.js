import { sql } from 'kysely';
import { LIVE_STATUSES } from '#schemas/appointment';
import { lockAgenda } from '#server/agenda/lock';
import { raiseAlert } from '#server/alerts/raise';
import { updateConnection, withCalendar } from '#server/calendar/connection';
import { addCalendarTasks } from '#server/calendar/tasks';
import { keepWatching } from '#server/calendar/watch';
import { DAY, later, MINUTE } from '#server/clock';
import { GoogleError } from '#server/services/google/errors';
import { followCalendar } from './appointments.js';

// Jitter keeps practices from polling together; the longest wait stays under five minutes.
const pollWait = () => (3 + Math.random() * 1.75) * MINUTE;

// Our own writes come back as changes too, and so do new colours and titles.
function differs({ status, startAt, endAt }, { deleted, allDay, start, end }) {
	if (status === 'cancelled') return !deleted;
	return deleted || allDay || start !== startAt.getTime() || end !== endAt.getTime();
}

/** The live appointments, and those whose deletion can still be undone, as nobody has been told. */
const followed = (db, practice) =>
	db
		.selectFrom('appointments')
		.selectAll()
		.where('professionalId', '=', practice.id)
		.where((eb) => eb('status', 'in', LIVE_STATUSES).or('noticeDueAt', 'is not', null));

/** A past visit is history, unless it was put off before it began and we only see that now. */
const stillMatters = ({ startAt }, event, now) =>
	startAt > now || (event?.start > now && event.updatedAt < startAt && !event.deleted);

async function ourWriteIsUnderWay(db, { id, professionalId, calendarEventId }) {
	const { rows } = await sql`
		select exists (select from appointments where moves_id = ${id}) or exists (
			select from calendar_tasks
			where professional_id = ${professionalId} and event_id = ${calendarEventId} and kind = 'write'
		) as under_way
	`.execute(db);
	return rows[0].underWay;
}

/** Applies a fresh read of the event. False if we were changing it too, so that it must be reread. */
async function reconcile(tx, practice, seen, event) {
	await lockAgenda(tx, practice.id);
	const appointment = await followed(tx.db, practice).where('id', '=', seen.id).executeTakeFirst();
	if (!appointment) return true;
	if (appointment.revision !== seen.revision || (await ourWriteIsUnderWay(tx.db, seen)))
		return false;
	if (!stillMatters(appointment, event, tx.now)) return true;

	// Only an explicit deletion cancels: an event that is merely missing is written again.
	if (!event) await addCalendarTasks(tx, [appointment], 'write');
	else if (event.allDay && !event.deleted) {
		await raiseAlert(tx, practice.id, 'event_unclear', { appointmentId: appointment.id });
	} else if (differs(appointment, event)) await followCalendar(tx, practice, appointment, event);
	return true;
}

async function suspectAppointments(db, practice, { events, complete, from }) {
	if (events.length === 0 && !complete) return [];
	const byId = new Map(events.map((event) => [event.id, event]));
	const appointments = await followed(db, practice)
		.where('startAt', '>', new Date(from))
		.where('googleSub', '=', practice.calendarSub)
		.execute();
	return appointments.filter((appointment) => {
		const event = byId.get(appointment.calendarEventId);
		return event ? differs(appointment, event) : complete;
	});
}

async function pullChanges(core, practice, calendar, syncToken) {
	const from = core.clock.now() - DAY;
	const changes = await calendar.listChanges({ syncToken, from });
	const complete = changes.full || !syncToken;
	let settled = true;
	for (const appointment of await suspectAppointments(core.db, practice, {
		...changes,
		complete,
		from,
	})) {
		// The list may predate a move of ours; a read made after loading the appointment cannot.
		const listed = changes.events.find(({ id }) => id === appointment.calendarEventId);
		const event =
			(await calendar.getEvent(appointment.calendarEventId)) ?? (listed?.deleted && listed);
		if (!(await core.transact((tx) => reconcile(tx, practice, appointment, event))))
			settled = false;
	}
	return settled ? changes.syncToken : syncToken;
}

/** Follows the professional's edits to our events. A failure changes nothing: the next poll retries. */
export async function syncCalendar(core, practice) {
	const { db, clock } = core;
	// Set first, so that a request for a sync that arrives during this one is not overwritten.
	const connection = await updateConnection(db, practice)
		.set({ nextSyncAt: later(clock.now(), pollWait()) })
		.returning(['syncToken', 'channel'])
		.executeTakeFirst();
	if (!connection) return;
	try {
		await withCalendar(core, practice, async (calendar) => {
			const syncToken = await pullChanges(core, practice, calendar, connection.syncToken);
			await updateConnection(db, practice)
				.set({ syncToken, lastSyncAt: new Date(clock.now()) })
				.execute();
			await keepWatching(core, practice, calendar, connection.channel);
		});
	} catch (err) {
		if (!(err instanceof GoogleError)) throw err;
		core.log.warn({ err, professionalId: practice.id }, 'calendar sync failed');
	}
}
