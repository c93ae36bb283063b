// Kills servers and the database under load, on loopback; docs/reliability.md says what is checked.
import { Option, program } from 'commander';
import { runFaults, SIZES } from '#testing/faults/fault-run';
import { startPostgres } from '#testing/postgres';
import { printReport } from '#testing/report';

const { seed, size } = program
	.description('starts a PostgreSQL server of its own, from the installed programs')
	.option('--seed <text>', 'the seed of the random choices', '1')
	.addOption(new Option('--size <size>').choices(Object.keys(SIZES)).default('full'))
	.parse()
	.opts();

const postgres = await startPostgres();
process.on('exit', postgres.stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const run = { seed, ...SIZES[size], postgresUrl: postgres.url, breakDatabase: postgres.restart };
await printReport(() => runFaults(run));
