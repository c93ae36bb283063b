import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startSandbox } from '#testing/harness';
import { noWait } from '../no-wait.js';

const { core, close } = await startSandbox();
after(close);

const remember = (tx, hash) =>
	tx.db.insertInto('seenMessages').values({ hash, seenAt: tx.now }).modifyEnd(noWait).execute();

const UNIQUE_VIOLATION = { code: '23505' };

for (const [next, goOn] of [
	['the commit', () => {}],
	['a query', (tx) => sql`select 1`.execute(tx.db)],
]) {
	test(`a statement that is not waited for still fails its transaction, before ${next}`, async () => {
		const twice = core.transact(async (tx) => {
			await remember(tx, next);
			await remember(tx, next);
			await goOn(tx);
		});
		await assert.rejects(twice, UNIQUE_VIOLATION);
		const stored = () =>
			core.db.selectFrom('seenMessages').select('hash').where('hash', '=', next).execute();
		assert.deepEqual(await stored(), []);
		await core.transact((tx) => remember(tx, next));
		assert.deepEqual(await stored(), [{ hash: next }]);
	});
}
