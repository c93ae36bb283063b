import { PRODUCTS, TRIAL_DAYS } from '#schemas/billing';
import { accountStorage } from '@/lib/accountStorage';
import { api } from './client';

const STORED = 'entitlement';

async function remember(entitlement) {
	await accountStorage.write(STORED, entitlement);
	return entitlement;
}

const restore = async () => remember(await api.get('/billing/entitlement'));

async function getEntitlement() {
	try {
		return await restore();
	} catch (error) {
		const stored = error.transient && (await accountStorage.read(STORED));
		if (stored) return stored;
		throw error;
	}
}

function localizedPrice({ price, currency }) {
	const format = new Intl.NumberFormat('es-MX', {
		style: 'currency',
		currency,
		minimumFractionDigits: 0,
	});
	return `${format.format(price)}\u00A0${currency}`;
}

async function getProducts() {
	const { trialAvailable } = await getEntitlement();
	return PRODUCTS.map(({ hasTrial, ...product }) => ({
		...product,
		localizedPrice: localizedPrice(product),
		trialDays: hasTrial && trialAvailable ? TRIAL_DAYS : 0,
	}));
}

/**
 * The Billing interface, in its local version: fixed products, no store, and a copy of the server's
 * entitlement on the phone. A store's version replaces this module. Its calls throw an error with a
 * Spanish `message`, and with `transient` set when the store could not be reached.
 */
export const billing = {
	getProducts,
	getEntitlement,
	restore,
	purchase: async (productId) => remember(await api.post('/billing/purchase', { productId })),
};
