import { storable } from '#schemas/text';
import { isUserId } from './phone.js';

const TEXT_LENGTH = 4096;
const ID_LENGTH = 512;
const CAPTIONED_KINDS = new Set(['audio', 'image', 'video', 'document', 'sticker']);
const WORDLESS_KINDS = new Set(['location', 'contacts', 'revoke']);
const STATUSES = new Map([
	['sent', 'sent'],
	['delivered', 'delivered'],
	['read', 'read'],
	['played', 'read'],
	['failed', 'failed'],
]);
const ACCOUNT_EVENT_KEYS = new Map([
	['message_template_status_update', 'event'],
	['message_template_quality_update', 'new_quality_score'],
	['template_category_update', 'new_category'],
	['account_update', 'event'],
]);

const listOf = (value) => (Array.isArray(value) ? value : []);
const textOf = (value) => (typeof value === 'string' ? storable(value.slice(0, TEXT_LENGTH)) : '');
const idOf = (value) =>
	(typeof value === 'string' && value.length <= ID_LENGTH && textOf(value)) || null;
const digitsOf = (value, pattern) => {
	const text = typeof value === 'number' ? String(value) : textOf(value);
	return pattern.test(text) ? text : null;
};
const waIdOf = (value) => digitsOf(value, /^\d{6,16}$/);
const userIdOf = (value) => (isUserId(textOf(value)) ? textOf(value) : null);
const isSomeone = ({ waId, userId }) => Boolean(waId ?? userId);

function senderOf(message, userIdsByPhone) {
	const waId = waIdOf(message.from);
	const userId = userIdOf(message.from_user_id) ?? userIdOf(message.from);
	return { waId, userId: userId ?? (waId && userIdsByPhone.get(waId)) ?? null };
}

function tapOf(id, title) {
	const [tapId, text] = [idOf(id), textOf(title)];
	return tapId || text
		? { kind: 'tap', text, tapId: tapId ?? idOf(text) }
		: { kind: 'unsupported' };
}

function wordsOf(message) {
	const type = textOf(message?.type);
	if (type === 'text') return textOf(message.text?.body);
	return CAPTIONED_KINDS.has(type) ? textOf(message[type]?.caption) : '';
}

function contentOf(message) {
	const { type } = message;
	if (type === 'text' || CAPTIONED_KINDS.has(type)) return { kind: type, text: wordsOf(message) };
	if (type === 'button') return tapOf(message.button?.payload, message.button?.text);
	if (type === 'interactive') {
		const reply = message.interactive?.button_reply ?? message.interactive?.list_reply;
		return tapOf(reply?.id, reply?.title);
	}
	if (type === 'reaction') return { kind: type, text: textOf(message.reaction?.emoji) };
	if (type === 'edit') return { kind: type, text: wordsOf(message.edit?.message) };
	return { kind: WORDLESS_KINDS.has(type) ? type : 'unsupported' };
}

function readMessage(message, sender) {
	const seconds = digitsOf(message.timestamp, /^\d{1,10}$/);
	if (!seconds) return null;
	const { kind, text = '', tapId = null } = contentOf(message);
	const quotedId = idOf(message.context?.id);
	return { sentAt: seconds * 1000, sender, kind, text, tapId, quotedId };
}

function readIdentityChange({ system }, sender) {
	const current = { waId: waIdOf(system?.wa_id), userId: userIdOf(system?.user_id) };
	const formerUserId = sender.userId === current.userId ? null : sender.userId;
	const previous = {
		waId: sender.waId,
		userId: userIdOf(system?.previous_user_id) ?? formerUserId,
	};
	return isSomeone(previous) && isSomeone(current) ? { previous, current } : null;
}

function readStatus({ status, biz_opaque_callback_data: callbackData, errors }) {
	if (!STATUSES.has(status)) return null;
	const code = digitsOf(listOf(errors)[0]?.code, /^\d{1,9}$/);
	return {
		status: STATUSES.get(status),
		callbackData: idOf(callbackData),
		errorCode: code === null ? null : Number(code),
	};
}

function readMessagesChange(value, found) {
	const phoneNumberId = digitsOf(value?.metadata?.phone_number_id, /^[\w-]{1,64}$/);
	const userIdsByPhone = new Map(
		listOf(value?.contacts).map((contact) => [waIdOf(contact?.wa_id), userIdOf(contact?.user_id)]),
	);
	const keep = (list, item, read) => {
		const id = phoneNumberId && idOf(item?.id);
		const fields = id && read();
		if (fields) list.push({ phoneNumberId, id, ...fields });
		else found.skipped++;
	};

	for (const message of listOf(value?.messages)) {
		const isSystem = message?.type === 'system';
		keep(isSystem ? found.identityChanges : found.messages, message, () => {
			const sender = senderOf(message, userIdsByPhone);
			if (isSystem) return readIdentityChange(message, sender);
			return isSomeone(sender) && readMessage(message, sender);
		});
	}
	for (const status of listOf(value?.statuses)) {
		keep(found.statuses, status, () => readStatus(status));
	}
}

/**
 * Everything in a webhook body, which may batch many entries, changes and items, or null when the
 * body is no webhook. An item that cannot be read is only counted.
 */
export function readWebhook(body) {
	if (body?.object !== 'whatsapp_business_account' || !Array.isArray(body.entry)) return null;
	const found = { messages: [], statuses: [], identityChanges: [], accountEvents: [], skipped: 0 };

	for (const change of body.entry.flatMap((entry) => listOf(entry?.changes))) {
		const { field, value } = change ?? {};
		if (field === 'messages') readMessagesChange(value, found);
		else if (ACCOUNT_EVENT_KEYS.has(field)) {
			found.accountEvents.push({
				field,
				event: idOf(value?.[ACCOUNT_EVENT_KEYS.get(field)]) ?? 'UNKNOWN',
				templateName: idOf(value?.message_template_name),
			});
		}
	}
	return found;
}
