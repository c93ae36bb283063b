import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const INT8 = 20;
const types = {
	getTypeParser: (oid, format) => (oid === INT8 ? Number : pg.types.getTypeParser(oid, format)),
};

/** A PostgreSQL server as a database engine; see database.js for what an engine offers. */
export function connectPostgres(connectionString, log) {
	const options = { connectionString, types, connectionTimeoutMillis: 10_000, keepAlive: true };
	const pool = new pg.Pool({ ...options, max: 16 });
	const noteLostConnection = (err) => log.warn({ err }, 'database connection lost');
	pool.on('error', noteLostConnection);
	// A client that is checked out between two queries has no other listener.
	pool.on('connect', (client) => client.on('error', () => {}));

	let listener;
	let closed = false;

	async function listen(channel, onPayload) {
		listener = new pg.Client(options);
		listener.on('error', noteLostConnection);
		listener.on('notification', ({ payload }) => onPayload(payload));
		listener.once('end', async () => {
			await sleep(500, null, { ref: false });
			if (!closed) listen(channel, onPayload).catch(noteLostConnection);
		});
		await listener.connect();
		await listener.query(`listen ${channel}`);
	}

	return {
		backend: 'postgres',
		pool,
		listen,
		async executeSql(text, values) {
			const results = [await pool.query(text, values)].flat();
			return { rows: results.flatMap((result) => result.rows) };
		},
		async close() {
			closed = true;
			await Promise.all([listener?.end(), pool.end()]);
		},
	};
}
