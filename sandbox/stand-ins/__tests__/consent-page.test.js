import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CODE_VERIFIER, startServiceRig } from '#testing/service-rig';

async function submit(url, fields) {
	const body = new URLSearchParams({ account: 'ana@gmail.com', decision: 'allow', ...fields });
	const response = await fetch(url, { method: 'POST', body, redirect: 'manual' });
	return new URL(response.headers.get('location'));
}

test('each choice on the consent page gives the outcome that Google would', async (t) => {
	const { google } = await startServiceRig(t);
	const url = google.consentUrl({ state: 'ours', codeVerifier: CODE_VERIFIER });
	async function outcomeOf(fields) {
		const code = (await submit(url, fields)).searchParams.get('code');
		const tokens = await google.exchangeCode({ code, codeVerifier: CODE_VERIFIER });
		return [tokens.hasCalendarScope, tokens.refreshToken !== null];
	}
	assert.deepEqual(await outcomeOf({ calendar: 'on', offline: 'on' }), [true, true]);
	assert.deepEqual(await outcomeOf({ offline: 'on' }), [false, true]);
	assert.deepEqual(await outcomeOf({ calendar: 'on' }), [true, false]);
	assert.equal((await submit(url, { decision: 'deny' })).search, '?error=access_denied&state=ours');
});

test('signing in returns its token in the fragment, and a hint stays text', async (t) => {
	const { google } = await startServiceRig(t);
	const url = google.signInUrl({ state: 'ours', nonce: 'once' });
	const { search, hash } = await submit(url);
	const { nonce } = await google.verifyIdToken(new URLSearchParams(hash.slice(1)).get('id_token'));
	assert.deepEqual([search, nonce], ['', 'once']);

	const page = await (await fetch(`${url}&login_hint="><b>`)).text();
	assert.match(page, /Simulación/);
	assert.doesNotMatch(page, /<b>/);
});
