import { z } from 'zod';
import { GRANTS } from '#sandbox/stand-ins/google/oauth';
import { ServiceError } from '#sandbox/stand-ins/service';
import { Refusal } from '#server/http/refusal';
import { accountSchema, instantSchema } from './fields.js';

const EVENTS = '/sandbox/google/:account/events';

const consentSchema = z.object({
	url: z.url(),
	account: accountSchema,
	grant: z.enum(GRANTS).optional(),
});
const eventSchema = z.looseObject({
	id: z.string().optional(),
	summary: z.string().nullish(),
	status: z.enum(['confirmed', 'tentative', 'cancelled']).optional(),
	transparency: z.enum(['opaque', 'transparent']).nullish(),
	start: z.looseObject({}).optional(),
	end: z.looseObject({}).optional(),
	attendees: z.array(z.looseObject({})).nullish(),
	recurrence: z.array(z.string()).min(1).nullish(),
});
const spanSchema = z.object({
	timeMin: instantSchema.optional(),
	timeMax: instantSchema.optional(),
	singleEvents: z.enum(['true', 'false']).optional(),
});
const params = z.object({ account: accountSchema, id: z.string().optional() });

const REFUSALS = {
	notFound: [404, 'not_found', 'Ese evento no existe en este calendario.'],
	deleted: [404, 'not_found', 'Ese evento ya se había eliminado.'],
	duplicate: [409, 'duplicate', 'Ese id de evento ya se usó en este calendario.'],
	timeRangeEmpty: [400, 'invalid_input', 'El final debe ser posterior al inicio.'],
};

function asRefusal(error) {
	if (!(error instanceof ServiceError)) return error;
	const other = [400, 'invalid_input', `Google no lo acepta: ${error.message}`];
	return new Refusal(...(REFUSALS[error.body.error.errors?.[0].reason] ?? other));
}

export function googleRoutes(app, { google, settle }) {
	function route(method, url, schema, act) {
		async function handler(request, reply) {
			let answer;
			try {
				answer = await act({ ...request.params, body: request.body, query: request.query });
			} catch (error) {
				throw asRefusal(error);
			}
			if (method !== 'GET') await settle();
			return answer ?? reply.code(204).send();
		}
		app.route({ method, url, schema, handler });
	}

	route('POST', '/sandbox/google/consent', { body: consentSchema }, ({ body }) =>
		google.consent(body),
	);
	route('GET', EVENTS, { params, querystring: spanSchema }, ({ account, query }) => ({
		items: google.listEvents(account, query),
	}));
	route('POST', EVENTS, { params, body: eventSchema }, ({ account, body }) =>
		google.insertEvent(account, body),
	);
	route('PATCH', `${EVENTS}/:id`, { params, body: eventSchema }, ({ account, id, body }) =>
		google.patchEvent(account, id, body),
	);
	route('DELETE', `${EVENTS}/:id`, { params }, ({ account, id }) =>
		google.deleteEvent(account, id),
	);
	route('POST', '/sandbox/google/:account/revoke', { params }, ({ account }) => {
		google.revoke(account);
		return {};
	});
}
