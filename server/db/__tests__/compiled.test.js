import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startSandbox } from '#testing/harness';
import { compiledOnce } from '../compiled.js';

const { core, close } = await startSandbox();
after(close);

test('a statement is built once, and each run has its own values, as text', async () => {
	let builds = 0;
	const echo = compiledOnce((_, { word }) => {
		builds++;
		return sql`select ${word}::text as first_word, ${'fijo'}::text as fixed, ${word}::text as again`;
	});
	const words = ['hola', "'; drop table timers; --", '$1', null];
	const answers = await Promise.all(words.map((word) => echo(core.db, { word })));
	assert.deepEqual(
		answers,
		words.map((word) => [{ firstWord: word, fixed: 'fijo', again: word }]),
	);
	assert.equal(builds, 1);
});

test('a value left out keeps its column’s default, and a later run can still give it', async () => {
	const insert = compiledOnce((db, values) =>
		db.insertInto('sendPace').values(values).returning('pausedUntil'),
	);
	const pausedUntil = async (phoneNumberId, value) =>
		(await insert(core.db, { phoneNumberId, pausedUntil: value }))[0].pausedUntil;
	assert.deepEqual(
		[await pausedUntil('a'), await pausedUntil('b', 7), await pausedUntil('c')],
		[0, 7, 0],
	);
});
