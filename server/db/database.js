import { readdir } from 'node:fs/promises';
import { Kysely, Migrator, sql } from 'kysely';
import { SetupError } from '#server/settings';
import { camelCaseRows, SnakeCaseDialect } from './naming.js';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

async function getMigrations() {
	const migrations = {};
	for (const file of await readdir(MIGRATIONS)) {
		const { statements } = await import(new URL(file, MIGRATIONS));
		migrations[file.replace(/\.js$/, '')] = {
			async up(db) {
				for (const statement of statements) await sql.raw(statement).execute(db);
			},
		};
	}
	return migrations;
}

/** Keeps the sandbox's movable clock and free purchases away from real patients, and the reverse. */
async function requireStamp(db, kind) {
	await db
		.insertInto('installation')
		.values({ kind })
		.onConflict((conflict) => conflict.doNothing())
		.execute();
	const stamp = await db.selectFrom('installation').select('kind').executeTakeFirst();
	if (stamp.kind !== kind) {
		throw new SetupError(`This is a ${stamp.kind} database; this command needs a ${kind} one.`);
	}
}

/**
 * Brings an engine's database up to date and returns its query builder. An engine (postgres.js or
 * embedded.js) has a `pool` for Kysely, `executeSql` for the queue, `listen` and `close`.
 * `kind` is 'sandbox' or 'production'.
 */
export async function openDatabase(engine, kind) {
	const db = new Kysely({
		dialect: new SnakeCaseDialect({ pool: engine.pool }),
		plugins: [camelCaseRows],
	});
	// The migrator holds an advisory lock, so processes that start together take turns.
	const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
	const { error } = await migrator.migrateToLatest();
	if (error) throw error;
	await requireStamp(db, kind);
	return db;
}
