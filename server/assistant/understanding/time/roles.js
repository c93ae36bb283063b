import { find, has, opensWith } from '../text/phrases.js';
import { isAlternative } from './links.js';
import { runsOf } from './runs.js';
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

export const withRole = (mentions, ...roles) => mentions.filter(({ role }) => roles.includes(role));

const isLimit = ({ bound }) => bound && bound !== 'boundUntil';
const hasKind = (run, kind) => run.mentions.some((one) => one.kind === kind);
const sharesKind = (run, other) => run.mentions.some(({ kind }) => hasKind(other, kind));

/** A cue between two runs belongs to the first, unless the first has a verb of its own. */
function roleOf(run, previous, next) {
	if (opensWith('goneBy', run.after)) return { role: 'past' };
	if (opensWith('whenBooked', run.after)) return { role: 'old' };
	if (
		run.mentions[0].isAvailability ||
		(run.mentions[0].isRepeated && !ROLE_OF_TRAIL[run.trail?.list])
	)
		return { role: 'wanted' };
	const isLeadTaken = run.lead && run.lead === previous?.spent;
	const isAffirmed = opensWith('affirming', run.after);
	// "Mañana no llego a las 4" refuses one time, given in two parts.
	const completes =
		isLeadTaken &&
		!isAffirmed &&
		!run.trail &&
		run.start - run.lead.end <= 1 &&
		!sharesKind(run, previous) &&
		hasKind(run, 'hour');
	if (completes && !run.mentions[0].bound) return { role: previous.role, start: previous.start };
	const isNewByNature = run.mentions[0].shift || run.mentions[0].direction;
	const led =
		isLeadTaken || (isNewByNature && run.lead?.list !== 'refusing')
			? undefined
			: ROLE_OF_LEAD[run.lead?.list];
	const trailed = ROLE_OF_TRAIL[run.trail?.list];
	const leadsNext = run.trail && next?.lead === run.trail && next.start - run.trail.end <= 1;
	if (led)
		return { role: led, spent: opensWith('affirming', next?.after ?? []) ? run.trail : undefined };
	if (run.lead?.list === 'wanting' && run.trail?.start > run.end + 1) return { role: 'wanted' };
	if (run.isRefusedNext && run.lead?.list !== 'wanting') return { role: 'refused' };
	const hasOwnVerb = run.lead?.list === 'wanting' && run.trail?.end - run.trail?.start > 1;
	if (
		!trailed ||
		(hasOwnVerb && leadsNext && sharesKind(run, next) && !opensWith('affirming', next.after))
	)
		return { role: 'wanted' };
	return { role: trailed, spent: run.trail };
}

/** In a move, "del jueves al lunes" is the old time and the new, not a range. */
function splitAtDestination(run, tokens) {
	const { mentions } = run;
	const at = mentions.findIndex(
		(one, index) =>
			one.link !== 'or' &&
			mentions.slice(0, index).some(({ kind }) => kind === one.kind) &&
			has('towards', tokens.slice(mentions[index - 1].end, one.start + 1)),
	);
	if (at < 0) return undefined;
	const destination = [{ ...mentions[at], link: undefined }, ...mentions.slice(at + 1)];
	return [
		{ ...run, mentions: mentions.slice(0, at), role: 'old' },
		{ ...run, mentions: destination, role: 'wanted', emphasis: EMPHASIS.asked },
	];
}

function settleMove(runs, tokens) {
	const verb = find('moving', tokens).at(-1);
	const isNew = (run) => run.role === 'wanted' && run.emphasis > EMPHASIS.passing;
	return runs.flatMap((run, index) => {
		if (run.role !== 'wanted' && run.role !== 'old') return run;
		const later = runs.slice(index + 1).filter(isNew);
		const opening = tokens.slice(Math.max(0, run.start - 2), run.start + 1);
		const isOrigin =
			run.role === 'old' ||
			(!runs.slice(0, index).some(({ role }) => role !== 'past') && has('movedFrom', opening));
		if (isOrigin)
			return splitAtDestination(run, tokens) ?? (later.length ? { ...run, role: 'old' } : run);
		const isReplaced = later.some(
			(other) => verb && run.end <= verb.start && other.start >= verb.end && sharesKind(run, other),
		);
		return isReplaced ? { ...run, role: 'old' } : run;
	});
}

