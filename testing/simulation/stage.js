// The real server on a movable clock, in this process, where it can be stopped or made to crash.
import { EventEmitter } from 'node:events';
import { createSettle, inSharedRounds } from '#sandbox/settle';
import { MINUTE } from '#server/clock';
import { openCore } from '#server/core';
import { createLog } from '#server/log';
import { openPort, startServer } from '#server/start';
import { openBackstage } from '../backstage.js';
import { newDatabase } from '../database.js';
import { mortalEngine } from '../mortal-engine.js';
import { playersOn } from '../players.js';
import { freePort } from '../ports.js';
import { startRelay } from './relay.js';

// What the queue does by itself, after ten seconds of real time without a heartbeat.
const RETRY_ORPHANED_JOBS = `update pgboss.job set state = 'retry' where state = 'active'`;

/**
 * `news` tells of 'down' and 'up', of 'whatsapp failed', of 'google failed' (with the practice's
 * id), and of each 'exception' that no crash explains. From its second life on, the server waits
 * `serviceTimeoutMs` for a service.
 */
export async function openStage({ dice, now, serviceTimeoutMs }) {
	const news = new EventEmitter();
	const backstage = await openBackstage(await newDatabase());
	const { home, standIns, engine, query } = backstage;
	const { clock } = home;
	clock.moveTo(now);
	const port = await freePort();
	const url = `http://127.0.0.1:${port}`;
	let life = null;
	let crashes = 0;

	function readLog(line, { isDead }) {
		const { level, err, professionalId, msg } = JSON.parse(line);
		if (err?.type === 'GoogleError') news.emit('google failed', professionalId);
		else if (err && level >= 50 && !isDead()) news.emit('exception', { msg, ...err });
	}

	async function start(timeoutMs = serviceTimeoutMs) {
		const settings = home.settingsFor({ url, standIns }, { SERVICE_TIMEOUT_MS: `${timeoutMs}` });
		const mortal = mortalEngine(engine);
		const log = createLog('warn', { write: (line) => readLog(line, mortal) });
		const core = await openCore({ kind: 'sandbox', settings, engine: mortal, clock, log });
		const { send } = core.whatsapp;
		core.whatsapp.send = async (message) => {
			const result = await send(message);
			if (result.outcome !== 'accepted') news.emit('whatsapp failed');
			return result;
		};
		const server = await startServer(core, await openPort('127.0.0.1', port));
		const settle = createSettle({ core, workers: server.workers, whatsapp: standIns.whatsapp });
		life = { ...server, engine: mortal, settle };
		news.emit('up');
	}

	async function stop() {
		const ending = life;
		life = null;
		news.emit('down');
		await ending.close();
		if (ending.engine.isDead()) crashes++;
		await query(RETRY_ORPHANED_JOBS);
	}

	const settle = inSharedRounds(async () => {
		while (life) {
			await life.settle().catch((error) => {
				if (!life.engine.isDead()) throw error;
			});
			if (!life.engine.isDead()) return;
			await stop();
			await start();
		}
		await standIns.whatsapp.idle();
	});

	async function deliver({ body, signature }) {
		const headers = { 'content-type': 'application/json', 'x-hub-signature-256': signature };
		const request = { method: 'POST', url: '/webhooks/whatsapp', headers, body };
		return (await life?.app.inject(request))?.statusCode === 200;
	}
	const onWebhook = (body) => body.includes('"status":"failed"') && news.emit('whatsapp failed');
	const relay = await startRelay({ dice: dice.fork(), deliver, onWebhook });
	standIns.whatsapp.connect(relay.url);

	// Setting up must not fail on a slow machine, so the first life is a patient one.
	await start(MINUTE);
	return {
		...playersOn({ url, clock, standIns, settle, pro: 'yearly' }),
		...{ clock, standIns, relay, news, query, settle, start, stop },
		isUp: () => Boolean(life),
		crashes: () => crashes,
		crashAfter: (statements) => life?.engine.dieAfter(statements),
		async close() {
			if (life) await stop();
			relay.close();
			await backstage.close();
		},
	};
}
