// The dialogue state, kept with each conversation:
//   asked, askedAt  the open question, and when we last asked one
//   question        that question's reply, to repeat it
//   putOff          the patient asked for a moment, so an "ok" may only be a reply to ours
//   offered         the starts that it listed, slots or appointments
//   about           { action, ids, viaReminder }: the appointments that it is about
//   goal            the booking or move under way: { id, moving, mode, wish, seen }
//   misses          messages in a row that were not understood
//   cancelled       { start, mode, at } of what the patient last cancelled, should they regret it
//   noticeAt        when the privacy notice was last given in full
//   namedIn         a message from before consent that holds the name, which may not be kept yet
//   unavailableAt   when we last said that the practice takes no bookings
import { DAY } from '#server/clock';

const NEVER_STALE = ['consent', 'name'];

export const isYesOrNo = (asked) => asked === 'cancel' || asked === 'attend';

export const isMidway = ({ asked }) => Boolean(asked) && asked !== 'menu';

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
		!NEVER_STALE.includes(asked) && (now - askedAt > DAY || (interrupted && isYesOrNo(asked)));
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
