// The server's modules are imported on use, so that a command loads only what it needs.
import { systemClock } from '#server/clock';
import { readSettings, SetupError } from '#server/settings';

const INSUFFICIENT_PRIVILEGE = '42501';

/** Names the faults of a migration that are the operator's to mend. */
function migrationFault(error) {
	if (error.code === INSUFFICIENT_PRIVILEGE) {
		return new SetupError(`The user in DATABASE_URL must own its database: ${error.message}`);
	}
	// Kysely gives this one no code.
	if (/previously executed migration .* is missing/.test(error.message)) {
		return new SetupError(
			'A newer version of Citas has migrated this database. Install it, or restore an older backup.',
		);
	}
	return error;
}

export async function openProduction(settings) {
	const { createLog } = await import('#server/log');
	const { connectPostgres } = await import('#server/db/postgres');
	const { openCore } = await import('#server/core');
	const log = createLog(settings.logLevel);
	const engine = connectPostgres(settings.databaseUrl, log);
	await engine.executeSql('select 1').catch(async (error) => {
		await engine.close();
		throw new SetupError(
			`Cannot reach the database at DATABASE_URL: ${error.message || error.code}`,
		);
	});
	const parts = { kind: 'production', settings, engine, clock: systemClock, log };
	return openCore(parts).catch((error) => {
		throw migrationFault(error);
	});
}

async function withSandboxCore(directory, work) {
	const { createLog } = await import('#server/log');
	const { readState } = await import('#sandbox/directory');
	const { openHome } = await import('#sandbox/home');
	const { openCore } = await import('#server/core');
	if (!readState(directory)) throw new SetupError(`There is no sandbox in ${directory}.`);
	const log = createLog('warn');
	const home = await openHome({ directory, databaseUrl: process.env.SANDBOX_DATABASE_URL, log });
	try {
		const settings = home.settingsFor({ url: home.state.url });
		const engine = await home.openEngine();
		const core = await openCore({ kind: 'sandbox', settings, engine, clock: home.clock, log });
		return await workThenClose(core, work);
	} finally {
		await home.unlock();
	}
}

async function workThenClose(core, work) {
	try {
		return await work(core);
	} finally {
		await core.close();
	}
}

/** Runs a command on production, or on the stopped sandbox in `data`. */
export async function withCore({ data }, work) {
	if (data) return withSandboxCore(data, work);
	if (!process.env.DATABASE_URL) {
		throw new SetupError(
			'DATABASE_URL is not set. Load the settings of `citas serve` (set -a; . ./citas.env; set +a), ' +
				'or pass --data DIR to use a sandbox.',
		);
	}
	return workThenClose(await openProduction(readSettings(process.env)), work);
}
