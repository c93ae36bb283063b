import { once } from './text/once.js';
import { find, has, reach, scan } from './text/phrases.js';
import { isKnown, soundOf } from './text/spelling.js';
import { entriesOf } from './text/vocabulary.js';

const MOST_WORDS = 8;

const listed = once(() => ({
	names: new Set(entriesOf('personName').map(soundOf)),
	particles: new Set(entriesOf('nameParticle')),
}));

const isListedName = ({ typed }) => listed().names.has(soundOf(typed));
const isParticle = ({ typed }) => listed().particles.has(typed);
const isGibberish = ({ typed }) =>
	!/[aeiouy]/.test(typed) || /[^aeiouy]{6}|asd|sdf|qwe|(..)\1\1/.test(typed);

/** True for a word that we know only as a name, or do not know at all, even respelled. */
function looksLikeName(token) {
	if (isListedName(token)) return true;
	const isOurs =
		isKnown(token.typed) || (soundOf(token.typed) === soundOf(token.word) && isKnown(token.word));
	return token.typed.length > 1 && !isOurs && !isGibberish(token);
}

function nameFrom(start, tokens, text, { isSure }) {
	const isCapitalised = ({ from, to }) => /^\p{Lu}\p{Ll}/u.test(text.slice(from, to));
	const continues = (token, at) => {
		if (!token?.typed || (at > start && token.opensClause)) return false;
		if (
			isParticle(token) ||
			(text[token.to] === '.' && token.typed.length <= 2 && !has('neverInName', [token]))
		)
			return true;
		if (
			isListedName(token) ||
			(at > start && /^\p{Lu}$/u.test(text.slice(token.from, token.to)) && !tokens[at + 1])
		)
			return true;
		if (reach('neverInName', tokens, at) > at) return false;
		return looksLikeName(token) || isCapitalised(token) || (isSure && !has('clinical', [token]));
	};
	let end = start;
	while (continues(tokens[end], end)) end++;
	while (end > start && isParticle(tokens[end - 1])) end--;
	const words = tokens.slice(start, end);
	if (!words.length || words.length > MOST_WORDS || isParticle(words[0])) return undefined;
	const isTitled =
		words.length > 1 && words.every((word) => isParticle(word) || isCapitalised(word));
	const isAbbreviated = words.length > 1 && words[0].typed.length <= 3 && looksLikeName(words[1]);
	const opens = isSure
		? looksLikeName(words[0]) || isTitled || isAbbreviated
		: isListedName(words[0]) || (words.some(looksLikeName) && isCapitalised(words[0]));
	if (!opens || (words.length === 1 && has('timeWordName', words))) return undefined;
	return { start, end, name: text.slice(words[0].from, words.at(-1).to) };
}

function skipCourtesy(tokens, from) {
	let at = from;
	for (let end = reach('beforeName', tokens, at); end > at; end = reach('beforeName', tokens, at))
		at = end;
	return at;
}

/** A person's name as typed, with its place among the tokens, where the message gives one. */
export function readName(tokens, text, expecting) {
	const isAsked = expecting === 'name';
	const introduced = scan(['nameIntroduction', 'selfIntroduction'], tokens).slice(0, 4);
	for (const { list, end } of introduced.toSorted((a, b) => a.list.localeCompare(b.list))) {
		const start = Math.max(end, reach('personalTitle', tokens, end));
		const found = nameFrom(start, tokens, text, { isSure: isAsked || list === 'nameIntroduction' });
		if (found) return found;
	}
	if (!isAsked && expecting !== 'consent') return undefined;
	const starts = isAsked
		? tokens.flatMap((token, at) => (token.opensClause && !token.clause.asks ? [at] : []))
		: find('agreeing', tokens).map(({ end }) => end);
	for (const start of starts.slice(0, 4)) {
		const found = nameFrom(skipCourtesy(tokens, start), tokens, text, { isSure: isAsked });
		const endsClause = found && (tokens[found.end]?.opensClause ?? true);
		if (found && (endsClause || isListedName(tokens[found.start]) || found.end - found.start > 1))
			return found;
	}
	return undefined;
}
