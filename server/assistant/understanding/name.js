import { isCapitalised, isInitial, isListedName, isParticle, looksLikeName } from './name-words.js';
import { consistsOf, has, reach, scan } from './text/phrases.js';
import { formsOf, isShorthand, soundOf } from './text/spelling.js';

const MOST_WORDS = 8;
const MOST_ATTEMPTS = 4;

function canContinue(tokens, at, { isSure }) {
	const token = tokens[at];
	if (isParticle(token) || isListedName(token) || isInitial(tokens, at)) return true;
	if (['neverInName', 'emergency'].some((list) => reach(list, tokens, at) > at)) return false;
	return looksLikeName(token) || isCapitalised(token) || (isSure && !has('clinical', [token]));
}

function canOpen(words, { isSure }) {
	if (isParticle(words[0]) || (words.length === 1 && has('timeWordName', words))) return false;
	if (!isSure)
		return isListedName(words[0]) || (isCapitalised(words[0]) && words.some(looksLikeName));
	const isTitled = words.every((word) => isParticle(word) || isCapitalised(word));
	return (
		looksLikeName(words[0]) ||
		(words.length > 1 && (isTitled || words[0].isDotted || words.slice(1).every(isListedName)))
	);
}

function spanFrom(start, tokens, certainty) {
	const isInClause = (at) => tokens[at]?.typed && (at === start || !tokens[at].opensClause);
	let end = start;
	while (isInClause(end) && canContinue(tokens, end, certainty)) end++;
	while (end > start && isParticle(tokens[end - 1])) end--;
	const fits =
		end > start && end - start <= MOST_WORDS && canOpen(tokens.slice(start, end), certainty);
	return fits ? { start, end } : undefined;
}

function introduced(tokens, isAsked) {
	const lists = ['nameIntroduction', 'selfIntroduction'];
	const found = scan(lists, tokens).slice(0, MOST_ATTEMPTS);
	return found
		.toSorted((a, b) => lists.indexOf(a.list) - lists.indexOf(b.list))
		.map(({ list, end }) =>
			spanFrom(reach('personalTitle', tokens, end), tokens, {
				isSure: isAsked || list === lists[0],
			}),
		)
		.find(Boolean);
}

/** A name with nothing to announce it, at one of these places, past any courtesy. */
function bare(starts, tokens, certainty) {
	const skipCourtesy = (at) => {
		const end = reach('beforeName', tokens, at);
		return end > at && end < at + MOST_WORDS && end < 3 * MOST_WORDS ? skipCourtesy(end) : at;
	};
	const standsAlone = ({ start, end }) =>
		end - start > 1 || isListedName(tokens[start]) || (tokens[end]?.opensClause ?? true);
	const spans = starts
		.slice(0, MOST_ATTEMPTS)
		.map((start) => spanFrom(skipCourtesy(start), tokens, certainty))
		.filter((span) => span && standsAlone(span));
	return spans.find(({ start, end }) => end - start > 1) ?? spans[0];
}

/** A short reply in capitalised words, which says nothing else, is a name however odd. */
function wholeReply(tokens) {
	const isNamePart = (token, at) =>
		isCapitalised(token) || (at > 0 && token.value !== undefined && !token.typed);
	const isTitled = tokens.length > 1 && tokens.length <= MOST_WORDS && tokens.every(isNamePart);
	const isOneClause = tokens.every(({ clause }) => clause === tokens[0].clause && !clause.asks);
	const saysMore = !consistsOf(
		['couldBeName'],
		tokens.filter((_, at) => reach('neverInName', tokens, at) > at),
	);
	return isTitled && isOneClause && !saysMore && !has('clinical', tokens)
		? { start: 0, end: tokens.length }
		: undefined;
}

/** Undoes the correction of slips, which would turn Cira into "cita". */
function asTyped(token) {
	const { typed, word } = token;
	const isCorrected =
		typed && typed !== word && soundOf(typed) !== soundOf(word) && !isShorthand(typed);
	return isCorrected ? { ...token, forms: formsOf(typed) } : token;
}

function nameSpan(tokens, expecting) {
	const isAsked = expecting === 'name';
	const announced = introduced(tokens, isAsked);
	if (announced && (!isAsked || announced.end - announced.start > 1)) return announced;
	if (expecting === 'consent')
		return bare(
			scan('agreeing', tokens).map(({ end }) => end),
			tokens,
			{ isSure: false },
		);
	if (!isAsked) return undefined;
	const starts = tokens.flatMap((token, at) =>
		token.opensClause && !token.clause.asks ? [at] : [],
	);
	const unannounced = bare(starts, tokens, { isSure: true });
	const isFuller =
		unannounced &&
		announced &&
		tokens
			.slice(unannounced.start, unannounced.end)
			.some(({ typed }) => typed === tokens[announced.start].typed);
	return (isFuller ? unannounced : announced) ?? unannounced ?? wholeReply(tokens);
}

/** A person's name as typed, with its place among the tokens, where the message gives one. */
export function readName(tokens, text, expecting) {
	const span = nameSpan(tokens.map(asTyped), expecting);
	return span && { ...span, name: text.slice(tokens[span.start].from, tokens[span.end - 1].to) };
}
