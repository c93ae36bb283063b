import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createResetLink } from '#server/accounts/password-reset';
import { unsubscribeUrl } from '#server/marketing/unsubscribe-link';
import { tryPassword } from '#testing/accounts';
import { startSandbox } from '#testing/harness';
import { audit } from './support/audit.js';
import { button, launchBrowser, newPhone, see } from './support/browser.js';

const LONG_NAME = 'Dra. María Guadalupe Fernández de Castro y Villaseñor, Especialista en Niños';

let world, browser, page;
before(async () => {
	[world, browser] = await Promise.all([startSandbox(), launchBrowser()]);
	page = await newPhone(browser);
});
after(() => Promise.all([browser.close(), world.close()]));

/** Links inside a paragraph are exempt from the size of a target, so the audit leaves them out. */
async function auditPage(name) {
	await page.evaluate(() => {
		for (const link of document.querySelectorAll('p a')) {
			link.ariaHidden = 'true';
			link.tabIndex = -1;
		}
	});
	await audit(page, `page-${name}`);
}

test('the notices, the terms and a bad link fit a phone', async () => {
	const { me } = await world.practice({
		profile: { displayName: LONG_NAME, contactPhone: '5512345678' },
	});
	for (const [name, url] of Object.entries({ ...me.links, bad: `${world.url}/baja/x` })) {
		await page.goto(url);
		await auditPage(name);
	}
});

test('a professional unsubscribes, undoes it, resets the password and deletes the account', async () => {
	const { id, email, api } = await world.practice();
	await api.patch('/me', { marketingOptIn: true });
	await page.goto(unsubscribeUrl(world.core, id));
	await auditPage('unsubscribe');
	await button(page, 'Dejar de recibir correos').click();
	await see(page, 'Te diste de baja');
	await auditPage('unsubscribed');
	await button(page, 'Volver a recibirlos').click();
	await see(page, 'Seguirás recibiendo novedades');

	await page.goto(await createResetLink(world.core, id));
	await auditPage('reset');
	await page.getByLabel('Contraseña nueva').fill('mi clave nueva');
	await button(page, 'Guardar contraseña').click();
	await see(page, 'Tu contraseña cambió');

	await page.goto(`${world.url}/eliminar-cuenta`);
	await page.getByLabel('Correo').fill(email);
	await page.getByLabel('Escribe ELIMINAR').fill('eliminar');
	await page.getByLabel('Contraseña').fill('equivocada');
	await button(page, 'Eliminar mi cuenta').click();
	await see(page, 'El correo o la contraseña no son correctos.');
	await auditPage('deletion');
	await page.getByLabel('Contraseña').fill('mi clave nueva');
	await button(page, 'Eliminar mi cuenta').click();
	await see(page, 'Eliminamos tu cuenta');
	assert.equal((await tryPassword(world, email, 'mi clave nueva')).status, 401);
});
