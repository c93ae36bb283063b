import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { MARKETING_WORDING_VERSION, marketingWording } from '#schemas/marketing';
import { DAY, MINUTE } from '#server/clock';
import { sha256 } from '#server/keys';
import { openPage, signInWithGoogle, signUp, submitForm } from '#testing/accounts';
import { PASSWORD, startSandbox } from '#testing/harness';

let world;
before(async () => (world = await startSandbox()));
beforeEach(() => world.advance(MINUTE));
after(() => world.close());

const download = async (path) =>
	Buffer.from(await (await fetch(`${world.url}/sandbox/marketing/${path}`)).arrayBuffer());
const list = async (path) => parse(await download(path), { bom: true, columns: true });
const exported = async (email) => (await list('export')).find((row) => row.email === email);
const history = async (email) =>
	(await list(`history/${sha256(email)}`)).map((row) => `${row.place} ${row.opted_in}`);
const subscribe = (email) => signUp(world, email, { marketingOptIn: true });
const choose = (api, marketingOptIn, marketingPlace) =>
	api.patch('/me', { marketingOptIn, marketingPlace });
const isOptedIn = async (api) => (await api.get('/me')).marketingOptIn;

describe('the choice', () => {
	test('is off, and unrecorded, unless the box is ticked', async () => {
		const me = await (await signUp(world, 'sin@example.com')).get('/me');
		assert.deepEqual([me.marketingOptIn, me.marketingChangedAt], [false, null]);
		assert.deepEqual(await history('sin@example.com'), []);
	});

	test('is saved with a Google sign-up, and no later sign-in changes it', async () => {
		await signInWithGoogle(world, 'si@gmail.com', { marketingOptIn: true });
		await signInWithGoogle(world, 'no@gmail.com', { marketingOptIn: false });
		await signInWithGoogle(world, 'si@gmail.com', { marketingOptIn: false });
		await signInWithGoogle(world, 'no@gmail.com', { marketingOptIn: true });
		await signUp(world, 'clave@example.com');
		const email = 'clave@example.com';
		await world.api.post('/auth/login', { email, password: PASSWORD, marketingOptIn: true });
		assert.deepEqual(await history('si@gmail.com'), ['signup true']);
		assert.deepEqual([await history('no@gmail.com'), await history(email)], [[], []]);
		assert.equal((await exported('si@gmail.com')).email_verified, 'true');
	});

	test('takes only a boolean, and only the places that have a toggle', async () => {
		const api = await subscribe('tipos@example.com');
		const bodies = ['false', 0, null, []].map((marketingOptIn) => ({ marketingOptIn }));
		for (const body of [...bodies, { marketingOptIn: false, marketingPlace: 'link' }]) {
			assert.equal((await api.request('PATCH', '/me', body)).status, 400);
		}
		assert.equal(await isOptedIn(api), true);
	});

	test('is recorded at each real change, with its place, and at nothing else', async () => {
		const api = await subscribe('cambios@example.com');
		const { marketingChangedAt } = await api.get('/me');
		await world.advance(MINUTE);
		await api.patch('/me', { displayName: 'Dra. Paz' });
		assert.equal((await choose(api, true)).marketingChangedAt, marketingChangedAt);
		assert.ok((await choose(api, false, 'paywall')).marketingChangedAt > marketingChangedAt);
		await choose(api, true);
		const expected = ['signup true', 'paywall false', 'settings true'];
		assert.deepEqual(await history('cambios@example.com'), expected);
	});

	test('agrees with its record when taps race', async () => {
		const api = await subscribe('carrera@example.com');
		await Promise.all(Array.from({ length: 20 }, (_, index) => choose(api, index % 3 === 0)));
		const values = (await history('carrera@example.com')).map((entry) => entry.endsWith('true'));
		assert.deepEqual(
			values,
			values.map((_, index) => index % 2 === 0),
		);
		assert.equal(values.at(-1), await isOptedIn(api));
	});

	test('cannot be rewritten or removed from the record', async () => {
		await subscribe('fija@example.com');
		const statements = [
			'update marketing_consents set opted_in = not opted_in',
			"update marketing_consents set email = null, professional_id = null, place = 'link'",
			'delete from marketing_consents',
			'truncate marketing_consents',
		];
		for (const statement of statements) {
			await assert.rejects(sql.raw(statement).execute(world.core.db), /append-only/);
		}
	});
});

