import { sql } from 'kysely';
import { compiledOnce } from '#server/db/compiled';

const updateUnchanged = compiledOnce((db, { id, attemptRead, states, ...changes }) =>
	db
		.updateTable('outbox')
		.set(changes)
		.where('id', '=', id)
		.where('attempt', '=', attemptRead)
		.where('state', '=', sql`any(${states})`)
		.returning('id'),
);

/** Changes a row, and says so, if it is in one of `states` and has not been tried since it was read. */
export async function changeRow(db, { id, attempt }, states, changes) {
	const changed = await updateUnchanged(db, { id, attemptRead: attempt, states, ...changes });
	return changed.length > 0;
}
