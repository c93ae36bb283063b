// A tap that does not answer a yes-or-no question.
import { ACTIONS, findShown, requestCancel, requestMove } from './appointments.js';
import { book, showOthers, take } from './booking.js';
import { askAgain, showAppointments, staleButton } from './fallbacks.js';

const GOAL_BUTTONS = {
	slot: (situation, goal) => take(situation, goal, situation.message.tap.start),
	more: showOthers,
	instead: requestMove,
	in_person: (situation, goal) => book(situation, { ...goal, mode: 'in_person' }),
	online: (situation, goal) => book(situation, { ...goal, mode: 'online' }),
};

const PLAIN_BUTTONS = {
	book: (situation) => book(situation, null),
	mine: showAppointments,
	change: requestMove,
	cancel: requestCancel,
	practice: askAgain,
	// A second tap on "Acepto".
	accept: askAgain,
};

const buttonIn = (table, { action }) => (Object.hasOwn(table, action) ? table[action] : null);

export function onTap(situation) {
	const { tap } = situation.message;
	const { goal } = situation.dialogue;
	const forGoal = buttonIn(GOAL_BUTTONS, tap);
	if (forGoal)
		return goal && goal.id === tap.subject ? forGoal(situation, goal) : staleButton(situation);
	if (tap.subject && tap.action !== 'book') {
		const appointment = findShown(situation, tap.subject, tap.start);
		const act = appointment && buttonIn(ACTIONS, tap);
		return act ? act(situation, appointment) : staleButton(situation);
	}
	return (buttonIn(PLAIN_BUTTONS, tap) ?? staleButton)(situation);
}
