import assert from 'node:assert/strict';
import { once } from 'node:events';
import { cpSync, symlinkSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { apiClient } from '#sandbox/practice-setup';
import { HOUR } from '#server/clock';
import { startCitas } from '#testing/command';
import { START } from '#testing/harness';
import { bookFromLink, runDemo, scratchFolder } from '#testing/sandbox-command';

const ROOT = path.join(import.meta.dirname, '..', '..');
const PHONE = '5215511112222';

/** The command outside the checkout, where it would spend minutes on the app's web build. */
function commandWithoutApp() {
	const folder = scratchFolder();
	const inBoth = (name) => [path.join(ROOT, name), path.join(folder, name)];
	for (const name of ['cli', 'package.json']) cpSync(...inBoth(name), { recursive: true });
	for (const name of ['server', 'sandbox', 'schemas', 'node_modules']) symlinkSync(...inBoth(name));
	return path.join(folder, 'cli', 'citas.js');
}
const program = commandWithoutApp();

async function listen(t) {
	const server = createServer((socket) => socket.destroy());
	await once(server.listen(0, '127.0.0.1'), 'listening');
	t.after(() => server.close());
	return server;
}

async function everythingIn({ url, api }, token) {
	const professional = apiClient(url, token);
	const { demo } = await api.get('/sandbox/info');
	return {
		linkCode: (await professional.get('/me')).linkCode,
		appointments: await professional.get('/appointments'),
		patients: await professional.get('/patients'),
		events: await api.get(`/sandbox/google/${demo.googleAccount}/events`),
		chat: await api.get(`/sandbox/whatsapp/sent?to=${PHONE}`),
	};
}

test('the sandbox, from its first run to its third', async (t) => {
	const production = await listen(t);
	let connections = 0;
	production.on('connection', () => connections++);
	const environment = { DATABASE_URL: `postgres://127.0.0.1:${production.address().port}/citas` };
	const options = { program, environment, cwd: scratchFolder() };
	let sandbox = await runDemo(t, ['--now', START], options);
	const { token } = sandbox;
	let appointment;

	async function assertKeptAfter(signal) {
		const before = await everythingIn(sandbox, token);
		const { code } = await sandbox.stop(signal);
		sandbox = await runDemo(t, [], options);
		assert.deepEqual(await everythingIn(sandbox, token), before);
		return code;
	}

	await t.test('takes a new patient from the link to a booking in four messages', async () => {
		appointment = await bookFromLink(sandbox, PHONE);
		assert.equal(appointment.patientName, 'Luis Pérez');
		assert.match(sandbox.output(), /no web build/);
	});

	await t.test('refuses to share its folder with a second one', async () => {
		const { code, output } = await startCitas(['sandbox', '--port', '0'], options).ended;
		assert.equal(code, 1);
		assert.match(output, /^Another sandbox is using .*\.sandbox\. Stop it/);
	});

	await t.test('stops cleanly on SIGTERM, and keeps everything', async () => {
		assert.equal(await assertKeptAfter('SIGTERM'), 0);
	});

	await t.test('keeps everything after kill -9, its moved clock too', async () => {
		const almostDue = Date.parse(appointment.start) - 25 * HOUR;
		await sandbox.api.post('/sandbox/clock', { now: new Date(almostDue) });
		await bookFromLink(sandbox, '5215533334444');
		await assertKeptAfter('SIGKILL');
		assert.ok(Date.parse((await sandbox.api.get('/sandbox/info')).now) > almostDue);
	});

	await t.test('still sends the reminder that its first run planned', async () => {
		const now = new Date(Date.parse(appointment.start) - 23 * HOUR);
		await sandbox.api.post('/sandbox/clock', { now });
		const { chat } = await everythingIn(sandbox, token);
		assert.equal(chat.items.filter(({ text }) => /Te recordamos/.test(text)).length, 1);
	});

	await t.test('never touches DATABASE_URL', () => assert.equal(connections, 0));
});

test('a busy port or a bad option is reported in a line', async (t) => {
	const { port } = (await listen(t)).address();
	for (const [args, message] of [
		[['--port', `${port}`], /^Cannot listen on 127\.0\.0\.1:\d+ \(EADDRINUSE\)/],
		[['--port', '70000'], /Use a number up to 65535/],
		[['--now', '2027-01-11 09:00'], /Write it like/],
		[['--now', '2027-02-30T09:00:00Z'], /Write it like/],
	]) {
		const options = { program, cwd: scratchFolder() };
		const { code, output } = await startCitas(['sandbox', ...args], options).ended;
		assert.equal(code, 1);
		assert.match(output, message);
		assert.equal(output.trim().split('\n').length, 1);
	}
});
