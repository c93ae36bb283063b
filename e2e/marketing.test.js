import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { apiOf, consent, failOnce, longEmail, NEWS, typeCredentials } from './support/account.js';
import { withApp } from './support/app.js';
import { audit } from './support/audit.js';
import { button, eventually, openTab, see } from './support/browser.js';

const world = withApp();

const box = (page) => page.getByRole('checkbox', { name: NEWS });
const toggle = (page, state) => page.getByRole('switch', { name: NEWS, ...state });

const csvRows = async (path) =>
	(await world.api.get(`/sandbox/marketing/${path}`)).trim().split('\n').slice(1);

/** The consent record of an address, as "value place" for each change. */
async function record(email) {
	const rows = await csvRows(`history/${createHash('sha256').update(email).digest('hex')}`);
	return rows.map(
		(row) =>
			`${row.match(/\b(true|false)\b/)[0]} ${row.match(/\b(signup|paywall|settings|link)\b/)[0]}`,
	);
}

const recordBecomes = (email, changes) =>
	eventually(async () => assert.deepEqual(await record(email), changes));

test('the sign-up box starts unticked, names the address, and is saved with the account', async () => {
	const page = await world.open();
	assert.equal(await box(page).isChecked(), false);
	await typeCredentials(page, ' Casilla@Example.com');
	await see(page, 'ofertas de Citas en casilla@example.com');
	await box(page).click();
	await button(page, 'Crear cuenta').click();
	await see(page, 'Paso 1 de 3');
	assert.deepEqual(await record('casilla@example.com'), ['true signup']);
});

for (const ticked of [true, false]) {
	test(`Google sign-up saves the box as ${ticked}, and signing in again never changes it`, async () => {
		for (const tick of [ticked, !ticked]) {
			const page = await world.open();
			if (tick) await box(page).click();
			await consent(page, 'Continuar con Google', `google.${ticked}@gmail.com`);
			await see(page, 'Paso 1 de 3');
			assert.equal((await (await apiOf(page)).get('/me')).marketingOptIn, ticked);
		}
	});
}

test("the Paywall's toggle saves without a purchase, and Settings shows it with its date", async () => {
	const practice = await world.practice({ pro: false, email: longEmail('pro') });
	const page = await world.open(practice, '/paywall');
	await toggle(page).click();
	await recordBecomes(practice.email, ['true paywall']);
	await audit(page, 'marketing-paywall');
	await button(page, 'Ahora no').click();
	await openTab(page, 'Ajustes');
	await see(page, 'Activado desde el 6 de enero de 2027.');

	await toggle(page, { checked: true }).click();
	await see(page, 'Desactivado desde el 6 de enero de 2027.');
	assert.deepEqual(await record(practice.email), ['true paywall', 'false settings']);
	assert.equal((await practice.api.get('/me')).entitlement.active, false);
});

test('a failed save rolls the toggle back, and Retry saves it', async () => {
	const practice = await world.practice();
	const page = await world.open(practice, '/settings');
	await failOnce(page, 'PATCH', '/me');
	await toggle(page).click();
	await see(page, 'No se guardó tu elección');
	assert.equal(await toggle(page).isChecked(), false);
	await button(page, 'Reintentar').scrollIntoViewIfNeeded();
	await audit(page, 'marketing-failed');
	await button(page, 'Reintentar').click();
	await see(page, 'Activado desde');
	assert.deepEqual(await record(practice.email), ['true settings']);
});

test('taps that outrun a slow server show at once and end on the last', async () => {
	const practice = await world.practice();
	const page = await world.open(practice, '/settings');
	await toggle(page).waitFor();
	let release;
	const released = new Promise((resolve) => (release = resolve));
	await page.route('**/me', (route) => released.then(() => route.continue()));
	for (const checked of [false, true, false]) await toggle(page, { checked }).click();
	await toggle(page, { checked: true }).waitFor();
	release();
	await see(page, 'Activado desde');
	assert.deepEqual(await record(practice.email), [
		'true settings',
		'false settings',
		'true settings',
	]);
});

test('offline, the toggle is disabled until the network is back', async () => {
	const page = await world.open(await world.practice(), '/settings');
	await toggle(page).waitFor();
	await page.context().setOffline(true);
	await see(page, 'Sin conexión');
	assert.ok(await toggle(page).isDisabled());
	await audit(page, 'settings-offline');
	await page.context().setOffline(false);
	await toggle(page).click();
	await see(page, 'Activado desde');
});

test('from the export to the unsubscribe page to the toggle showing off', async () => {
	const practice = await world.practice();
	const page = await world.open(practice, '/settings');
	await toggle(page).click();
	await see(page, 'Activado desde');
	await openTab(page, 'Agenda');
	const exported = async () =>
		(await csvRows('export')).find((row) => row.includes(practice.email));

	const mailReader = await page.context().newPage();
	await mailReader.goto((await exported()).match(/http[^,"]+\/baja\/[^,"]+/)[0]);
	assert.ok(await exported(), 'opening the link changes nothing');
	await button(mailReader, 'Dejar de recibir correos').click();
	await see(mailReader, 'Te diste de baja');
	await mailReader.close();
	assert.equal(await exported(), undefined);

	await openTab(page, 'Ajustes');
	await see(page, 'Desactivado desde');
	assert.equal(await toggle(page).isChecked(), false);
});
