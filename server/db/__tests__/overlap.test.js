// The database's own guard, with none of the server's checks in front of it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY, MINUTE } from '#server/clock';
import { startSandbox } from '#testing/harness';

const OVERLAP = { code: '23P01', constraint: 'appointments_never_overlap' };

let world, ours, theirs;
let day = 0;
before(async () => {
	world = await startSandbox();
	const owners = [];
	for (const practice of [await world.practice(), await world.practice()]) {
		await world.patient().join(practice);
		owners.push({ professionalId: practice.id, patientId: (await practice.patients())[0].id });
	}
	[ours, theirs] = owners;
});
after(() => world.close());

/** Returns a function that inserts a row from and to these minutes of a day not used before. */
function onFreeDay() {
	const opening = world.next(1, '09:00') + ++day * DAY;
	return (from, to, values) =>
		world.core.db
			.insertInto('appointments')
			.values({
				id: randomUUID(),
				...ours,
				startAt: new Date(opening + from * MINUTE),
				endAt: new Date(opening + to * MINUTE),
				mode: 'in_person',
				status: 'booked',
				source: 'assistant',
				calendarEventId: randomUUID(),
				googleSub: 'sub',
				updatedAt: new Date(world.clock.now()),
				...values,
			})
			.returning('id')
			.executeTakeFirst();
}

test('no live appointment or hold may share a minute with another', async () => {
	const insert = onFreeDay();
	await insert(60, 110);
	for (const status of ['held', 'booked', 'confirmed', 'moved']) {
		for (const [from, to] of [
			[60, 110],
			[11, 61],
			[109, 159],
			[70, 80],
			[0, 200],
		]) {
			await assert.rejects(insert(from, to, { status }), OVERLAP);
		}
	}
});

test('touching, ended, hand-placed and other practices’ appointments are no overlap', async () => {
	const insert = onFreeDay();
	await insert(60, 110);
	const others = [
		[10, 60],
		[110, 160],
		[60, 110, theirs],
		[60, 110, { setInCalendar: true }],
		...['cancelled', 'completed', 'no_show'].map((status) => [60, 110, { status }]),
	];
	for (const row of others) await assert.doesNotReject(insert(...row));
});

test('the hold for a move may overlap its own appointment, and no other', async () => {
	const insert = onFreeDay();
	const { id: movesId } = await insert(0, 50);
	await insert(100, 150);

	await assert.rejects(insert(60, 110, { status: 'held', movesId }), OVERLAP);
	await assert.doesNotReject(insert(30, 80, { status: 'held', movesId }));
});

test('an update cannot bring two appointments together', async () => {
	const insert = onFreeDay();
	await insert(0, 50);
	const { id } = await insert(0, 50, { status: 'cancelled' });

	const revival = world.core.db.updateTable('appointments').set({ status: 'booked' });
	await assert.rejects(revival.where('id', '=', id).execute(), OVERLAP);
});
