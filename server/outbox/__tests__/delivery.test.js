import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { HOUR, MINUTE } from '#server/clock';
import { createLog } from '#server/log';
import { startSandbox } from '#testing/harness';

const world = await startSandbox({
	environment: { SERVICE_TIMEOUT_MS: '1500' },
	log: createLog('silent'),
});
const { whatsapp } = world.standIns;
after(world.close);
afterEach(() => {
	whatsapp.recover();
	whatsapp.setStatuses(true);
});

async function thread(options) {
	const { practice, patient } = await world.patientOf(options);
	const [{ id }] = await practice.conversations();
	const path = `/conversations/${id}/messages`;
	const message = async (messageId) =>
		(await practice.api.get(path)).items.find((one) => one.id === messageId);
	return {
		practice,
		patient,
		path,
		message,
		fail: (fault) => whatsapp.failNext({ match: 'send', recipient: patient.from, ...fault }),
		copiesOf: (text) => patient.received().filter((one) => one.text.includes(text)).length,
		async write(text) {
			const sent = await practice.api.post(path, { text });
			await world.settle();
			return message(sent.id);
		},
	};
}

async function report({ patient }, id, status, code) {
	const body = whatsapp.inboundBody({ from: patient.from, text: '' });
	const { value } = body.entry[0].changes[0];
	const statuses = [{ id, status, timestamp: '1', errors: code && [{ code }] }];
	body.entry[0].changes[0].value = { metadata: value.metadata, statuses };
	await world.api.post('/sandbox/whatsapp/webhook', body);
}

async function remindedWith(fault) {
	await world.moveClockTo(world.next(3, '08:00'));
	const scene = await thread({ profile: { address: 'Av. Reforma 10\n\tPiso     3' } });
	const { id, start } = await scene.patient.book(scene.practice);
	if (fault) scene.fail(fault);
	await world.moveClockTo(Date.parse(start) - 24 * HOUR);
	return {
		...scene,
		job: async () => (await scene.practice.api.get(`/appointments/${id}`)).reminders[0],
	};
}

test('a status only moves forward, and a delivery outranks a failure', async () => {
	const scene = await thread();
	whatsapp.setStatuses(false);
	const { id, waMessageId, deliveryStatus } = await scene.write('Hola');
	const seen = [deliveryStatus];
	for (const [status, code] of [
		['failed', 131026],
		['sent'],
		['delivered'],
		['failed', 131026],
		['read'],
		['delivered'],
	]) {
		await report(scene, waMessageId, status, code);
		seen.push((await scene.message(id)).deliveryStatus);
	}
	assert.deepEqual(seen, ['sent', 'failed', 'failed', 'delivered', 'delivered', 'read', 'read']);
});

test('a failure after a 200 fails that message, not the patient, and a retry sends it', async () => {
	const { practice, path, fail, write, message, copiesOf } = await thread();
	fail({ code: 131026, viaWebhook: true });
	const failed = await write('Primero');
	assert.equal(failed.deliveryStatus, 'failed');
	assert.equal((await write('Segundo')).deliveryStatus, 'delivered');

	for (let taps = 0; taps < 2; taps++) await practice.api.post(`${path}/${failed.id}/retry`);
	await world.settle();
	assert.deepEqual(
		[(await message(failed.id)).deliveryStatus, copiesOf('Primero')],
		['delivered', 1],
	);
});

test("outside the window a professional's replies wait behind one template", async () => {
	const { patient, write, message } = await thread();
	await world.advance(25 * HOUR);
	const heard = patient.received().length;
	const [first] = [await write('Primero'), await write('Segundo')];
	assert.equal(first.held, true);
	assert.deepEqual(
		patient
			.received()
			.slice(heard)
			.map(({ template }) => template),
		['mensaje_pendiente'],
	);

	const replies = await patient.act({ tap: patient.option('Ver mensaje').id });
	assert.deepEqual(
		replies.map(({ text }) => text.split('\n').at(-1)),
		['Primero', 'Segundo'],
	);
	assert.equal((await message(first.id)).deliveryStatus, 'delivered');
});

test('when WhatsApp says that the window is closed, it is, whatever our clock says', async () => {
	const { practice, patient, path, fail, write, copiesOf } = await thread();
	fail({ code: 131047, viaWebhook: true });
	const refused = await write('Nos vemos');
	assert.deepEqual(
		[refused.deliveryStatus, patient.received().at(-1).template],
		['failed', 'mensaje_pendiente'],
	);
	await practice.api.post(`${path}/${refused.id}/retry`);
	await world.settle();
	assert.equal(copiesOf('Nos vemos'), 1);

	fail({ code: 131047, viaWebhook: true });
	assert.equal((await patient.tap(/9:00/)).template, 'cita_agendada');
});

