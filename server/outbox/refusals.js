import { backoff, later, MINUTE, SECOND } from '#server/clock';
import { clearDeliveryStatus, failMessage } from '#server/conversations/messages';
import { reactionTo } from '#server/services/whatsapp/errors';
import { changeRow } from './change-row.js';
import { pauseSending } from './pace.js';
import { PURPOSES } from './purposes.js';
import { logUnsentReminder, markFailed } from './setbacks.js';

// About an hour in all.
const MOST_RETRIES = 13;
export const IN_FLIGHT = ['unknown', 'accepted'];

const WAITS = {
	retry: (failures) => backoff(failures, { first: 2 * SECOND, longest: 10 * MINUTE }),
	slow_person: (failures) => Math.min(4 ** (failures + 1) * SECOND, 10 * MINUTE),
	slow_all: (failures) => backoff(failures, { first: SECOND, longest: MINUTE }),
	pause_all: () => MINUTE,
};

async function tryAgain(tx, row, changes) {
	if (!(await changeRow(tx.db, row, IN_FLIGHT, { state: 'pending', ...changes }))) return;
	await clearDeliveryStatus(tx, row);
	if (row.purpose === 'reminder') await logUnsentReminder(tx, row.id, 'pending');
	const { queue } = PURPOSES[row.purpose];
	if (changes.dueAt > tx.now) tx.wakeAt(queue, row.personId, changes.dueAt);
	else tx.enqueue(queue, row.personId);
}

/** Reacts to WhatsApp's error code, whether it answered the send or came later in a status. */
export async function handleRefusal(tx, log, row, code) {
	const { reaction, tellOperator } = reactionTo(code);
	log[tellOperator ? 'error' : 'info']({ code, reaction, purpose: row.purpose }, 'send refused');

	if (reaction === 'use_template' && !row.windowRefused) {
		// WhatsApp's view of the window overrules ours.
		await tryAgain(tx, row, { windowRefused: true, dueAt: tx.now });
		if (!row.content.asTemplate) await failMessage(tx, row.id);
		return;
	}
	const affectsAll = reaction === 'slow_all' || reaction === 'pause_all';
	if (!(reaction in WAITS) || (!affectsAll && row.failures >= MOST_RETRIES)) {
		await markFailed(tx, row, 'undelivered');
		return;
	}
	const dueAt = later(tx.now, WAITS[reaction](row.failures));
	await tryAgain(tx, row, { dueAt, failures: Math.min(row.failures + 1, MOST_RETRIES) });
	if (affectsAll) await pauseSending(tx, row.personId, dueAt);
}

/** No status came for a send of unknown outcome. Only an answer is worth the risk of a double. */
export function handleSilence(tx, row) {
	if (!PURPOSES[row.purpose].answers || row.repeated) return markFailed(tx, row, 'unknown_outcome');
	return tryAgain(tx, row, { repeated: true, dueAt: tx.now });
}
