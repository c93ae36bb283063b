import { idOfForm } from './forms.js';
import { compoundAt, numberForms, valueOf } from './numbers.js';
import { fold, formsOf, isShorthand, respell, undisguise } from './spelling.js';
import { vocabularyForms, wordSetOf } from './vocabulary.js';

const PIECE = new RegExp(
	[
		/(?<date>\d{4}[-/]\d\d?[-/]\d\d?|\d\d?[-/.]\d\d?[-/.](?:\d{4}|\d\d)|\d\d? ?\/ ?\d\d?|(?<=el )\d\d?[-.][01]\d)(?![\d:])/,
		/(?<clock>\d\d?(?:: ?|[.;h])[0-5]\d)(?::\d\d)?(?!\d)/,
		/(?<meridiem>(?<![\p{L}\p{M}])[ap](?:\. ?m\b\.?| ?m\b))(?![\p{L}\p{M}])/,
		/(?<ordinal>\d\d?)(?:[°ºª]|(?:er[oa]?|r[oa]|d[oa]|t[oa]|v[oa]|m[oa]|st|nd|rd|th)\b)/,
		/(?<digits>\d+)[\ufe0f\u20e3]*/,
		/(?<letters>\p{L}(?:[\p{L}\p{M}]|['’](?=\p{L}))*)/,
		/(?<dash>(?<=[\dm] ?)[-–](?= ?\d))/,
		/(?<stop>[,.;:!¡?¿()\n…]|\s[-–—]\s(?!\d)|\p{Extended_Pictographic})/,
	]
		.map((pattern) => pattern.source)
		.join('|'),
	'giu',
);

function wordsOf({ date, clock, meridiem, ordinal, digits, letters, dash }) {
	const figures = (text) => text.match(/\d+/g).map(Number);
	if (date === '1/2') return [{ word: 'media' }];
	if (date) return [{ word: date, figures: figures(date), kind: '<date>' }];
	if (clock) return [{ word: clock, figures: figures(clock), kind: '<clock>' }];
	if (meridiem) return [{ word: `${fold(meridiem[0])}m` }];
	if (dash) return [{ word: 'a' }];
	if (!letters) return [{ word: ordinal ?? digits, kind: ordinal && '<ordinal>' }];
	const typed = fold(letters).replace(/['’]/g, '');
	return respell(typed.replace(/(.)\1{2,}/g, '$1$1'))
		.split(' ')
		.map((word) => ({ word, typed }));
}

function continuesClause(stop, previous, at) {
	if (stop === ':') return wordSetOf('label').has(previous?.word);
	if (stop !== '.' || previous?.to !== at || !previous.typed) return false;
	return previous.typed.length === 1 || wordSetOf('dottedAbbreviation').has(previous.typed);
}

function split(text) {
	const words = [];
	let clause = { asks: false };
	for (const match of text.matchAll(PIECE)) {
		const { stop } = match.groups;
		if (!stop) {
			const place = {
				from: match.index,
				to: match.index + match[0].length,
				source: match[0],
				clause,
			};
			for (const word of wordsOf(match.groups)) words.push(Object.assign(word, place));
		} else if (continuesClause(stop, words.at(-1), match.index)) {
			words.at(-1).isDotted = true;
		} else {
			if (stop === '?' && words.length) words.at(-1).clause.asks = true;
			clause = { asks: stop === '¿' };
		}
	}
	return words;
}

/**
 * Splits a message into words in the vocabulary's spelling. Each keeps its place in the text, its
 * clause, its value if it is a number, and the `forms` by which phrases can match it.
 */
export function tokenize(text) {
	const words = split(undisguise(text));
	const tokens = [];
	for (let at = 0; at < words.length;) {
		const { word, typed, source, from, to, clause, figures, isDotted, kind } = words[at];
		const { value, size } = compoundAt(words, at) ?? { value: valueOf(word), size: 1 };
		const otherForms = value === undefined ? [] : numberForms(value);
		if (kind) otherForms.push(kind);
		// "Pus" is short for "pues" and "tempra" for "temprano", but each is a health word too.
		if (isShorthand(typed) && vocabularyForms().has(typed)) otherForms.push(typed);
		tokens.push({
			word,
			typed,
			source,
			from,
			to,
			clause,
			figures,
			isDotted,
			opensClause: clause !== tokens.at(-1)?.clause,
			value,
			forms: otherForms.length ? [...formsOf(word), ...otherForms.map(idOfForm)] : formsOf(word),
		});
		at += size;
	}
	return tokens;
}
