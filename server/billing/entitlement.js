import { z } from 'zod';
import { PRODUCTS, TRIAL_DAYS } from '#schemas/billing';
import { DAY, later } from '#server/clock';
import { lock } from '#server/db/transaction';
import { found, Refusal } from '#server/http/refusal';
import { isEntitled, loadPractice } from '#server/practice';

export const entitlementSchema = z.object({
	active: z.boolean(),
	product: z.enum(PRODUCTS.map(({ id }) => id)).nullable(),
	periodEnd: z.date().nullable(),
	inTrial: z.boolean(),
	trialAvailable: z.boolean(),
});

export function describeEntitlement(practice, now) {
	const { product, periodEnd, trialEnd } = practice;
	const active = isEntitled(practice, now);
	return {
		active,
		product,
		periodEnd,
		inTrial: active && trialEnd >= periodEnd,
		trialAvailable: !active && !trialEnd,
	};
}

const productWith = (productId) => PRODUCTS.find(({ id }) => id === productId);

// In UTC, where date-fns would use the server's zone. January 31 plus a month is February's last.
function monthsAfter(start, months) {
	const end = new Date(start);
	end.setUTCMonth(end.getUTCMonth() + months);
	if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
	return end;
}

/** Paid time starts where the present period ends, so no day already granted is lost. */
function paidPeriod(practice, { productId, periods = 1, now }) {
	const start = isEntitled(practice, now) ? practice.periodEnd : now;
	const periodEnd = monthsAfter(start, productWith(productId).months * periods);
	return { product: productId, periodEnd };
}

/** `decide` gets the practice, and returns the fields to save, or null to change nothing. */
async function changeEntitlement(tx, professionalId, decide) {
	await lock(tx, `entitlement ${professionalId}`);
	const practice = found(await loadPractice(tx.db, professionalId));
	const fields = decide(practice);
	if (fields) {
		await tx.db
			.insertInto('entitlements')
			.values({ professionalId, ...fields })
			.onConflict((conflict) => conflict.column('professionalId').doUpdateSet(fields))
			.execute();
	}
	return describeEntitlement({ ...practice, ...fields }, tx.now);
}

export const grantPeriods = (tx, professionalId, { productId, periods }) =>
	changeEntitlement(tx, professionalId, (practice) =>
		paidPeriod(practice, { productId, periods, now: tx.now }),
	);

/** No store vouches for the app's purchases, so only the sandbox honours a paid one. */
export const purchase = (core, professionalId, productId) =>
	core.transact((tx) =>
		changeEntitlement(tx, professionalId, (practice) => {
			const { active, product, trialAvailable } = describeEntitlement(practice, tx.now);
			// A double tap, or a retry after a lost answer.
			if (active && product === productId) return null;
			if (trialAvailable && productWith(productId).hasTrial) {
				const trialEnd = later(tx.now, TRIAL_DAYS * DAY);
				return { product: productId, periodEnd: trialEnd, trialEnd };
			}
			if (core.kind === 'sandbox') return paidPeriod(practice, { productId, now: tx.now });
			const message = `Aún no podemos cobrar desde la app. Escribe a ${core.settings.operatorEmail} para activar Pro.`;
			throw new Refusal(409, 'store_unavailable', message);
		}),
	);
