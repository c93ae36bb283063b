import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SECRETS, startServiceRig } from '#testing/service-rig';
import { phoneKey } from '../phone.js';
import { isSignedByMeta } from '../signature.js';
import { readWebhook } from '../webhook-items.js';

const PHONE = '5215512345678';

const change = (value) => ({
	field: 'messages',
	value: { metadata: { phone_number_id: '77' }, ...value },
});
const bodyOf = (...changes) => ({ object: 'whatsapp_business_account', entry: [{ changes }] });
const message = (fields) => ({ id: 'wamid.1', from: PHONE, timestamp: '1799250000', ...fields });
const text = (body, fields) => message({ type: 'text', text: { body }, ...fields });
const read = (...messages) => readWebhook(bodyOf(change({ messages })));

test('the signature holds for the bytes received, and for no other spelling of them', async (t) => {
	const { standIns, receiver } = await startServiceRig(t);
	await standIns.whatsapp.inbound({ from: PHONE, text: '¿Mañana 11/01? ana@correo.mx 😀' });
	const [{ raw, signature }] = receiver.requests;
	const secret = SECRETS.whatsappAppSecret;
	assert.ok(raw.includes(String.raw`\u00bfMa\u00f1ana 11\/01? ana@correo.mx \ud83d\ude00`));
	assert.equal(isSignedByMeta(raw, signature, secret), true);
	assert.equal(isSignedByMeta(JSON.stringify(JSON.parse(raw)), signature, secret), false);
	assert.equal(isSignedByMeta(raw, signature, 'another secret'), false);
	for (const header of [undefined, '', 'sha256=', 'sha256=zz', signature.slice(7)]) {
		assert.equal(isSignedByMeta(raw, header, secret), false);
	}
});

test('every item of a batch is read, and bad ones are only counted', () => {
	const statuses = [{ id: 'wamid.9', status: 'played' }, { status: 'sent' }];
	const body = bodyOf(change({ messages: [text('uno'), null, text('dos')], statuses }), null);
	body.entry.push(7, { changes: [change({ messages: [text('x', { from: '' }), text('tres')] })] });
	const found = readWebhook(body);
	assert.deepEqual(
		found.messages.map((one) => one.text),
		['uno', 'dos', 'tres'],
	);
	assert.deepEqual(found.statuses, [
		{ phoneNumberId: '77', id: 'wamid.9', status: 'read', callbackData: null, errorCode: null },
	]);
	assert.equal(found.skipped, 3);
});

test('each kind of message gives its words, and a tap its id', () => {
	const listReply = { type: 'list_reply', list_reply: { id: 'slot', title: 'lun 11, 9:00' } };
	const edited = { message: { type: 'text', text: { body: 'mejor el martes' } } };
	const cases = [
		[{ type: 'interactive', interactive: listReply }, ['tap', 'lun 11, 9:00', 'slot']],
		[
			{ type: 'button', button: { payload: 'yes', text: 'Confirmar' } },
			['tap', 'Confirmar', 'yes'],
		],
		[{ type: 'button', button: { text: 'Confirmar' } }, ['tap', 'Confirmar', 'Confirmar']],
		[{ type: 'interactive' }, ['unsupported', '', null]],
		[{ type: 'image', image: { caption: 'mira' } }, ['image', 'mira', null]],
		[{ type: 'audio', audio: { voice: true } }, ['audio', '', null]],
		[{ type: 'reaction', reaction: {} }, ['reaction', '', null]],
		[{ type: 'edit', edit: edited }, ['edit', 'mejor el martes', null]],
		[{ type: 'location', location: { name: 'Casa' } }, ['location', '', null]],
		[{ type: 'order' }, ['unsupported', '', null]],
	];
	for (const [fields, expected] of cases) {
		const [found] = read(message(fields)).messages;
		assert.deepEqual([found.kind, found.text, found.tapId], expected);
	}
});

