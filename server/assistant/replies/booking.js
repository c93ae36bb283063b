import { MODE_LABELS } from '#schemas/appointment';
import { zoneNote } from '#server/wording/appointment-messages';
import { dayOf, whenOf } from '#server/wording/dates';
import { tapId } from '#server/wording/taps';
import { buttons, timeChoices } from './options.js';

export const SLOT_GONE = 'Ese horario ya no está disponible.';
export const JUST_CANCELLED = 'Tu cita se canceló, pero puedo agendarla de nuevo.';
export const NO_SLOTS = 'Por ahora no hay horarios libres.';
export const WHICH_SLOT = 'Solo me falta saber cuál horario prefieres.';
export const WHEN_YOU_DECIDE =
	'Con gusto. Aún no aparto ningún horario; cuando decidas, dime cuál.';

export const tooManyAppointments = (count) =>
	`Ya tienes ${count} citas próximas, el máximo que puedo agendarte yo.`;

export const openUntil = ({ timezone }, instant) =>
	`La agenda está abierta hasta el ${dayOf(timezone, instant)}.`;

export const modeQuestion = (practice, goal) => ({
	text: '¿Prefieres tu cita presencial o en línea?',
	options: buttons(practice, MODE_LABELS, goal.id),
});

export const letUsMove = ({ timezone }, { startAt }) =>
	`Cambiemos tu cita del ${whenOf(timezone, startAt)}`;

export function alreadyBooked({ timezone }, appointments, name) {
	const held =
		appointments.length === 1
			? `cita el ${whenOf(timezone, appointments[0].startAt)}`
			: `${appointments.length} citas próximas.`;
	return `Ya tienes ${held} Esta sería otra más${name ? `, a nombre de ${name}` : ''}.`;
}

function shortfall(fit, wish) {
	if (fit === 'again') return 'Ya te mostré todos los horarios. ';
	if (fit !== 'nearest') return '';
	return `No tengo lugar en ${wish.namesHour ? 'ese horario' : 'esa fecha'}. `;
}

function modeNote(practice, mode) {
	const label = practice.modes.length > 1 ? ` para cita ${MODE_LABELS[mode].toLowerCase()}` : '';
	return `${label}${zoneNote(practice, mode)}`;
}

function offerOfOne(practice, goal, start) {
	const question = goal.moving ? '¿Paso tu cita a ese horario?' : '¿Te agendo en ese horario?';
	return `Tengo libre${modeNote(practice, goal.mode)} el ${whenOf(practice.timezone, start)}\n\n${question} Si no, dime qué día u hora prefieres.`;
}

function offerOfSeveral(practice, goal, lines, fit) {
	const opening = fit === 'nearest' ? 'Lo más cercano' : 'Tengo libre';
	return `${opening}${modeNote(practice, goal.mode)}:\n${lines}\n\n¿Cuál te queda? Escribe su número, o dime otro día u hora.`;
}

/** `purpose` goes before the list. `mayMeanMove`: the patient may want a move, not another visit. */
export function slotQuestion(practice, goal, { slots, fit, purpose, mayMeanMove }) {
	const { lines, options } = timeChoices(practice, slots, (start) =>
		tapId(practice, 'slot', goal.id, start),
	);
	const isList = slots.length > 1;
	const offer = isList
		? offerOfSeveral(practice, goal, lines, fit)
		: offerOfOne(practice, goal, slots[0]);
	const ways = { more: 'Otro día u hora', ...(mayMeanMove && { instead: 'Cambiar mi cita' }) };
	return {
		text: [purpose, `${shortfall(fit, goal.wish)}${offer}`].filter(Boolean).join('\n\n'),
		options: [...options, ...buttons(practice, ways, goal.id)],
		listLabel: isList ? 'Ver horarios' : undefined,
	};
}
