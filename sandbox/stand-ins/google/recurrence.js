import { fromZonedTime } from 'date-fns-tz';
import { DAY } from '#server/clock';
import { instantOf, withOffset } from './event-times.js';
import { apiError } from './google-error.js';

const LONGEST_SERIES_DAYS = 3660;
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const RULE_PART =
	/^(FREQ=(DAILY|WEEKLY|MONTHLY|YEARLY)|(INTERVAL|COUNT)=[1-9]\d*|UNTIL=\d{8}(T\d{6}Z)?|WKST=MO|BYDAY=((SU|MO|TU|WE|TH|FR|SA),?)+)$/;

const dateOf = (day) => new Date(day).toISOString().slice(0, 10);
const compact = (text) => text.replace(/[-:]|\.000/g, '');

export function readRule(recurrence) {
	const parts = String(recurrence)
		.replace(/^RRULE:/, '')
		.split(';');
	const rule = Object.fromEntries(parts.map((part) => part.split('=')));
	const isSimple = rule.FREQ && (!rule.BYDAY || ['DAILY', 'WEEKLY'].includes(rule.FREQ));
	if (!isSimple || !parts.every((part) => RULE_PART.test(part))) {
		throw apiError(400, 'The stand-in reads one RRULE of FREQ, INTERVAL, COUNT, UNTIL and BYDAY.');
	}
	return rule;
}

/** Local dates are held as UTC midnights here, so that a day is always 24 hours long. */
function repeatsOn(day, first, { FREQ, INTERVAL = 1, BYDAY }) {
	const days = (day - first) / DAY;
	const weekday = WEEKDAYS[day.getUTCDay()];
	if (FREQ === 'DAILY') return days % INTERVAL === 0 && (BYDAY ?? weekday).includes(weekday);
	if (FREQ === 'WEEKLY') {
		const weeks = Math.floor((days + ((first.getUTCDay() + 6) % 7)) / 7);
		return weeks % INTERVAL === 0 && (BYDAY ?? WEEKDAYS[first.getUTCDay()]).includes(weekday);
	}
	const years = day.getUTCFullYear() - first.getUTCFullYear();
	const months = years * 12 + day.getUTCMonth() - first.getUTCMonth();
	const step = FREQ === 'YEARLY' ? INTERVAL * 12 : INTERVAL;
	return day.getUTCDate() === first.getUTCDate() && months % step === 0;
}

/** The occurrences of a series that touch a span. They keep their local hour over clock changes. */
export function occurrencesOf(series, { from, to }, calendarZone) {
	const { recurrence, ...shared } = series;
	const { COUNT = Infinity, UNTIL = '9', ...rule } = readRule(recurrence);
	const zone = series.start.timeZone ?? calendarZone;
	const begins = instantOf(series.start, 'UTC');
	const length = instantOf(series.end, 'UTC') - begins;
	const local = series.start.date ?? withOffset(begins, zone);
	const first = new Date(local.slice(0, 10));
	const last = Math.min(to + DAY, first.getTime() + LONGEST_SERIES_DAYS * DAY);

	function timesOn(day) {
		if (series.start.date) {
			return { start: { date: dateOf(day) }, end: { date: dateOf(day + length) } };
		}
		const start = fromZonedTime(`${dateOf(day)}${local.slice(10, 19)}`, zone).getTime();
		const edge = (instant) => ({ dateTime: withOffset(instant, calendarZone), timeZone: zone });
		return { start: edge(start), end: edge(start + length) };
	}

	const occurrences = [];
	for (let day = first.getTime(), count = 0; day <= last && count < COUNT; day += DAY) {
		if (!repeatsOn(new Date(day), first, rule)) continue;
		count++;
		if (day + length + 2 * DAY < from) continue;
		const { start, end } = timesOn(day);
		const stamp = compact(start.date ?? new Date(start.dateTime).toISOString());
		if (stamp.slice(0, UNTIL.length) > UNTIL) break;
		if (instantOf(end, calendarZone) <= from || instantOf(start, calendarZone) >= to) continue;
		const identity = { id: `${series.id}_${stamp}`, recurringEventId: series.id };
		occurrences.push({ ...shared, ...identity, originalStartTime: start, start, end });
	}
	return occurrences;
}

/** The occurrence with an id such as `series_20270111T150000Z`, if the series has it. */
export function occurrenceById(series, id, calendarZone) {
	const day = Date.parse(id.replace(/^.*_(\d{4})(\d\d)(\d\d).*$/, '$1-$2-$3'));
	const span = { from: day - DAY, to: day + 2 * DAY };
	return occurrencesOf(series, span, calendarZone).find((occurrence) => occurrence.id === id);
}
