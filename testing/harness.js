// Starts a sandbox for a test file, with professionals and patients to play in it.
import { apiClient } from '#sandbox/practice-setup';
import { startSandbox as start } from '#sandbox/start';
import { createLog } from '#server/log';
import { newDatabase } from './database.js';
import { playersOn } from './players.js';

export { PASSWORD, slotsIn, titlesIn } from './players.js';

/** A Wednesday morning in Mexico City. */
export const START = '2027-01-06T08:00:00-06:00';

/**
 * The sandbox (`url`, `core`, `app`, `clock`, `standIns`, `settle`, `close`) with ways to drive it.
 * It runs on PostgreSQL when TEST_DATABASE_URL is set, and else on PGlite.
 */
export async function startSandbox({ now = START, ...options } = {}) {
	const database = options.directory || options.databaseUrl ? null : await newDatabase();
	const sandbox = await start({
		log: createLog(process.env.TEST_LOG_LEVEL ?? 'error'),
		...database?.place,
		now: Date.parse(now),
		...options,
		// As behind a proxy, so that the addresses which the players give are believed.
		environment: { TRUSTED_PROXIES: '127.0.0.1', ...options.environment },
	});
	const api = apiClient(sandbox.url);
	const moveClockTo = (instant) =>
		api.post('/sandbox/clock', { now: new Date(instant).toISOString() });

	const players = playersOn({ ...sandbox, pro: 'yearly' });

	return {
		...sandbox,
		...players,
		/** A new practice, and a patient of it who has been offered slots. */
		async patientOf(settings) {
			const [practice, patient] = [await players.practice(settings), players.patient()];
			await patient.join(practice);
			return { practice, patient };
		},
		api,
		moveClockTo,
		advance: (milliseconds) => moveClockTo(sandbox.clock.now() + milliseconds),
		async close() {
			await sandbox.close();
			await database?.drop();
		},
	};
}
