import { addWeeks, startOfWeek } from 'date-fns';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';
import { adoptCalendar, withCalendar } from '#server/calendar/connection';
import { Refusal } from '#server/http/refusal';
import { loadPractice } from '#server/practice';
import { GoogleError } from '#server/services/google/errors';
import { holderOf, issueToken, spendToken } from './one-time-tokens.js';
import { newState } from './return-address.js';

const PURPOSE = 'calendar_consent';

const CAUSES = {
	state_invalid: 'La autorización venció o ya se usó. Vuelve a intentarlo.',
	code_invalid: 'Google no aceptó la autorización. Vuelve a intentarlo.',
	scope_missing:
		'Faltó el permiso del calendario. En la pantalla de Google, marca la casilla para ver y editar tus eventos.',
	refresh_token_missing:
		'Google no dio acceso permanente al calendario. Vuelve a intentarlo y acepta todos los permisos.',
};

const refuse = (code) => new Refusal(400, code, CAUSES[code]);

// Derived instead of stored. Without the server's key, the state says nothing about it.
const verifierFor = (keys, state) => keys.hash('pkce', state);

export async function startConsent(core, professionalId, returnTo) {
	const state = newState(core.settings, returnTo);
	await core.transact((tx) => issueToken(tx, { purpose: PURPOSE, professionalId, token: state }));
	const codeVerifier = verifierFor(core.keys, state);
	return { url: core.google.consentUrl({ state, codeVerifier }), state };
}

/** Null when Google does not answer: the connection stands without the figure. */
async function countEventsThisWeek(core, practice) {
	const { timezone } = practice;
	const monday = startOfWeek(toZonedTime(core.clock.now(), timezone), { weekStartsOn: 1 });
	const [from, to] = [monday, addWeeks(monday, 1)].map((day) => +fromZonedTime(day, timezone));
	try {
		const events = await withCalendar(core, practice, (calendar) =>
			calendar.listEvents({ from, to }),
		);
		return events.length;
	} catch (error) {
		if (error instanceof GoogleError) return null;
		throw error;
	}
}

/** A failure leaves any earlier connection as it was. */
export async function finishConsent(core, professionalId, { code, state }) {
	// A consent link that was passed to someone else must not connect their calendar.
	if ((await holderOf(core, PURPOSE, state)) !== professionalId) throw refuse('state_invalid');
	const grant = await core.google
		.exchangeCode({ code, codeVerifier: verifierFor(core.keys, state) })
		.catch((error) => {
			throw error.kind === 'rejected' ? refuse('code_invalid') : error;
		});
	if (!grant.hasCalendarScope) throw refuse('scope_missing');
	if (!grant.refreshToken) throw refuse('refresh_token_missing');

	await core.transact(async (tx) => {
		if (!(await spendToken(tx, PURPOSE, state))) throw refuse('state_invalid');
		await adoptCalendar(tx, core.keys, professionalId, grant);
	});
	const practice = await loadPractice(core.db, professionalId);
	return {
		status: practice.calendarStatus,
		account: practice.calendarAccount,
		eventsThisWeek: await countEventsThisWeek(core, practice),
	};
}
