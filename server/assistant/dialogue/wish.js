// A wish is `{ windows, namesDay, namesHour, exact, latest }`, its windows in epoch milliseconds.
// It may also be relative to an appointment: `sameDay`, `sameHour`, or a `shift`, earlier or later.
// `hours` keeps a part of the day that was asked for by itself, for whichever day is named next.
import { DAY, MINUTE } from '#server/clock';
import { localMidnight, toInstant, toLocal } from '#server/zone';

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

const hoursOnAnyDay = (wish) => (wish.namesHour && !wish.namesDay ? wish.windows : wish.hours);

export function withoutDay(wish) {
	const windows = wish && hoursOnAnyDay(wish);
	return windows ? { windows, namesHour: true } : null;
}

/** "El martes" and then "en la tarde" is Tuesday afternoon, in either order. */
export function joinWishes(timezone, earlier, latest) {
	if (!earlier || !latest) return latest ?? earlier;
	let within = [];
	if (!latest.namesDay && earlier.namesDay) within = wholeDays(timezone, earlier.windows);
	if (!latest.namesHour) within = hoursOnAnyDay(earlier) ?? within;
	const distinct = [...new Map(within.map((window) => [window.from, window])).values()];
	const windows = intersect(latest.windows, distinct);
	if (windows.length === 0) return latest;
	const timed = latest.namesHour ? latest : earlier;
	const hours = timed.exact ? undefined : hoursOnAnyDay(timed);
	return { ...latest, windows, hours, namesDay: true, namesHour: true };
}

export const stillAhead = (wish, now) => (wish?.windows.some(({ to }) => to > now) ? wish : null);

function localDaysIn(timezone, windows) {
	const days = new Set();
	for (const { from, to } of windows) {
		const last = localMidnight(timezone, to - 1);
		for (let day = localMidnight(timezone, from); day <= last; day += DAY) days.add(day);
	}
	return [...days];
}

/** Makes "el jueves a la misma hora" or "más tarde" definite, given the appointment's `start`. */
export function relativeTo(timezone, start, { sameDay, sameHour, shift, ...wish }) {
	if (!start || !(sameDay || sameHour || shift)) return wish.windows.length > 0 ? wish : null;
	const ownDay = localMidnight(timezone, start);
	const time = toLocal(timezone, start) - ownDay;
	const named = wish.namesDay ? localDaysIn(timezone, wish.windows) : [ownDay];
	const sameWeekday = sameDay ? named.filter((day) => (day - ownDay) % (7 * DAY) === 0) : [];

	const shifted = { later: [time + MINUTE, DAY], earlier: [0, time] }[shift];
	const [from, to] = shifted ?? (sameHour ? [time, time + MINUTE] : [0, DAY]);
	const windows = (sameWeekday.length > 0 ? sameWeekday : named).map((day) => ({
		from: toInstant(timezone, day + from),
		to: toInstant(timezone, day + to),
	}));
	const narrowed = shifted || sameHour ? [] : intersect(wish.windows, windows);
	return {
		windows: narrowed.length > 0 ? narrowed : windows,
		namesDay: true,
		latest: shift === 'earlier',
	};
}
