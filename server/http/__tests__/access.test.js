import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { apiClient } from '#sandbox/practice-setup';
import { SESSION_ENDED } from '#server/accounts/sessions';
import { startSandbox } from '#testing/harness';
import {
	busyPractice,
	fieldsOf,
	pathWith,
	pick,
	productRoutes,
	validFields,
} from '#testing/route-walk';
import { openSocket } from '#testing/sockets';

const PUBLIC = [
	'GET /aviso/:linkCode',
	'GET /baja/:token',
	'GET /eliminar-cuenta',
	'GET /health',
	'GET /health/live',
	'GET /oauth/google/callback',
	'GET /oauth/google/relay.js',
	'GET /privacidad',
	'GET /restablecer/:token',
	'GET /terminos',
	'GET /webhooks/whatsapp',
	'POST /auth/google',
	'POST /auth/google/start',
	'POST /auth/login',
	'POST /auth/signup',
	'POST /baja/:token',
	'POST /baja/:token/deshacer',
	'POST /eliminar-cuenta',
	'POST /restablecer/:token',
	'POST /webhooks/google',
	'POST /webhooks/whatsapp',
];
const ENDS_THE_SESSION = ['POST /auth/logout', 'DELETE /me'];

let world, owner, guarded;
before(async () => {
	world = await startSandbox();
	owner = await busyPractice(world, 'Ximena Quiroga');
	guarded = productRoutes(world.app).filter(({ config }) => !config?.public);
});
after(() => world.close());

function call(api, route, ids) {
	const values = validFields(world, ids);
	const query = new URLSearchParams(pick(values, route.schema?.querystring));
	const body = route.method === 'GET' ? undefined : pick(values, route.schema?.body);
	return api.request(route.method, `${pathWith(route, ids)}?${query}`, body);
}

const namesARecord = ({ url, schema }) =>
	url.includes(':') ||
	[...fieldsOf(schema?.body), ...fieldsOf(schema?.querystring)].some((name) => name in owner.ids);

test('only these routes are public', () => {
	const open = productRoutes(world.app).filter(({ config }) => config?.public);
	assert.deepEqual(open.map(({ name }) => name).sort(), PUBLIC);
});

test('every other route refuses a missing, made-up or ended token', async () => {
	const signedOut = await world.practice();
	await signedOut.api.post('/auth/logout');
	assert.ok(guarded.length > 30);
	for (const api of [world.api, apiClient(world.url, 'inventado'), signedOut.api]) {
		for (const route of guarded) {
			assert.equal((await call(api, route, owner.ids)).status, 401, route.name);
		}
	}
});

test("no route shows or changes another professional's records", async () => {
	const { patientId, conversationId } = owner.ids;
	const paths = [
		`/patients/${patientId}/export`,
		`/conversations/${conversationId}`,
		'/availability',
	];
	const everything = async () => [
		await Promise.all([...paths, '/reminder-settings'].map((path) => owner.api.get(path))),
		await owner.events(),
		owner.patient.received(),
	];
	const untouched = await everything();
	const secrets = [...Object.values(owner.ids), owner.id, 'Ximena', owner.patient.from.slice(-10)];

	let other = await world.practice();
	for (const route of guarded) {
		const { status, body } = await call(other.api, route, owner.ids);
		const isEmptyList = status === 200 && route.name === 'GET /appointments' && !body.items.length;
		if (namesARecord(route) && !isEmptyList) assert.equal(status, 404, route.name);
		const unfiltered = route.method === 'GET' && (await other.api.request('GET', route.url));
		const shown = JSON.stringify([body, unfiltered]);
		for (const secret of secrets)
			assert.ok(!shown.includes(secret), `${route.name} shows ${secret}`);
		if (ENDS_THE_SESSION.includes(route.name)) other = await world.practice();
	}
	await world.settle();
	assert.deepEqual(await everything(), untouched);
});

test("one's own conversation gives no way to another's message", async () => {
	const other = await busyPractice(world, 'Otro Paciente');
	const ids = { ...other.ids, messageId: owner.ids.messageId };
	for (const route of guarded.filter(({ url }) => url.includes(':messageId'))) {
		assert.equal((await call(other.api, route, ids)).status, 404, route.name);
	}
});

test('the same calls find the records for their owner, so those refusals were about ownership', async () => {
	const own = await busyPractice(world, 'Paciente Propio');
	const erasesLast = (one, other) => (one.method === 'DELETE') - (other.method === 'DELETE');
	for (const route of guarded.filter(namesARecord).sort(erasesLast)) {
		const { status } = await call(own.api, route, own.ids);
		assert.ok(status < 300 || status === 409, `${route.name} answered ${status}`);
	}
});

function announcedEvents() {
	const server = new URL('../../', import.meta.url);
	const sources = readdirSync(server, { recursive: true })
		.filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
		.map((file) => readFileSync(new URL(file, server), 'utf8'));
	const calls = sources.join().matchAll(/\.announce\([^']*?'(\w+:\w+)'/g);
	return [...new Set([...calls].map(([, name]) => name))].sort();
}

test('every realtime event reaches its own professional alone, and holds ids only', async (t) => {
	const events = announcedEvents();
	const [practice, other] = [await world.practice(), await world.practice()];
	const own = await openSocket(t, world.url, practice.token);
	const stranger = await openSocket(t, world.url, other.token);
	for (const name of [...events, SESSION_ENDED, 'join']) stranger.socket.emit(name, practice.id);

	const patient = world.patient();
	await patient.join(practice);
	const { patientId } = await patient.book(practice);
	await patient.say('quiero hablar con el profesional');
	const [{ id }] = await practice.conversations();
	await practice.api.post(`/conversations/${id}/resolve`);
	await practice.api.patch(`/patients/${patientId}`, { assistantPaused: true });
	await world.api.post(`/sandbox/google/${practice.account}/revoke`);
	await world.advance(600_000);
	await practice.api.delete(`/patients/${patientId}`);
	await own.heard('patient:erased');

	assert.deepEqual([...new Set(own.events.map(([name]) => name))].sort(), events);
	for (const value of own.events.flatMap(([, payload]) => Object.values(payload))) {
		assert.match(value, /^([\da-f-]{36}|requested)$/);
	}
	// Events keep their order, so anything that leaked would have come before this one.
	await world.core.transact(async (tx) => tx.announce(other.id, 'last'));
	await stranger.heard('last');
	assert.deepEqual(stranger.events, [['last', {}]]);
});
