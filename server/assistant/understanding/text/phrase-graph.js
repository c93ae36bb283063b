import { idOfForm } from './forms.js';
import { oncePerName } from './once.js';
import { parsePhrase } from './phrase-syntax.js';
import { phrasesOf } from './vocabulary.js';

// A list of phrases is a graph of steps, joined by words and by moves: gaps, look-aheads and other
// lists. Steps that one text can reach together merge into a state when first needed, so a word
// costs one look-up however many phrases it continues.

const mergedStates = new Map();
let stepCount = 0;

const newStep = (isEnd = false) => ({ id: stepCount++, words: [], moves: [], skips: [], isEnd });

function append(map, key, value) {
	if (map.has(key)) map.get(key).push(value);
	else map.set(key, [value]);
}

/** Joins the step `from` to the step `to` by the items of a phrase. */
function join(items, from, to) {
	if (!items.length) from.skips.push(to);
	let step = from;
	items.forEach((item, index) => {
		const next = index === items.length - 1 ? to : newStep();
		if (item.type === 'word') step.words.push([idOfForm(item.form), next]);
		else if (item.type === 'either') item.options.forEach((option) => join(option, step, next));
		else step.moves.push({ type: item.type, item, to: next, inner: null, after: null });
		step = next;
	});
}

function startOf(phrases) {
	const [first, last] = [newStep(), newStep(true)];
	for (const items of phrases) join(items, first, last);
	return stateOf([first]);
}

/** The state that a move leads to. */
export const stateAfter = (move) => (move.after ??= stateOf([move.to]));

/** The start of the list or look-ahead that a move tries. */
export function stateInside(move) {
	return (move.inner ??=
		move.type === 'list' ? stateOfList(move.item.name) : startOf([move.item.items]));
}

/** The forms that can come first in a move; undefined when any word can. */
function openersOfMove(move) {
	if (move.type === 'gap') return undefined;
	return openersOf(move.type === 'list' ? stateInside(move) : stateAfter(move));
}

/** The forms that can come first from a state; undefined when any word can. */
export function openersOf({ isEnd, freeMoves, byForm, movesByForm }) {
	return isEnd || freeMoves.length ? undefined : new Set([...byForm.keys(), ...movesByForm.keys()]);
}

function merge(steps) {
	const state = { isEnd: false, byForm: new Map(), movesByForm: new Map(), freeMoves: [] };
	for (const step of steps) {
		state.isEnd ||= step.isEnd;
		for (const [form, next] of step.words) append(state.byForm, form, next);
		for (const move of step.moves) {
			const forms = openersOfMove(move);
			if (!forms) state.freeMoves.push(move);
			else for (const form of forms) append(state.movesByForm, form, move);
		}
	}
	return state;
}

function stateOf(steps) {
	const reachable = new Set(steps);
	for (const step of reachable) step.skips.forEach((next) => reachable.add(next));
	const key = [...reachable].map(({ id }) => id).join();
	if (!mergedStates.has(key)) mergedStates.set(key, merge(reachable));
	return mergedStates.get(key);
}

/** The state that a word of this form leads to, if any. */
export function stateAfterWord({ byForm }, form) {
	const next = byForm.get(form);
	if (!Array.isArray(next)) return next;
	const state = stateOf(next);
	byForm.set(form, state);
	return state;
}

export const stateOfList = oncePerName((name) => startOf(phrasesOf(name).map(parsePhrase)));
