// Answers to a reminder act even while the assistant is silent or takes no bookings.
import { changeLeftToProfessional } from '../replies/safety.js';
import {
	ACTIONS,
	answerAboutAppointment,
	askToAttend,
	askToCancel,
	askWhich,
	awaitingConfirmation,
	findShown,
} from './appointments.js';
import { staleButton } from './fallbacks.js';

function answerButton(s) {
	const { action, subject, start } = s.message.tap;
	if (!action.startsWith('reminder_') || !Object.hasOwn(ACTIONS, action)) return null;
	const appointment = findShown(s, subject, start);
	if (!appointment) return staleButton(s);
	if (action !== 'reminder_change') return ACTIONS[action](s, appointment);
	return s.silenced
		? { reply: { text: changeLeftToProfessional(s.practice) }, alert: 'message' }
		: null;
}

function answerWord(s) {
	const { keyword } = s.reading;
	const reminded = s.appointments.filter(({ remindedAt }) => remindedAt);
	if (reminded.length === 0 || !['confirm', 'cancel'].includes(keyword)) return null;

	const unconfirmed = awaitingConfirmation(s);
	const candidates = keyword === 'confirm' && unconfirmed.length > 0 ? unconfirmed : reminded;
	const action = `reminder_${keyword}`;
	if (candidates.length > 1) return askWhich(s, action, candidates);

	// After another question, "cancelar" may only mean leaving a menu.
	const [appointment] = candidates;
	if (s.lastAskedAt < appointment.remindedAt) return ACTIONS[action](s, appointment);
	return keyword === 'cancel' ? askToCancel(s, appointment, true) : askToAttend(s, appointment);
}

export function answerReminder(s) {
	const isAnswering = s.dialogue.about?.viaReminder || (s.reading.keyword && !s.silenced);
	return (
		(isAnswering && answerAboutAppointment(s)) || (s.message.tap ? answerButton(s) : answerWord(s))
	);
}
