import { recordProgress } from './progress.js';
import { handleRefusal, IN_FLIGHT } from './refusals.js';
import { markFailedWithoutRow } from './setbacks.js';

const CALLBACK = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):(\d{1,9})$/;
// A failure that names no code is final, like any code that we do not know.
const NO_REASON_GIVEN = -1;

/** Our own id comes back in a status, so one that overtakes the answer to its send still matches. */
function findSend(db, { id: waMessageId, callbackData }) {
	const [, id, attempt] = CALLBACK.exec(callbackData ?? '') ?? [];
	if (id) return { id, attempt: Number(attempt) };
	return db
		.selectFrom('messages as m')
		.leftJoin('outbox as o', 'o.id', 'm.id')
		.select(['m.id', 'o.attempt'])
		.where('m.waMessageId', '=', waMessageId)
		.where('m.sender', '<>', 'patient')
		.executeTakeFirst();
}

async function recordFailure(tx, log, { id, attempt }, code) {
	const row = await tx.db.selectFrom('outbox').selectAll().where('id', '=', id).executeTakeFirst();
	if (!row) return markFailedWithoutRow(tx, id);
	if (row.attempt === attempt && IN_FLIGHT.includes(row.state)) {
		await handleRefusal(tx, log, row, code);
	}
}

/** Applies a status webhook. */
export async function applyStatus(core, report) {
	const { status, id: waMessageId, errorCode } = report;
	const send = await findSend(core.db, report);
	if (!send) return;
	if (status !== 'failed') return recordProgress(core, send, status, waMessageId);
	await core.transact((tx) => recordFailure(tx, core.log, send, errorCode ?? NO_REASON_GIVEN));
}
