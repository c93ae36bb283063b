import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, SECOND } from '#server/clock';
import { startSandbox } from '#testing/harness';

const EVENTS = '/google/ana@gmail.com/events';
const HOUR_LONG = {
	start: { dateTime: '2027-01-11T10:00:00-06:00' },
	end: { dateTime: '2027-01-11T11:00:00-06:00' },
};

let world;
let practice;
before(async () => {
	world = await startSandbox({ demo: true });
	practice = await world.practice();
});
after(() => world.close());

async function call(method, path, body) {
	const response = await world.app.inject({ method, url: `/sandbox${path}`, body });
	return { status: response.statusCode, ...(response.body && { body: response.json() }) };
}
const write = (action) => call('POST', '/whatsapp/inbound', action);

test('a phone is the same patient however it is written', async () => {
	const { body } = await write({ from: '+52 1 (55) 1234-5678', text: practice.linkText });
	assert.equal(body.replies.length, 1);
	for (const to of ['5215512345678', '+525512345678', '55 1234 5678']) {
		assert.deepEqual((await call('GET', `/whatsapp/sent?to=${to}`)).body.items, body.replies);
	}
});

test('a tap on an id that was never offered still reaches the assistant', async () => {
	const patient = world.patient();
	await patient.join(practice);
	assert.equal((await patient.act({ tap: 'long-gone' })).length, 1);
});

test('a message needs a phone, and either words or a tap', async () => {
	assert.equal((await write({ from: 'Ana', text: 'Hola' })).body.error.field, 'from');
	for (const action of [{}, { text: 'Hola', tap: 'x' }]) {
		assert.equal((await write({ from: '5512345678', ...action })).status, 400);
	}
});

test('a whole webhook opens its window and is answered once, up to 4 MB', async () => {
	const { whatsapp } = world.standIns;
	const body = whatsapp.inboundBody({ from: 'MX.555', text: practice.linkText });
	const deliver = async (size) =>
		(await call('POST', '/whatsapp/webhook', { ...body, padding: 'x'.repeat(size) })).status;
	assert.deepEqual([await deliver(3e6), await deliver(0), await deliver(5e6)], [200, 200, 413]);
	assert.equal(whatsapp.sentTo('MX.555').length, 1);
});

test('the clock goes forward only, and says so', async () => {
	const moveBy = (ms) => call('POST', '/clock', { now: new Date(world.clock.now() + ms) });
	const start = world.clock.now();
	assert.match((await moveBy(-DAY)).body.error.message, /solo avanza/);
	assert.match((await moveBy(9000 * DAY)).body.error.message, /10 años/);
	assert.ok(Date.parse((await moveBy(-SECOND)).body.now) >= start);
	await moveBy(DAY);
	assert.ok(Date.parse((await call('GET', '/info')).body.now) >= start + DAY);
});

test("a calendar's owner adds, changes and deletes events, and is told of a bad one", async () => {
	const path = `${EVENTS}/${(await call('POST', EVENTS, HOUR_LONG)).body.id}`;
	const allDay = { start: { date: '2027-01-12' }, end: { date: '2027-01-13' } };
	assert.equal((await call('PATCH', path, { end: allDay.end })).status, 400);
	await call('PATCH', path, allDay);
	assert.deepEqual((await call('GET', EVENTS)).body.items[0].start, allDay.start);
	assert.equal((await call('DELETE', path)).status, 204);
	assert.equal((await call('DELETE', path)).status, 404);
	assert.deepEqual((await call('GET', EVENTS)).body.items, []);

	const reversed = await call('POST', EVENTS, { start: HOUR_LONG.end, end: HOUR_LONG.start });
	assert.match(reversed.body.error.message, /posterior al inicio/);
});

test('a fault lasts until it is cleared', async () => {
	const patient = world.patient();
	await patient.join(practice);
	await call('POST', '/faults', { service: 'google', account: practice.account });
	assert.match((await patient.say('quiero una cita el lunes')).text, /intenta más tarde/);
	await call('DELETE', '/faults');
	assert.match((await patient.say('quiero una cita el lunes')).options[0].title, /\d:\d\d/);
	assert.equal((await call('POST', '/faults', { service: 'google', match: 'send' })).status, 400);
});

test('a mistyped service or time is refused with what is expected', async () => {
	const fault = await call('POST', '/faults', { service: 'meta' });
	assert.match(fault.body.error.message, /whatsapp, google o push/);
	const listing = await call('GET', `${EVENTS}?timeMin=ayer`);
	assert.match(listing.body.error.message, /Escribe la fecha como/);
});

test("the demo practice's pushes are there for the page to show", async () => {
	const { demo } = (await call('GET', '/info')).body;
	const pushes = async () => (await call('GET', '/push/sent')).body.items;
	const patient = world.patient();
	await patient.join(demo);
	const earlier = await pushes();
	await patient.say('quiero hablar con una persona');
	assert.equal((await pushes()).length, earlier.length + 1);
});

test('the root leads to the page', async () => {
	for (const path of ['/', '/sandbox']) {
		const response = await fetch(`${world.url}${path}`);
		assert.deepEqual([response.status, response.url], [200, `${world.url}/sandbox/`]);
	}
});
