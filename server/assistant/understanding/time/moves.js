import { has, scan } from '../text/phrases.js';
import { sharesKind } from './runs.js';
import { EMPHASIS } from './surroundings.js';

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

/** Finds the time being left where no cue marked it as such. */
export function settleMove(runs, tokens) {
	const verb = scan('moving', tokens).at(-1);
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
		const isHabit = run.mentions.some((one) => one.every && one.days === one.every);
		return isReplaced && !isHabit ? { ...run, role: 'old' } : run;
	});
}

/** "Recorrer la de mañana a las 6": with no other new time, the hour is the new one. */
export function promoteNewHour(mentions) {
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
