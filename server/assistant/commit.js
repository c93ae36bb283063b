import { MESSAGE_LENGTH } from '#schemas/message';
import { raiseAlert } from '#server/alerts/raise';
import { openHandoff, setFlag } from '#server/conversations/attention';
import { recordMessage } from '#server/conversations/messages';
import { postMessage } from '#server/outbox/post';
import { losesOptions } from '#server/outbox/window';
import { PATIENT_NOTICE_VERSION } from '#server/pages/patient-notice';
import { updatePatient } from '#server/patients/records';
import { fit } from '#server/services/whatsapp/fit';
import { signed } from '#server/wording/appointment-messages';

// We keep that a file came, never the file.
const KIND_LABELS = {
	audio: 'Nota de voz',
	image: 'Imagen',
	video: 'Video',
	document: 'Archivo',
	sticker: 'Sticker',
	location: 'Ubicación',
	contacts: 'Contacto',
	reaction: 'Reacción',
	edit: 'Mensaje editado',
	revoke: 'Eliminó un mensaje',
	unsupported: 'Mensaje que no se puede mostrar',
};

function recordInbound(tx, thread, inbound, dialogue) {
	const { id, kind, text, waMessageId, receivedAt, phoneNumberId } = inbound;
	return recordMessage(tx, thread, {
		id,
		sender: 'patient',
		kind: kind === 'tap' ? 'text' : kind,
		text: fit([KIND_LABELS[kind], text].filter(Boolean).join(': '), MESSAGE_LENGTH),
		waMessageId,
		createdAt: receivedAt,
		phoneNumberId,
		dialogue: JSON.stringify(dialogue),
	});
}

const consentColumns = (tx, { dialogue, notice, message }) => ({
	consentAt: tx.now,
	consentProof: JSON.stringify({
		noticeVersion: PATIENT_NOTICE_VERSION,
		noticeUrl: notice.url,
		noticeSentAt: new Date(dialogue.noticeAt),
		acceptedWith: { messageId: message.id, waMessageId: message.waMessageId, text: message.text },
	}),
});

function savePatient(tx, situation, { patientId, professionalId, conversationId }, decision) {
	const patient = { id: patientId, name: situation.patient.name, professionalId, conversationId };
	const consent = decision.consent && consentColumns(tx, situation);
	return updatePatient(tx, patient, { ...decision.patient, ...consent });
}

/** One message, unless what leads it would make it too long to keep its buttons. */
function replyContents(practice, { lead, reply: { fixed, ...reply } }, hasOtherPractices) {
	// The fixed notices stand alone, as long as there is no doubt whose they are.
	if (fixed && !hasOtherPractices) return [reply];
	const named = (text) => (text.includes(practice.displayName) ? text : signed(practice, text));
	const whole = { ...reply, text: named([lead, reply.text].filter(Boolean).join('\n\n')) };
	if (!lead || !losesOptions(whole)) return [whole];
	return [{ text: named(lead) }, { ...reply, text: named(reply.text) }];
}

/** Writes down the `inbound` message as it was written, and the finished decision about it. */
export async function commitDecision(
	tx,
	situation,
	thread,
	decision,
	{ inbound, hasOtherPractices },
) {
	const { conversationId } = thread;
	const dialogue = { ...situation.dialogue, ...decision.dialogue };
	// A question counts as asked from the moment that its message is queued.
	if (decision.reply && decision.dialogue?.askedAt) dialogue.askedAt = tx.now.getTime();
	await recordInbound(tx, thread, inbound, dialogue);
	await savePatient(tx, situation, thread, decision);
	if (decision.flag !== undefined) await setFlag(tx, thread, decision.flag);
	if (decision.handoff) await openHandoff(tx, thread, decision.handoff);
	if (decision.alert)
		await raiseAlert(tx, situation.practice.id, decision.alert, { conversationId });
	if (!decision.reply) return;
	for (const content of replyContents(situation.practice, decision, hasOtherPractices)) {
		await postMessage(tx, thread, { purpose: 'reply', content, ...decision.posting });
	}
}
