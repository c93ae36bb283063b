import { MINUTES_PER_DAY, weekOf } from './calendar.js';
import { daysOf } from './day-sets.js';
import { NOON, timeOf } from './hours.js';
import { withRole } from './select.js';

/** The latest mention of days, both ends of it if it is a range. */
function lastDays(earlier, today) {
	const at = earlier.findIndex(({ days }) => days?.length);
	if (earlier[at]?.link !== 'range' || !earlier[at + 1]?.days) return earlier[at];
	const days = daysOf([earlier[at + 1], earlier[at]], today);
	return days.length ? { days, frame: days } : undefined;
}

function shiftedDays({ shift, isWeek }, earlier, { today, offered }) {
	const offeredDays = [...new Set(offered.map(({ day }) => day))];
	const anchor = lastDays(earlier, today) ?? (offeredDays.length === 1 && { days: offeredDays });
	if ((isWeek && anchor) || (shift === 7 && (!anchor || anchor.frame))) {
		const days = weekOf((anchor ? anchor.days[0] : today) + shift);
		return { days, frame: days };
	}
	if (!anchor) return shift === 1 ? { days: [today + 1] } : undefined;
	const days = anchor.days.map((day) => day + shift);
	return { days, frame: anchor.frame && days };
}

function anchorTimes(earlier, others, offered) {
	const named = [...earlier, ...withRole(others, 'old', 'refused')].find(({ clock }) => clock);
	if (named) return [timeOf(named.clock, named.half)];
	const days = withRole(others, 'wanted').flatMap((other) => other.days ?? []);
	const listed = days.length ? offered.filter(({ day }) => days.includes(day)) : offered;
	return listed.map(({ time }) => time);
}

function shiftedHours({ direction, step }, earlier, others, { offered }) {
	const isSpelledOut = withRole(others, 'wanted').some((other) => other.clock || other.range);
	if (direction && isSpelledOut) return undefined;
	const lastHours = earlier.find(({ kind }) => kind === 'hour');
	if (!direction && lastHours?.range) return { range: lastHours.range };
	const times = anchorTimes(earlier, others, direction ? offered : []);
	const [first, last] = [Math.min(...times), Math.max(...times)];
	if (!direction || step) {
		if (first !== last) return undefined;
		const time = last + direction * (step ?? 0);
		return { clock: { hour: Math.floor(time / 60), minute: time % 60 }, half: 'am' };
	}
	if (!times.length) return { range: direction > 0 ? [NOON, MINUTES_PER_DAY] : [0, NOON] };
	return { range: direction > 0 ? [last + 1, MINUTES_PER_DAY] : [0, first] };
}

/** Fills in "ese mismo día", "la que sigue" and "más tarde" from what was said or offered. */
export function resolveReferences(mentions, context) {
	const resolved = [];
	mentions.forEach((one, index) => {
		const earlier = resolved.toReversed();
		const others = [...earlier, ...mentions.slice(index + 1)];
		let meaning = {};
		if (one.shift !== undefined)
			meaning = shiftedDays(
				one,
				one.role === 'wanted' && (!one.shift || one.list === 'daysMoved') ? others : earlier,
				context,
			);
		if (one.direction !== undefined) meaning = shiftedHours(one, earlier, others, context);
		if (meaning) resolved.push({ ...one, ...meaning });
	});
	// In "salgo el viernes, quiero cita antes de ese día" the Friday was only a landmark, and in
	// "recorrer una semana la del jueves" the Thursday is the old day.
	const landmark = resolved.findLastIndex(({ shift, bound }) => shift === 0 && bound);
	const isMovedBy = resolved.some(({ list }) => list === 'daysMoved');
	return resolved.map((one, index) => {
		if (one.kind !== 'day' || one.role !== 'wanted' || one.shift !== undefined) return one;
		if (index < landmark) return { ...one, role: 'past' };
		return isMovedBy ? { ...one, role: 'old' } : one;
	});
}
