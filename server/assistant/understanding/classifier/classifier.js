import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { once } from '../text/once.js';
import { CLASSES, featuresOf, probabilitiesOf, wordsOf } from './features.js';

export const MODEL_FILE = new URL('./model.bin', import.meta.url);

// The model file holds one signed byte for each weight, in these steps, gzipped.
export const WEIGHT_STEP = 1 / 8;

const weights = once(() => new Int8Array(gunzipSync(readFileSync(MODEL_FILE))));

/** How likely each class is for these tokens, as `{ emergency: 0.01, clinical: 0.93, … }`. */
export function classify(tokens) {
	const probabilities = probabilitiesOf(featuresOf(wordsOf(tokens)), weights(), WEIGHT_STEP);
	return Object.fromEntries(CLASSES.map((name, at) => [name, probabilities[at]]));
}
