import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callService } from '#server/services/http';
import { PHONE_NUMBER_ID, SECRETS, startServiceRig } from '#testing/service-rig';

const PHONE = '5215512345678';
const timeoutMs = 20_000;

const text = (body) => ({ type: 'text', text: { body } });
const menu = (type, action) => ({
	type: 'interactive',
	interactive: { type, body: { text: 'Elige' }, action },
});
const options = (titles) => [...titles].map((title, at) => ({ id: `id-${at}`, title }));
const buttons = (titles) =>
	menu('button', { buttons: options(titles).map((reply) => ({ type: 'reply', reply })) });
const list = (titles) => menu('list', { button: 'Ver', sections: [{ rows: options(titles) }] });
const template = (values, name = 'mensaje_pendiente', code = 'es_MX') => ({
	type: 'template',
	template: {
		name,
		language: { code },
		components: [
			{ type: 'body', parameters: values.map((value) => ({ type: 'text', text: value })) },
		],
	},
});

async function openMeta(t) {
	const rig = await startServiceRig(t);
	const meta = rig.standIns.whatsapp;
	await meta.inbound({ from: PHONE, text: 'Hola' });
	const post = (message) =>
		callService(`${meta.url}/v26.0/${PHONE_NUMBER_ID}/messages`, {
			method: 'POST',
			bearer: SECRETS.whatsappToken,
			json: { messaging_product: 'whatsapp', to: `+${PHONE}`, ...message },
			timeoutMs,
		});
	return { ...rig, meta, post };
}

test('WhatsApp takes a message at each limit, and refuses one past it', async (t) => {
	const { post } = await openMeta(t);
	const cases = [
		[text('x'.repeat(4096)), text('x'.repeat(4097)), 100],
		[buttons(['x'.repeat(20)]), buttons(['x'.repeat(21)]), 131009],
		[buttons('abc'), buttons('abcd'), 131009],
		[buttons('ab'), buttons('aa'), 131009],
		[list(['x'.repeat(24)]), list(['x'.repeat(25)]), 131009],
		[list('abcdefghij'), list('abcdefghijk'), 131009],
		[template(['a    b']), template(['a     b']), 132018],
		[template(['a b']), template(['a\nb']), 132018],
		[template(['a']), template(['']), 131008],
		[template(['a']), template(['a', 'b']), 132000],
		[template(['a']), template(['x'.repeat(1000)]), 132005],
		[template(['a']), template(['a'], 'otra'), 132001],
		[template(['a']), template(['a'], 'mensaje_pendiente', 'es'), 132001],
	];
	for (const [allowed, refused, code] of cases) {
		assert.equal((await post(allowed)).status, 200);
		const { status, data } = await post(refused);
		assert.deepEqual([status, data.error?.code], [400, code]);
	}
});

test('a user id placed in `to` gets a 200 and is never heard of again', async (t) => {
	const { post, meta, receiver } = await openMeta(t);
	await meta.inbound({ from: 'MX.123456789', text: 'Hola' });
	assert.equal((await post({ ...text('Hola'), to: 'MX.123456789' })).status, 200);
	await meta.idle();
	assert.deepEqual([meta.sentTo('MX.123456789'), receiver.items('statuses')], [[], []]);
});

test('one person has one chat and one window, under either phone form or their user id', async (t) => {
	const { post, meta, receiver } = await openMeta(t);
	const { userId } = receiver.items('messages')[0].sender;
	await post({ ...text('uno'), to: '+525512345678' });
	await post({ ...text('dos'), to: undefined, recipient: userId });
	for (const person of [PHONE, '525512345678', userId]) {
		assert.deepEqual(
			meta.sentTo(person).map((message) => message.text),
			['uno', 'dos'],
		);
	}
});

test('the number carries 80 messages a second, inbound ones included', async (t) => {
	const { post, clock } = await openMeta(t);
	const sendTo = (serial) => post({ ...template(['a']), to: `+52550000${1000 + serial}` });
	for (let serial = 0; serial < 79; serial++) assert.equal((await sendTo(serial)).status, 200);
	assert.equal((await sendTo(79)).data.error.code, 130429);
	clock.at += 1000;
	assert.equal((await sendTo(79)).status, 200);
});

test('a webhook is repeated until it is acknowledged', async (t) => {
	const { meta, receiver } = await openMeta(t);
	receiver.status = 503;
	assert.equal(await meta.inbound({ from: PHONE, text: 'otra vez' }), 503);
	receiver.status = 200;
	await receiver.next();
	const [, first, repeat] = receiver.items('messages');
	assert.deepEqual(repeat, first);
});

test('Google refuses a filter beside a sync token, and a page token for another query', async (t) => {
	const { standIns, connect } = await startServiceRig(t);
	const { url, insertEvent, setPageSize } = standIns.google;
	const form = {
		grant_type: 'refresh_token',
		refresh_token: (await connect('ana@gmail.com')).refreshToken,
		client_id: SECRETS.googleClientId,
		client_secret: SECRETS.googleClientSecret,
	};
	const { data: tokens } = await callService(`${url}/token`, { method: 'POST', form, timeoutMs });
	const listing = (query) =>
		callService(`${url}/calendar/v3/calendars/primary/events?${query}`, {
			bearer: tokens.access_token,
			timeoutMs,
		});
	const day = { summary: 'Privado', start: { date: '2027-01-11' }, end: { date: '2027-01-12' } };
	for (const id of ['event1', 'event2']) insertEvent('ana@gmail.com', { id, ...day });

	const { nextSyncToken, items } = (await listing('fields=nextSyncToken,items(id)')).data;
	assert.deepEqual(items, [{ id: 'event1' }, { id: 'event2' }]);
	for (const filter of ['timeMin=2027-01-01T00:00:00Z', 'orderBy=updated', 'showDeleted=false']) {
		assert.equal((await listing(`syncToken=${nextSyncToken}&${filter}`)).status, 400);
	}
	assert.equal((await listing('timeMin=2027-01-01T00:00:00')).status, 400);

	setPageSize(1);
	const { nextPageToken } = (await listing('')).data;
	assert.equal((await listing(`pageToken=${nextPageToken}`)).status, 200);
	assert.equal((await listing(`pageToken=${nextPageToken}&singleEvents=true`)).status, 400);
});
