import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireSession } from '#server/accounts/sessions';
import { answerError, refusalFor } from '#server/http/errors';
import { ROUTES } from './routes.js';

const BODY_LIMIT = 64 * 1024;

z.config(z.locales.es());

/**
 * Builds the API without listening. Every route needs a session, and then has
 * `request.professionalId` and `request.sessionId`, unless it declares `config: { public: true }`.
 */
export async function buildApp(core, fastifyOptions = {}) {
	const { settings, log } = core;
	const app = Fastify({
		loggerInstance: log,
		logController: new LogController({ disableRequestLogging: true }),
		bodyLimit: BODY_LIMIT,
		routerOptions: { maxParamLength: 200 },
		trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
		frameworkErrors: answerError,
		...fastifyOptions,
	});
	app.setValidatorCompiler(validatorCompiler);
	app.setSerializerCompiler(serializerCompiler);
	app.setErrorHandler(answerError);
	app.setNotFoundHandler((request, reply) => answerError(refusalFor(404), request, reply));

	// Clients send a JSON content type on a DELETE with no body, which Fastify alone refuses.
	const parseJson = app.getDefaultJsonParser('error', 'error');
	app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
		parseJson(request, body || '{}', done),
	);

	await app.register(helmet, {
		// Google's consent window hands its result back to the page that opened it.
		crossOriginOpenerPolicy: false,
		contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
	});
	await app.register(cors, {
		origin: settings.appOrigins,
		methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
	});

	// What the API's description and the access tests are made from.
	app.decorate('routeTable', []);
	app.addHook('onRoute', (route) => app.routeTable.push(route));

	app.decorateRequest('professionalId', null);
	app.decorateRequest('sessionId', null);
	app.addHook('onRequest', async (request) => {
		if (request.is404 || request.routeOptions.config.public) return;
		const session = await requireSession(core, request.headers.authorization);
		request.professionalId = session.professionalId;
		request.sessionId = session.id;
	});
	app.addHook('onResponse', async (request, reply) => {
		const level = reply.statusCode < 400 ? 'debug' : 'info';
		request.log[level]({ req: request, status: reply.statusCode, ms: reply.elapsedTime });
	});

	for (const routes of ROUTES) await app.register(routes, { core });
	return app;
}
