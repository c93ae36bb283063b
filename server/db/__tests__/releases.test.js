// Databases as each release wrote them (scripts/write-fixture.js) must go on working.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openHome } from '#sandbox/home';
import { apiClient } from '#sandbox/practice-setup';
import { HOUR } from '#server/clock';
import { createLog } from '#server/log';
import { startSandbox } from '#testing/harness';
import { createTestDatabase } from '#testing/postgres';
import { scratchFolder } from '#testing/sandbox-command';

const RELEASES = new URL('./releases/', import.meta.url);
const read = (file) => readFileSync(new URL(file, RELEASES), 'utf8');

async function startOn(t, dump, { now, environment }) {
	const database = await createTestDatabase();
	const place = { directory: scratchFolder(), databaseUrl: database?.url };
	const home = await openHome({ ...place, log: createLog('silent') });
	const engine = await home.openEngine();
	await engine.executeSql(dump).finally(engine.close).finally(home.unlock);
	const world = await startSandbox({ ...place, now, environment });
	t.after(() => world.close().then(database?.drop));
	return world;
}

/** `now` with only the fields that `then` had, since a later release may add some. */
function asThen(now, then) {
	if (!now || !then || typeof then !== 'object') return now;
	if (Array.isArray(now)) return now.map((item, index) => asThen(item, then[index]));
	return Object.fromEntries(Object.keys(then).map((key) => [key, asThen(now[key], then[key])]));
}

async function schemaOf({ core }) {
	const { rows } = await sql`
		select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as line
		from information_schema.columns where table_schema = 'public'
		union select indexname from pg_indexes where schemaname = 'public'
	`.execute(core.db);
	return rows.map(({ line }) => line).sort();
}

for (const file of readdirSync(RELEASES).filter((name) => name.endsWith('.sql'))) {
	test(`the database of release ${file.replace('.sql', '')}`, async (t) => {
		const dump = read(file);
		const notes = JSON.parse(read(file.replace('.sql', '.json')));
		const world = await startOn(t, dump, notes);
		const api = apiClient(world.url, notes.token);

		await t.test('reads as it did, with a session opened then', async () => {
			for (const [path, then] of Object.entries(notes.answers)) {
				assert.deepEqual(asThen(await api.get(path), then), then, path);
			}
			for (const { id, name } of notes.answers['/patients'].items) {
				assert.ok(JSON.stringify(await api.get(`/patients/${id}/export`)).includes(name));
			}
		});

		await t.test('has rows in every table', () => {
			const tables = [...dump.matchAll(/^CREATE (?:UNLOGGED )?TABLE (\S+)/gm)].map(
				([, name]) => name,
			);
			const empty = tables.filter((name) => !dump.includes(`INSERT INTO ${name} `));
			assert.deepEqual(empty, []);
		});

		await t.test('migrates to the schema that a new database gets', async () => {
			const fresh = await startSandbox();
			assert.deepEqual(await schemaOf(world), await schemaOf(fresh).finally(fresh.close));
		});

		await t.test('still takes its passwords, and opens its calendar grants', async () => {
			const { email, password } = notes;
			assert.ok((await world.api.post('/auth/login', { email, password })).token);
			const grants = await world.core.db.selectFrom('calendarConnections').selectAll().execute();
			for (const grant of grants) assert.ok(world.core.keys.decrypt(grant.sealedRefreshToken));
		});

		await t.test('sends the reminders that it had planned', async () => {
			const last = notes.answers['/appointments'].items.findLast(
				({ status }) => status === 'booked',
			);
			await world.moveClockTo(Date.parse(last.start) - HOUR);
			const { reminders } = await api.get(`/appointments/${last.id}`);
			assert.equal(reminders.at(-1).status, 'sent');
		});
	});
}
