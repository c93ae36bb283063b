import { z } from 'zod';
import { accountSchema, personSchema } from './fields.js';

const common = {
	count: z.int().min(1).optional(),
	mode: z.enum(['error', 'stall', 'drop', 'reset']).optional(),
	status: z.int().min(400).max(599).optional(),
};
const eventCalls = ['list', 'get', 'insert', 'patch', 'delete', 'watch'].map(
	(call) => `events.${call}`,
);

const faultsOfEachService = [
	z.strictObject({
		...common,
		service: z.literal('whatsapp'),
		match: z.literal('send').default('send'),
		code: z.int().optional(),
		recipient: personSchema.optional(),
		viaWebhook: z.boolean().optional(),
	}),
	z.strictObject({
		...common,
		service: z.literal('google'),
		match: z.enum(['token', 'revoke', 'certs', 'events', ...eventCalls]).optional(),
		code: z.string().max(64).optional(),
		account: accountSchema.optional(),
	}),
	z.strictObject({
		...common,
		service: z.literal('push'),
		match: z.enum(['send', 'receipts']).optional(),
	}),
];
const body = z.discriminatedUnion('service', faultsOfEachService, {
	error: '`service` debe ser whatsapp, google o push.',
});

export function faultRoutes(app, { standIns, settle }) {
	app.post('/sandbox/faults', { schema: { body } }, async (request, reply) => {
		const { service, count = Infinity, ...fault } = request.body;
		standIns[service].failNext({ ...fault, count });
		await settle();
		return reply.code(204).send();
	});

	app.delete('/sandbox/faults', async (_request, reply) => {
		standIns.recover();
		await settle();
		return reply.code(204).send();
	});
}
