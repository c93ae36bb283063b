import * as appointmentReplies from '../replies/appointments.js';
import * as general from '../replies/general.js';
import { HANDOFF } from '../replies/safety.js';
import { andThen, ask, leadWith, tell, withoutQuestion } from './state.js';

const CANNOT_READ = ['audio', 'image', 'video', 'document', 'location', 'contacts', 'unsupported'];

export const handOff = ({ practice }, reason) =>
	withoutQuestion({
		reply: { text: HANDOFF[reason](practice) },
		handoff: reason,
		alert: 'handoff',
	});

export const showMenu = (s) => ask(s, 'menu', general.menu(s.practice, s.appointments.length > 0));

export const showAppointments = (s) =>
	tell(appointmentReplies.standing(s.practice, s.appointments));

export const staleButton = (s) => ({
	lead: general.STALE_BUTTON,
	reply: appointmentReplies.standing(s.practice, s.appointments),
	dialogue: { asked: null },
});

/** Asks the open question again, unless it has only just gone out; with none open, the menu. */
export function askAgain(s, lead) {
	if (s.crossed && !lead) return {};
	const repeat = { reply: s.dialogue.question, dialogue: { askedAt: s.now } };
	return leadWith(lead, s.asked ? repeat : showMenu(s));
}

/** Leaves the open question open, without asking it again. */
export const keepWaiting = ({ now, asked }) => ({
	reply: { text: general.NO_HURRY },
	dialogue: asked ? { askedAt: now } : {},
});

/** The first time, `retry` with an apology. The second time in a row, a person takes over. */
export function notUnderstood(s, retry = askAgain) {
	const isUnreadable = CANNOT_READ.includes(s.message.kind) && !s.message.text;
	if (s.crossed && !isUnreadable) return { dialogue: { misses: s.dialogue.misses } };
	if (s.dialogue.misses > 0) return handOff(s, 'unclear');
	const apology = isUnreadable ? general.PLEASE_TYPE : general.NOT_UNDERSTOOD;
	return andThen(retry(s, apology), { dialogue: { misses: 1 } });
}

/** The answer to a question about the address, hours or modes, if the message has one. */
export function factsAskedFor({ practice, reading }) {
	const isAsking = reading.topics || reading.intent === 'practice_info';
	return isAsking ? general.practiceFacts(practice, reading.topics) : undefined;
}
