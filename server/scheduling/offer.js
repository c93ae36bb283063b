// Pure: which few of the free slots a patient is shown.
import { DAY, HOUR } from '#server/clock';
import { toLocal } from '#server/zone';

const OFFER_SIZE = 5;
const NEAREST_DAYS = 3;
// Where the Mexican working day breaks for lunch.
const AFTERNOON_FROM = 14 * HOUR;

const inOrder = (slots) => slots.toSorted((one, other) => one - other);

const dayOf = (timezone, slot) => Math.floor(toLocal(timezone, slot) / DAY);

/** The slots in one list for each local day, up to `most` days. */
function byDay(slots, timezone, most = Infinity) {
	const days = new Map();
	for (const slot of slots) {
		const day = dayOf(timezone, slot);
		if (!days.has(day) && days.size === most) break;
		days.set(day, [...(days.get(day) ?? []), slot]);
	}
	return [...days.values()];
}

/** Each day's first choice, then each day's second, until the offer is full. */
function inTurns(choices) {
	const rounds = Array.from({ length: OFFER_SIZE }, (_, round) => choices.map((day) => day[round]));
	return inOrder(rounds.flat().filter(Boolean).slice(0, OFFER_SIZE));
}

/** Reorders one day's slots so that any first few of them lie far apart, starting at `first`. */
function farApart(slots, first) {
	const picked = [first];
	const gap = (slot) => Math.min(...picked.map((other) => Math.abs(other - slot)));
	while (picked.length < Math.min(OFFER_SIZE, slots.length)) {
		picked.push(slots.reduce((best, slot) => (gap(slot) > gap(best) ? slot : best)));
	}
	return picked;
}

/** The earliest slot, then the following days in turn, alternating morning and afternoon. */
function spread(slots, timezone, latest) {
	const isAfternoon = (slot) => toLocal(timezone, slot) % DAY >= AFTERNOON_FROM;
	let previous = null;
	const choices = byDay(slots, timezone, OFFER_SIZE).map((day) => {
		if (latest) return day.toReversed();
		const otherShift = previous && day.find((slot) => isAfternoon(slot) !== isAfternoon(previous));
		previous = otherShift ?? day[0];
		return farApart(day, previous);
	});
	return inTurns(choices);
}

const distanceFrom = (windows, slot) =>
	Math.min(...windows.map(({ from, to }) => Math.max(from - slot, slot - to + 1, 0)));

/** The day nearest to the wish and those after it; earlier ones only where the agenda ends. */
function nearestDays(free, windows, timezone) {
	const days = byDay(free, timezone);
	const distances = days.map((day) => Math.min(...day.map((slot) => distanceFrom(windows, slot))));
	const first = distances.indexOf(Math.min(...distances));
	const taken = [];
	for (const day of [...days.slice(first), ...days.slice(0, first).reverse()]) {
		if (taken.length >= NEAREST_DAYS && taken.flat().length >= OFFER_SIZE) break;
		taken.push(day);
	}
	return taken;
}

/** A wish for whole days gets both shifts; a wish for some hours, the closest on each day. */
function nearest(free, { windows, namesHour }, timezone) {
	const days = nearestDays(free, windows, timezone);
	const timeOf = (instant) => toLocal(timezone, instant) % DAY;
	const hours = windows.map(({ from, to }) => ({ from: timeOf(from), to: timeOf(to - 1) + 1 }));
	if (!namesHour && hours.some(({ to }) => to === DAY))
		return spread(inOrder(days.flat()), timezone);
	const offBy = (slot) => distanceFrom(hours, timeOf(slot));
	return inTurns(days.map((day) => day.toSorted((one, other) => offBy(one) - offBy(other))));
}

/** Those of `slots` that fall on the day of any of `others`. */
export function onSameDays(slots, others, timezone) {
	const days = new Set(others.map((slot) => dayOf(timezone, slot)));
	return slots.filter((slot) => days.has(dayOf(timezone, slot)));
}

export const fitsWindows = (windows, slot) =>
	windows.some(({ from, to }) => from <= slot && slot < to);

/**
 * `wish` is `{ windows, namesHour, latest }` or null, and `seen` holds slots already turned down. `fit` says
 * what the result is: 'wish', 'nearest' (the wish has no slot), 'any', or 'again' (nothing new).
 */
export function chooseOffer(free, { timezone, wish = null, seen = [] }) {
	const unseen = free.filter((slot) => !seen.includes(slot));
	const wished = wish ? unseen.filter((slot) => fitsWindows(wish.windows, slot)) : [];
	if (wished.length > 0) return { fit: 'wish', slots: spread(wished, timezone, wish.latest) };
	if (unseen.length === 0) return { fit: 'again', slots: spread(free, timezone) };
	if (!wish || seen.length > 0) return { fit: 'any', slots: spread(unseen, timezone) };
	return { fit: 'nearest', slots: nearest(free, wish, timezone) };
}
