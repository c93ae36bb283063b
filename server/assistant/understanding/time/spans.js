// Sets of time as lists of [from, to) pairs, in minutes.

export function union(spans) {
	const merged = [];
	const sorted = spans.filter(([from, to]) => from < to).sort((a, b) => a[0] - b[0]);
	for (const [from, to] of sorted) {
		const last = merged.at(-1);
		if (last && from <= last[1]) last[1] = Math.max(last[1], to);
		else merged.push([from, to]);
	}
	return merged;
}

export function subtract(spans, removed) {
	const holes = union(removed);
	const left = [];
	let first = 0;
	for (const [start, to] of union(spans)) {
		let from = start;
		while (holes[first]?.[1] <= from) first++;
		for (let at = first; holes[at]?.[0] < to; at++) {
			if (holes[at][0] > from) left.push([from, holes[at][0]]);
			from = holes[at][1];
		}
		if (from < to) left.push([from, to]);
	}
	return left;
}

export function intersect(spans, others) {
	return subtract(spans, subtract(spans, others));
}
