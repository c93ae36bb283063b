// A person is one WhatsApp user, known by phone, by user id, or by both.
import { sql } from 'kysely';
import { DAY, later } from '#server/clock';
import { lock } from '#server/db/transaction';
import { phoneKey } from '#server/services/whatsapp/phone';
import { mergePersons } from './merge.js';

export const columnsOf = ({ waId, userId }) => ({
	...(waId && { phone: phoneKey(waId), waId }),
	...(userId && { userId }),
});

const keysOf = (identity) => {
	const { waId, ...keys } = columnsOf(identity);
	return keys;
};

/** The one person behind any of these identities, merged if we had taken them for several. */
async function findAsOne(tx, identities) {
	const keys = identities.flatMap((identity) => Object.entries(keysOf(identity)));
	for (const value of keys.map(([, key]) => key).sort()) await lock(tx, `person ${value}`);
	const [person, ...others] = await tx.db
		.selectFrom('persons')
		.select('id')
		.where((eb) => eb.or(keys.map(([column, value]) => eb(column, '=', value))))
		.orderBy('id')
		.forUpdate()
		.execute();
	for (const other of others) await mergePersons(tx, other.id, person.id);
	return person;
}

/**
 * The update for someone who wrote, which opens their 24-hour window and returns their id. It finds
 * them by `id`, or else only if each of their keys is already theirs.
 */
export const reopenWindow = (db, { id, sentAt, ...columns }) =>
	db
		.updateTable('persons')
		.set({ ...columns, windowOpenedAt: sql`greatest(window_opened_at, ${sentAt})` })
		.where((eb) => eb.and(id ? { id } : { phone: columns.phone, userId: columns.userId }))
		.returning('id');

/** Resolves the id of a sender whom `reopenWindow` did not find: new, or known by one key only. */
export async function meetPerson(tx, { sentAt, ...columns }) {
	const partlyKnown = await findAsOne(tx, [columns]);
	const saving = partlyKnown
		? reopenWindow(tx.db, { ...columns, sentAt, id: partlyKnown.id })
		: tx.db
				.insertInto('persons')
				.values({ ...columns, windowOpenedAt: sentAt })
				.returning('id');
	return (await saving.executeTakeFirst()).id;
}

/** Follows someone to a new number, so that their reminders do not go to its next owner. */
export async function changeIdentity(tx, { previous, current }) {
	const person = await findAsOne(tx, [previous, current]);
	if (!person) return;
	await tx.db
		.updateTable('persons')
		.set({ phone: null, waId: null, userId: null, ...columnsOf(current) })
		.where('id', '=', person.id)
		.execute();
}

/** Deletes those of these people with whom we have no business left. */
export async function forgetStrangers(tx, personIds) {
	const among = sql`any(${personIds}::uuid[])`;
	// Locked first, so that the second statement sees a message that arrived meanwhile.
	await sql`select from persons where id = ${among} order by id for update`.execute(tx.db);
	await sql`
		delete from persons w where id = ${among}
			and not exists (select from patients where person_id = w.id)
			and not exists (select from outbox where person_id = w.id)
			and not exists (select from inbound where person_id = w.id and not awaits_practice)
	`.execute(tx.db);
}

/** A stranger is remembered for a day, which is what keeps the limit on replies to them. */
export const forgetLater = (tx, personId) => tx.wakeAt('strangers', personId, later(tx.now, DAY));

/** The handler of the 'strangers' queue. */
export const forgetStranger = (core, personId) =>
	core.transact(async (tx) => {
		await forgetStrangers(tx, [personId]);
		const { rows } = await sql`
			select from persons w where id = ${personId}
				and not exists (select from patients where person_id = w.id)
		`.execute(tx.db);
		if (rows.length > 0) forgetLater(tx, personId);
	});