describe('the export', () => {
	test('holds those opted in now, with their proof', async () => {
		const api = await subscribe('lista@example.com');
		await choose(await subscribe('retirada@example.com'), false);
		await choose(api, false);
		const me = await api.patch('/me', {
			displayName: 'Dra. Núñez, "Mati"',
			marketingOptIn: true,
			marketingPlace: 'paywall',
		});
		const { unsubscribe_url: link, ...row } = await exported(me.email);
		assert.deepEqual(row, {
			name: 'Dra. Núñez, "Mati"',
			email: me.email,
			email_verified: 'false',
			consented_at: me.marketingChangedAt,
			consent_place: 'paywall',
			wording_version: MARKETING_WORDING_VERSION,
			wording: marketingWording(me.email),
			email_sha256: sha256(me.email),
		});
		assert.doesNotMatch(link, /lista|example/);
		assert.equal(await exported('retirada@example.com'), undefined);
	});

	test('opens in Excel with its accents, and no cell can run as a formula', async () => {
		const api = await subscribe('+formula@example.com');
		for (const displayName of ['=SUM(A1)', '+1+a', '-a', '@a', '\t=a']) {
			await api.patch('/me', { displayName });
			assert.equal((await exported("'+formula@example.com")).name, `'${displayName.trim()}`);
		}
		await api.patch('/me', { displayName: 'Ana;=SUM(A1)' });
		const file = await download('export');
		assert.deepEqual([...file.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
		assert.ok(file.includes('\r\n"Ana;=SUM(A1)",'));
	});

	test('lists each account once across batches', async () => {
		await sql`
			with created as (
				insert into professionals (email, link_code, marketing_opt_in, created_at)
				select n || '@lote.example', n, true, now() from generate_series(1, 2500) as n
				returning id, email
			)
			insert into marketing_consents
				(professional_id, email, email_sha256, opted_in, place, wording_version, changed_at)
			select id, email, email, true, 'signup', ${MARKETING_WORDING_VERSION}, now() from created
		`.execute(world.core.db);
		const emails = (await list('export'))
			.map(({ email }) => email)
			.filter((one) => /lote/.test(one));
		assert.deepEqual([emails.length, new Set(emails).size], [2500, 2500]);
	});
});

describe('the withdrawals', () => {
	test('are the last words since a date, with the deleted only as a hash', async () => {
		await choose(await subscribe('antes@example.com'), false);
		const names = ['baja', 'vuelve', 'borrada', 'renace'];
		const [leaves, returns, deleted, reborn] = await Promise.all(
			names.map((name) => subscribe(`${name}@example.com`)),
		);
		const { now: since } = await world.advance(DAY);
		await choose(leaves, false);
		await choose(returns, false);
		await choose(returns, true);
		await deleted.delete('/me');
		await reborn.delete('/me');
		await subscribe('renace@example.com');
		await (await signUp(world, 'nunca@example.com')).delete('/me');

		const rows = await list(`withdrawals?since=${since}`);
		assert.deepEqual(
			rows.map((row) => [row.place, row.email, row.email_sha256]),
			[
				['settings', 'baja@example.com', sha256('baja@example.com')],
				['deletion', '', sha256('borrada@example.com')],
			],
		);
		assert.deepEqual(await history('borrada@example.com'), ['signup true', 'deletion false']);
		const record = await world.core.db.selectFrom('marketingConsents').selectAll().execute();
		assert.doesNotMatch(JSON.stringify(record), /borrada|nunca/);
	});
});

describe('the unsubscribe link', () => {
	async function subscriber(email) {
		const api = await subscribe(email);
		return { api, link: (await exported(email)).unsubscribe_url };
	}

	test('shows one button on GET, acts on POST, and can be repeated or undone', async () => {
		const { api, link } = await subscriber('enlace@example.com');
		const page = await openPage(link);
		assert.equal(page.text.match(/<button/g).length, 1);
		assert.doesNotMatch(page.text, /enlace@/);
		assert.equal(await isOptedIn(api), true);

		const stopped = await submitForm(link);
		assert.match(stopped.text, /Te diste de baja/);
		assert.deepEqual(await submitForm(link), stopped);
		assert.equal(await isOptedIn(api), false);

		const [, undo] = stopped.text.match(/action="(.*?)"/);
		assert.match((await submitForm(undo)).text, /Seguirás recibiendo/);
		assert.equal(await isOptedIn(api), true);
		assert.deepEqual(await history('enlace@example.com'), [
			'signup true',
			'link false',
			'link true',
		]);
	});

	test('takes one-click in either encoding, or no body, and never redirects', async () => {
		const { api, link } = await subscriber('un.clic@example.com');
		const multipart = new FormData();
		multipart.set('List-Unsubscribe', 'One-Click');
		for (const body of [multipart, new URLSearchParams(multipart), undefined]) {
			await choose(api, true);
			assert.equal((await openPage(link, { method: 'POST', body })).status, 200);
			assert.equal(await isOptedIn(api), false);
		}
	});

	test('cannot undo a withdrawal that was made in the app', async () => {
		const { api, link } = await subscriber('reenviado@example.com');
		await choose(api, false);
		await submitForm(link);
		assert.doesNotMatch((await submitForm(`${link}/deshacer`)).text, /<button/);
		assert.equal(await isOptedIn(api), false);
	});

	test('when altered gets one page, whatever is wrong, and changes nothing', async () => {
		const { api, link } = await subscriber('firma@example.com');
		const other = await subscriber('otra.firma@example.com');
		const borrowed = link.slice(0, -32) + other.link.slice(-32);
		const bare = `${world.url}/baja`;
		const page = await openPage(`${bare}/x`);
		assert.deepEqual([page.status, /no es válido/.test(page.text)], [404, true]);
		for (const bad of [borrowed, link.slice(0, -1), `${link}0`, `${link}/x`, bare, `${bare}/`]) {
			assert.deepEqual(await openPage(bad), page, bad);
			assert.deepEqual(await submitForm(bad), page, bad);
		}
		assert.deepEqual([await isOptedIn(api), await isOptedIn(other.api)], [true, true]);
	});

	test('still works years later, and after the account is gone', async () => {
		const [kept, gone] = [
			await subscriber('vieja@example.com'),
			await subscriber('ida@example.com'),
		];
		await gone.api.delete('/me');
		await world.advance(2000 * DAY);
		for (const { link } of [kept, gone]) assert.match((await submitForm(link)).text, /de baja/);
		assert.equal(await exported('vieja@example.com'), undefined);
	});
});
