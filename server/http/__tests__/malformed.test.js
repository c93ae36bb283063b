import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createLog } from '#server/log';
import { PASSWORD, startSandbox } from '#testing/harness';
import {
	busyPractice,
	fieldsOf,
	pathWith,
	pick,
	productRoutes,
	validFields,
} from '#testing/route-walk';

const SEED = 20270106;
const ENDS_THE_FIXTURE = /^DELETE |\/logout$/;

const errors = [];
let world, practice;
before(async () => {
	world = await startSandbox({ log: createLog('error', { write: (line) => errors.push(line) }) });
	practice = await busyPractice(world, 'Luis Pérez');
});
after(() => world.close());

const awkward = fc.oneof(
	fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', '%', "'", '\\', 'constructor', 'x'.repeat(5000)),
	fc.constantFrom(
		'0000-01-01T00:00:00Z',
		'9999-12-31T23:59:59Z',
		'2027-02-30',
		'2199-12-31',
		'24:00',
	),
	fc.constantFrom(0, -1, 1.5, 2 ** 31, 1e308, null, true, [], {}, [null], { toString: 1 }),
	fc.string({ unit: 'binary' }),
	fc.uuid(),
	fc.jsonValue({ maxDepth: 2 }),
);

/** A valid object with some of `names` spoiled, so that a request gets past the first check. */
const spoiled = (valid, names) =>
	fc
		.dictionary(fc.constantFrom('other', ...names), awkward, { maxKeys: 2 })
		.map((changes) => ({ ...valid, ...changes }));

const asText = (value) =>
	(typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
const asForm = (fields) =>
	String(new URLSearchParams(Object.entries(fields).map(([name, value]) => [name, asText(value)])));

const rawBody = fc.tuple(
	fc.constantFrom(
		'application/json',
		'text/plain',
		'application/x-www-form-urlencoded',
		'multipart/form-data',
		';',
	),
	fc.oneof(fc.json(), fc.uint8Array().map(Buffer.from), fc.constant('['.repeat(30_000))),
);

function requestsFor(route) {
	const ids = { ...practice.ids, token: 'x', linkCode: practice.me.linkCode };
	const valid = { ...validFields(world, practice.ids), email: 'a@example.com', password: PASSWORD };
	const { body, querystring } = route.schema ?? {};
	const fields = spoiled(pick(valid, body), body ? fieldsOf(body) : ['email', 'password']);
	const strayIds = awkward.map((value) => encodeURIComponent(asText(value)));
	return fc.record({
		path: fc.oneof(
			{ weight: 4, arbitrary: fc.constant(pathWith(route, ids)) },
			{ weight: 1, arbitrary: strayIds.map((id) => route.url.replace(/:\w+/g, id)) },
		),
		query: spoiled(
			pick(valid, querystring),
			querystring ? fieldsOf(querystring) : ['state', 'code'],
		),
		body: fc.oneof(
			{ weight: 5, arbitrary: fields.map((one) => ['application/json', JSON.stringify(one)]) },
			{
				weight: 1,
				arbitrary: fields.map((one) => ['application/x-www-form-urlencoded', asForm(one)]),
			},
			{ weight: 2, arbitrary: rawBody },
		),
	});
}

test('no malformed request to any route gets a 500', async () => {
	const endsLast = (one, other) =>
		ENDS_THE_FIXTURE.test(one.name) - ENDS_THE_FIXTURE.test(other.name);
	let sent = 0;
	for (const [index, route] of productRoutes(world.app).sort(endsLast).entries()) {
		const { token } = ENDS_THE_FIXTURE.test(route.name) ? await world.practice() : practice;
		const property = fc.asyncProperty(requestsFor(route), async ({ path, query, body }) => {
			const answer = await world.app.inject({
				method: route.method,
				url: `${path}?${asForm(query)}`,
				headers: { authorization: `Bearer ${token}`, 'content-type': body[0] },
				body: route.method === 'GET' ? undefined : body[1],
				// Or the limit per address would answer most of them.
				remoteAddress: `192.0.2.${++sent % 250}`,
			});
			assert.ok(answer.statusCode < 500, `${route.name}: ${answer.body} ${errors.at(-1)}`);
			if (answer.statusCode >= 400 && answer.headers['content-type'].includes('json')) {
				assert.ok(answer.json().error.code && answer.json().error.message, answer.body);
			}
		});
		await fc.assert(property, { seed: SEED + index, numRuns: 60, endOnFailure: true });
	}
	await world.settle();
	assert.deepEqual(errors, []);
});

function deliver(body) {
	const signature = createHmac('sha256', world.core.settings.whatsappAppSecret).update(body);
	return world.app.inject({
		method: 'POST',
		url: '/webhooks/whatsapp',
		headers: {
			'content-type': 'application/json',
			'x-hub-signature-256': `sha256=${signature.digest('hex')}`,
		},
		body,
	});
}

const pathsIn = (value, path = []) =>
	Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, inner]) => [
		[...path, key],
		...pathsIn(inner, [...path, key]),
	]);

test('a signed webhook with any part spoiled gets no 500, and the assistant carries on', async () => {
	const live = await world.practice();
	const actions = [{ text: live.linkText }, { tap: 'x' }, { media: 'image', text: 'foto' }];
	let count = 0;
	const choices = [fc.constantFrom(...actions), fc.nat(), awkward];
	const property = fc.asyncProperty(...choices, async (action, place, value) => {
		const from = `52133${String(++count).padStart(8, '0')}`;
		const body = structuredClone(world.standIns.whatsapp.inboundBody({ from, ...action }));
		body.entry[0].changes[0].value.statuses = [
			{
				id: 'wamid.x',
				status: 'failed',
				biz_opaque_callback_data: 'x',
				errors: [{ code: 131026 }],
			},
		];
		const paths = pathsIn(body);
		const path = paths[place % paths.length];
		path.slice(0, -1).reduce((inner, key) => inner[key], body)[path.at(-1)] = value;
		const { statusCode } = await deliver(JSON.stringify(body));
		assert.ok([200, 400].includes(statusCode), `${path.join('.')}: ${errors.at(-1)}`);
	});
	await fc.assert(property, { seed: SEED, numRuns: 300, endOnFailure: true });
	const raw = fc.asyncProperty(
		rawBody,
		async ([, body]) => (await deliver(body)).statusCode === 400,
	);
	await fc.assert(raw, { seed: SEED });

	await world.settle();
	assert.deepEqual(errors, []);
	assert.match((await world.patient().say(live.linkText)).text, /Ana Torres/);
});

test('a body past 64 kB, or a webhook past 4 MB, gets a 413', async () => {
	const { api } = await world.practice();
	const { status, body } = await api.request('PATCH', '/me', { greeting: 'a'.repeat(66_000) });
	assert.deepEqual([status, body.error.code], [413, 'too_large']);
	const padded = (size) =>
		JSON.stringify({ object: 'whatsapp_business_account', entry: [] }).padEnd(size);
	assert.equal((await deliver(padded(4 * 2 ** 20))).statusCode, 200);
	assert.equal((await deliver(padded(4 * 2 ** 20 + 1))).statusCode, 413);
});
