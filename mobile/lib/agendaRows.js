import { clockTime } from './dates';
import { dayOf, daysAfter, midnightOf } from './days';

/** The part of a calendar event that falls on a day, since one may run past midnight. */
function busyRows(day, busyTimes, timezone) {
	const [opens, closes] = [day, daysAfter(day, 1)].map((edge) => +midnightOf(edge, timezone));
	return busyTimes.flatMap((busy) => {
		const start = Math.max(Date.parse(busy.start), opens);
		const end = Math.min(Date.parse(busy.end), closes);
		if (start >= end) return [];
		const until = end === closes ? '24:00' : clockTime(end, timezone);
		const wholeDay = start === opens && end === closes;
		const hours = wholeDay ? 'Todo el día' : `${clockTime(start, timezone)} – ${until}`;
		return { kind: 'busy', id: `${day} ${busy.id}`, start, hours };
	});
}

const appointmentRow = (appointment, timezone) => ({
	kind: 'appointment',
	id: appointment.id,
	day: dayOf(appointment.start, timezone),
	start: Date.parse(appointment.start),
	appointment,
});

/** The Agenda's list for `days`: under each day's heading, its appointments and busy times in order. */
export function agendaRows({ days, appointments, busyTimes, timezone }) {
	const booked = appointments.map((appointment) => appointmentRow(appointment, timezone));
	const rows = days.flatMap((day) => {
		const entries = [
			...busyRows(day, busyTimes, timezone),
			...booked.filter((row) => row.day === day),
		].sort((a, b) => a.start - b.start);
		return entries.length > 0 || days.length === 1 ? [{ kind: 'day', id: day }, ...entries] : [];
	});
	const hasAppointments = rows.some(({ kind }) => kind === 'appointment');
	return hasAppointments ? rows : [...rows, { kind: 'empty', id: 'empty' }];
}
