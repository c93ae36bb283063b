import { MESSAGE_LENGTH } from '#schemas/message';
import { setFlag } from '#server/conversations/attention';
import { lock } from '#server/db/transaction';
import { Refusal } from '#server/http/refusal';
import { postMessage, repostFailed } from '#server/outbox/post';
import { windowOpenUntil } from '#server/outbox/window';
import { loadPractice } from '#server/practice';
import { signed } from '#server/wording/appointment-messages';

function requireReachable({ noContact, windowOpenedAt }, now) {
	if (noContact && !windowOpenUntil(windowOpenedAt, now)) {
		const message =
			'Este paciente pidió no ser contactado. Podrás responderle cuando vuelva a escribir.';
		throw new Refusal(409, 'no_contact', message);
	}
}

/** Resolves the message's id. A phone on a weak signal may submit twice: the repeat sends nothing. */
export async function sendProfessionalReply(tx, thread, { text, clientId = null }) {
	await lock(tx, `reply ${thread.conversationId}`);
	const earlier = await tx.db
		.selectFrom('messages')
		.select('id')
		.where('conversationId', '=', thread.conversationId)
		.where('clientId', '=', clientId)
		.executeTakeFirst();
	if (earlier) return earlier.id;

	requireReachable(thread, tx.now);
	const withName = signed(await loadPractice(tx.db, thread.professionalId), text);
	const id = await postMessage(tx, thread, {
		purpose: 'professional',
		content: { text: withName.length <= MESSAGE_LENGTH ? withName : text },
		recordAs: { text, clientId },
	});
	await setFlag(tx, thread, false);
	return id;
}

export async function retryMessage(tx, thread, message) {
	if (message.deliveryStatus !== 'failed') return;
	requireReachable(thread, tx.now);
	if (!(await repostFailed(tx, message.id))) {
		throw new Refusal(
			409,
			'outdated',
			'Este mensaje ya no se puede reenviar porque la cita cambió o ya pasó.',
		);
	}
}
