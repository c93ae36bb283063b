import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { DAY } from '#server/clock';
import { createListeners } from '../listeners.js';
import { parsedOr } from '../service.js';
import { apiError } from './google-error.js';

const CHANNEL_LIFE = 7 * DAY;

const watchSchema = z.object({
	id: z.string().regex(/^[\w+/=-]{1,64}$/),
	type: z.literal('web_hook'),
	address: z.url({ protocol: /^https$/ }),
	token: z.string().max(256).optional(),
});

/** Watch channels. A notice goes to the listeners as `{ address, headers }`; no address is called. */
export function createChannels({ state, clock }) {
	const byAccount = state.table('channels');
	const listeners = createListeners();
	let messageNumber = 0;

	const everOpened = (account) => byAccount.get(account) ?? [];
	const openOf = (account) =>
		everOpened(account).filter(({ expiration }) => expiration > clock.now());

	function notify({ id, token, address, resourceId, expiration }, resourceState) {
		const headers = {
			'x-goog-channel-id': id,
			...(token && { 'x-goog-channel-token': token }),
			'x-goog-channel-expiration': new Date(expiration).toUTCString(),
			'x-goog-resource-id': resourceId,
			'x-goog-resource-state': resourceState,
			'x-goog-message-number': String(++messageNumber),
		};
		listeners.tell({ address, headers });
	}

	return {
		openOf,
		onNotice: listeners.add,

		open(account, body) {
			const asked = parsedOr((description) => apiError(400, description), watchSchema, body);
			if (everOpened(account).some(({ id }) => id === asked.id)) {
				throw apiError(400, 'Channel id not unique', 'channelIdNotUnique');
			}
			const channel = {
				...asked,
				resourceId: randomUUID(),
				expiration: clock.now() + CHANNEL_LIFE,
			};
			byAccount.set(account, [...everOpened(account), channel]);
			// Google's first notice can overtake its answer.
			notify(channel, 'sync');
			const { id, resourceId, expiration } = channel;
			return { kind: 'api#channel', id, resourceId, expiration: String(expiration) };
		},

		stop(account, { id, resourceId }) {
			const channel = openOf(account).find((one) => one.id === id && one.resourceId === resourceId);
			if (!channel) throw apiError(404, 'Channel not found');
			channel.expiration = 0;
			byAccount.set(account, everOpened(account));
		},

		noteChange(account) {
			for (const channel of openOf(account)) notify(channel, 'exists');
		},
	};
}
