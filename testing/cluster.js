// Real `citas serve` processes on one PostgreSQL database, against stand-ins in this process.
import { sandboxEnvironment } from '#sandbox/home';
import { inSharedRounds } from '#sandbox/settle';
import { openBackstage } from './backstage.js';
import { startCitas } from './command.js';
import { playersOn } from './players.js';
import { freePort } from './ports.js';
import { createTestDatabase } from './postgres.js';
import { until } from './until.js';

// A reply that waits only for its pace or a first retry counts as work in hand.
const WORK_IN_HAND = `
	select exists (select from pgboss.job where state <= 'active') or exists (
		select from timers
		where due_at <= now() or (queue in ('turns', 'replies') and due_at <= now() + interval '7 s')
	) as busy`;

// The real clock cannot be moved, so the waits for a status or for Google are cut short instead.
const END_WAITS = `
	update outbox set due_at = now() where state in ('pending', 'unknown');
	update calendar_tasks set due_at = now();
	update send_pace set paused_until = 0;
	update timers set due_at = now()`;

const SERVER_NAME = 'citas';

/** One of the cluster's processes. It keeps its port from one life to the next. */
function createServer(port, environment) {
	const url = `http://127.0.0.1:${port}`;
	const lives = [];
	let isUp = false;

	async function start() {
		lives.push(startCitas(['serve'], { environment: { ...environment, PORT: port } }));
		await lives.at(-1).untilHealthy(url);
		isUp = true;
	}

	async function stop(signal) {
		isUp = false;
		return lives.at(-1)?.stop(signal);
	}

	return {
		url,
		start,
		/** With SIGTERM, or the signal given. Resolves `{ code, signal, output }`. */
		stop,
		kill: () => stop('SIGKILL'),
		isUp: () => isUp && lives.at(-1).isRunning(),
		pid: () => lives.at(-1).pid,
		log: () => lives.map((life) => life.output()).join(''),
	};
}

/**
 * Starts `processes` servers together on a new database of the PostgreSQL server at `postgresUrl`
 * (TEST_DATABASE_URL by default). `environment` overrides settings. The clock is the real one.
 * Webhooks go to the live servers in turn; the players' API calls go to the first.
 */
export async function startCluster({ processes = 2, environment, postgresUrl } = {}) {
	const database = await createTestDatabase(postgresUrl);
	const backstage = await openBackstage(database);
	const { home, standIns, query } = backstage;

	const ports = await Promise.all(Array.from({ length: processes }, freePort));
	const url = `http://127.0.0.1:${ports[0]}`;
	const settings = {
		...sandboxEnvironment(home.state, { url, standIns }),
		DATABASE_URL: database.url,
		PGAPPNAME: SERVER_NAME,
		LOG_LEVEL: 'warn',
		...environment,
	};
	const servers = ports.map((port) => createServer(port, settings));

	let turn = 0;
	function nextServer() {
		const live = servers.filter((server) => server.isUp());
		return live[turn++ % live.length] ?? servers[0];
	}
	/** Delivers at once the webhooks that are waiting for a retry. */
	const redeliver = () => standIns.whatsapp.connect(() => `${nextServer().url}/webhooks/whatsapp`);
	redeliver();

	async function isIdle() {
		await standIns.whatsapp.idle();
		const [{ busy }] = await query(WORK_IN_HAND);
		return !busy && !standIns.whatsapp.isBusy();
	}
	const settle = inSharedRounds(() => until('the servers to finish their work', isIdle));

	async function skipWaits() {
		await query(END_WAITS);
		await settle();
	}

	const cutConnections = () => database.disconnect(SERVER_NAME);

	async function close() {
		await Promise.all(servers.map((server) => server.kill()));
		await backstage.close();
	}

	await Promise.all(servers.map((server) => server.start())).catch(async (error) => {
		await close();
		throw error;
	});

	const stage = { url, clock: home.clock, standIns, settle };
	// Production honours no paid purchase, only the trial.
	const players = playersOn({ ...stage, pro: 'monthly' });
	const controls = { database, query, redeliver, skipWaits, cutConnections, close };
	return { ...stage, ...players, ...controls, servers, environment: settings };
}
