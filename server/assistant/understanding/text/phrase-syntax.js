const PIECE = /[()[\]|!]|[^\s()[\]|!]+/g;
const CLOSERS = { '(': ')', '[': ']' };
const MARKS = {
	'^': { type: 'clauseEdge' },
	$: { type: 'clauseEdge' },
	_: { type: 'gap', min: 1, max: 1 },
	'..': { type: 'gap', min: 0, max: 3 },
	'...': { type: 'gap', min: 0, max: 10, crossesClauses: true },
};
const WORD = /^(\*?[a-zñ0-9]+\*?|<\w+>|@\w+)$/;

/** Parses one phrase, in the notation of vocabulary/README.md, into a sequence of items. */
export function parsePhrase(source) {
	const pieces = source.match(PIECE);
	let next = 0;

	function fail(problem) {
		throw new SyntaxError(`${problem} in the phrase "${source}"`);
	}

	function word(piece) {
		if (!WORD.test(piece)) fail(`Cannot read "${piece}"`);
		return piece[0] === '@'
			? { type: 'list', name: piece.slice(1) }
			: { type: 'word', form: piece };
	}

	function group(opener) {
		const options = [sequence()];
		while (pieces[next] === '|') {
			next++;
			options.push(sequence());
		}
		if (pieces[next++] !== CLOSERS[opener]) fail(`Unclosed "${opener}"`);
		return { type: 'either', options: opener === '[' ? [...options, []] : options };
	}

	function item() {
		const piece = pieces[next++];
		if (Object.hasOwn(MARKS, piece)) return MARKS[piece];
		if (piece === '(' || piece === '[') return group(piece);
		if (piece === '!') return { type: 'not', items: [item()] };
		if (!piece.includes('/')) return word(piece);
		return { type: 'either', options: piece.split('/').map((option) => [word(option)]) };
	}

	function sequence() {
		const items = [];
		while (next < pieces.length && !')]|'.includes(pieces[next])) items.push(item());
		return items;
	}

	const items = sequence();
	if (next < pieces.length) fail(`Stray "${pieces[next]}"`);
	return items;
}
