// The command line and the report that the simulation and the fault run share.
import { Option, program } from 'commander';

/** The `seed`, with the fields of the size that was asked for. */
export function readRun({ description, sizes, usualSize }) {
	const { seed, size } = program
		.description(description)
		.option('--seed <text>', 'the seed of the random choices', '1')
		.addOption(new Option('--size <size>').choices(Object.keys(sizes)).default(usualSize))
		.parse()
		.opts();
	return { seed, ...sizes[size] };
}

/** Prints the `figures` and `breaches` that `run` resolves, and fails the process on any breach. */
export async function printReport(run) {
	const began = performance.now();
	const { figures, breaches } = await run();
	const seconds = Math.round((performance.now() - began) / 1000);
	console.dir({ ...figures, seconds }, { depth: null });
	console.log([...breaches, `${breaches.length} breaches.`].join('\n'));
	process.exitCode = breaches.length > 0 ? 1 : 0;
}
