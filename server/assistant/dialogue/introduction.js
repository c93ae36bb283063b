// A new patient's first steps: consent, then their name. A day or mode given on the way is kept.
import { nameQuestion, thanksFor } from '../replies/general.js';
import { consentQuestion, contactNotice } from '../replies/privacy.js';
import { book, newGoal, withMessage } from './booking.js';
import { factsAskedFor, notUnderstood } from './fallbacks.js';
import { andThen, ask, leadWith, tell } from './state.js';

const goalSoFar = (s) => withMessage(s, s.dialogue.goal ?? newGoal(s));

/** Asks, unless the same question went out after this message was written. */
function askUnlessCrossed(s, asked, reply, lead) {
	const kept = { dialogue: { goal: goalSoFar(s) } };
	if (s.crossed && s.asked === asked && !lead) return kept;
	return andThen({ ...kept, lead }, ask(s, asked, reply));
}

function askConsent(s, lead = factsAskedFor(s)) {
	const { noticeAt, namedIn } = s.dialogue;
	const isRepeat = s.asked === 'consent';
	const question = consentQuestion(s.practice, s.notice, { isRepeat });
	const dialogue = {
		noticeAt: noticeAt ?? s.now,
		namedIn: s.reading.name ? s.message.id : namedIn,
	};
	return andThen({ dialogue }, askUnlessCrossed(s, 'consent', question, lead));
}

const askName = (s, lead = factsAskedFor(s)) =>
	askUnlessCrossed(s, 'name', nameQuestion(s.practice), lead);

const takeName = (s, name) =>
	andThen(
		{ patient: { name }, lead: thanksFor(name) },
		leadWith(factsAskedFor(s), book(s, goalSoFar(s))),
	);

function consentAnswer({ message, writtenBy, reading, asked, dialogue }) {
	// Nobody accepts a notice that they have not been given.
	if (!dialogue.noticeAt || writtenBy < dialogue.noticeAt) return null;
	if (message.tap) return { accept: 'yes', refuse: 'no' }[message.tap.action];
	return asked === 'consent' && !reading.emojiOnly && !reading.hedged ? reading.intent : null;
}

const isMiss = ({ reading, message }) =>
	reading.intent === 'other' &&
	!reading.emojiOnly &&
	!reading.waits &&
	message.kind !== 'tap' &&
	!message.hasCode;

export function seekConsent(s) {
	const answer = consentAnswer(s);
	if (answer === 'no')
		return andThen(tell(contactNotice(s.practice)), { dialogue: { namedIn: null } });
	if (answer === 'yes') {
		const name = s.reading.name ?? s.earlierName;
		return andThen(
			{ consent: true, dialogue: { namedIn: null } },
			name ? takeName(s, name) : askName(s),
		);
	}
	return s.asked === 'consent' && isMiss(s) ? notUnderstood(s, askConsent) : askConsent(s);
}

export function seekName(s) {
	if (s.reading.name) return takeName(s, s.reading.name);
	return s.asked === 'name' && isMiss(s) ? notUnderstood(s, askName) : askName(s);
}
