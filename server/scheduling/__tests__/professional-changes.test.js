import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR } from '#server/clock';
import { startSandbox } from '#testing/harness';

const world = await startSandbox();
after(world.close);

const monday = (time) => `2027-01-11T${time}:00-06:00`;

async function booked() {
	const { practice, patient } = await world.patientOf();
	const appointment = await patient.book(practice, 'el lunes a las 11');
	const path = `/appointments/${appointment.id}`;
	const refusal = async (to, body) => {
		const answer = await practice.api.request('POST', to, body);
		return `${answer.status} ${answer.body.error?.code}`;
	};
	const lastHeard = async () => world.settle().then(() => patient.received().at(-1).text);
	return { practice, patient, appointment, path, refusal, lastHeard };
}

test('an appointment can be nudged over its own time, and the patient is told', async () => {
	const { practice, path, lastHeard } = await booked();
	const moved = await practice.api.post(`${path}/move`, { start: '2027-01-11T17:15:00Z' });
	assert.deepEqual([moved.start, moved.status, moved.notice], [monday('11:15'), 'moved', 'sent']);
	assert.match(await lastHeard(), /Ahora es el lunes 11 de enero a las 11:15/);
	assert.deepEqual(
		(await practice.events()).map(({ start }) => Date.parse(start.dateTime)),
		[Date.parse(moved.start)],
	);
});

test('a time that cannot be had is refused with its cause, and changes nothing', async () => {
	const { practice, appointment, path, refusal } = await booked();
	const event = { start: { dateTime: monday('16:00') }, end: { dateTime: monday('17:00') } };
	await world.api.post(`/sandbox/google/${practice.account}/events`, event);
	const cases = {
		[monday('17:05')]: '409 slot_taken',
		[monday('14:30')]: '409 outside_hours',
		'2027-01-06T09:00:00-06:00': '409 too_soon',
		'2027-06-07T09:00:00-06:00': '409 too_far',
		'2027-01-11T09:00:00': '400 invalid_input',
		'2027-02-30T09:00:00Z': '400 invalid_input',
	};
	for (const [start, expected] of Object.entries(cases))
		assert.equal(await refusal(`${path}/move`, { start }), expected);
	assert.deepEqual(await practice.appointments(), [appointment]);
});

test('the picker lists the times of a day as if the appointment were not there', async () => {
	const { practice, appointment } = await booked();
	await practice.api.post(`/appointments/${appointment.id}/move`, { start: monday('11:30') });
	const hours = async (query) =>
		(await practice.api.get(`/slots?date=2027-01-11${query}`)).items
			.map(({ start }) => start.slice(11, 16))
			.slice(0, 4);
	assert.deepEqual(await hours(''), ['09:00', '10:00', '12:30', '16:00']);
	assert.deepEqual(await hours(`&appointmentId=${appointment.id}`), [
		'09:00',
		'10:00',
		'11:00',
		'12:00',
	]);
});

test('cancelling tells the patient, unless they asked for no contact', async () => {
	const told = await booked();
	assert.equal((await told.practice.api.post(`${told.path}/cancel`)).notice, 'sent');
	assert.match(await told.lastHeard(), /fue cancelada/);
	assert.deepEqual(await told.practice.events(), []);
	assert.equal(await told.refusal(`${told.path}/cancel`, {}), '409 not_live');

	const quiet = await booked();
	await quiet.patient.say('BAJA');
	assert.equal((await quiet.practice.api.post(`${quiet.path}/cancel`)).notice, 'withheld');
	assert.doesNotMatch(await quiet.lastHeard(), /cancelada/);
});

test('the professional books for a patient who has consented, once per request', async () => {
	const { practice, patient, appointment, refusal } = await booked();
	const request = {
		patientId: appointment.patientId,
		start: monday('16:00'),
		clientId: randomUUID(),
	};
	const [first, repeat] = await Promise.all(
		[1, 2].map(() => practice.api.post('/appointments', request)),
	);
	assert.deepEqual(
		[first.source, first.reminders.length, repeat.id],
		['professional', 2, first.id],
	);
	await world.settle();
	assert.equal(patient.received().filter(({ text }) => /agendada.*4:00/.test(text)).length, 1);

	await world.patient().say(practice.linkText);
	const { id } = (await practice.patients()).find(({ consentAt }) => !consentAt);
	assert.equal(
		await refusal('/appointments', { patientId: id, start: monday('18:00') }),
		'409 no_consent',
	);
	assert.equal(
		await refusal('/appointments', { ...request, clientId: randomUUID() }),
		'409 slot_taken',
	);
});

test('lists are paged, and a range takes its offset however the URL spells it', async () => {
	const { practice, patient } = await booked();
	for (const wish of ['el lunes a las 9', 'el martes']) await patient.book(practice, wish);
	const first = await practice.api.get('/appointments?limit=2');
	const second = await practice.api.get(`/appointments?limit=2&cursor=${first.next}`);
	assert.deepEqual(
		[...first.items, ...second.items, second.next],
		[...(await practice.appointments()), null],
	);
	const range = await practice.api.get(
		'/appointments?from=2027-01-11T16:00:00+00:00&to=2027-01-12T00:00:00-06:00',
	);
	assert.deepEqual(
		range.items.map(({ start }) => start),
		[monday('11:00')],
	);
	assert.equal((await practice.api.request('GET', '/appointments?cursor=x')).status, 400);
});

test('hours that overlap, run backwards or hold no slot are refused by name', async () => {
	const { api } = await world.practice();
	const cases = [
		[
			[
				['9:00', '12:00'],
				['11:00', '13:00'],
			],
			/se encima/,
		],
		[[['13:00', '09:00']], /terminar después/],
		[[['09:00', '09:55']], /muy corto/],
	];
	for (const [ranges, cause] of cases) {
		const windows = ranges.map(([start, end]) => ({ weekday: 1, start, end }));
		const { status, body } = await api.request('PUT', '/availability', {
			windows,
			slotMinutes: 50,
			bufferMinutes: 10,
		});
		assert.equal(status, 400);
		assert.match(body.error.message, cause);
	}
});

test('attendance is marked only once the visit has begun', async () => {
	const { practice, path, refusal, appointment } = await booked();
	assert.equal(await refusal(`${path}/outcome`, { status: 'completed' }), '409 not_started');
	await world.moveClockTo(Date.parse(appointment.start) + HOUR);
	assert.equal(await refusal(`${path}/cancel`, {}), '409 already_started');
	for (const status of ['no_show', 'completed']) {
		assert.equal((await practice.api.post(`${path}/outcome`, { status })).status, status);
	}
});
