// Steps that the tests of the Agenda, the Inbox and Patients share.
import { HOUR } from '#server/clock';
import { button } from './browser.js';

export const LONG_PATIENT = 'María Guadalupe de los Ángeles Hernández Villaseñor';

/** A patient who has accepted the notice and given a name. */
export async function joinedPatient(world, practice, name = 'Luis Pérez') {
	const patient = world.patient();
	await patient.join(practice, name);
	return patient;
}

/** A practice whose one patient has booked next Monday at 9:00. */
export async function practiceWithVisit(world, name) {
	const practice = await world.practice();
	const patient = await joinedPatient(world, practice, name);
	const appointment = await patient.book(practice, 'quiero una cita el lunes', /\b9:00/);
	return { practice, patient, appointment };
}

export const eventsOf = ({ account }) => `/sandbox/google/${account}/events`;

/** The times of a Google event. */
export const eventTimes = (start, length = HOUR) => ({
	start: { dateTime: new Date(start).toISOString() },
	end: { dateTime: new Date(start + length).toISOString() },
});

/** In the Agenda or the time picker, from this week. */
export async function showNextMonday(page) {
	await button(page, 'Semana siguiente').click();
	await button(page, /^lun \d/).click();
}

/** The card that says all of `texts`. */
export const card = (page, ...texts) =>
	texts.reduce((cards, hasText) => cards.filter({ hasText }), page.getByRole('button'));

export const choice = (page, name) => page.getByRole('radio', { name, exact: true });

export async function fromMenu(page, action) {
	await button(page, 'Más opciones').click();
	await button(page, action).click();
}

/** All that the app has written to the device. */
export const storedOn = (page) => page.evaluate(() => JSON.stringify(localStorage));

const isApiCall = ({ pathname }) => !pathname.startsWith('/app');

/** The app's own files still load, as they do on a phone. `onCall` fails or holds back each call. */
export async function cutOffServer(page, onCall = (route) => route.abort()) {
	await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
	await page.route(isApiCall, onCall);
}
