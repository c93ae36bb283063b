import { daysAhead, MINUTES_PER_DAY, readWallClock, weekOf, writeWallClock } from './calendar.js';
import { daysOf, groupsOf, hoursOf } from './combine.js';
import { NOON, timeOf } from './hours.js';
import { findMentions } from './mentions.js';
import { assignRoles } from './roles.js';
import { subtract, union } from './spans.js';

const withRole = (mentions, ...roles) => mentions.filter(({ role }) => roles.includes(role));

function shiftedDays(one, anchor, today) {
	if (!anchor) {
		if (one.shift === 7) return { days: weekOf(today + 7), frame: weekOf(today + 7) };
		return one.shift === 1 ? { days: [today + 1] } : undefined;
	}
	const days =
		anchor.frame && one.shift === 7
			? weekOf(anchor.days[0] + 7)
			: anchor.days.map((day) => day + one.shift);
	return { days, frame: anchor.frame && days };
}

function shiftedHours({ direction, step }, anchorTimes) {
	if (!anchorTimes.length) {
		if (!direction || step) return undefined;
		return { range: direction > 0 ? [NOON, MINUTES_PER_DAY] : [0, NOON] };
	}
	const [first, last] = [Math.min(...anchorTimes), Math.max(...anchorTimes)];
	if (!direction || step) {
		const time = last + direction * (step ?? 0);
		return { clock: { hour: Math.floor(time / 60), minute: time % 60 }, half: 'am' };
	}
	if (direction > 0) return { range: [last + 1, MINUTES_PER_DAY] };
	return { range: [0, first] };
}

/** Fills in "ese mismo día", "la que sigue" and "más tarde" from what was said or offered. */
function resolveReferences(mentions, { today, offered }) {
	return mentions.flatMap((one, index) => {
		const others = [...mentions.slice(0, index).reverse(), ...mentions.slice(index + 1)];
		let meaning = {};
		if (one.shift !== undefined) {
			const earlier = one.shift === 0 ? others : others.slice(0, index);
			const offeredDays = [...new Set(offered.map(({ day }) => day))];
			const anchor = earlier.find((other) => other.days?.length);
			meaning = shiftedDays(
				one,
				anchor ?? (offeredDays.length === 1 && { days: offeredDays }),
				today,
			);
		} else if (one.direction !== undefined) {
			const named =
				others.slice(0, index).find((other) => other.clock) ??
				withRole(others, 'old', 'refused').find((other) => other.clock);
			const isSpelledOut =
				one.direction && withRole(others, 'wanted').some((other) => other.clock || other.range);
			const days = withRole(others, 'wanted').flatMap((other) => other.days ?? []);
			const listed = offered.filter(
				({ day }) => days.includes(day) || offered.every((slot) => slot.day === day),
			);
			const times = named ? [timeOf(named.clock, named.half)] : listed.map(({ time }) => time);
			meaning = isSpelledOut ? undefined : shiftedHours(one, times);
		}
		return meaning ? [{ ...one, ...meaning }] : [];
	});
}

function spansOf(mentions, { today, fallbackDays, everyWeek }) {
	return groupsOf(mentions).flatMap((group) => {
		const hours = hoursOf(group.hour);
		const unnamed = group.hour.some(({ isToday }) => isToday) ? [today] : fallbackDays;
		const days = group.day.length ? daysOf(group.day, today, { everyWeek }) : unnamed;
		return days.flatMap((day) =>
			hours.map((span) => span.map((time) => day * MINUTES_PER_DAY + time)),
		);
	});
}

/** "Recorrer la de mañana a las 6": with no other new time, the hour is the new one. */
function promoteNewHour(mentions) {
	const last = mentions.at(-1);
	const isDayAndHour = mentions.length === 2 && mentions[0].kind === 'day' && last.kind === 'hour';
	const isNew = isDayAndHour && last.role === 'old' && mentions[0].role === 'old';
	return isNew ? [mentions[0], { ...last, role: 'wanted' }] : mentions;
}

/** "Ni los viernes ni en la mañana" is two refusals; "el viernes en la mañana no" is one. */
function refusalsIn(mentions) {
	const refusals = [];
	for (const one of withRole(mentions, 'refused')) {
		const last = refusals.at(-1)?.at(-1);
		const isApart = !last || last.run !== one.run || (one.link === 'or' && last.kind !== one.kind);
		if (isApart) refusals.push([one]);
		else refusals.at(-1).push(one);
	}
	return refusals;
}

function wantedSpans(mentions, today) {
	const wanted = withRole(mentions, 'wanted');
	const dayMentions = (role) => withRole(mentions, role).filter(({ kind }) => kind === 'day');
	const horizon = daysAhead(today);
	const refusesHour = withRole(mentions, 'refused').some(({ kind }) => kind === 'hour');
	const kept =
		dayMentions('old').length || !refusesHour ? dayMentions('old') : dayMentions('refused');
	const fallbackDays = kept.length ? daysOf(kept, today) : horizon;
	const namesPoint = wanted.some((one) => one.kind === 'day' && !one.frame && one.days.length < 3);
	const refused = spansOf(withRole(mentions, 'refused'), {
		today,
		fallbackDays: horizon,
		everyWeek: !namesPoint,
	});
	if (!wanted.length) {
		return subtract([[today * MINUTES_PER_DAY, (horizon.at(-1) + 1) * MINUTES_PER_DAY]], refused);
	}
	const spans = spansOf(wanted, { today, fallbackDays });
	const old = withRole(mentions, 'old');
	const taken = old.length ? spansOf(old, { today, fallbackDays: horizon }) : [];
	// What was asked for outright stands, even where a refusal seems to cover all of it.
	return (
		[subtract(spans, [...refused, ...taken]), subtract(spans, refused), spans].find(
			(left) => left.length,
		) ?? []
	);
}

function windowsOf(spans, { today, time }) {
	const ahead = subtract(union(spans), [[-Infinity, today * MINUTES_PER_DAY + time]]);
	return ahead.map(([from, to]) => ({ from: writeWallClock(from), to: writeWallClock(to) }));
}

/**
 * Reads the days and hours of a message. `windows` is the time asked for, `about` the existing
 * appointment pointed at, and `named` everything mentioned, whatever its role.
 */
export function readTime(tokens, { now, offered, moves }) {
	const { day: today, time } = readWallClock(now);
	const context = { today, time, offered: offered.map(readWallClock) };
	const found = Number.isNaN(today) ? [] : findMentions(tokens, context);
	const roled = resolveReferences(
		assignRoles(found, tokens, { moves, isChoosing: offered.length > 0 }),
		context,
	);
	const mentions = moves ? promoteNewHour(roled) : roled;
	const wanted = withRole(mentions, 'wanted');
	const stated = wanted.length ? wanted : withRole(mentions, 'refused');
	const hours = stated.filter(({ kind }) => kind === 'hour');
	const pointedAt = (...roles) => {
		const chosen = withRole(mentions, ...roles);
		const fallbackDays = daysAhead(today);
		return windowsOf(spansOf(chosen, { today, fallbackDays, everyWeek: true }), { today, time: 0 });
	};
	return {
		mentions,
		wanted,
		today,
		pointedAt,
		windows: () => (stated.length ? windowsOf(wantedSpans(mentions, today), context) : undefined),
		wish: {
			namesDay: stated.some((one) => one.kind === 'day' || one.isToday),
			namesHour: hours.length > 0,
			exact:
				wanted.filter((one) => one.clock).length === 1 &&
				wanted.some((one) => one.clock && !one.bound && one.link !== 'range'),
			latest: wanted.some((one) => one.isLatest),
		},
	};
}
