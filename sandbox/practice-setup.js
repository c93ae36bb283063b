/** Calls the API as the app does. Resolves the answer's body, and throws on a refusal. */
export function apiClient(url, token, headers) {
	async function request(method, path, body) {
		const response = await fetch(url + path, {
			method,
			headers: {
				...headers,
				...(token && { authorization: `Bearer ${token}` }),
				...(body !== undefined && { 'content-type': 'application/json' }),
			},
			body: JSON.stringify(body),
		});
		const text = await response.text();
		const isJson = response.headers.get('content-type')?.includes('json');
		return { status: response.status, body: isJson ? JSON.parse(text) : text };
	}

	const expectingSuccess =
		(method, emptyBody) =>
		async (path, body = emptyBody) => {
			const answer = await request(method, path, body);
			if (answer.status < 300) return answer.body;
			throw new Error(
				`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`,
			);
		};

	return {
		request,
		get: expectingSuccess('GET'),
		post: expectingSuccess('POST', {}),
		put: expectingSuccess('PUT'),
		patch: expectingSuccess('PATCH'),
		delete: expectingSuccess('DELETE'),
	};
}

export const weekdayHours = (...ranges) =>
	[1, 2, 3, 4, 5].flatMap((weekday) => ranges.map(([start, end]) => ({ weekday, start, end })));

export async function connectCalendar(api, google, account) {
	const { url } = await api.post('/calendar/authorize');
	return api.post('/calendar/connect', await google.consent({ url, account }));
}

/**
 * Registers a signed-in account's phone for pushes, takes it through Onboarding and buys the `pro`
 * product. A step given as false is left undone.
 */
export async function setUpPractice(api, google, { device, profile, account, availability, pro }) {
	await api.post('/devices', { token: device });
	if (profile) await api.patch('/me', profile);
	if (account) await connectCalendar(api, google, account);
	if (availability) await api.put('/availability', availability);
	if (pro) await api.post('/billing/purchase', { productId: pro });
	return api.get('/me');
}
