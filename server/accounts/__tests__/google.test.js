import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { connectCalendar } from '#sandbox/practice-setup';
import { HOUR } from '#server/clock';
import { sha256 } from '#server/keys';
import { googleProof, refusalOf, signInWithGoogle, signUp, tryPassword } from '#testing/accounts';
import { startSandbox } from '#testing/harness';

let world, google;
before(async () => {
	world = await startSandbox();
	google = world.standIns.google;
});
after(() => world.close());

describe('signing in with Google', () => {
	const present = (proof) => world.api.request('POST', '/auth/google', proof);
	const proofWith = async (account, nonceSecret, claims) => ({
		idToken: await google.signIdToken(account, { nonce: sha256(nonceSecret), ...claims }),
		nonceSecret,
	});

	test('the account is its Google id, whatever address it has now', async () => {
		const me = await (await signInWithGoogle(world, 'ana@gmail.com')).get('/me');
		const sub = me.authUid.replace('google:', '');
		const { body } = await present(await proofWith('ana.nueva@gmail.com', 'cambio', { sub }));
		const again = await world.app.inject({
			url: '/me',
			headers: { authorization: `Bearer ${body.token}` },
		});
		assert.equal(again.json().id, me.id);
		assert.equal((await tryPassword(world, 'ana@gmail.com')).status, 401);
	});

	test('a matching address joins no other account', async () => {
		await signUp(world, 'clave@gmail.com');
		const proof = await googleProof(world, 'clave@gmail.com');
		assert.deepEqual(refusalOf(await present(proof)), [409, 'password_account']);

		await signInWithGoogle(world, 'reasignada@gmail.com');
		const stranger = await proofWith('reasignada@gmail.com', 'otra', { sub: '42' });
		assert.deepEqual(refusalOf(await present(stranger)), [409, 'email_taken']);
	});

	test('an ID token counts once, and only with its secret', async () => {
		const proof = await googleProof(world, 'una.vez@gmail.com');
		for (const nonceSecret of ['otro', sha256(proof.nonceSecret)]) {
			assert.equal((await present({ ...proof, nonceSecret })).status, 401);
		}
		assert.equal((await present(proof)).status, 200);
		assert.equal((await present(proof)).status, 401);
	});

	test("an expired or unverified token, or another app's, is refused", async () => {
		const faults = [{ exp: 1 }, { aud: 'another-app' }, { email_verified: false }, { nonce: null }];
		for (const [index, claims] of faults.entries()) {
			const answer = await present(await proofWith('mala@gmail.com', `s${index}`, claims));
			assert.equal(answer.status, 401, JSON.stringify(claims));
		}
	});
});

describe('the relay', () => {
	const callback = (query) => world.app.inject({ url: '/oauth/google/callback', query });

	test('forwards a code or an error, with its state, to where the flow began', async () => {
		const api = await signUp(world, 'relevo@example.com');
		for (const returnTo of ['citas://oauth', `${world.url}/app/oauth`]) {
			const { state } = await api.post('/calendar/authorize', { returnTo });
			const granted = await callback({ state, code: '4/a&b', scope: 'email' });
			assert.equal(granted.headers.location, `${returnTo}?state=${state}&code=4%2Fa%26b`);
			const denied = await callback({ state, error: 'access_denied' });
			assert.equal(denied.headers.location, `${returnTo}?state=${state}&error=access_denied`);
		}
	});

	test('never forwards to an address outside the list', async () => {
		for (const returnTo of ['https://otro.example/app/oauth', `${world.url}/app/oauth/../x`]) {
			const body = { nonce: sha256('s'), returnTo };
			const answer = await world.api.request('POST', '/auth/google/start', body);
			assert.deepEqual([answer.status, answer.body.error.field], [400, 'returnTo']);
		}
		for (const state of ['https://otro.example', '99.x', '-1.x']) {
			assert.equal((await callback({ state, code: 'c' })).statusCode, 404);
		}
	});
});

describe('connecting a calendar', () => {
	const connect = (api, answer) => api.request('POST', '/calendar/connect', answer);
	async function consent(api, account, grant) {
		const { url } = await api.post('/calendar/authorize');
		return google.consent({ url, account, grant });
	}

	test("gives the account and this week's events, and keeps the token sealed", async () => {
		const account = 'semana@gmail.com';
		const starts = ['01-03T23:00', '01-04T00:30', '01-10T23:00', '01-11T00:30'];
		for (const start of starts) {
			const [from, to] = [':00', ':30'].map((seconds) => `2027-${start}${seconds}-06:00`);
			google.insertEvent(account, { start: { dateTime: from }, end: { dateTime: to } });
		}
		const api = await signUp(world, 'semana@example.com');
		const connected = await connectCalendar(api, google, account);
		assert.deepEqual(connected, { status: 'connected', account, eventsThisWeek: 2 });
		const stored = await world.core.db.selectFrom('calendarConnections').selectAll().execute();
		assert.doesNotMatch(JSON.stringify([stored.map((row) => row.sealedRefreshToken)]), /1\/\//);
		assert.deepEqual(Object.keys((await api.get('/me')).calendar), [
			'status',
			'account',
			'lastSyncAt',
		]);
	});

	test('each failure names its cause and leaves the earlier connection', async () => {
		const { api, account } = await world.practice();
		const attempts = {
			scope_missing: await consent(api, 'otra@gmail.com', 'no_scope'),
			refresh_token_missing: await consent(api, 'otra@gmail.com', 'no_refresh_token'),
			code_invalid: { ...(await consent(api, 'otra@gmail.com')), code: '4/inventado' },
			state_invalid: { ...(await consent(api, 'otra@gmail.com')), state: '0.inventado' },
		};
		for (const [cause, answer] of Object.entries(attempts)) {
			assert.deepEqual(refusalOf(await connect(api, answer)), [400, cause]);
		}
		const { calendar } = await api.get('/me');
		assert.deepEqual([calendar.status, calendar.account], ['connected', account]);
	});

	test('a state serves only its own professional, once, and not for long', async () => {
		const [api, other] = [
			await signUp(world, 'a@example.com'),
			await signUp(world, 'b@example.com'),
		];
		const answer = await consent(api, 'a@gmail.com');
		assert.deepEqual(refusalOf(await connect(other, answer)), [400, 'state_invalid']);
		assert.equal((await connect(api, answer)).status, 200);
		assert.deepEqual(refusalOf(await connect(api, answer)), [400, 'state_invalid']);

		const slow = await consent(api, 'a@gmail.com');
		await world.advance(HOUR);
		assert.deepEqual(refusalOf(await connect(api, slow)), [400, 'state_invalid']);
	});

	test('after an outage the same answer can be tried again', async (t) => {
		t.after(google.recover);
		const api = await signUp(world, 'caida@example.com');
		const answer = await consent(api, 'caida@gmail.com');
		google.failNext({ match: 'token', count: Infinity, status: 503 });
		assert.deepEqual(refusalOf(await connect(api, answer)), [503, 'calendar_unavailable']);

		google.recover();
		google.failNext({ match: 'events.list', count: Infinity, status: 503 });
		const { body } = await connect(api, answer);
		assert.deepEqual([body.status, body.eventsThisWeek], ['connected', null]);
	});
});
