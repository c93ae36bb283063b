import { sql } from 'kysely';

class Blank {
	constructor(name) {
		this.name = name;
	}
}

const blanksFor = (names) =>
	Object.fromEntries(names.map((name) => [name, sql.val(new Blank(name))]));

/**
 * For a statement that every patient's message runs, since building one costs more than sending it.
 * Returns `run(db, values)`, which resolves the rows. `build(db, blanks)` is called once for each
 * set of names in `values`, with a blank for each: it can place a value, but cannot look at it.
 */
export function compiledOnce(build) {
	const byNames = new Map();
	return async (db, values) => {
		const names = Object.keys(values).filter((name) => values[name] !== undefined);
		const key = names.join();
		if (!byNames.has(key)) byNames.set(key, build(db, blanksFor(names)).compile(db));
		const compiled = byNames.get(key);
		const parameters = compiled.parameters.map((given) =>
			given instanceof Blank ? values[given.name] : given,
		);
		return (await db.executeQuery({ ...compiled, parameters })).rows;
	};
}
