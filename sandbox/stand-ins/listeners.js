/** Who is told of something. `add` returns a function that removes that listener. */
export function createListeners() {
	const listeners = new Set();
	return {
		add(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		tell: (news) => listeners.forEach((listener) => listener(news)),
	};
}
