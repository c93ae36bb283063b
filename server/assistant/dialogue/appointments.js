// Requests to cancel, confirm or move an appointment that the patient already has.
import { fitsWindows } from '#server/scheduling/offer';
import * as replies from '../replies/appointments.js';
import { book, move, undoCancellation } from './booking.js';
import { ask, leadWith, tell } from './decision.js';
import { showAppointments } from './fallbacks.js';
import { goalUnderWay, newGoal, withMessage } from './goal.js';
import { isYesOrNo } from './state.js';

// A list has ten rows at most.
const MOST_LISTED = 10;

const aboutThese = (appointments, state) => ({
	offered: appointments.map(({ startAt }) => startAt),
	about: { ids: appointments.map(({ id }) => id), ...state },
});

export const askToCancel = (situation, appointment, viaReminder) =>
	ask(
		situation,
		'cancel',
		replies.cancelQuestion(situation.practice, appointment),
		aboutThese([appointment], { viaReminder }),
	);

export const askToAttend = (situation, appointment) =>
	ask(
		situation,
		'attend',
		replies.attendQuestion(situation.practice, appointment),
		aboutThese([appointment], { viaReminder: true }),
	);

export const cancel = (_, appointment) => ({ action: { type: 'cancel', appointment } });
export const confirm = (_, appointment) => ({ action: { type: 'confirm', appointment } });
const change = (situation, appointment) =>
	move(situation, appointment, situation.asked === 'which' ? situation.dialogue.goal : null);

/** What each appointment button does. */
export const ACTIONS = {
	cancel: askToCancel,
	change,
	confirm,
	reminder_cancel: cancel,
	reminder_change: change,
	reminder_confirm: confirm,
};

export function askWhich(situation, action, candidates, goal = null) {
	const listed = candidates.slice(0, MOST_LISTED);
	const about = aboutThese(listed, { action, viaReminder: action.startsWith('reminder_') });
	return ask(situation, 'which', replies.whichQuestion(situation.practice, action, listed), {
		...about,
		goal,
	});
}

/** Undefined once the appointment has been cancelled or moved from the time that was shown. */
export const findShown = (situation, id, start) =>
	situation.appointments.find(
		(appointment) => appointment.id === id && appointment.startAt === start,
	);

/** The appointments on the day or at the hour that the message points at. */
export const pointedAt = ({ reading: { about }, appointments }) =>
	about ? appointments.filter(({ startAt }) => fitsWindows(about, startAt)) : [];

const isMistaken = (situation) =>
	Boolean(situation.reading.about) && pointedAt(situation).length === 0;

const withCorrection = (situation, question) =>
	leadWith(isMistaken(situation) && replies.NOT_THAT_DAY, question);

function meantBy(situation, likely) {
	const meant = situation.reading.about ? pointedAt(situation) : likely;
	return meant.length > 0 ? meant : situation.appointments;
}

/** The appointment that the exchange is already about, if any. */
function inFocus(situation) {
	const id = isYesOrNo(situation.asked)
		? situation.dialogue.about.ids[0]
		: goalUnderWay(situation)?.moving;
	return situation.appointments.filter((appointment) => appointment.id === id);
}

export const awaitingConfirmation = (situation) =>
	situation.appointments.filter(({ remindedAt, status }) => remindedAt && status !== 'confirmed');

export function requestCancel(situation) {
	const candidates = meantBy(situation, inFocus(situation));
	if (candidates.length === 0) return showAppointments(situation);
	const question =
		candidates.length === 1
			? askToCancel(situation, candidates[0])
			: askWhich(situation, 'cancel', candidates);
	return withCorrection(situation, question);
}

export function requestConfirm(situation) {
	const candidates = meantBy(situation, awaitingConfirmation(situation));
	if (candidates.length === 0) return undoCancellation(situation) ?? showAppointments(situation);
	const [first] = candidates;
	if (situation.reading.hedged || situation.reading.waits)
		return tell(replies.unconfirmed(situation.practice, first));
	if (candidates.length > 1)
		return withCorrection(situation, askWhich(situation, 'confirm', candidates));
	return isMistaken(situation)
		? withCorrection(situation, askToAttend(situation, first))
		: confirm(situation, first);
}

/** A booking under way that turns out to be a move keeps its day, hour and mode. */
export function requestMove(situation) {
	const goal = goalUnderWay(situation);
	if (situation.appointments.length === 0)
		return leadWith(!goal && replies.NOTHING_TO_MOVE, book(situation));
	const earlier = goal?.moving ? null : goal;
	const candidates = meantBy(situation, inFocus(situation));
	if (candidates.length > 1)
		return askWhich(
			situation,
			'change',
			candidates,
			withMessage(situation, earlier ?? newGoal(situation)),
		);
	const [appointment] = candidates;
	return appointment.id === goal?.moving ? book(situation) : move(situation, appointment, earlier);
}
