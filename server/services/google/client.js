import { calendar as calendarApi } from '@googleapis/calendar';
import { createAccessTokens } from './access-tokens.js';
import { createCalendar } from './calendar.js';
import { endpointsAt } from './endpoints.js';
import { createOAuth } from './oauth.js';
import { createSession } from './session.js';

/** Where Google sends the browser back to, under our public address. */
export const CALLBACK_PATH = '/oauth/google/callback';

/** Sign-in, consent and calendars. A `baseUrl` replaces all of Google's hosts with one origin. */
export function createGoogle({ baseUrl, timeoutMs, clock, ...credentials }) {
	const endpoints = endpointsAt(baseUrl);
	const { refresh, ...oauth } = createOAuth({ ...credentials, endpoints, timeoutMs, clock });
	const accessTokens = createAccessTokens({ refresh, clock });
	const api = calendarApi({ version: 'v3', rootUrl: endpoints.api });

	return {
		...oauth,
		calendar: (refreshToken) =>
			createCalendar(api, createSession({ refreshToken, accessTokens, timeoutMs })),
	};
}
