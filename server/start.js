import { once } from 'node:events';
import { createServer } from 'node:http';
import { startWorkers } from '#server/db/workers';
import { attachRealtime } from '#server/realtime/sockets';
import { buildApp } from './app.js';
import { SECOND } from './clock.js';
import { JOBS } from './jobs.js';
import { SetupError } from './settings.js';

const CLOSING_GRACE = 10 * SECOND;

function answerNotReady(_request, response) {
	const error = { code: 'not_ready', message: 'El servidor está arrancando.' };
	response.writeHead(503, { 'content-type': 'application/json' }).end(JSON.stringify({ error }));
}

/** Takes the port before the slow part of starting, so that a busy one is reported at once. */
export async function openPort(host, port) {
	// Idle connections must outlast a load balancer's, or it reuses one that we are closing.
	const server = createServer({ keepAliveTimeout: 72 * SECOND, requestTimeout: 60 * SECOND });
	server.on('request', answerNotReady).listen(port, host);
	await once(server, 'listening').catch((error) => {
		throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Choose another port.`);
	});
	return server;
}

/** Serves the API on an open port and works the queues. `addRoutes(app, workers)` may add more. */
export async function startServer(core, server, addRoutes) {
	const app = await buildApp(core, { serverFactory: () => server });
	const workers = startWorkers(core, JOBS);
	await addRoutes?.(app, workers);
	await app.ready();
	server.off('request', answerNotReady).on('request', app.routing);
	const realtime = await attachRealtime(core, server);
	await core.transact(async (tx) => tx.wakeAt('upkeep', 'all', tx.now));

	return {
		app,
		workers,
		/** Finishes the requests and jobs under way. Queued work is left for the next process. */
		async close() {
			await realtime.close();
			const cutOff = setTimeout(() => server.closeAllConnections(), CLOSING_GRACE);
			const closingIdle = setInterval(() => server.closeIdleConnections(), 50);
			await Promise.all([once(server.close(), 'close'), workers.stop()]);
			clearTimeout(cutOff);
			clearInterval(closingIdle);
			await app.close();
			await core.close();
		},
	};
}
