import { openHome } from '#sandbox/home';
import { standInsFor } from '#sandbox/start';
import { createLog } from '#server/log';

/** What outlives the servers that a test starts and kills: `database`, keys, clock and stand-ins. */
export async function openBackstage(database) {
	const home = await openHome({ ...database?.place, log: createLog('silent') });
	const standIns = await standInsFor(home);
	const engine = await home.openEngine();
	return {
		home,
		standIns,
		engine,
		query: async (text, values) => (await engine.executeSql(text, values)).rows,
		async close() {
			await Promise.all([standIns.close(), engine.close()]);
			await database?.drop();
		},
	};
}
