const KEYWORDS = new Map([
	['confirmo', 'confirm'],
	['confirmar', 'confirm'],
	['cancelar', 'cancel'],
	['baja', 'stop'],
	['stop', 'stop'],
	['alta', 'start'],
]);

/** Keywords act unasked, so they are read as typed, never respelled, and never as a question. */
export function readKeyword(tokens) {
	return tokens.length === 1 && !tokens[0].clause.asks ? KEYWORDS.get(tokens[0].typed) : undefined;
}
