// PGlite takes seconds to create and migrate a database. So a run of the whole suite does that once,
// and each test that needs a database gets a copy of the result.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { openHome } from '#sandbox/home';
import { openCore } from '#server/core';
import { createLog } from '#server/log';
import { createTestDatabase } from './postgres.js';

/** Leaves a migrated PGlite database with no data in `databaseDir`. Its copies go beside it. */
export async function writeTemplate(databaseDir) {
	const log = createLog('warn');
	const home = await openHome({ databaseDir, log });
	const settings = home.settingsFor({ url: 'http://127.0.0.1' });
	const engine = await home.openEngine();
	const core = await openCore({ kind: 'sandbox', settings, engine, clock: home.clock, log });
	await core.close();
}

async function copyOf(template) {
	const databaseDir = await mkdtemp(`${template}-`);
	await cp(template, databaseDir, { recursive: true });
	return { place: { databaseDir }, drop: () => rm(databaseDir, { recursive: true }) };
}

/**
 * A database for one test, with the `place` options that lead a sandbox to it: a copy of
 * TEST_DATABASE_TEMPLATE, or one on TEST_DATABASE_URL. Null with neither, for PGlite in memory.
 */
export function newDatabase() {
	const template = process.env.TEST_DATABASE_TEMPLATE;
	return template ? copyOf(template) : createTestDatabase();
}
