import { sql } from 'kysely';
import pLimit from 'p-limit';
import { lockAgenda } from '#server/agenda/lock';
import { runCalendarTasks } from '#server/calendar/task-runner';
import { loadPractice } from '#server/practice';
import { sendDueReminders } from '#server/reminders/due';
import { syncCalendar } from './calendar-sync.js';
import { releaseStaleHolds } from './holds.js';
import { sendDueNotices } from './notices.js';

// When many practices remind at once, their transactions must not take every connection from replies.
const aFewAtATime = pLimit(3);

/** When the practice next has something for Google, a sync, or something to tell a patient. */
async function nextWork(db, id) {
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

async function sendAndRearm(tx, id, { mayTell }) {
	let next = await nextWork(tx.db, id);
	if (mayTell && next.messageAt && next.messageAt <= tx.now) {
		await lockAgenda(tx, id);
		const practice = await loadPractice(tx.db, id);
		if (!practice) return;
		await sendDueNotices(tx, practice);
		await sendDueReminders(tx, practice);
		next = await nextWork(tx.db, id);
	}
	for (const instant of Object.values(next)) if (instant) tx.wakeAt('practices', id, instant);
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
	const { taskAt, syncAt, messageAt } = await nextWork(core.db, professionalId);
	if (isDue(taskAt)) await runCalendarTasks(core, practice);
	const synced = syncAt && (isDue(syncAt) || isDue(messageAt));
	if (synced) await syncCalendar(core, practice);

	await aFewAtATime(() =>
		core.transact((tx) => sendAndRearm(tx, professionalId, { mayTell: synced || !syncAt })),
	);
}
