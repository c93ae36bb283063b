import { consistsOf, has, scan, without } from './text/phrases.js';

const MOST_EVERYDAY_WORDS = 2;

/**
 * What the vocabulary finds, figures of speech apart: 'emergency', 'clinical', or 'hint' for
 * nothing but clinical words that have an everyday sense too.
 */
export function readHealth(tokens) {
	const literal = without('figureOfSpeech', tokens);
	if (has('emergency', without('dangerDenied', literal))) return 'emergency';
	const found = scan('clinical', without('notClinical', literal));
	if (!found.length) return undefined;
	const isEveryday = ({ start, end }) => consistsOf(['everydayToo'], tokens.slice(start, end));
	return found.length <= MOST_EVERYDAY_WORDS && found.every(isEveryday) ? 'hint' : 'clinical';
}
