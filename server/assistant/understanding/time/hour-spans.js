import { MINUTES_PER_DAY } from './calendar.js';
import { joinRanges } from './groups.js';
import { NOON, rangeOf, timeOf } from './hours.js';
import { isAlternative } from './select.js';
import { intersect, union } from './spans.js';

const EXACT_MINUTES = 30;
const LATE_AFTERNOON = 15 * 60;
const NIGHTFALL = 20 * 60;

const isExact = (one) => Boolean(one?.clock) && !one.bound;

function edgesOf(one) {
	const point = one.clock ? timeOf(one.clock, one.half) : one.bound && one.edge;
	return point === undefined ? one.range : [point, point];
}

function spanOf(one) {
	const [from, to] = edgesOf(one);
	const isRefused = one.role === 'refused';
	// "Puedo hasta las 6" means not before 6, while "puedo hasta las 11" means until 11.
	const until = !isRefused && from >= LATE_AFTERNOON ? 'boundFrom' : 'boundBy';
	switch (one.bound === 'boundUntil' ? until : one.bound) {
		case 'boundFrom':
			return [from, MINUTES_PER_DAY];
		case 'boundAfter':
			return [to > NIGHTFALL ? from : to, MINUTES_PER_DAY];
		case 'boundBefore':
			return [0, from];
		case 'boundBy':
			return [0, isRefused ? to : to + 1];
		default:
			if (!one.clock) return [from, to];
			return one.isRough
				? [from - EXACT_MINUTES, from + 2 * EXACT_MINUTES]
				: [from, from + EXACT_MINUTES];
	}
}

/** A bare hour takes its half of the day from its company: "temprano, a las 7", "7 u 8 de la noche". */
function withHalf(one, index, all) {
	if (!one.clock || one.half) return one;
	const isNear = (other) =>
		other?.clock && other.clock.hour < 12 && Math.abs(other.clock.hour - one.clock.hour) <= 2;
	const [before, after] = [all[index - 1], all[index + 1]];
	if (isNear(after) && after.half) return { ...one, half: after.half };
	const parts = all.filter((other) => other.half && !other.clock);
	const namesOnePart =
		parts.length === 1 && !all.some((other) => isAlternative(other) && !other.clock);
	const isPlausible =
		namesOnePart && (parts[0].half === 'am' ? one.clock.hour >= 6 : one.clock.hour <= 9);
	if (isPlausible) return { ...one, half: parts[0].half };
	const followsAfternoon = isNear(before) && timeOf(before.clock, before.half) > NOON;
	return followsAfternoon ? { ...one, half: 'pm' } : one;
}

/** Hours narrow one another ("en la tarde, después de las 5") unless they are alternatives. */
export function hoursOf(mentions) {
	if (!mentions.length) return [[0, MINUTES_PER_DAY]];
	const all = joinRanges(mentions.map(withHalf), (first, last) => ({
		range: rangeOf(first, last),
	}));
	return all.reduce((spans, one, index) => {
		const next = [spanOf(one)];
		// "Temprano, como a las 11": the clock says what the patient means by the vaguer word.
		if (isExact(one) && !isAlternative(one) && !all.slice(0, index).some(isExact)) return next;
		const isBetweenLimits =
			one.bound && all[index - 1]?.bound && one.bound !== all[index - 1].bound;
		const addsUp = isAlternative(one) ? !isBetweenLimits : isExact(one) && isExact(all[index - 1]);
		const both = addsUp ? [] : intersect(spans, next);
		return both.length ? both : union([...spans, ...next]);
	}, []);
}
