import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const DOUBLED = 0.15;
const LATE = 0.06;

/**
 * Stands between WhatsApp and the server. It doubles some webhooks, and keeps others, with any that
 * the server did not acknowledge, until `flush` delivers them in a shuffled order.
 * `deliver({ body, signature })` resolves whether the server acknowledged it.
 */
export async function startRelay({ dice, deliver, onWebhook }) {
	const kept = [];
	const counts = { webhooks: 0, doubled: 0, late: 0 };
	let isFaithful = false;
	let isJammed = false;

	const keep = (webhook) => kept.splice(dice.between(0, kept.length), 0, webhook);
	const pass = async (webhook) => (await deliver(webhook)) || keep(webhook);

	async function relay(webhook) {
		counts.webhooks++;
		onWebhook(webhook.body);
		if (isFaithful) return pass(webhook);
		if (isJammed || dice.chance(LATE)) {
			counts.late++;
			return keep(webhook);
		}
		if (!dice.chance(DOUBLED)) return pass(webhook);
		counts.doubled++;
		return Promise.all([pass(webhook), dice.pick([pass, keep])(webhook)]);
	}

	const server = createServer(async (request, response) => {
		await relay({ body: await text(request), signature: request.headers['x-hub-signature-256'] });
		response.end();
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');

	return {
		url: `http://127.0.0.1:${server.address().port}`,
		counts,
		setFaithful: (value) => void (isFaithful = value),
		/** Keeps every webhook until the next flush. */
		jam: () => void (isJammed = true),
		async flush() {
			isJammed = false;
			for (const webhook of kept.splice(0)) await pass(webhook);
		},
		close: () => server.close().closeAllConnections(),
	};
}
