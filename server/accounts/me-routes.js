import { z } from 'zod';
import { meChangesSchema } from '#schemas/profile';
import { consentAnswer } from './auth-routes.js';
import { finishConsent, startConsent } from './calendar-consent.js';
import { deleteAccount, describeDeletion } from './deletion.js';
import { calendarStatus, describeMe, meSchema } from './me.js';
import { changeProfile } from './profile.js';

const SCHEMAS = {
	read: { summary: 'The signed-in professional', response: { 200: meSchema } },
	change: {
		summary: 'Change the profile, greeting, notifications or marketing choice',
		body: meChangesSchema,
		response: { 200: meSchema },
	},
	deletion: {
		summary: 'What deleting the account would remove',
		response: { 200: z.object({ futureAppointments: z.int(), patients: z.int() }) },
	},
	delete: { summary: 'Delete the account and its patients', response: { 204: z.undefined() } },
	authorize: {
		summary: "Get the address of Google's calendar consent",
		body: z.object({ returnTo: z.string().optional() }).nullish(),
		response: { 200: consentAnswer },
	},
	connect: {
		summary: 'Connect the calendar with the code that Google returned',
		body: z.object({
			code: z.string('Falta el código de Google.').min(1, 'Falta el código de Google.'),
			state: z.string('Falta el estado de la autorización.'),
		}),
		response: {
			200: z.object({
				status: calendarStatus,
				account: z.string(),
				eventsThisWeek: z.int().nullable(),
			}),
		},
	},
};

export async function meRoutes(app, { core }) {
	app.get('/me', { schema: SCHEMAS.read }, ({ professionalId }) =>
		describeMe(core, professionalId),
	);

	app.patch('/me', { schema: SCHEMAS.change }, async ({ professionalId, body }) => {
		await core.transact((tx) => changeProfile(tx, professionalId, body));
		return describeMe(core, professionalId);
	});

	app.get('/me/deletion', { schema: SCHEMAS.deletion }, ({ professionalId }) =>
		describeDeletion(core, professionalId),
	);

	app.delete('/me', { schema: SCHEMAS.delete }, async ({ professionalId }, reply) => {
		await deleteAccount(core, professionalId);
		return reply.code(204).send();
	});

	app.post('/calendar/authorize', { schema: SCHEMAS.authorize }, ({ professionalId, body }) =>
		startConsent(core, professionalId, body?.returnTo),
	);

	app.post('/calendar/connect', { schema: SCHEMAS.connect }, ({ professionalId, body }) =>
		finishConsent(core, professionalId, body),
	);
}
