import { countFutureAppointments } from '#server/agenda/queries';
import { windDownCalendar } from '#server/calendar/wind-down';
import { anonymiseConsents } from '#server/marketing/consent';
import { erasePatientsOf } from '#server/patients/erasure';
import { loadPractice } from '#server/practice';
import { endAllSessions } from './sessions.js';

export async function describeDeletion({ db, clock }, professionalId) {
	const { patients } = await db
		.selectFrom('patients')
		.select((eb) => eb.fn.countAll().as('patients'))
		.where('professionalId', '=', professionalId)
		.executeTakeFirstOrThrow();
	const now = new Date(clock.now());
	return {
		futureAppointments: await countFutureAppointments(db, { professionalId }, now),
		patients,
	};
}

/** Events stay in the professional's own calendar. Everything else goes with their row. */
export async function deleteAccount(core, professionalId) {
	const practice = await loadPractice(core.db, professionalId);
	if (!practice) return;
	await windDownCalendar(core, practice);
	await core.transact(async (tx) => {
		// Holds back whatever would add a patient or a consent between these steps.
		await tx.db
			.selectFrom('professionals')
			.select('id')
			.where('id', '=', professionalId)
			.forUpdate()
			.execute();
		await erasePatientsOf(tx, professionalId);
		await anonymiseConsents(tx, professionalId);
		await endAllSessions(tx, professionalId);
		await tx.db.deleteFrom('professionals').where('id', '=', professionalId).execute();
	});
}
