import { randomUUID } from 'node:crypto';
import { isUserId } from '#server/services/whatsapp/phone';

const MEDIA = {
	audio: { mime_type: 'audio/ogg; codecs=opus', voice: true },
	image: { mime_type: 'image/jpeg' },
	video: { mime_type: 'video/mp4' },
	document: { mime_type: 'application/pdf', filename: 'archivo.pdf' },
	sticker: { mime_type: 'image/webp', animated: false },
};

export const MEDIA_KINDS = Object.keys(MEDIA);

/** Like Meta's, it holds the person's number in base64. */
export const newMessageId = (person) =>
	`wamid.${Buffer.from(`${person} ${randomUUID().slice(-17)}`).toString('base64')}`;

export const timestampOf = (instant) => String(Math.floor(instant / 1000));

/** A tap is shaped by the menu that offered it. An id that no menu has is sent as a plain button. */
function tapContent(id, menu) {
	const option = menu?.options.find((one) => one.id === id) ?? { id, title: 'Opción' };
	if (menu?.template) return { type: 'button', button: { payload: id, text: option.title } };
	const type = menu?.listLabel ? 'list_reply' : 'button_reply';
	return { type: 'interactive', interactive: { type, [type]: option } };
}

function contentOf({ text, tap, media }, menu) {
	if (tap !== undefined) return tapContent(tap, menu);
	if (!media) return { type: 'text', text: { body: text } };
	return { type: media, [media]: { id: '1', sha256: '', ...MEDIA[media], caption: text } };
}

/** The `contacts` and `messages` of a webhook for one thing that a person does in their chat. */
export function inboundValue(action, { received, userIdOf, businessPhone, now }) {
	const { from, tap, quotedId } = action;
	const waId = isUserId(from) ? undefined : from.replace(/\D/g, '');
	const userId = waId ? userIdOf(waId) : from;
	const menu =
		tap &&
		received().findLast(
			({ id, options }) => (quotedId ?? id) === id && options.some((option) => option.id === tap),
		);
	const contextId = menu?.id ?? quotedId;
	const message = {
		context: contextId && { from: businessPhone, id: contextId },
		from: waId,
		from_user_id: userId,
		id: action.id ?? newMessageId(waId ?? userId),
		timestamp: timestampOf(action.sentAt ?? now),
		...contentOf(action, menu),
	};
	const profile = { name: 'Perfil de WhatsApp ✨' };
	return { contacts: [{ profile, wa_id: waId, user_id: userId }], messages: [message] };
}
