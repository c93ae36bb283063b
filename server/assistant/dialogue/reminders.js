// Answers to a reminder act even while the assistant is silent or takes no bookings.
import { changeLeftToProfessional } from '../replies/safety.js';
import { answerAboutAppointment } from './appointment-answers.js';
import {
	ACTIONS,
	askToAttend,
	askToCancel,
	askWhich,
	awaitingConfirmation,
	findShown,
} from './appointments.js';
import { staleButton } from './fallbacks.js';

function answerButton(situation) {
	const { action, subject, start } = situation.message.tap;
	if (!action.startsWith('reminder_') || !Object.hasOwn(ACTIONS, action)) return null;
	const appointment = findShown(situation, subject, start);
	if (!appointment) return staleButton(situation);
	if (action !== 'reminder_change') return ACTIONS[action](situation, appointment);
	return situation.silenced
		? { reply: { text: changeLeftToProfessional(situation.practice) }, alert: 'message' }
		: null;
}

function answerWord(situation) {
	const { keyword } = situation.reading;
	const reminded = situation.appointments.filter(({ remindedAt }) => remindedAt);
	if (reminded.length === 0 || !['confirm', 'cancel'].includes(keyword)) return null;

	const unconfirmed = awaitingConfirmation(situation);
	const candidates = keyword === 'confirm' && unconfirmed.length > 0 ? unconfirmed : reminded;
	const action = `reminder_${keyword}`;
	if (candidates.length > 1) return askWhich(situation, action, candidates);

	// After another question, "cancelar" may only mean leaving a menu.
	const [appointment] = candidates;
	if (situation.lastAskedAt < appointment.remindedAt)
		return ACTIONS[action](situation, appointment);
	return keyword === 'cancel'
		? askToCancel(situation, appointment, true)
		: askToAttend(situation, appointment);
}

export function answerReminder(situation) {
	const isAnswering =
		situation.dialogue.about?.viaReminder || (situation.reading.keyword && !situation.silenced);
	return (
		(isAnswering && answerAboutAppointment(situation)) ||
		(situation.message.tap ? answerButton(situation) : answerWord(situation))
	);
}
