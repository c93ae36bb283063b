import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, before, test } from 'node:test';
import { apiClient } from '#sandbox/practice-setup';
import { TEMPLATES } from '#server/services/whatsapp/templates';
import { submitForm, tryPassword } from '#testing/accounts';
import { startCluster } from '#testing/cluster';
import { startCitas } from '#testing/command';
import { freePort } from '#testing/ports';
import { createTestDatabase, postgresProgram } from '#testing/postgres';

let cluster;
before(async () => (cluster = await startCluster({ processes: 1 })));
after(() => cluster.close());

const start = (args, changes) =>
	startCitas(args, { environment: { ...cluster.environment, ...changes } });
const citas = (line, changes) => start(line.split(' '), changes).ended;

test('doctor passes a sound installation, and gives the remedy for each wrong setting', async () => {
	await cluster.practice();
	assert.match((await citas('doctor')).output, /Set PUBLIC_URL to an https address/);
	const sound = await citas('doctor', { PUBLIC_URL: 'https://citas.example' });
	assert.deepEqual([sound.code, sound.output.match(/^ok /gm).length], [0, 5], sound.output);

	const wrong = 'x'.repeat(40);
	const settings = { WHATSAPP_TOKEN: wrong, GOOGLE_CLIENT_SECRET: wrong, SECRET_KEY: wrong };
	const { code, output } = await citas('doctor', settings);
	assert.equal(code, 1);
	for (const name of Object.keys(settings)) assert.match(output, new RegExp(`^ {6}.*${name}`, 'm'));
});

test('doctor does not blame a setting for an outage', async (t) => {
	for (const service of [cluster.standIns.google, cluster.standIns.whatsapp]) {
		service.failNext({ count: Infinity, status: 503 });
		t.after(service.recover);
	}
	const { code, output } = await citas('doctor');
	assert.deepEqual([code, output.match(/The fault is theirs/g).length], [1, 3], output);
});

test('templates that Meta lacks are reported, and submitted once', async () => {
	cluster.standIns.whatsapp.forgetTemplates();
	assert.match((await citas('doctor')).output, /MISSING\n.*citas templates submit/);
	assert.equal(
		(await citas('templates submit')).output.match(/submitted now/g).length,
		Object.keys(TEMPLATES).length,
	);
	assert.doesNotMatch((await citas('templates submit')).output, /submitted now/);
});

test('the operator grants Pro, resets a password and deletes an account', async () => {
	const { api, email } = await cluster.practice({ pro: false });
	assert.equal((await citas(`grant ${email.toUpperCase()} yearly --periods 2`)).code, 0);
	const { active, periodEnd } = await api.get('/billing/entitlement');
	assert.deepEqual(
		[active, Math.round((Date.parse(periodEnd) - Date.now()) / 365 / 864e5)],
		[true, 2],
	);
	assert.match((await citas('grant nadie@example.com monthly')).output, /^No account has/);

	const link = (await citas(`reset-link ${email}`)).output.trim();
	await submitForm(link, { password: 'clave del operador' });
	const signIn = async () =>
		(await tryPassword({ api: apiClient(cluster.url) }, email, 'clave del operador')).status;

	assert.match((await citas(`delete-account ${email}`)).output, /Add --yes/);
	assert.equal(await signIn(), 200);
	await citas(`delete-account ${email} --yes`);
	assert.equal(await signIn(), 401);
});

test('a server on a restored backup has the sessions, appointments and calendar access', async (t) => {
	const practice = await cluster.practice();
	const patient = cluster.patient();
	await patient.join(practice);
	const { id } = await patient.book(practice);

	const dump = execFileSync(postgresProgram('pg_dump'), ['--format=custom', cluster.database.url]);
	const copy = await createTestDatabase();
	const options = ['--no-owner', '--single-transaction', '--dbname', copy.url];
	execFileSync(postgresProgram('pg_restore'), options, { input: dump });

	const port = await freePort();
	const server = start(['serve'], { DATABASE_URL: copy.url, PORT: port });
	t.after(() => server.stop().then(copy.drop));
	await server.untilHealthy(`http://127.0.0.1:${port}`);
	const restored = apiClient(`http://127.0.0.1:${port}`, practice.token);
	const path = `/appointments/${id}`;
	assert.deepEqual(await restored.get(path), await practice.api.get(path));
	const thursday = new Date(cluster.next(4, '09:00')).toISOString();
	assert.equal((await restored.post(`${path}/move`, { start: thursday })).status, 'moved');
});
