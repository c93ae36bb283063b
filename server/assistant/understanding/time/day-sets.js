import { daysAhead, daysBetween, weekdayFrom, weekdayOf } from './calendar.js';
import { joinRanges } from './groups.js';
import { isAlternative } from './select.js';

const LONGEST_RANGE_DAYS = 120;
const DAYS_SOON_AFTER = 4;

const shared = (days, others) => days.filter((day) => others.includes(day));

function dayRange(first, last, today) {
	const [start] = first.days;
	if (start === undefined || !last.days.length) return { days: [] };
	if (first.weekday !== undefined && last.weekday !== undefined) {
		const placeOf = (weekday) => (weekday - first.weekday + 7) % 7;
		const every = daysAhead(today).filter(
			(day) => placeOf(weekdayOf(day)) <= placeOf(last.weekday),
		);
		return { days: every, every };
	}
	const end = last.weekday === undefined ? last.days.at(-1) : weekdayFrom(start, last.weekday);
	// A range that is under way has its first date behind us, and so read as next month's.
	const from = start > end ? today : start;
	const days = daysBetween(from, Math.min(end, from + LONGEST_RANGE_DAYS));
	return { days, frame: days };
}

function bounded(one, today) {
	if (!one.bound || !one.days.length) return one;
	const [first, last] = [one.days[0], one.days.at(-1)];
	const upTo = (day) => daysBetween(today, Math.min(day, today + LONGEST_RANGE_DAYS));
	const days = {
		boundFrom: () => daysAhead(first),
		boundAfter: () => daysAhead((one.every?.length === one.days.length ? first : last) + 1),
		boundBefore: () => upTo(one.list === 'lateMonth' ? last : first - 1),
		boundBy: () => upTo(last),
		// In Mexico "puedo hasta el lunes" means not before Monday.
		boundUntil() {
			if (one.role !== 'wanted') return upTo(first - 1);
			return one.frame ? one.days : daysBetween(first, first + DAYS_SOON_AFTER);
		},
	}[one.bound]();
	return { days, frame: days, link: one.link };
}

function narrowed(stretches, key) {
	return stretches.reduce((days, one) => {
		const both = isAlternative(one) ? [] : shared(days, one[key]);
		return both.length ? both : [...days, ...one[key]];
	}, []);
}

/**
 * The days that several mentions mean together. Stretches narrow one another and the weekdays named
 * inside them; single days add up. With `everyWeek`, a bare weekday is each of its occurrences.
 */
export function daysOf(mentions, today, { everyWeek = false } = {}) {
	const ranged = joinRanges(mentions, (first, last) => dayRange(first, last, today));
	const all = ranged.map((one) => bounded(one, today));
	const stretches = all.filter((one) => one.frame);
	const points = all.filter((one) => !one.frame);
	if (!points.length) return narrowed(stretches, 'days');
	const offersEither = all.some(
		(one, index) => index > 0 && isAlternative(one) && !one.frame !== !all[index - 1].frame,
	);
	if (offersEither) return all.flatMap((one) => one.days);

	const frame = narrowed(stretches, 'frame').filter((day) => day >= today);
	const dated = points.filter((one) => !one.every).flatMap((one) => one.days);
	// "Los martes y jueves" says "los" once, and "martes y jueves" is a habit without it.
	const weekdaysNamed = points.filter(({ weekday }) => weekday !== undefined);
	const isHabit =
		weekdaysNamed.length > 2 ||
		weekdaysNamed.some((one) => one.days === one.every || (one.link === 'or' && !one.followsOr));
	const isList = points.some(isAlternative);
	const namesWeekday = points.some((one) => one.weekday !== undefined);
	return points.flatMap((one) => {
		if (!one.every) return one.days;
		// "Hoy jueves" and "entre semana, el martes" name one day twice.
		const isRepeat =
			one.weekday === undefined
				? namesWeekday || dated.length
				: dated.some((day) => weekdayOf(day) === one.weekday);
		if (isRepeat && !isList) return [];
		const weekdays = new Set(one.every.map(weekdayOf));
		const inside = frame.filter((day) => weekdays.has(weekdayOf(day)));
		if (inside.length) return inside;
		return everyWeek || isHabit ? one.every : one.days;
	});
}
