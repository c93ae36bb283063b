import { addressLimit } from './address-limit.js';
import { authRoutes } from './auth-routes.js';
import { deletionRoutes } from './deletion-routes.js';
import { meRoutes } from './me-routes.js';
import { relayRoutes } from './relay-routes.js';
import { resetRoutes } from './reset-routes.js';

export async function accountRoutes(app, { core }) {
	await addressLimit(app, core);
	for (const routes of [authRoutes, meRoutes, relayRoutes, resetRoutes, deletionRoutes]) {
		await app.register(routes, { core });
	}
}
