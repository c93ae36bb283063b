import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#server/clock';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, eventually, field, openTab, see } from './support/browser.js';
import {
	card,
	choice,
	cutOffServer,
	joinedPatient,
	practiceWithVisit,
	showNextMonday,
	storedOn,
} from './support/practice-day.js';

const world = withApp();

const SECRET = 'me duele mucho la rodilla';

const storageBecomes = (page, check) => eventually(async () => check(await storedOn(page)));
const forgets = (page) => storageBecomes(page, (stored) => assert.doesNotMatch(stored, /Luis/));

/** A phone that has stored Luis's appointment and his open handoff. */
async function phoneWithCache() {
	const visit = await practiceWithVisit(world);
	await visit.patient.say(SECRET);
	const page = await world.open(visit.practice);
	await storageBecomes(page, (stored) => {
		assert.ok(stored.includes(visit.appointment.id) && stored.includes('clinical'));
	});
	return { ...visit, page };
}

test('acceptance check 10: offline, the Agenda shows its cached items and the banner, and Move is disabled', async () => {
	const { page } = await phoneWithCache();
	await openTab(page, 'Ajustes');
	await page.context().setOffline(true);
	await openTab(page, 'Agenda');
	await see(page, 'Sin conexión');
	await showNextMonday(page);
	await card(page, 'Luis Pérez', '9:00').waitFor();
	await audit(page, 'agenda-offline');
	await card(page, 'Luis Pérez', '9:00').click();
	assert.equal(await button(page, 'Mover').isDisabled(), true);
	assert.equal(await button(page, 'Cancelar cita').isDisabled(), true);
	await see(page, 'No se pudieron cargar los recordatorios');
	await audit(page, 'appointment-offline');

	await page.context().setOffline(false);
	await see(page, 'Programado');
	await button(page, 'Mover').click();
	await choice(page, '16:00').waitFor();
});

test('cold starts without the server open the Agenda and the Inbox, one after another', async () => {
	const { page } = await phoneWithCache();
	await cutOffServer(page);
	for (let start = 0; start < 2; start++) {
		await page.goto(`${world.url}/app/`);
		const restored = await storedOn(page);
		await see(page, 'Sin conexión');
		await showNextMonday(page);
		await card(page, 'Luis Pérez', '9:00').waitFor();
		// The second start must read what this offline one wrote.
		await storageBecomes(page, (stored) => assert.notEqual(stored, restored));
	}
	await openTab(page, 'Mensajes');
	await choice(page, 'Requieren atención').click();
	await card(page, 'Luis Pérez', 'Tema clínico').waitFor();
	await audit(page, 'inbox-offline');
	await card(page, 'Tema clínico').click();
	await see(page, 'No se pudo cargar');
	assert.equal(await button(page, 'Marcar resuelto').isDisabled(), true);
	await audit(page, 'conversation-offline');
});

test('the cache holds no message text, not even the preview or a draft', async () => {
	const { page, patient, practice } = await phoneWithCache();
	await patient.act({ text: 'y también el tobillo' });
	await openTab(page, 'Mensajes');
	await card(page, 'y también el tobillo').click();
	await see(page, SECRET);
	await field(page, 'Mensaje').fill('Ponte hielo');
	// Once this later change is stored, all of the above has had its chance to be.
	const [{ id }] = await practice.patients();
	await practice.api.patch(`/patients/${id}`, { name: 'Luis Peña' });
	await storageBecomes(page, (stored) => assert.match(stored, /Luis Peña/));
	assert.doesNotMatch(await storedOn(page), /rodilla|tobillo|hielo|911/);
});

test('offline the reply is disabled and kept, and what was missed arrives on reconnecting', async () => {
	const { page, patient } = await phoneWithCache();
	await openTab(page, 'Mensajes');
	await card(page, 'Tema clínico').click();
	await field(page, 'Mensaje').fill('Ponte hielo');
	await page.context().setOffline(true);
	await see(page, 'Sin conexión');
	assert.equal(await button(page, 'Enviar').isDisabled(), true);
	await patient.act({ text: '¿sigues ahí?' });
	await page.context().setOffline(false);
	await see(page, '¿sigues ahí?');
	assert.equal(await field(page, 'Mensaje').inputValue(), 'Ponte hielo');
});

test('a dropped socket reconnects by itself and reads what it missed', async () => {
	const practice = await world.practice();
	const page = await world.open(practice, '/inbox');
	let refusing = true;
	let attempts = 0;
	await page.routeWebSocket(/socket\.io/, (socket) => {
		attempts++;
		socket.connectToServer();
		if (refusing) socket.onMessage(() => socket.close());
	});
	await page.reload();
	await see(page, 'Sin conversaciones');
	await eventually(() => assert.ok(attempts >= 2));
	await joinedPatient(world, practice);
	refusing = false;
	await card(page, 'Luis Pérez').waitFor();
});

test('signing out wipes the cache', async () => {
	const { page } = await phoneWithCache();
	await openTab(page, 'Ajustes');
	await button(page, 'Cerrar sesión').click();
	await see(page, 'Inicia sesión');
	await storageBecomes(page, (stored) => assert.equal(stored, '{}'));
});

test('a session ended elsewhere gets its 401 at once, which wipes the cache', async () => {
	const { page, practice } = await phoneWithCache();
	await practice.api.post('/auth/logout');
	await see(page, 'Inicia sesión');
	await storageBecomes(page, (stored) => assert.equal(stored, '{}'));
});

test('a patient erased from another phone leaves the cache and the open screen', async () => {
	const { page, practice, appointment } = await phoneWithCache();
	await showNextMonday(page);
	await card(page, 'Luis Pérez').click();
	await see(page, 'Programado');
	await practice.api.delete(`/patients/${appointment.patientId}`);
	await see(page, 'No se pudo cargar');
	await forgets(page);
});

test('a patient erased while the app was closed leaves even a week that is not opened again', async () => {
	const { page, practice, appointment } = await phoneWithCache();
	const start = new Date(Date.parse(appointment.start) + 14 * DAY).toISOString();
	const later = await practice.api.post('/appointments', {
		patientId: appointment.patientId,
		start,
	});
	for (let week = 0; week < 3; week++) await button(page, 'Semana siguiente').click();
	await storageBecomes(page, (stored) => assert.ok(stored.includes(later.id)));
	await page.goto(`${world.url}/health`);
	await practice.api.delete(`/patients/${appointment.patientId}`);
	await page.goto(`${world.url}/app/`);
	await forgets(page);
});
