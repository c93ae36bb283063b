import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { describeApi, OPENAPI_FILE } from '#testing/openapi';

test('docs/openapi.json is current; `npm run openapi` rewrites it', async () => {
	assert.deepEqual(JSON.parse(readFileSync(OPENAPI_FILE, 'utf8')), await describeApi());
});

test('every route that takes a session says what it does and what it answers', async () => {
	const undescribed = Object.entries((await describeApi()).paths).flatMap(([path, operations]) =>
		Object.entries(operations)
			.filter(([, { security }]) => security.length > 0)
			.filter(
				([, { summary, responses }]) => !summary || !(responses[200]?.content || responses[204]),
			)
			.map(([method]) => `${method} ${path}`),
	);
	assert.deepEqual(undescribed, []);
});
