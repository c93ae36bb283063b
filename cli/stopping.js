/**
 * Resolves on SIGTERM or Ctrl-C. Call it before starting, so that an early signal is not fatal.
 * The listeners stay: npm repeats a signal, and the lock file library ends a process that has none.
 */
export const untilAskedToStop = () =>
	new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
