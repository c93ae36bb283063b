import { reach, scan } from '../text/phrases.js';
import { dateOf, LAST_DATE } from './calendar.js';
import { DAY_MEANINGS } from './days.js';
import { HOUR_MEANINGS } from './hours.js';
import { linkMentions } from './links.js';

const MEANINGS = { ...DAY_MEANINGS, ...HOUR_MEANINGS };
const LISTS = ['notATime', ...Object.keys(MEANINGS)];
const MONTH_LISTS = ['wholeMonth', 'earlyMonth', 'midMonth', 'lateMonth'];
const MOST_WORDS_TO_MONTH = 4;
const WEEKS_NEAR = 5;
const LATEST_BARE_HOUR = 12;

// More than any real wish holds; it keeps the pairing of mentions cheap on a pasted calendar.
const MOST_MENTIONS = 24;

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
		const floor = mentions[index - 1]?.end ?? 0;
		for (let at = known.start; list;) {
			const isListed =
				known.date &&
				tokens[at].opensClause &&
				at < known.start &&
				tokens[at - 1]?.value <= LAST_DATE;
			const start = isListed ? at - 1 : at - 2;
			if (start < floor || (!isListed && reach('priorNumber', tokens, start) !== at)) break;
			found.unshift(mention(list, tokens, { start, end: start + 1 }, context));
			at = start;
		}
		return found;
	});
}

/** "El 3 o el 4 de mayo" names its month once. */
function shareMonths(mentions) {
	return mentions.map((one, index) => {
		const later = mentions.slice(index + 1, index + 4).find((other) => other.month);
		if (!one.date || one.month || !later || one.date > later.date) return one;
		if (later.start - one.end > MOST_WORDS_TO_MONTH) return one;
		return {
			...one,
			days: later.days.map((day) => day - later.date + one.date),
		};
	});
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
	const all = shareMonths(bareNumbers(namedIn(tokens, context), tokens, context));
	return linkMentions(all.slice(0, MOST_MENTIONS), tokens);
}
