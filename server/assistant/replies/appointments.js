import { placeOf } from '#server/wording/appointment-messages';
import { capitalised, whenOf } from '#server/wording/dates';
import { appointmentTapId } from '#server/wording/taps';
import { BOOK, buttons, timeChoices } from './options.js';

export const NOT_THAT_DAY = 'No tienes cita en esa fecha u hora.';
export const NOTHING_TO_MOVE = 'No tienes citas próximas, pero puedo agendarte una.';
export const ONE_AT_A_TIME = 'Vamos una por una; al terminar la primera, pídeme la siguiente.';

const when = (practice, appointment) => whenOf(practice.timezone, appointment.startAt);

const optionsFor = (practice, { id, startAt }, titles) => buttons(practice, titles, id, startAt);

/** The appointments that the patient has ahead. */
export function standing(practice, appointments) {
	const [only] = appointments;
	if (!only) return { text: 'No tienes citas próximas.', options: buttons(practice, BOOK) };
	const describe = (appointment) =>
		`${when(practice, appointment)}${appointment.status === 'confirmed' ? ' (confirmada)' : ''}`;
	if (appointments.length === 1) {
		return {
			text: `Tu cita es el ${describe(only)}\nModalidad: ${placeOf(practice, only.mode)}`,
			options: optionsFor(practice, only, { change: 'Cambiar cita', cancel: 'Cancelar cita' }),
		};
	}
	const lines = appointments.map((appointment) => `• ${capitalised(describe(appointment))}`);
	const places = new Set(appointments.map(({ mode }) => placeOf(practice, mode)));
	const withPlaces =
		places.size === 1
			? [...lines, `Modalidad: ${[...places]}`]
			: lines.map((line, index) => `${line}, ${placeOf(practice, appointments[index].mode)}`);
	return {
		text: ['Tus próximas citas:', ...withPlaces].join('\n'),
		options: buttons(practice, { change: 'Cambiar una', cancel: 'Cancelar una' }),
	};
}

export const cancelQuestion = (practice, appointment) => ({
	text: `¿Cancelo tu cita del ${when(practice, appointment)}?`,
	options: optionsFor(practice, appointment, {
		cancel_yes: 'Sí, cancelar',
		keep: 'No, conservarla',
		change: 'Mejor cambiarla',
	}),
});

export const attendQuestion = (practice, appointment) => ({
	text: `¿Confirmas que asistirás a tu cita del ${when(practice, appointment)}?`,
	options: optionsFor(practice, appointment, {
		reminder_confirm: 'Sí, asistiré',
		reminder_change: 'Cambiar cita',
		cancel: 'Cancelar cita',
	}),
});

const VERBS = { change: 'cambiar', cancel: 'cancelar', confirm: 'confirmar' };

export function whichQuestion(practice, action, appointments) {
	const starts = appointments.map(({ startAt }) => startAt);
	const { lines, options } = timeChoices(practice, starts, (_, index) =>
		appointmentTapId(practice, action, appointments[index]),
	);
	const verb = VERBS[action.replace('reminder_', '')];
	return { text: `¿Cuál cita quieres ${verb}?\n${lines}`, options, listLabel: 'Ver mis citas' };
}

export const confirmed = (practice, appointment) => ({
	text: `Gracias, tu cita con ${practice.displayName} del ${when(practice, appointment)} quedó confirmada.`,
});

export const unconfirmed = (practice, appointment) => ({
	text: `Sin problema, tu cita del ${when(practice, appointment)} sigue en pie. Avísame cuando sepas.`,
	options: optionsFor(practice, appointment, {
		confirm: 'Confirmar',
		change: 'Cambiar',
		cancel: 'Cancelar',
	}),
});

export const kept = (practice, appointment) => ({
	text: `De acuerdo, tu cita del ${when(practice, appointment)} sigue en pie.`,
});
