import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '#server/clock';
import { slotsIn, startSandbox } from '#testing/harness';

const world = await startSandbox();
after(world.close);

const conversationOf = async (practice) => (await practice.conversations())[0];
const kindsPushed = (practice) => practice.pushes().map(({ data }) => data.kind);

test('acceptance checks 6 and 7: a clinical question is handed over, answered and resolved', async () => {
	const { practice, patient } = await world.patientOf();
	assert.match((await patient.say('¿qué medicina tomo para el dolor?')).text, /te responderá.*911/);
	const { id, handoffOpen, handoffReason, needsAttention } = await conversationOf(practice);
	assert.deepEqual([handoffOpen, handoffReason, needsAttention], [true, 'clinical', true]);
	assert.deepEqual(await patient.act({ text: 'quiero una cita' }), []);
	assert.deepEqual(kindsPushed(practice), ['handoff', 'message']);
	assert.doesNotMatch(JSON.stringify(practice.pushes()), /Luis|medicina/);

	const reply = { text: 'Te llamo en un momento.', clientId: randomUUID() };
	const path = `/conversations/${id}/messages`;
	const copies = await Promise.all([
		practice.api.post(path, reply),
		practice.api.post(path, reply),
	]);
	assert.equal(copies[0].id, copies[1].id);
	await practice.api.post(`/conversations/${id}/resolve`);
	await world.settle();
	assert.equal(patient.received().filter(({ text }) => text.endsWith(reply.text)).length, 1);
	assert.equal(slotsIn(await patient.say('quiero una cita')).length, 5);

	const { items } = await practice.api.get(path);
	assert.deepEqual(
		items.slice(-4).map(({ sender }) => sender),
		['patient', 'professional', 'patient', 'assistant'],
	);
});

test('each of the four reasons is recorded', async () => {
	const cases = {
		clinical: ['me salió un sarpullido'],
		requested: ['hablar con el profesional'],
		complaint: ['muy mal servicio, quiero poner una queja'],
		unclear: ['zzxq', 'kkwj'],
	};
	for (const [reason, texts] of Object.entries(cases)) {
		const { practice, patient } = await world.patientOf();
		for (const text of texts) await patient.say(text);
		assert.equal((await conversationOf(practice)).handoffReason, reason);
	}
});

const pause = async (practice, assistantPaused) =>
	practice.api.patch(`/patients/${(await practice.patients())[0].id}`, { assistantPaused });

const STATES = {
	'before consent': (practice, patient) => patient.say(practice.linkText),
	'before the name': (practice, patient) =>
		patient.say(practice.linkText).then(() => patient.tap('Acepto')),
	'choosing a slot': (practice, patient) => patient.join(practice),
	async 'confirming a cancellation'(practice, patient) {
		await patient.join(practice);
		await patient.book(practice);
		await patient.say('cancela mi cita');
	},
	unpaid: (practice, patient) => patient.say(practice.linkText),
};

const SILENT_STATES = {
	paused: (practice, patient) => patient.join(practice).then(() => pause(practice, true)),
	'in a handoff': (practice, patient) =>
		patient.join(practice).then(() => patient.say('cuánto cobra?')),
};

async function reach(state, enter) {
	const practice = await world.practice({ pro: state !== 'unpaid' && 'yearly' });
	const patient = world.patient();
	await enter(practice, patient);
	return { practice, patient };
}

for (const [state, enter] of Object.entries({ ...STATES, ...SILENT_STATES })) {
	test(`an emergency is answered and pushed: ${state}`, async () => {
		const { practice, patient } = await reach(state, enter);
		assert.match((await patient.say('me tomé todas las pastillas')).text, /911[^]*800 911 2000/);
		assert.equal((await conversationOf(practice)).handoffReason, 'clinical');
		assert.equal(kindsPushed(practice).at(-1), 'emergency');
	});
}

