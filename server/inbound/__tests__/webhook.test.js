import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR } from '#server/clock';
import { startSandbox } from '#testing/harness';

const world = await startSandbox();
const { whatsapp } = world.standIns;
after(world.close);

const WEBHOOK = `${world.url}/webhooks/whatsapp`;
const sign = (body) =>
	`sha256=${createHmac('sha256', world.core.settings.whatsappAppSecret).update(body).digest('hex')}`;
const post = (body, signature = sign(body)) =>
	fetch(WEBHOOK, {
		method: 'POST',
		body,
		headers: { 'content-type': 'application/json', 'x-hub-signature-256': signature },
	});
const deliver = (body) => world.api.post('/sandbox/whatsapp/webhook', body);
const valueOf = (body) => body.entry[0].changes[0].value;

function bodyWith(from, changes) {
	const body = whatsapp.inboundBody({ from, text: '' });
	Object.assign(valueOf(body).messages[0], { text: undefined }, changes);
	return body;
}

async function messagesAt(practice) {
	const [{ id }] = await practice.conversations();
	const { items } = await practice.api.get(`/conversations/${id}/messages`);
	return items.filter(({ sender }) => sender === 'patient');
}

test('the handshake echoes the challenge only for our token', async () => {
	const shake = (token) =>
		fetch(`${WEBHOOK}?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=1158`);
	assert.equal(await (await shake('sandbox')).text(), '1158');
	assert.equal((await shake('other')).status, 403);
});

test('a forged, malformed or oversized webhook is refused', async () => {
	const practice = await world.practice();
	const body = JSON.stringify(
		whatsapp.inboundBody({ from: '5215500000999', text: practice.linkText }),
	);
	const answers = [
		await post(body, sign('other')),
		await post(body, ''),
		await post('{"entry'),
		await post('[]'),
		await post(`"${'x'.repeat(4.1 * 2 ** 20)}"`),
	];
	assert.deepEqual(
		answers.map(({ status }) => status),
		[401, 401, 400, 400, 413],
	);
	await world.settle();
	assert.deepEqual(await practice.conversations(), []);
});

test('accents, emoji, NUL, broken Unicode and overlong text are stored as text', async () => {
	const { practice, patient } = await world.patientOf();
	for (const text of ['¿señor@/ 😀', 'a\0b \ud83d', `${'x'.repeat(4095)}😀😀`])
		await patient.act({ text });
	const texts = (await messagesAt(practice)).slice(-3).map(({ text }) => text);
	assert.deepEqual(texts, ['¿señor@/ 😀', 'ab \ufffd', `${'x'.repeat(4095)}\ufffd`]);
});

test('a webhook delivered twice books once and replies once', async () => {
	const { practice, patient } = await world.patientOf();
	const body = whatsapp.inboundBody({ from: patient.from, tap: patient.option(/9:00/).id });
	await Promise.all([deliver(body), deliver(body)]);
	await deliver(body);
	assert.deepEqual([patient.received().length, (await practice.events()).length], [4, 1]);
});

test('every item of a batch is taken, whatever lies between them', async () => {
	const practice = await world.practice();
	const patients = Array.from({ length: 5 }, () => world.patient());
	const bodies = patients.map(({ from }) =>
		whatsapp.inboundBody({ from, text: practice.linkText }),
	);
	valueOf(bodies[0]).messages.unshift(null, { id: 'wamid.no-sender', type: 'text' });
	valueOf(bodies[4]).metadata = { phone_number_id: '999' };
	await deliver({
		...bodies[0],
		entry: [7, { changes: [{ field: 'new_thing' }] }, ...bodies.flatMap(({ entry }) => entry)],
	});
	assert.deepEqual(
		patients.map((patient) => patient.received().length),
		[1, 1, 1, 1, 0],
	);
});

test('messages that arrive together are read in the order written', async () => {
	const { practice, patient } = await world.patientOf();
	const [first, second] = ['hola', 'gracias'].map((text, index) =>
		whatsapp.inboundBody({
			from: patient.from,
			text,
			sentAt: world.clock.now() - (2 - index) * 2000,
		}),
	);
	await deliver({ ...first, entry: [...second.entry, ...first.entry] });
	assert.deepEqual(
		(await messagesAt(practice)).slice(-2).map(({ text }) => text),
		['hola', 'gracias'],
	);
});

test('each kind of message is recorded as such, and a reaction gets no reply', async () => {
	const { practice, patient } = await world.patientOf();
	await deliver(bodyWith(patient.from, { type: 'reaction', reaction: { emoji: '👍' } }));
	assert.equal(patient.received().length, 3);
	await deliver(
		bodyWith(patient.from, { type: 'location', location: { latitude: 19, longitude: -99 } }),
	);
	await deliver(bodyWith(patient.from, { type: 'interactive' }));
	await patient.act({ media: 'image', text: 'mi receta' });
	assert.deepEqual(
		(await messagesAt(practice)).slice(-4).map(({ text }) => text),
		['Reacción: 👍', 'Ubicación', 'Mensaje que no se puede mostrar', 'Imagen: mi receta'],
	);
});

test('reminders follow a patient to a new number', async () => {
	const { practice, patient } = await world.patientOf();
	const { start } = await patient.book(practice);
	const system = { type: 'user_changed_number', wa_id: '5215599990000' };
	await deliver(bodyWith(patient.from, { type: 'system', system }));
	await world.moveClockTo(Date.parse(start) - 24 * HOUR);
	assert.equal((await practice.patients())[0].waPhone, '+525599990000');
	assert.match(whatsapp.sentTo(system.wa_id).at(-1).text, /Te recordamos/);
});

test("a template's button works with only its label, and no context", async () => {
	const { practice, patient } = await world.patientOf();
	const { start } = await patient.book(practice, 'el viernes');
	await world.moveClockTo(Date.parse(start) - 24 * HOUR);
	await deliver(
		bodyWith(patient.from, { type: 'button', button: { payload: 'Confirmar', text: 'Confirmar' } }),
	);
	assert.equal((await practice.appointments())[0].status, 'confirmed');
});

test('someone who wrote under a username and from their phone becomes one patient', async () => {
	const practice = await world.practice();
	const [hidden, byPhone] = [world.patient('MX.abc123'), world.patient()];
	await hidden.join(practice);
	const appointment = await hidden.book(practice, 'el martes');
	await byPhone.say(practice.linkText);
	await deliver(
		bodyWith(byPhone.from, {
			from_user_id: hidden.from,
			type: 'text',
			text: { body: 'cuándo es mi cita' },
		}),
	);
	const [patient, ...others] = await practice.patients();
	assert.deepEqual([patient.id, others], [appointment.patientId, []]);
	assert.match(byPhone.received().at(-1).text, /Tu cita es el martes/);
});
