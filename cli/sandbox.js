import path from 'node:path';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { MINUTE } from '#server/clock';
import { portSchema } from '#server/settings';
import { checkedBy } from './arguments.js';
import { untilAskedToStop } from './stopping.js';
import { offerWebApp, WEB_DIR } from './web-build.js';

const portNumber = checkedBy(portSchema, 'Use a number up to 65535.');

const instant = checkedBy(
	z
		.string()
		.toUpperCase()
		.regex(/(Z|[+-]\d\d:?\d\d)$/)
		.transform((text) => parseISO(text).getTime())
		.pipe(z.number()),
	'Write it like 2027-01-11T09:00:00-06:00.',
);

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
	if (!empty) {
		console.log(`Demo practice's sign-in: ${DEMO_SIGN_IN.email} / ${DEMO_SIGN_IN.password}`);
	}
	if (now && sandbox.clock.now() - now > MINUTE) {
		console.log(`The clock in ${data} is already past --now, and goes on from where it was.`);
	}
	const abandonBuild = empty ? null : offerWebApp(sandbox.url);

	await askedToStop;
	abandonBuild?.();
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
