import { idOfForm } from './forms.js';
import { once } from './once.js';
import { phrasesOf, tableOf, vocabularyForms } from './vocabulary.js';

const SHORTEST_TYPO = 4;
const SHORTEST_FREE_TYPO = 8;
const LONGEST_WORD = 24;
const SHORTEST_STEM = 4;
// Every letter that soundOf can leave in a word.
const SOUND_LETTERS = 'abcdefgijklmnoprstuxy';
const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

/** Lower case without accents. The ñ stays, since "uña" and "una" are different words. */
export function fold(text) {
	return text
		.normalize('NFKD')
		.toLowerCase()
		.replace(/n\u0303/g, 'ñ')
		.replace(/\p{M}/gu, '');
}

const SOUNDS = /ch|c(?=[ei])|qu?|gu(?=[ei])|g(?=[ei])|ll|y$|n(?=[bvp])|[cvzhñw]/g;
const SOUND_OF = {
	ch: 'c',
	q: 'k',
	qu: 'k',
	gu: 'g',
	g: 'j',
	ll: 'y',
	y: 'i',
	n: 'm',
	v: 'b',
	z: 's',
	h: '',
	ñ: 'n',
	w: 'u',
};

/** One spelling for all words that sound alike in Mexico: "sita" and "cita", "aser" and "hacer". */
export function soundOf(word) {
	return word
		.replace(SOUNDS, (letters, at) => {
			if (letters !== 'c') return SOUND_OF[letters];
			return /[ei]/.test(word[at + 1] ?? '') ? 's' : 'k';
		})
		.replace(/([^r])\1+|(r)r(?![aeiou])/g, '$1$2');
}

const dictionary = once(() => {
	const wordBySound = new Map();
	const stemBySound = new Map();
	for (const form of vocabularyForms()) {
		if (/^[*\d]/.test(form)) continue;
		const [bySound, letters] = form.endsWith('*')
			? [stemBySound, form.slice(0, -1)]
			: [wordBySound, form];
		const sound = soundOf(letters);
		if (!bySound.has(sound)) bySound.set(sound, letters);
	}
	const everydayBySound = new Map(phrasesOf('everyday').map((word) => [soundOf(word), word]));
	return { wordBySound, stemBySound, everydayBySound };
});

/** The word itself and each `stem*` and `*ending` that it fits, where the vocabulary has them. */
function knownForms(word) {
	const known = vocabularyForms();
	const forms = known.has(word) ? [word] : [];
	for (let size = 3; size <= word.length && word.length <= LONGEST_WORD; size++) {
		const stem = `${word.slice(0, size)}*`;
		const ending = `*${word.slice(-size)}`;
		if (known.has(stem)) forms.push(stem);
		if (size < word.length - 1 && known.has(ending)) forms.push(ending);
	}
	return forms;
}

// Only the vocabulary's own words are remembered, so this cannot grow without end.
const formsByWord = new Map();

/** The forms by which phrases can match a word. Every word has at least one. */
export function formsOf(word) {
	let forms = formsByWord.get(word);
	if (forms) return forms;
	const known = knownForms(word);
	forms = (known.length ? known : ['<unknown>']).map(idOfForm);
	if (known[0] === word) formsByWord.set(word, forms);
	return forms;
}

export function isKnown(word) {
	return vocabularyForms().has(word) || knownForms(word).length > 0;
}

function byStemSound(sound) {
	for (let size = sound.length; size >= SHORTEST_STEM; size--) {
		const stem = dictionary().stemBySound.get(sound.slice(0, size));
		if (stem) return stem + sound.slice(size);
	}
}

function neighboursOf(letter) {
	const row = KEYBOARD.find((keys) => keys.includes(letter)) ?? '';
	const at = row.indexOf(letter);
	return (row[at - 1] ?? '') + (row[at + 1] ?? '');
}

/** The sounds one slip of the thumb away, likeliest first. The first letter is trusted. */
function* slipsOf(word, sound) {
	for (let at = 0; at < word.length - 1; at++) {
		yield soundOf(word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2));
	}
	for (let at = 1; at <= sound.length; at++) {
		for (const letter of SOUND_LETTERS) yield sound.slice(0, at) + letter + sound.slice(at);
	}
	for (let at = 1; at < word.length; at++) {
		const [before, after] = [word.slice(0, at), word.slice(at + 1)];
		yield soundOf(before + after);
		for (const letter of neighboursOf(word[at])) yield soundOf(before + letter + after);
	}
}

function byTypo(word, sound) {
	if (word.length < SHORTEST_TYPO) return undefined;
	const { wordBySound, everydayBySound } = dictionary();
	// A short word is one slip away from too many others, so it has only a few targets.
	const targets = word.length < SHORTEST_FREE_TYPO ? everydayBySound : wordBySound;
	for (const slip of slipsOf(word, sound)) {
		// Two words that differ only at the end are forms of one verb or noun, not a slip.
		const isInflection = slip.slice(0, sound.length - 2) === sound.slice(0, -2);
		const found = (isInflection ? everydayBySound : targets).get(slip);
		if (found) return found;
	}
}

const DISGUISED = /(?<!\p{L})\p{L}+[0134]\p{L}[\p{L}0134]*/gu;
const LETTER_OF_DIGIT = { 0: 'o', 1: 'i', 3: 'e', 4: 'a' };

/** Social networks teach people to write "m0rir" and "su1cidio". The text keeps its length. */
export function undisguise(text) {
	return text.replace(DISGUISED, (word) => {
		const plain = word.replace(/\d/g, (digit) => LETTER_OF_DIGIT[digit]);
		return plain.length > SHORTEST_TYPO && isKnown(fold(plain)) ? plain : word;
	});
}

export const isShorthand = (word) => tableOf('shorthandTable').has(word);

/** The vocabulary's spelling of a folded word, as one or more words; the word itself if none. */
export function respell(word) {
	const shorthand = tableOf('shorthandTable');
	const expansion = shorthand.get(word);
	if (expansion) return expansion;
	if (word.length > LONGEST_WORD || isKnown(word)) return word;
	const sound = soundOf(word);
	return (
		shorthand.get(word.replace(/(.)\1+/g, '$1')) ??
		dictionary().wordBySound.get(sound) ??
		byStemSound(sound) ??
		byTypo(word, sound) ??
		word
	);
}
