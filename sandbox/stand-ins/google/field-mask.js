function parse(tokens) {
	const mask = {};
	let last;
	for (let token = tokens.shift(); token && token !== ')'; token = tokens.shift()) {
		if (token === '(') mask[last] = parse(tokens);
		else mask[(last = token)] = null;
	}
	return mask;
}

function select(value, mask) {
	if (!mask || !value) return value;
	if (Array.isArray(value)) return value.map((item) => select(item, mask));
	const selected = {};
	for (const key in mask) selected[key] = select(value[key], mask[key]);
	return selected;
}

/** Keeps what a `fields` parameter such as `timeZone,items(id,start)` asks for, and nothing else. */
export const applyFieldMask = (resource, fields) =>
	fields ? select(resource, parse(fields.match(/\w+|[()]/g) ?? [])) : resource;
