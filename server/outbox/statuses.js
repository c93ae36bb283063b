import { sql } from 'kysely';
import { advances, markAccepted, markDelivered, markWithoutRow } from './outcomes.js';
import { handleRefusal } from './refusals.js';

const CALLBACK = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):(\d{1,9})$/;
// A failure that names no code is final, like any code that we do not know.
const NO_REASON_GIVEN = -1;

/** Our own id comes back in a status, so one that overtakes the answer to its send still matches. */
async function findSend(db, { id: waMessageId, callbackData }) {
	const [, ownId, attempt] = CALLBACK.exec(callbackData ?? '') ?? [];
	const id = ownId
		? sql`${ownId}::uuid`
		: sql`(select id from messages
			where wa_message_id = ${waMessageId} and sender <> 'patient' limit 1)`;
	const { rows } = await sql`
		select o.*, wanted.id, m.delivery_status
		from (select ${id} as id) as wanted
		left join outbox o on o.id = wanted.id
		left join messages m on m.id = wanted.id
		where o.id is not null or m.id is not null
	`.execute(db);
	const [row] = rows;
	return row && { ...row, isLatest: !ownId || !row.state || row.attempt === Number(attempt) };
}

/** Applies a status webhook. A message's status only moves forward. */
export async function applyStatus(core, report) {
	const { status, id: waMessageId, errorCode } = report;
	const row = await findSend(core.db, report);
	if (!row || !advances(row.deliveryStatus, status)) return;

	await core.transact(async (tx) => {
		if (status === 'delivered' || status === 'read') {
			return markDelivered(tx, row.id, status, waMessageId);
		}
		if (!row.isLatest) return;
		if (!row.state) return markWithoutRow(tx, row.id, status, waMessageId);
		if (status === 'sent') return markAccepted(tx, row, waMessageId);
		if (row.state === 'unknown' || row.state === 'accepted') {
			await handleRefusal(tx, core.log, row, errorCode ?? NO_REASON_GIVEN);
		}
	});
}
