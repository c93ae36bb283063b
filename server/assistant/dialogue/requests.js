// What a known patient taps or types while the assistant is live.
import { LEFT_AS_IS, TO_BE_SURE, WELCOME, WHICH_ONE } from '../replies/general.js';
import * as appointments from './appointments.js';
import * as booking from './booking.js';
import {
	askAgain,
	factsAskedFor,
	keepWaiting,
	notUnderstood,
	showAppointments,
	staleButton,
} from './fallbacks.js';
import { leadWith, tell } from './state.js';

const GOAL_BUTTONS = {
	slot: (s, goal) => booking.take(s, goal, s.message.tap.start),
	more: booking.showOthers,
	instead: appointments.requestMove,
	in_person: (s, goal) => booking.book(s, { ...goal, mode: 'in_person' }),
	online: (s, goal) => booking.book(s, { ...goal, mode: 'online' }),
};

const PLAIN_BUTTONS = {
	book: (s) => booking.book(s, null),
	mine: showAppointments,
	change: (s) => appointments.requestMove(s),
	cancel: appointments.requestCancel,
	practice: (s) => askAgain(s),
	// A second tap on "Acepto".
	accept: (s) => askAgain(s),
};

const buttonIn = (table, { action }) => (Object.hasOwn(table, action) ? table[action] : null);

function onTap(s) {
	const { tap } = s.message;
	const { goal } = s.dialogue;
	const forGoal = buttonIn(GOAL_BUTTONS, tap);
	if (forGoal) return goal && goal.id === tap.subject ? forGoal(s, goal) : staleButton(s);
	if (tap.subject && tap.action !== 'book') {
		const appointment = appointments.findShown(s, tap.subject, tap.start);
		const act = appointment && buttonIn(appointments.ACTIONS, tap);
		return act ? act(s, appointment) : staleButton(s);
	}
	return (buttonIn(PLAIN_BUTTONS, tap) ?? staleButton)(s);
}

/** The decision, if this message answers the list of slots. */
function answerAboutSlots(s) {
	const { reading, dialogue } = s;
	if (!(s.asked === 'slot' || s.lapsedOffer) || s.crossed || reading.emojiOnly) return null;
	const { goal, offered } = dialogue;
	if (reading.wish?.sameHour && s.appointments.length > 0) return booking.book(s, goal);
	if (reading.intent === 'choose') {
		const slot = offered[reading.choice - 1];
		// A day alone never books.
		if (reading.chosenBy === 'day') return booking.showDay(s, goal, slot);
		return (s.lapsedOffer || reading.hedged ? booking.showSlot : booking.take)(s, goal, slot);
	}
	if (s.lapsedOffer || reading.wish || reading.keeps) return null;
	if (reading.anyChoice) return booking.showSlot(s, goal, offered[0]);
	if (reading.hedged || reading.waits) return null;
	if (reading.intent === 'more_options') return booking.showOthers(s, goal);
	if (s.interrupted) return null;
	if (reading.intent === 'no') return booking.showOthers(s, goal);
	const agrees = reading.answer === 'yes' && ['yes', 'confirm', 'book'].includes(reading.intent);
	if (!agrees) return null;
	return offered.length === 1 ? booking.take(s, goal, offered[0]) : askAgain(s, WHICH_ONE);
}

const isMidway = (s) => Boolean(s.asked) && s.asked !== 'menu';

const wantsOtherMode = ({ reading: { mode }, practice }, current) =>
	practice.modes.includes(mode) && mode !== current;

/** "¿Tiene en la tarde?" after a reminder, or "me equivoqué, era a las 11", asks for no second visit. */
function meansToMove(s) {
	const { another, corrects, wish } = s.reading;
	if (s.appointments.length === 0 || another || s.message.hasCode) return false;
	return s.justReminded || corrects || (!wish && wantsOtherMode(s, s.appointments[0].mode));
}

