import { sql } from 'kysely';
import { compiledOnce } from '#server/db/compiled';
import { noWait } from '#server/db/no-wait';
import { applyStatus } from '#server/outbox/statuses';
import { changeIdentity, columnsOf, meetPerson, reopenWindow } from '#server/persons/persons';

// WhatsApp delivers some webhooks twice, and the copies may race. Only the first adds a row.
const markSeen = (db, { hash, now }) =>
	db
		.insertInto('seenMessages')
		.values({ hash, seenAt: now })
		.onConflict((conflict) => conflict.doNothing())
		.returning('hash');

const markSeenAndFindSender = compiledOnce((db, { hash, now, ...sender }) =>
	db
		.with('firstCopy', () => markSeen(db, { hash, now }))
		.with('sender', () => reopenWindow(db, sender).where(sql`exists (select from first_copy)`))
		.selectFrom('firstCopy')
		.select(sql`(select id from sender)`.as('personId')),
);

const insertInbound = compiledOnce((db, values) =>
	db.insertInto('inbound').values(values).modifyEnd(noWait),
);

async function storeMessage(tx, hash, message) {
	const { id: waMessageId, kind, text, tapId, quotedId, phoneNumberId } = message;
	const sentAt = new Date(Math.min(message.sentAt, tx.now));
	const sender = { ...columnsOf(message.sender), phoneNumberId, sentAt };
	const [firstCopy] = await markSeenAndFindSender(tx.db, { hash, now: tx.now, ...sender });
	if (!firstCopy) return;
	const personId = firstCopy.personId ?? (await meetPerson(tx, sender));
	const content = { waMessageId, kind, text, tapId, quotedId };
	await insertInbound(tx.db, { personId, ...content, sentAt, receivedAt: tx.now });
	tx.enqueue('turns', personId);
}

async function storeIdentityChange(tx, hash, change) {
	const firstCopy = await markSeen(tx.db, { hash, now: tx.now }).executeTakeFirst();
	if (firstCopy) await changeIdentity(tx, change);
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
			for (const item of group) await store(tx, keys.hash('message id', item.id), item);
		});

	const steps = [
		...items.identityChanges
			.filter(isOurs)
			.map((change) => () => storeOnce([change], storeIdentityChange)),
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
