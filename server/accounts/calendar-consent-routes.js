import { z } from 'zod';
import { finishConsent, startConsent } from './calendar-consent.js';
import { calendarStatusSchema } from './me.js';
import { googleRedirectSchema } from './return-address.js';

const CODE_MISSING = 'Falta el código de Google.';

const SCHEMAS = {
	authorize: {
		summary: "Get the address of Google's calendar consent",
		body: z.object({ returnTo: z.string().optional() }).nullish(),
		response: { 200: googleRedirectSchema },
	},
	connect: {
		summary: 'Connect the calendar with the code that Google returned',
		body: z.object({
			code: z.string(CODE_MISSING).min(1, CODE_MISSING),
			state: z.string('Falta el estado de la autorización.'),
		}),
		response: {
			200: z.object({
				status: calendarStatusSchema,
				account: z.string(),
				eventsThisWeek: z.int().nullable(),
			}),
		},
	},
};

export async function calendarConsentRoutes(app, { core }) {
	app.post('/calendar/authorize', { schema: SCHEMAS.authorize }, ({ professionalId, body }) =>
		startConsent(core, professionalId, body?.returnTo),
	);

	app.post('/calendar/connect', { schema: SCHEMAS.connect }, ({ professionalId, body }) =>
		finishConsent(core, professionalId, body),
	);
}
