import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { compiledOnce } from './compiled.js';

const CHANNEL = 'citas_events';
const GATHER_MS = 25;

const notify = compiledOnce(
	(_, { events }) =>
		sql`select pg_notify(${CHANNEL}, event) from unnest(${events}::text[]) as event`,
);

/**
 * Carries news of committed changes to every process. It goes after the commit, many together,
 * because PostgreSQL commits the transactions that notify one at a time. A crash or a lost
 * connection can drop an event, so an event may only hint that there is something new to read.
 */
export function createEvents({ db, listen, log }) {
	let waiting = new Set();
	let sending = null;

	async function sendWaiting() {
		while (waiting.size > 0) {
			await sleep(GATHER_MS);
			const events = [...waiting];
			waiting = new Set();
			await notify(db, { events }).catch((err) => log.warn({ err }, 'events lost'));
		}
		sending = null;
	}

	return {
		publish(event) {
			waiting.add(JSON.stringify(event));
			sending ??= sendWaiting();
		},
		subscribe: (onEvent) => listen(CHANNEL, (event) => onEvent(JSON.parse(event))),
		allSent: () => sending,
	};
}
