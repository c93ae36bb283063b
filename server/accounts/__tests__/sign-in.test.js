import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { isLinkCode } from '#schemas/link-code';
import { apiClient } from '#sandbox/practice-setup';
import { DAY, MINUTE } from '#server/clock';
import { openPage, refusalOf, signUp, submitForm, tryPassword } from '#testing/accounts';
import { PASSWORD, startSandbox } from '#testing/harness';
import { createResetLink } from '../password-reset.js';

let world;
before(async () => (world = await startSandbox()));
beforeEach(() => world.advance(MINUTE));
after(() => world.close());

const statusOfMe = async (api) => (await api.request('GET', '/me')).status;
const trySignUp = (body) => world.api.request('POST', '/auth/signup', body);

async function secondPhone(email) {
	return apiClient(world.url, (await tryPassword(world, email)).body.token);
}

test('a new account has a link with its code, and nothing else done', async () => {
	const me = await (await signUp(world, 'nueva@example.com')).get('/me');
	assert.ok(isLinkCode(me.linkCode));
	const link = new URL(me.link);
	assert.equal(link.origin + link.pathname, 'https://wa.me/525500000000');
	assert.ok(link.searchParams.get('text').endsWith(me.linkCode));
	assert.deepEqual(
		[me.onboardingStep, me.calendar, me.entitlement.active, me.marketingOptIn, me.assistant],
		[0, null, false, false, { live: false, reason: 'onboarding' }],
	);
});

test('an address typed with capitals or stray spaces is the same account', async () => {
	const me = await (await signUp(world, ' Ana.Ruiz@Example.com ')).get('/me');
	assert.equal(me.email, 'ana.ruiz@example.com');
	assert.equal((await (await secondPhone('ANA.RUIZ @example.com\u200b')).get('/me')).id, me.id);
	const again = await trySignUp({ email: 'ana.ruiz@EXAMPLE.com', password: PASSWORD });
	assert.deepEqual(refusalOf(again), [409, 'email_taken']);
});

test('sign-ups that race make one account', async () => {
	const body = { email: 'carrera@example.com', password: PASSWORD };
	const answers = await Promise.all([1, 2, 3, 4].map(() => trySignUp(body)));
	assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409, 409]);
});

test('a refusal names the field at fault', async () => {
	const fieldOf = async (body) => (await trySignUp(body)).body.error.field;
	assert.equal(await fieldOf({ email: 'ana@', password: PASSWORD }), 'email');
	assert.equal(await fieldOf({ email: 'ana@example.com', password: 'corta' }), 'password');
});

test('a password matches whichever way a keyboard composes its accents', async () => {
	await signUp(world, 'acentos@example.com', { password: 'contraseña' });
	const answer = await tryPassword(world, 'acentos@example.com', 'contrasen\u0303a');
	assert.equal(answer.status, 200);
});

test('neither a password nor a token is stored as given', async () => {
	const { token } = (await trySignUp({ email: 'hash@example.com', password: PASSWORD })).body;
	const rows = (table) => world.core.db.selectFrom(table).selectAll().execute();
	const stored = JSON.stringify([await rows('professionals'), await rows('sessions')]);
	assert.match(stored, /\$argon2id\$/);
	assert.ok(!stored.includes(token) && !stored.includes(PASSWORD));
});

test('an unknown address and a wrong password get the same answer', async () => {
	await signUp(world, 'conocida@example.com');
	const wrong = await tryPassword(world, 'conocida@example.com', 'otra clave');
	assert.deepEqual(refusalOf(wrong), [401, 'wrong_credentials']);
	assert.deepEqual(await tryPassword(world, 'nadie@example.com'), wrong);
});

test('ten failures lock an account for 15 minutes, even when they come at once', async () => {
	const email = 'bloqueo@example.com';
	const api = await signUp(world, email);
	const guesses = Array.from({ length: 14 }, () => tryPassword(world, email, 'adivinanza'));
	const statuses = (await Promise.all(guesses)).map(({ status }) => status);
	assert.deepEqual(statuses.sort(), [...Array(10).fill(401), ...Array(4).fill(429)]);
	await world.advance(10 * MINUTE);
	assert.equal((await tryPassword(world, email)).status, 429);
	assert.equal(await statusOfMe(api), 200);
	await world.advance(5 * MINUTE);
	assert.equal((await tryPassword(world, email)).status, 200);
});

