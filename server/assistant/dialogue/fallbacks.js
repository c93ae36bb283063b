// What is said when a message cannot be acted on.
import { standing } from '../replies/appointments.js';
import * as general from '../replies/general.js';
import { HANDOFF, TRY_LATER } from '../replies/safety.js';
import { andThen, ask, leadWith, tell, withoutQuestion } from './decision.js';

const CANNOT_READ = ['audio', 'image', 'video', 'document', 'location', 'contacts', 'unsupported'];

export const handOff = ({ practice }, reason) =>
	withoutQuestion({
		reply: { text: HANDOFF[reason](practice) },
		handoff: reason,
		alert: 'handoff',
	});

export const tryLater = () => ({ reply: { text: TRY_LATER, fixed: true }, flag: true });

export const showAppointments = ({ practice, appointments }) =>
	tell(standing(practice, appointments));

/** "Olvídalo" may come before or after a booking, so the reply says what stands. */
export const leaveAsIs = (situation) => leadWith(general.LEFT_AS_IS, showAppointments(situation));

export const staleButton = ({ practice, appointments }) => ({
	lead: general.STALE_BUTTON,
	reply: standing(practice, appointments),
	dialogue: { asked: null },
});

const showMenu = (situation) =>
	ask(situation, 'menu', general.menu(situation.practice, situation.appointments.length > 0));

/** Asks the open question again, unless it has only just gone out; with none open, the menu. */
export function askAgain(situation, lead) {
	if (situation.crossed && !lead) return {};
	const repeat = {
		reply: situation.dialogue.question,
		dialogue: { askedAt: situation.now, putOff: false },
	};
	return leadWith(lead, situation.asked ? repeat : showMenu(situation));
}

/** Leaves the open question open, without asking it again. */
export const keepWaiting = ({ now, asked }) => ({
	reply: { text: general.NO_HURRY },
	dialogue: asked ? { askedAt: now, putOff: true } : {},
});

/** The first time, `retry` with an apology. The second time in a row, a person takes over. */
export function notUnderstood(situation, retry = askAgain) {
	const isUnreadable = CANNOT_READ.includes(situation.message.kind) && !situation.message.text;
	if (situation.crossed && !isUnreadable)
		return { dialogue: { misses: situation.dialogue.misses } };
	if (situation.dialogue.misses > 0) return handOff(situation, 'unclear');
	const apology = isUnreadable ? general.PLEASE_TYPE : general.NOT_UNDERSTOOD;
	return andThen(retry(situation, apology), { dialogue: { misses: 1 } });
}
