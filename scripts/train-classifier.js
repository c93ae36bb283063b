// Trains the classifier behind the message reader on everything under corpus/.
// The same corpus and vocabulary always give the same model.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { MODEL_FILE, WEIGHT_STEP } from '#server/assistant/understanding/classifier/classifier';
import {
	BUCKETS,
	CLASSES,
	featuresOf,
	HEALTH_CLASSES,
	probabilitiesOf,
	wordsOf,
} from '#server/assistant/understanding/classifier/features';
import { tokenize } from '#server/assistant/understanding/text/tokens';

const EPOCHS = 25;
const LEARNING_RATE = 0.4;
const FIRST_SQUARED_GRADIENT = 0.05;
const SHARE_OF_FEATURES_DROPPED = 0.4;
const SHARE_OF_KINDS_DROPPED = 0.5;
const SHARE_JOINED = { health: 0.1, routine: 0.4 };
const SHARE_CUT = 0.3;
const SHARE_OF_WORDS_DROPPED = 0.08;

function linesIn(folder) {
	const url = new URL(`../corpus/${folder}/`, import.meta.url);
	return readdirSync(url)
		.sort()
		.flatMap((file) => readFileSync(new URL(file, url), 'utf8').split('\n'))
		.filter(Boolean);
}

function readExamples() {
	const written = linesIn('training').map((line) => line.split('\t'));
	const labelled = linesIn('batches')
		.map((line) => JSON.parse(line))
		.map(({ intent, text }) => [intent, text]);
	return [...written, ...labelled].map(([intent, text]) => ({
		intent: CLASSES.includes(intent) ? intent : 'answer',
		words: wordsOf(tokenize(text)),
	}));
}

// Park and Miller's generator, since Math.random cannot be seeded.
let seed = 1;
const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
const pick = (items) => items[Math.floor(random() * items.length)];

/**
 * Thins, cuts and joins examples. A health message stays one whatever is written beside it, while
 * two routine messages together are half of each.
 */
function varied({ intent, words }, routine) {
	const kept = words.filter(() => words.length < 5 || random() > SHARE_OF_WORDS_DROPPED);
	const isHealth = HEALTH_CLASSES.includes(intent);
	if (random() < SHARE_JOINED[isHealth ? 'health' : 'routine']) {
		const other = pick(routine);
		const joined = random() < 0.5 ? [...other.words, ...kept] : [...kept, ...other.words];
		return { words: joined, intents: isHealth ? [intent] : [intent, other.intent] };
	}
	if (isHealth || kept.length <= 6 || random() > SHARE_CUT)
		return { words: kept, intents: [intent] };
	const start = Math.floor(random() * (kept.length - 3));
	return { words: kept.slice(start, start + 3 + random() * 5), intents: [intent] };
}

/** With features missing at random, no verdict can rest on one word or on the vocabulary alone. */
function thinnedFeatures(words) {
	const features = featuresOf(
		words.map((word) => (random() < SHARE_OF_KINDS_DROPPED ? { sound: word.sound } : word)),
	);
	for (const [bucket, value] of features) {
		if (random() < SHARE_OF_FEATURES_DROPPED) features.delete(bucket);
		else features.set(bucket, value / (1 - SHARE_OF_FEATURES_DROPPED));
	}
	return features;
}

/** Stochastic gradient descent with AdaGrad, one step size for each bucket. */
function train(examples) {
	const routine = examples.filter(({ intent }) => !HEALTH_CLASSES.includes(intent));
	const weights = new Float32Array(BUCKETS * CLASSES.length);
	const squaredGradients = new Float32Array(BUCKETS).fill(FIRST_SQUARED_GRADIENT);
	for (let step = 0; step < EPOCHS * examples.length; step++) {
		const { words, intents } = varied(pick(examples), routine);
		const features = thinnedFeatures(words);
		const errors = probabilitiesOf(features, weights);
		for (const intent of intents) errors[CLASSES.indexOf(intent)] -= 1 / intents.length;
		const squaredError = errors.reduce((sum, error) => sum + error * error, 0);
		for (const [bucket, value] of features) {
			squaredGradients[bucket] += squaredError * value * value;
			const rate = LEARNING_RATE / Math.sqrt(squaredGradients[bucket]);
			const row = bucket * CLASSES.length;
			for (let at = 0; at < errors.length; at++) weights[row + at] -= rate * errors[at] * value;
		}
	}
	return weights;
}

const examples = readExamples();
const toByte = (weight) => Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_STEP)));
writeFileSync(MODEL_FILE, gzipSync(Int8Array.from(train(examples), toByte), { level: 9 }));
console.log(`Trained on ${examples.length} examples.`);