test('successful sign-ins never lock an account', async () => {
	await signUp(world, 'frecuente@example.com');
	for (let count = 0; count < 12; count++) {
		assert.equal((await tryPassword(world, 'frecuente@example.com')).status, 200);
	}
});

test('one network address gets 60 sign-in and sign-up calls a minute', async () => {
	const call = (url, address) =>
		world.app.inject({ method: 'POST', url, headers: { 'x-forwarded-for': address }, body: {} });
	const paths = ['/auth/login', '/auth/signup', '/auth/google'];
	for (let count = 0; count < 60; count++) {
		assert.equal((await call(paths[count % 3], `2001:db8::${count + 1}`)).statusCode, 400);
	}
	const refused = await call('/auth/signup', '2001:db8::ffff');
	assert.deepEqual([refused.statusCode, refused.json().error.code], [429, 'too_many_requests']);
	assert.ok(refused.headers['retry-after'] > 0);
	assert.match((await call('/eliminar-cuenta', '2001:db8::1')).body, /<h1>Espera un momento/);
	assert.equal((await call('/auth/login', '192.0.2.1')).statusCode, 400);
	await world.advance(MINUTE);
	assert.equal((await call('/auth/login', '2001:db8::1')).statusCode, 400);
});

test('a client that is no trusted proxy cannot choose its address', async () => {
	const call = (count) =>
		world.app.inject({
			method: 'POST',
			url: '/auth/login',
			remoteAddress: '192.0.2.7',
			headers: { 'x-forwarded-for': `198.51.100.${count}` },
		});
	for (let count = 0; count < 60; count++) await call(count);
	assert.equal((await call(60)).statusCode, 429);
});

test('signing out ends that session alone', async () => {
	const first = await signUp(world, 'salida@example.com');
	const second = await secondPhone('salida@example.com');
	assert.equal((await first.request('POST', '/auth/logout')).status, 204);
	assert.deepEqual([await statusOfMe(first), await statusOfMe(second)], [401, 200]);
});

test('a reset link sets the password once, lifts a lock and signs every phone out', async () => {
	const email = 'olvido@example.com';
	const api = await signUp(world, email);
	for (let count = 0; count < 11; count++) await tryPassword(world, email, 'no me acuerdo');
	const link = await createResetLink(world.core, (await api.get('/me')).id);

	assert.equal((await openPage(link)).status, 200);
	const tooShort = await submitForm(link, { password: 'corta' });
	assert.equal(tooShort.status, 400);
	assert.match(tooShort.text, /Usa al menos 8 caracteres/);
	assert.match((await submitForm(link, { password: 'mi clave nueva' })).text, /contraseña cambió/);

	assert.equal(await statusOfMe(api), 401);
	assert.equal((await submitForm(link, { password: 'otra clave más' })).status, 404);
	assert.equal((await tryPassword(world, email)).status, 401);
	assert.equal((await tryPassword(world, email, 'mi clave nueva')).status, 200);
});

test('a reset link ends with a newer one, or after a day', async () => {
	const { id } = await (await signUp(world, 'enlaces@example.com')).get('/me');
	const older = await createResetLink(world.core, id);
	const newer = await createResetLink(world.core, id);
	assert.equal((await openPage(older)).status, 404);
	assert.equal((await openPage(newer)).status, 200);
	await world.advance(DAY);
	assert.equal((await openPage(newer)).status, 404);
});

test('a session in use lasts, and an abandoned one is purged with the spent counters', async () => {
	const inUse = await signUp(world, 'constante@example.com');
	const abandoned = await secondPhone('constante@example.com');
	await world.advance(300 * DAY);
	await inUse.get('/me');
	await world.advance(300 * DAY);
	assert.deepEqual([await statusOfMe(inUse), await statusOfMe(abandoned)], [200, 401]);
	const count = async (table) =>
		(await world.core.db.selectFrom(table).selectAll().execute()).length;
	assert.deepEqual(
		await Promise.all(['sessions', 'attempts', 'oneTimeTokens'].map(count)),
		[1, 0, 0],
	);
});
