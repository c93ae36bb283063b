import assert from 'node:assert/strict';
import { test } from 'node:test';
import { slotsIn } from '#testing/harness';
import {
	apiOf,
	failOnce,
	LONG_NAME,
	NEWS,
	onboard,
	pick,
	typeCredentials,
} from './support/account.js';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, eventually, field, openTab, see, shown } from './support/browser.js';
import { choice, eventsOf, eventTimes } from './support/practice-day.js';

const world = withApp();

const NOTHING_DONE = { profile: false, account: false, availability: false, pro: false };

test('acceptance check 1: signing up with the opt-in and onboarding gives marketingOptIn and a link with a code', async () => {
	const page = await world.open();
	await typeCredentials(page, 'sofia@example.com');
	await page.getByRole('checkbox', { name: NEWS }).click();
	await button(page, 'Crear cuenta').click();
	await onboard(page, 'sofia@gmail.com');
	await button(page, 'Ahora no').click();
	await see(page, 'Tu asistente no está activo');
	await audit(page, 'arrival-not-live');
	await openTab(page, 'Ajustes');

	const me = await (await apiOf(page)).get('/me');
	assert.equal(me.marketingOptIn, true);
	assert.match(me.linkCode, /^[A-Z0-9]{8}$/);
	assert.ok((await shown(page, 'https://wa.me/').textContent()).includes(me.linkCode));
});

test('from sign-up to a booking made through the link that was just shared', async () => {
	const page = await world.open();
	await typeCredentials(page, 'nueva@example.com');
	await button(page, 'Crear cuenta').click();
	await onboard(page, 'nueva@gmail.com');
	await button(page, 'Empezar prueba gratis').click();
	await see(page, 'Tu asistente está activo');
	await see(page, 'Sin citas');
	await audit(page, 'arrival');
	await button(page, 'Compartir mi link').click();
	await see(page, 'Mensaje copiado');
	const invitation = await page.evaluate(() => navigator.clipboard.readText());
	const link = new URL(invitation.match(/https:\S+/)[0]);

	const patient = world.patient();
	assert.match((await patient.say(link.searchParams.get('text'))).text, /Dra\. Sofía Peña/);
	await patient.tap('Acepto');
	const [earliest] = slotsIn(await patient.say('Luis Pérez'));
	assert.match((await patient.tap(earliest)).text, /agendada/);

	await see(page, 'Luis Pérez');
	const { items } = await world.api.get('/sandbox/google/nueva@gmail.com/events');
	assert.equal(items.length, 1);
});

test('the profile names what is missing, proposes the zone of the phone and reads input as typed', async () => {
	const practice = await world.practice(NOTHING_DONE);
	const page = await world.open(practice, '/', { timezoneId: 'America/Tijuana' });
	await button(page, /^Zona horaria: Tijuana/).waitFor();
	await audit(page, 'profile');
	await button(page, 'Continuar').click();
	for (const error of ['Escribe tu nombre', 'Elige tu especialidad', 'Escribe la dirección'])
		await see(page, error);
	await audit(page, 'profile-errors');

	await field(page, 'Tu nombre').fill(`  ${LONG_NAME} `);
	await see(page, `asistente automático de ${LONG_NAME}.`);
	await pick(page, /^Especialidad/, 'Fisioterapia');
	await page.getByRole('checkbox', { name: 'En línea' }).click();
	await field(page, 'Dirección del consultorio').fill('Blvd. Agua Caliente 4558');
	await field(page, 'Enlace de videollamada (opcional)').fill('meet.google.com/abc-defg-hij');
	await field(page, 'Teléfono de contacto (opcional)').fill('044 (664) 123-45-67');
	await audit(page, 'profile-filled');
	await button(page, 'Continuar').click();
	await see(page, 'Paso 2 de 3');

	const { displayName, modes, timezone, contactPhone, videoLink } = await practice.api.get('/me');
	assert.deepEqual(
		{ displayName, modes, timezone, contactPhone, videoLink },
		{
			displayName: LONG_NAME,
			modes: ['in_person', 'online'],
			timezone: 'America/Tijuana',
			contactPhone: '+526641234567',
			videoLink: 'https://meet.google.com/abc-defg-hij',
		},
	);
});

