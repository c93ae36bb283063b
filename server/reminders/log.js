import { toZonedIso } from '#server/scheduling/zone';

export async function reminderLog(db, { timezone }, appointmentId) {
	const jobs = await db
		.selectFrom('reminders')
		.select(['sendAt', 'status', 'reason'])
		.where('appointmentId', '=', appointmentId)
		.orderBy('sendAt')
		.orderBy('id')
		.execute();
	return jobs.map((job) => ({ ...job, sendAt: toZonedIso(timezone, job.sendAt) }));
}

/** Records what became of the message that carries a reminder. */
export const logReminder = (tx, messageId, status, reason = null) =>
	tx.db
		.updateTable('reminders')
		.set((eb) => ({
			status,
			reason,
			sentAt: status === 'sent' ? eb.fn.coalesce('sentAt', eb.val(tx.now)) : null,
		}))
		.where('messageId', '=', messageId)
		.execute();
