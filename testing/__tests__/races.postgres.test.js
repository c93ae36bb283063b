import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { apiClient } from '#sandbox/practice-setup';
import { DAY, HOUR, MINUTE } from '#server/clock';
import { dayOf } from '#server/wording/dates';
import { audit, isLive } from '../audit.js';
import { startCluster } from '../cluster.js';
import { slotsIn } from '../players.js';

const RACERS = 50;

let cluster, whatsapp;
before(async () => {
	cluster = await startCluster({ environment: { WHATSAPP_MESSAGES_PER_SECOND: 0 } });
	({ whatsapp } = cluster.standIns);
	whatsapp.setRateLimits(false);
	// Keeps every racer between its read of the calendar and its write for a while.
	cluster.standIns.google.setLatency(50);
});
afterEach(async () => {
	await cluster.skipWaits();
	assert.deepEqual(await audit(cluster), []);
});
after(() => cluster.close());

const all = (items, act) => Promise.all(items.map(act));
const iso = (instant) => new Date(instant).toISOString();
// These run on the real clock, so days are taken a week on, where no slot has passed.
const at = (weekday, time) => cluster.next(weekday, time) + 7 * DAY;
const day = (weekday) => dayOf('America/Mexico_City', at(weekday, '12:00'));
const isReceipt = ({ text }) => /quedó agendada|cambió de horario/.test(text);
const startOf = (option) => Number(option.id.split(':').at(-1));
const onEachServer = (practice) => cluster.servers.map(({ url }) => apiClient(url, practice.token));

async function patientsOf(practice, count) {
	const patients = Array.from({ length: count }, () => cluster.patient());
	await all(patients, (patient) => patient.join(practice));
	return patients;
}

async function assertLosersHaveOtherSlots(practice, replies) {
	const taken = (await practice.appointments()).filter(isLive);
	const losers = replies.filter((reply) => !isReceipt(reply));
	for (const reply of losers) {
		assert.match(reply.text, /ya no está disponible/);
		assert.ok(slotsIn(reply).length > 0, reply.text);
	}
	return { taken, losers };
}

test('of 50 patients who tap the same time, one gets it and the rest are offered others', async () => {
	const practice = await cluster.practice();
	const patients = await patientsOf(practice, RACERS);
	const offers = await all(patients, (patient) => patient.say(`quiero una cita el ${day(1)}`));
	const starts = new Set(offers.map((offer) => startOf(slotsIn(offer)[0])));
	assert.equal(starts.size, 1);

	const replies = await all(patients, (patient, index) => patient.tap(slotsIn(offers[index])[0]));

	const { taken, losers } = await assertLosersHaveOtherSlots(practice, replies);
	assert.equal(taken.length, 1);
	assert.equal(losers.length, RACERS - 1);
	assert.ok(losers.flatMap(slotsIn).every((slot) => !starts.has(startOf(slot))));
});

test('50 patients who tap overlapping times never overlap, round after round', async () => {
	const practice = await cluster.practice();
	const patients = await patientsOf(practice, RACERS);
	// An event that ends five minutes later each time shifts the slots that each group is shown.
	const opening = at(1, '09:00');
	const { google } = cluster.standIns;
	const lasting = (minutes) => ({
		start: { dateTime: iso(opening) },
		end: { dateTime: iso(opening + minutes * MINUTE) },
	});
	const errand = google.insertEvent(practice.account, lasting(5));
	let racers = [];
	for (let group = 0; group < 10; group++) {
		google.patchEvent(practice.account, errand.id, lasting(5 + 5 * group));
		const some = patients.slice(group * 5, group * 5 + 5);
		const ask = async (patient) => ({
			patient,
			offer: await patient.say(`el ${day(1)} en la mañana`),
		});
		racers.push(...(await all(some, ask)));
	}
	google.deleteEvent(practice.account, errand.id);
	assert.equal(new Set(racers.map(({ offer }) => startOf(slotsIn(offer)[0]))).size, 10);

	for (let round = 0; round < 4; round++) {
		const replies = await all(racers, ({ patient, offer }) => patient.tap(slotsIn(offer)[0]));
		const { taken, losers } = await assertLosersHaveOtherSlots(practice, replies);
		assert.ok(losers.length < racers.length, 'someone wins each round');
		assert.equal(taken.length + losers.length, RACERS);
		racers = racers
			.map(({ patient }, index) => ({ patient, offer: replies[index] }))
			.filter(({ offer }) => !isReceipt(offer));
	}
});