function onBook(s) {
	// A time given in place of a yes or no is a wish to move that appointment.
	if (s.reading.wish && ['cancel', 'attend'].includes(s.asked)) return appointments.requestMove(s);
	if (s.asked === 'which' && s.reading.wish) return askAgain(s);
	const goal = booking.goalUnderWay(s);
	if (!goal && meansToMove(s)) return appointments.requestMove(s);
	return booking.book(s, goal?.moving && s.message.hasCode ? null : goal);
}

function onCancel(s) {
	const isLeavingBooking = isMidway(s) && s.appointments.length === 0;
	return isLeavingBooking ? tell({ text: LEFT_AS_IS }) : appointments.requestCancel(s);
}

function onConfirm(s) {
	if (s.asked === 'cancel') return askAgain(s, TO_BE_SURE);
	return s.reading.keeps && isMidway(s)
		? tell({ text: LEFT_AS_IS })
		: appointments.requestConfirm(s);
}

const onThanks = (s) => (isMidway(s) && !s.interrupted ? askAgain(s) : tell({ text: WELCOME }));

/** A question on the side is answered, and the one that was open is asked again. */
const aside = (s, decision) => (isMidway(s) ? askAgain(s, decision.reply.text) : decision);

const INTENTS = {
	book: onBook,
	more_options: onBook,
	reschedule: (s) => appointments.requestMove(s),
	cancel: onCancel,
	confirm: onConfirm,
	my_appointment: (s) => aside(s, showAppointments(s)),
	practice_info: (s) => aside(s, tell({ text: factsAskedFor(s) })),
	yes: (s) => (s.justReminded ? appointments.requestConfirm(s) : askAgain(s)),
	no: (s) => (s.justReminded ? appointments.requestCancel(s) : tell({ text: LEFT_AS_IS })),
	greeting: (s) => askAgain(s),
	name: (s) => askAgain(s),
	thanks: onThanks,
};

const NO_REQUEST = ['other', 'yes', 'no', 'thanks', 'greeting', 'more_options'];
const MAY_CARRY_A_WISH = ['other', 'yes', 'no', 'greeting', 'name', 'choose'];

/** An answer to the mode question, or a change of mind about it. */
function statesMode(s) {
	const { intent, mode } = s.reading;
	if (!mode || !['book', 'practice_info', ...NO_REQUEST].includes(intent)) return false;
	const goal = booking.goalUnderWay(s);
	return goal ? wantsOtherMode(s, goal.mode) : meansToMove(s);
}

/** The decision, if the patient asks for time, takes something back, or drops the matter. */
function onHesitation(s) {
	const { waits, hedged, corrects, keeps } = s.reading;
	if (waits || hedged) return s.justReminded ? appointments.requestConfirm(s) : keepWaiting(s);
	if (keeps) return tell({ text: LEFT_AS_IS });
	if (!corrects || isMidway(s)) return null;
	return (
		booking.undoCancellation(s) ?? (s.appointments.length > 0 ? appointments.requestMove(s) : null)
	);
}

function onText(s) {
	const { intent, wish, anyChoice, emojiOnly } = s.reading;
	if (emojiOnly)
		return intent === 'other' || ['cancel', 'attend'].includes(s.asked) ? askAgain(s) : {};
	if (statesMode(s) || (wish && MAY_CARRY_A_WISH.includes(intent))) return onBook(s);
	if (s.asked === 'mode' && anyChoice)
		return booking.book(s, { ...s.dialogue.goal, mode: s.practice.modes[0] });
	const withoutRequest = !wish && NO_REQUEST.includes(intent) && onHesitation(s);
	if (withoutRequest) return withoutRequest;
	if (intent in INTENTS) return INTENTS[intent](s);
	if (s.message.kind === 'tap') return staleButton(s);
	return s.message.hasCode ? onBook(s) : notUnderstood(s);
}

export function handleRequest(s) {
	const answer = appointments.answerAboutAppointment(s) ?? answerAboutSlots(s);
	if (s.message.tap) return answer ?? onTap(s);
	const decision = answer ?? onText(s);
	const isAnswered = s.reading.intent === 'practice_info' && !answer && !statesMode(s);
	return isAnswered ? decision : leadWith(factsAskedFor(s), decision);
}
