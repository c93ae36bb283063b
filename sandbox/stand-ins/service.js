import { setTimeout as pause } from 'node:timers/promises';
import Fastify from 'fastify';
import { z } from 'zod';

/** An answer in the imitated service's own error format. */
export class ServiceError extends Error {
	constructor(status, body) {
		super(body?.error?.message ?? body?.error_description ?? `HTTP ${status}`);
		Object.assign(this, { status, body });
	}
}

/** Parses with a zod schema, or throws the `ServiceError` that `refuse(description)` makes. */
export function parsedOr(refuse, schema, value) {
	const { data, error } = schema.safeParse(value);
	if (error) throw refuse(z.prettifyError(error));
	return data;
}

export const bearerOf = (request) => /^Bearer (.+)$/.exec(request.headers.authorization)?.[1];

const matchesOperation = (match, name) => !match || name === match || name.startsWith(`${match}.`);

/**
 * The HTTP server under each stand-in, with its call counts, latency and injected faults.
 * `errorFor(fault)` words a fault as that service would, and `concerns(fault, request)` applies a
 * fault's filter on the person.
 */
export function createService({ errorFor, concerns = () => true }) {
	const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 1100 } });
	const calls = {};
	const unanswered = new Set();
	let faults = [];
	let latencyMs = 0;

	app.setErrorHandler((error, _request, reply) => {
		if (error instanceof ServiceError) return reply.code(error.status).send(error.body);
		return reply.code(error.statusCode ?? 500).send({ error: { message: error.message } });
	});

	function takeFault(name, request) {
		const fault = faults.find((one) => matchesOperation(one.match, name) && concerns(one, request));
		if (fault && --fault.count <= 0) faults = faults.filter((other) => other !== fault);
		return fault;
	}

	function leaveUnanswered(reply) {
		const { socket } = reply.hijack().request.raw;
		unanswered.add(socket);
		socket.once('close', () => unanswered.delete(socket));
	}

	/** Wraps a route's handler. A fault meant for a webhook is handed to it as its third argument. */
	const operation = (name, handle) => async (request, reply) => {
		calls[name] = (calls[name] ?? 0) + 1;
		if (latencyMs) await pause(latencyMs);
		const fault = takeFault(name, request);
		if (!fault || fault.viaWebhook) return handle(request, reply, fault);
		if (fault.mode === 'error') throw errorFor(fault, name);
		if (fault.mode === 'drop') await handle(request, reply);
		if (fault.mode === 'reset') reply.hijack().request.raw.socket.resetAndDestroy();
		else leaveUnanswered(reply);
	};

	const controls = {
		calls,
		failNext: (fault) => void faults.push({ count: 1, mode: 'error', ...fault }),
		setLatency: (ms) => void (latencyMs = ms),
		recover() {
			faults = [];
			for (const socket of unanswered) socket.destroy();
		},
	};

	const listen = async () => ({
		...controls,
		url: await app.listen({ host: '127.0.0.1', port: 0 }),
	});

	return { app, operation, listen };
}
