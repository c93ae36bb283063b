import { z } from 'zod';
import { refusalFor } from '#server/http/errors';
import { Refusal } from '#server/http/refusal';
import { sameSecret } from '#server/keys';
import { isSignedByMeta } from '#server/services/whatsapp/signature';
import { readWebhook } from '#server/services/whatsapp/webhook-items';
import { takeIn } from './intake.js';

const PATH = '/webhooks/whatsapp';
const BODY_LIMIT = 4 * 1024 * 1024;
const config = { public: true };

const handshake = z.object({
	'hub.mode': z.literal('subscribe'),
	'hub.verify_token': z.string(),
	'hub.challenge': z.string().max(256),
});

function parse(bytes) {
	try {
		return JSON.parse(bytes);
	} catch {
		throw refusalFor(400);
	}
}

export async function webhookRoutes(app, { core }) {
	const { whatsappVerifyToken, whatsappAppSecret } = core.settings;

	// The signature covers the bytes as they were sent, escapes and all.
	app.removeAllContentTypeParsers();
	app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, bytes) => bytes);

	app.get(PATH, { config, schema: { querystring: handshake } }, async ({ query }, reply) => {
		if (!sameSecret(query['hub.verify_token'], whatsappVerifyToken)) {
			throw new Refusal(403, 'bad_verify_token', 'El token de verificación no coincide.');
		}
		return reply.type('text/plain').send(query['hub.challenge']);
	});

	app.post(PATH, { config, bodyLimit: BODY_LIMIT }, async ({ body = Buffer.alloc(0), headers }) => {
		if (!isSignedByMeta(body, headers['x-hub-signature-256'], whatsappAppSecret)) {
			throw new Refusal(401, 'bad_signature', 'La firma no es válida.');
		}
		const items = readWebhook(parse(body));
		if (!items) throw new Refusal(400, 'invalid_input', 'El cuerpo no es un webhook de WhatsApp.');
		await takeIn(core, items);
		return {};
	});
}
