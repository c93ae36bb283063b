import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate, SIZES } from '../simulation/simulate.js';

test('four days of changes and failures leave calendars, agenda and reminders true', async () => {
	const { figures, breaches } = await simulate({ seed: '1', ...SIZES.short });

	assert.deepEqual(breaches, []);
	assert.ok(figures.appointments >= 10 && figures.reminders.sent >= 3, JSON.stringify(figures));
});
