import { fromZonedTime } from 'date-fns-tz';
import { GoogleError } from './errors.js';

const NEVER_BUSY_TYPES = new Set(['workingLocation', 'birthday']);

const isDeclined = ({ attendees = [] }) =>
	attendees.some(({ self, responseStatus }) => self && responseStatus === 'declined');

const isDeleted = (event) => event.status === 'cancelled';

/** Google repeats these markers across the calendar; nobody thinks of them as events. */
export const isLive = (event) => !isDeleted(event) && !NEVER_BUSY_TYPES.has(event.eventType);

export const blocksTime = (event) =>
	isLive(event) && event.transparency !== 'transparent' && !isDeclined(event);

/** An all-day event runs from midnight to midnight in the calendar's zone. */
function instantOf(edge, calendarZone) {
	const instant = edge?.date
		? fromZonedTime(`${edge.date}T00:00:00`, calendarZone).getTime()
		: Date.parse(edge?.dateTime);
	if (Number.isNaN(instant)) throw new GoogleError('unavailable', 'unreadable event time');
	return instant;
}

export const spanOf = ({ id, start, end }, calendarZone) => ({
	id,
	start: instantOf(start, calendarZone),
	end: instantOf(end, calendarZone),
	allDay: Boolean(start.date),
});

/** Of a deleted event, Google promises only the id and the status. */
export const stateOf = (event, calendarZone) =>
	isDeleted(event)
		? {
				id: event.id,
				deleted: true,
				...(event.updated && { updatedAt: Date.parse(event.updated) }),
			}
		: { ...spanOf(event, calendarZone), deleted: false, updatedAt: Date.parse(event.updated) };

export const eventBody = ({ appointmentId, title, start, end, timezone }) => ({
	summary: title,
	start: { dateTime: new Date(start).toISOString(), timeZone: timezone },
	end: { dateTime: new Date(end).toISOString(), timeZone: timezone },
	extendedProperties: { private: { appointmentId } },
});
