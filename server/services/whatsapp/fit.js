const graphemes = new Intl.Segmenter('es');

/** Meta does not say how it counts emoji, so this counts UTF-16 units and cuts between graphemes. */
export function fit(text, limit) {
	if (text.length <= limit) return text;
	const { index } = graphemes.segment(text).containing(limit - 1);
	return `${text.slice(0, index).trimEnd()}…`;
}
