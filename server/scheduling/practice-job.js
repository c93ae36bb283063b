import { sql } from 'kysely';
import { loadPractice } from '#server/accounts/practice';
import { runCalendarTasks } from '#server/calendar/task-runner';
import { syncCalendar } from '#server/calendar/sync';
import { sendDueReminders } from '#server/reminders/due';
import { lockAgenda } from './agenda-lock.js';
import { releaseStaleHolds } from './holds.js';
import { sendDueNotices } from './notices.js';

/** When the practice next has something for Google, a sync, or something to tell a patient. */
async function nextWork(db, { id }) {
	const { rows } = await sql`
		select
			(select min(t.due_at) from calendar_tasks t
				join calendar_connections c using (professional_id, google_sub)
				where professional_id = ${id} and c.status = 'connected') as task_at,
			(select next_sync_at from calendar_connections
				where professional_id = ${id} and status = 'connected') as sync_at,
			least(
				(select min(notice_due_at) from appointments where professional_id = ${id}),
				(select min(send_at) from reminders
					where professional_id = ${id} and status = 'pending' and message_id is null)
			) as message_at
	`.execute(db);
	return rows[0];
}

/**
 * Everything that a practice does unprompted. It is one job so that a sync never overlaps our own
 * calendar writes, and so that notices and reminders always follow a fresh look at the calendar.
 */
export async function tendPractice(core, professionalId) {
	const practice = await loadPractice(core.db, professionalId);
	if (!practice) return;
	const isDue = (instant) => instant && instant <= core.clock.now();

	await releaseStaleHolds(core, professionalId);
	const { taskAt, syncAt, messageAt } = await nextWork(core.db, practice);
	if (isDue(taskAt)) await runCalendarTasks(core, practice);
	const synced = syncAt && (isDue(syncAt) || isDue(messageAt));
	if (synced) await syncCalendar(core, practice);

	await core.transact(async (tx) => {
		let next = await nextWork(tx.db, practice);
		if (isDue(next.messageAt) && (synced || !syncAt)) {
			await lockAgenda(tx, professionalId);
			const current = await loadPractice(tx.db, professionalId);
			if (!current) return;
			await sendDueNotices(tx, current);
			await sendDueReminders(tx, current);
			next = await nextWork(tx.db, practice);
		}
		for (const instant of Object.values(next)) {
			if (instant) tx.wakeAt('practices', professionalId, instant);
		}
	});
}
