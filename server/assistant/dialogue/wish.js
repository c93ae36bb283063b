// A wish is `{ windows, namesDay, namesHour, latest }`, with its windows in epoch milliseconds.
import { DAY, MINUTE } from '#server/clock';
import { localMidnight, toInstant } from '#server/scheduling/zone';

export function wishForDayOf(timezone, instant) {
	const midnight = localMidnight(timezone, instant);
	const window = { from: toInstant(timezone, midnight), to: toInstant(timezone, midnight + DAY) };
	return { windows: [window], namesDay: true };
}

export const wishForTime = (instant) => ({
	windows: [{ from: instant, to: instant + MINUTE }],
	namesDay: true,
	namesHour: true,
});

const wholeDays = (timezone, windows) =>
	windows.map(({ from, to }) => ({
		from: wishForDayOf(timezone, from).windows[0].from,
		to: wishForDayOf(timezone, to - 1).windows[0].to,
	}));

const intersect = (some, others) =>
	some.flatMap((one) =>
		others
			.map((other) => ({ from: Math.max(one.from, other.from), to: Math.min(one.to, other.to) }))
			.filter(({ from, to }) => from < to),
	);

/** "El martes" and then "en la tarde" is Tuesday afternoon, in either order. */
export function joinWishes(timezone, earlier, latest) {
	if (!earlier || !latest) return latest ?? earlier;
	let within = [];
	if (!latest.namesDay && earlier.namesDay) within = wholeDays(timezone, earlier.windows);
	if (!latest.namesHour && earlier.namesHour && !earlier.namesDay) within = earlier.windows;
	const distinct = [...new Map(within.map((window) => [window.from, window])).values()];
	const windows = intersect(latest.windows, distinct);
	return windows.length > 0 ? { ...latest, windows, namesDay: true, namesHour: true } : latest;
}

export const stillAhead = (wish, now) => (wish?.windows.some(({ to }) => to > now) ? wish : null);