test('no-contact stops the professional outside the window only', async () => {
	const { practice, patient, path, write } = await thread();
	await patient.say('BAJA');
	assert.equal((await write('De acuerdo')).deliveryStatus, 'delivered');
	await world.advance(25 * HOUR);
	const { status, body } = await practice.api.request('POST', path, { text: 'Hola' });
	assert.deepEqual([status, body.error.code], [409, 'no_contact']);
});

for (const [cause, code] of [
	['a passing fault', 131016],
	["one person's rate", 131056],
	["the number's rate", 130429],
	['a dead token', 190],
]) {
	test(`after ${cause}, messages go once and in order`, async () => {
		const { patient, fail, write } = await thread();
		fail({ code, count: 2 });
		for (const text of ['Uno', 'Dos']) await write(text);
		for (let minutes = 0; minutes < 3; minutes++) await world.advance(1.5 * MINUTE);
		assert.deepEqual(
			patient
				.received()
				.slice(3)
				.map(({ text }) => text.split('\n').at(-1)),
			['Uno', 'Dos'],
		);
	});
}

test('a reply of unknown outcome lets later ones pass, and is repeated once after two minutes', async () => {
	const { fail, write, message, copiesOf } = await thread();
	fail({ mode: 'reset' });
	await write('Perdido');
	await write('Después');
	await world.advance(MINUTE);
	assert.deepEqual([copiesOf('Perdido'), copiesOf('Después')], [0, 1]);
	await world.advance(MINUTE);
	assert.equal(copiesOf('Perdido'), 1);

	fail({ mode: 'reset', count: 2 });
	const { id } = await write('Dos veces perdido');
	for (let waits = 0; waits < 3; waits++) await world.advance(2 * MINUTE);
	assert.deepEqual([(await message(id)).deliveryStatus, copiesOf('Dos veces')], ['failed', 0]);
});

test('a status that overtakes a lost answer settles it, so nothing is repeated', async () => {
	const { fail, write, copiesOf } = await thread();
	fail({ mode: 'drop' });
	const { deliveryStatus, waMessageId } = await write('Llegó');
	await world.advance(5 * MINUTE);
	assert.deepEqual(
		[deliveryStatus, Boolean(waMessageId), copiesOf('Llegó')],
		['delivered', true, 1],
	);
});

test('the emergency reply passes a waiting retry, and a closed window', async () => {
	const { patient, fail, write } = await thread();
	fail({ code: 131056, count: 2 });
	await write('En espera');
	assert.match((await patient.say('me quiero matar')).text, /911/);
	await world.advance(MINUTE);
	fail({ code: 131047, viaWebhook: true });
	assert.equal((await patient.say('me quiero matar')).template, 'lineas_de_emergencia');
});

test('a failed receipt cannot be sent again after the appointment is cancelled', async () => {
	const { practice, patient, path, fail, copiesOf } = await thread();
	fail({ code: 131026 });
	await patient.act({ tap: patient.option(/9:00/).id });
	const receipt = (await practice.api.get(path)).items.at(-1);
	await practice.api.post(`/appointments/${(await practice.appointments())[0].id}/cancel`);
	assert.equal((await practice.api.request('POST', `${path}/${receipt.id}/retry`, {})).status, 409);
	assert.equal(copiesOf('agendada'), 0);
});

test('a two-line address makes a template that WhatsApp accepts', async () => {
	const { job, copiesOf } = await remindedWith();
	assert.deepEqual([(await job()).status, copiesOf('Piso 3')], ['sent', 3]);
});

for (const [reason, fault] of [
	['unknown_outcome', { mode: 'reset' }],
	['undelivered', { code: 131026, viaWebhook: true }],
	['undelivered', { code: 132001 }],
]) {
	test(`a reminder that meets ${JSON.stringify(fault)} is logged as ${reason}, pushed, and not repeated`, async () => {
		const { practice, job, copiesOf } = await remindedWith(fault);
		await world.advance(3 * MINUTE);
		assert.deepEqual(
			[(await job()).status, (await job()).reason, copiesOf('Te recordamos')],
			['failed', reason, 0],
		);
		assert.deepEqual(
			practice.pushes().map(({ data }) => data.kind),
			['delivery_failed'],
		);
	});
}
