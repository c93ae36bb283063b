import { reminderSettingsSchema } from '#schemas/reminders';
import { loadPractice } from '#server/accounts/practice';
import { changeOffsets } from './plan.js';

export async function reminderRoutes(app, { core }) {
	app.get('/reminder-settings', async ({ professionalId }) => {
		const practice = await loadPractice(core.db, professionalId);
		return { professionalId, offsetsHours: practice.reminderOffsetsHours };
	});

	app.put(
		'/reminder-settings',
		{ schema: { body: reminderSettingsSchema } },
		async ({ professionalId, body }) => {
			const offsetsHours = body.offsetsHours.toSorted((one, other) => other - one);
			await core.transact((tx) => changeOffsets(tx, professionalId, offsetsHours));
			return { professionalId, offsetsHours };
		},
	);
}
