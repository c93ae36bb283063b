import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DEMO_SIGN_IN } from '#sandbox/demo';
import { apiClient } from '#sandbox/practice-setup';
import { audit } from '#testing/audit';
import { startCluster } from '#testing/cluster';
import { startCitas } from '#testing/command';
import { startSandbox } from '#testing/harness';
import { slotsIn } from '#testing/players';
import { freePort } from '#testing/ports';
import { createTestDatabase } from '#testing/postgres';
import { scratchFolder } from '#testing/sandbox-command';
import { until } from '#testing/until';

const cluster = await startCluster({ processes: 1, environment: { SERVICE_TIMEOUT_MS: 600_000 } });
after(cluster.close);
const [server] = cluster.servers;
const { google, whatsapp } = cluster.standIns;

const statusOf = async (...request) => (await apiClient(server.url).request(...request)).status;

test('production has no sandbox route, demo account or free purchase', async () => {
	for (const path of ['/sandbox/', '/sandbox/info', '/sandbox/push/sent', '/app/']) {
		assert.equal(await statusOf('GET', path), 404, path);
	}
	for (const path of ['/sandbox/clock', '/sandbox/whatsapp/inbound', '/sandbox/google/consent']) {
		assert.equal(await statusOf('POST', path, {}), 404, path);
	}
	assert.equal(await statusOf('POST', '/auth/login', DEMO_SIGN_IN), 401);
	assert.deepEqual(await cluster.query('select id from professionals'), []);
	await assert.rejects(cluster.practice({ pro: 'yearly' }), /409.*store_unavailable/);
});

test('it refuses a sandbox database', async (t) => {
	const database = await createTestDatabase();
	t.after(database.drop);
	await (await startSandbox({ databaseUrl: database.url })).close();

	const environment = { ...cluster.environment, DATABASE_URL: database.url, PORT: 0 };
	const { code, output } = await startCitas(['serve'], { environment }).ended;

	assert.equal(code, 1);
	assert.match(output, /^This is a sandbox database/);
});

test('it says when a newer version has migrated the database', async (t) => {
	await cluster.query(`insert into kysely_migration values ('999-later', '2100-01-01T00:00:00Z')`);
	t.after(() => cluster.query(`delete from kysely_migration where name = '999-later'`));

	const environment = { ...cluster.environment, PORT: 0 };
	const { code, output } = await startCitas(['serve'], { environment }).ended;

	assert.equal(code, 1);
	assert.match(output, /^A newer version of Citas has migrated this database/);
});

test('it says when its user may not create the tables', async (t) => {
	const database = await createTestDatabase();
	t.after(database.drop);
	// A role that every server has, and that may create nothing.
	const url = new URL(database.url);
	url.searchParams.set('options', '-c role=pg_monitor');

	const environment = { ...cluster.environment, DATABASE_URL: url.href, PORT: 0 };
	const { code, output } = await startCitas(['serve'], { environment }).ended;

	assert.equal(code, 1);
	assert.match(output, /^The user in DATABASE_URL must own its database/);
});

test('the sandbox refuses a production database', async () => {
	const environment = { SANDBOX_DATABASE_URL: cluster.environment.DATABASE_URL };
	const args = ['sandbox', '--empty', '--port', '0', '--data', scratchFolder()];

	const { code, output } = await startCitas(args, { environment }).ended;

	assert.equal(code, 1);
	assert.match(output, /^This is a production database/);
});

test('without its database it is alive but not ready, and acknowledges nothing', async () => {
	const patient = cluster.patient();
	const { linkText } = await cluster.practice();
	await cluster.database.allowConnections(false);
	await cluster.cutConnections();

	await until('readiness to end', async () => (await statusOf('GET', '/health')) === 503);
	assert.equal(await statusOf('GET', '/health/live'), 200);
	assert.ok((await whatsapp.inbound({ from: patient.from, text: linkText })) >= 500);

	await cluster.database.allowConnections(true);
	await until('the redelivered message to be answered', () => patient.received().length === 1);
	assert.equal(await statusOf('GET', '/health'), 200);
});

test('on SIGTERM it finishes the booking under way, then exits with 0', async () => {
	const practice = await cluster.practice();
	const patient = cluster.patient();
	const [slot] = slotsIn(await patient.join(practice));
	google.failNext({ match: 'events.insert', mode: 'stall' });
	await whatsapp.inbound({ from: patient.from, tap: slot.id });
	await until('the write to hang', () => google.calls['events.insert']);

	const stopped = server.stop('SIGTERM');
	await until('the port to close', () =>
		statusOf('GET', '/health').then(
			() => false,
			() => true,
		),
	);
	google.recover();

	assert.equal((await stopped).code, 0);
	assert.deepEqual(await cluster.query('select status from appointments'), [{ status: 'booked' }]);
	await server.start();
	await cluster.settle();
	assert.match(patient.received().at(-1).text, /agendada/);
	assert.deepEqual(await audit(cluster), []);
});

test('a forwarded address counts only when a trusted proxy gives it', async (t) => {
	const port = await freePort();
	const proxied = `http://127.0.0.1:${port}`;
	const environment = { ...cluster.environment, PORT: port, TRUSTED_PROXIES: '127.0.0.1' };
	const command = startCitas(['serve'], { environment });
	t.after(() => command.stop());
	await command.untilHealthy(proxied);

	const isLimited = async (url, forwardedFor) => {
		const request = { method: 'POST', headers: { 'x-forwarded-for': forwardedFor } };
		return (await fetch(`${url}/auth/login`, request)).status === 429;
	};
	const limitedOf = async (count, call) =>
		(await Promise.all(Array.from({ length: count }, call))).filter(Boolean).length;

	// What the client itself put in the header comes first, and the proxy's word last.
	assert.equal(await limitedOf(65, (_, n) => isLimited(proxied, `192.0.2.${n}, 203.0.113.7`)), 5);
	assert.equal(await isLimited(proxied, '203.0.113.8'), false);
	await cluster.query('delete from attempts');
	assert.equal(await limitedOf(65, (_, n) => isLimited(server.url, `192.0.2.${n}`)), 5);
});
