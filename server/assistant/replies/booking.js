import { MODE_LABELS } from '#schemas/appointment';
import { zoneNote } from '#server/wording/appointment-messages';
import { capitalised, dayOf, shortWhenOf, timeOf, whenOf } from '#server/wording/dates';
import { tapId } from '#server/wording/taps';

export const SLOT_GONE = 'Ese horario ya no está disponible.';
export const JUST_CANCELLED = 'Tu cita se canceló, pero puedo agendarla de nuevo.';
export const NO_SLOTS = 'Por ahora no hay horarios libres.';
export const NOTHING_TO_MOVE = 'No tienes citas próximas, pero puedo agendarte una.';

export const tooManyAppointments = (count) =>
	`Ya tienes ${count} citas próximas, el máximo que puedo agendarte yo.`;

export const openUntil = ({ timezone }, instant) =>
	`La agenda está abierta hasta el ${dayOf(timezone, instant)}.`;

export const modeQuestion = (practice, goal) => ({
	text: '¿Prefieres tu cita presencial o en línea?',
	options: Object.entries(MODE_LABELS).map(([mode, title]) => ({
		id: tapId(practice, mode, goal.id),
		title,
	})),
});

/** The same times as numbered lines and as options, so that typing and tapping both work. */
export function timeChoices({ timezone }, starts, idOf) {
	const lines = starts.map(
		(start, index) =>
			`${index + 1}. ${capitalised(dayOf(timezone, start))}, ${timeOf(timezone, start)}`,
	);
	const options = starts.map((start, index) => ({
		id: idOf(start, index),
		title: shortWhenOf(timezone, start),
		description: capitalised(dayOf(timezone, start)),
	}));
	return { lines: lines.join('\n'), options };
}

const INTRODUCTIONS = {
	nearest: 'No tengo lugar en ese horario. Lo más cercano',
	again: 'Ya te mostré todo lo que tengo libre. De nuevo',
	other: 'Tengo libre',
};

function situationLine({ timezone }, { moving, existing, name }) {
	if (moving) return `Cambiemos tu cita del ${whenOf(timezone, moving.startAt)}`;
	return (
		existing &&
		`Ya tienes cita el ${whenOf(timezone, existing.startAt)} Esta sería otra más, a nombre de ${name}.`
	);
}

/** `moving` is the appointment to move; `existing`, one that the patient may have meant to move. */
export function slotQuestion(practice, goal, { slots, fit, moving, existing, name }) {
	const { lines, options } = timeChoices(practice, slots, (start) =>
		tapId(practice, 'slot', goal.id, start),
	);
	const mode =
		practice.modes.length > 1 ? `, para cita ${MODE_LABELS[goal.mode].toLowerCase()}` : '';
	const introduction = `${INTRODUCTIONS[fit] ?? INTRODUCTIONS.other}${mode}${zoneNote(practice, goal.mode)}:`;
	const question =
		slots.length === 1
			? '¿Te queda bien? Si no, dime qué día u hora prefieres.'
			: 'Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.';
	return {
		text: [
			situationLine(practice, { moving, existing, name }),
			`${introduction}\n${lines}`,
			question,
		]
			.filter(Boolean)
			.join('\n\n'),
		options: [
			...options,
			{ id: tapId(practice, 'more', goal.id), title: 'Otro día u hora' },
			...(existing ? [{ id: tapId(practice, 'instead', goal.id), title: 'Cambiar mi cita' }] : []),
		],
		listLabel: slots.length > 1 ? 'Ver horarios' : undefined,
	};
}
