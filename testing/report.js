/** Prints the `figures` and `breaches` that `run` resolves, and fails the process on any breach. */
export async function printReport(run) {
	const began = performance.now();
	const { figures, breaches } = await run();
	const seconds = Math.round((performance.now() - began) / 1000);
	console.dir({ ...figures, seconds }, { depth: null });
	console.log([...breaches, `${breaches.length} breaches.`].join('\n'));
	process.exitCode = breaches.length > 0 ? 1 : 0;
}
