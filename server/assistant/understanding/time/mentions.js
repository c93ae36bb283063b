import { consistsOf, has, reach, scan } from '../text/phrases.js';
import { dateOf } from './calendar.js';
import { DAY_MEANINGS } from './days.js';
import { HOUR_MEANINGS } from './hours.js';

const MEANINGS = { ...DAY_MEANINGS, ...HOUR_MEANINGS };
const LISTS = ['notATime', ...Object.keys(MEANINGS)];
// "Salgo a las 6" and "entro a las 2" state when the patient is free, whatever surrounds them.
const AVAILABILITY = { freeFrom: 'boundFrom', busyFrom: 'boundBefore' };
const BOUNDS = [
	'freeFrom',
	'busyFrom',
	'boundFrom',
	'boundAfter',
	'boundBefore',
	'boundBy',
	'boundUntil',
];
const MONTH_LISTS = ['wholeMonth', 'earlyMonth', 'midMonth', 'lateMonth'];
const WEEKS_NEAR = 5;
const LONGEST_BOUND = 8;
const LATEST_BARE_HOUR = 12;

// More than any real wish holds; it keeps the pairing of mentions cheap on a pasted calendar.
const MOST_MENTIONS = 24;

export const isAlternative = ({ link }) => link === 'or' || link === 'orElse';

function mention(list, tokens, { start, end }, context) {
	const kind = list in DAY_MEANINGS ? 'day' : 'hour';
	return { list, kind, start, end, ...MEANINGS[list](tokens.slice(start, end), context) };
}

/** A bare number takes its sense from a neighbour: "el 3 o 4 de mayo", "a las 5 o 6", "lunes 4". */
function bareNumbers(mentions, tokens, context) {
	return mentions.flatMap((known, index) => {
		const found = [known];
		const list = known.clock ? 'clockTime' : known.date && 'dateNamed';
		const inMonth = { ...context, month: known.days?.length ? dateOf(known.days[0]) : undefined };
		const limit = mentions[index + 1]?.start ?? tokens.length;
		for (let at = known.end; list;) {
			const end = reach('furtherNumber', tokens, at);
			if (end === at || end > limit) break;
			found.push(mention(list, tokens, { start: at + 1, end }, inMonth));
			at = end;
		}
		const start = known.start - 2;
		const isFree = start >= (mentions[index - 1]?.end ?? 0);
		if (list && isFree && reach('priorNumber', tokens, start) === known.start) {
			found.unshift(mention(list, tokens, { start, end: start + 1 }, context));
		}
		return found;
	});
}

/** "El 3 o el 4 de mayo" names its month once. */
function shareMonths(mentions) {
	return mentions.map((one, index) => {
		const later = mentions.slice(index + 1, index + 4).find((other) => other.month);
		if (!one.date || one.month || !later || one.date > later.date) return one;
		if (later.start - one.end > 3) return one;
		return {
			...one,
			days: later.days.map((day) => day - later.date + one.date),
		};
	});
}

/** Takes in the words before a mention that make it a limit: "antes de", "a partir del". */
function withBound(one, floor, tokens) {
	for (let start = Math.max(floor, one.start - LONGEST_BOUND); start < one.start; start++) {
		const bound = BOUNDS.find((list) => reach(list, tokens, start) >= one.start);
		const isLeavingDay =
			one.kind === 'day' &&
			bound in AVAILABILITY &&
			!has('returning', tokens.slice(start, one.start));
		if (isLeavingDay || (one.list === 'bareHourRange' && bound in AVAILABILITY)) break;
		if (bound)
			return {
				...one,
				start,
				bound: AVAILABILITY[bound] ?? bound,
				isAvailability: bound in AVAILABILITY,
			};
	}
	const onwards = reach('onwards', tokens, one.end);
	if (onwards > one.end) return { ...one, end: onwards, bound: 'boundFrom' };
	const atMost = reach('atTheLatest', tokens, one.end);
	return atMost > one.end ? { ...one, end: atMost, bound: 'boundBy' } : one;
}

/** "De 4 a 6" and "lunes a viernes" are ranges; "en la tarde a las 5" is not. */
function isRange(previous, one, tokens) {
	const joint = tokens[previous.end];
	const opening = tokens.slice(Math.max(0, previous.start - 2), previous.start + 1);
	if (previous.kind !== one.kind || joint.opensClause) return false;
	if (joint.word === 'y') return has('between', opening);
	if (!['a', 'al', 'hasta'].includes(joint.word)) return false;
	if (one.kind === 'day' || !joint.typed || joint.word === 'hasta') return true;
	return (
		Boolean(previous.clock || previous.edge) &&
		(has('rangeOpening', opening) || tokens[previous.start].word !== 'a')
	);
}

function linkBetween(previous, one, tokens) {
	const between = tokens.slice(previous.end, one.start);
	if (!consistsOf(['timeFiller'], between)) return has('orElse', between) ? 'orElse' : undefined;
	if (isRange(previous, one, tokens)) return 'range';
	return has('alternative', between) ? 'or' : 'and';
}

/** "El viernes 11" is an hour when no Friday near falls on an 11th. */
function asWeekdayAndHour({ start, end, date, month, days }, tokens, context) {
	if (!date || month || date > LATEST_BARE_HOUR) return undefined;
	const weekday =
		reach('weekdayNamed', tokens, start) === end - 1 &&
		mention('weekdayNamed', tokens, { start, end: end - 1 }, context);
	if (!weekday || weekday.every?.slice(0, WEEKS_NEAR).includes(days[0])) return undefined;
	return [weekday, mention('clockTime', tokens, { start: end - 1, end }, context)];
}

/** A month named by itself goes for the dates after it: "en enero, del 10 al 14". */
function namedIn(tokens, context) {
	const named = [];
	let month;
	for (const span of scan(LISTS, tokens).slice(0, MOST_MENTIONS)) {
		if (span.list === 'notATime') continue;
		// After a week was named, "la del 22" is that date's week.
		const isWeek =
			span.list === 'dateNamed' &&
			named.at(-1)?.list.endsWith('Week') &&
			tokens[span.start].word === 'del' &&
			tokens[span.start - 1].word === 'la';
		const one = mention(isWeek ? 'weekOfDate' : span.list, tokens, span, { ...context, month });
		if (MONTH_LISTS.includes(span.list) && one.days.length) month = dateOf(one.days[0]);
		named.push(...((!month && asWeekdayAndHour(one, tokens, context)) || [one]));
	}
	// Beside another day, "ahorita" only means "these days".
	const namesOtherDay = named.some(({ days }) => days?.length && !days.includes(context.today));
	return named.filter(({ list }) => list !== 'rightNow' || !namesOtherDay);
}

/** Every day and hour that the text names, in order, each with its link to the one before. */
export function findMentions(tokens, context) {
	const named = namedIn(tokens, context);
	const all = shareMonths(bareNumbers(named, tokens, context));
	const mentions = [];
	for (const found of all.slice(0, MOST_MENTIONS)) {
		const previous = mentions.at(-1);
		if (previous?.end > found.start) continue;
		// Dictating, people repeat the day that they settle on: "el lunes, no, el martes, el martes".
		if (
			previous?.end === found.start &&
			found.weekday !== undefined &&
			previous.weekday === found.weekday
		) {
			Object.assign(previous, { end: found.end, isRepeated: true });
			continue;
		}
		const one = withBound(found, previous?.end ?? 0, tokens);
		mentions.push({ ...one, link: previous && linkBetween(previous, one, tokens) });
	}
	return mentions;
}
