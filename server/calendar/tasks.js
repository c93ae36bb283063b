/**
 * Notes what must be done to these appointments' events, for task-runner.js to do after the commit:
 * 'write' (make the event match our records), 'rename', 'blank' or 'delete'.
 */
export async function addCalendarTasks(tx, appointments, kind, dueAt = tx.now) {
	if (appointments.length === 0) return;
	const tasks = appointments.map(({ professionalId, googleSub, calendarEventId }) => ({
		professionalId,
		googleSub,
		eventId: calendarEventId,
		kind,
		dueAt,
	}));
	await tx.db.insertInto('calendarTasks').values(tasks).execute();
	tx.enqueue('practices', tasks[0].professionalId);
}
