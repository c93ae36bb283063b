import { lockAgenda } from '#server/agenda/lock';
import { futureAppointments } from '#server/agenda/queries';
import { raiseAlert } from '#server/alerts/raise';
import { GoogleError } from '#server/services/google/errors';
import { newEventId } from './events.js';
import { addCalendarTasks } from './tasks.js';

/** Matches nothing once the professional has reconnected, so that old news cannot undo that. */
export const updateConnection = (db, practice) =>
	db
		.updateTable('calendarConnections')
		.where('professionalId', '=', practice.id)
		.where('sealedRefreshToken', '=', practice.sealedRefreshToken);

async function markExpired(tx, practice) {
	const { numUpdatedRows } = await updateConnection(tx.db, practice)
		.set({ status: 'expired' })
		.where('status', '=', 'connected')
		.executeTakeFirst();
	if (numUpdatedRows === 0n) return;
	await raiseAlert(tx, practice.id, 'calendar_expired');
	tx.announce(practice.id, 'calendar:updated');
}

/** Runs `work` on the practice's calendar. A revoked grant expires the connection, and throws. */
export async function withCalendar(core, practice, work) {
	if (practice.calendarStatus !== 'connected') throw new GoogleError('revoked');
	try {
		return await work(core.google.calendar(core.keys.decrypt(practice.sealedRefreshToken)));
	} catch (error) {
		if (error.kind === 'revoked') await core.transact((tx) => markExpired(tx, practice));
		throw error;
	}
}

/** A failure throws: an unreadable calendar is never a free one. */
export const readCalendar = (core, practice, range) =>
	withCalendar(core, practice, (calendar) => calendar.listBusy(range));

/** Gives the appointments ahead new events in another Google account, and tells nobody. */
async function carryOverEvents(tx, professionalId, googleSub) {
	await lockAgenda(tx, professionalId);
	const left = await futureAppointments(tx.db, { professionalId }, tx.now)
		.selectAll()
		.where('googleSub', '<>', googleSub)
		.execute();
	await addCalendarTasks(tx, left, 'blank');
	await addCalendarTasks(tx, left, 'delete');
	for (const { id } of left) {
		const event = { googleSub, calendarEventId: newEventId() };
		await tx.db.updateTable('appointments').set(event).where('id', '=', id).execute();
		await addCalendarTasks(tx, [{ professionalId, ...event }], 'write');
	}
}

/** Stores a new grant, and resumes whatever waited for one. */
export async function adoptCalendar(tx, keys, professionalId, { sub, email, refreshToken }) {
	await carryOverEvents(tx, professionalId, sub);
	const connection = {
		status: 'connected',
		googleSub: sub,
		account: email,
		sealedRefreshToken: keys.encrypt(refreshToken),
		syncToken: null,
		channel: null,
		nextSyncAt: tx.now,
	};
	await tx.db
		.insertInto('calendarConnections')
		.values({ professionalId, ...connection })
		.onConflict((existing) => existing.column('professionalId').doUpdateSet(connection))
		.execute();
	await tx.db
		.updateTable('calendarTasks')
		.set({ dueAt: tx.now, failures: 0 })
		.where('professionalId', '=', professionalId)
		.execute();
	tx.enqueue('practices', professionalId);
	tx.announce(professionalId, 'calendar:updated');
}

export async function requestSync(tx, professionalId) {
	await tx.db
		.updateTable('calendarConnections')
		.set({ nextSyncAt: tx.now })
		.where('professionalId', '=', professionalId)
		.execute();
	tx.enqueue('practices', professionalId);
}
