// Typed answers to a list of slots.
import { WHICH_SLOT } from '../replies/booking.js';
import { TO_BE_SURE } from '../replies/general.js';
import { book, showDay, showOtherDays, showOthers, showSlot, take } from './booking.js';
import { askAgain } from './fallbacks.js';

function afterChoice(situation) {
	const { choice, chosenBy, hedged } = situation.reading;
	const { goal, offered } = situation.dialogue;
	const slot = offered[choice - 1];
	// A day alone never books.
	if (chosenBy === 'day') return showDay(situation, goal, slot);
	return situation.lapsedOffer || hedged
		? showSlot(situation, goal, slot)
		: take(situation, goal, slot);
}

function afterAgreement(situation) {
	const { goal, offered } = situation.dialogue;
	if (offered.length > 1) return askAgain(situation, WHICH_SLOT);
	// Whoever sends a thumbs-up believes that they have booked, so silence will not do.
	return situation.reading.emojiOnly
		? askAgain(situation, TO_BE_SURE)
		: take(situation, goal, offered[0]);
}

const asksForOtherDay = ({ lapsedOffer, reading: { intent, otherDay, wish, keeps, waits } }) =>
	otherDay &&
	['more_options', 'book'].includes(intent) &&
	!(lapsedOffer || wish?.namesDay || keeps || waits);

/** The decision, if this message answers the list of slots. */
export function answerAboutSlots(situation) {
	if (!(situation.asked === 'slot' || situation.lapsedOffer) || situation.crossed) return null;
	const { intent, answer, wish, keeps, anyChoice, hedged, waits } = situation.reading;
	const { goal, offered, putOff } = situation.dialogue;
	if (wish?.sameHour && situation.appointments.length > 0) return book(situation, goal);
	if (intent === 'choose') return afterChoice(situation);
	if (asksForOtherDay(situation)) return showOtherDays(situation, goal);
	if (situation.lapsedOffer || wish || keeps) return null;
	if (anyChoice) return showSlot(situation, goal, offered[0]);
	if (hedged || waits) return null;
	if (intent === 'more_options') return showOthers(situation, goal);
	if (situation.interrupted || (putOff && intent === 'yes')) return null;
	if (intent === 'no') return showOthers(situation, goal);
	const agrees = answer === 'yes' && ['yes', 'confirm', 'book'].includes(intent);
	return agrees ? afterAgreement(situation) : null;
}
