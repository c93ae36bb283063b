// Plays a seeded month against the real server; docs/reliability.md says what is checked.
import { simulate, SIZES } from '#testing/simulation/simulate';
import { printReport, readRun } from './long-run.js';

const run = readRun({
	description: 'runs on PGlite, or on the PostgreSQL server at TEST_DATABASE_URL',
	sizes: SIZES,
	usualSize: 'month',
});

await printReport(() => simulate(run));
