import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiOf, consent, longEmail, typeCredentials } from './support/account.js';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, field, openTab, see, shown } from './support/browser.js';

const world = withApp();

test('sign-up names mistakes beside their fields, and links to the notice and the terms', async () => {
	const page = await world.open();
	await see(page, 'Crea tu cuenta');
	await audit(page, 'sign-up');
	await typeCredentials(page, longEmail('alta'), 'corta');
	await button(page, 'Crear cuenta').click();
	await see(page, 'Usa al menos 8 caracteres.');
	await audit(page, 'sign-up-errors');

	for (const [name, title] of [
		['Aviso de privacidad', /privacidad/i],
		['Términos', /términos/i],
	]) {
		const [popup] = await Promise.all([
			page.waitForEvent('popup'),
			page.getByRole('link', { name }).click(),
		]);
		await popup.getByRole('heading', { level: 1, name: title }).waitFor();
		await popup.close();
	}
});

test('an address with capitals and spaces is the same account, at sign-up and at sign-in', async () => {
	const practice = await world.practice();
	const page = await world.open();
	await typeCredentials(page, ` ${practice.email.toUpperCase()} `);
	await button(page, 'Crear cuenta').click();
	await page.locator('[aria-label=Correo][aria-invalid=true]').waitFor();

	await button(page, 'Inicia sesión').click();
	await button(page, 'Entrar').waitFor();
	await field(page, 'Contraseña').fill('otra clave');
	await button(page, 'Entrar').click();
	await see(page, 'El correo o la contraseña no son correctos.');
	await button(page, 'Olvidé mi contraseña').click();
	await audit(page, 'sign-in');

	await field(page, 'Contraseña').fill(practice.password);
	await field(page, 'Contraseña').press('Enter');
	await see(page, 'Sin citas');
	assert.equal((await (await apiOf(page)).get('/me')).id, practice.id);
});

test('Google does not open a password account that has the same address', async () => {
	const practice = await world.practice();
	const page = await world.open(null, '/sign-in');
	await consent(page, 'Continuar con Google', practice.email);
	await see(page, 'No se pudo continuar con Google');
	assert.equal(await page.evaluate(() => sessionStorage.getItem('citas.token')), null);
});

test('a session that ended elsewhere leads to Sign in, and the next account sees nothing of it', async () => {
	const first = await world.practice({ profile: { displayName: 'Dr. Primero' } });
	const second = await world.practice({ profile: { displayName: 'Dra. Segunda' } });
	const page = await world.open(first, '/settings');
	await see(page, 'Dr. Primero');
	await page.context().setOffline(true);
	await see(page, 'Sin conexión');
	await first.api.post('/auth/logout');
	await page.context().setOffline(false);
	await see(page, 'Tu sesión terminó');

	await typeCredentials(page, second.email);
	await button(page, 'Entrar').click();
	await see(page, 'Sin citas');
	await openTab(page, 'Ajustes');
	await see(page, 'Dra. Segunda');
	assert.equal(await page.getByText('Dr. Primero').count(), 0);
});

test('a server that never answers ends in Retry, with what was typed', async () => {
	const practice = await world.practice();
	const page = await world.open(null, '/sign-in');
	await page.route('**/auth/login', () => {}, { times: 1 });
	await typeCredentials(page, practice.email);
	await button(page, 'Entrar').click();
	await page.getByRole('progressbar').waitFor();
	await see(page, 'El servidor tardó demasiado en responder.');
	await button(page, 'Reintentar').click();
	await see(page, 'Sin citas');
});

test('an unreachable server shows the banner and disables writes until it is back', async () => {
	const practice = await world.practice();
	const page = await world.open(null, '/sign-in');
	await typeCredentials(page, practice.email);
	await page.route(/\/(auth\/login|health)$/, (route) => route.abort('connectionrefused'));
	await button(page, 'Entrar').click();
	await see(page, 'Sin conexión');
	assert.ok(await button(page, 'Entrar').isDisabled());

	await page.unrouteAll();
	await shown(page, 'Sin conexión').waitFor({ state: 'hidden' });
	await button(page, 'Entrar').click();
	await see(page, 'Sin citas');
});

test('signed out, an inner or unknown address opens sign-up', async () => {
	for (const route of ['/settings/calendar', '/delete-account', '/no-existe', '/_sitemap']) {
		await button(await world.open(null, route), 'Crear cuenta').waitFor();
	}
});
