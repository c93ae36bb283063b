/** Runs the synchronous `cleanUp` however this process ends, Ctrl-C included. */
export function atExit(cleanUp) {
	process.on('exit', cleanUp);
	for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
}
