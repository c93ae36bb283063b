/** Resolves on SIGTERM or Ctrl-C. Call it before starting, so that an early signal is not fatal. */
export const untilAskedToStop = () =>
	new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
