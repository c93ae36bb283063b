import { DAY, MINUTE, SECOND } from '#server/clock';
import { isLive, unfinishedWork } from '../audit.js';
import { createDice } from '../dice.js';
import { CHANGES, createActions, WEIGHTS } from './actions.js';
import { createCalendarLedger } from './calendar-ledger.js';
import { gatherCast } from './cast.js';
import { createMishaps } from './mishaps.js';
import { createReminderLedger } from './reminder-ledger.js';
import { takeSnapshot } from './snapshot.js';
import { openStage } from './stage.js';
import { recordTroubles } from './troubles.js';

// Baja California and the border towns go forward an hour. It falls in the middle of every run.
const CLOCK_CHANGE = Date.parse('2027-03-14T02:00:00-08:00');
// Past the wait for a status or a quiet calendar; two of them are past a poll.
const BREATH = 151 * SECOND;

// A stalled call costs this much real time. One that is merely slow counts as one more fault.
const SERVICE_TIMEOUT_MS = 700;

const TWISTS = {
	nothing: 12,
	changedJustBefore: 4,
	refusedThenChanged: 2,
	sentInSilence: 1,
	whatsappHiccup: 1,
	crash: 1,
};

const DOUBLED_MESSAGES = `select min(id::text) as id from messages where sender = 'patient'
	group by wa_message_id having count(*) > 1`;
const NEXT_REMINDER = `select appointment_id as id, send_at as at from reminders
	where status = 'pending' and send_at > $1 order by send_at limit 1`;

async function play(stage, dice, { practices: practiceCount, end, roundsPerDay, actionsPerRound }) {
	const { clock, query } = stage;
	const breaches = new Map();
	const breach = (kind, detail) =>
		breaches.has(detail) ||
		breaches.set(detail, `${kind}: ${detail} (${new Date(clock.now()).toISOString()})`);
	stage.news.on('exception', (error) => breach('exception', JSON.stringify(error)));

	const practices = await gatherCast(stage, dice, practiceCount);
	await stage.stop();
	await stage.start();
	const troubles = recordTroubles(stage);
	const calendar = createCalendarLedger(stage, troubles, breach);
	const reminders = createReminderLedger(stage, { troubles, calendar, breach });
	const actions = createActions(stage, calendar);
	const mishaps = createMishaps(stage, dice.fork(), (practice) =>
		actions.professionalReconnects({ dice: dice.fork(), practice }),
	);
	let snapshot = await takeSnapshot(stage);
	let actionCount = 0;

	/** `isAtRest`: since the last look only time has passed, and nobody has acted. */
	async function observe(isAtRest) {
		await stage.settle();
		const before = snapshot;
		snapshot = await takeSnapshot(stage);
		for (const ledger of [calendar, reminders]) ledger.observe(before, snapshot, isAtRest);
	}

	function stopAt(instant) {
		clock.moveTo(instant);
		return observe(true);
	}

	function act(name, practice, appointment) {
		actionCount++;
		return actions[name]({ dice: dice.fork(), practice, appointment });
	}

	/** Several people at once, often in one practice and about one appointment. */
	async function playRound() {
		await mishaps.strike(dice.pick(practices));
		const scenes = [];
		for (let count = dice.between(1, 2 * actionsPerRound - 1); count > 0; count--) {
			const practice = dice.pick(practices);
			const ahead = [...snapshot.appointments.values()].filter(
				(one) =>
					isLive(one) && one.practiceId === practice.id && one.start > clock.now() + 30 * MINUTE,
			);
			const fresh = [practice, dice.fork().pick(ahead)];
			scenes.push(dice.chance(0.3) ? (scenes.at(-1) ?? fresh) : fresh);
		}
		await Promise.all([
			stage.relay.flush(),
			...scenes.map((scene) => act(dice.weighted(WEIGHTS), ...scene)),
		]);
		await observe(false);
	}

	const lastMinute = dice.fork();

	async function change(id) {
		const appointment = snapshot.appointments.get(id);
		const practice = practices.find((one) => one.id === appointment.practiceId);
		await act(lastMinute.pick(CHANGES), practice, appointment);
		await observe(false);
	}

	/** Chance alone would seldom hit the instant in which a reminder goes. */
	async function passReminder({ id, at }) {
		const twist = lastMinute.weighted(TWISTS);
		if (twist === 'changedJustBefore') {
			await stopAt(at - MINUTE);
			await change(id);
		} else mishaps.strikeReminder(twist);
		await stopAt(Number(at));
		if (twist === 'refusedThenChanged') await change(id);
	}

	/** Polls, retries and notices need the clock to move in small steps. */
	async function breathe() {
		const isBusy = async () =>
			calendar.hasUnfollowedEdits() || (await unfinishedWork(query, clock.now())).length > 0;
		for (let breaths = 0; breaths < 3 && stage.isUp() && (await isBusy()); breaths++) {
			await stopAt(clock.now() + BREATH);
		}
	}

	/** Otherwise it jumps, stopping for each reminder. */
	async function passTimeUntil(instant) {
		while (clock.now() < instant) {
			await breathe();
			const [next] = await query(NEXT_REMINDER, [new Date(snapshot.at)]);
			await (next?.at < instant ? passReminder(next) : stopAt(instant));
		}
	}

	for (let at = clock.now(); at < end; at += dice.between(1, (2 * DAY) / roundsPerDay)) {
		await passTimeUntil(at);
		await playRound();
	}
	await mishaps.endAll();
	await observe(false);
	for (let breaths = 0; breaths < 8; breaths++) await stopAt(clock.now() + BREATH);

	for (const line of await unfinishedWork(query, snapshot.at - MINUTE)) breach('unfinished', line);
	for (const { id } of await query(DOUBLED_MESSAGES)) breach('doubled message', id);
	const figures = {
		actions: actionCount,
		appointments: snapshot.appointments.size,
		...(await calendar.close()),
		reminders: await reminders.close(),
		webhooks: stage.relay.counts,
		mishaps: { ...mishaps.counts, crash: stage.crashes() },
	};
	return { figures, breaches: [...breaches.values()] };
}

/** Plays `days` of life in some `practices`. Resolves its `figures`, and any `breaches` as lines. */
export async function simulate({ seed, days, ...size }) {
	const dice = createDice(seed);
	const now = CLOCK_CHANGE - (days / 2) * DAY;
	const stage = await openStage({ dice, now, serviceTimeoutMs: SERVICE_TIMEOUT_MS });
	try {
		return await play(stage, dice, { ...size, end: CLOCK_CHANGE + (days / 2) * DAY });
	} finally {
		await stage.close();
	}
}

export const SIZES = {
	short: { practices: 3, days: 4, roundsPerDay: 6, actionsPerRound: 7 },
	month: { practices: 20, days: 30, roundsPerDay: 16, actionsPerRound: 6 },
};
