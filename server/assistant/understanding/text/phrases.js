import { finderOf, reach } from './matcher.js';

export { reach };

/** The longest matches of several lists, left to right; the earlier list wins a tie. */
export function scan(names, tokens) {
	const matchAt = finderOf(names);
	const found = [];
	for (let at = 0; at < tokens.length;) {
		const match = matchAt(tokens, at);
		if (match) found.push(match);
		at = match?.end ?? at + 1;
	}
	return found;
}

export function find(name, tokens) {
	return scan([name], tokens);
}

export function has(name, tokens) {
	const matchAt = finderOf([name]);
	return tokens.some((_, at) => matchAt(tokens, at));
}

export function opensWith(name, tokens) {
	return reach(name, tokens, 0) > 0;
}

/** The tokens that no phrase of these lists covers. */
export function uncovered(names, tokens) {
	const hidden = hide(tokens, scan(names, tokens));
	return tokens.filter((token, at) => hidden[at] === token);
}

export function consistsOf(names, tokens) {
	return uncovered(names, tokens).length === 0;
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
