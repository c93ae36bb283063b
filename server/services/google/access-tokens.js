import { LRUCache } from 'lru-cache';
import { MINUTE } from '#server/clock';

const CONNECTIONS_KEPT = 20_000;
const RENEW_EARLY = MINUTE;

/** Keeps each connection's access token for its hour. Calls that need one together share a refresh. */
export function createAccessTokens({ refresh, clock }) {
	const held = new LRUCache({ max: CONNECTIONS_KEPT });
	const refreshing = new Map();

	async function renew(refreshToken) {
		try {
			const token = await refresh(refreshToken);
			held.set(refreshToken, token);
			return token.accessToken;
		} finally {
			refreshing.delete(refreshToken);
		}
	}

	return {
		get(refreshToken) {
			const token = held.get(refreshToken);
			if (token?.expiresAt - RENEW_EARLY > clock.now()) return token.accessToken;
			if (!refreshing.has(refreshToken)) refreshing.set(refreshToken, renew(refreshToken));
			return refreshing.get(refreshToken);
		},

		discard(refreshToken, accessToken) {
			if (held.peek(refreshToken)?.accessToken === accessToken) held.delete(refreshToken);
		},
	};
}
