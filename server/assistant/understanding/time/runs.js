import { consistsOf, has, hide, reach, scan, wordsBeyond } from '../text/phrases.js';
import { isAlternative } from './mentions.js';

const CUES = ['replacing', 'existing', 'bygone', 'wanting', 'refusing', 'excepting', 'turning'];
const FURTHEST_LEAD = 6;
const FURTHEST_TRAIL = 2;
const LONGEST_SHORT_THOUGHT = 12;

// A lone "no" refuses only the time that it touches.
const isLoneNo = ({ start, end }, tokens) => end - start === 1 && tokens[start].word === 'no';
const isPoint = (one) => Boolean(one.clock) || (one.kind === 'day' && !one.frame);

/** "En vez del viernes a las 6 el lunes a las 5" holds two times with only an article between. */
function startsAfresh(run, one, tokens) {
	if (one.shift !== undefined && run.at(-1).kind === 'day') return true;
	if (one.isRepeated) return true;
	if (one.kind !== run.at(-1).kind && tokens[run.at(-1).end].word === 'y') return true;
	if (one.range && run.at(-1).range && one.link === 'and' && one.half !== run.at(-1).half)
		return true;
	if (one.frame && run.at(-1).days && !run.at(-1).every && !run.at(-1).frame && one.link === 'and')
		return true;
	const between = tokens.slice(run.at(-1).end, one.start + 1);
	const sinceAlternative = run.slice(Math.max(0, run.findLastIndex(isAlternative)));
	const repeats = sinceAlternative.some(
		(other) => other.kind === one.kind && isPoint(other) && !other.bound,
	);
	const isRenaming = run.at(-1).list === 'today' || run.at(-1).list === 'tomorrow';
	const isBare =
		one.link === 'and' && !has('alternative', between) && !has('towards', between.slice(0, -1));
	return (
		repeats &&
		isBare &&
		isPoint(one) &&
		!one.bound &&
		!isRenaming &&
		!(one.date && run.at(-1).date) &&
		has('freshStart', between)
	);
}

function continues(run, one, tokens) {
	const previous = run.at(-1);
	if (!one.link || one.link === 'orElse' || one.isAvailability || previous.isAvailability)
		return false;
	if (tokens[previous.end - 1].clause === tokens[one.start].clause)
		return !startsAfresh(run, one, tokens);
	const isInList = previous.list === 'weekdayNamed' && one.list === 'weekdayNamed';
	return isInList && one.start === previous.end && tokens[one.start].word !== 'el';
}

/** The stretch of words around a run that makes one thought. */
function thoughtAround({ start, end }, tokens) {
	const opens = (at) => tokens[at].opensClause || reach('newThought', tokens, at) > at;
	let [from, to] = [start, end];
	while (!opens(from)) from--;
	while (to < tokens.length && !opens(to)) to++;
	return { from, to };
}

/** 2 for a time that is plainly asked for, 1 for one near a request, 0 for one told in passing. */
function emphasisOf({ lead, trail, thought, after }) {
	if (lead?.list !== 'wanting' && reach('occupied', after, 0) > 0) return 0;
	const otherWords = wordsBeyond(['besideWish', 'timeFiller', 'turning', 'courtesy'], thought);
	const isLed = lead?.list === 'wanting' || (lead?.list === 'turning' && has('wanting', thought));
	const isTrailed = trail?.list === 'wanting' && thought.length <= LONGEST_SHORT_THOUGHT;
	if (
		otherWords === 0 ||
		isLed ||
		isTrailed ||
		reach('affirming', after, 0) > 0 ||
		reach('preferring', after, 0) > 0
	)
		return 2;
	return thought[0].clause.asks ||
		has('wanting', thought) ||
		(otherWords <= 2 && !has('negator', thought))
		? 1
		: 0;
}

/**
 * Gathers mentions that follow one another into runs, which share one role. Each run carries the
 * cue that leads it ("no puedo el martes") and the one that trails it ("el martes no puedo").
 */
export function runsOf(mentions, tokens, { isChoosing }) {
	const groups = [];
	for (const one of mentions) {
		if (groups.length && continues(groups.at(-1), one, tokens)) groups.at(-1).push(one);
		else groups.push([one]);
	}
	const rest = hide(tokens, mentions, '<time>');
	const cues = scan(isChoosing ? CUES : [...CUES, 'thatOne'], rest);
	return groups.map((group, index) => {
		const [start, end] = [group[0].start, group.at(-1).end];
		const { from, to } = thoughtAround({ start, end }, rest);
		const floor = Math.max(from, groups[index - 1]?.at(-1).end ?? 0);
		const ceiling = Math.min(to, groups[index + 1]?.[0].start ?? to);
		const before = cues.filter((cue) => cue.end > floor && cue.end <= start);
		const lead = before.at(-1);
		const trail = cues.find((cue) => cue.start >= end && cue.start < ceiling);
		const leads =
			lead &&
			(isLoneNo(lead, tokens)
				? consistsOf(['timeFiller'], rest.slice(lead.end, start))
				: start - lead.end <= FURTHEST_LEAD);
		const near = leads ? lead : undefined;
		const thought = rest.slice(from, to);
		return {
			mentions: group,
			start,
			end,
			lead: near,
			trail:
				trail && trail.start - end <= (isLoneNo(trail, tokens) ? 0 : FURTHEST_TRAIL)
					? trail
					: undefined,
			emphasis:
				group[0].isRepeated ||
				(index > 0 && has('correction', rest.slice(groups[index - 1].at(-1).end, start).slice(-3)))
					? 2
					: emphasisOf({ lead: near, trail, thought, after: rest.slice(end, to) }),
			after: rest.slice(end, to),
			isRefusedNext: ceiling === to && reach('refusalAlone', rest, to) > to,
		};
	});
}
