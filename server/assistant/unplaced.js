// Messages whose practice is not known: from a stranger, or from a patient of several.
import { DAY, later } from '#server/clock';
import { mayReplyAutomatically } from '#server/outbox/pace';
import { postMessage } from '#server/outbox/post';
import { forgetLater } from '#server/persons/persons';
import { isGesture } from './dialogue/decide.js';
import { readWithoutContext } from './reading.js';
import { emergency } from './replies/safety.js';
import * as replies from './replies/strangers.js';
import { possibleCodes } from './routing.js';

const HOLD_FOR = DAY;

function strangerText(message, { intent, keyword }) {
	if (keyword === 'stop' || ['opt_out', 'data_rights'].includes(intent))
		return replies.NOTHING_HELD;
	const namesCode =
		/c[oó]digo:?\s*\w/i.test(message.text) || possibleCodes(message.text).length > 0;
	const text = message.tap || namesCode ? replies.UNKNOWN_CODE : replies.NO_CODE;
	return intent === 'clinical' ? `${text} ${replies.IF_URGENT}` : text;
}

/** Answers, and keeps the message out of every Inbox until its sender says whose it is. */
export async function answerUnplaced(tx, message, threads) {
	const { id, personId } = message;
	const reading = readWithoutContext(message.text, tx.now);
	const holds = threads.length > 1 && !message.tap && !isGesture(message);
	const row = holds
		? tx.db.updateTable('inbound').set({ awaitsPractice: true })
		: tx.db.deleteFrom('inbound');
	const taken = await row
		.where('id', '=', id)
		.where('awaitsPractice', '=', false)
		.returning('id')
		.executeTakeFirst();
	if (threads.length === 0) forgetLater(tx, personId);
	if (!taken || isGesture(message)) return;
	if (holds) tx.wakeAt('turns', personId, later(message.receivedAt, HOLD_FOR));

	const content = holds
		? replies.whichPracticeQuestion(threads)
		: { text: strangerText(message, reading) };
	if (reading.intent === 'emergency') {
		const { text, asTemplate } = emergency(null);
		const urgent = holds
			? { ...content, text: `${text}\n\n${content.text}`, asTemplate }
			: { text, asTemplate };
		await postMessage(tx, { personId }, { purpose: 'emergency', content: urgent });
	} else if (mayReplyAutomatically(message, tx.now)) {
		await postMessage(tx, { personId }, { purpose: 'reply', content });
	}
}

/** Puts the held messages back in line, now for `professionalId`. */
export async function placeHeld(tx, { id, personId }, professionalId) {
	await tx.db.deleteFrom('inbound').where('id', '=', id).execute();
	await tx.db
		.updateTable('inbound')
		.set({ awaitsPractice: false, professionalId })
		.where('personId', '=', personId)
		.where('awaitsPractice', '=', true)
		.execute();
	tx.enqueue('turns', personId);
}

export async function dropExpiredHeld(tx, held) {
	for (const { id, personId, receivedAt } of held) {
		const expiresAt = later(receivedAt, HOLD_FOR);
		if (expiresAt > tx.now) tx.wakeAt('turns', personId, expiresAt);
		else await tx.db.deleteFrom('inbound').where('id', '=', id).execute();
	}
}
