// A new patient's first steps: consent, then their name. A day or mode given on the way is kept.
import { openingLines } from '#schemas/greeting';
import { DAY } from '#server/clock';
import {
	farewell,
	nameQuestion,
	NO_HURRY,
	NOTED,
	thanksFor,
	TO_BE_SURE,
} from '../replies/general.js';
import { consentQuestion, contactNotice } from '../replies/privacy.js';
import { book } from './booking.js';
import { andThen, ask, leadWith, tell } from './decision.js';
import { factsAskedFor } from './facts.js';
import { notUnderstood } from './fallbacks.js';
import { newGoal, withMessage } from './goal.js';

const goalSoFar = (situation) => situation.dialogue.goal ?? newGoal(situation);

/** Asks, unless the same question went out after this message was written. */
function askUnlessCrossed(situation, asked, reply, lead) {
	const kept = { dialogue: { goal: withMessage(situation, goalSoFar(situation)) } };
	const isRepeat = situation.asked === asked;
	if (situation.crossed && isRepeat && !lead) return kept;
	const noted = isRepeat && (situation.reading.wish || situation.reading.mode) && NOTED;
	return andThen({ ...kept, lead: lead ?? noted }, ask(situation, asked, reply));
}

const hasSeenNotice = ({ asked, now, dialogue }) =>
	asked === 'consent' || now - dialogue.noticeAt <= DAY;

function askConsent(situation, lead = factsAskedFor(situation)) {
	const { noticeAt, namedIn } = situation.dialogue;
	const isRepeat = hasSeenNotice(situation);
	const question = consentQuestion(situation.practice, situation.notice, { isRepeat });
	const opening = {
		lead: !isRepeat && openingLines(situation.practice),
		dialogue: {
			noticeAt: isRepeat ? noticeAt : situation.now,
			namedIn: situation.reading.name ? situation.message.id : namedIn,
		},
	};
	return andThen(opening, askUnlessCrossed(situation, 'consent', question, lead));
}

const askName = (situation, lead = factsAskedFor(situation)) =>
	askUnlessCrossed(situation, 'name', nameQuestion(situation.practice), lead);

const takeName = (situation, name) =>
	andThen(
		{ patient: { name }, lead: thanksFor(name) },
		leadWith(factsAskedFor(situation), book(situation, goalSoFar(situation))),
	);

function consentAnswer({ message, writtenBy, reading, asked, dialogue }) {
	// Nobody accepts a notice that they have not been given.
	if (!dialogue.noticeAt || writtenBy < dialogue.noticeAt) return null;
	if (message.tap) return { accept: 'yes', refuse: 'no' }[message.tap.action];
	return asked === 'consent' && !reading.emojiOnly && !reading.hedged ? reading.intent : null;
}

/** For a message that is no answer to the open question, which `retry` asks again. */
function unanswered(situation, retry) {
	const { reading, message } = situation;
	if (reading.waits) return retry(situation, situation.crossed ? undefined : NO_HURRY);
	const isMiss =
		reading.intent === 'other' && !reading.emojiOnly && message.kind !== 'tap' && !message.hasCode;
	return isMiss ? notUnderstood(situation, retry) : retry(situation);
}

export function seekConsent(situation) {
	const answer = consentAnswer(situation);
	const settled = { dialogue: { namedIn: null } };
	if (answer === 'no') return andThen(settled, tell(contactNotice(situation.practice)));
	if (answer === 'yes') {
		const name = situation.reading.name ?? situation.earlierName;
		return andThen(
			{ ...settled, consent: true },
			name ? takeName(situation, name) : askName(situation),
		);
	}
	if (situation.asked === 'consent')
		return situation.reading.place && !situation.crossed
			? askConsent(situation, TO_BE_SURE)
			: unanswered(situation, askConsent);
	// Thanks after a refusal are a goodbye, not a wish to be asked again.
	const takesLeave =
		situation.reading.intent === 'thanks' && hasSeenNotice(situation) && !situation.message.hasCode;
	return takesLeave ? tell(farewell(situation.practice)) : askConsent(situation);
}

export function seekName(situation) {
	if (situation.reading.name) return takeName(situation, situation.reading.name);
	return situation.asked === 'name' ? unanswered(situation, askName) : askName(situation);
}
