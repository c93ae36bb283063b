import { has } from '../text/phrases.js';
import { isAlternative } from './select.js';

const isPoint = (one) => Boolean(one.clock) || (one.kind === 'day' && !one.frame);
const isFixedDay = (one) => one.days && !one.every && !one.frame;

/** "En vez del viernes a las 6 el lunes a las 5" holds two times with only an article between. */
function repeatsItsKind(run, one, tokens) {
	const last = run.at(-1);
	const namesSameDay = last.list === 'today' || last.list === 'tomorrow' || (one.date && last.date);
	if (one.link !== 'and' || !isPoint(one) || one.bound || namesSameDay) return false;
	const between = tokens.slice(last.end, one.start + 1);
	if (has('towards', between.slice(0, -1)) || !has('freshStart', between)) return false;
	const sinceAlternative = run.slice(Math.max(0, run.findLastIndex(isAlternative)));
	return sinceAlternative.some(
		(other) => other.kind === one.kind && isPoint(other) && !other.bound,
	);
}

/** Without punctuation, a new thought shows in a mention that cannot refine the one before. */
function startsAfresh(run, one, tokens) {
	const last = run.at(-1);
	if (one.isRepeated || (one.shift !== undefined && last.kind === 'day' && one.link !== 'or'))
		return true;
	if (one.kind !== last.kind)
		return tokens[last.end].word === 'y' || repeatsItsKind(run, one, tokens);
	const clashes =
		(one.range && last.range && one.half !== last.half) || (one.frame && isFixedDay(last));
	return (clashes && one.link === 'and') || repeatsItsKind(run, one, tokens);
}

function continues(run, one, tokens) {
	const last = run.at(-1);
	if (!one.link || one.link === 'orElse' || one.isAvailability || last.isAvailability) return false;
	if (tokens[last.end - 1].clause === tokens[one.start].clause)
		return !startsAfresh(run, one, tokens);
	if (last.kind === 'day' && tokens[last.end].figures && one.clock) return true;
	// Otherwise, across a comma only a list goes on: "lunes, miércoles y viernes", "9, 10 u 11".
	const isInList =
		['weekdayNamed', 'dateNamed'].includes(one.list) &&
		one.list === last.list &&
		one.start === last.end;
	return isInList && tokens[one.start].word !== 'el';
}

/** Gathers mentions that follow one another with nothing of substance between. They share a role. */
export function runsOf(mentions, tokens) {
	const runs = [];
	for (const one of mentions) {
		if (runs.length && continues(runs.at(-1), one, tokens)) runs.at(-1).push(one);
		else runs.push([one]);
	}
	return runs.map((run) => ({ mentions: run, start: run[0].start, end: run.at(-1).end }));
}

export const hasKind = (run, kind) => run.mentions.some((one) => one.kind === kind);

export const sharesKind = (run, other) => run.mentions.some(({ kind }) => hasKind(other, kind));
