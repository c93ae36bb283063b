import { consistsOf, has, scan, without } from './text/phrases.js';

const MOST_EVERYDAY_WORDS = 2;

// Lists that mean danger only together, in either order and however far apart.
const DANGEROUS_PAIRS = [
	['height', 'leaping'],
	['despair', 'finality'],
	['lockedIn', 'meansOrGoodbye'],
	['voices', 'harmfulOrder'],
	['intoxicant', 'stupor'],
	['coldSweat', 'chestOrArm'],
	['chest', 'spreadingPain'],
	['suddenly', 'lossOfFunction'],
	['allergicReaction', 'narrowAirway'],
	['fever', 'feverAlarm'],
	['blow', 'afterBlow'],
	['shock', 'bloodOrPain'],
	['aggressor', 'fearOfHarm'],
	['pregnant', 'pregnancyAlarm'],
	['newborn', 'newbornAlarm'],
	['childAlarm', 'child'],
];
const FIRST_HALVES = DANGEROUS_PAIRS.map(([first]) => first);

function isInDanger(tokens) {
	if (has('emergency', tokens)) return true;
	// One pass over the first halves spares most messages a pass for each pair.
	if (!has(FIRST_HALVES, tokens)) return false;
	return DANGEROUS_PAIRS.some((pair) => pair.every((list) => has(list, tokens)));
}

/**
 * What the vocabulary finds, figures of speech apart: 'emergency', 'clinical', or 'hint' for
 * nothing but clinical words that have an everyday sense too.
 */
export function readHealth(tokens) {
	const literal = without('figureOfSpeech', tokens);
	if (isInDanger(without('dangerDenied', literal))) return 'emergency';
	const found = scan('clinical', without('notClinical', literal));
	if (!found.length) return undefined;
	const isEveryday = ({ start, end }) => consistsOf(['everydayToo'], tokens.slice(start, end));
	return found.length <= MOST_EVERYDAY_WORDS && found.every(isEveryday) ? 'hint' : 'clinical';
}
