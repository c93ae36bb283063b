import { idOfForm } from './forms.js';
import { finderOf, reach } from './matcher.js';

export { reach };

/** The longest matches of one list or several, left to right; the earlier list wins a tie. */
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

export function has(name, tokens) {
	const matchAt = finderOf(name);
	for (let at = 0; at < tokens.length; at++) if (matchAt(tokens, at)) return true;
	return false;
}

export function opensWith(name, tokens) {
	return reach(name, tokens, 0) > 0;
}

/** The tokens that no phrase of these lists covers. */
export function uncovered(names, tokens) {
	const spans = scan(names, tokens);
	const gaps = [...spans, { start: tokens.length }];
	return gaps.flatMap(({ start }, index) => tokens.slice(spans[index - 1]?.end ?? 0, start));
}

/** True when phrases of these lists cover every token. */
export function consistsOf(names, tokens) {
	return uncovered(names, tokens).length === 0;
}

/** The same tokens with the given spans hidden from later searches, or left with one `form`. */
export function hide(tokens, spans, form) {
	if (!spans.length) return tokens;
	const forms = form ? [idOfForm(form)] : [];
	const result = [...tokens];
	for (const { start, end } of spans) {
		for (let at = start; at < end; at++) result[at] = { ...tokens[at], forms };
	}
	return result;
}

/** The same tokens with every phrase of a list hidden. */
export function without(name, tokens) {
	return hide(tokens, scan(name, tokens));
}
