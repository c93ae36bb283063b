// Pure: which few of the free slots a patient is shown.
import { DAY, HOUR } from '#server/clock';
import { toLocal } from '#server/zone';

const OFFER_SIZE = 5;
// Where the Mexican working day breaks for lunch.
const AFTERNOON_FROM = 14 * HOUR;

const inOrder = (slots) => slots.toSorted((one, other) => one - other);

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
	const days = new Map();
	for (const slot of slots) {
		const day = Math.floor(toLocal(timezone, slot) / DAY);
		if (!days.has(day) && days.size === OFFER_SIZE) break;
		days.set(day, [...(days.get(day) ?? []), slot]);
	}
	const isAfternoon = (slot) => toLocal(timezone, slot) % DAY >= AFTERNOON_FROM;
	let previous = null;
	const choices = [...days.values()].map((day) => {
		if (latest) return day.toReversed();
		const otherShift = previous && day.find((slot) => isAfternoon(slot) !== isAfternoon(previous));
		previous = otherShift ?? day[0];
		return farApart(day, previous);
	});
	const rounds = Array.from({ length: OFFER_SIZE }, (_, round) => choices.map((day) => day[round]));
	return inOrder(rounds.flat().filter(Boolean).slice(0, OFFER_SIZE));
}

const distanceFrom = (windows, slot) =>
	Math.min(...windows.map(({ from, to }) => Math.max(from - slot, slot - to + 1, 0)));

export const fitsWindows = (windows, slot) =>
	windows.some(({ from, to }) => from <= slot && slot < to);

/**
 * `wish` is `{ windows, latest }` or null, and `seen` holds slots already turned down. `fit` says
 * what the result is: 'wish', 'nearest' (the wish has no slot), 'any', or 'again' (nothing new).
 */
export function chooseOffer(free, { timezone, wish = null, seen = [] }) {
	const unseen = free.filter((slot) => !seen.includes(slot));
	const wished = wish ? unseen.filter((slot) => fitsWindows(wish.windows, slot)) : [];
	if (wished.length > 0) return { fit: 'wish', slots: spread(wished, timezone, wish.latest) };
	if (unseen.length === 0) return { fit: 'again', slots: spread(free, timezone) };
	if (!wish || seen.length > 0) return { fit: 'any', slots: spread(unseen, timezone) };
	const nearest = free
		.map((slot) => ({ slot, distance: distanceFrom(wish.windows, slot) }))
		.sort((one, other) => one.distance - other.distance);
	return { fit: 'nearest', slots: inOrder(nearest.slice(0, OFFER_SIZE).map(({ slot }) => slot)) };
}
