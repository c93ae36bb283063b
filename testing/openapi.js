import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
	jsonSchemaTransform,
	serializerCompiler,
	validatorCompiler,
} from 'fastify-type-provider-zod';
import { buildApp } from '#server/app';
import { createLog } from '#server/log';
import { productRoutes } from './route-walk.js';

export const OPENAPI_FILE = new URL('../docs/openapi.json', import.meta.url);

const text = { type: 'string' };
const REFUSAL = {
	description: 'A refusal. `message` is Spanish and fit to show; `field` names the input at fault.',
	content: {
		'application/json': {
			schema: {
				type: 'object',
				properties: {
					error: { type: 'object', properties: { code: text, message: text, field: text } },
				},
			},
		},
	},
};

/** The OpenAPI description of the routes as they are declared. No database is opened. */
export async function describeApi() {
	const settings = { trustedProxies: [], appOrigins: [] };
	const app = await buildApp({ settings, log: createLog('silent') });
	const docs = Fastify()
		.setValidatorCompiler(validatorCompiler)
		.setSerializerCompiler(serializerCompiler);
	await docs.register(swagger, {
		transform: jsonSchemaTransform,
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Citas', version: '1' },
			components: {
				securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
				responses: { refusal: REFUSAL },
			},
		},
	});
	for (const { method, url, schema, config, handler } of productRoutes(app)) {
		const security = config?.public ? [] : [{ session: [] }];
		docs.route({ method, url, schema: { ...schema, security }, handler });
	}
	await docs.ready();
	const description = JSON.parse(JSON.stringify(docs.swagger()));
	for (const operation of Object.values(description.paths).flatMap(Object.values)) {
		operation.responses.default = { $ref: '#/components/responses/refusal' };
	}
	return description;
}
