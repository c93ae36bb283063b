import { daysAhead, MINUTES_PER_DAY, writeWallClock } from './calendar.js';
import { daysOf } from './day-sets.js';
import { groupsOf } from './groups.js';
import { hoursOf } from './hour-spans.js';
import { ofKind, withRole } from './select.js';
import { subtract, union } from './spans.js';

const daysIn = (mentions) => ofKind(mentions, 'day');

function spansOf(mentions, today, { unnamedDays = daysAhead(today), everyWeek } = {}) {
	return groupsOf(mentions).flatMap((group) => {
		const hours = hoursOf(group.hour);
		const unnamed = group.hour.some(({ isToday }) => isToday) ? [today] : unnamedDays;
		const days = group.day.length ? daysOf(group.day, today, { everyWeek }) : unnamed;
		return days.flatMap((day) =>
			hours.map((span) => span.map((time) => day * MINUTES_PER_DAY + time)),
		);
	});
}

function windowsOf(spans, from) {
	return subtract(union(spans), [[-Infinity, from]]).map((span) => ({
		from: writeWallClock(span[0]),
		to: writeWallClock(span[1]),
	}));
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

/** A new hour with no day of its own stays on the day of the hour that it replaces. */
function daysKept(mentions, refusals, today) {
	const old = daysIn(withRole(mentions, 'old'));
	const partlyRefused = refusals.filter((refusal) => daysIn(refusal).length < refusal.length);
	const isDayRefused = refusals.length > partlyRefused.length;
	const kept = old.length && !isDayRefused ? old : daysIn(partlyRefused.flat());
	return kept.length ? daysOf(kept, today) : undefined;
}

/** The time that the patient asks for, less what they refuse and what they are leaving. */
export function wantedWindows(mentions, { today, time }) {
	const wanted = withRole(mentions, 'wanted');
	const refusals = refusalsIn(mentions);
	const namesOneDay = daysIn(wanted).some(({ frame, days }) => !frame && days.length < 3);
	const refused = refusals.flatMap((refusal) =>
		spansOf(refusal, today, { everyWeek: !namesOneDay }),
	);
	const asked = wanted.length
		? spansOf(wanted, today, { unnamedDays: daysKept(mentions, refusals, today) })
		: daysAhead(today).map((day) => [day * MINUTES_PER_DAY, (day + 1) * MINUTES_PER_DAY]);
	const allowed = subtract(asked, refused);
	const fresh = subtract(allowed, spansOf(withRole(mentions, 'old'), today));
	// "Del martes al martes" can only mean the Tuesday after.
	const isSameWeekday =
		wanted.length === 1 &&
		wanted[0].weekday !== undefined &&
		!mentions.some(({ kind }) => kind === 'hour');
	const aWeekLater = isSameWeekday
		? asked.map((span) => span.map((minute) => minute + 7 * MINUTES_PER_DAY))
		: [];
	// What was asked for outright stands, even where a refusal seems to cover all of it.
	const spans = [fresh, aWeekLater, allowed].find((left) => left.length) ?? asked;
	return windowsOf(spans, today * MINUTES_PER_DAY + time);
}

/** Where an existing appointment that these mentions describe can lie. */
export function pointedWindows(mentions, { today }) {
	return windowsOf(spansOf(mentions, today, { everyWeek: true }), today * MINUTES_PER_DAY);
}
