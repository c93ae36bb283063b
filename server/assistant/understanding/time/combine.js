import { daysAhead, daysBetween, MINUTES_PER_DAY, weekdayFrom, weekdayOf } from './calendar.js';
import { rangeOf, timeOf } from './hours.js';
import { intersect, union } from './spans.js';

const EXACT_MINUTES = 30;
const LONGEST_RANGE_DAYS = 120;
const WHOLE_DAY = [[0, MINUTES_PER_DAY]];
const LATE_AFTERNOON = 16 * 60;

/** Pairs days with their hours: "mañana en la tarde o el viernes temprano" is two groups. */
export function groupsOf(all) {
	const availability = all.filter((one) => one.isAvailability);
	const mentions = all.filter((one) => !one.isAvailability);
	const groups = [];
	mentions.forEach((one, index) => {
		const group = groups.at(-1);
		const repeats = group?.day.length && group.hour.length && one.kind === group.leadsWith;
		const hasPartner = mentions.slice(index + 1).some(({ kind }) => kind !== one.kind);
		const narrows =
			one.kind === 'day' &&
			!isAlternative(one) &&
			(one.frame || group?.day.every(({ frame }) => frame));
		if (
			!group ||
			(repeats && !narrows && (hasPartner || (one.kind === 'day' && isAlternative(one))))
		) {
			groups.push({ leadsWith: one.kind, day: [], hour: [] });
		}
		groups.at(-1)[one.kind].push(one);
	});
	if (!groups.length && availability.length) groups.push({ day: [], hour: [] });
	for (const group of groups) {
		for (const one of availability) {
			const isSettled = group[one.kind].some((other) => other.clock && !other.isAvailability);
			if (!isSettled) group[one.kind].push({ ...one, link: undefined });
		}
	}
	return groups;
}

function joinRanges(mentions, join) {
	const joined = [];
	for (const one of mentions) {
		if (one.link === 'range' && joined.length) joined.push(join(joined.pop(), one));
		else joined.push(one);
	}
	return joined;
}

function dayRange(first, last, today) {
	const [start] = first.days;
	const { link } = first;
	if (start === undefined || !last.days.length) return { days: [], link };
	if (first.weekday !== undefined && last.weekday !== undefined) {
		const length = (last.weekday - first.weekday + 7) % 7;
		const every = daysAhead(today).filter(
			(day) => (weekdayOf(day) - first.weekday + 7) % 7 <= length,
		);
		return { days: every, every, link };
	}
	const end = last.weekday === undefined ? last.days.at(-1) : weekdayFrom(start, last.weekday);
	const days = daysBetween(start > end ? today : start, Math.min(end, start + LONGEST_RANGE_DAYS));
	return { days, frame: days, link };
}

function boundedDays(one, today) {
	if (!one.bound || !one.days.length) return one;
	const [first, last] = [one.days[0], one.days.at(-1)];
	const upTo = (day) => daysBetween(today, Math.min(day, today + LONGEST_RANGE_DAYS));
	const days = {
		boundFrom: () => daysAhead(first),
		boundAfter: () => daysAhead(last - first > 31 ? first : last + 1),
		boundBefore: () => upTo(one.list === 'lateMonth' ? last : first - 1),
		boundBy: () => upTo(last),
		// In Mexico "puedo hasta el lunes" means not before Monday.
		boundUntil: () =>
			(one.role === 'refused' ? upTo(first - 1) : one.frame && one.days) ??
			daysBetween(first, first + 4),
	}[one.bound]();
	return { days, frame: days, link: one.link, isLimit: true };
}

const isAlternative = ({ link }) => link === 'or' || link === 'orElse';
const shared = (days, others) => days.filter((day) => others.includes(day));

/** Stretches narrow one another and the days named inside them; days add up. */
export function daysOf(mentions, today, { everyWeek = false } = {}) {
	const all = joinRanges(mentions, (first, last) => dayRange(first, last, today)).map((one) =>
		boundedDays(one, today),
	);
	const stretches = all.filter((one) => one.frame);
	const points = all.filter((one) => !one.frame);
	const narrow = (key) =>
		stretches.reduce((days, one) => {
			const both = isAlternative(one) ? [] : shared(days, one[key]);
			return both.length ? both : [...days, ...one[key]];
		}, []);
	if (!points.length) return narrow('days');
	const frame = narrow('frame');
	const dated = points.filter((one) => !one.every).flatMap((one) => one.days);
	const named = points.flatMap((one, index) => {
		if (!one.every) return one.days;
		const isListed = isAlternative(one) || (points[index + 1] && isAlternative(points[index + 1]));
		// "Hoy jueves" and "el viernes, el día 20" name one day twice.
		if (!isListed && dated.some((day) => weekdayOf(day) === one.weekday)) return [];
		const weekdays = new Set(one.every.map(weekdayOf));
		const inside = frame.filter((day) => day >= today && weekdays.has(weekdayOf(day)));
		if (inside.length) return inside;
		return everyWeek ? one.every : one.days;
	});
	const apart = stretches.filter(
		(one) => isAlternative(one) || (one === all[0] && isAlternative(all[1]) && !all[1].frame),
	);
	return apart.length
		? [...points.flatMap((one) => one.days), ...apart.flatMap((one) => one.days)]
		: named;
}

function spanOf(one, hint) {
	const time = one.clock && timeOf(one.clock, one.half ?? hint);
	const [from, to] = one.clock
		? [time, time]
		: one.edge && one.bound
			? [one.edge, one.edge]
			: one.range;
	const until = one.role !== 'refused' && from >= LATE_AFTERNOON ? 'boundFrom' : 'boundBy';
	switch (one.bound === 'boundUntil' ? until : one.bound) {
		case 'boundFrom':
			return [from, MINUTES_PER_DAY];
		case 'boundAfter':
			return [to >= 20 * 60 ? from : to, MINUTES_PER_DAY];
		case 'boundBefore':
			return [0, from];
		case 'boundBy':
			return [0, one.role === 'refused' ? to : to + 1];
		default:
			if (!one.clock) return [from, to];
			return one.isRough
				? [time - EXACT_MINUTES, time + 2 * EXACT_MINUTES]
				: [time, time + EXACT_MINUTES];
	}
}

/** Hours narrow one another ("en la tarde, después de las 5") unless they are alternatives. */
export function hoursOf(mentions) {
	const usable = mentions.filter((one) => one.clock || one.range);
	if (!usable.length) return WHOLE_DAY;
	const hints = usable.filter((one) => one.half && !one.clock);
	const hint = hints.length === 1 && !usable.some(isAlternative) ? hints[0].half : undefined;
	const hinted = usable.map((one) =>
		one.clock && !one.half && hint ? { ...one, half: hint } : one,
	);
	return joinRanges(hinted, (first, last) => ({
		range: rangeOf(first, last),
		link: first.link,
	})).reduce((spans, one, index, all) => {
		const next = [
			spanOf(
				one,
				all[index + 1]?.clock?.hour > one.clock?.hour && all[index + 1].clock.hour < 12
					? all[index + 1].half
					: undefined,
			),
		];
		const both =
			isAlternative(one) ||
			(one.clock && !one.bound && all[index - 1]?.clock && !all[index - 1].bound)
				? []
				: intersect(spans, next);
		return both.length ? both : union([...spans, ...next]);
	}, []);
}
