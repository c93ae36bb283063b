import { has, without } from './text/phrases.js';

/** 'emergency' or 'clinical' when the vocabulary finds either, figures of speech apart. */
export function readHealth(tokens) {
	const literal = without('figureOfSpeech', tokens);
	if (has('emergency', without('dangerDenied', literal))) return 'emergency';
	return has('clinical', without('notClinical', literal)) ? 'clinical' : undefined;
}
