export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Everything that needs the time takes a clock, so that the sandbox can move it. */
export const systemClock = { now: () => Date.now() };

export const later = (instant, milliseconds) => new Date(Number(instant) + milliseconds);

/** The wait before another try: doubling from `first`, with jitter so that retries spread out. */
export const backoff = (failures, { first, longest }) =>
	Math.min(first * 2 ** failures, longest) * (1 + Math.random() / 4);
