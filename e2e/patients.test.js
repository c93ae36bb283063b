import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, eventually, field, openTab, see } from './support/browser.js';
import {
	card,
	choice,
	fromMenu,
	joinedPatient,
	LONG_PATIENT,
	practiceWithVisit,
	showNextMonday,
	storedOn,
} from './support/practice-day.js';

const world = withApp();

async function openPatient(practice) {
	const page = await world.open(practice, '/patients');
	await card(page, '••••').click();
	await button(page, 'Más opciones').waitFor();
	return page;
}

test('search ignores accents and case, and phones show their last four digits', async () => {
	const practice = await world.practice();
	const page = await world.open(practice, '/patients');
	await see(page, 'Sin pacientes');
	await audit(page, 'patients-empty');
	const maria = await joinedPatient(world, practice, LONG_PATIENT);
	await joinedPatient(world, practice, 'Luis Pérez');
	await world.patient().say(practice.linkText);
	await card(page, 'Sin nombre', 'Sin consentimiento').waitFor();
	await card(page, LONG_PATIENT, `•••• ${maria.from.slice(-4)}`).waitFor();
	assert.ok(!(await page.content()).includes(maria.from.slice(-8)));
	await audit(page, 'patients');

	for (const [typed, found, left] of [
		[' ANGELES ', LONG_PATIENT, 'Luis Pérez'],
		['pérez', 'Luis Pérez', LONG_PATIENT],
	]) {
		await page.getByLabel('Buscar paciente').fill(typed);
		await card(page, left).waitFor({ state: 'detached' });
		await card(page, found).waitFor();
	}
	await page.getByLabel('Buscar paciente').fill('%');
	await see(page, 'Sin resultados');
	await page.getByLabel('Buscar paciente').fill('');
	await card(page, 'Sin nombre').click();
	await see(page, 'hasta que acepte el aviso');
	await audit(page, 'patient-without-consent');
});

test("a new appointment is the professional's, and reaches the calendar and the patient", async () => {
	const practice = await world.practice({ profile: { modes: ['in_person', 'online'] } });
	const patient = await joinedPatient(world, practice, LONG_PATIENT);
	const page = await openPatient(practice);
	await button(page, 'Nueva cita').click();
	await choice(page, 'En línea').click();
	await showNextMonday(page);
	await see(page, /^Lunes \d/);
	await choice(page, '11:00').click();
	await audit(page, 'new-appointment');
	await button(page, 'Agendar').click();
	await see(page, 'Cita agendada. Le avisamos por WhatsApp.');
	await audit(page, 'patient');
	await card(page, 'Lunes', '11:00', 'En línea', 'Agendada').click();
	await see(page, 'La agendaste tú');
	const [event] = await practice.events();
	assert.equal(Date.parse(event.start.dateTime), world.next(1, '11:00'));
	await eventually(() => assert.match(patient.received().at(-1).text, /lunes .* 11:00/));
});

test('the export is a JSON file with the patient, the appointment and the messages', async () => {
	const { practice, patient, appointment } = await practiceWithVisit(world);
	const page = await openPatient(practice);
	await button(page, 'Más opciones').click();
	await audit(page, 'patient-menu');
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		button(page, 'Exportar datos').click(),
	]);
	assert.match(download.suggestedFilename(), /^paciente-\w+\.json$/);
	const text = await readFile(await download.path(), 'utf8');
	for (const fact of [
		'Luis Pérez',
		patient.from.slice(-10),
		appointment.start,
		'quiero una cita',
	]) {
		assert.ok(JSON.stringify(JSON.parse(text)).includes(fact), fact);
	}
});

test('a corrected name shows in the list and in the Agenda', async () => {
	const { practice } = await practiceWithVisit(world);
	const page = await openPatient(practice);
	await fromMenu(page, 'Editar datos');
	await field(page, 'Nombre').fill(' ');
	await see(page, 'Escribe el nombre.');
	await audit(page, 'patient-edit');
	await field(page, 'Nombre').fill('  Luis   Peña ');
	await button(page, 'Guardar').click();
	await see(page, 'Cambios guardados');
	await button(page, 'Atrás').click();
	await card(page, 'Luis Peña', '••••').waitFor();
	await openTab(page, 'Agenda');
	await showNextMonday(page);
	await card(page, 'Luis Peña', '9:00').waitFor();
});

test('with "No contactar" a cancellation is not sent, and the app says so', async () => {
	const { practice, patient } = await practiceWithVisit(world);
	const before = patient.received().length;
	const page = await openPatient(practice);
	await page.getByRole('switch', { name: 'No contactar' }).click();
	await eventually(async () => assert.equal((await practice.patients())[0].noContact, true));
	await card(page, 'Lunes', 'Agendada').click();
	await button(page, 'Cancelar cita').click();
	await button(page, 'Sí, cancelar').click();
	await see(page, 'No le avisamos: pidió no recibir mensajes.');
	await world.settle();
	assert.equal(patient.received().length, before);
});

test('acceptance check 9: deleting a patient removes them, their messages and their future event', async () => {
	const { practice } = await practiceWithVisit(world, LONG_PATIENT);
	const [{ id: conversationId }] = await practice.conversations();
	const page = await world.open(practice, '/inbox');
	await eventually(async () => assert.match(await storedOn(page), /Guadalupe/));
	await card(page, LONG_PATIENT).click();
	await button(page, 'Ver paciente').click();
	await fromMenu(page, 'Eliminar paciente');
	await see(page, 'Cancelaremos 1 cita futura');
	await audit(page, 'patient-delete');
	await button(page, 'Sí, eliminar').click();

	await see(page, 'Sin pacientes');
	await openTab(page, 'Mensajes');
	await see(page, 'Sin conversaciones');
	await openTab(page, 'Agenda');
	await showNextMonday(page);
	await see(page, 'Sin citas');
	assert.doesNotMatch(await page.content(), /Guadalupe/);
	await eventually(async () => assert.doesNotMatch(await storedOn(page), /Guadalupe/));
	await eventually(async () => assert.deepEqual(await practice.events(), []));
	assert.deepEqual(
		await world.core.db
			.selectFrom('messages')
			.selectAll()
			.where('conversationId', '=', conversationId)
			.execute(),
		[],
	);

	await page.goto(`${world.url}/app/conversations/${conversationId}`);
	await see(page, 'No se pudo cargar');
	await audit(page, 'conversation-gone');
});
