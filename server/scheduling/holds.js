// No transaction stays open across a call to Google. So a booking or a move first commits a hold on
// its time, then writes the event, and only then becomes an appointment (see appointments.js).
import { randomUUID } from 'node:crypto';
import { lockAgenda } from '#server/agenda/lock';
import { readCalendar, withCalendar } from '#server/calendar/connection';
import { eventFor, newEventId } from '#server/calendar/events';
import { addCalendarTasks } from '#server/calendar/tasks';
import { later, MINUTE } from '#server/clock';
import { busyTime, daysAround } from './busy-time.js';
import { slotProblem } from './slots.js';

const HOLD_LIFETIME = 3 * MINUTE;
// Long enough for a write that timed out to land, so that undoing it comes last.
export const STRAGGLER_WAIT = MINUTE;

export const findByRequest = (db, { professionalId, requestKey }) =>
	db
		.selectFrom('appointments')
		.selectAll()
		.where('professionalId', '=', professionalId)
		.where('requestKey', '=', requestKey)
		.executeTakeFirst();

async function placeHold(tx, practice, request, calendar) {
	const { patient, start, mode, source, requestKey, moving } = request;
	await lockAgenda(tx, practice.id);
	const earlier = await findByRequest(tx.db, { professionalId: practice.id, requestKey });
	if (earlier && earlier.status !== 'held') return { hold: earlier };

	// A hold keeps out our own bookings only: the calendar may have filled since an earlier try.
	const busy = await busyTime(tx.db, practice, { ...calendar, moving: moving ?? earlier });
	const problem = slotProblem(practice, busy, tx.now.getTime(), start);
	if (problem && earlier) await releaseHold(tx, earlier);
	if (problem) return { problem };
	if (earlier) return { hold: earlier };

	const hold = await tx.db
		.insertInto('appointments')
		.values({
			id: randomUUID(),
			professionalId: practice.id,
			patientId: patient.id,
			startAt: new Date(start),
			endAt: later(start, practice.slotMinutes * MINUTE),
			mode,
			status: 'held',
			source,
			calendarEventId: moving?.calendarEventId ?? newEventId(),
			googleSub: practice.calendarSub,
			requestKey,
			movesId: moving?.id,
			updatedAt: tx.now,
		})
		.onConflict((conflict) =>
			conflict.column('movesId').where('movesId', 'is not', null).doNothing(),
		)
		.returningAll()
		.executeTakeFirst();
	return hold ? { hold } : { problem: 'being_moved' };
}

/** Frees a hold's time, and undoes whatever it may have written to Google. */
export async function releaseHold(tx, hold) {
	const { numDeletedRows } = await tx.db
		.deleteFrom('appointments')
		.where('id', '=', hold.id)
		.where('status', '=', 'held')
		.executeTakeFirst();
	if (numDeletedRows === 0n) return;
	// A move is undone only where it landed: the professional may have edited the event since.
	const [undo, onlyIfAt] = hold.movesId ? ['write', hold.startAt] : ['delete'];
	for (const dueAt of [tx.now, later(tx.now, STRAGGLER_WAIT)]) {
		await addCalendarTasks(tx, [hold], undo, { dueAt, onlyIfAt });
	}
}

/** For holds whose request died and was never retried. */
export async function releaseStaleHolds(core, professionalId) {
	const stale = await core.db
		.selectFrom('appointments')
		.selectAll()
		.where('professionalId', '=', professionalId)
		.where('status', '=', 'held')
		.where('updatedAt', '<', later(core.clock.now(), -HOLD_LIFETIME))
		.execute();
	for (const hold of stale) await core.transact((tx) => releaseHold(tx, hold));
}

async function holdAndWrite(core, practice, request) {
	const range = daysAround(practice, { from: request.start, to: request.start });
	const events = await readCalendar(core, practice, range);
	const { hold, problem } = await core.transact((tx) =>
		placeHold(tx, practice, request, { range, events }),
	);
	if (hold?.status !== 'held') return { hold, problem };

	const event = eventFor(practice, hold, request.patient.name);
	await withCalendar(core, practice, (calendar) =>
		hold.movesId ? calendar.writeEvent(event) : calendar.createEvent(event),
	);
	return { hold };
}

/**
 * Checks `request.start` against a fresh read of the calendar, holds it and writes its event.
 * Resolves `{ hold }`, or `{ problem }` when the time cannot be had; throws when Google fails.
 * A request repeated with the same `requestKey` picks up where the first stopped.
 */
export async function secureTime(core, practice, request) {
	try {
		return await holdAndWrite(core, practice, request);
	} catch (error) {
		// Even when it was the read that failed, an earlier try may have left a hold.
		const hold = await findByRequest(core.db, { ...request, professionalId: practice.id });
		if (hold) await core.transact((tx) => releaseHold(tx, hold));
		throw error;
	}
}
