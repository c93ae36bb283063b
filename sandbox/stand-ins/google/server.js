import formBody from '@fastify/formbody';
import { bearerOf, createService } from '../service.js';
import { openState } from '../state.js';
import { createCalendars } from './calendars.js';
import { createChannels } from './channels.js';
import { consentPage, grantChosenIn, returnAddress } from './consent-page.js';
import { listPage } from './event-list.js';
import { applyFieldMask } from './field-mask.js';
import { apiError, oauthError } from './google-error.js';
import { createIdTokens } from './id-tokens.js';
import { createOAuth } from './oauth.js';
import { accountName, ownerControls } from './owner.js';

const CONSENT = '/o/oauth2/v2/auth';
const EVENTS = '/calendar/v3/calendars/primary/events';

const errorFor = ({ status = 503, code }, operation) =>
	['token', 'revoke'].includes(operation)
		? oauthError(code ?? 'internal_failure', 'Injected fault', status)
		: apiError(status, 'Injected fault', code);

function serveOAuth({ app, operation }, { oauth, idTokens }) {
	app.register(formBody);
	app.get(CONSENT, ({ query }, reply) =>
		reply.type('text/html; charset=utf-8').send(consentPage(oauth.checkedRequest(query))),
	);
	app.post(CONSENT, async ({ query, body = {} }, reply) => {
		const answer = await oauth.decide(query, accountName(body.account ?? ''), grantChosenIn(body));
		return reply.redirect(returnAddress(query, answer), 303);
	});
	const issueTokens = ({ body }) => oauth.issueTokens(body);
	const revoke = ({ body, query }) => oauth.revokeByToken(body?.token ?? query.token);
	app.post('/token', operation('token', issueTokens));
	app.post('/revoke', operation('revoke', revoke));
	app.get('/oauth2/v3/certs', operation('certs', idTokens.publicKeys));
}

function serveCalendar({ app, operation }, { oauth, calendars, channels, paging }) {
	function route(method, url, name, work) {
		const handle = (request, reply) => {
			const { query, params, body = {} } = request;
			const account = oauth.calendarAccount(bearerOf(request));
			const resource = work(account, { query, id: params.id, body });
			reply.code(resource ? 200 : 204);
			return resource ? applyFieldMask(resource, query.fields) : '';
		};
		app.route({ method, url, handler: operation(name, handle) });
	}
	const event = `${EVENTS}/:id`;
	route('GET', EVENTS, 'events.list', (account, { query }) =>
		listPage(calendars.calendarOf(account), query, paging.size),
	);
	route('POST', EVENTS, 'events.insert', (account, { body }) => calendars.insert(account, body));
	route('GET', event, 'events.get', (account, { id }) => calendars.get(account, id));
	route('PATCH', event, 'events.patch', (account, { id, body }) =>
		calendars.patch(account, id, body),
	);
	route('DELETE', event, 'events.delete', (account, { id }) => calendars.remove(account, id));
	route('POST', `${EVENTS}/watch`, 'events.watch', (account, { body }) =>
		channels.open(account, body),
	);
	route('POST', '/calendar/v3/channels/stop', 'channels.stop', (account, { body }) =>
		channels.stop(account, body),
	);
}

/** Google's sign-in, consent and Calendar, all on one origin. */
export async function startGoogle({ clock, stateDir, secrets }) {
	const state = openState(stateDir, 'google');
	const idTokens = createIdTokens({ clock, clientId: secrets.googleClientId });
	const oauth = createOAuth({ state, clock, secrets, idTokens });
	const channels = createChannels({ state, clock });
	const calendars = createCalendars({ state, clock, onChange: channels.noteChange });
	const parts = { oauth, idTokens, calendars, channels, paging: { size: 2500 } };

	const ownerOf = (request) =>
		oauth.ownerOf({ bearer: bearerOf(request), refreshToken: request.body?.refresh_token });
	const service = createService({
		errorFor,
		concerns: ({ account }, request) => !account || accountName(account) === ownerOf(request),
	});
	serveOAuth(service, parts);
	serveCalendar(service, parts);

	return {
		...(await service.listen()),
		...ownerControls(parts),
		onNotice: channels.onNotice,
		setPageSize: (size) => void (parts.paging.size = size),

		async consent({ url, account, grant = 'all' }) {
			const query = Object.fromEntries(new URL(url).searchParams);
			const answer = await oauth.decide(query, accountName(account), grant);
			if (answer.error) return answer;
			return {
				...(answer.code ? { code: answer.code } : { idToken: answer.id_token }),
				state: answer.state,
			};
		},

		close: () => service.app.close().then(state.close),
	};
}
