import { systemClock } from '#server/clock';
import { createLog } from '#server/log';
import { readSettings, SetupError } from '#server/settings';

export async function openProduction(settings, log = createLog(settings.logLevel)) {
	const { connectPostgres } = await import('#server/db/postgres');
	const { openCore } = await import('#server/core');
	const engine = connectPostgres(settings.databaseUrl, log);
	await engine.executeSql('select 1').catch(async (error) => {
		await engine.close();
		throw new SetupError(
			`Cannot reach the database at DATABASE_URL: ${error.message || error.code}`,
		);
	});
	return openCore({ kind: 'production', settings, engine, clock: systemClock, log });
}

async function withSandboxCore(directory, work) {
	const { readState } = await import('#sandbox/directory');
	const { openHome } = await import('#sandbox/home');
	const { openCore } = await import('#server/core');
	if (!readState(directory)) throw new SetupError(`There is no sandbox in ${directory}.`);
	const log = createLog('warn');
	const home = await openHome({ directory, databaseUrl: process.env.SANDBOX_DATABASE_URL, log });
	try {
		const settings = home.settingsFor({ url: home.state.url });
		const engine = await home.openEngine();
		return await using(
			await openCore({ kind: 'sandbox', settings, engine, clock: home.clock, log }),
			work,
		);
	} finally {
		await home.unlock();
	}
}

const using = (core, work) => Promise.resolve(core).then(work).finally(core.close);

/** Runs a command on production, or on the stopped sandbox in `data`. */
export async function withCore({ data }, work) {
	if (data) return withSandboxCore(data, work);
	if (!process.env.DATABASE_URL) {
		throw new SetupError(
			'Set DATABASE_URL and the rest of .env.example, or pass --data DIR to use a sandbox.',
		);
	}
	return using(await openProduction(readSettings(process.env)), work);
}
