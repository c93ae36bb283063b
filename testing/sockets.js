import { io } from 'socket.io-client';

/** Connects as the app does, or rejects. `events` fills with `[name, payload]` as they arrive. */
export async function openSocket(t, url, token) {
	const socket = io(url, { auth: { token }, forceNew: true, reconnection: false });
	t.after(() => socket.close());
	const events = [];
	socket.onAny((...event) => events.push(event));
	const next = (name) => new Promise((resolve) => socket.once(name, resolve));
	const ended = next('disconnect');
	await Promise.race([next('connect'), next('connect_error').then(Promise.reject.bind(Promise))]);
	return {
		socket,
		events,
		/** Resolves the reason once the connection ends. */
		ended,
		/** The payload of the first such event, past or to come. */
		heard: async (name) => events.find(([other]) => other === name)?.[1] ?? next(name),
	};
}
