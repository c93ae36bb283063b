import { has, hide, reach, scan, wordsBeyond } from '../text/phrases.js';

const CUES = ['wanting', 'refusing', 'excepting', 'replacing', 'existing', 'bygone', 'turning'];
const FURTHEST_LEAD = 6;
const FURTHEST_TRAIL = 2;

const isPoint = (one) => Boolean(one.clock) || (one.kind === 'day' && !one.frame);

/** "En vez del viernes a las 6 el lunes a las 5" holds two times with only an article between. */
function startsAfresh(run, one, tokens) {
	const between = tokens.slice(run.at(-1).end, one.start + 1);
	const repeats = run.some((other) => other.kind === one.kind && isPoint(other) && !other.bound);
	const isRenaming = run.at(-1).list === 'today' || run.at(-1).list === 'tomorrow';
	const isBare =
		one.link === 'and' && !has('alternative', between) && !has('towards', between.slice(0, -1));
	return (
		repeats && isBare && isPoint(one) && !one.bound && !isRenaming && has('freshStart', between)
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
		const thought = rest.slice(from, to);
		return {
			mentions: group,
			start,
			end,
			lead: lead && start - lead.end <= FURTHEST_LEAD ? lead : undefined,
			trail: trail && trail.start - end <= FURTHEST_TRAIL ? trail : undefined,
			isAskedFor:
				tokens[start].clause.asks ||
				has('wanting', thought) ||
				has('affirming', rest.slice(end, to)) ||
				wordsBeyond(['besideWish', 'timeFiller', 'turning', 'courtesy'], thought) <= 1,
			after: rest.slice(end, to),
		};
	});
}
