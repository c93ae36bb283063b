import { parsePhrase } from './phrase-syntax.js';
import { entriesOf } from './vocabulary.js';

const indexes = new Map();

/** Adds the forms that can begin `items` to `forms`; true when `items` can also match nothing. */
function collectOpeners(items, forms) {
	for (const item of items) {
		if (item.type === 'word') forms.add(item.form);
		if (item.type === 'list') for (const form of indexOf(item.name).keys()) forms.add(form);
		if (item.type === 'word' || item.type === 'list') return false;
		if (item.type === 'either') {
			const optional = item.options.map((option) => collectOpeners(option, forms));
			if (!optional.includes(true)) return false;
		}
	}
	return true;
}

// Phrases are filed under their first word, so a list's size does not slow the search.
function indexOf(name) {
	let index = indexes.get(name);
	if (index) return index;
	index = new Map();
	for (const entry of entriesOf(name)) {
		const items = parsePhrase(entry);
		const forms = new Set();
		collectOpeners(items, forms);
		for (const form of forms) {
			if (index.has(form)) index.get(form).push(items);
			else index.set(form, [items]);
		}
	}
	indexes.set(name, index);
	return index;
}

function listEnds(name, tokens, at, start, ends) {
	const index = indexOf(name);
	for (const form of tokens[at]?.forms ?? []) {
		for (const items of index.get(form) ?? []) walk(items, 0, tokens, at, start, ends);
	}
	return ends;
}

/** Adds to `ends` each place where `items`, from `step` on, can stop when begun at token `at`. */
function walk(items, step, tokens, at, start, ends) {
	if (step === items.length) {
		if (!ends.includes(at)) ends.push(at);
		return ends;
	}
	const item = items[step];
	const token = tokens[at];
	if (item.type === 'word') {
		const fits = token?.forms.includes(item.form) && (at === start || !token.opensClause);
		if (fits) walk(items, step + 1, tokens, at + 1, start, ends);
	} else if (item.type === 'clauseEdge') {
		if (!token || token.opensClause) walk(items, step + 1, tokens, at, start, ends);
	} else if (item.type === 'not') {
		if (!walk(item.items, 0, tokens, at, start, []).length) {
			walk(items, step + 1, tokens, at, start, ends);
		}
	} else if (item.type === 'gap') {
		for (let end = at; end <= Math.min(at + item.max, tokens.length); end++) {
			if (end >= at + item.min) {
				walk(items, step + 1, tokens, end, item.crossesClauses ? end : start, ends);
			}
			if (tokens[end]?.opensClause && !item.crossesClauses) break;
		}
	} else {
		const stops = [];
		if (item.type === 'list') listEnds(item.name, tokens, at, start, stops);
		else for (const option of item.options) walk(option, 0, tokens, at, start, stops);
		for (const stop of stops) walk(items, step + 1, tokens, stop, start, ends);
	}
	return ends;
}

/** Where the longest phrase of a list that begins at token `at` ends; `at` itself when none does. */
export function reach(name, tokens, at) {
	return Math.max(at, ...listEnds(name, tokens, at, at, []));
}

/** The longest matches of several lists, left to right; the earlier list wins a tie. */
export function scan(names, tokens) {
	const found = [];
	for (let start = 0; start < tokens.length;) {
		let best = { end: start };
		for (const list of names) {
			const end = reach(list, tokens, start);
			if (end > best.end) best = { list, start, end };
		}
		if (best.list) found.push(best);
		start = Math.max(best.end, start + 1);
	}
	return found;
}

export function find(name, tokens) {
	return scan([name], tokens);
}

export function has(name, tokens) {
	return tokens.some((_, at) => reach(name, tokens, at) > at);
}

/** How many of the tokens no phrase of these lists covers. */
export function wordsBeyond(names, tokens) {
	return scan(names, tokens).reduce((left, { start, end }) => left - (end - start), tokens.length);
}

export function consistsOf(names, tokens) {
	return wordsBeyond(names, tokens) === 0;
}

/** The same tokens with the given spans hidden from later searches, or left with one `form`. */
export function hide(tokens, spans, form) {
	if (!spans.length) return tokens;
	const result = [...tokens];
	for (const { start, end } of spans) {
		for (let at = start; at < end; at++) result[at] = { ...tokens[at], forms: form ? [form] : [] };
	}
	return result;
}

export function without(name, tokens) {
	return hide(tokens, find(name, tokens));
}
