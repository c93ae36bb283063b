// Plays the parts of signing in that happen outside the API: Google's screen and a browser's form.
import { apiClient } from '#sandbox/practice-setup';
import { randomToken, sha256 } from '#server/keys';
import { PASSWORD } from './players.js';

/** A bare account, before Onboarding. Resolves its API client. */
export async function signUp(world, email, more) {
	const { token } = await world.api.post('/auth/signup', { email, password: PASSWORD, ...more });
	return apiClient(world.url, token);
}

export const tryPassword = (world, email, password = PASSWORD) =>
	world.api.request('POST', '/auth/login', { email, password });

/** What the app sends to POST /auth/google after `account` has been chosen on Google's screen. */
export async function googleProof(world, account) {
	const nonceSecret = randomToken();
	const { url } = await world.api.post('/auth/google/start', { nonce: sha256(nonceSecret) });
	const { idToken } = await world.standIns.google.consent({ url, account });
	return { idToken, nonceSecret };
}

export async function signInWithGoogle(world, account, more) {
	const proof = await googleProof(world, account);
	const { token } = await world.api.post('/auth/google', { ...proof, ...more });
	return apiClient(world.url, token);
}

/** Resolves a page's status and markup, with runs of white space made one. Follows no redirect. */
export async function openPage(url, options) {
	const response = await fetch(url, { redirect: 'manual', ...options });
	return { status: response.status, text: (await response.text()).replace(/\s+/g, ' ') };
}

export const submitForm = (url, fields = {}) =>
	openPage(url, { method: 'POST', body: new URLSearchParams(fields) });

export const refusalOf = ({ status, body }) => [status, body.error?.code];
