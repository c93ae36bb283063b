import { accountStorage } from '@/lib/accountStorage';
import { failing, fakeServer, noNetwork } from '@/testing/fakeServer';
import { billing } from '../billing';

const ENTITLEMENT = 'GET /billing/entitlement';

beforeEach(() => accountStorage.clear());

test('products carry a Mexican price, and the trial only while the account still has one', async () => {
	const server = fakeServer({ [ENTITLEMENT]: { active: false, trialAvailable: true } });
	expect(await billing.getProducts()).toMatchObject([
		{ id: 'monthly', localizedPrice: '$299\u00A0MXN', trialDays: 14 },
		{ id: 'yearly', localizedPrice: '$2,990\u00A0MXN', trialDays: 0 },
	]);
	server.answers[ENTITLEMENT] = { active: false, trialAvailable: false };
	expect((await billing.getProducts())[0].trialDays).toBe(0);
});

test('offline, the stored entitlement is read, but Restore needs the server', async () => {
	fakeServer({
		'POST /billing/purchase': { active: true, product: 'yearly' },
		[ENTITLEMENT]: failing(noNetwork()),
	});
	await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
	await billing.purchase('yearly');
	expect(await billing.getEntitlement()).toEqual({ active: true, product: 'yearly' });
	await expect(billing.restore()).rejects.toMatchObject({ code: 'offline' });
});
