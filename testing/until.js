import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `check` resolves something truthy, and resolves that. `what` names it in the error. */
export async function until(what, check, { within = 120_000, every = 25 } = {}) {
	const deadline = Date.now() + within;
	for (;;) {
		const result = await check();
		if (result) return result;
		if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
		await sleep(every);
	}
}
