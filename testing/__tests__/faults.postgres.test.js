import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runFaults, SIZES } from '../faults/fault-run.js';

test('200 messages survive two kills, cut database connections and failing services', async () => {
	const breakDatabase = (cluster) => cluster.cutConnections();

	const { figures, breaches } = await runFaults({ seed: '1', ...SIZES.small, breakDatabase });

	assert.deepEqual(breaches, []);
	assert.equal(figures.acknowledged, 200);
	assert.ok(figures.appointments.booked > 0 && figures.reminders.sent > 0, JSON.stringify(figures));
});
