import { setTimeout as pause } from 'node:timers/promises';
import { callGoogle } from './call.js';
import { calendarError } from './errors.js';

const RETRY_PAUSE_MS = 50;

// A rate limit is not among these: asking again at once would only prolong it.
const isPassing = ({ kind, status }) =>
	kind === 'unavailable' && (status === null || status >= 500);

/**
 * The `auth` client through which the Calendar SDK sends one professional's requests. Google's
 * own reads the real clock, retries for seconds while a patient waits, and puts tokens in errors.
 */
export function createSession({ refreshToken, accessTokens, timeoutMs }) {
	async function sendAuthorized(url, request, mayRenew = true) {
		const bearer = await accessTokens.get(refreshToken);
		const response = await callGoogle(url, { ...request, bearer, timeoutMs });
		if (response.status === 401 && mayRenew) {
			accessTokens.discard(refreshToken, bearer);
			return sendAuthorized(url, request, false);
		}
		const isWhole = response.status === 204 || (response.status === 200 && response.data);
		if (!isWhole) throw calendarError(response);
		return response;
	}

	return {
		async request({ url, method, params, paramsSerializer, data, retry }) {
			const address = params ? `${url}?${paramsSerializer(params)}` : url;
			const send = () => sendAuthorized(address, { method, json: data });
			try {
				return await send();
			} catch (error) {
				if (!retry || !isPassing(error)) throw error;
				await pause(RETRY_PAUSE_MS);
				return send();
			}
		},
	};
}
