import { readAppointments } from '../audit.js';

const CIRCUMSTANCES = `
	select a.id, coalesce(w.wa_id, w.user_id) as person, p.no_contact as "noContact", o.timezone,
		o.reminder_offsets_hours as offsets, e.period_end as "periodEnd",
		c.status = 'connected' as "isConnected",
		exists (select from appointments where moves_id = a.id) or exists (
			select from calendar_tasks where event_id = a.calendar_event_id and kind = 'write'
		) as "isBeingWritten"
	from appointments a
	join patients p on p.id = a.patient_id
	join persons w on w.id = p.person_id
	join professionals o on o.id = a.professional_id
	join entitlements e on e.professional_id = o.id
	join calendar_connections c on c.professional_id = o.id`;

/** Every appointment by id, with what bears on its reminders and its event, at this instant. */
export async function takeSnapshot({ query, clock }) {
	const circumstances = new Map((await query(CIRCUMSTANCES)).map((row) => [row.id, row]));
	const entries = (await readAppointments(query)).map((appointment) => [
		appointment.id,
		{ ...appointment, ...circumstances.get(appointment.id) },
	]);
	return { at: clock.now(), appointments: new Map(entries) };
}
