import path from 'node:path';
import { openCore } from '#server/core';
import { createLog } from '#server/log';
import { openPort, startServer } from '#server/start';
import { describeDemo, ensureDemo } from './demo.js';
import { DISPLAY_NUMBER, openHome, PHONE_NUMBER_ID } from './home.js';
import { sandboxRoutes } from './routes/routes.js';
import { createSettle } from './settle.js';
import { startStandIns } from './stand-ins/start.js';

/** Stand-ins that share a home's keys and clock. */
export const standInsFor = (home, directory) =>
	startStandIns({
		clock: home.clock,
		stateDir: directory ? path.join(directory, 'stand-ins') : null,
		secrets: home.settingsFor({ url: 'http://127.0.0.1' }),
		phoneNumberId: PHONE_NUMBER_ID,
		displayNumber: DISPLAY_NUMBER,
	});

/**
 * The real server on loopback, talking to stand-ins. Without a `directory` nothing outlives it.
 * `environment` overrides settings; `webDir` is the app's web build.
 */
export async function startSandbox(options) {
	const { port = 0, now, demo = false, webDir, environment, log = createLog('warn') } = options;
	const { directory, databaseUrl, databaseDir } = options;
	const opened = [];
	const close = async () => {
		for (const closeOne of opened.splice(0).reverse()) await closeOne();
	};

	try {
		const listener = await openPort('127.0.0.1', port);
		opened.push(() => listener.close());
		const url = `http://127.0.0.1:${listener.address().port}`;

		const home = await openHome({ directory, databaseUrl, databaseDir, log });
		opened.push(home.unlock);
		const { clock } = home;
		clock.moveTo(now ?? Date.now());
		home.remember({ url });

		const standIns = await standInsFor(home, directory);
		opened.push(standIns.close);
		const settings = home.settingsFor({ url, standIns }, environment);
		const core = await openCore({
			kind: 'sandbox',
			settings,
			engine: await home.openEngine(),
			clock,
			log,
		});

		let settle;
		let isReady = false;
		const info = async () => ({
			phoneNumberId: PHONE_NUMBER_ID,
			displayNumber: DISPLAY_NUMBER,
			demo: demo ? await describeDemo(core) : null,
		});
		const server = await startServer(core, listener, async (app, workers) => {
			settle = createSettle({ core, workers, whatsapp: standIns.whatsapp });
			app.addHook('onRequest', async (request, reply) => {
				if (!isReady && request.url === '/health') return reply.code(503).send();
			});
			await app.register(sandboxRoutes, { core, standIns, settle, info, webDir });
		});
		opened.push(server.close);
		standIns.whatsapp.connect(`${url}/webhooks/whatsapp`);
		if (demo) await ensureDemo(core, url, standIns.google);
		isReady = true;

		return { url, core, app: server.app, clock, standIns, settle, close };
	} catch (error) {
		await close();
		throw error;
	}
}
