import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { clockRoutes } from './clock.js';
import { faultRoutes } from './faults.js';
import { googleRoutes } from './google.js';
import { marketingRoutes } from './marketing.js';
import { webAppRoutes } from './web-app.js';
import { whatsappRoutes } from './whatsapp.js';

const PAGE = fileURLToPath(new URL('../page', import.meta.url));

/**
 * The calls that play the world outside the product, and the page that makes them. None needs a
 * token. Each call that changes something answers only once `settle` has let the server catch up.
 */
export async function sandboxRoutes(app, { core, standIns, settle, info, webDir }) {
	const { clock } = core;
	app.addHook('onRoute', (route) => {
		route.config = { ...route.config, public: true };
	});

	app.get('/sandbox/info', async () => ({
		...(await info()),
		now: new Date(clock.now()).toISOString(),
	}));
	app.get('/sandbox/push/sent', () => ({
		items: standIns.push.sent().map(({ at, ...push }) => ({ ...push, at: new Date(at) })),
	}));
	clockRoutes(app, { clock, settle });
	whatsappRoutes(app, { whatsapp: standIns.whatsapp, settle });
	googleRoutes(app, { google: standIns.google, settle });
	faultRoutes(app, { standIns, settle });
	marketingRoutes(app, { core });
	if (webDir) await app.register(webAppRoutes, { webDir });

	app.get('/', (_request, reply) => reply.redirect('/sandbox/'));
	await app.register(staticFiles, {
		root: PAGE,
		prefix: '/sandbox',
		redirect: true,
		decorateReply: false,
	});
}
