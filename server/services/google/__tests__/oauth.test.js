import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { DAY } from '#server/clock';
import { CODE_VERIFIER, startServiceRig } from '#testing/service-rig';

const ANA = 'ana@gmail.com';
const SOME_DAY = { from: Date.parse('2027-01-11'), to: Date.parse('2027-01-12') };

test('a consent yields a refresh token and the same identity as signing in', async (t) => {
	const { google, standIns, connect } = await startServiceRig(t);
	const { refreshToken, hasCalendarScope, sub, email } = await connect(' Ana@Gmail.com ');
	assert.deepEqual([typeof refreshToken, hasCalendarScope, email], ['string', true, ANA]);

	const url = google.signInUrl({ state: 's', nonce: 'n' });
	const { idToken } = await standIns.google.consent({ url, account: ANA });
	const identity = { sub, email, emailVerified: true, nonce: 'n' };
	assert.deepEqual(await google.verifyIdToken(idToken), identity);
});

test('an unticked permission and a missing refresh token are told apart', async (t) => {
	const { connect } = await startServiceRig(t);
	const unticked = await connect(ANA, 'no_scope');
	assert.equal(unticked.hasCalendarScope, false);
	await assert.rejects(unticked.calendar.listBusy(SOME_DAY), { kind: 'revoked' });
	assert.equal((await connect(ANA, 'no_refresh_token')).refreshToken, null);
	assert.deepEqual(await (await connect(ANA)).calendar.listBusy(SOME_DAY), []);
});

test('a spent code, a stale code and a wrong verifier are rejected', async (t) => {
	const { google, consent, clock } = await startServiceRig(t);
	const exchange = ({ code }, codeVerifier = CODE_VERIFIER) =>
		google.exchangeCode({ code, codeVerifier });
	const [spent, stale] = [await consent(ANA), await consent(ANA)];
	await exchange(spent);
	await assert.rejects(exchange(spent), { kind: 'rejected' });
	await assert.rejects(exchange(await consent(ANA), 'w'.repeat(43)), { kind: 'rejected' });
	clock.at += DAY;
	await assert.rejects(exchange(stale), { kind: 'rejected' });
});

test('an ID token is judged by our clock, audience, issuer and signature', async (t) => {
	const { google, googleWith, standIns, clock } = await startServiceRig(t);
	const sign = (claims) => standIns.google.signIdToken(ANA, claims);
	const old = await sign();
	clock.at += 400 * DAY;
	const fresh = await sign({ email_verified: false });
	assert.equal((await google.verifyIdToken(fresh)).emailVerified, false);

	const altered = [...fresh.split('.').slice(0, 2), old.split('.')[2]].join('.');
	for (const token of [old, altered, await sign({ aud: 'x' }), await sign({ iss: 'x' }), 'x', '']) {
		await assert.rejects(google.verifyIdToken(token), { kind: 'rejected' });
	}
	const unconfigured = googleWith({ clientId: undefined });
	await assert.rejects(unconfigured.verifyIdToken(fresh), { kind: 'rejected' });
});

test("an outage of Google's keys is no verdict on the token", async (t) => {
	const { google, standIns } = await startServiceRig(t);
	standIns.google.failNext({ match: 'certs' });
	const token = await standIns.google.signIdToken(ANA);
	await assert.rejects(google.verifyIdToken(token), { kind: 'unavailable' });
	assert.equal((await google.verifyIdToken(token)).email, ANA);
});

test('an access token is fetched once an hour, however many calls want it', async (t) => {
	const { google, standIns, connect, clock } = await startServiceRig(t);
	const { refreshToken } = await connect(ANA);
	const readMany = () =>
		Promise.all([1, 2, 3].map(() => google.calendar(refreshToken).listBusy(SOME_DAY)));
	const { calls } = standIns.google;
	const before = calls.token;
	await readMany();
	await readMany();
	assert.equal(calls.token - before, 1);
	clock.at += DAY;
	await readMany();
	assert.deepEqual([calls.token - before, calls['events.list']], [2, 9]);
});

test('a revocation is noticed while the access token is still fresh', async (t) => {
	const { google, connect } = await startServiceRig(t);
	const { calendar, refreshToken } = await connect(ANA);
	await calendar.listBusy(SOME_DAY);
	await google.revoke(refreshToken);
	const error = await calendar.listBusy(SOME_DAY).catch((thrown) => thrown);
	assert.equal(error.kind, 'revoked');
	assert.ok(!inspect(error, { depth: null }).includes(refreshToken.slice(3)));
	await google.revoke(refreshToken);
});

test('an outage, a rate limit or a wrong client secret is no revocation', async (t) => {
	const { googleWith, standIns, connect } = await startServiceRig(t);
	const { calendar, refreshToken } = await connect(ANA);
	const faults = [
		{ match: 'token', status: 500 },
		{ match: 'token', mode: 'reset' },
		{ match: 'events', status: 403 },
		{ match: 'events', status: 403, code: 'quotaExceeded' },
		{ match: 'events', status: 429 },
		{ match: 'events', status: 401 },
	];
	for (const fault of faults) {
		standIns.google.failNext({ ...fault, account: ANA, count: Infinity });
		await assert.rejects(calendar.listBusy(SOME_DAY), { kind: 'unavailable' });
		standIns.google.recover();
	}
	const misconfigured = googleWith({ clientSecret: 'wrong' }).calendar(refreshToken);
	await assert.rejects(misconfigured.listBusy(SOME_DAY), { kind: 'unavailable' });
	assert.deepEqual(await calendar.listBusy(SOME_DAY), []);
});
