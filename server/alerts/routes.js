import { z } from 'zod';
import { lineOfText } from '#schemas/text';
import { registerDevice } from './devices.js';

const NOT_A_TOKEN = 'Ese no es un token de notificaciones de Expo.';

export async function alertRoutes(app, { core }) {
	const token = lineOfText(200, NOT_A_TOKEN).refine((text) => core.push.isToken(text), NOT_A_TOKEN);
	const schema = {
		summary: "Register this phone's Expo push token",
		body: z.object({ token }),
		response: { 204: z.undefined() },
	};

	app.post('/devices', { schema }, async ({ professionalId, sessionId, body }, reply) => {
		await core.transact((tx) => registerDevice(tx, { ...body, professionalId, sessionId }));
		return reply.code(204).send();
	});
}
