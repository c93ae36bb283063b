import { z } from 'zod';

export const TRIAL_DAYS = 14;

/** Prices include taxes. */
export const PRODUCTS = [
	{ id: 'monthly', label: 'Mensual', months: 1, price: 299, currency: 'MXN', hasTrial: true },
	{ id: 'yearly', label: 'Anual', months: 12, price: 2990, currency: 'MXN', hasTrial: false },
];

export const purchaseSchema = z.object({
	productId: z.enum(
		PRODUCTS.map(({ id }) => id),
		'Elige el plan mensual (monthly) o el anual (yearly).',
	),
});
