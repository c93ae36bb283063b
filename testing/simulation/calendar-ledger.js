// Judges the agenda: we never book over anything, and we follow the professional's edits in time.
import { MINUTE } from '#server/clock';
import {
	appointmentIdOf,
	calendarDisagreements,
	isLive,
	overlap,
	overlapsAmong,
	spanOf,
} from '../audit.js';

const FOLLOWED_WITHIN = 5 * MINUTE;

export function createCalendarLedger({ standIns: { google }, clock, query }, troubles, breach) {
	const placedByHand = new Set();
	const unfollowed = new Map();
	const seenTooLate = new Set();
	const placeOf = (id, start) => `${id} ${start}`;

	function agrees(appointment) {
		const event = google
			.listEvents(appointment.account)
			.find(({ id }) => id === appointment.eventId);
		if (appointment.status === 'cancelled') return true;
		return event ? spanOf(event).start === appointment.start : false;
	}

	function checkNewPlace(appointment, before, after) {
		for (const event of google.listEvents(appointment.account)) {
			const ownerId = appointmentIdOf(event);
			const isLeaving = ownerId && !isLive(after.appointments.get(ownerId) ?? {});
			if (ownerId === appointment.id || isLeaving) continue;
			if (Date.parse(event.updated) < before.at && overlap(spanOf(event), appointment)) {
				breach('overlap', `${appointment.id} was put over event ${event.id}`);
			}
		}
	}

	function checkEdit(appointment, edit, now, isAtRest) {
		const { id, practiceId, isConnected, isBeingWritten, start } = appointment;
		edit.isHindered ||=
			!isConnected || isBeingWritten || troubles.hinderedSync(practiceId, edit.at, now);
		if (!appointment.account || agrees(appointment)) unfollowed.delete(id);
		else if (edit.isHindered && start <= now) {
			// A visit that has begun is history, whatever we learn of it afterwards.
			seenTooLate.add(id);
			unfollowed.delete(id);
		} else if (!edit.isHindered && isAtRest && now - edit.at > FOLLOWED_WITHIN) {
			breach('calendar', `an edit of ${id} was not followed within five minutes`);
			unfollowed.delete(id);
		}
	}

	return {
		agrees,
		hasUnfollowedEdits: () => unfollowed.size > 0,

		/** The professional edited this appointment's event; there is no `event` if they deleted it. */
		note({ id, isBeingWritten }, event) {
			if (event) placedByHand.add(placeOf(id, spanOf(event).start));
			unfollowed.set(id, { at: clock.now(), isHindered: isBeingWritten });
		},

		observe(before, after, isAtRest) {
			const ours = [...after.appointments.values()].filter(
				(one) =>
					isLive(one) && one.end > before.at && !placedByHand.has(placeOf(one.id, one.start)),
			);
			for (const line of overlapsAmong(ours)) breach('overlap', line);
			for (const one of ours) {
				const isNew = before.appointments.get(one.id)?.start !== one.start;
				if (isNew && one.account) checkNewPlace(one, before, after);
			}
			for (const [id, edit] of unfollowed) {
				checkEdit(after.appointments.get(id), edit, after.at, isAtRest);
			}
		},

		async close() {
			const lines = await calendarDisagreements(query, google, ({ id }) => seenTooLate.has(id));
			for (const line of lines) breach('calendar', line);
			return { editsSeenTooLate: seenTooLate.size };
		},
	};
}
