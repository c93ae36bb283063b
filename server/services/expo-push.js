import { Expo } from 'expo-server-sdk';
import { Agent } from 'undici';
import { SECOND } from '#server/clock';

const TIMEOUT = 10 * SECOND;

/** Expo's own errors can list device tokens, so only the status is passed on. */
class PushError extends Error {
	name = 'PushError';

	constructor(status) {
		super(`Expo push failed (${status ? `HTTP ${status}` : 'no answer'})`);
	}
}

/** The SDK has no address option, so another origin is set on the connection that it is given. */
function connectionTo(baseUrl) {
	const agent = new Agent({ headersTimeout: TIMEOUT, bodyTimeout: TIMEOUT });
	if (!baseUrl) return agent;
	const { origin } = new URL(baseUrl);
	return agent.compose(
		(dispatch) => (options, handler) => dispatch({ ...options, origin }, handler),
	);
}

async function eachChunk(chunks, call) {
	try {
		return await Promise.all(chunks.map(call));
	} catch (error) {
		throw new PushError(error.statusCode);
	}
}

export function createPushClient({ baseUrl, accessToken }) {
	const expo = new Expo({ accessToken, httpAgent: connectionTo(baseUrl) });

	return {
		isToken: Expo.isExpoPushToken,

		async send(messages) {
			const tickets = await eachChunk(expo.chunkPushNotifications(messages), (chunk) =>
				expo.sendPushNotificationsAsync(chunk),
			);
			return tickets.flat();
		},

		async receipts(ids) {
			const receipts = await eachChunk(expo.chunkPushNotificationReceiptIds(ids), (chunk) =>
				expo.getPushNotificationReceiptsAsync(chunk),
			);
			return Object.assign({}, ...receipts);
		},
	};
}
