// Plays a seeded month against the real server; docs/reliability.md says what is checked.
import { Option, program } from 'commander';
import { printReport } from '#testing/report';
import { simulate, SIZES } from '#testing/simulation/simulate';

const { seed, size } = program
	.description('runs on PGlite, or on the PostgreSQL server at TEST_DATABASE_URL')
	.option('--seed <text>', 'the seed of the random choices', '1')
	.addOption(new Option('--size <size>').choices(Object.keys(SIZES)).default('month'))
	.parse()
	.opts();

await printReport(() => simulate({ seed, ...SIZES[size] }));
