import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#server/clock';
import { slotsIn } from '#testing/harness';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, eventually, openTab, see, SMALL_PHONE, swipe } from './support/browser.js';
import {
	card,
	choice,
	eventsOf,
	eventTimes,
	joinedPatient,
	LONG_PATIENT,
	practiceWithVisit,
	showNextMonday,
} from './support/practice-day.js';

const world = withApp();

const reminderChips = (page, word) => page.getByText(word, { exact: true });
const countBecomes = (locator, count) =>
	eventually(async () => assert.equal(await locator.count(), count));
const told = (patient, pattern) =>
	eventually(() => assert.match(patient.received().at(-1).text, pattern));
const freeTimes = (page) =>
	page.getByRole('radiogroup', { name: 'Horarios libres' }).getByRole('radio').allInnerTexts();

/** Mondays from 9:00 to 13:00, on a trial, with an event at 10:00, and a patient who asks for Monday. */
async function askForMonday() {
	const windows = [{ weekday: 1, start: '09:00', end: '13:00' }];
	const practice = await world.practice({ availability: { windows }, pro: 'monthly' });
	await world.api.post(eventsOf(practice), {
		summary: 'Dentista',
		...eventTimes(world.next(1, '10:00')),
	});
	const patient = await joinedPatient(world, practice, LONG_PATIENT);
	return { practice, patient, offer: await patient.say('quiero una cita el lunes') };
}

test('acceptance check 3: around an event at 10:00, Monday offers 9:00 and 11:10 only', async () => {
	const { practice, offer } = await askForMonday();
	assert.deepEqual(
		slotsIn(offer).map(({ title }) => title.match(/\d+:\d\d/)[0]),
		['9:00', '11:10'],
	);

	const page = await world.open(practice);
	await see(page, 'Sin citas');
	await audit(page, 'agenda-empty');
	await showNextMonday(page);
	await see(page, '10:00 – 11:00');
	assert.equal(await page.getByText('Dentista').count(), 0);
	await audit(page, 'agenda-busy');

	await openTab(page, 'Pacientes');
	await card(page, LONG_PATIENT).click();
	await button(page, 'Nueva cita').click();
	await see(page, 'Sin horarios libres');
	await audit(page, 'picker-empty');
	await showNextMonday(page);
	await choice(page, '11:10').waitFor();
	assert.deepEqual(await freeTimes(page), ['9:00', '11:10']);
});

test('acceptance check 4: picking 11:10 makes an event, a booked appointment and two reminders', async () => {
	const { practice, patient } = await askForMonday();
	// A phone a day ahead of the practice must still show the practice's day and hour.
	const page = await world.open(practice, '/', { timezoneId: 'Pacific/Auckland' });
	await showNextMonday(page);
	await see(page, '10:00 – 11:00');

	await patient.tap(/11:10/);
	const visit = card(page, LONG_PATIENT, '11:10', 'Presencial', 'Agendada');
	await visit.waitFor();
	const starts = (await practice.events()).map(({ start }) => Date.parse(start.dateTime));
	assert.deepEqual(starts.sort(), [world.next(1, '10:00'), world.next(1, '11:10')]);
	await button(page, /^lun \d+ de \w+, 1 cita$/).waitFor();
	await audit(page, 'agenda-day');
	await choice(page, 'Semana').click();
	await audit(page, 'agenda-week');

	await visit.click();
	await countBecomes(reminderChips(page, 'Programado'), 2);
	await see(page, /^Dom .*, 11:10$/);
	await see(page, /^Lun .*, 9:10$/);
	await audit(page, 'appointment');
});

test('the week strip keeps its days through a resize, and a swipe turns the list with it', async () => {
	const page = await world.open(await world.practice());
	const monday = await button(page, /^lun \d/).elementHandle();
	await audit(page, 'agenda-resized');
	assert.ok(await monday.isVisible());

	const { y } = await monday.boundingBox();
	await swipe(page, { y: y + 20, fromX: 300, toX: 80 });
	await see(page, 'Miércoles 13 de enero');
	await swipe(page, { y: y + 20, fromX: 80, toX: 300 });
	await see(page, 'Hoy, miércoles 6 de enero');
});

test('on a small phone, an empty Agenda shows its button without scrolling', async () => {
	const page = await world.open(await world.practice(), '/', { viewport: SMALL_PHONE });
	const { y, height } = await button(page, 'Compartir mi link').boundingBox();
	assert.ok(y + height <= (await page.getByRole('tablist').boundingBox()).y);
});

