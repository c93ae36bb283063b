import { createHash } from 'node:crypto';
import { DAY } from '#server/clock';
import { isUserId, phoneKey } from '#server/services/whatsapp/phone';

const WINDOW = DAY;

export const addressOf = (phoneOrUserId) =>
	isUserId(phoneOrUserId) ? phoneOrUserId : phoneKey(phoneOrUserId);

const inventedUserId = (phone) =>
	`MX.${createHash('sha256').update(phone).digest().readBigUInt64BE()}`;

/** Who is who, whose window is open, and each person's chat, under their phone or their user id. */
export function createPeople({ state, clock }) {
	const otherAddress = state.table('otherAddress');
	const lastWrote = state.table('lastWrote');
	const messages = state.table('messages');
	const chats = new Map();

	function addressesOf(phoneOrUserId) {
		const address = addressOf(phoneOrUserId);
		return otherAddress.get(address) ? [address, otherAddress.get(address)] : [address];
	}

	function index(entry) {
		if (!chats.has(entry.address)) chats.set(entry.address, []);
		chats.get(entry.address).push(entry);
	}
	messages.values().forEach(index);

	return {
		userIdOf: (phone) => otherAddress.get(phoneKey(phone)) ?? inventedUserId(phoneKey(phone)),

		link(waId, userId) {
			if (otherAddress.get(phoneKey(waId)) === userId) return;
			otherAddress.set(phoneKey(waId), userId);
			otherAddress.set(userId, phoneKey(waId));
		},

		openWindow(phoneOrUserId, sentAt) {
			const address = addressOf(phoneOrUserId);
			lastWrote.set(address, Math.max(lastWrote.get(address) ?? 0, Math.min(sentAt, clock.now())));
		},

		isWindowOpen: (phoneOrUserId) =>
			addressesOf(phoneOrUserId).some((address) => lastWrote.get(address) + WINDOW > clock.now()),

		record(phoneOrUserId, direction, message) {
			const serial = messages.size();
			index(
				messages.set(serial, { serial, address: addressOf(phoneOrUserId), direction, message }),
			);
		},

		chatOf: (phoneOrUserId) =>
			addressesOf(phoneOrUserId)
				.flatMap((address) => chats.get(address) ?? [])
				.sort((a, b) => a.serial - b.serial),
	};
}
