import { compiledOnce } from '#server/db/compiled';
import { noWait } from '#server/db/no-wait';
import { applyStatus } from '#server/outbox/statuses';
import { changeIdentity, notePersonWrote } from '#server/persons/persons';

const remember = compiledOnce((db, values) =>
	db
		.insertInto('seenMessages')
		.values(values)
		.onConflict((conflict) => conflict.doNothing())
		.returning('hash'),
);

/** WhatsApp delivers some webhooks twice, and the copies may race. */
async function isFirstCopy(tx, keys, id) {
	const added = await remember(tx.db, { hash: keys.hash('message id', id), seenAt: tx.now });
	return added.length > 0;
}

const insertInbound = compiledOnce((db, values) =>
	db.insertInto('inbound').values(values).modifyEnd(noWait),
);

async function storeMessage(tx, message) {
	const { id: waMessageId, kind, text, tapId, quotedId } = message;
	const sentAt = new Date(Math.min(message.sentAt, tx.now));
	const personId = await notePersonWrote(tx, { ...message, sentAt });
	const content = { waMessageId, kind, text, tapId, quotedId };
	await insertInbound(tx.db, { personId, ...content, sentAt, receivedAt: tx.now });
	tx.enqueue('turns', personId);
}

/** Messages that one person sent together are stored together, before any of them is answered. */
function bySender(messages) {
	const groups = new Map();
	for (const message of messages) {
		const sender = message.sender.userId ?? message.sender.waId;
		if (!groups.has(sender)) groups.set(sender, []);
		groups.get(sender).push(message);
	}
	return [...groups.values()];
}

/**
 * Stores everything in a webhook. One item's failure never stops the others, but it is thrown at
 * the end, so that WhatsApp delivers the batch again.
 */
export async function takeIn(core, { accountEvents, skipped, ...items }) {
	const { log, keys, settings } = core;
	// The same Meta app may be subscribed to numbers that are not this service's.
	const isOurs = ({ phoneNumberId }) => phoneNumberId === settings.whatsappPhoneNumberId;
	const storeOnce = (group, store) =>
		core.transact(async (tx) => {
			for (const item of group) if (await isFirstCopy(tx, keys, item.id)) await store(tx, item);
		});

	const steps = [
		...items.identityChanges
			.filter(isOurs)
			.map((change) => () => storeOnce([change], changeIdentity)),
		...bySender(items.messages.filter(isOurs)).map((group) => () => storeOnce(group, storeMessage)),
		...items.statuses.filter(isOurs).map((status) => () => applyStatus(core, status)),
	];
	const failures = [];
	for (const step of steps) await step().catch((error) => failures.push(error));

	const foreign = Object.values(items)
		.flat()
		.filter((item) => !isOurs(item)).length;
	if (skipped + foreign > 0) log.warn({ skipped, foreign }, 'webhook items passed over');
	for (const event of accountEvents) log.warn(event, 'news about the WhatsApp account');
	if (failures.length > 0) throw failures[0];
}