test('acceptance check 8: an event moved in the calendar moves the appointment and tells the patient', async () => {
	const { practice, patient, appointment } = await practiceWithVisit(world);
	const page = await world.open(practice);
	await showNextMonday(page);
	await card(page, 'Luis Pérez', '9:00', 'Agendada').waitFor();

	const moved = eventTimes(world.next(1, '17:00'), 50 * MINUTE);
	await world.api.patch(`${eventsOf(practice)}/${appointment.calendarEventId}`, moved);
	await world.advance(10 * MINUTE);
	await world.advance(10 * MINUTE);
	await card(page, 'Luis Pérez', '17:00', 'Movida').waitFor();
	await told(patient, /5:00 p\.\s?m|17:00/);
});

test('Move offers only free times, explains one that was just taken, and tells the patient', async () => {
	const { practice, patient, appointment } = await practiceWithVisit(world, LONG_PATIENT);
	const page = await world.open(practice, `/visits/${appointment.id}`);
	await button(page, 'Mover').click();
	await choice(page, '16:00').click();
	assert.deepEqual(await freeTimes(page), [
		'10:00',
		'11:00',
		'12:00',
		'13:00',
		'16:00',
		'17:00',
		'18:00',
		'19:00',
	]);
	await audit(page, 'move');

	await world.api.post(eventsOf(practice), eventTimes(world.next(1, '16:00')));
	await button(page, 'Guardar').click();
	await see(page, 'Ese horario ya está ocupado');
	await choice(page, '16:00').waitFor({ state: 'detached' });
	await audit(page, 'move-taken');

	await button(page, /^mar \d/).click();
	await see(page, /^Martes \d/);
	await choice(page, '12:00').click();
	await button(page, 'Guardar').click();
	for (const text of [
		'Cita movida. Le avisamos por WhatsApp.',
		'12:00 – 12:50',
		'La cita cambió de horario.',
	])
		await see(page, text);
	await told(patient, /martes .* 12:00/);
	const event = (await practice.events()).find(({ id }) => id === appointment.calendarEventId);
	assert.equal(Date.parse(event.start.dateTime), Date.parse(appointment.start) + 27 * HOUR);
});

test('Cancel asks first, then removes the event, tells the patient and updates the Agenda', async () => {
	const { practice, patient } = await practiceWithVisit(world, LONG_PATIENT);
	const page = await world.open(practice);
	await showNextMonday(page);
	await card(page, LONG_PATIENT).click();
	await button(page, 'Cancelar cita').click();
	await audit(page, 'cancel');
	await button(page, 'Volver').click();
	assert.equal((await practice.events()).length, 1);

	await button(page, 'Cancelar cita').click();
	await button(page, 'Sí, cancelar').click();
	await see(page, 'Cita cancelada. Le avisamos por WhatsApp.');
	await told(patient, /cancel/);
	await eventually(async () => assert.deepEqual(await practice.events(), []));
	await button(page, 'Atrás').click();
	await card(page, LONG_PATIENT, 'Cancelada').waitFor();
	await audit(page, 'agenda-cancelled');
});

test('acceptance check 5: CANCELAR to a reminder cancels, deletes the event and skips the other reminder', async () => {
	const { practice, patient, appointment } = await practiceWithVisit(world);
	await world.moveClockTo(Date.parse(appointment.start) - 24 * HOUR + MINUTE);
	const page = await world.open(practice, `/visits/${appointment.id}`);
	await see(page, 'Enviado');
	await see(page, 'Programado');

	await patient.say('CANCELAR');
	for (const text of ['Cancelada', 'Omitido', 'La cita se canceló.'])
		await see(page, text, { exact: true });
	assert.equal(await reminderChips(page, 'Programado').count(), 0);
	assert.equal(await button(page, 'Mover').count(), 0);
	assert.deepEqual(await practice.events(), []);
	await audit(page, 'appointment-cancelled');
});

test("once past by the server's clock, an appointment takes attended or no-show", async () => {
	const { practice, appointment } = await practiceWithVisit(world);
	await world.moveClockTo(Date.parse(appointment.end));
	const page = await world.open(practice);
	await see(page, /^Hoy, lunes/);
	await card(page, 'Luis Pérez').click();
	for (const [label, status] of [
		['No asistió', 'no_show'],
		['Asistió', 'completed'],
	]) {
		await choice(page, label).click();
		await eventually(async () => assert.equal((await practice.appointments())[0].status, status));
	}
	assert.equal(await button(page, 'Mover').count(), 0);
	await audit(page, 'appointment-past');
	await button(page, 'Atrás').click();
	await card(page, 'Luis Pérez', /Asistió/).waitFor();
});
