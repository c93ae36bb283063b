import { createHash } from 'node:crypto';
import { createRemoteJWKSet, decodeJwt, jwtVerify } from 'jose';
import { callGoogle } from './call.js';
import { GoogleError, reasonOf } from './errors.js';

const CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.events.owned';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_SLACK_SECONDS = 300;
const BAD_TOKEN = /^ERR_(JWT_|JWS_|JOSE_(ALG|NOT)|JWKS_(NO|MULTIPLE)_MATCHING)/;

const includesCalendar = (scope) => scope.split(' ').includes(CALENDAR_SCOPE);

export function createOAuth({ clientId, clientSecret, redirectUri, endpoints, timeoutMs, clock }) {
	const keys = createRemoteJWKSet(new URL(endpoints.keys), { timeoutDuration: timeoutMs });

	const authorizationUrl = (parameters) =>
		`${endpoints.consent}?${new URLSearchParams({ client_id: clientId, redirect_uri: redirectUri, ...parameters })}`;

	/** `invalid_grant` means a bad code at the exchange and a dead token at a refresh. */
	async function requestTokens(grant, kindOfInvalidGrant) {
		const form = { client_id: clientId, client_secret: clientSecret, ...grant };
		const { status, data } = await callGoogle(endpoints.token, { method: 'POST', form, timeoutMs });
		if (status === 200 && data?.access_token) return data;
		const reason = reasonOf(data);
		const isFinal = status === 400 && ['invalid_grant', 'admin_policy_enforced'].includes(reason);
		throw new GoogleError(isFinal ? kindOfInvalidGrant : 'unavailable', reason, status);
	}

	return {
		consentUrl: ({ state, codeVerifier }) =>
			authorizationUrl({
				response_type: 'code',
				scope: `openid email ${CALENDAR_SCOPE}`,
				state,
				// Without both of these, only an account's first consent yields a refresh token.
				access_type: 'offline',
				prompt: 'consent select_account',
				code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
				code_challenge_method: 'S256',
			}),

		signInUrl: ({ state, nonce }) =>
			authorizationUrl({
				response_type: 'id_token',
				scope: 'openid email profile',
				state,
				nonce,
				prompt: 'select_account',
			}),

		async exchangeCode({ code, codeVerifier }) {
			const tokens = await requestTokens(
				{
					grant_type: 'authorization_code',
					code,
					code_verifier: codeVerifier,
					redirect_uri: redirectUri,
				},
				'rejected',
			);
			if (!tokens.id_token) throw new GoogleError('rejected', 'no ID token');
			// This token came straight from Google, so its signature would prove nothing more.
			const { sub, email } = decodeJwt(tokens.id_token);
			const hasCalendarScope = includesCalendar(tokens.scope ?? '');
			return { refreshToken: tokens.refresh_token ?? null, hasCalendarScope, sub, email };
		},

		async refresh(refreshToken) {
			const askedAt = clock.now();
			const tokens = await requestTokens(
				{ grant_type: 'refresh_token', refresh_token: refreshToken },
				'revoked',
			);
			if (!includesCalendar(tokens.scope ?? CALENDAR_SCOPE)) {
				throw new GoogleError('revoked', 'no calendar scope');
			}
			return { accessToken: tokens.access_token, expiresAt: askedAt + tokens.expires_in * 1000 };
		},

		async verifyIdToken(idToken) {
			const { payload } = await jwtVerify(idToken, keys, {
				algorithms: ['RS256'],
				issuer: ISSUERS,
				// As a list, a missing client id matches nothing instead of skipping the check.
				audience: [clientId],
				requiredClaims: ['sub', 'exp', 'email'],
				currentDate: new Date(clock.now()),
				clockTolerance: CLOCK_SLACK_SECONDS,
			}).catch((error) => {
				throw new GoogleError(BAD_TOKEN.test(error.code) ? 'rejected' : 'unavailable', error.code);
			});
			const { sub, email, email_verified: verified, nonce = null } = payload;
			return { sub, email, emailVerified: verified === true, nonce };
		},

		/** Ends the account's whole grant to this project. A 400 means that it had already ended. */
		async revoke(token) {
			const request = { method: 'POST', form: { token }, timeoutMs };
			const { status, data } = await callGoogle(endpoints.revoke, request);
			if (status === 200 || status === 400) return;
			throw new GoogleError('unavailable', reasonOf(data), status);
		},
	};
}
