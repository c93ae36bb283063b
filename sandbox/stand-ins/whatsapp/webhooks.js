import { createHmac, randomUUID } from 'node:crypto';
import { Agent, request } from 'undici';
import { DAY } from '#server/clock';

const RETRY = { firstMs: 250, longestMs: 15_000, forMs: 7 * DAY };
const ANSWER_WITHIN_MS = 20_000;
// The same bytes would be refused again, so a sandbox gains nothing by repeating them for a week.
const FINAL_STATUSES = new Set([200, 400, 413]);

/** JSON as Meta writes it, with slashes and everything beyond ASCII escaped. */
const metaJson = (body) =>
	JSON.stringify(body).replace(/[/\u0080-\uffff]/g, (character) =>
		character === '/' ? '\\/' : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
	);

/** Signs and delivers webhooks, and keeps trying those that were not acknowledged. */
export function createWebhooks({ state, clock, appSecret }) {
	const undelivered = state.table('undelivered');
	const connections = new Agent({ connections: 64, headersTimeout: ANSWER_WITHIN_MS });
	const inFlight = new Set();
	const retries = new Map();
	let targetUrl = () => null;
	let isClosed = false;

	function track(promise) {
		const tracked = promise.finally(() => inFlight.delete(tracked));
		inFlight.add(tracked);
		return tracked;
	}

	async function post(body) {
		const signature = createHmac('sha256', appSecret).update(body).digest('hex');
		const response = await request(targetUrl(), {
			method: 'POST',
			headers: { 'content-type': 'application/json', 'x-hub-signature-256': `sha256=${signature}` },
			body,
			dispatcher: connections,
		});
		await response.body.dump();
		return response.statusCode;
	}

	async function attempt(webhook, delayMs) {
		const status = await post(webhook.body).catch(() => null);
		if (FINAL_STATUSES.has(status) || clock.now() > webhook.at + RETRY.forMs) {
			undelivered.delete(webhook.id);
		} else if (!isClosed) {
			const again = () => send(webhook, Math.min(delayMs * 2, RETRY.longestMs));
			retries.set(webhook.id, setTimeout(again, delayMs).unref());
		}
		return status;
	}

	function send(webhook, delayMs = RETRY.firstMs) {
		clearTimeout(retries.get(webhook.id));
		retries.delete(webhook.id);
		return track(attempt(webhook, delayMs));
	}

	return {
		track,

		/** Resolves the HTTP status of the first try, or null when the server was out of reach. */
		deliver(body) {
			const id = randomUUID();
			return send(undelivered.set(id, { id, body: metaJson(body), at: clock.now() }));
		},

		connect(url) {
			targetUrl = typeof url === 'function' ? url : () => url;
			for (const webhook of undelivered.values()) send(webhook);
		},

		isBusy: () => inFlight.size > 0,

		async idle() {
			while (inFlight.size) await Promise.all(inFlight);
		},

		async close() {
			isClosed = true;
			retries.forEach(clearTimeout);
			await connections.destroy();
		},
	};
}
