import { openersOf, stateAfter, stateAfterWord, stateInside, stateOfList } from './phrase-graph.js';

function walkGap(move, tokens, at, start, ends) {
	const { min, max, crossesClauses } = move.item;
	for (let end = at; end <= Math.min(at + max, tokens.length); end++) {
		if (end >= at + min) walk(stateAfter(move), tokens, end, crossesClauses ? end : start, ends);
		if (tokens[end]?.opensClause && !crossesClauses) break;
	}
}

function walkMove(move, tokens, at, start, ends) {
	if (move.type === 'gap') return walkGap(move, tokens, at, start, ends);
	if (move.type === 'list') {
		const stops = walk(stateInside(move), tokens, at, start, []);
		for (const stop of stops) walk(stateAfter(move), tokens, stop, start, ends);
		return;
	}
	const passes =
		move.type === 'not'
			? walk(stateInside(move), tokens, at, start, []).length === 0
			: at === tokens.length || tokens[at].opensClause;
	if (passes) walk(stateAfter(move), tokens, at, start, ends);
}

/** Adds to `ends` each place where a phrase begun at token `start` can stop. */
function walk(state, tokens, at, start, ends) {
	if (state.isEnd && !ends.includes(at)) ends.push(at);
	for (const move of state.freeMoves) walkMove(move, tokens, at, start, ends);
	if (at >= tokens.length || (at !== start && tokens[at].opensClause)) return ends;
	for (const form of tokens[at].forms) {
		const next = stateAfterWord(state, form);
		if (next) walk(next, tokens, at + 1, start, ends);
		const moves = state.movesByForm.get(form);
		if (moves) for (const move of moves) walkMove(move, tokens, at, start, ends);
	}
	return ends;
}

function longestEnd(state, tokens, at) {
	let furthest = at;
	for (const end of walk(state, tokens, at, at, [])) furthest = Math.max(furthest, end);
	return furthest;
}

/** Where the longest phrase of a list that begins at token `at` ends; `at` itself when none does. */
export function reach(name, tokens, at) {
	return at < 0 ? at : longestEnd(stateOfList(name), tokens, at);
}

const findersByKey = new Map();
const findersByArray = new WeakMap();

function buildFinder(names) {
	const lists = names.map(stateOfList);
	const placesByForm = new Map();
	lists.forEach((state, place) => {
		for (const form of openersOf(state)) {
			placesByForm.set(form, [...(placesByForm.get(form) ?? []), place]);
		}
	});
	const canOpen = new Uint8Array(Math.max(...placesByForm.keys()) + 1);
	for (const form of placesByForm.keys()) canOpen[form] = 1;

	return (tokens, start) => {
		let best = -1;
		let end = start;
		for (const form of tokens[start].forms) {
			if (form >= canOpen.length || !canOpen[form]) continue;
			for (const place of placesByForm.get(form)) {
				const reached = longestEnd(lists[place], tokens, start);
				if (reached < end || (reached === end && place > best)) continue;
				best = place;
				end = reached;
			}
		}
		return best < 0 ? undefined : { list: names[best], start, end };
	};
}

/**
 * A function giving the longest match at a token, of one list or of an array of them, where the
 * earlier list wins a tie. It tries only the lists that the token's word can open.
 */
export function finderOf(names) {
	const isOne = typeof names === 'string';
	const known = isOne ? findersByKey.get(names) : findersByArray.get(names);
	if (known) return known;
	const key = String(names);
	if (!findersByKey.has(key)) findersByKey.set(key, buildFinder([names].flat()));
	if (!isOne) findersByArray.set(names, findersByKey.get(key));
	return findersByKey.get(key);
}
