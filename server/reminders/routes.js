import { reminderSettingsSchema } from '#schemas/reminders';
import * as answers from '#server/http/answers';
import { loadPractice } from '#server/practice';
import { changeOffsets } from './plan.js';

const SCHEMAS = {
	read: {
		summary: 'How many hours before a visit each reminder goes',
		response: { 200: answers.reminderSettings },
	},
	change: {
		summary: "Change the reminders' hours",
		body: reminderSettingsSchema,
		response: { 200: answers.reminderSettings },
	},
};

export async function reminderRoutes(app, { core }) {
	app.get('/reminder-settings', { schema: SCHEMAS.read }, async ({ professionalId }) => {
		const practice = await loadPractice(core.db, professionalId);
		return { professionalId, offsetsHours: practice.reminderOffsetsHours };
	});

	app.put('/reminder-settings', { schema: SCHEMAS.change }, async ({ professionalId, body }) => {
		const offsetsHours = body.offsetsHours.toSorted((one, other) => other - one);
		await core.transact((tx) => changeOffsets(tx, professionalId, offsetsHours));
		return { professionalId, offsetsHours };
	});
}
