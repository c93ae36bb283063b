import { applyStatus } from '#server/outbox/statuses';
import { changeIdentity, notePersonWrote } from '#server/patients/persons';

/** WhatsApp delivers some webhooks twice, and the copies may race. */
async function isFirstCopy(tx, keys, id) {
	const { numInsertedOrUpdatedRows } = await tx.db
		.insertInto('seenMessages')
		.values({ hash: keys.hash('message id', id), seenAt: tx.now })
		.onConflict((conflict) => conflict.doNothing())
		.executeTakeFirst();
	return numInsertedOrUpdatedRows > 0n;
}

async function storeMessage(tx, message) {
	const { id, kind, text, tapId, quotedId } = message;
	const sentAt = new Date(Math.min(message.sentAt, tx.now));
	const personId = await notePersonWrote(tx, { ...message, sentAt });
	await tx.db
		.insertInto('inbound')
		.values({ personId, waMessageId: id, kind, text, tapId, quotedId, sentAt, receivedAt: tx.now })
		.execute();
	tx.enqueue('turns', personId);
}

/**
 * Stores everything in a webhook. One item's failure never stops the others, but it is thrown at
 * the end, so that WhatsApp delivers the batch again.
 */
export async function takeIn(
	core,
	{ messages, statuses, identityChanges, accountEvents, skipped },
) {
	const { log, keys, settings } = core;
	const once = (store) => (item) =>
		core.transact(async (tx) => (await isFirstCopy(tx, keys, item.id)) && store(tx, item));
	const failures = [];
	let foreign = 0;

	for (const [items, take] of [
		[identityChanges, once(changeIdentity)],
		[messages, once(storeMessage)],
		[statuses, (status) => applyStatus(core, status)],
	]) {
		for (const item of items) {
			// The same Meta app may be subscribed to numbers that are not this service's.
			if (item.phoneNumberId !== settings.whatsappPhoneNumberId) foreign++;
			else await take(item).catch((error) => failures.push(error));
		}
	}
	for (const event of accountEvents) log.warn(event, 'news about the WhatsApp account');
	if (skipped + foreign > 0) log.warn({ skipped, foreign }, 'webhook items passed over');
	if (failures.length > 0) throw failures[0];
}
