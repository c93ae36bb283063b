import { purchaseSchema } from '#schemas/billing';
import { found } from '#server/http/refusal';
import { loadPractice } from '#server/practice';
import { describeEntitlement, entitlementSchema, purchase } from './entitlement.js';

export async function billingRoutes(app, { core }) {
	const response = { 200: entitlementSchema };

	app.get(
		'/billing/entitlement',
		{ schema: { summary: 'The state of Pro', response } },
		async ({ professionalId }) =>
			describeEntitlement(found(await loadPractice(core.db, professionalId)), core.clock.now()),
	);

	app.post(
		'/billing/purchase',
		{ schema: { summary: 'Start the trial or a paid period', body: purchaseSchema, response } },
		({ professionalId, body }) => purchase(core, professionalId, body.productId),
	);
}
