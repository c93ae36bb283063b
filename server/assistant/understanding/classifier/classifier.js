import { readFileSync } from 'node:fs';
import { once } from '../text/once.js';
import { CLASSES, featuresOf, probabilitiesOf } from './features.js';

export const MODEL_FILE = new URL('./model.bin', import.meta.url);

// The model file is one signed byte for each weight, in these steps.
export const WEIGHT_STEP = 1 / 12;

const weights = once(() => new Int8Array(readFileSync(MODEL_FILE)));

/** How likely each class is for these words, as `{ emergency: 0.01, clinical: 0.93, … }`. */
export function classify(words) {
	const probabilities = probabilitiesOf(featuresOf(words), weights(), WEIGHT_STEP);
	return Object.fromEntries(CLASSES.map((name, at) => [name, probabilities[at]]));
}
