// What a professional does on the account screens, for the tests that pass through them.
import { apiClient } from '#sandbox/practice-setup';
import { PASSWORD } from '#testing/harness';
import { button, field, see } from './browser.js';

export const LONG_NAME = 'Dra. María de los Ángeles Guadalupe Hernández Villaseñor y Castañeda';
export const longEmail = (tag) =>
	`maria.de.los.angeles.hernandez.villasenor.${tag}@consultoriosdelvalle.com.mx`;

export const NEWS = /Novedades por correo/;

export async function typeCredentials(page, email, password = PASSWORD) {
	await field(page, 'Correo').fill(email);
	await field(page, 'Contraseña').fill(password);
}

/** Opens the select whose label matches, and picks an option. */
export async function pick(page, label, option) {
	await button(page, label).click();
	const choice = page.getByRole('radio', { name: option, exact: typeof option === 'string' });
	await choice.click();
	await choice.waitFor({ state: 'detached' });
}

export async function openGoogle(page, buttonName) {
	const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, buttonName).click()]);
	await popup.getByLabel('Cuenta de Google').waitFor();
	return popup;
}

/** Goes through Google's simulated page, first unticking the box whose label matches `withhold`. */
export async function consent(page, buttonName, account, { withhold } = {}) {
	const popup = await openGoogle(page, buttonName);
	await popup.getByLabel('Cuenta de Google').fill(account);
	if (withhold) await popup.getByLabel(withhold).uncheck();
	await Promise.all([
		popup.waitForEvent('close'),
		button(popup, 'Permitir').click({ noWaitAfter: true }),
	]);
}

/** From the first step to the Paywall, changing none of the proposals. */
export async function onboard(page, account) {
	await field(page, 'Tu nombre').fill('Dra. Sofía Peña');
	await pick(page, /^Especialidad/, 'Nutrición');
	await field(page, 'Dirección del consultorio').fill('Av. Juárez 20, Centro');
	await button(page, 'Continuar').click();
	await consent(page, 'Conectar Google Calendar', account);
	await button(page, 'Continuar').click();
	await button(page, 'Terminar').click();
	await see(page, 'Activa tu asistente');
}

/** The API as whoever is signed in on this page. */
export async function apiOf(page) {
	const token = await page.evaluate(() => sessionStorage.getItem('citas.token'));
	return apiClient(new URL(page.url()).origin, token);
}

/** Answers the page's next such call with a 503, as a proxy would while the server restarts. */
export async function failOnce(page, method, path) {
	let failed = false;
	await page.route(
		(url) => url.pathname === path,
		(route) => {
			if (failed || route.request().method() !== method) return route.fallback();
			failed = true;
			return route.fulfill({ status: 503, body: 'Service Unavailable' });
		},
	);
}