test('each step resumes after a restart or on another phone, and signing out is always possible', async () => {
	const practice = await world.practice({ account: false, availability: false, pro: false });
	const page = await world.open(practice);
	await see(page, 'Paso 2 de 3');
	await button(page, 'Atrás').click();
	assert.equal(await field(page, 'Tu nombre').inputValue(), practice.me.displayName);

	const { url } = await practice.api.post('/calendar/authorize');
	await practice.api.post(
		'/calendar/connect',
		await world.standIns.google.consent({ url, account: 'otra@gmail.com' }),
	);
	await page.reload();
	await see(page, 'Paso 3 de 3');

	await button(page, 'Tu cuenta').click();
	await audit(page, 'account-menu');
	await button(page, 'Cerrar sesión').click();
	await button(page, 'Entrar').waitFor();
	assert.equal((await practice.api.request('GET', '/me')).status, 401);
});

test('the preview comes from the real calendar, and bad ranges are explained in place', async () => {
	const practice = await world.practice({ availability: false, pro: false });
	await world.api.post(eventsOf(practice), eventTimes(world.next(1, '10:00')));
	const page = await world.open(practice);
	await see(page, 'Primer horario libre');
	await audit(page, 'hours');
	for (const day of ['martes', 'miércoles', 'jueves', 'viernes'])
		await page.getByRole('switch', { name: `Atiendo el ${day}` }).click();
	await button(page, /^Lunes/).click();
	await pick(page, /^Desde, horario 1/, '10:00');
	await see(page, 'Primer horario libre: lunes 11, 11:10');
	await shown(page, '11:10 a 12:00').scrollIntoViewIfNeeded();
	await audit(page, 'hours-preview');

	await button(page, 'Agregar horario al lunes').click();
	const problems = {
		'13:00': /se encima con el de 10:00 a 14:00/,
		'20:00': /debe terminar después de empezar/,
		'18:30': /es muy corto.*60 minutos/,
	};
	for (const [start, problem] of Object.entries(problems)) {
		await pick(page, /^Desde, horario 2/, start);
		await see(page, problem);
		assert.ok(await button(page, 'Terminar').isDisabled());
	}
	await audit(page, 'hours-problem');
});

test('hours are copied to other days, and survive a failed save', async () => {
	const practice = await world.practice({ availability: false });
	const page = await world.open(practice);
	await choice(page, 'Turno partido').click();
	await button(page, /^Lunes/).click();
	await button(page, 'Quitar horario 1 del lunes').click();
	await button(page, /^Copiar a otros días/).click();
	await page.getByRole('checkbox', { name: 'Viernes' }).click();
	await page.getByRole('checkbox', { name: 'Sábado' }).click();
	await audit(page, 'hours-copy');
	await button(page, 'Copiar horario').click();
	await button(page, 'Reducir duración de la cita').click();
	await button(page, 'Aumentar descanso entre citas').click();

	await failOnce(page, 'PUT', '/availability');
	await button(page, 'Terminar').click();
	await see(page, 'No se pudo guardar');
	await button(page, 'Reintentar').click();
	await see(page, 'Tu asistente está activo');

	const { windows, slotMinutes, bufferMinutes } = await practice.api.get('/availability');
	assert.deepEqual([slotMinutes, bufferMinutes], [45, 15]);
	assert.deepEqual(windows.map(({ weekday, start }) => `${weekday} ${start}`).sort(), [
		'1 16:00',
		'2 16:00',
		'3 16:00',
		'4 16:00',
		'5 09:00',
		'5 16:00',
		'6 16:00',
	]);
});

test('dragging the slider changes the duration', async () => {
	const page = await world.open(await world.practice({ availability: false }));
	const slider = page.getByRole('slider', { includeHidden: true }).first();
	await slider.scrollIntoViewIfNeeded();
	await slider.hover();
	const { x, y, width, height } = await slider.boundingBox();
	await page.mouse.down();
	await page.mouse.move(x + width + 20, y + height / 2, { steps: 5 });
	await page.mouse.up();
	await see(page, '180 min');
	await eventually(async () =>
		assert.ok(await button(page, 'Aumentar duración de la cita').isDisabled()),
	);
});
