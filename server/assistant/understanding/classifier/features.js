import { finderOf } from '../text/matcher.js';
import { soundOf } from '../text/spelling.js';

export const BUCKETS = 2 ** 17;
export const HEALTH_CLASSES = ['emergency', 'clinical'];
export const CLASSES = [
	...HEALTH_CLASSES,
	'opt_out',
	'data_rights',
	'complaint',
	'human',
	'reschedule',
	'cancel',
	'confirm',
	'my_appointment',
	'book',
	'practice_info',
	'thanks',
	'greeting',
	'other',
	'answer',
];

// Knowing that a word is a drug or a weekday carries over to drugs and weekdays never seen.
const KINDS = [
	'symptom',
	'condition',
	'drug',
	'medication',
	'study',
	'bodyPart',
	'ambiguousBodyPart',
	'mood',
	'nutrition',
	'rehabilitation',
	'askingAdvice',
	'womensHealth',
	'dentalTrouble',
	'weekday',
	'visit',
	'cancelVerb',
	'moveVerb',
	'bookVerb',
	'month',
	'opening',
	'poison',
	'firearm',
	'blade',
	'rope',
	'breathe',
	'technicalTerm',
];

const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const SHORTEST_GRAM = 3;
const LONGEST_GRAM = 5;
const KIND_WEIGHT = 0.4;
const WORD_WEIGHT = 0.25;
const GRAM_WEIGHT = 0.1;
const USUAL_LENGTH = 8;
const SHORTEST_LENGTH = 5;
const LENGTH_POWER = 0.35;

const mix = (hash, code) => Math.imul(hash ^ code, FNV_PRIME);

function hashOf(text) {
	let hash = FNV_OFFSET;
	for (let at = 0; at < text.length; at++) hash = mix(hash, text.charCodeAt(at));
	return hash;
}

/** Each token's sound, with the vocabulary list that it belongs to. Hidden tokens are left out. */
export function wordsOf(tokens) {
	const kindAt = finderOf(KINDS);
	return tokens.flatMap(({ word, value, figures, forms }, at) => {
		if (!forms.length) return [];
		const sound = value !== undefined || figures ? '0' : soundOf(word);
		return { sound, kind: kindAt(tokens, at)?.list };
	});
}

/** Hashed words, kinds, word pairs and runs of letters, as a map from bucket to weight. */
export function featuresOf(words) {
	const features = new Map();
	const damping = (USUAL_LENGTH / Math.max(words.length, SHORTEST_LENGTH)) ** LENGTH_POWER;
	const add = (hash, weight) => {
		const bucket = (hash ^ (hash >>> 15)) & (BUCKETS - 1);
		features.set(bucket, Math.max(weight * damping, features.get(bucket) ?? 0));
	};
	words.forEach(({ sound, kind }, index) => {
		add(hashOf(`=${sound}`), WORD_WEIGHT);
		add(hashOf(`${words[index - 1]?.sound ?? '^'} ${sound}`), WORD_WEIGHT);
		if (index > 1) add(hashOf(`${words[index - 2].sound} _ ${sound}`), GRAM_WEIGHT);
		if (kind) add(hashOf(`#${kind}`), KIND_WEIGHT);
		const padded = `<${sound}>`;
		for (let start = 0; start + SHORTEST_GRAM <= padded.length; start++) {
			let hash = FNV_OFFSET;
			for (let size = 1; size <= LONGEST_GRAM && start + size <= padded.length; size++) {
				hash = mix(hash, padded.charCodeAt(start + size - 1));
				if (size >= SHORTEST_GRAM) add(hash, GRAM_WEIGHT);
			}
		}
	});
	return features;
}

/** Softmax regression. `weights` holds one row of classes for each bucket. */
export function probabilitiesOf(features, weights, scale = 1) {
	const scores = new Float64Array(CLASSES.length);
	features.forEach((value, bucket) => {
		const row = bucket * CLASSES.length;
		for (let at = 0; at < scores.length; at++) scores[at] += weights[row + at] * value;
	});
	const top = Math.max(...scores);
	const odds = scores.map((score) => Math.exp((score - top) * scale));
	const total = odds.reduce((sum, odd) => sum + odd);
	return odds.map((odd) => odd / total);
}