test('a webhook delivered to both processes at once books once and is answered once', async () => {
	const practice = await cluster.practice();
	for (const patient of await patientsOf(practice, 5)) {
		const [slot] = slotsIn(await patient.say(`quiero una cita el ${day(2)}`));
		const body = whatsapp.inboundBody({ from: patient.from, tap: slot.id });
		const earlier = patient.received().length;

		const statuses = await all([body, body, body, body], whatsapp.deliver);
		await cluster.settle();

		assert.deepEqual(statuses, [200, 200, 200, 200]);
		assert.deepEqual(patient.received().slice(earlier).map(isReceipt), [true]);
	}
	assert.equal((await practice.appointments()).length, 5);
});

test("a stranger's first messages, racing through both processes, make one patient", async () => {
	const practice = await cluster.practice();
	const { from } = cluster.patient();
	const send = (sender) => whatsapp.inbound({ from: sender, text: practice.linkText });

	await all([from, from.replace(/^521/, '52'), from, from], send);
	await cluster.settle();

	const [thread, ...others] = await practice.conversations();
	const { items } = await practice.api.get(`/conversations/${thread.id}/messages`);
	assert.deepEqual(others, []);
	assert.equal(items.filter(({ sender }) => sender === 'patient').length, 4);
});

test('of ten patients who move to the same time, one moves and the rest keep theirs', async () => {
	const practice = await cluster.practice();
	const patients = await patientsOf(practice, 10);
	for (const patient of patients) await patient.book(practice, `quiero una cita el ${day(2)}`);
	const before = await practice.appointments();
	const offers = await all(patients, (patient) =>
		patient.say(`quiero cambiar mi cita al ${day(4)}`),
	);
	const wanted = startOf(slotsIn(offers[0])[0]);
	const slotIn = (offer) => slotsIn(offer).find((slot) => startOf(slot) === wanted);

	const replies = await all(patients, (patient, index) => patient.tap(slotIn(offers[index])));

	const { taken, losers } = await assertLosersHaveOtherSlots(practice, replies);
	const changed = taken.filter(({ id, start }) =>
		before.some((old) => old.id === id && old.start !== start),
	);
	assert.equal(taken.length, 10);
	assert.equal(losers.length, 9);
	assert.deepEqual(
		changed.map(({ start }) => Date.parse(start)),
		[wanted],
	);
});

test('one appointment moved and cancelled from everywhere at once ends in one state', async () => {
	const practice = await cluster.practice();
	const apis = onEachServer(practice);

	for (const cancels of [true, true, false, false]) {
		const [patient] = await patientsOf(practice, 1);
		const { id } = await patient.book(practice, `quiero una cita el ${day(2)}`);
		const slot = slotsIn(await patient.tap('Cambiar')).at(-1);
		const move = (time, index) =>
			apis[index % 2].request('POST', `/appointments/${id}/move`, {
				start: iso(at(4, time)),
			});
		const [answers] = await Promise.all([
			all(['09:00', '10:00', '11:00', '12:00'], move),
			whatsapp.inbound({ from: patient.from, tap: slot.id }),
			cancels && apis[1].post(`/appointments/${id}/cancel`),
		]);
		await cluster.settle();

		assert.ok(answers.every(({ status }) => status === 200 || status === 409));
		const { status, start, reminders } = await practice.api.get(`/appointments/${id}`);
		const pending = reminders.filter((reminder) => reminder.status === 'pending');
		const hoursAhead = pending.map(({ sendAt }) => (Date.parse(start) - Date.parse(sendAt)) / HOUR);
		assert.equal(status, cancels ? 'cancelled' : 'moved');
		assert.deepEqual(hoursAhead, cancels ? [] : [24, 2]);
	}
});

test('a booking that the app sends twice, to both processes, is made and told once', async () => {
	const practice = await cluster.practice();
	const [patient] = await patientsOf(practice, 1);
	const [{ id: patientId }] = await practice.patients();
	const request = { patientId, start: iso(at(3, '10:00')), clientId: crypto.randomUUID() };

	const answers = await all(onEachServer(practice), (api) => api.post('/appointments', request));
	await cluster.settle();

	assert.equal(answers[0].id, answers[1].id);
	assert.equal(patient.received().filter(isReceipt).length, 1);
});
