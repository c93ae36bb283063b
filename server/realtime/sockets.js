import { sql } from 'kysely';
import { Server } from 'socket.io';
import { findSession, SESSION_ENDED } from '#server/accounts/sessions';
import { MINUTE } from '#server/clock';

/**
 * Sends each `tx.announce` to that professional's open apps, whichever process they are connected
 * to. Events go one way: nothing that a client emits is listened to.
 */
export async function attachRealtime(core, httpServer) {
	let closed = false;
	const io = new Server(httpServer, {
		serveClient: false,
		maxHttpBufferSize: 4096,
		cors: { origin: core.settings.appOrigins },
		allowRequest: (request, answer) => answer(null, !closed),
	});
	const noteFailure = (err) => core.log.warn({ err }, 'socket session check failed');

	async function dropSignedOut(sockets) {
		if (sockets.length === 0) return;
		const ids = sockets.map(({ data }) => data.id);
		const rows = await core.db
			.selectFrom('sessions')
			.select('id')
			.where('id', '=', sql`any(${ids})`)
			.execute();
		const live = new Set(rows.map(({ id }) => id));
		for (const socket of sockets) if (!live.has(socket.data.id)) socket.disconnect(true);
	}

	io.use(async (socket, next) => {
		try {
			socket.data = await findSession(core, socket.handshake.auth.token);
			next(socket.data ? undefined : new Error('unauthorized'));
		} catch (error) {
			noteFailure(error);
			// A client gives up after a refusal, but retries after a lost connection.
			socket.conn.close();
		}
	});

	io.on('connection', (socket) => {
		socket.join([socket.data.professionalId, socket.data.id]);
		// A sign-out between the check above and this join found no socket to end.
		dropSignedOut([socket]).catch(noteFailure);
	});

	await core.events.subscribe(({ professionalId, event, payload }) => {
		if (event === SESSION_ENDED) io.in(payload.sessionId ?? professionalId).disconnectSockets(true);
		else io.to(professionalId).emit(event, payload);
	});

	// An event can be lost, and a sign-out must not be.
	const sweeping = setInterval(
		() => dropSignedOut([...io.sockets.sockets.values()]).catch(noteFailure),
		MINUTE,
	).unref();

	return {
		/** Drops the connections, so that apps reconnect to another process. */
		async close() {
			closed = true;
			clearInterval(sweeping);
			io.engine.close();
		},
	};
}
