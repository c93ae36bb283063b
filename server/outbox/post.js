import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { clearDeliveryStatus, recordMessage } from '#server/conversations/messages';
import { compiledOnce } from '#server/db/compiled';
import { noWait } from '#server/db/no-wait';
import { PERSON_BURST, PERSON_INTERVAL } from './pace.js';
import { PURPOSES } from './purposes.js';

const milliseconds = (count) => sql.raw(`interval '${count} milliseconds'`);

/** A row is due as soon as WhatsApp's pace for that person allows one more message. */
const insertPaced = compiledOnce((db, row) =>
	db
		.with('paced', (db) =>
			db
				.updateTable('persons')
				.set({
					pacedUntil: sql`greatest(paced_until, ${row.createdAt}) + ${milliseconds(PERSON_INTERVAL)}`,
				})
				.where('id', '=', row.personId)
				.returning('pacedUntil'),
		)
		.insertInto('outbox')
		.values({
			...row,
			dueAt: sql`(select paced_until from paced) - ${milliseconds(PERSON_BURST * PERSON_INTERVAL)}`,
		})
		.modifyEnd(noWait),
);

/**
 * The only way to write to a person; the message leaves after the commit. `to` has a `personId` and,
 * for a patient, the thread that shows the message. `content` is `{ text, options, listLabel }`,
 * with `asTemplate` if it may go outside the window. Resolves the message's id.
 */
export async function postMessage(
	tx,
	to,
	{ purpose, content, recordAs, appointmentId, expiresAt },
) {
	const id = randomUUID();
	const { personId, professionalId, conversationId } = to;
	const { queue, sender } = PURPOSES[purpose];
	if (conversationId) await recordMessage(tx, to, { id, sender, text: content.text, ...recordAs });

	await insertPaced(tx.db, {
		id,
		personId,
		professionalId,
		conversationId,
		appointmentId,
		purpose,
		content: JSON.stringify(content),
		expiresAt,
		createdAt: tx.now,
	});
	tx.enqueue(queue, personId);
	return id;
}

async function repost(tx, narrow) {
	const rows = await narrow(tx.db.updateTable('outbox'))
		.set({ state: 'pending', dueAt: tx.now, failures: 0, repeated: false, windowRefused: false })
		.returningAll()
		.execute();
	for (const row of rows) {
		await clearDeliveryStatus(tx, row);
		await tx.db
			.updateTable('conversations')
			.set({ practiceWroteAt: tx.now })
			.where('id', '=', row.conversationId)
			.execute();
		tx.enqueue(PURPOSES[row.purpose].queue, row.personId);
	}
	return rows.length > 0;
}

/** Sends what was waiting for this person to write. */
export const releaseHeld = (tx, personId) =>
	repost(tx, (rows) => rows.where('personId', '=', personId).where('state', '=', 'held'));

/** False when the message is about an appointment that has since changed or begun. */
export const repostFailed = (tx, id) =>
	repost(tx, (rows) =>
		rows
			.where('id', '=', id)
			.where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', tx.now)),
	);
