import { formatInTimeZone, fromZonedTime, getTimezoneOffset } from 'date-fns-tz';
import { z } from 'zod';
import { apiError } from './google-error.js';

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

const edgeSchema = z
	.object({
		date: z.iso.date().optional(),
		dateTime: z.iso.datetime({ offset: true, local: true }).optional(),
		timeZone: z
			.string()
			.refine((zone) => !Number.isNaN(getTimezoneOffset(zone)))
			.optional(),
	})
	.refine(({ date, dateTime }) => Boolean(date) !== Boolean(dateTime))
	.refine(({ dateTime, timeZone }) => !dateTime || timeZone || HAS_OFFSET.test(dateTime));

export const hasOffset = (dateTime) =>
	HAS_OFFSET.test(dateTime) && !Number.isNaN(Date.parse(dateTime));

export const instantOf = ({ date, dateTime }, calendarZone) =>
	date ? fromZonedTime(`${date}T00:00:00`, calendarZone).getTime() : Date.parse(dateTime);

export const withOffset = (instant, zone) =>
	formatInTimeZone(instant, zone, "yyyy-MM-dd'T'HH:mm:ssxxx");

/** Google gives every time back in the calendar's zone, however it was written. */
function checkedEdge(edge, name, calendarZone) {
	if (!edgeSchema.safeParse(edge).success) throw apiError(400, `Invalid ${name} time.`);
	const { date, dateTime, timeZone } = edge;
	if (date) return { date };
	const instant = HAS_OFFSET.test(dateTime)
		? new Date(dateTime)
		: fromZonedTime(dateTime, timeZone);
	return { dateTime: withOffset(instant, calendarZone), timeZone };
}

export function checkedTimes(event, calendarZone) {
	const start = checkedEdge(event.start, 'start', calendarZone);
	const end = checkedEdge(event.end, 'end', calendarZone);
	if (Boolean(start.date) !== Boolean(end.date)) {
		throw apiError(400, 'Start and end times must either both be date or both be dateTime.');
	}
	if (instantOf(end, calendarZone) < instantOf(start, calendarZone)) {
		throw apiError(400, 'The specified time range is empty.', 'timeRangeEmpty');
	}
	return { start, end };
}
