import assert from 'node:assert/strict';
import { test } from 'node:test';
import { failOnce, LONG_NAME, longEmail, pick } from './support/account.js';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, eventually, field, see, shown } from './support/browser.js';
import { practiceWithVisit } from './support/practice-day.js';

const world = withApp();

async function atSettings(setUp) {
	const practice = await world.practice(setUp);
	return { practice, page: await world.open(practice, '/settings') };
}

async function save(page) {
	await button(page, 'Guardar').click();
	await button(page, 'Guardar').waitFor({ state: 'detached' });
}

test('long names fit, and Copy copies the link alone', async () => {
	const { page, practice } = await atSettings({
		profile: { displayName: LONG_NAME },
		email: longEmail('ajustes'),
		account: longEmail('google'),
	});
	await see(page, '24 h y 2 h antes');
	await audit(page, 'settings');
	await button(page, 'Eliminar cuenta').scrollIntoViewIfNeeded();
	await audit(page, 'settings-end');
	await button(page, 'Copiar').click();
	await see(page, 'Link copiado');
	assert.equal(await page.evaluate(() => navigator.clipboard.readText()), practice.me.link);
	await button(page, 'Privacidad').click();
	await see(page, 'Derechos ARCO');
	await audit(page, 'privacy');
});

test('a profile edit survives a failed save and a slip on Close, then shows in the list', async () => {
	const { page } = await atSettings();
	await button(page, /^Perfil/).click();
	await field(page, 'Tu nombre').fill('');
	await see(page, 'Escribe tu nombre');
	assert.ok(await button(page, 'Guardar').isDisabled());
	await field(page, 'Tu nombre').fill('Dra. Inés Muñoz');
	await button(page, 'Cerrar').click();
	await audit(page, 'discard');
	await button(page, 'Seguir editando').click();
	await failOnce(page, 'PATCH', '/me');
	await button(page, 'Guardar').click();
	await see(page, 'Algo falló en el servidor.');
	await audit(page, 'profile-sheet');
	await save(page);
	await button(page, /^Perfil.*Dra\. Inés Muñoz/).waitFor();
});

test('the greeting in the bubble is the one that a patient gets', async () => {
	const { page, practice } = await atSettings();
	await button(page, /^Saludo/).click();
	await field(page, 'Tu saludo').fill('Qué gusto saludarte 🌿');
	const bubble = await shown(page, /asistente automático.*Qué gusto saludarte/).textContent();
	await audit(page, 'greeting-sheet');
	await save(page);
	assert.ok((await world.patient().say(practice.linkText)).text.startsWith(bubble));
});

test('the hours add the minimum notice and the horizon', async () => {
	const { page, practice } = await atSettings();
	await button(page, /^Horarios/).click();
	await page.getByRole('radio', { name: 'Turno partido', checked: true }).waitFor();
	await page.getByRole('switch', { name: 'Atiendo el viernes' }).click();
	await pick(page, /^Anticipación mínima/, '24 horas');
	await pick(page, /^Agenda abierta/, '60 días');
	await see(page, 'Jueves 7 de ene');
	await audit(page, 'hours-sheet');
	await save(page);
	await see(page, 'Lun, mar, mié y jue');
	const { minNoticeHours, horizonDays } = await practice.api.get('/availability');
	assert.deepEqual([minNoticeHours, horizonDays], [24, 60]);
});

test('there are up to three reminders, all different', async () => {
	const { page, practice } = await atSettings();
	await button(page, /^Recordatorios/).click();
	await button(page, 'Agregar recordatorio').click();
	await button(page, 'Agregar recordatorio').waitFor({ state: 'detached' });
	await pick(page, /^Recordatorio 3/, '2 horas antes');
	await see(page, 'Hay dos recordatorios iguales.');
	await audit(page, 'reminders-sheet');
	await pick(page, /^Recordatorio 3/, '72 horas antes');
	await button(page, 'Quitar recordatorio 1').click();
	await save(page);
	const { offsetsHours } = await practice.api.get('/reminder-settings');
	assert.deepEqual(new Set(offsetsHours), new Set([72, 2]));
});

test('the notification switch saves at once', async () => {
	const { page, practice } = await atSettings();
	await page.getByRole('switch', { name: /^Notificaciones/, checked: true }).click();
	await eventually(async () =>
		assert.equal((await practice.api.get('/me')).notificationsEnabled, false),
	);
});

test('deleting the account warns of its appointments and the store, and needs the typed word', async () => {
	const { practice } = await practiceWithVisit(world);
	const page = await world.open(practice, '/settings');
	await button(page, 'Eliminar cuenta').click();
	await see(page, 'Tienes 1 cita futura');
	await see(page, 'Tu suscripción no se cancela sola');
	await field(page, 'Escribe ELIMINAR para confirmar').fill('elimina');
	assert.ok(await button(page, 'Eliminar mi cuenta').isDisabled());
	await field(page, 'Escribe ELIMINAR para confirmar').fill('Eliminar ');
	await audit(page, 'delete-account');
	await button(page, 'Eliminar mi cuenta').click();
	await see(page, 'Eliminamos tu cuenta');
	await see(page, 'Tu agenda te espera.');
	const { email, password } = practice;
	assert.equal((await world.api.request('POST', '/auth/login', { email, password })).status, 401);
});
