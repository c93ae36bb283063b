// Pure. `rules` is a practice's timezone and availability; instants are epoch milliseconds.
import { minutesOfDay } from '#schemas/availability';
import { DAY, HOUR, MINUTE } from '#server/clock';
import { localMidnight, toInstant } from '#server/zone';

const WEEKDAY_OF_EPOCH = 4;

/** The first and last instants at which a visit may start. */
export const bookableRange = (rules, now) => ({
	from: now + rules.minNoticeHours * HOUR,
	to: now + rules.horizonDays * DAY,
});

/** The weekly hours of every local date from `from` to `to`, as instants, in order. */
function openingHours({ windows, timezone }, { from, to }) {
	const byWeekday = [[], [], [], [], [], [], []];
	for (const { weekday, start, end } of windows) {
		byWeekday[weekday].push([minutesOfDay(start) * MINUTE, minutesOfDay(end) * MINUTE]);
	}
	for (const day of byWeekday) day.sort((one, other) => one[0] - other[0]);

	const hours = [];
	const lastDay = localMidnight(timezone, to);
	for (let day = localMidnight(timezone, from); day <= lastDay; day += DAY) {
		for (const [start, end] of byWeekday[(day / DAY + WEEKDAY_OF_EPOCH) % 7]) {
			hours.push({ start: toInstant(timezone, day + start), end: toInstant(timezone, day + end) });
		}
	}
	return hours;
}

/**
 * The starts of the free slots, in order. Each window is walked from its opening in steps of visit
 * plus buffer, resuming after busy time and its buffer. `within` narrows the result.
 */
export function freeSlots(rules, busy, now, within = { from: -Infinity, to: Infinity }) {
	const bookable = bookableRange(rules, now);
	const from = Math.max(bookable.from, within.from);
	const to = Math.min(bookable.to, within.to);
	if (from > to) return [];

	const buffer = rules.bufferMinutes * MINUTE;
	const step = rules.slotMinutes * MINUTE + buffer;
	const blocks = busy.toSorted((one, other) => one.start - other.start);
	const slots = [];
	let next = 0;
	// The latest end, buffer included, among the blocks that start before the present step ends.
	let blockedUntil = -Infinity;

	for (const opening of openingHours(rules, { from, to })) {
		// Hours inside a skipped clock hour can reach into the next window.
		let start = Math.max(opening.start, (slots.at(-1) ?? -Infinity) + step);
		while (start + step <= opening.end) {
			for (; next < blocks.length && blocks[next].start < start + step; next++) {
				blockedUntil = Math.max(blockedUntil, blocks[next].end + buffer);
			}
			if (start < blockedUntil) {
				start = Math.ceil(blockedUntil / MINUTE) * MINUTE;
			} else {
				if (start >= from && start <= to) slots.push(start);
				start += step;
			}
		}
	}
	return slots;
}

/** Why a visit cannot start at `start`, or null. It need not lie on the walk of `freeSlots`. */
export function slotProblem(rules, busy, now, start) {
	const buffer = rules.bufferMinutes * MINUTE;
	const end = start + rules.slotMinutes * MINUTE + buffer;
	const { from, to } = bookableRange(rules, now);
	if (start < from) return 'too_soon';
	if (start > to) return 'too_far';
	const hours = openingHours(rules, { from: start, to: start });
	if (!hours.some((opening) => opening.start <= start && end <= opening.end))
		return 'outside_hours';
	return busy.some((block) => block.start < end && start < block.end + buffer)
		? 'slot_taken'
		: null;
}
