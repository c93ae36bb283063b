const GOOGLE = {
	consent: 'https://accounts.google.com/o/oauth2/v2/auth',
	token: 'https://oauth2.googleapis.com/token',
	revoke: 'https://oauth2.googleapis.com/revoke',
	keys: 'https://www.googleapis.com/oauth2/v3/certs',
	api: 'https://www.googleapis.com/',
};

/** Google's addresses, or the same paths on one other origin. */
export const endpointsAt = (baseUrl) =>
	Object.fromEntries(
		Object.entries(GOOGLE).map(([name, url]) => [
			name,
			baseUrl ? new URL(new URL(url).pathname, baseUrl).href : url,
		]),
	);