test('a sender takes the user id of their own contact, never of another', () => {
	const contacts = [{ wa_id: PHONE, user_id: 'MX.1' }, { user_id: 'MX.2' }];
	const messages = [text('a'), text('b', { from: '525599999999' }), text('c', { from: undefined })];
	assert.deepEqual(
		readWebhook(bodyOf(change({ contacts, messages }))).messages.map(({ sender }) => sender),
		[
			{ waId: PHONE, userId: 'MX.1' },
			{ waId: '525599999999', userId: null },
		],
	);
});

test('both Mexican forms of a mobile are one key, and other numbers are left alone', () => {
	assert.deepEqual([PHONE, '525512345678', '521234567890', '15551234567'].map(phoneKey), [
		'+525512345678',
		'+525512345678',
		'+521234567890',
		'+15551234567',
	]);
});

test('a changed number or user id is no message', () => {
	const system = { type: 'user_changed_user_id', user_id: 'MX.2', previous_user_id: 'MX.1' };
	const found = read(message({ type: 'system', system, from: undefined }));
	assert.deepEqual(found.messages, []);
	const [{ previous, current }] = found.identityChanges;
	assert.deepEqual([previous.userId, current.userId], ['MX.1', 'MX.2']);
});

test('a paused template is an account event', () => {
	const value = { event: 'PAUSED', message_template_name: 'cita_recordatorio' };
	const field = 'message_template_status_update';
	assert.deepEqual(readWebhook(bodyOf({ field, value }, { field: 'calls' })).accountEvents, [
		{ field, event: 'PAUSED', templateName: 'cita_recordatorio' },
	]);
});

test('text is cut to the limit and left fit to store', () => {
	const [cut, cleaned] = read(text(`${'a'.repeat(4095)}😀`), text('a\0b\ud800')).messages;
	assert.equal(cut.text, `${'a'.repeat(4095)}\uFFFD`);
	assert.equal(cleaned.text, 'ab\uFFFD');
});

test('what is not a webhook is told apart from an empty one', () => {
	for (const body of [null, 'x', [], {}, { object: 'page', entry: [] }]) {
		assert.equal(readWebhook(body), null);
	}
	assert.equal(readWebhook(bodyOf()).skipped, 0);
});

const pathsIn = (value) =>
	Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, child]) => [
		[key],
		...pathsIn(child).map((path) => [key, ...path]),
	]);

test('no damage to a body makes the reader throw, or lets unstorable text through', () => {
	const whole = bodyOf(
		change({
			contacts: [{ wa_id: PHONE, user_id: 'MX.1' }],
			messages: [
				text('hola', { context: { id: 'wamid.0' }, from_user_id: 'MX.1' }),
				message({ type: 'button', button: { payload: 'p', text: 't' } }),
				message({ type: 'interactive', interactive: { button_reply: { id: 'i', title: 't' } } }),
				message({ type: 'edit', edit: { message: { type: 'image', image: { caption: 'c' } } } }),
				message({ type: 'system', system: { wa_id: '525500000000', previous_user_id: 'MX.1' } }),
			],
			statuses: [
				{ id: 'w', status: 'failed', errors: [{ code: 1 }], biz_opaque_callback_data: '1' },
			],
		}),
		{ field: 'account_update', value: { event: 'DISABLED_UPDATE' } },
	);
	const awkward = ['\0', '\udc00', 'x'.repeat(5000), '__proto__', { toString: 1 }, { length: {} }];
	const junk = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(...awkward, undefined));
	const damage = fc.array(fc.tuple(fc.constantFrom(...pathsIn(whole)), junk), { maxLength: 6 });

	const property = fc.property(damage, (edits) => {
		const body = structuredClone(whole);
		for (const [path, value] of edits.toSorted(([a], [b]) => b.length - a.length)) {
			path.slice(0, -1).reduce((parent, key) => parent[key], body)[path.at(-1)] = value;
		}
		JSON.stringify(readWebhook(body), (_key, value) => {
			if (typeof value === 'number') assert.ok(Number.isSafeInteger(value));
			if (typeof value === 'string') assert.match(value, /^[^\0\p{Surrogate}]{0,4096}$/u);
			return value;
		});
	});
	fc.assert(property, { seed: 11, numRuns: 5000 });
});
