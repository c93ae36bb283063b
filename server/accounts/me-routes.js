import { z } from 'zod';
import { meChangesSchema } from '#schemas/profile';
import { deleteAccount, describeDeletion } from './deletion.js';
import { describeMe, meSchema } from './me.js';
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
}
