// The dialogue state, kept with each conversation:
//   asked, askedAt  the open question, and when we last asked one
//   question        that question's reply, to repeat it
//   offered         the starts that it listed, slots or appointments
//   about           { action, ids, viaReminder }: the appointments that it is about
//   goal            the booking or move under way: { id, moving, mode, wish, seen }
//   misses          messages in a row that were not understood
//   cancelled       { start, mode, at } of what the patient last cancelled, should they regret it
//   noticeAt        when the privacy notice was given
//   namedIn         a message from before consent that holds the name, which may not be kept yet
//   unavailableAt   when we last said that the practice takes no bookings
//
// A decision has the changes to that state in `dialogue`, and any of: `reply`, `lead` (words that
// go before it), `action`, `patient` (changes to the record), `consent`, `handoff`, `flag`, `alert`.
// `posting` is how the outbox must treat the reply, where that is not as any other.
import { DAY } from '#server/clock';

const NO_QUESTION = { asked: null, question: null, offered: null, about: null };
const NEVER_STALE = ['consent', 'name'];
const YES_OR_NO = ['cancel', 'attend'];

export const ask = ({ now }, asked, reply, state) => ({
	reply,
	dialogue: { ...NO_QUESTION, asked, askedAt: now, question: reply, ...state },
});

/** Quick messages in a row that lead to the very same question get it once. */
export function withoutRepeat({ crossed, dialogue: { question, askedAt } }, decision) {
	const wording = (reply) => [reply?.text, ...(reply?.options ?? []).map(({ id }) => id)].join();
	const isRepeat = crossed && !decision.lead && wording(decision.reply) === wording(question);
	return isRepeat ? andThen(decision, { reply: null, dialogue: { askedAt } }) : decision;
}

/** A reply that ends whatever was under way. */
export const tell = (reply) => ({ reply, dialogue: { ...NO_QUESTION, goal: null } });

export const withoutQuestion = (decision) => ({
	...decision,
	dialogue: { ...NO_QUESTION, ...decision.dialogue },
});

/** `second` after `first`, as one decision with one reply. */
export const andThen = (first, second) => ({
	...first,
	...second,
	lead: [first.lead, second.lead].filter(Boolean).join('\n\n'),
	dialogue: { ...first.dialogue, ...second.dialogue },
});

export const leadWith = (lead, decision) => andThen({ lead }, decision);

/**
 * The question that this message can be answering. `crossed`: it was written before the question
 * went out. `interrupted`: something else, such as a reminder, has been sent since, so a bare "sí"
 * may be about that. `lapsedOffer`: slots were listed, but too long ago to book one unasked.
 */
export function openQuestion(dialogue, { now, writtenBy, lastSentAt }) {
	const { asked = null, askedAt } = dialogue;
	const crossed = Boolean(asked) && writtenBy < askedAt;
	const interrupted = lastSentAt > askedAt;
	const isStale =
		!NEVER_STALE.includes(asked) &&
		(now - askedAt > DAY || (interrupted && YES_OR_NO.includes(asked)));
	return {
		asked: isStale ? null : asked,
		lapsedOffer: isStale && asked === 'slot',
		crossed,
		interrupted,
	};
}

/** What to tell the reader that we are waiting for. */
export function expectedBy({ asked, lapsedOffer, crossed }) {
	if (NEVER_STALE.includes(asked)) return asked;
	return lapsedOffer || (['slot', 'which'].includes(asked) && !crossed) ? 'slot' : null;
}
