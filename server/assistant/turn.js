import { sql } from 'kysely';
import { compiledOnce } from '#server/db/compiled';
import { releaseHeld } from '#server/outbox/post';
import { windowOpenUntil } from '#server/outbox/window';
import { readTap } from '#server/wording/taps';
import { askCalendar, changeAppointment, needsCalendar } from './actions.js';
import { commitDecision } from './commit.js';
import { decide, resume } from './dialogue/decide.js';
import { handOff } from './dialogue/fallbacks.js';
import { findPractice } from './find-practice.js';
import { buildSituation } from './situation.js';
import { loadThreads, startThread } from './threads.js';
import { answerUnplaced, dropExpiredHeld, placeHeld } from './unplaced.js';

// A message that keeps failing goes to the professional; if even that fails, it is stepped over.
const FAILURES_BEFORE_HANDOFF = 4;
const FAILURES_BEFORE_SKIPPING = 12;

const waitingMessages = compiledOnce(
	(_, { personId }) => sql`
		select i.*, w.phone_number_id, w.paced_until, w.window_opened_at,
			exists (select from outbox where person_id = w.id and state = 'held') as has_held_replies
		from inbound i join persons w on w.id = i.person_id
		where i.person_id = ${personId} and i.failures < ${FAILURES_BEFORE_SKIPPING}
		order by i.sent_at, i.seq
	`,
);

// Only one worker can delete the row, even if the queue gave the job to two.
const takeMessage = compiledOnce((db, { id }) =>
	db.deleteFrom('inbound').where('id', '=', id).returning('id'),
);

/** Decides, going to Google as often as that needs. What is left of the action needs a commit. */
async function deliberate(core, situation) {
	let decision =
		situation.message.failures < FAILURES_BEFORE_HANDOFF
			? decide(situation)
			: handOff(situation, 'unclear');
	while (needsCalendar(decision.action)) {
		const result = await askCalendar(core, situation, decision.action);
		if (result.hold) return { ...decision, action: { ...decision.action, hold: result.hold } };
		decision = resume(situation, decision, result);
	}
	return decision;
}

async function takeTurn(core, inbound) {
	const now = core.clock.now();
	const { personId } = inbound;
	// What waited for this person to write goes with the turn, ahead of its reply.
	const commit = (work) =>
		core.transact(async (tx) => {
			const reopens = inbound.hasHeldReplies && windowOpenUntil(inbound.windowOpenedAt, now);
			if (reopens) await releaseHeld(tx, personId);
			await work(tx);
		});
	const threads = await loadThreads(core.db, personId, now);
	const { practice, answersWhich, ...words } = await findPractice(core.db, inbound, threads, now);
	if (!practice) return commit((tx) => answerUnplaced(tx, inbound, threads));
	if (answersWhich) return commit((tx) => placeHeld(tx, inbound, practice.id));

	const known = threads.find(({ professionalId }) => professionalId === practice.id);
	const message = { ...inbound, ...words };
	const situation = await buildSituation(core, { now, practice, message, thread: known, threads });
	const decision = await deliberate(core, situation);

	await commit(async (tx) => {
		const [taken] = await takeMessage(tx.db, { id: inbound.id });
		if (!taken) return;
		const { action } = decision;
		const finished = action
			? resume(situation, decision, { appointment: await changeAppointment(tx, practice, action) })
			: decision;
		const thread = known ?? (await startThread(tx, practice.id, inbound));
		const hasOtherPractices = threads.some((other) => other !== known);
		await commitDecision(tx, situation, thread, finished, { inbound, hasOtherPractices });
	});
}

/** The handler of the 'turns' queue: answers one person's messages, in the order written. */
export async function takeTurns(core, personId) {
	for (;;) {
		const waiting = await waitingMessages(core.db, { personId });
		const held = waiting.filter(({ awaitsPractice }) => awaitsPractice);
		const next = waiting.find(({ awaitsPractice }) => !awaitsPractice);
		if (!next) return held.length > 0 && core.transact((tx) => dropExpiredHeld(tx, held));
		try {
			// When we last asked which practice, if that is still unanswered; else 0.
			const whichAskedAt = Math.max(0, ...held.map(({ receivedAt }) => receivedAt));
			await takeTurn(core, { ...next, tap: readTap(next.tapId), whichAskedAt });
		} catch (error) {
			await core.db
				.updateTable('inbound')
				.set({ failures: next.failures + 1 })
				.where('id', '=', next.id)
				.execute();
			throw error;
		}
		if (waiting.length === 1) return;
	}
}
