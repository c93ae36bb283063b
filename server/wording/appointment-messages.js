import { MEXICO_ZONES } from '#schemas/profile';
import { TEMPLATES, templateText } from '#server/services/whatsapp/templates';
import { whenOf } from './dates.js';
import { appointmentTapId, tapId } from './taps.js';

// What each template's buttons do, in their order. Only a reminder's cancel without asking again.
const BUTTON_ACTIONS = {
	reminder: ['reminder_confirm', 'reminder_change', 'reminder_cancel'],
	reminderConfirmed: ['reminder_change', 'reminder_cancel'],
	booked: ['change', 'cancel'],
	moved: ['change', 'cancel'],
	cancelled: ['book'],
	messageWaiting: ['read'],
	emergency: ['human'],
};

/** An online patient may live in another zone. */
export function zoneNote({ timezone }, mode) {
	const city = MEXICO_ZONES.find(({ id }) => id === timezone)?.city;
	return mode === 'online' ? ` (hora de ${city ?? timezone})` : '';
}

export function placeOf(practice, mode) {
	const { address, videoLink } = practice;
	if (mode === 'in_person') return address ? `presencial, en ${address}` : 'presencial';
	return `en línea${zoneNote(practice, mode)}${videoLink ? `, en ${videoLink}` : ''}`;
}

/** The same words as free text with buttons and as a template; the outbox picks which one goes. */
function inBothForms(template, values, payloads) {
	return {
		text: templateText(template, values),
		options: TEMPLATES[template].buttons.map((title, index) => ({ id: payloads[index], title })),
		asTemplate: { template, values, payloads },
	};
}

export function appointmentMessage(template, practice, appointment) {
	const values = {
		practice: practice.displayName,
		when: whenOf(practice.timezone, appointment.startAt),
		place: placeOf(practice, appointment.mode),
	};
	const payloads = BUTTON_ACTIONS[template].map((action) =>
		appointmentTapId(practice, action, appointment),
	);
	return inBothForms(template, values, payloads);
}

export const practiceMessage = (template, practice) =>
	inBothForms(
		template,
		{ practice: practice.displayName },
		BUTTON_ACTIONS[template].map((action) => tapId(practice, action)),
	);

/** One number serves many practices, so a message says whose it is. */
export const signed = ({ displayName }, text) => (displayName ? `*${displayName}*\n${text}` : text);
