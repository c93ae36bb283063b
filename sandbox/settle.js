import { SECOND } from '#server/clock';
import { nextTimers } from '#server/db/timers';

// Long enough for WhatsApp's pace for one person, and for the first retries of a refused reply.
const WAITED_OUT = 7 * SECOND;

/** Callers share a run of `work`, but only one that begins after they called. */
export function inSharedRounds(work) {
	let running = Promise.resolve();
	let next = null;
	return () => {
		next ??= running.then(() => {
			next = null;
			const round = work();
			running = round.catch(() => {});
			return round;
		});
		return next;
	};
}

/** Returns a function that resolves once the server has no work left that is due. */
export function createSettle({ core, workers, whatsapp }) {
	async function catchUp() {
		for (;;) {
			await workers.drain();
			// A status that is still on its way may cause more work, such as a template.
			await whatsapp.idle();
			await workers.drain();
			if (whatsapp.isBusy()) continue;
			const [{ dueAt }] = await nextTimers(core.db, ['replies']);
			if (!dueAt || dueAt - core.clock.now() > WAITED_OUT) return;
			core.clock.moveTo(dueAt.getTime());
		}
	}

	return inSharedRounds(catchUp);
}

/** Plays one thing that a patient does, and resolves what they were sent until the server settled. */
export async function repliesTo(action, { whatsapp, settle }) {
	const earlier = whatsapp.sentTo(action.from).length;
	await whatsapp.inbound(action);
	await settle();
	return whatsapp.sentTo(action.from).slice(earlier);
}
