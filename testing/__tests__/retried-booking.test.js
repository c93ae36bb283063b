import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '#server/clock';
import { audit } from '../audit.js';
import { createDice } from '../dice.js';
import { START } from '../harness.js';
import { slotsIn } from '../players.js';
import { openStage } from '../simulation/stage.js';
import { until } from '../until.js';

const stage = await openStage({
	dice: createDice('1'),
	now: Date.parse(START),
	serviceTimeoutMs: MINUTE,
});
after(stage.close);
stage.relay.setFaithful(true);
const { google } = stage.standIns;

/** The server dies when Google has the booking's event and has not yet said so. Resolves its id. */
async function crashDuring(practice, book) {
	google.failNext({ match: 'events.insert', mode: 'drop', account: practice.account });
	const booking = book();
	const { id } = await until('the event', () => google.listEvents(practice.account)[0]);
	stage.crashAfter(0);
	google.recover();
	await booking;
	await stage.settle();
	return id;
}

async function assertBookedOnce({ practice, patient }, eventId) {
	const appointments = await practice.appointments();
	assert.deepEqual(
		appointments.map(({ calendarEventId }) => calendarEventId),
		[eventId],
	);
	assert.deepEqual(
		google.allEvents(practice.account).map(({ id }) => id),
		[eventId],
	);
	assert.equal(patient.received().filter(({ text }) => /quedó agendada/.test(text)).length, 1);
	assert.deepEqual(await audit(stage), []);
}

test("a patient's booking that a crash cut short is finished with the event that it wrote", async () => {
	const [practice, patient] = [await stage.practice(), stage.patient()];
	const [slot] = slotsIn(await patient.join(practice));

	const eventId = await crashDuring(practice, () => patient.act({ tap: slot.id }));

	await assertBookedOnce({ practice, patient }, eventId);
});

test('a booking that the app repeats after a crash keeps the event of its first try', async () => {
	const [practice, patient] = [await stage.practice(), stage.patient()];
	await patient.join(practice);
	const [{ id: patientId }] = await practice.patients();
	const start = new Date(stage.next(1, '10:00')).toISOString();
	const request = { patientId, start, clientId: randomUUID() };
	const book = () => practice.api.post('/appointments', request);

	const eventId = await crashDuring(practice, () => assert.rejects(book, /answered 5\d\d/));
	await book();
	await stage.settle();

	await assertBookedOnce({ practice, patient }, eventId);
});
