import { sql } from 'kysely';
import { later, MINUTE } from '#server/clock';
import { compiledOnce } from '#server/db/compiled';
import { setTimers } from '#server/db/timers';
import { changeRow } from './change-row.js';
import { awaitTurnToSend } from './pace.js';
import { recordProgress } from './progress.js';
import { PURPOSES, purposesOf } from './purposes.js';
import { handleRefusal, handleSilence } from './refusals.js';
import { holdForWindow, markFailed, markWithheld } from './setbacks.js';
import { chooseForm } from './window.js';

const STATUS_WAIT = 2 * MINUTE;

const openRows = compiledOnce((db, { personId, purposes }) =>
	db
		.selectFrom('outbox as o')
		.innerJoin('persons as w', 'w.id', 'o.personId')
		.leftJoin('patients as p', (join) =>
			join
				.onRef('p.personId', '=', 'o.personId')
				.onRef('p.professionalId', '=', 'o.professionalId'),
		)
		.leftJoin('sendPace as pace', 'pace.phoneNumberId', 'w.phoneNumberId')
		.selectAll('o')
		.select('pace.pausedUntil')
		.select(['w.waId', 'w.userId', 'w.phoneNumberId', 'w.windowOpenedAt', 'p.noContact'])
		.where('o.personId', '=', personId)
		.where('o.state', 'in', ['pending', 'unknown'])
		.where('o.purpose', '=', sql`any(${purposes})`)
		.orderBy('o.seq'),
);

/** Resolves true when WhatsApp took the message. */
async function send(core, pending, content) {
	// The row is 'unknown' from before the call, which is just what it is if this process dies.
	const underWay = {
		state: 'unknown',
		attempt: pending.attempt + 1,
		dueAt: later(core.clock.now(), STATUS_WAIT),
	};
	if (!(await changeRow(core.db, pending, ['pending'], underWay))) return false;
	const row = { ...pending, ...underWay };
	const { outcome, id, code } = await core.whatsapp.send({
		phoneNumberId: row.phoneNumberId,
		to: { waId: row.waId, userId: row.userId },
		content,
		callbackData: `${row.id}:${row.attempt}`,
	});
	if (outcome === 'accepted') await recordProgress(core, row, 'sent', id);
	if (outcome === 'refused') await core.transact((tx) => handleRefusal(tx, core.log, row, code));
	return outcome === 'accepted';
}

function settleUnsent(tx, row, { expired, withheld }) {
	if (row.state === 'unknown') return handleSilence(tx, row);
	if (expired) return markFailed(tx, row, 'undelivered');
	return withheld ? markWithheld(tx, row) : holdForWindow(tx, row);
}

/** The handler of a sending queue: sends one person's messages, in order. */
export const sendMessages = (queue) => async (core, personId) => {
	const wakeAt = (dueAt) => setTimers(core.db, [{ queue, key: personId, dueAt }]);
	for (;;) {
		const rows = await openRows(core.db, { personId, purposes: purposesOf(queue) });
		// A message waiting for its status lets later ones pass; one waiting for a retry does not.
		const pending = rows.filter(({ state }) => state === 'pending');
		const first = pending.find(({ purpose }) => PURPOSES[purpose].goesFirst) ?? pending[0];
		const inPlay = rows.filter((row) => row === first || row.state === 'unknown');
		if (inPlay.length === 0) return;
		const row = inPlay.find(({ dueAt }) => dueAt <= core.clock.now());
		if (!row) return wakeAt(new Date(Math.min(...inPlay.map(({ dueAt }) => dueAt))));

		const form = row === first ? chooseForm(row, core.clock.now()) : {};
		if (!form.content) {
			await core.transact((tx) => settleUnsent(tx, row, form));
			continue;
		}
		if (row.pausedUntil > core.clock.now()) return wakeAt(new Date(row.pausedUntil));
		await awaitTurnToSend(core, row.phoneNumberId, queue);
		if ((await send(core, row, form.content)) && rows.length === 1) return;
	}
};
