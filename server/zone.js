// A "local" time here is a wall-clock reading written as if it were UTC milliseconds, so that
// no result depends on the process's own zone.
import { DAY, MINUTE } from './clock.js';

// Asking Intl is slow, and no zone changes its clocks twice within a span this long.
const SPAN = 16 * DAY;
const zones = new Map();

function openZone(timeZone) {
	const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
	const zone = {
		spans: new Map(),
		askIntl(instant) {
			const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(
				format.format(instant),
			);
			return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes)) * MINUTE;
		},
	};
	zones.set(timeZone, zone);
	return zone;
}

function measureSpan({ spans, askIntl }, index) {
	let from = index * SPAN;
	let changeAt = from + SPAN;
	const before = spans.get(index - 1)?.after ?? askIntl(from);
	const after = askIntl(changeAt);
	while (before !== after && changeAt - from > MINUTE) {
		const middle = from + Math.floor((changeAt - from) / 2 / MINUTE) * MINUTE;
		if (askIntl(middle) === before) from = middle;
		else changeAt = middle;
	}
	const span = { before, after, changeAt };
	spans.set(index, span);
	return span;
}

function offsetAt(timeZone, instant) {
	const zone = zones.get(timeZone) ?? openZone(timeZone);
	const index = Math.floor(instant / SPAN);
	const span = zone.spans.get(index) ?? measureSpan(zone, index);
	return instant < span.changeAt ? span.before : span.after;
}

export const toLocal = (timeZone, instant) => Number(instant) + offsetAt(timeZone, Number(instant));

/** A reading that occurs twice is the first; one that the clocks skip is pushed past the gap. */
export function toInstant(timeZone, local) {
	const before = offsetAt(timeZone, local - DAY);
	const after = offsetAt(timeZone, local + DAY);
	if (before === after || offsetAt(timeZone, local - before) === before) return local - before;
	return offsetAt(timeZone, local - after) === after ? local - after : local - before;
}

export const localMidnight = (timeZone, instant) =>
	Math.floor(toLocal(timeZone, instant) / DAY) * DAY;

/** `YYYY-MM-DDTHH:mm`, as the message reader speaks. */
export const toWallClock = (timeZone, instant) =>
	new Date(toLocal(timeZone, instant)).toISOString().slice(0, 16);

export const fromWallClock = (timeZone, text) => toInstant(timeZone, Date.parse(`${text}Z`));

/** ISO 8601 in the zone's own offset, so that an app needs no zone data to show it. */
export function toZonedIso(timeZone, instant) {
	const local = toLocal(timeZone, instant);
	const offset = local - instant;
	const size = new Date(Math.abs(offset)).toISOString().slice(11, 16);
	return `${new Date(local).toISOString().slice(0, 19)}${offset < 0 ? '-' : '+'}${size}`;
}
