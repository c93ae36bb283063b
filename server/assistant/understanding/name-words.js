import { once } from './text/once.js';
import { isKnown, soundOf } from './text/spelling.js';
import { phrasesOf, wordSetOf } from './text/vocabulary.js';

const LONGEST_INITIALS = 4;

const nameSounds = once(() => new Set(phrasesOf('personName').map(soundOf)));

export const isListedName = ({ typed }) => nameSounds().has(soundOf(typed));
export const isParticle = ({ typed }) => wordSetOf('nameParticle').has(typed);
export const isCapitalised = ({ source }) => /^\p{Lu}(\p{Ll}|['’])/u.test(source);
const isGibberish = ({ typed }) =>
	!/[aeiouy]/.test(typed) || /[^aeiouy]{6}|asd|sdf|qwe|(..)\1\1/.test(typed);

/** True for a word that we know only as a name, or do not know at all, even by its sound. */
export function looksLikeName(token) {
	if (isListedName(token)) return true;
	const { typed, word } = token;
	const isOurs = isKnown(typed) || (soundOf(typed) === soundOf(word) && isKnown(word));
	return typed.length > 1 && !isOurs && !isGibberish(token);
}

/** "Ma.", "J." and a last initial. */
export function isInitial(tokens, at) {
	const { typed, source, isDotted } = tokens[at];
	return (
		(isDotted && typed.length <= LONGEST_INITIALS) || (/^\p{Lu}$/u.test(source) && !tokens[at + 1])
	);
}

/** Where a common given name, and the unknown words after it, stand anywhere in a message. */
export function findPersonNames(tokens) {
	const spans = [];
	tokens.forEach((token, at) => {
		if (!token.typed) return;
		const continues = spans.at(-1)?.end === at && !token.opensClause;
		const isName = isListedName(token)
			? continues || !isKnown(token.typed)
			: continues && isCapitalised(token) && looksLikeName(token);
		if (isName) spans.push({ start: at, end: at + 1 });
	});
	return spans;
}
