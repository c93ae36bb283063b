/**
 * Notes what must be done to these appointments' events, for task-runner.js to do after the commit:
 * 'write' (make the event match our records), 'rename', 'blank' or 'delete'. With
 * `onlyIfAt`, a write is made only if the event is found at that time.
 */
export async function addCalendarTasks(tx, appointments, kind, { dueAt = tx.now, onlyIfAt } = {}) {
	if (appointments.length === 0) return;
	const tasks = appointments.map(({ professionalId, googleSub, calendarEventId }) => ({
		professionalId,
		googleSub,
		eventId: calendarEventId,
		kind,
		dueAt,
		onlyIfAt,
	}));
	await tx.db.insertInto('calendarTasks').values(tasks).execute();
	tx.enqueue('practices', tasks[0].professionalId);
}
