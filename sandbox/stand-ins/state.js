import fs from 'node:fs';
import path from 'node:path';

const lineOf = (...change) => `${JSON.stringify(change)}\n`;

function readJournal(file) {
	const tables = new Map();
	// What follows the last newline is empty, or a line cut short by a crash.
	const lines = fs.readFileSync(file, { encoding: 'utf8', flag: 'a+' }).split('\n').slice(0, -1);
	for (const line of lines) {
		const [name, key, value] = JSON.parse(line);
		if (!tables.has(name)) tables.set(name, new Map());
		if (value === undefined) tables.get(name).delete(key);
		else tables.get(name).set(key, value);
	}
	return tables;
}

function openCompacted(file, tables) {
	const draft = `${file}.new`;
	const descriptor = fs.openSync(draft, 'w', 0o600);
	for (const [name, rows] of tables) {
		fs.appendFileSync(descriptor, [...rows].map((row) => lineOf(name, ...row)).join(''));
	}
	fs.renameSync(draft, file);
	return descriptor;
}

/**
 * A stand-in's memory: named tables that, given a directory, also append each change to a journal.
 * A change costs one small write however large the state is, and outlives a killed process.
 */
export function openState(directory, service) {
	let tables = new Map();
	let journal = null;
	if (directory) {
		fs.mkdirSync(directory, { recursive: true });
		const file = path.join(directory, `${service}.jsonl`);
		tables = readJournal(file);
		journal = openCompacted(file, tables);
	}
	const record = (...change) => journal && fs.appendFileSync(journal, lineOf(...change));

	return {
		table(name) {
			const rows = tables.get(name) ?? new Map();
			return {
				get: (key) => rows.get(key),
				values: () => [...rows.values()],
				size: () => rows.size,
				set(key, value) {
					rows.set(key, value);
					record(name, key, value);
					return value;
				},
				delete(key) {
					if (rows.delete(key)) record(name, key);
				},
			};
		},
		close() {
			if (journal) fs.closeSync(journal);
			journal = null;
		},
	};
}
