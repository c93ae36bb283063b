import { addressLimit } from './address-limit.js';
import { authRoutes } from './auth-routes.js';
import { calendarConsentRoutes } from './calendar-consent-routes.js';
import { deletionRoutes } from './deletion-routes.js';
import { meRoutes } from './me-routes.js';
import { relayRoutes } from './relay-routes.js';
import { resetRoutes } from './reset-routes.js';

const PLUGINS = [
	authRoutes,
	meRoutes,
	calendarConsentRoutes,
	relayRoutes,
	resetRoutes,
	deletionRoutes,
];

export async function accountRoutes(app, { core }) {
	await addressLimit(app, core);
	for (const routes of PLUGINS) await app.register(routes, { core });
}
