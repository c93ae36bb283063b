import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { describeApi, OPENAPI_FILE } from '#testing/openapi';

test('docs/openapi.json is current; `npm run openapi` rewrites it', async () => {
	assert.deepEqual(JSON.parse(readFileSync(OPENAPI_FILE, 'utf8')), await describeApi());
});
