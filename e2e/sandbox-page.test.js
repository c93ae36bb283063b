import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startSandbox } from '#testing/harness';
import { audit } from './support/audit.js';
import { button, field, launchBrowser, newPhone, see } from './support/browser.js';

const DESKTOP = { width: 1360, height: 860 };

let browser;
before(async () => (browser = await launchBrowser()));
after(() => browser.close());

async function openPage(t, { demo = true, ...options } = {}) {
	const world = await startSandbox({ demo });
	// The browser's own zone is far from the practice's, and must not show.
	const page = await newPhone(browser, { timezoneId: 'Asia/Tokyo', ...options });
	t.after(() => page.context().close().then(world.close));
	await page.goto(world.url);
	await see(page, 'Eres el paciente');
	return { world, page };
}

async function write(page, text) {
	await field(page, 'Mensaje').fill(text);
	await button(page, 'Enviar').click();
}

async function bookMondayAtNine(page) {
	await button(page, 'Enviar').click();
	await button(page, 'Acepto').click();
	await see(page, /nombre/i);
	await write(page, 'Eva Luna');
	const lists = page.getByRole('log').getByRole('button', { name: /horarios/i });
	await lists.waitFor();
	await write(page, 'mejor el lunes');
	await lists.nth(1).click();
	await page
		.getByRole('dialog')
		.getByRole('button', { name: /\b9:00/ })
		.click();
	await see(page, /agendada/);
}

async function moveClockTo(page, localTime) {
	await button(page, 'Ir a…').click();
	await page.getByLabel('Fecha y hora').fill(localTime);
	await button(page, 'Adelantar').click();
}

test('a patient books, and moving the clock brings reminders whose buttons work', async (t) => {
	const { page } = await openPage(t, { viewport: DESKTOP });
	await bookMondayAtNine(page);
	const event = button(page, /Eva Luna.*09:00–09:50/);
	await event.waitFor();

	await moveClockTo(page, '2027-01-10T09:05');
	await button(page, 'Confirmar').click();
	await see(page, /confirmada/);

	await moveClockTo(page, '2027-01-11T07:05');
	await page.locator('.bubble', { hasText: 'Ya está confirmada' }).getByText('Cancelar').click();
	await see(page, /cancelada/);
	await event.waitFor({ state: 'detached' });
});

test('an appointment moved in the calendar reaches the patient, on a phone too', async (t) => {
	const { page } = await openPage(t);
	await audit(page, 'sandbox');
	await bookMondayAtNine(page);
	await button(page, /Eva Luna/).click();
	await page.getByLabel('Inicio').fill('12:00');
	await button(page, 'Guardar').click();
	await see(page, 'El fin debe ser posterior al inicio.');
	await page.getByLabel('Fin', { exact: true }).fill('12:50');
	await button(page, 'Guardar').click();
	await button(page, '+1 h').click();
	await see(page, /cambió de horario.*12:00/);
});

test("a new patient pastes another practice's link, and markup stays text", async (t) => {
	const { world, page } = await openPage(t);
	const other = await world.practice({ profile: { displayName: 'Dr. <i>Ruiz</i>' } });
	await button(page, 'Nuevo paciente').click();
	await button(page, 'Abrir chat').click();
	await page.getByRole('dialog').waitFor({ state: 'hidden' });
	await write(page, other.me.link);
	await see(page, 'Dr. <i>Ruiz</i>');
	await button(page, 'Enviar una nota de voz').click();
	await see(page, 'Nota de voz');
	await write(page, 'quiero hablar con una persona');
	await page.getByRole('listitem').locator('strong').first().waitFor();
	const [{ waPhone }] = await other.conversations();
	assert.equal(waPhone, '+525570000002');
});

test('the page links to the app, unless the sandbox is empty', async (t) => {
	const linksToApp = ({ page }) => page.getByRole('link', { name: 'Abrir la app' }).isVisible();
	assert.equal(await linksToApp(await openPage(t)), true);
	const empty = await openPage(t, { demo: false });
	await see(empty.page, 'Sin demo');
	assert.equal(await linksToApp(empty), false);
});
