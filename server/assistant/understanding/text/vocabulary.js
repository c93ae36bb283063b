import { readdirSync, readFileSync } from 'node:fs';
import { once } from './once.js';

const FOLDER = new URL('../vocabulary/', import.meta.url);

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

export function entriesOf(name) {
	const entries = readLists().get(name);
	if (!entries) throw new Error(`The vocabulary has no list named "${name}"`);
	return entries;
}

/** Reads a list whose entries are `key/key = value`. */
export function tableOf(name) {
	return new Map(
		entriesOf(name).flatMap((entry) => {
			const [keys, value] = entry.split(' = ');
			return keys.split('/').map((key) => [key, value]);
		}),
	);
}

export const isTable = (name) => name.endsWith('Table');

/** Every whole word, `stem*` and `*ending` that some phrase uses. */
export const vocabularyForms = once(() => {
	const phrases = listNames()
		.filter((name) => !isTable(name) && name !== 'personName')
		.flatMap(entriesOf);
	const words = phrases.join(' ').replace(/@\w+|<\w+>/g, '');
	return new Set(words.match(/[a-zñ0-9*]+/g));
});
