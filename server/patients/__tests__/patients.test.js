import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { connectCalendar } from '#sandbox/practice-setup';
import { HOUR } from '#server/clock';
import { startSandbox } from '#testing/harness';
import { until } from '#testing/until';

const world = await startSandbox();
const { google } = world.standIns;
after(world.close);

/** The tables, the queue's included, that hold any of these texts. */
async function tablesHolding(...texts) {
	const { rows: tables } = await sql`
		select schemaname as schema, tablename as name from pg_tables where schemaname in ('public', 'pgboss')
	`.execute(world.core.db);
	const holding = [];
	for (const { schema, name } of tables) {
		const { rows } = await sql`
			select 1 from ${sql.id(schema, name)} as t where t::text ilike any(${texts.map((text) => `%${text}%`)}) limit 1
		`.execute(world.core.db);
		if (rows.length > 0) holding.push(name);
	}
	return holding;
}

async function patientWithHistory(name, words) {
	const practice = await world.practice();
	const patient = world.patient();
	await patient.join(practice, name);
	const past = await patient.book(practice, 'mañana o el lunes');
	await world.moveClockTo(Date.parse(past.start) + HOUR);
	const future = await patient.book(practice, 'la próxima semana');
	await patient.say(`me duele la ${words}`);
	const [{ id }] = await practice.conversations();
	const wamid = (await practice.api.get(`/conversations/${id}/messages`)).items[0].waMessageId;
	const traces = [patient.from.slice(-10), name.split(' ')[1], words, wamid];
	assert.deepEqual((await tablesHolding(...traces)).sort(), ['messages', 'patients', 'persons']);
	return { practice, patient, traces, path: `/patients/${future.patientId}` };
}

test('acceptance check 9: erasing a patient tells them, clears the calendar, and leaves no trace', async () => {
	const { practice, patient, traces, path } = await patientWithHistory(
		'Ema Zubizarreta',
		'rodilla',
	);
	await practice.api.delete(path);
	assert.equal((await practice.api.request('GET', path)).status, 404);
	await world.settle();

	assert.match(patient.received().at(-1).text, /fue cancelada/);
	assert.deepEqual(
		[await practice.patients(), await practice.conversations(), await practice.appointments()],
		[[], [], []],
	);
	assert.equal((await practice.events()).length, 1);
	assert.doesNotMatch(JSON.stringify(google.allEvents(practice.account)), /Zubizarreta/);
	assert.deepEqual(await tablesHolding(...traces), []);
	assert.match((await patient.say(practice.linkText)).text, /¿Aceptas\?/);
});

test('with the calendar out of reach only event ids wait, and no-contact gets no notice', async () => {
	const { practice, patient, traces, path } = await patientWithHistory(
		'Noé Echeverría',
		'clavícula',
	);
	await practice.api.patch(path, { noContact: true });
	await world.api.post(`/sandbox/google/${practice.account}/revoke`);
	await practice.api.delete(path);
	await world.settle();
	assert.doesNotMatch(patient.received().at(-1).text, /cancelada/);
	assert.deepEqual(await tablesHolding(...traces), []);

	await connectCalendar(practice.api, google, practice.account);
	await world.settle();
	assert.doesNotMatch(JSON.stringify(google.allEvents(practice.account)), /Echeverría/);
});

test('deleting an account leaves no trace of it or of its patients', async () => {
	const { practice, traces } = await patientWithHistory('Ada Goicoechea', 'pantorrilla');
	await practice.api.delete('/me');
	await world.settle();
	assert.deepEqual(await tablesHolding(...traces, practice.email, practice.account), []);
});

test('erasing a patient in the middle of their booking leaves no event and no new thread', async (t) => {
	const { practice, patient } = await world.patientOf();
	const [{ id }] = await practice.patients();
	const inserts = google.calls['events.insert'];
	google.failNext({ match: 'events.insert', account: practice.account, mode: 'stall' });
	t.after(google.recover);
	const tapping = patient.act({ tap: patient.option(/9:00/).id });
	await until('the event is being written', () => google.calls['events.insert'] > inserts);
	await practice.api.delete(`/patients/${id}`);
	google.recover();
	await tapping;
	await world.advance(HOUR);
	assert.deepEqual([await practice.events(), await practice.patients()], [[], []]);
	assert.doesNotMatch(JSON.stringify(google.allEvents(practice.account)), /Luis/);
});

test('erasure is per practice', async () => {
	const { practice, patient } = await world.patientOf();
	const other = await world.practice();
	await patient.join(other);
	const appointment = await patient.book(other);
	await practice.api.delete(`/patients/${(await practice.patients())[0].id}`);
	assert.deepEqual(await other.appointments(), [appointment]);
	assert.match((await patient.say('cuándo es mi cita')).text, /Tu cita es el lunes/);
});

test('search ignores accents, case and word order, and takes a phone however it is typed', async () => {
	const practice = await world.practice();
	await world.patient('5215511112222').join(practice, 'José Ángel Muñoz');
	await world.patient().join(practice, 'Ana Josefa Ruiz');
	const search = async (text) =>
		(await practice.api.get(`/patients?q=${encodeURIComponent(text)}`)).items.map(
			({ name }) => name,
		);
	assert.deepEqual(await search('JOSÉ'), ['Ana Josefa Ruiz', 'José Ángel Muñoz']);
	for (const text of [' munoz  angel', '2222', '+52 1 55 1111-2222'])
		assert.deepEqual(await search(text), ['José Ángel Muñoz']);
	assert.deepEqual(await search('%'), []);
});

test('a corrected name reaches the calendar, and the export has everything', async () => {
	const { practice, patient } = await world.patientOf();
	const { patientId } = await patient.book(practice);
	await practice.api.patch(`/patients/${patientId}`, { name: '  Luis  Pérez Gil ' });
	await world.settle();
	assert.equal((await practice.events())[0].summary, 'Luis Pérez Gil (Presencial)');
	const exported = await practice.api.get(`/patients/${patientId}/export`);
	assert.deepEqual(
		[exported.patient.name, exported.appointments[0].reminders.length, exported.messages.length],
		['Luis Pérez Gil', 2, 10],
	);
});
