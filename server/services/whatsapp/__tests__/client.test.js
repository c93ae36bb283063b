import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { DAY } from '#server/clock';
import { PHONE_NUMBER_ID, startServiceRig } from '#testing/service-rig';
import { reactionTo } from '../errors.js';
import { TEMPLATES, templateText } from '../templates.js';

const PHONE = '5215512345678';

async function openChat(t, from = PHONE) {
	const rig = await startServiceRig(t);
	const meta = rig.standIns.whatsapp;
	await meta.inbound({ from, text: 'Hola' });
	const to = from === PHONE ? { waId: PHONE, userId: null } : { waId: null, userId: from };
	return {
		...rig,
		meta,
		send: (content, client = rig.whatsapp) =>
			client.send({ phoneNumberId: PHONE_NUMBER_ID, to, content, callbackData: 'row-1' }),
		last: () => meta.sentTo(from).at(-1),
		statuses: () => meta.idle().then(() => rig.receiver.items('statuses')),
	};
}

const optionsTitled = (...titles) => titles.map((title, at) => ({ id: `option-${at}`, title }));

test('a text reaches the patient, and its statuses bring our own reference back', async (t) => {
	const { send, last, statuses } = await openChat(t);
	const { outcome, id } = await send({ text: '¿Mañana? 😀' });
	assert.equal(outcome, 'accepted');
	assert.equal(last().text, '¿Mañana? 😀');
	assert.deepEqual(
		(await statuses()).map((status) => [status.id, status.status, status.callbackData]),
		[
			[id, 'sent', 'row-1'],
			[id, 'delivered', 'row-1'],
		],
	);
});

test('up to three options are buttons, and more are a list', async (t) => {
	const { send, last } = await openChat(t);
	await send({ text: 'Elige', options: optionsTitled('A', 'B', 'C') });
	assert.equal(last().listLabel, undefined);
	await send({ text: 'Elige', options: optionsTitled('A', 'B', 'C', 'D') });
	assert.equal(last().listLabel, 'Ver opciones');
	assert.deepEqual(last().options, optionsTitled('A', 'B', 'C', 'D'));
});

test('a long row title is cut, and stays whole in its description', async (t) => {
	const { send, last } = await openChat(t);
	const title = 'miércoles 30 de septiembre';
	await send({ text: 'Elige', options: optionsTitled(title), listLabel: 'Ver días' });
	assert.deepEqual(last().options, [
		{ id: 'option-0', title: 'miércoles 30 de septiem…', description: title },
	]);
});

test('titles that become equal when cut stay distinct, and no emoji is split', async (t) => {
	const { send, last } = await openChat(t);
	const names = ['Consultorio de Psicología Ana', 'Consultorio de Psicología Eva'];
	await send({ text: 'Elige', options: optionsTitled(...names, 'Consulta familiar 👨‍👩‍👧') });
	assert.deepEqual(
		last().options.map(({ title }) => title),
		['Consultorio de Psic…', 'Consultorio de P… 2', 'Consulta familiar…'],
	);
});

test('no wording of a menu or a template gets the message refused', async (t) => {
	const { send, meta } = await openChat(t);
	meta.setRateLimits(false);
	const unit = fc.constantFrom('a', 'ñ', ' ', '     ', '\n', '\t', '👩🏽‍⚕️', '{{1}}', '$&');
	const words = (maxLength) => fc.string({ unit, maxLength, size: 'max' });
	const label = (maxLength) => words(maxLength).map((text) => `x${text}`);
	const content = fc.oneof(
		fc.record({
			text: label(1500),
			options: fc.array(label(30), { maxLength: 12 }).map((titles) => optionsTitled(...titles)),
			listLabel: fc.option(label(30)),
		}),
		fc.record({
			template: fc.constantFrom(...Object.keys(TEMPLATES)),
			values: fc.record({ practice: words(200), when: words(100), place: words(900) }),
		}),
	);
	await fc.assert(
		fc.asyncProperty(content, async (one) => (await send(one)).outcome === 'accepted'),
		{ seed: 7, numRuns: 200 },
	);
});

test('a template reads as we log it, even with a two-line address', async (t) => {
	const { send, last, meta, receiver, clock } = await openChat(t);
	clock.at += 3 * DAY;
	const values = { practice: 'Dra. Ruiz', when: 'lunes 11', place: 'Reforma 10\n\tPiso      2' };
	const { id } = await send({ template: 'reminder', values, payloads: ['yes', 'move', 'no'] });
	assert.equal(last().text, templateText('reminder', values));
	assert.match(last().text, /Reforma 10 Piso 2/);

	await meta.inbound({ from: PHONE, tap: 'no' });
	const { kind, text, tapId, quotedId } = receiver.items('messages').at(-1);
	assert.deepEqual([kind, text, tapId, quotedId], ['tap', 'Cancelar', 'no', id]);
});

