import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#server/clock';
import { slotsIn } from '#testing/harness';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, eventually, field, openTab, see } from './support/browser.js';
import { card, choice, joinedPatient, LONG_PATIENT } from './support/practice-day.js';

const world = withApp();

const CLINICAL = '¿qué medicina tomo para el dolor?';
const RED = 'rgb(215, 0, 21)';

const inboxTab = (page, name) => page.getByRole('tab', { name, exact: true });
const fillOf = (locator) =>
	locator.evaluate((element) => getComputedStyle(element).backgroundColor);
const copiesOf = (patient, text) =>
	patient.received().filter((message) => message.text.includes(text)).length;

async function openThread(name) {
	const practice = await world.practice();
	const patient = await joinedPatient(world, practice, name);
	const [{ id }] = await practice.conversations();
	const page = await world.open(practice, `/conversations/${id}`);
	await field(page, 'Mensaje').waitFor();
	return { practice, patient, page };
}

async function reply(page, text) {
	await field(page, 'Mensaje').fill(text);
	await button(page, 'Enviar').click();
}

test('acceptance check 2: without Pro the patient is told so, and the conversation is flagged', async () => {
	const practice = await world.practice({ pro: false });
	const page = await world.open(practice, '/inbox');
	await see(page, 'Sin conversaciones');
	await audit(page, 'inbox-empty');

	const patient = world.patient();
	const refusal =
		'El consultorio no está recibiendo citas por este medio; por favor contacta directamente';
	assert.ok((await patient.say(practice.linkText)).text.includes(refusal));
	await choice(page, 'Requieren atención').click();
	await card(page, `•••• ${patient.from.slice(-4)}`, 'Por revisar').click();
	await see(page, refusal);
	await audit(page, 'conversation-flagged');
});

test('acceptance check 6: a clinical question gets the fixed reply, a push and the red badge', async () => {
	const practice = await world.practice();
	const patient = await joinedPatient(world, practice, LONG_PATIENT);
	await joinedPatient(world, practice, 'Luis Pérez');
	const page = await world.open(practice, '/inbox');
	await card(page, 'Luis Pérez').waitFor();

	assert.match((await patient.say(CLINICAL)).text, /911/);
	const [{ id }] = await practice.conversations();
	assert.deepEqual(
		practice.pushes().map(({ data }) => data),
		[{ kind: 'handoff', conversationId: id }],
	);
	const badge = card(page, LONG_PATIENT).getByText('Tema clínico').locator('..');
	assert.equal(await fillOf(badge), RED);
	assert.equal(await fillOf(inboxTab(page, 'Por atender: 1, Mensajes').getByText('1')), RED);
	assert.match(
		await card(page, /Pérez|Hernández/)
			.first()
			.innerText(),
		/Hernández/,
	);
	await audit(page, 'inbox');

	await choice(page, 'Requieren atención').click();
	await card(page, 'Luis Pérez').waitFor({ state: 'detached' });
	await card(page, LONG_PATIENT).waitFor();
});

test('acceptance check 7: a reply reaches the patient, and "Marcar resuelto" brings the assistant back', async () => {
	const practice = await world.practice();
	const patient = await joinedPatient(world, practice, LONG_PATIENT);
	await patient.say('quiero hablar con el profesional');
	const page = await world.open(practice);
	await openTab(page, 'Mensajes');
	await card(page, 'Pidió hablar contigo').click();
	await field(page, 'Mensaje').waitFor();
	assert.deepEqual(await patient.act({ text: '¿sigues ahí?' }), []);
	await see(page, '¿sigues ahí?');

	const text = 'Aquí estoy. <b>Te llamo</b> en 5 minutos.';
	await reply(page, text);
	await see(page, /^Tú · .* · Entregado$/);
	await see(page, text);
	assert.equal(copiesOf(patient, text), 1);
	assert.equal(await field(page, 'Mensaje').inputValue(), '');
	await audit(page, 'conversation');

	await button(page, 'Marcar resuelto').click();
	await button(page, 'Marcar resuelto').waitFor({ state: 'detached' });
	assert.ok(slotsIn(await patient.say('quiero una cita el lunes')).length > 0);
	await button(page, 'Atrás').click();
	await inboxTab(page, 'Mensajes').waitFor();
	await choice(page, 'Requieren atención').click();
	await see(page, 'Todo al día');
});

