/** Calls the sandbox. A failure is thrown with a message that is fit to show. */
export async function call(method, path, body) {
	const response = await fetch(`/sandbox${path}`, {
		method,
		headers: body && { 'content-type': 'application/json' },
		body: body && JSON.stringify(body),
	}).catch(() => {
		throw new Error('Sin conexión con el servidor.');
	});
	const answer = response.status === 204 ? null : await response.json();
	if (!response.ok) throw new Error(answer.error.message);
	return answer;
}

/** Gives a function that fetches `pathOf()` and draws the answer, if it is the latest and differs. */
export function liveView(pathOf, draw) {
	let latest = 0;
	let drawn;
	return async () => {
		const turn = ++latest;
		const path = pathOf();
		const { items } = path ? await call('GET', path) : { items: [] };
		const fingerprint = JSON.stringify([path, items]);
		if (turn !== latest || fingerprint === drawn) return;
		drawn = fingerprint;
		draw(items);
	};
}
