import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '#server/clock';
import { unfinishedWork } from '../audit.js';
import { startCluster } from '../cluster.js';
import { createDice } from '../dice.js';
import { googleFault, WHATSAPP_ERRORS, whatsappFault } from '../service-faults.js';
import { until } from '../until.js';
import { createCrowd } from './crowd.js';
import { ALWAYS_OPEN, planReminders } from './reminded.js';
import { findStuck, reachVerdict } from './verdict.js';

export const SIZES = {
	small: { practices: 4, patientsEach: 5, messagesEach: 10, kills: 2, skipsWaits: true },
	full: { practices: 50, patientsEach: 5, messagesEach: 20, kills: 20, skipsWaits: false },
};

const SERVICE_TIMEOUT_MS = 2 * SECOND;
// Less than a stage takes, so that every reminder comes due before the faults end.
const STAGE_LENGTH = 4 * SECOND;
// A dead token pauses all sending for a minute, which would leave the next kills nothing to cut.
const { deadToken, ...passingErrors } = WHATSAPP_ERRORS;

async function gather(cluster, dice, { practices: count, patientsEach, kills }) {
	const practices = [];
	while (practices.length < count) {
		practices.push(await cluster.practice({ availability: ALWAYS_OPEN }));
	}
	await Promise.all(practices.map((practice) => cluster.patient().join(practice)));
	const plan = async (practice) => {
		const [{ id }] = await practice.patients();
		await planReminders(practice, id, Date.now() + dice.between(1, kills + 1) * STAGE_LENGTH);
	};
	await Promise.all(practices.map(plan));
	return practices.flatMap((practice) =>
		Array.from({ length: patientsEach }, () => ({
			practice,
			patient: cluster.patient(),
			acknowledged: [],
		})),
	);
}

/** Each stage lets a share of the messages in, and strikes while they are being worked on. */
async function storm(cluster, dice, crowd, { total, kills, breakDatabase }) {
	const { google, whatsapp } = cluster.standIns;
	const strikes = Array.from({ length: kills }, () => async () => {
		const server = dice.pick(cluster.servers);
		await server.kill();
		await server.start();
	});
	strikes.splice(Math.ceil(kills / 2), 0, () => breakDatabase(cluster));

	const share = total / strikes.length;
	for (const [stage, strike] of strikes.entries()) {
		google.failNext({ ...googleFault(dice), count: dice.between(2, 8) });
		whatsapp.failNext({
			...whatsappFault(dice, Object.values(passingErrors)),
			count: dice.between(2, 8),
		});
		crowd.allow(Math.ceil((stage + 1) * share));
		await crowd.untilAcknowledged((stage + dice.between(3, 9) / 10) * share);
		await Promise.all([strike(), sleep(STAGE_LENGTH)]);
	}
}

async function comeToRest(cluster, { skipsWaits }) {
	cluster.standIns.recover();
	cluster.redeliver();
	const isAtRest = async () => {
		await cluster.settle();
		if (skipsWaits) await cluster.skipWaits();
		return (await unfinishedWork(cluster.query, cluster.clock.now())).length === 0;
	};
	// Whatever is still unfinished after this, the verdict names.
	await until('rest', isAtRest, { within: 8 * MINUTE, every: SECOND }).catch(() => {});
}

/**
 * Two servers under a crowd, kills and failing services. `breakDatabase(cluster)` strikes once,
 * halfway. Resolves the run's `figures`, and any `breaches` as lines.
 */
export async function runFaults({ seed, postgresUrl, breakDatabase, ...size }) {
	const dice = createDice(seed);
	const cluster = await startCluster({ postgresUrl, environment: { SERVICE_TIMEOUT_MS } });
	try {
		const { google, whatsapp } = cluster.standIns;
		const arrivals = [];
		whatsapp.onSent(({ callbackData }) => arrivals.push(callbackData.split(':')[0]));
		const people = await gather(cluster, dice, size);
		// Calls take a while, as real ones do, so that kills land inside them.
		for (const service of [google, whatsapp]) service.setLatency(80);

		const crowd = createCrowd(cluster, dice.fork(), people);
		const total = people.length * size.messagesEach;
		await Promise.all([
			crowd.start(size.messagesEach),
			storm(cluster, dice, crowd, { total, kills: size.kills, breakDatabase }),
		]);
		await comeToRest(cluster, size);

		const { figures, breaches } = await reachVerdict(cluster, people, arrivals);
		const died = cluster.servers.filter((server) => !server.isUp());
		return {
			figures: { kills: size.kills, ...figures },
			breaches: [
				...died.map((server) => `a server died: ${server.log().slice(-2000)}`),
				...breaches,
				...(await findStuck(people)),
			],
		};
	} finally {
		await cluster.close();
	}
}