test('"Pausar asistente" silences it for that patient until it is resumed', async () => {
	const { patient, page } = await openThread();
	await button(page, 'Pausar asistente').click();
	await see(page, 'Asistente en pausa');
	assert.deepEqual(await patient.act({ text: 'quiero una cita el lunes' }), []);
	await button(page, 'Reanudar asistente').click();
	await button(page, 'Pausar asistente').waitFor();
	assert.ok(slotsIn(await patient.say('quiero una cita el lunes')).length > 0);
});

test('a message that WhatsApp refused is marked, and Retry delivers it once', async () => {
	const { patient, page } = await openThread();
	await world.api.post('/sandbox/faults', {
		service: 'whatsapp',
		recipient: patient.from,
		count: 1,
		status: 400,
		code: 131026,
	});
	const text = `Entra aquí: https://meet.example/${'x'.repeat(90)}`;
	await reply(page, text);
	await see(page, 'No se entregó');
	assert.equal(copiesOf(patient, text), 0);
	await audit(page, 'conversation-failed');
	await button(page, 'Reintentar').click();
	await see(page, /^Tú · .* · Entregado$/);
	assert.equal(copiesOf(patient, text), 1);
});

test('a reply whose answer was lost stays in the box, and sending it again delivers it once', async () => {
	const { patient, page } = await openThread();
	let lost = false;
	await page.route('**/messages', async (route) => {
		if (lost || route.request().method() !== 'POST') return route.continue();
		lost = true;
		await route.fetch();
		return route.abort();
	});
	await reply(page, 'Nos vemos el lunes');
	await see(page, 'No se confirmó el envío');
	assert.equal(await field(page, 'Mensaje').inputValue(), 'Nos vemos el lunes');
	await audit(page, 'conversation-unsent');
	await button(page, 'Enviar').click();
	await eventually(async () => assert.equal(await field(page, 'Mensaje').inputValue(), ''));
	await world.settle();
	assert.equal(copiesOf(patient, 'Nos vemos el lunes'), 1);
});

test('a long thread loads its earlier pages as it is scrolled', async () => {
	const practice = await world.practice();
	await joinedPatient(world, practice);
	const [{ id }] = await practice.conversations();
	const messages = Array.from({ length: 130 }, (_, index) => ({
		id: crypto.randomUUID(),
		conversationId: id,
		sender: 'patient',
		text: `Mensaje ${index}`,
		createdAt: new Date(world.clock.now()),
	}));
	await world.core.db.insertInto('messages').values(messages).execute();
	const page = await world.open(practice, `/conversations/${id}`);
	await see(page, 'Mensaje 129');
	const first = page.getByText(practice.me.linkCode).first();
	assert.equal(await first.count(), 0);
	await eventually(async () => {
		await page
			.getByLabel('Mensajes de la conversación')
			.evaluate((list) => (list.scrollTop = list.scrollHeight));
		assert.equal(await first.count(), 1);
	});
});

test('past 24 hours the box says so, and the reply waits until the patient answers', async () => {
	const { patient, page } = await openThread();
	await see(page, 'WhatsApp te deja responder hasta mañana');
	await world.advance(25 * HOUR);
	await page.reload();
	await see(page, 'Pasaron más de 24 horas');
	await reply(page, 'Trae tus estudios');
	await see(page, 'En espera de que conteste');
	await world.settle();
	assert.equal(copiesOf(patient, 'Trae tus estudios'), 0);
	await audit(page, 'conversation-held');
	await patient.act({ tap: patient.option('Ver mensaje').id });
	await see(page, /^Tú · .* · Entregado$/);
	assert.equal(copiesOf(patient, 'Trae tus estudios'), 1);
});
