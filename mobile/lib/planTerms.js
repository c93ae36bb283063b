import { addDays } from 'date-fns/addDays';
import { longDate } from './dates';

export const periodOf = ({ months }) => (months === 12 ? 'año' : 'mes');

/** What is charged and when, which the law and both stores want said before the purchase. */
export function chargeTerms(product, { now, timezone }) {
	const price = `${product.localizedPrice} (IVA incluido)`;
	const opening = product.trialDays
		? `Hoy no pagas. El ${longDate(addDays(now, product.trialDays), timezone)} se cobran ${price}`
		: `Hoy se cobran ${price}`;
	return `${opening} y se renueva cada ${periodOf(product)}. Cancela cuando quieras en Ajustes.`;
}

export function subscriptionSummary({
	entitlement: { active, inTrial, product, periodEnd },
	timezone,
}) {
	if (!active) return periodEnd ? `Terminó el ${longDate(periodEnd, timezone)}` : 'Sin suscripción';
	const plan = inTrial ? 'Prueba gratis' : `Pro ${product === 'yearly' ? 'anual' : 'mensual'}`;
	return `${plan} hasta el ${longDate(periodEnd, timezone)}`;
}

/** The whole percentage that a plan saves over the dearest one, month for month. */
export function savingOf(product, products) {
	const monthly = ({ price, months }) => price / months;
	return Math.floor(100 - (100 * monthly(product)) / Math.max(...products.map(monthly)));
}
