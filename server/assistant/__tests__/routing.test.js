import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '#server/clock';
import { startSandbox, titlesIn } from '#testing/harness';

const world = await startSandbox();
after(world.close);

const WHICH = /¿Para qué consultorio/;

async function patientOfTwo() {
	const ana = await world.practice();
	const beto = await world.practice({ profile: { displayName: 'Dr. Alberto Ríos' } });
	const patient = world.patient();
	await patient.join(ana);
	await patient.join(beto);
	return { ana, beto, patient };
}

async function textsAt(practice) {
	const [{ id }] = await practice.conversations();
	return (await practice.api.get(`/conversations/${id}/messages`)).items.map(({ text }) => text);
}

test('a code counts anywhere in the text and in any case', async () => {
	const practice = await world.practice();
	const code = practice.me.linkCode;
	for (const text of [code, `hola(${code.toLowerCase()})gracias`, `codigo${code}`]) {
		assert.match((await world.patient().say(text)).text, /Psic\. Ana Torres[^]*¿Aceptas\?/);
	}
});

test('52 and 521 are one person, and someone with only a user id can book', async () => {
	const practice = await world.practice();
	await world.patient('5215587654321').say(practice.linkText);
	assert.match((await world.patient('525587654321').say('acepto')).text, /nombre/);

	const hidden = world.patient('MX.1234567890abcdef');
	await hidden.join(practice, 'Sara Luna');
	await hidden.book(practice);
	const phones = (await practice.patients()).map(({ waPhone }) => waPhone);
	assert.deepEqual(phones, [null, '+525587654321']);
});

test('a recent exchange continues; a button or a quote goes to its own practice', async () => {
	const { ana, beto, patient } = await patientOfTwo();
	assert.match((await patient.say('el lunes')).text, /Alberto/);
	const [, , anasOffer] = patient.received();
	assert.match((await patient.tap(anasOffer.options[1])).text, /Ana Torres quedó agendada/);
	const betosOffer = patient.received().at(-2);
	const [reply] = await patient.act({ text: 'mejor el martes', quotedId: betosOffer.id });
	assert.match(reply.text, /Alberto[^]*Martes/);
	assert.deepEqual([(await ana.appointments()).length, (await beto.appointments()).length], [1, 0]);
});

test('later it asks which, and keeps the text out of both Inboxes until told', async () => {
	const { ana, beto, patient } = await patientOfTwo();
	await world.advance(31 * MINUTE);
	const question = await patient.say('me duele mucho la cabeza');
	assert.deepEqual(titlesIn(question), ['Psic. Ana Torres', 'Dr. Alberto Ríos']);
	assert.doesNotMatch([...(await textsAt(ana)), ...(await textsAt(beto))].join(), /duele/);

	assert.match((await patient.say('con el dr rios')).text, /avisé a Dr\. Alberto/);
	assert.match((await textsAt(beto)).join(), /duele/);
	assert.doesNotMatch((await textsAt(ana)).join(), /duele/);
});

test('an emergency is answered before it is known whose patient this is', async () => {
	const { ana, patient } = await patientOfTwo();
	await world.advance(HOUR);
	const reply = await patient.say('no puedo respirar y me duele el pecho');
	assert.match(reply.text, /911/);
	assert.match(reply.text, WHICH);
	await patient.tap('Psic. Ana Torres');
	assert.equal(ana.pushes().at(-1).data.kind, 'emergency');
});

test('a text that nobody claims in 24 hours is dropped', async () => {
	const { ana, patient } = await patientOfTwo();
	await world.advance(HOUR);
	assert.match((await patient.say('un recado privado')).text, WHICH);
	await world.advance(25 * HOUR);
	assert.match((await patient.tap('Psic. Ana Torres')).text, /Ana Torres/);
	assert.doesNotMatch((await textsAt(ana)).join(), /recado/);
});

test('CANCELAR goes to the practice that reminded, and BAJA to the one that last wrote', async () => {
	const { ana, beto, patient } = await patientOfTwo();
	const reminded = await patient.book(ana, 'el lunes a las 12');
	await patient.book(beto, 'el miércoles a las 12');
	await world.moveClockTo(Date.parse(reminded.start) - 24 * HOUR);
	assert.match((await patient.say('Cancelar')).text, /Ana Torres.*cancelada/);
	assert.equal((await beto.appointments())[0].status, 'booked');

	await beto.api.post(`/conversations/${(await beto.conversations())[0].id}/messages`, {
		text: 'Hola',
	});
	await world.settle();
	await patient.say('baja');
	assert.deepEqual(
		[(await ana.patients())[0].noContact, (await beto.patients())[0].noContact],
		[false, true],
	);
});

test("CANCELAR under another practice's menu is confirmed first", async () => {
	const { ana, beto, patient } = await patientOfTwo();
	const reminded = await patient.book(ana, 'el jueves a las 12');
	await world.moveClockTo(Date.parse(reminded.start) - 24 * HOUR);
	await patient.say(beto.linkText);
	assert.match((await patient.say('cancelar')).text, /Ana Torres[^]*¿Cancelo/);
	assert.equal((await ana.appointments())[0].status, 'booked');
});

test("a button made up for someone else's appointment changes nothing", async () => {
	const { practice, patient } = await world.patientOf();
	const appointment = await patient.book(practice);
	const other = world.patient();
	await other.join(practice, 'Rosa Vega');
	const id = `${practice.me.linkCode}:reminder_cancel:${appointment.id}:${Date.parse(appointment.start)}`;
	for (const tap of [id, `${practice.me.linkCode}:constructor`, 'anything']) {
		assert.match((await other.tap({ id: tap })).text, /ya no está vigente[^]*No tienes citas/);
	}
	assert.deepEqual(await practice.appointments(), [appointment]);
});

test('a stranger is forgotten after a day', async () => {
	const stranger = world.patient();
	const isRemembered = async () =>
		Boolean(
			await world.core.db
				.selectFrom('persons')
				.select('id')
				.where('waId', '=', stranger.from)
				.executeTakeFirst(),
		);
	await stranger.say('hola');
	assert.equal(await isRemembered(), true);
	await world.advance(24 * HOUR);
	assert.equal(await isRemembered(), false);
});

test('a message that names the other professional does not continue the exchange', async () => {
	const { patient } = await patientOfTwo();
	assert.match((await patient.say('quiero cita el lunes con la psicóloga Torres')).text, WHICH);
	assert.match((await patient.say('la psicóloga')).text, /Ana Torres[^]*Lunes/);
});

test('once a practice has written, a number answers that practice and places no held text', async () => {
	const { ana, beto, patient } = await patientOfTwo();
	await world.advance(HOUR);
	assert.match((await patient.say('sigo con ataques de pánico')).text, WHICH);
	await patient.say(ana.linkText);
	assert.match((await patient.say('2')).text, /Ana Torres quedó agendada/);
	assert.doesNotMatch((await textsAt(beto)).join(), /pánico/);
});

test("writing to one practice neither lifts another's no-contact nor takes its answers", async () => {
	const { ana, beto, patient } = await patientOfTwo();
	const [{ id, patientId }] = await ana.conversations();
	const write = (text) => ana.api.request('POST', `/conversations/${id}/messages`, { text });
	await world.advance(25 * HOUR);
	await write('¿Cómo sigues?');
	await world.settle();
	assert.equal((await patient.act({ text: beto.linkText })).length, 2);
	assert.match((await patient.say('con mucha ansiedad')).text, WHICH);

	await ana.api.patch(`/patients/${patientId}`, { noContact: true });
	assert.equal((await write('Regresa')).status, 409);
});
