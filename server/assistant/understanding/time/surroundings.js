import { opensThought } from '../text/clauses.js';
import { consistsOf, has, hide, opensWith, reach, scan, uncovered } from '../text/phrases.js';

export const EMPHASIS = { passing: 0, possible: 1, asked: 2 };

const CUES = ['replacing', 'existing', 'bygone', 'wanting', 'refusing', 'excepting', 'turning'];
const CUES_WITH_POINTER = [...CUES, 'thatOne'];
const NEUTRAL = ['besideWish', 'timeFiller', 'turning', 'courtesy'];
const FURTHEST_LEAD = 6;
const FURTHEST_TRAIL = 2;
const LONGEST_SHORT_THOUGHT = 12;
const MOST_IDLE_WORDS = 2;

// "Ordeño", "cerramos": the patient telling what they do at that time.
const FIRST_PERSON = /^.{3,}(?<![aei]n?d|it)(o|amos|emos|imos)$/;

// A lone "no" refuses only the time that it touches.
const isLoneNo = ({ start, end }, tokens) => end - start === 1 && tokens[start].word === 'no';

/** The stretch of words around a run that makes one thought. */
function thoughtAround({ start, end }, tokens) {
	let [from, to] = [start, end];
	while (!opensThought(tokens, from)) from--;
	while (to < tokens.length && !opensThought(tokens, to)) to++;
	return { from, to };
}

function canLead(cue, { start }, tokens, { moves }) {
	if (isLoneNo(cue, tokens)) return consistsOf(['timeFiller'], tokens.slice(cue.end, start));
	const isPointer =
		cue.list === 'thatOne' || (cue.list === 'existing' && tokens[cue.end - 1].word === 'de');
	if (!isPointer) return start - cue.end <= FURTHEST_LEAD;
	// "La de mi papá del martes" reaches past other words only in a move, and never to its goal.
	const isGoal = tokens.slice(cue.end, start + 1).some(({ word }) => word === 'al');
	return start === cue.end || (moves && !isGoal && start - cue.end <= FURTHEST_LEAD);
}

function canTrail(cue, { end }, tokens) {
	return cue.start - end <= (isLoneNo(cue, tokens) ? 0 : FURTHEST_TRAIL);
}

function emphasisOf({ lead, trail, before, after, thought }) {
	const isLed = lead?.list === 'wanting';
	if (isLed || has('correction', before.slice(-3))) return EMPHASIS.asked;
	if (opensWith('occupied', after)) return EMPHASIS.passing;
	const isNearRequest = has('wanting', thought);
	const isTrailed = trail?.list === 'wanting' && thought.length <= LONGEST_SHORT_THOUGHT;
	const isStressed = opensWith('affirming', after) || opensWith('preferring', after);
	const idle = uncovered(NEUTRAL, thought);
	if (!idle.length || isTrailed || isStressed || (lead?.list === 'turning' && isNearRequest))
		return EMPHASIS.asked;
	if (isNearRequest || thought[0].clause.asks) return EMPHASIS.possible;
	const tellsSomething =
		idle.length > MOST_IDLE_WORDS ||
		has('negator', thought) ||
		idle.some(({ word }) => FIRST_PERSON.test(word));
	return tellsSomething ? EMPHASIS.passing : EMPHASIS.possible;
}

/**
 * Gives each run the cue that leads it ("no puedo el martes"), the one that trails it ("el martes
 * no puedo"), the words after it, and how plainly it is asked for.
 */
export function withSurroundings(runs, message, situation) {
	const tokens = hide(
		message,
		runs.flatMap(({ mentions }) => mentions),
		'<time>',
	);
	// With slots in view, "la del martes" is one of them and not the patient's appointment.
	const cues = scan(situation.isChoosing ? CUES : CUES_WITH_POINTER, tokens);
	return runs.map((run, index) => {
		const { from, to } = thoughtAround(run, tokens);
		const previousEnd = runs[index - 1]?.end ?? run.start;
		const floor = index ? Math.max(from, previousEnd) : from;
		const ceiling = Math.min(to, runs[index + 1]?.start ?? to);
		const nearest = cues.findLast(({ end }) => end > floor && end <= run.start);
		const next = cues.find(({ start }) => start >= run.end && start < ceiling);
		const lead = nearest && canLead(nearest, run, tokens, situation) ? nearest : undefined;
		const trail = next && canTrail(next, run, tokens) ? next : undefined;
		const [before, after, thought] = [
			tokens.slice(previousEnd, run.start),
			tokens.slice(run.end, to),
			tokens.slice(from, to),
		];
		return {
			...run,
			lead,
			trail,
			after,
			emphasis: run.mentions[0].isRepeated
				? EMPHASIS.asked
				: emphasisOf({ lead, trail, before, after, thought }),
			isRefusedNext: ceiling === to && reach('refusalAlone', tokens, to) > to,
		};
	});
}