for (const [state, enter] of Object.entries(STATES)) {
	test(`a person can be asked for: ${state}`, async () => {
		const { practice, patient } = await reach(state, enter);
		await patient.say('Hablar con el profesional');
		assert.equal((await conversationOf(practice)).handoffReason, 'requested');
	});
}

test('a pause outlasts resolving, and ends on its own switch', async () => {
	const { practice, patient } = await world.patientOf();
	await pause(practice, true);
	await practice.api.post(`/conversations/${(await conversationOf(practice)).id}/resolve`);
	assert.deepEqual(await patient.act({ text: 'quiero cita' }), []);
	await pause(practice, false);
	assert.equal(slotsIn(await patient.say('quiero cita')).length, 5);
});

test('BAJA takes effect during a handoff, and beside a symptom', async () => {
	const silent = await reach('in a handoff', SILENT_STATES['in a handoff']);
	assert.match((await silent.patient.say('BAJA')).text, /no te enviaremos/);
	assert.equal((await silent.practice.patients())[0].noContact, true);

	const { practice, patient } = await world.patientOf();
	assert.match(
		(await patient.say('tengo fiebre, y ya no me manden mensajes')).text,
		/911[^]*no te enviaremos/,
	);
	assert.equal((await practice.patients())[0].noContact, true);
	assert.equal((await conversationOf(practice)).handoffReason, 'clinical');
});

test('an opt-out and a request about data in one message both take effect', async () => {
	const { practice, patient } = await world.patientOf();
	await patient.say('ya no me manden mensajes y borren mis datos');
	const { noContact, handoffReason } = await conversationOf(practice);
	assert.deepEqual([noContact, handoffReason], [true, 'requested']);
});

test('thanks, emoji and reactions never escalate', async () => {
	const { practice, patient } = await world.patientOf();
	for (const text of ['gracias', '🙏', '👍👍', 'ok', '??', '...', 'muchas gracias'])
		await patient.act({ text });
	assert.equal((await conversationOf(practice)).needsAttention, false);
});

test('before consent no name is kept; consent keeps its proof', async () => {
	const practice = await world.practice();
	const patient = world.patient();
	await patient.say(`${practice.linkText} me llamo Teresa Quiroga`);
	const [{ id, name, consentAt }] = await practice.patients();
	assert.deepEqual([name, consentAt], [null, null]);
	const { dialogue } = await world.core.db
		.selectFrom('conversations')
		.select('dialogue')
		.where('patientId', '=', id)
		.executeTakeFirst();
	assert.doesNotMatch(JSON.stringify(dialogue), /Teresa/);

	await patient.say('Sí, acepto');
	const exported = (await practice.api.get(`/patients/${id}/export`)).patient;
	assert.equal(exported.name, 'Teresa Quiroga');
	assert.equal(exported.consentProof.acceptedWith.text, 'Sí, acepto');
	assert.match(exported.consentProof.noticeVersion, /^\d{4}-/);
});

test('the longest greeting, name and address leave the notice whole, with its buttons', async () => {
	const profile = {
		displayName: 'N'.repeat(80),
		address: 'D'.repeat(200),
		greeting: 'G'.repeat(300),
	};
	const { linkText } = await world.practice({ profile });
	const [facts, reply] = await world
		.patient()
		.act({ text: `${linkText} dónde está y qué horario tiene?` });
	assert.match(facts.text, /Horario de atención/);
	assert.match(reply.text, /\/aviso\/\w{8}\n\n¿Aceptas\?$/);
	assert.equal(reply.options[0].title, 'Acepto');
});

test('a thread without consent is purged after 30 days', async () => {
	const { practice } = await world.patientOf();
	await world.patient().say(practice.linkText);
	await world.advance(29 * DAY);
	assert.equal((await practice.patients()).length, 2);
	await world.advance(2 * DAY);
	assert.deepEqual(
		(await practice.patients()).map(({ name }) => name),
		['Luis Pérez'],
	);
});
