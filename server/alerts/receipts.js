import { DAY, later, MINUTE } from '#server/clock';
import { notePushError } from './devices.js';

export const RECEIPT_DELAY = 15 * MINUTE;

// Expo forgets a receipt after this long.
const RECEIPT_LIFETIME = DAY;

/** Asks Expo what became of a professional's pushes, which is how most dead tokens are found. */
export async function checkReceipts(core, professionalId) {
	const now = core.clock.now();
	const tickets = await core.db
		.selectFrom('pushTickets')
		.selectAll()
		.where('professionalId', '=', professionalId)
		.execute();
	const due = tickets.filter(({ sentAt }) => now - sentAt >= RECEIPT_DELAY);
	const receipts = await core.push.receipts(due.map(({ id }) => id)).catch((err) => {
		core.log.warn({ err }, 'push receipts unavailable');
		return {};
	});
	const settled = due.filter(({ id, sentAt }) => receipts[id] || now - sentAt > RECEIPT_LIFETIME);

	await core.transact(async (tx) => {
		for (const { id, deviceToken, sentAt } of settled) {
			await tx.db.deleteFrom('pushTickets').where('id', '=', id).execute();
			if (receipts[id]?.status !== 'error') continue;
			const error = receipts[id].details?.error;
			await notePushError(tx, core.log, { error, deviceToken, sentAt });
		}
		if (settled.length < tickets.length) {
			tx.wakeAt('receipts', professionalId, later(now, RECEIPT_DELAY));
		}
	});
}
