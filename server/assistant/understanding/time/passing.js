import { has, opensWith } from '../text/phrases.js';
import { hasKind } from './runs.js';
import { isAlternative } from './select.js';
import { EMPHASIS } from './surroundings.js';

const isLimit = ({ bound }) => bound && bound !== 'boundUntil';

/** "O si no el jueves" is asked for as much as what it is an alternative to. */
function sharedEmphasis(run, wanted) {
	const at = wanted.indexOf(run);
	const [before, after] = [wanted[at - 1], wanted[at + 1]];
	return Math.max(
		run.emphasis,
		before && isAlternative(run.mentions[0]) ? before.emphasis : 0,
		after && isAlternative(after.mentions[0]) ? after.emphasis : 0,
	);
}

function surveyOf(runs) {
	const wanted = runs.filter(({ role }) => role === 'wanted');
	const strongestOf = (kind) =>
		Math.max(
			0,
			...wanted.filter((run) => hasKind(run, kind)).map((run) => sharedEmphasis(run, wanted)),
		);
	const asked = wanted.filter(({ emphasis }) => emphasis === EMPHASIS.asked);
	return {
		wanted,
		strongest: { day: strongestOf('day'), hour: strongestOf('hour') },
		hasRefusal: runs.some(({ role }) => role === 'refused'),
		asksOnlyWeekdays: asked
			.flatMap(({ mentions }) => mentions)
			.every((one) => one.kind === 'hour' || one.every),
	};
}

function roleOfCandidate(one, run, survey, { moves, seeksOtherDay }) {
	const { wanted, strongest, hasRefusal, asksOnlyWeekdays } = survey;
	const isPassing = run.emphasis === EMPHASIS.passing;
	const explainsRefusal = hasRefusal && isPassing && one.range && !one.bound;
	if (explainsRefusal) return 'past';
	const emphasis = sharedEmphasis(run, wanted);
	if (one.isAvailability || isLimit(one) || emphasis === Math.max(strongest.day, strongest.hour))
		return 'wanted';
	const isOutdone = emphasis < strongest[one.kind];
	if (one.kind === 'hour') return isPassing || isOutdone ? 'past' : 'wanted';
	if (seeksOtherDay && isPassing && !one.frame) return 'refused';
	if (moves && one.days === one.every) return 'past';
	if (moves) return isPassing || isOutdone ? 'old' : 'wanted';
	// "La otra semana estoy en la ciudad, ¿tiene el martes?" keeps its week.
	return !isOutdone || (one.frame && asksOnlyWeekdays) ? 'wanted' : 'past';
}

/** A time told in passing ("el martes es mi cumpleaños") yields to one that is asked for. */
export function setAsidePassing(runs, situation) {
	const survey = surveyOf(runs);
	return runs.flatMap((run) => {
		const isSingledOut = ['wanting', 'turning'].includes(run.lead?.list) || runs.length > 1;
		return run.mentions.map((one) => ({
			...one,
			role: run.role === 'wanted' ? roleOfCandidate(one, run, survey, situation) : run.role,
			run: run.start,
			isRequested: run.emphasis === EMPHASIS.asked && isSingledOut,
		}));
	});
}

/** "El martes, no, perdón, el miércoles": a correction withdraws what it replaces. */
export function withdrawCorrected(mentions, tokens) {
	if (has('fallingBack', tokens)) return mentions;
	return mentions.map((one, index) => {
		const isCorrection = (other, at) =>
			at > index &&
			other.kind === one.kind &&
			!(one.frame && other.every) &&
			!(one.range && other.clock) &&
			other.role === 'wanted' &&
			(has('correction', tokens.slice(mentions[at - 1].end, other.start)) ||
				opensWith('preferring', tokens.slice(other.end)) ||
				other.isRepeated);
		const isWithdrawn = one.role === 'wanted' && !one.isAvailability && mentions.some(isCorrection);
		return isWithdrawn ? { ...one, role: 'past' } : one;
	});
}