/** "El martes, no, perdón, el miércoles": a correction withdraws what it replaces. */
function withdrawCorrected(mentions, tokens) {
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

/** A time told in passing ("el martes es mi cumpleaños") yields to one that is asked for. */
function setAsidePassing(runs, { moves, seeksOtherDay }) {
	const wanted = runs.filter(({ role }) => role === 'wanted');
	// "O si no el jueves" is asked for as much as what it is an alternative to.
	const emphasisOf = (run) => {
		const at = wanted.indexOf(run);
		const partners = [
			isAlternative(run.mentions[0]) && wanted[at - 1],
			wanted[at + 1] && isAlternative(wanted[at + 1].mentions[0]) && wanted[at + 1],
		];
		return Math.max(run.emphasis, ...partners.filter(Boolean).map(({ emphasis }) => emphasis));
	};
	const strongest = (kinds) =>
		Math.max(
			0,
			...wanted.filter((run) => kinds.some((kind) => hasKind(run, kind))).map(emphasisOf),
		);
	const namesOnlyWeekdays = wanted.every(
		(run) =>
			run.emphasis < EMPHASIS.asked ||
			run.mentions.every((one) => one.kind === 'hour' || one.every),
	);

	const hasRefusal = runs.some(({ role }) => role === 'refused');

	function roleIn(run, one) {
		const explainsRefusal =
			hasRefusal &&
			run.role === 'wanted' &&
			one.range &&
			!one.bound &&
			run.emphasis === EMPHASIS.passing;
		if (explainsRefusal) return 'past';
		if (
			run.role !== 'wanted' ||
			one.isAvailability ||
			isLimit(one) ||
			emphasisOf(run) === strongest(['day', 'hour'])
		)
			return run.role;
		const isOutdone = emphasisOf(run) < strongest([one.kind]);
		if (one.kind === 'hour')
			return run.emphasis > EMPHASIS.passing && !isOutdone ? 'wanted' : 'past';
		if (seeksOtherDay && !one.frame && run.emphasis === EMPHASIS.passing) return 'refused';
		if (moves) return isOutdone || run.emphasis === EMPHASIS.passing ? 'old' : 'wanted';
		return !isOutdone || (one.frame && namesOnlyWeekdays) ? 'wanted' : 'past';
	}

	return runs.flatMap((run) =>
		run.mentions.map((one) => ({
			...one,
			role: roleIn(run, one),
			run: run.start,
			isRequested:
				run.emphasis === EMPHASIS.asked &&
				(run.lead?.list === 'wanting' || run.lead?.list === 'turning' || runs.length > 1),
		})),
	);
}

/** "Recorrer la de mañana a las 6": with no other new time, the hour is the new one. */
function promoteNewHour(mentions) {
	const [day, hour] = mentions.slice(-2);
	const isDayThenHour = day?.kind === 'day' && hour?.kind === 'hour' && day.run === hour.run;
	const isOnlyCandidate =
		isDayThenHour &&
		hour.role === 'old' &&
		!mentions.some(({ isRequested, role }) => isRequested && role === 'wanted');
	if (!isOnlyCandidate) return mentions;
	const before = mentions
		.slice(0, -1)
		.map((one) => (one.role === 'wanted' ? { ...one, role: 'past' } : one));
	return [...before, { ...hour, role: 'wanted' }];
}

/**
 * Marks each mention as `wanted`, `refused`, `old` (the existing appointment) or `past` (gone by,
 * withdrawn or told in passing).
 */
export function assignRoles(mentions, tokens, { moves, isChoosing }) {
	const runs = [];
	withSurroundings(runsOf(mentions, tokens), tokens, { moves, isChoosing }).forEach(
		(run, index, all) => {
			runs.push({ ...run, ...roleOf(run, runs.at(-1), all[index + 1]) });
		},
	);
	const isMove = moves || runs.some(({ role }) => role === 'old');
	const settled = isMove ? settleMove(runs, tokens) : runs;
	const standing = withdrawCorrected(
		setAsidePassing(settled, { moves, seeksOtherDay: has('anyOtherDay', tokens) }),
		tokens,
	);
	return moves ? promoteNewHour(standing) : standing;
}
