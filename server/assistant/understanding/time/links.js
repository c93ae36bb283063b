import { consistsOf, has, reach } from '../text/phrases.js';

// "Salgo a las 6" and "entro a las 2" state when the patient is free, whatever surrounds them.
const AVAILABILITY = { freeFrom: 'boundFrom', busyFrom: 'boundBefore' };
const BOUNDS = [
	...Object.keys(AVAILABILITY),
	'boundFrom',
	'boundAfter',
	'boundBefore',
	'boundBy',
	'boundUntil',
];
const TRAILING_BOUNDS = { onwards: 'boundFrom', atTheLatest: 'boundBy' };
const LONGEST_BOUND = 8;

function leadingBound(one, floor, tokens) {
	for (let start = Math.max(floor, one.start - LONGEST_BOUND); start < one.start; start++) {
		const list = BOUNDS.find((name) => reach(name, tokens, start) >= one.start);
		if (!list) continue;
		if (!AVAILABILITY[list]) return { start, bound: list };
		// "Salgo el viernes" is a departure, while "regreso el viernes" is a limit.
		const isLimit =
			one.kind === 'day'
				? has('returning', tokens.slice(start, one.start))
				: Boolean(one.clock || one.edge);
		return isLimit ? { start, bound: AVAILABILITY[list], isAvailability: true } : undefined;
	}
}

function trailingBound(one, tokens) {
	for (const [list, bound] of Object.entries(TRAILING_BOUNDS)) {
		const end = reach(list, tokens, one.end);
		if (end > one.end) return { end, bound };
	}
}

/** "De 4 a 6" and "lunes a viernes" are ranges; "en la tarde a las 5" is not. */
function isRange(previous, one, tokens) {
	const joint = tokens[previous.end];
	const opening = tokens.slice(Math.max(0, previous.start - 2), previous.start + 1);
	if (previous.kind !== one.kind || joint.opensClause) return false;
	if (joint.word === 'y') return has('between', opening);
	if (!['a', 'al', 'hasta'].includes(joint.word)) return false;
	const isDash = !joint.typed;
	if (one.kind === 'day' || isDash || joint.word === 'hasta') return true;
	const opensRange = has('rangeOpening', opening) || tokens[previous.start].word !== 'a';
	return Boolean(previous.clock || previous.edge) && opensRange;
}

function linkBetween(previous, one, tokens) {
	const between = tokens.slice(previous.end, one.start);
	if (!consistsOf(['timeFiller'], between)) return has('orElse', between) ? 'orElse' : undefined;
	if (isRange(previous, one, tokens)) return 'range';
	return has('alternative', between) ? 'or' : 'and';
}

/** Gives each mention its bound ("antes de", "en adelante") and its link to the one before. */
export function linkMentions(found, tokens) {
	const mentions = [];
	for (const mention of found) {
		const previous = mentions.at(-1);
		if (previous?.end > mention.start) continue;
		// Dictating, people repeat the day that they settle on: "el lunes, no, el martes, el martes".
		const isRepeat =
			previous?.end === mention.start &&
			mention.weekday !== undefined &&
			previous.weekday === mention.weekday;
		if (isRepeat) {
			Object.assign(previous, { end: mention.end, isRepeated: true });
			continue;
		}
		const one = {
			...mention,
			...(leadingBound(mention, previous?.end ?? 0, tokens) ?? trailingBound(mention, tokens)),
		};
		const link = previous && linkBetween(previous, one, tokens);
		mentions.push({ ...one, link, followsOr: link === 'or' && tokens[previous.end].word === 'o' });
	}
	return mentions;
}
