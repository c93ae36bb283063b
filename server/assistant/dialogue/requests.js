// What a known patient asks for while the assistant is live.
import { TO_BE_SURE } from '../replies/general.js';
import { answerAboutAppointment } from './appointment-answers.js';
import { pointedAt, requestCancel, requestConfirm, requestMove } from './appointments.js';
import * as asides from './asides.js';
import { book, undoCancellation } from './booking.js';
import { onTap } from './buttons.js';
import { leadWith } from './decision.js';
import { factsAskedFor, nameInUse } from './facts.js';
import { askAgain, keepWaiting, leaveAsIs, notUnderstood, staleButton } from './fallbacks.js';
import { goalUnderWay } from './goal.js';
import { answerAboutSlots } from './slot-answers.js';
import { isMidway, isYesOrNo } from './state.js';

const NO_REQUEST = ['other', 'yes', 'no', 'thanks', 'greeting', 'more_options'];
const MAY_CARRY_A_WISH = ['other', 'yes', 'no', 'greeting', 'name', 'choose'];
const MAY_CARRY_A_MODE = ['book', 'practice_info', ...NO_REQUEST];
const MAY_BE_REGRET = ['book', 'confirm', ...NO_REQUEST];

const wantsOtherMode = ({ reading: { mode }, practice }, current) =>
	practice.modes.includes(mode) && mode !== current;

const mayBeAboutOwn = ({ appointments, reading, message }) =>
	appointments.length > 0 && !reading.another && !message.hasCode;

/** "¿Tiene en la tarde?" after a reminder, or "me equivoqué, era a las 11", asks for no second visit. */
function meansToMove(situation) {
	const { corrects, wish } = situation.reading;
	if (!mayBeAboutOwn(situation)) return false;
	return (
		situation.justReminded ||
		corrects ||
		(!wish && wantsOtherMode(situation, situation.appointments[0].mode))
	);
}

function onBook(situation) {
	const { wish, mode, corrects } = situation.reading;
	// A time given in place of a yes or no is a wish to move that appointment.
	if (wish && isYesOrNo(situation.asked)) return requestMove(situation);
	// "No, era la del jueves" is still about cancelling.
	if (situation.asked === 'cancel' && corrects && pointedAt(situation).length > 0)
		return requestCancel(situation);
	if (wish && situation.asked === 'which') return askAgain(situation);
	const goal = goalUnderWay(situation);
	if (goal) return book(situation, goal.moving && situation.message.hasCode ? null : goal);
	// With no time asked for, words about the visit that they have ask for no second one.
	const isAboutOwn = !wish && mayBeAboutOwn(situation);
	if (isAboutOwn && mode && !situation.practice.modes.includes(mode))
		return asides.onModeNotOffered(situation);
	if (meansToMove(situation)) return requestMove(situation);
	return isAboutOwn && pointedAt(situation).length > 0
		? asides.onOwnAppointment(situation)
		: book(situation);
}

const onCancel = (situation) =>
	isMidway(situation) && situation.appointments.length === 0
		? leaveAsIs(situation)
		: requestCancel(situation);

function onConfirm(situation) {
	if (situation.asked === 'cancel') return askAgain(situation, TO_BE_SURE);
	return situation.reading.keeps && isMidway(situation)
		? leaveAsIs(situation)
		: requestConfirm(situation);
}

const INTENTS = {
	book: onBook,
	more_options: onBook,
	reschedule: requestMove,
	cancel: onCancel,
	confirm: onConfirm,
	my_appointment: asides.onOwnAppointment,
	practice_info: asides.onPracticeQuestion,
	yes: (situation) => (situation.justReminded ? requestConfirm(situation) : askAgain(situation)),
	no: (situation) => (situation.justReminded ? requestCancel(situation) : leaveAsIs(situation)),
	greeting: asides.onGreeting,
	name: askAgain,
	thanks: asides.onThanks,
};

/** An answer to the mode question, or a change of mind about it. */
function statesMode(situation) {
	const { intent, mode } = situation.reading;
	if (!mode || !MAY_CARRY_A_MODE.includes(intent)) return false;
	const goal = goalUnderWay(situation);
	return goal ? wantsOtherMode(situation, goal.mode) : meansToMove(situation);
}

/** The decision, if the patient asks for time, takes something back, or drops the matter. */
function onSecondThoughts(situation) {
	const { intent, waits, hedged, corrects, keeps } = situation.reading;
	const takesBack = corrects && !isMidway(situation);
	const undone = takesBack && MAY_BE_REGRET.includes(intent) && undoCancellation(situation);
	if (undone || !NO_REQUEST.includes(intent)) return undone;
	if (waits || hedged)
		return situation.justReminded ? requestConfirm(situation) : keepWaiting(situation);
	if (keeps) return leaveAsIs(situation);
	return takesBack && situation.appointments.length > 0 && requestMove(situation);
}

function onEmoji(situation) {
	const { intent, answer } = situation.reading;
	if (situation.justReminded && answer) return INTENTS[answer](situation);
	return intent === 'other' || isYesOrNo(situation.asked) ? askAgain(situation) : {};
}

// A reminder's buttons, in their order. Typed, its "Cancelar" is asked back.
const REMINDER_BUTTONS = [requestConfirm, requestMove, requestCancel];

/** The decision, if a bare "1" or "la segunda" is about a reminder or a cancellation. */
function onPlace(situation) {
	if (situation.asked === 'cancel') return askAgain(situation, !situation.crossed && TO_BE_SURE);
	const press = situation.justReminded && REMINDER_BUTTONS[situation.reading.place - 1];
	return press && press({ ...situation, reading: { intent: 'choose' } });
}

function onText(situation) {
	const { intent, wish, anyChoice, emojiOnly } = situation.reading;
	if (emojiOnly) return onEmoji(situation);
	const pressed = situation.reading.place <= REMINDER_BUTTONS.length && onPlace(situation);
	if (pressed) return pressed;
	if (statesMode(situation) || (wish && MAY_CARRY_A_WISH.includes(intent)))
		return onBook(situation);
	if (situation.asked === 'mode' && anyChoice)
		return book(situation, { ...situation.dialogue.goal, mode: situation.practice.modes[0] });
	const secondThoughts = !wish && onSecondThoughts(situation);
	if (secondThoughts) return secondThoughts;
	if (intent in INTENTS) return INTENTS[intent](situation);
	if (situation.message.kind === 'tap') return staleButton(situation);
	if (situation.message.hasCode) return onBook(situation);
	return situation.reading.name ? askAgain(situation) : notUnderstood(situation);
}

export function handleRequest(situation) {
	const answer = answerAboutAppointment(situation) ?? answerAboutSlots(situation);
	if (situation.message.tap) return answer ?? onTap(situation);
	const repliesWithFacts =
		situation.reading.intent === 'practice_info' && !answer && !statesMode(situation);
	const decision = leadWith(nameInUse(situation), answer ?? onText(situation));
	return repliesWithFacts ? decision : leadWith(factsAskedFor(situation), decision);
}
