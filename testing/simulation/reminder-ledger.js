// Judges reminders from the patient's side. Which ones were due is worked out here, from the
// appointments and the offsets, and only then compared with the server's own log.
import { HOUR, MINUTE } from '#server/clock';
import { isLive } from '../audit.js';

const ON_TIME = 5 * MINUTE;
// The longest that a refusal can hold up a later message.
const TROUBLE_LINGERS = 15 * MINUTE;

const LOG = `select appointment_id as id, for_start_at as start, send_at as "sendAt", status, reason
	from reminders`;

const hourIn = (timeZone, instant) =>
	new Date(instant).toLocaleTimeString('en-US', { timeZone, timeStyle: 'short' }).split(/\s/)[0];

export function createReminderLedger(stage, { troubles, calendar, breach }) {
	const moments = new Map();
	const arrivals = [];
	const keyOf = ({ id, start, sendAt }) => `${id} ${Number(start)} ${Number(sendAt)}`;
	const describe = ({ id, sendAt }) =>
		`the reminder of ${id} due ${new Date(sendAt).toISOString()}`;
	const wasHindered = ({ sendAt }) =>
		troubles.hinderedSending(sendAt - TROUBLE_LINGERS, sendAt + ON_TIME);

	stage.standIns.whatsapp.onSent((message) => {
		if (!message.text.includes('Te recordamos')) return;
		const [, , id, start] = message.options[0].id.split(':');
		arrivals.push({ ...message, id, start: Number(start) });
	});

	/** A moment is `certain` when nothing about its appointment changed while it came due. */
	function noteMoments(before, after) {
		for (const { appointments } of [before, after]) {
			for (const appointment of [...appointments.values()].filter(isLive)) {
				for (const hours of appointment.offsets) {
					const moment = { ...appointment, sendAt: appointment.start - hours * HOUR, arrivals: [] };
					if (moment.sendAt <= before.at || moment.sendAt > after.at) continue;
					const earlier = moments.get(keyOf(moment));
					const noContact = moment.noContact || earlier?.noContact;
					moments.set(keyOf(moment), { ...moment, noContact, certain: Boolean(earlier) });
				}
			}
		}
	}

	function checkArrival(arrival, before, after, isAtRest) {
		const { id, start, at } = arrival;
		const states = [before, after].map(({ appointments }) => appointments.get(id) ?? {});
		const current = states.findLast((state) => isLive(state) && state.start === start);
		if (!current || start <= at)
			return breach('stale reminder', `${id} is cancelled, moved or past`);
		if (states.every(({ noContact }) => noContact)) breach('unwanted reminder', `${id} opted out`);
		if (!arrival.text.includes(` ${hourIn(current.timezone, start)} `)) {
			breach('stale reminder', `${id} was given the wrong hour: ${arrival.text}`);
		}

		const moment = [...moments.values()]
			.filter((one) => one.id === id && one.start === start && one.sendAt <= at)
			.sort((one, other) => other.sendAt - one.sendAt)[0];
		if (!moment) return breach('unwanted reminder', `none was due for ${id}`);
		moment.arrivals.push(at);

		const couldKnow =
			isAtRest &&
			states.every((state) => state.isConnected && !state.isBeingWritten) &&
			!wasHindered(moment) &&
			!troubles.hinderedSync(current.practiceId, before.at, at);
		if (couldKnow && !calendar.agrees(current)) {
			breach('stale reminder', `${id} had been moved or deleted in the calendar`);
		}
	}

	function isFairReason(moment, reason) {
		if (reason === 'no_contact' && moment.noContact) return true;
		if (reason === 'no_entitlement')
			return moment.periodEnd <= moment.sendAt || wasHindered(moment);
		return Boolean(reason) && wasHindered(moment);
	}

	function checkMoment(moment, entries) {
		const [first, second] = moment.arrivals;
		const isLoggedSent = entries.some(({ status }) => status === 'sent');
		if (second) breach('doubled reminder', describe(moment));
		if (Boolean(first) !== isLoggedSent) {
			const fate = first ? 'arrived' : 'never arrived';
			breach('reminder log', `${describe(moment)} ${fate}: ${JSON.stringify(entries)}`);
		} else if (first) {
			const isLate = first - moment.sendAt > ON_TIME;
			if (isLate && !wasHindered(moment)) breach('late reminder', describe(moment));
		} else if (moment.certain && !entries.some(({ reason }) => isFairReason(moment, reason))) {
			breach('missed reminder', `${describe(moment)}: ${JSON.stringify(entries)}`);
		}
	}

	return {
		observe(before, after, isAtRest) {
			noteMoments(before, after);
			for (const arrival of arrivals.splice(0)) checkArrival(arrival, before, after, isAtRest);
		},

		/** Resolves how the due reminders ended, as counts. */
		async close() {
			const log = await stage.query(LOG);
			const outcomes = {};
			for (const [key, moment] of moments) {
				const entries = log.filter((entry) => keyOf(entry) === key);
				checkMoment(moment, entries);
				const outcome = moment.arrivals.length > 0 ? 'sent' : moment.certain && entries[0]?.reason;
				if (outcome) outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
			}
			return outcomes;
		},
	};
}
