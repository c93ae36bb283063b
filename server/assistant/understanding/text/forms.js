const ids = new Map();

/** A small number for a word, stem or kind that phrases use; numbers are quicker keys than text. */
export function idOfForm(form) {
	if (!ids.has(form)) ids.set(form, ids.size);
	return ids.get(form);
}
