import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { MINUTE, SECOND } from '#server/clock';
import { parsedOr } from '../service.js';
import { apiError, oauthError } from './google-error.js';

export const GRANTS = ['all', 'no_scope', 'no_refresh_token', 'deny'];

const CODE_LIFE = 10 * MINUTE;
const ACCESS_SECONDS = 3599;
const CALENDAR_SCOPE = /^https:\/\/www\.googleapis\.com\/auth\/calendar(\.events(\.owned)?)?$/;

const isCalendarScope = (scope) => CALENDAR_SCOPE.test(scope);
export const includesCalendar = (scopes) => scopes.split(' ').some(isCalendarScope);

const requestSchema = (clientId) =>
	z
		.looseObject({
			client_id: z.literal(clientId),
			redirect_uri: z.url().regex(/^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)[:/])/),
			response_type: z.enum(['code', 'id_token']),
			scope: z.string().min(1),
		})
		.refine((request) => request.response_type === 'code' || request.nonce, 'nonce is required');

function provesPossession({ code_challenge: challenge, code_challenge_method: method }, verifier) {
	if (!challenge) return true;
	if (!/^[\w.~-]{43,128}$/.test(verifier ?? '')) return false;
	const hashed = createHash('sha256').update(verifier).digest('base64url');
	return challenge === (method === 'S256' ? hashed : verifier);
}

/** Google's authorization server. A revocation starts a new era, which ends every older token. */
export function createOAuth({ state, clock, secrets, idTokens }) {
	const codes = state.table('codes');
	const grants = state.table('grants');
	const accounts = state.table('accounts');
	const schema = requestSchema(secrets.googleClientId);

	const accountOf = (account) => accounts.get(account) ?? { era: 0, hasConsented: false };
	const revoke = (account) =>
		void accounts.set(account, { era: accountOf(account).era + 1, hasConsented: false });

	function liveGrant(id) {
		const grant = grants.get(id);
		return grant && grant.era === accountOf(grant.account).era ? grant : null;
	}
	const grantOfRefreshToken = (token) => liveGrant(/^1\/\/(.+)$/.exec(token)?.[1]);
	function grantOfAccessToken(token) {
		const [, id, expiresAt] = /^ya29\.(.+)\.(\d+)$/.exec(token) ?? [];
		return expiresAt > clock.now() ? liveGrant(id) : null;
	}

	const accessFor = ({ id, scope }) => ({
		access_token: `ya29.${id}.${Math.round(clock.now()) + ACCESS_SECONDS * SECOND}`,
		expires_in: ACCESS_SECONDS,
		token_type: 'Bearer',
		scope,
	});

	const checkedRequest = (query) =>
		parsedOr((description) => oauthError('invalid_request', description), schema, query);

	/** What Google sends back to the redirect address once the person has chosen. */
	async function decide(query, account, grant) {
		const request = checkedRequest(query);
		if (grant === 'deny') return { error: 'access_denied', state: request.state };
		if (request.response_type === 'id_token') {
			return {
				id_token: await idTokens.sign(account, { nonce: request.nonce }),
				state: request.state,
			};
		}
		const asked = request.scope.split(' ');
		const scope = asked.filter((one) => grant !== 'no_scope' || !isCalendarScope(one)).join(' ');
		// Signed now, since making the first key could outlast the client's wait at the exchange.
		const idToken = scope.includes('openid') ? await idTokens.sign(account) : undefined;
		const { era, hasConsented } = accountOf(account);
		const isOffline =
			grant !== 'no_refresh_token' &&
			request.access_type === 'offline' &&
			(!hasConsented || /\bconsent\b/.test(request.prompt));
		const code = `4/${randomUUID()}`;
		accounts.set(account, { era, hasConsented: true });
		codes.set(code, { request, account, scope, era, isOffline, idToken, at: clock.now() });
		return { code, state: request.state, scope };
	}

	function redeemCode(form) {
		const issued = codes.get(form.code);
		codes.delete(form.code);
		if (!issued || issued.at + CODE_LIFE < clock.now())
			throw oauthError('invalid_grant', 'Bad code');
		const { request, account, scope, era, isOffline, idToken } = issued;
		if (request.redirect_uri !== form.redirect_uri)
			throw oauthError('redirect_uri_mismatch', 'Bad Request');
		if (!provesPossession(request, form.code_verifier)) {
			throw oauthError('invalid_grant', 'Invalid code verifier.');
		}
		const id = randomUUID();
		return {
			...accessFor(grants.set(id, { id, account, scope, era })),
			refresh_token: isOffline ? `1//${id}` : undefined,
			id_token: idToken,
		};
	}

	function issueTokens(form = {}) {
		if (
			form.client_id !== secrets.googleClientId ||
			form.client_secret !== secrets.googleClientSecret
		) {
			throw oauthError('invalid_client', 'Unauthorized', 401);
		}
		if (form.grant_type === 'authorization_code') return redeemCode(form);
		if (form.grant_type !== 'refresh_token')
			throw oauthError('unsupported_grant_type', 'Bad Request');
		const grant = grantOfRefreshToken(form.refresh_token);
		if (!grant) throw oauthError('invalid_grant', 'Token has been expired or revoked.');
		return accessFor(grant);
	}

	return {
		checkedRequest,
		decide,
		issueTokens,
		revoke,

		revokeByToken(token) {
			const grant = grantOfRefreshToken(token) ?? grantOfAccessToken(token);
			if (!grant) throw oauthError('invalid_token', 'Token expired or revoked');
			revoke(grant.account);
			return {};
		},

		/** Whose request this is, for aiming a fault. */
		ownerOf: ({ bearer, refreshToken }) =>
			(grantOfAccessToken(bearer) ?? grantOfRefreshToken(refreshToken))?.account,

		calendarAccount(bearer) {
			const grant = grantOfAccessToken(bearer);
			if (!grant) throw apiError(401, 'Invalid Credentials');
			if (includesCalendar(grant.scope)) return grant.account;
			throw apiError(403, 'Insufficient Permission', 'insufficientPermissions');
		},
	};
}
