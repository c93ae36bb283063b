import { withCalendar } from './connection.js';
import { runCalendarTasks } from './task-runner.js';

async function windDown(core, practice) {
	const { db, keys } = core;
	const connections = await db
		.selectFrom('calendarConnections')
		.select(['professionalId', 'channel'])
		.where('googleSub', '=', practice.calendarSub)
		.execute();
	const { channel } = connections.find(({ professionalId }) => professionalId === practice.id);
	await db
		.updateTable('calendarTasks')
		.set({ dueAt: new Date(core.clock.now()) })
		.where('professionalId', '=', practice.id)
		.execute();
	await runCalendarTasks(core, practice);
	try {
		if (channel) await withCalendar(core, practice, (calendar) => calendar.stopWatch(channel));
	} finally {
		// Revoking ends the whole Google account's grant, which another professional may be using.
		if (connections.length === 1)
			await core.google.revoke(keys.decrypt(practice.sealedRefreshToken));
	}
}

/** Leaves Google before an account is deleted. An outage there must not stop the deletion. */
export async function windDownCalendar(core, practice) {
	if (!practice.calendarStatus) return;
	await windDown(core, practice).catch((err) => core.log.warn({ err }, 'calendar not released'));
}
