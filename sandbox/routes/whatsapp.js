import { z } from 'zod';
import { repliesTo } from '#sandbox/settle';
import { MEDIA_KINDS } from '#sandbox/stand-ins/whatsapp/inbound';
import { Refusal } from '#server/http/refusal';
import { personSchema } from './fields.js';

const WEBHOOK_BYTES = 4 * 1024 * 1024;

const actionSchema = z
	.object({
		from: personSchema,
		text: z.string().optional(),
		tap: z.string().min(1).max(256).optional(),
		media: z.enum(MEDIA_KINDS).optional(),
		quotedId: z.string().max(512).optional(),
	})
	.refine(
		({ text, tap, media }) => (tap === undefined) !== (text === undefined && media === undefined),
		'Envía `text`, `media` o `tap`; `tap` va solo.',
	);

const withDate = ({ at, ...message }) => ({ ...message, at: new Date(at) });

export function whatsappRoutes(app, { whatsapp, settle }) {
	app.post('/sandbox/whatsapp/inbound', { schema: { body: actionSchema } }, async ({ body }) => ({
		replies: (await repliesTo(body, { whatsapp, settle })).map(withDate),
	}));

	const anyJson = { bodyLimit: WEBHOOK_BYTES, schema: { body: z.unknown() } };
	app.post('/sandbox/whatsapp/webhook', anyJson, async ({ body }) => {
		const status = await whatsapp.deliver(body ?? null);
		await settle();
		if (status === 400 || status === 413) {
			throw new Refusal(status, 'webhook_refused', 'El servidor rechazó ese cuerpo de webhook.');
		}
		return { status };
	});

	const ofPerson = { schema: { querystring: z.object({ to: personSchema }) } };
	app.get('/sandbox/whatsapp/sent', ofPerson, ({ query }) => ({
		items: whatsapp.sentTo(query.to).map(withDate),
	}));
	app.get('/sandbox/whatsapp/chat', ofPerson, ({ query }) => ({
		items: whatsapp.chatOf(query.to).map(withDate),
	}));
}
