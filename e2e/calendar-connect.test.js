import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#server/clock';
import { consent, longEmail, openGoogle } from './support/account.js';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, openTab, see, shown } from './support/browser.js';
import { eventsOf, eventTimes } from './support/practice-day.js';

const world = withApp();

const CONNECT = 'Conectar Google Calendar';

async function atCalendarStep() {
	const practice = await world.practice({ account: false, availability: false, pro: false });
	return { practice, page: await world.open(practice) };
}

test('the step says what is read and written, then shows the account and its week', async () => {
	const account = longEmail('agenda');
	for (const time of ['10:00', '12:00']) {
		await world.api.post(eventsOf({ account }), eventTimes(world.next(4, time)));
	}
	const { page } = await atCalendarStep();
	await see(page, 'Qué leemos');
	await see(page, 'Qué escribimos');
	await audit(page, 'calendar');
	await consent(page, CONNECT, account);
	for (const text of [account, 'Vemos 2 eventos esta semana.', 'marcados como Ocupado'])
		await see(page, text);
	await audit(page, 'calendar-connected');
});

const FAILURES = {
	'a closed window': {
		cause: 'se cerró antes de terminar',
		provoke: async (page) => (await openGoogle(page, CONNECT)).close(),
	},
	'a cancelled consent': {
		cause: 'No diste el permiso',
		provoke: async (page) =>
			button(await openGoogle(page, CONNECT), 'Cancelar').click({ noWaitAfter: true }),
	},
	'an unticked permission': {
		cause: 'Faltó el permiso del calendario',
		provoke: (page) => consent(page, CONNECT, 'sin.permiso@gmail.com', { withhold: /eventos/ }),
	},
	'a missing refresh token': {
		cause: 'no dio acceso permanente',
		provoke: (page) => consent(page, CONNECT, 'sin.token@gmail.com', { withhold: /Mantener/ }),
	},
	'no network': {
		cause: 'No hay conexión',
		async provoke(page) {
			await button(page, CONNECT).waitFor();
			await page.context().setOffline(true);
			await button(page, CONNECT).click();
		},
	},
};

for (const [name, { cause, provoke }] of Object.entries(FAILURES)) {
	test(`${name} shows the failure with its cause, and Retry connects`, async () => {
		const { page, practice } = await atCalendarStep();
		await provoke(page);
		await see(page, 'No se pudo conectar el calendario');
		await see(page, cause);
		await audit(page, `calendar-${name.replaceAll(' ', '-')}`);
		assert.equal((await practice.api.get('/me')).calendar, null);

		await page.context().setOffline(false);
		await consent(page, 'Reintentar', practice.email);
		await see(page, 'Calendario conectado');
	});
}

test('acceptance check 11: a revoked calendar shows reconnect in Settings, and a patient is told to try later', async () => {
	const practice = await world.practice();
	const patient = world.patient();
	await patient.join(practice);
	const page = await world.open(practice);
	await see(page, 'Tu asistente está activo');

	await world.api.post(`/sandbox/google/${practice.account}/revoke`);
	assert.match((await patient.say('quiero una cita el lunes')).text, /intenta más tarde/);
	await openTab(page, 'Ajustes');
	await see(page, 'Reconecta tu calendario');
	await audit(page, 'settings-reconnect');

	await consent(page, 'Reconectar calendario', practice.account);
	await shown(page, 'Reconecta tu calendario').waitFor({ state: 'hidden' });
	assert.equal((await patient.book(practice)).status, 'booked');
});

test('the Agenda says why the assistant stopped, and leads to reconnecting', async () => {
	const practice = await world.practice();
	await world.api.post(`/sandbox/google/${practice.account}/revoke`);
	await world.advance(6 * MINUTE);
	const page = await world.open(practice);
	await see(page, 'Tu asistente no está activo');
	await button(page, 'Reconectar calendario').click();
	await see(page, 'Qué leemos');
	await consent(page, 'Reconectar calendario', practice.account);
	await see(page, 'Calendario conectado');
	await audit(page, 'settings-calendar');
	await button(page, 'Atrás').click();
	await see(page, 'Tu link');
});
