// Messages that change nothing: questions about the practice or the appointment, and courtesies.
import { MINUTE } from '#server/clock';
import { standing } from '../replies/appointments.js';
import { WHEN_YOU_DECIDE } from '../replies/booking.js';
import { modesOffered } from '../replies/facts.js';
import { HELLO, WELCOME } from '../replies/general.js';
import { remark, tell } from './decision.js';
import { factsAskedFor } from './facts.js';
import { askAgain } from './fallbacks.js';
import { isMidway } from './state.js';

const STILL_TALKING = 30 * MINUTE;

const isTalking = (situation) =>
	!situation.interrupted && situation.now - situation.dialogue.askedAt <= STILL_TALKING;

/** The open question is asked again after the answer, unless the patient had walked away from it. */
function answerAside(situation, reply) {
	if (!isMidway(situation)) return tell(reply);
	return isTalking(situation) ? askAgain(situation, reply.text) : remark(reply);
}

export const onOwnAppointment = (situation) =>
	answerAside(situation, standing(situation.practice, situation.appointments));

export const onModeNotOffered = (situation) =>
	answerAside(situation, { text: modesOffered(situation.practice) });

/** "¿Es en línea?" and "¿dónde es?", where the practice's facts would not say it of this visit. */
function asksHowToAttend({ reading: { topics }, practice, appointments }) {
	if (practice.modes.length === 1) return false;
	return appointments.some(
		({ mode }) => topics?.includes('modes') || (topics?.includes('address') && mode === 'online'),
	);
}

export function onPracticeQuestion(situation) {
	const facts = factsAskedFor(situation);
	if (!asksHowToAttend(situation)) return answerAside(situation, { text: facts });
	const own = standing(situation.practice, situation.appointments);
	return answerAside(situation, { ...own, text: `${facts}\n\n${own.text}` });
}

export const onGreeting = (situation) => askAgain(situation, !situation.crossed && HELLO);

export function onThanks(situation) {
	if (!isMidway(situation)) return tell({ text: WELCOME });
	if (!isTalking(situation)) return remark({ text: WELCOME });
	const hasChoice =
		situation.asked === 'slot' && situation.dialogue.offered.length > 1 && !situation.crossed;
	return hasChoice ? remark({ text: WHEN_YOU_DECIDE }) : askAgain(situation);
}
