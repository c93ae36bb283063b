import { has, opensWith } from '../text/phrases.js';
import { promoteNewHour, settleMove } from './moves.js';
import { setAsidePassing, withdrawCorrected } from './passing.js';
import { hasKind, runsOf, sharesKind } from './runs.js';
import { EMPHASIS, withSurroundings } from './surroundings.js';

const ROLE_OF_LEAD = {
	refusing: 'refused',
	excepting: 'refused',
	replacing: 'old',
	existing: 'old',
	thatOne: 'old',
	bygone: 'past',
};
const ROLE_OF_TRAIL = { refusing: 'refused', existing: 'old', bygone: 'past' };
const WANTED = { role: 'wanted' };

const isAffirmed = (run) => Boolean(run) && opensWith('affirming', run.after);

function byOwnWords({ mentions: [first], after, trail }) {
	if (opensWith('goneBy', after)) return { role: 'past' };
	if (opensWith('whenBooked', after)) return { role: 'old' };
	const isInsisted = first.isRepeated && !ROLE_OF_TRAIL[trail?.list];
	return first.isAvailability || isInsisted ? WANTED : undefined;
}

/** "Mañana no llego a las 4" refuses one time, given in two parts around its verb. */
function asSecondHalf(run, previous) {
	const addsHour = hasKind(run, 'hour') && !sharesKind(run, previous) && !run.mentions[0].bound;
	const followsVerb = run.start - run.lead.end <= 1 && !run.trail && !isAffirmed(run);
	return addsHour && followsVerb ? { role: previous.role, start: previous.start } : undefined;
}

function byLead({ lead, trail, mentions: [first] }, next) {
	const isNewByNature = (first.shift || first.direction) && lead?.list !== 'refusing';
	const role = isNewByNature ? undefined : ROLE_OF_LEAD[lead?.list];
	return role && { role, spent: isAffirmed(next) ? trail : undefined };
}

/** A cue between two runs belongs to the first, unless the first has a verb of its own. */
function byTrail(run, next) {
	const { trail } = run;
	const role = ROLE_OF_TRAIL[trail?.list];
	if (run.lead?.list !== 'wanting') {
		if (run.isRefusedNext) return { role: 'refused' };
		return role && { role, spent: trail };
	}
	if (!role || trail.start > run.end + 1) return undefined;
	const leadsNext = next?.lead === trail && next.start - trail.end <= 1 && sharesKind(run, next);
	const isWholeVerb = trail.end - trail.start > 1;
	return leadsNext && isWholeVerb && !isAffirmed(next) ? undefined : { role, spent: trail };
}

function roleOf(run, previous, next) {
	const isLeadSpent = run.lead !== undefined && run.lead === previous?.spent;
	return (
		byOwnWords(run) ??
		(isLeadSpent ? asSecondHalf(run, previous) : byLead(run, next)) ??
		byTrail(run, next) ??
		WANTED
	);
}

/** In "me equivoqué, era a las 5" the past tense gives the time that was meant. */
function withMistakeMended(runs, tokens) {
	const last = runs.at(-1);
	const isMeant =
		tokens[last?.lead?.start]?.word === 'era' && has('owningMistake', tokens.slice(0, last.start));
	return isMeant ? [...runs.slice(0, -1), { ...last, ...WANTED, emphasis: EMPHASIS.asked }] : runs;
}

/**
 * Marks each mention as `wanted`, `refused`, `old` (the existing appointment) or `past` (gone by,
 * withdrawn or told in passing).
 */
export function assignRoles(mentions, tokens, { moves, isChoosing }) {
	const plain = withSurroundings(runsOf(mentions, tokens), tokens, { moves, isChoosing });
	const cued = [];
	plain.forEach((run, index) =>
		cued.push({ ...run, ...roleOf(run, cued.at(-1), plain[index + 1]) }),
	);
	const runs = withMistakeMended(cued, tokens);
	const isMove = moves || runs.some(({ role }) => role === 'old');
	const settled = isMove ? settleMove(runs, tokens) : runs;
	const meant = setAsidePassing(settled, { moves, seeksOtherDay: has('anyOtherDay', tokens) });
	const standing = withdrawCorrected(meant, tokens);
	return moves ? promoteNewHour(standing) : standing;
}