test('free text after the window is accepted, and fails later as a closed window', async (t) => {
	const { send, last, statuses, clock } = await openChat(t);
	clock.at += DAY;
	assert.equal((await send({ text: 'Hola' })).outcome, 'accepted');
	const [{ status, errorCode }] = await statuses();
	assert.deepEqual([status, reactionTo(errorCode).reaction], ['failed', 'use_template']);
	assert.equal(last(), undefined);
});

test('a failure can arrive by webhook inside the window too', async (t) => {
	const { send, meta, statuses } = await openChat(t);
	meta.failNext({ match: 'send', recipient: '+52 55 1234 5678', viaWebhook: true, code: 131047 });
	assert.equal((await send({ text: 'Hola' })).outcome, 'accepted');
	assert.equal((await statuses())[0].errorCode, 131047);
});

test('a patient with no phone number is answered at their user id', async (t) => {
	const { send, last, receiver } = await openChat(t, 'MX.123abc');
	assert.deepEqual(receiver.items('messages')[0].sender, { waId: null, userId: 'MX.123abc' });
	await send({ text: 'Hola' });
	assert.equal(last().text, 'Hola');
});

test('a test number that refuses the 521 form is tried with 52', async (t) => {
	const { send, meta, statuses } = await openChat(t);
	meta.failNext({ match: 'send', code: 131030 });
	assert.equal((await send({ text: 'Hola' })).outcome, 'accepted');
	assert.equal(meta.sentTo(PHONE).length, 1);
	assert.equal((await statuses()).length, 2);
});

test('a send is refused only when it is known not to have gone', async (t) => {
	const { send, meta, whatsappWith } = await openChat(t);
	const after = (fault, client) => {
		meta.failNext({ match: 'send', ...fault });
		return send({ text: 'Hola' }, client);
	};
	assert.deepEqual(await after({ code: 131000 }), { outcome: 'refused', code: 131000 });
	assert.deepEqual(await after({ code: 0 }), { outcome: 'refused', code: 0 });
	assert.deepEqual(await after({ status: 429 }), { outcome: 'refused', code: null });
	assert.deepEqual(await after({ status: 502 }), { outcome: 'unknown' });
	assert.deepEqual(await after({ mode: 'reset' }), { outcome: 'unknown' });
	const impatient = whatsappWith({ timeoutMs: 100 });
	assert.deepEqual(await after({ mode: 'stall' }, impatient), { outcome: 'unknown' });
});

test('a refused connection is a send that may be repeated', async (t) => {
	const { whatsapp, standIns } = await startServiceRig(t);
	await standIns.close();
	const message = {
		phoneNumberId: PHONE_NUMBER_ID,
		to: { waId: PHONE },
		content: { text: 'Hola' },
	};
	assert.deepEqual(await whatsapp.send(message), { outcome: 'refused', code: null });
});

test('a dead token pauses sending, and appears in no error', async (t) => {
	const { send, whatsappWith } = await openChat(t);
	const client = whatsappWith({ token: 'expired-secret' });
	const { code } = await send({ text: 'Hola' }, client);
	assert.deepEqual(reactionTo(code), { reaction: 'pause_all', tellOperator: true });
	const error = await client.describeNumber(PHONE_NUMBER_ID).catch((thrown) => thrown);
	assert.equal(error.code, 190);
	assert.doesNotMatch(inspect(error), /expired-secret/);
});

test('the 46th message in a burst slows that person alone, for six seconds', async (t) => {
	const { send, clock } = await openChat(t);
	for (let sent = 0; sent < 45; sent++) await send({ text: 'Hola' });
	assert.equal(reactionTo((await send({ text: 'Hola' })).code).reaction, 'slow_person');
	clock.at += 6000;
	assert.equal((await send({ text: 'Hola' })).outcome, 'accepted');
});

test('an undeliverable message fails alone, and a template fault alerts the operator', () => {
	assert.deepEqual(reactionTo(131026), { reaction: 'fail', tellOperator: false });
	assert.deepEqual(reactionTo(132001), { reaction: 'fail', tellOperator: true });
	assert.deepEqual(
		[null, 0, 250, 130429].map((code) => reactionTo(code).reaction),
		['retry', 'pause_all', 'pause_all', 'slow_all'],
	);
});

test("our templates pass Meta's rules, and submitting again adds nothing", async (t) => {
	const { send, whatsapp, meta } = await openChat(t);
	const names = Object.values(TEMPLATES).map(({ name }) => name);
	const submitted = async () =>
		(await whatsapp.submitTemplates()).filter((one) => one.submitted).map(({ name }) => name);
	meta.forgetTemplates();
	assert.equal((await send({ template: 'cancelled', values: {} })).code, 132001);
	assert.deepEqual(await submitted(), names);
	assert.deepEqual(await submitted(), []);
	assert.equal((await whatsapp.listTemplates()).length, names.length);
	assert.equal((await whatsapp.describeNumber(PHONE_NUMBER_ID)).qualityRating, 'GREEN');
});
