// Runs the server's tests, or the files given: on PGlite, or with --postgres on PostgreSQL, which
// adds the tests of several processes. That server is TEST_DATABASE_URL, or else one started here.
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { parseArgs } from 'node:util';
import { writeTemplate } from '#testing/database';
import { startPostgres } from '#testing/postgres';
import { atExit } from './at-exit.js';

// Those with the longest files come first, so that no core idles at the end. `node --test` would
// sort them by name.
const FOLDERS = ['testing', 'cli', 'server', 'sandbox', 'schemas'];

const { values, positionals } = parseArgs({
	options: { postgres: { type: 'boolean' } },
	allowPositionals: true,
});

const everyTest = () =>
	FOLDERS.flatMap((folder) =>
		readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
	)
		.filter((file) => file.endsWith('.test.js'))
		.filter((file) => values.postgres || !file.endsWith('.postgres.test.js'));

async function preparePostgres() {
	if (process.env.TEST_DATABASE_URL) return;
	const postgres = await startPostgres();
	atExit(postgres.stop);
	process.env.TEST_DATABASE_URL = postgres.url;
}

async function preparePglite() {
	delete process.env.TEST_DATABASE_URL;
	const folder = mkdtempSync(path.join(tmpdir(), 'citas-databases-'));
	atExit(() => rmSync(folder, { recursive: true }));
	process.env.TEST_DATABASE_TEMPLATE = path.join(folder, 'template');
	await writeTemplate(process.env.TEST_DATABASE_TEMPLATE);
	// Each file's process inherits this. It ends before optimising PGlite's WebAssembly pays off.
	process.execArgv.push('--liftoff-only');
}

await (values.postgres ? preparePostgres() : preparePglite());

const files = positionals.length > 0 ? positionals : everyTest();
run({ files, concurrency: Math.min(availableParallelism(), 4) })
	.on('test:fail', () => (process.exitCode = 1))
	.compose(spec)
	.pipe(process.stdout);
