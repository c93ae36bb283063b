import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, MINUTE } from '#server/clock';
import { signUp } from '#testing/accounts';
import { startSandbox } from '#testing/harness';
import { purchase } from '../entitlement.js';

let world;
before(async () => (world = await startSandbox({ now: '2027-01-17T09:00:00-06:00' })));
after(() => world.close());

const buy = (api, productId) => api.post('/billing/purchase', { productId });
const lastDay = ({ periodEnd }) => periodEnd.slice(0, 10);

test('the monthly trial lasts 14 days, once, however often it is tapped', async () => {
	const api = await signUp(world, 'prueba@example.com');
	assert.equal((await api.get('/billing/entitlement')).trialAvailable, true);
	const [trial, repeat] = await Promise.all([buy(api, 'monthly'), buy(api, 'monthly')]);
	assert.deepEqual(repeat, trial);
	assert.deepEqual([trial.active, trial.inTrial, lastDay(trial)], [true, true, '2027-01-31']);

	await world.advance(14 * DAY + MINUTE);
	const lapsed = await api.get('/billing/entitlement');
	assert.deepEqual([lapsed.active, lapsed.inTrial, lapsed.trialAvailable], [false, false, false]);

	const paid = await buy(api, 'monthly');
	assert.deepEqual([paid.active, paid.inTrial, lastDay(paid)], [true, false, '2027-02-28']);
});

test('a year bought during the trial starts when the trial ends', async () => {
	const api = await signUp(world, 'anual@example.com');
	const trial = await buy(api, 'monthly');
	const paid = await buy(api, 'yearly');
	assert.equal(paid.periodEnd, trial.periodEnd.replace('2027', '2028'));
	assert.deepEqual([paid.product, paid.inTrial], ['yearly', false]);
});

test('production grants the trial and refuses to take payment', async () => {
	const api = await signUp(world, 'real@example.com');
	const { id } = await api.get('/me');
	const production = { ...world.core, kind: 'production' };
	const refusal = { status: 409, code: 'store_unavailable', message: /privacidad@citas.example/ };
	await assert.rejects(purchase(production, id, 'yearly'), refusal);
	assert.equal((await purchase(production, id, 'monthly')).inTrial, true);
	await world.advance(15 * DAY);
	await assert.rejects(purchase(production, id, 'monthly'), refusal);
	assert.equal((await api.get('/me')).entitlement.active, false);
});
