import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#server/clock';
import { failOnce } from './support/account.js';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, see } from './support/browser.js';

const world = withApp();

const TRIAL = 'Empezar prueba gratis';
const LIVE = 'Tu asistente está activo';

async function atPaywall() {
	const practice = await world.practice({ pro: false });
	const page = await world.open(practice);
	await button(page, 'Activar Pro').click();
	return { practice, page };
}

test('it says what each plan charges and when, and a purchase leads to the Agenda', async () => {
	const { page, practice } = await atPaywall();
	await page
		.getByRole('radio', { name: /14 días gratis.*\$299\sMXN al mes/, checked: true })
		.waitFor();
	await see(page, /Hoy no pagas\. El 20 de enero de 2027 se cobran \$299/);
	await audit(page, 'paywall');
	await page.getByRole('radio', { name: /\$2,990\sMXN al año/ }).click();
	await see(page, /Hoy se cobran \$2,990\sMXN \(IVA incluido\) y se renueva cada año/);
	await button(page, 'Suscribirme').click();
	await see(page, LIVE);
	assert.equal((await practice.api.get('/billing/entitlement')).product, 'yearly');
});

test('a refusal stays on the Paywall with its cause', async () => {
	const { page } = await atPaywall();
	const error = { code: 'store_unavailable', message: 'La tienda rechazó el pago.' };
	await page.route('**/billing/purchase', (route) =>
		route.fulfill({ status: 409, json: { error } }),
	);
	await button(page, TRIAL).click();
	await see(page, error.message);
	await button(page, 'Ahora no').click();
	await see(page, 'Tu asistente no está activo');
});

test('an unreachable store offers a retry, for the products and for the purchase', async () => {
	const page = await world.open(await world.practice({ pro: false }));
	await failOnce(page, 'GET', '/billing/entitlement');
	await failOnce(page, 'POST', '/billing/purchase');
	await button(page, 'Activar Pro').click();
	await button(page, 'Reintentar').click();
	await button(page, TRIAL).click();
	await see(page, 'No se pudo contactar a la tienda');
	await audit(page, 'paywall-unreachable');
	await button(page, 'Reintentar').click();
	await see(page, LIVE);
});

test('Restore says when there is nothing, and finds a purchase made on another phone', async () => {
	const { page, practice } = await atPaywall();
	await button(page, 'Restaurar compras').click();
	await see(page, 'No encontramos una suscripción activa');
	await practice.api.post('/billing/purchase', { productId: 'yearly' });
	await button(page, 'Restaurar compras').click();
	await see(page, LIVE);
});

test('once the trial has ended it is not offered again', async () => {
	const practice = await world.practice({ pro: 'monthly' });
	await world.advance(15 * DAY);
	const page = await world.open(practice, '/settings/subscription');
	await see(page, 'Terminó el 20 de enero de 2027');
	await audit(page, 'subscription');
	await button(page, 'Ver planes').click();
	await see(page, /Hoy se cobran \$299/);
	assert.equal(await page.getByText('días gratis').count(), 0);
	await button(page, 'Suscribirme').click();
	await see(page, 'Sin citas');
});
