// Kills servers and the database under load, on loopback; docs/reliability.md says what is checked.
import { runFaults, SIZES } from '#testing/faults/fault-run';
import { startPostgres } from '#testing/postgres';
import { atExit } from './at-exit.js';
import { printReport, readRun } from './long-run.js';

const run = readRun({
	description: 'starts a PostgreSQL server of its own, from the installed programs',
	sizes: SIZES,
	usualSize: 'full',
});

const postgres = await startPostgres();
atExit(postgres.stop);

await printReport(() =>
	runFaults({ ...run, postgresUrl: postgres.url, breakDatabase: postgres.restart }),
);
