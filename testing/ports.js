import { openPort } from '#server/start';

/** A port that was free a moment ago, for a process that must be told its port beforehand. */
export async function freePort() {
	const server = await openPort('127.0.0.1', 0);
	const { port } = server.address();
	await new Promise((resolve) => server.close(resolve));
	return port;
}
