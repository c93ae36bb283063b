// Answers to "¿Cancelo tu cita?", "¿Confirmas que asistirás?" and "¿Cuál cita?".
import { fitsWindows } from '#server/scheduling/offer';
import { kept, ONE_AT_A_TIME } from '../replies/appointments.js';
import { ACTIONS, askToCancel, cancel, confirm, findShown } from './appointments.js';
import { tell } from './decision.js';
import { askAgain, staleButton } from './fallbacks.js';
import { isYesOrNo } from './state.js';

function yesOrNo({ message: { tap }, reading, asked, dialogue }) {
	if (tap) {
		const isThisQuestion = asked === 'cancel' && tap.subject === dialogue.about.ids[0];
		return isThisQuestion ? { cancel_yes: 'yes', keep: 'no' }[tap.action] : null;
	}
	// A thumbs-up is enough to confirm, but not to cancel.
	if ((reading.emojiOnly && asked === 'cancel') || reading.hedged) return null;
	// "Confirmo" under "¿Cancelo tu cita?" could mean either thing.
	if (reading.keyword === 'confirm') return asked === 'attend' ? 'yes' : null;
	if (reading.keyword === 'cancel') return asked === 'cancel' ? 'yes' : null;
	const { intent, answer, wish, about, keeps } = reading;
	if (wish || (about && !fitsWindows(about, dialogue.offered[0]))) return null;
	if (dialogue.putOff && intent === 'yes') return null;
	if (intent === answer) return answer;
	if (asked === 'attend') return intent === 'confirm' ? 'yes' : null;
	if (intent === 'cancel') return answer === 'yes' ? 'yes' : null;
	return keeps || (intent === 'confirm' && answer !== 'yes') ? 'no' : null;
}

/** The decision, if this message answers an open question about an appointment. */
export function answerAboutAppointment(situation) {
	const { asked, dialogue, reading } = situation;
	if (!(isYesOrNo(asked) || asked === 'which') || situation.crossed) return null;
	if (reading.everyOne && !reading.keeps && situation.appointments.length > 1)
		return askAgain(situation, ONE_AT_A_TIME);
	const shown = (index) => findShown(situation, dialogue.about.ids[index], dialogue.offered[index]);

	if (asked === 'which') {
		if (reading.intent !== 'choose') return null;
		const chosen = shown(reading.choice - 1);
		// The day or hour in the answer names the appointment; it is no wish for a new time.
		const plain = { ...situation, reading: { intent: 'choose' } };
		return chosen ? ACTIONS[dialogue.about.action](plain, chosen) : staleButton(situation);
	}
	const answer = yesOrNo(situation);
	if (!answer) return null;
	const appointment = shown(0);
	if (!appointment) return staleButton(situation);
	if (answer === 'yes') return (asked === 'cancel' ? cancel : confirm)(situation, appointment);
	return asked === 'cancel'
		? tell(kept(situation.practice, appointment))
		: askToCancel(situation, appointment, true);
}
