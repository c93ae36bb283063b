/** Defers work until its result is first needed, so that importing the reader costs nothing. */
export function once(compute) {
	let result;
	return () => (result ??= compute());
}
