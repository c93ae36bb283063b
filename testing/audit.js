// What must hold once a server is at rest. Each check reads the database through `query`, and
// resolves one line for each breach.
import { LIVE_STATUSES } from '#schemas/appointment';

const iso = (instant) => new Date(instant).toISOString();

export const spanOf = (event) => ({
	start: Date.parse(event.start.dateTime),
	end: Date.parse(event.end.dateTime),
});

export const appointmentIdOf = (event) => event.extendedProperties?.private?.appointmentId;

export const isLive = ({ status }) => LIVE_STATUSES.includes(status);

/** Every appointment, with its practice's Google account if its event is there. */
export const readAppointments = (query) =>
	query(`
		select a.id, a.professional_id as "practiceId", a.status, a.calendar_event_id as "eventId",
			extract(epoch from a.start_at)::float8 * 1000 as start,
			extract(epoch from a.end_at)::float8 * 1000 as end,
			case when a.google_sub = c.google_sub then c.account end as account
		from appointments a join calendar_connections c using (professional_id)
		where a.status <> 'held' order by a.start_at`);

export const overlap = (one, other) => one.start < other.end && other.start < one.end;

export function overlapsAmong(appointments) {
	const byPractice = new Map();
	const breaches = [];
	for (const one of appointments.filter(isLive)) {
		const earlier = byPractice.get(one.practiceId) ?? [];
		for (const other of earlier.filter((other) => overlap(one, other))) {
			breaches.push(`${one.id} overlaps ${other.id} at ${iso(one.start)}`);
		}
		byPractice.set(one.practiceId, [...earlier, one]);
	}
	return breaches;
}

function disagreement(appointment, events) {
	const expected = appointment.status === 'cancelled' ? 0 : 1;
	if (events.length !== expected) return `is ${appointment.status} with ${events.length} events`;
	if (expected === 0) return null;
	const { start, end } = spanOf(events[0]);
	if (start === appointment.start && end === appointment.end) return null;
	return `is at ${iso(appointment.start)}, and its event at ${iso(start)}`;
}

/** Each appointment has one event at its time, or none if cancelled; no other event of ours is left. */
export async function calendarDisagreements(query, google, isExcused = () => false) {
	const appointments = await readAppointments(query);
	const breaches = [];
	for (const { account } of await query('select account from calendar_connections')) {
		const events = google.listEvents(account).filter(appointmentIdOf);
		const here = appointments.filter((appointment) => appointment.account === account);
		for (const appointment of here.filter((one) => !isExcused(one))) {
			const own = events.filter((event) => appointmentIdOf(event) === appointment.id);
			const problem = disagreement(appointment, own);
			if (problem) breaches.push(`${appointment.id} ${problem}`);
		}
		for (const event of events) {
			if (here.some(({ id }) => id === appointmentIdOf(event))) continue;
			breaches.push(`event ${event.id} of ${account} has no appointment`);
		}
	}
	return breaches;
}

const UNFINISHED = {
	'unanswered messages': 'inbound where not awaits_practice',
	'unsent messages': `outbox where state in ('pending', 'unknown')`,
	'held times': `appointments where status = 'held'`,
	'untold changes': 'appointments where notice_due_at is not null',
	'overdue reminders': `reminders, now where status = 'pending' and send_at < now.at`,
	'calendar tasks': 'calendar_tasks join calendar_connections using (professional_id, google_sub)',
};

export async function unfinishedWork(query, now) {
	const counts = Object.entries(UNFINISHED).map(
		([name, rows]) => `(select count(*) from ${rows}) as "${name}"`,
	);
	const [row] = await query(`with now as (select $1::timestamptz as at) select ${counts}`, [
		new Date(now),
	]);
	return Object.entries(row)
		.filter(([, count]) => count > 0)
		.map(([name, count]) => `${count} ${name} are left`);
}

/** All of the above, for a run in which nobody edits a calendar. */
export const audit = async ({ query, standIns, clock }) => [
	...overlapsAmong(await readAppointments(query)),
	...(await calendarDisagreements(query, standIns.google)),
	...(await unfinishedWork(query, clock.now())),
];
