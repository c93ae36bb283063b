// Runs the server's tests: on PGlite, or with --postgres on PostgreSQL, which adds the tests of
// several processes. That server is TEST_DATABASE_URL, or else one started here.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

const FOLDERS = ['schemas', 'server', 'sandbox', 'cli', 'testing'];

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

const { TEST_DATABASE_URL: givenUrl, ...environment } = process.env;
const ownServer =
	values.postgres && !givenUrl ? await (await import('#testing/postgres')).startPostgres() : null;
if (values.postgres) environment.TEST_DATABASE_URL = givenUrl ?? ownServer.url;

const files = positionals.length > 0 ? positionals : everyTest();
const concurrency = `--test-concurrency=${Math.min(availableParallelism(), 4)}`;
const { status } = spawnSync(
	process.execPath,
	['--test', '--test-reporter=spec', concurrency, ...files],
	{
		stdio: 'inherit',
		env: environment,
	},
);
ownServer?.stop();
process.exitCode = status ?? 1;
