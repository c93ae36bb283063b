// Cancelling, confirming and choosing among the appointments that a patient already has.
import { fitsWindows } from '#server/scheduling/offer';
import * as replies from '../replies/appointments.js';
import { NOTHING_TO_MOVE } from '../replies/booking.js';
import { NOT_THAT_DAY } from '../replies/general.js';
import { book, goalUnderWay, move, newGoal, undoCancellation, withMessage } from './booking.js';
import { showAppointments, staleButton } from './fallbacks.js';
import { ask, leadWith, tell } from './state.js';

// A list has ten rows at most.
const MOST_LISTED = 10;

const aboutThese = (appointments, state) => ({
	offered: appointments.map(({ startAt }) => startAt),
	about: { ids: appointments.map(({ id }) => id), ...state },
});

export const askToCancel = (s, appointment, viaReminder) =>
	ask(
		s,
		'cancel',
		replies.cancelQuestion(s.practice, appointment),
		aboutThese([appointment], { viaReminder }),
	);

export const askToAttend = (s, appointment) =>
	ask(
		s,
		'attend',
		replies.attendQuestion(s.practice, appointment),
		aboutThese([appointment], { viaReminder: true }),
	);

const cancel = (_, appointment) => ({ action: { type: 'cancel', appointment } });
const confirm = (_, appointment) => ({ action: { type: 'confirm', appointment } });
const change = (s, appointment) =>
	move(s, appointment, s.asked === 'which' ? s.dialogue.goal : null);

/** What each appointment button does. */
export const ACTIONS = {
	cancel: (s, appointment) => askToCancel(s, appointment),
	change,
	confirm,
	reminder_cancel: cancel,
	reminder_change: change,
	reminder_confirm: confirm,
};

export function askWhich(s, action, candidates, goal = null) {
	const listed = candidates.slice(0, MOST_LISTED);
	const about = aboutThese(listed, { action, viaReminder: action.startsWith('reminder_') });
	return ask(s, 'which', replies.whichQuestion(s.practice, action, listed), { ...about, goal });
}

/** Undefined once the appointment has been cancelled or moved from the time that was shown. */
export const findShown = (s, id, start) =>
	s.appointments.find((appointment) => appointment.id === id && appointment.startAt === start);

/** The message points at a day or hour on which the patient has nothing. */
const isMistaken = ({ reading: { about }, appointments }) =>
	about && !appointments.some(({ startAt }) => fitsWindows(about, startAt));

function meantBy(s, likely) {
	const { about } = s.reading;
	const named = about ? s.appointments.filter(({ startAt }) => fitsWindows(about, startAt)) : [];
	if (named.length > 0) return named;
	return likely.length > 0 && !about ? likely : s.appointments;
}

/** The appointment that the exchange is already about, if any. */
function inFocus(s) {
	const id = ['cancel', 'attend'].includes(s.asked)
		? s.dialogue.about.ids[0]
		: goalUnderWay(s)?.moving;
	return s.appointments.filter((appointment) => appointment.id === id);
}

export const awaitingConfirmation = (s) =>
	s.appointments.filter(({ remindedAt, status }) => remindedAt && status !== 'confirmed');

export function requestCancel(s) {
	const candidates = meantBy(s, inFocus(s));
	if (candidates.length === 0) return showAppointments(s);
	const question =
		candidates.length === 1 ? askToCancel(s, candidates[0]) : askWhich(s, 'cancel', candidates);
	return leadWith(isMistaken(s) && NOT_THAT_DAY, question);
}

export function requestConfirm(s) {
	const candidates = meantBy(s, awaitingConfirmation(s));
	if (candidates.length === 0) return undoCancellation(s) ?? showAppointments(s);
	const [first] = candidates;
	if (s.reading.hedged || s.reading.waits) return tell(replies.unconfirmed(s.practice, first));
	if (candidates.length > 1)
		return leadWith(isMistaken(s) && NOT_THAT_DAY, askWhich(s, 'confirm', candidates));
	return isMistaken(s) ? leadWith(NOT_THAT_DAY, askToAttend(s, first)) : confirm(s, first);
}

/** `earlier` is a booking under way that turns out to be a move. */
export function requestMove(s, earlier = null) {
	if (s.appointments.length === 0) return leadWith(!goalUnderWay(s) && NOTHING_TO_MOVE, book(s));
	const candidates = meantBy(s, inFocus(s));
	if (candidates.length > 1)
		return askWhich(s, 'change', candidates, withMessage(s, earlier ?? newGoal(s)));
	const [appointment] = candidates;
	return appointment.id === goalUnderWay(s)?.moving ? book(s) : move(s, appointment, earlier);
}

function yesOrNo({ message: { tap }, reading, asked, dialogue }) {
	if (tap) {
		const isThisQuestion = asked === 'cancel' && tap.subject === dialogue.about.ids[0];
		return isThisQuestion ? { cancel_yes: 'yes', keep: 'no' }[tap.action] : null;
	}
	if (reading.emojiOnly || reading.hedged) return null;
	// "Confirmo" under "¿Cancelo tu cita?" could mean either thing.
	if (reading.keyword === 'confirm') return asked === 'attend' ? 'yes' : null;
	if (reading.keyword === 'cancel') return asked === 'cancel' ? 'yes' : null;
	const { intent, answer, wish, about, keeps } = reading;
	if (wish || (about && !fitsWindows(about, dialogue.offered[0]))) return null;
	if (intent === answer) return answer;
	if (asked === 'attend') return intent === 'confirm' ? 'yes' : null;
	if (intent === 'cancel') return answer === 'yes' ? 'yes' : null;
	return keeps || (intent === 'confirm' && answer !== 'yes') ? 'no' : null;
}

/** The decision, if this message answers an open question about an appointment. */
export function answerAboutAppointment(s) {
	const { asked, dialogue, reading } = s;
	if (!['cancel', 'attend', 'which'].includes(asked) || s.crossed) return null;
	const shown = (index) => findShown(s, dialogue.about.ids[index], dialogue.offered[index]);

	if (asked === 'which') {
		if (reading.intent !== 'choose') return null;
		const chosen = shown(reading.choice - 1);
		// The day or hour in the answer names the appointment; it is no wish for a new time.
		const plain = { ...s, reading: { intent: 'choose' } };
		return chosen ? ACTIONS[dialogue.about.action](plain, chosen) : staleButton(s);
	}
	const answer = yesOrNo(s);
	if (!answer) return null;
	const appointment = shown(0);
	if (!appointment) return staleButton(s);
	if (answer === 'yes') return (asked === 'cancel' ? cancel : confirm)(s, appointment);
	return asked === 'cancel'
		? tell(replies.kept(s.practice, appointment))
		: askToCancel(s, appointment, true);
}
