import { readdirSync, readFileSync } from 'node:fs';
import { once, oncePerName } from './once.js';

const FOLDER = new URL('../vocabulary/', import.meta.url);

// Spelling must not correct a word toward a person's name or a piece of shorthand.
const NOT_SPELLING_TARGETS = ['personName', 'shorthandTable'];

const readLists = once(() => {
	const lists = new Map();
	const files = readdirSync(FOLDER).filter((name) => name.endsWith('.txt'));
	for (const file of files.sort()) {
		const text = readFileSync(new URL(file, FOLDER), 'utf8').replace(/#.*/g, '');
		for (const section of text.split(/^== /m).slice(1)) {
			const [name, ...entries] = section.split(/[,\n]/).map((entry) => entry.trim());
			lists.set(name, [...(lists.get(name) ?? []), ...entries.filter(Boolean)]);
		}
	}
	return lists;
});

export function listNames() {
	return [...readLists().keys()];
}

function entriesOf(name) {
	const entries = readLists().get(name);
	if (!entries) throw new Error(`The vocabulary has no list named "${name}"`);
	return entries;
}

/** Reads a list whose entries are `key/key = value`. */
export const tableOf = oncePerName(
	(name) =>
		new Map(
			entriesOf(name).flatMap((entry) => {
				const [keys, value] = entry.split(' = ');
				return keys.split('/').map((key) => [key, value]);
			}),
		),
);

/** The phrases of a list. Those of a table are its keys. */
export function phrasesOf(name) {
	return name.endsWith('Table') ? [...tableOf(name).keys()] : entriesOf(name);
}

/** A list of single words, for a look-up that needs no tokens. */
export const wordSetOf = oncePerName((name) => new Set(phrasesOf(name)));

/** The number that a table gives to the first of these tokens that it has. */
export function lookUp(name, tokens) {
	const table = tableOf(name);
	const found = tokens.find(({ word }) => table.has(word));
	return found && Number(table.get(found.word));
}

/** Every whole word, `stem*` and `*ending` that some phrase uses. */
export const vocabularyForms = once(() => {
	const phrases = listNames()
		.filter((name) => !NOT_SPELLING_TARGETS.includes(name))
		.flatMap(phrasesOf);
	const words = phrases.join(' ').replace(/@\w+|<\w+>/g, '');
	return new Set(words.match(/[a-zñ0-9*]+/g));
});
