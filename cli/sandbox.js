import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { InvalidArgumentError } from 'commander';
import { untilAskedToStop } from './stopping.js';

const ROOT = path.join(import.meta.dirname, '..');
const WEB_DIR = path.join(ROOT, 'mobile', 'dist');
const BUILD_SCRIPT = path.join(ROOT, 'scripts', 'build-web.js');

function portNumber(text) {
	if (!/^\d+$/.test(text) || text > 65535)
		throw new InvalidArgumentError('Use a number up to 65535.');
	return Number(text);
}

function instant(text) {
	const time = /(Z|[+-]\d\d:?\d\d)$/i.test(text) ? Date.parse(text) : NaN;
	if (Number.isNaN(time))
		throw new InvalidArgumentError('Write it like 2027-01-11T09:00:00-06:00.');
	return time;
}

/** In a checkout, brings the web build up to date in the background. Returns that process. */
function buildWebApp(url) {
	const canBuild = existsSync(BUILD_SCRIPT) && existsSync(path.join(ROOT, 'node_modules', 'expo'));
	const announce = () => console.log(`The professional's app:  ${url}/app/`);
	if (!canBuild) {
		if (existsSync(path.join(WEB_DIR, 'index.html'))) announce();
		else console.log("This install has no web build of the professional's app; the rest works.");
		return null;
	}
	console.log("Preparing the professional's app (a minute or two the first time)…");
	return spawn(process.execPath, [BUILD_SCRIPT], { stdio: ['ignore', 'ignore', 'inherit'] }).on(
		'exit',
		(code) => (code === 0 ? announce() : console.log('The web build did not finish.')),
	);
}

async function runSandbox({ port, data, now, empty }) {
	const askedToStop = untilAskedToStop();
	const { startSandbox } = await import('#sandbox/start');
	const { DEMO_SIGN_IN } = await import('#sandbox/demo');
	const sandbox = await startSandbox({
		port,
		now,
		directory: path.resolve(data),
		databaseUrl: process.env.SANDBOX_DATABASE_URL,
		demo: !empty,
		webDir: empty ? null : WEB_DIR,
	});

	console.log(`Chat as a patient:       ${sandbox.url}/sandbox/`);
	if (!empty)
		console.log(`Demo practice's sign-in: ${DEMO_SIGN_IN.email} / ${DEMO_SIGN_IN.password}`);
	if (now && sandbox.clock.now() - now > 60_000) {
		console.log(`The clock in ${data} is already past --now, and goes on from where it was.`);
	}
	const build = empty ? null : buildWebApp(sandbox.url);

	await askedToStop;
	build?.removeAllListeners('exit').kill();
	await sandbox.close();
}

export function addSandboxCommand(program) {
	program
		.command('sandbox')
		.description('run the server on loopback, with stand-ins for WhatsApp, Google and push')
		.option('--port <port>', 'the port to listen on', portNumber, 4000)
		.option('--data <dir>', 'where its database, keys and stand-ins persist', '.sandbox')
		.option('--now <iso>', 'start the clock at this instant', instant)
		.option('--empty', 'leave out the demo practice and the web build')
		.action(runSandbox);
}
