import { sql } from 'kysely';
import { LIVE_STATUSES } from '#schemas/appointment';
import { readCalendar } from '#server/calendar/connection';
import { DAY, MINUTE } from '#server/clock';
import { compiledOnce } from '#server/db/compiled';
import { localMidnight, toInstant } from '#server/zone';
import { bookableRange, freeSlots } from './slots.js';

/** Whole local days and their buffers, since a morning's event shifts the slots that follow it. */
export function daysAround({ timezone, bufferMinutes }, { from, to }) {
	const buffer = bufferMinutes * MINUTE;
	return {
		from: toInstant(timezone, localMidnight(timezone, from)) - buffer,
		to: toInstant(timezone, localMidnight(timezone, to) + DAY) + buffer,
	};
}

const ownBusyTime = compiledOnce(
	(_, { professionalId, from, to, movingId }) => sql`
		select
			array(
				select json_build_object(
					'start', extract(epoch from start_at) * 1000, 'end', extract(epoch from end_at) * 1000
				)
				from appointments
				where professional_id = ${professionalId} and end_at > ${from} and start_at < ${to}
					and status = any(${['held', ...LIVE_STATUSES]})
					and coalesce(moves_id, id) is distinct from ${movingId}
			) as taken,
			array(
				select event_id from calendar_tasks
				where professional_id = ${professionalId} and kind = 'delete'
			) as leaving
	`,
);

/**
 * Our appointments and holds, plus the calendar's `events`, less those that we are about to delete.
 * An appointment that is `moving` does not stand in its own way.
 */
export async function busyTime(db, practice, { range, events, moving }) {
	const [{ taken, leaving }] = await ownBusyTime(db, {
		professionalId: practice.id,
		from: new Date(range.from),
		to: new Date(range.to),
		movingId: moving?.id ?? null,
	});
	const ignored = new Set([...leaving, moving?.calendarEventId]);
	return [...taken, ...events.filter((event) => !ignored.has(event.id))];
}

/** The free slots of the whole horizon, or `within` a part of it, for one calendar read. */
export async function findFreeSlots(core, practice, { moving, within } = {}) {
	const now = core.clock.now();
	const range = daysAround(practice, within ?? bookableRange(practice, now));
	const events = await readCalendar(core, practice, range);
	const busy = await busyTime(core.db, practice, { range, events, moving });
	return freeSlots(practice, busy, now, within);
}
