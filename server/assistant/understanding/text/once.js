/** Defers work until its result is first needed, so that importing the reader costs nothing. */
export function once(compute) {
	let result;
	return () => (result ??= compute());
}

/** The same for each list's name. The names are few and fixed, so nothing is ever dropped. */
export function oncePerName(compute) {
	const results = new Map();
	return (name) => results.get(name) ?? results.set(name, compute(name)).get(name);
}
