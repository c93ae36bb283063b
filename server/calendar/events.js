import { randomUUID } from 'node:crypto';
import { MODE_LABELS } from '#schemas/appointment';

/** Chosen before the call, so that a retry finds the event instead of making a second one. */
export const newEventId = () => randomUUID().replaceAll('-', '');

/** An event carries the patient's name and the mode: never a phone or a message. */
export const eventFor = ({ timezone }, appointment, patientName) => ({
	id: appointment.calendarEventId,
	appointmentId: appointment.movesId ?? appointment.id,
	title: `${patientName} (${MODE_LABELS[appointment.mode]})`,
	start: appointment.startAt.getTime(),
	end: appointment.endAt.getTime(),
	timezone,
});
