import { readChoice } from './choice.js';
import { has, scan, without } from './text/phrases.js';

/** 'yes' or 'no' when the message plainly answers the question that we asked. */
function readYesNo(tokens, expecting) {
	const found = scan(['hesitating', 'agreeing', 'declining'], tokens);
	const says = (name) => found.some(({ list }) => list === name);
	// In "no, no, sí, cancélela" the answer is the last one given.
	const endsOnYes = found.at(-1)?.list === 'agreeing' && has('yesAfterAll', tokens);
	const isFirmYes = endsOnYes || (found[0]?.list === 'agreeing' && has('firmYes', tokens));
	if (says('declining') && !isFirmYes) return 'no';
	if (says('hesitating')) return undefined;
	const stated = found.some(({ list, start }) => list === 'agreeing' && !tokens[start].clause.asks);
	if (stated) return 'yes';
	return expecting === 'yes_no' && has('goAhead', tokens) ? 'yes' : undefined;
}

function answerToSlots({ tokens, time, cues, topics, manner }) {
	if (cues.cancels && !time.wanted.length) return undefined;
	if (cues.asksOwn && cues.owns) return undefined;
	if (has('checkingTime', tokens) && time.wanted.length) return { intent: 'my_appointment' };
	const picked = readChoice(tokens, time);
	// Taken as an answer, "cámbiala al jueves" would book a second appointment. "En vez de las 5"
	// may only set a listed slot aside.
	const movesOwn = cues.moves && time.wanted.length > 0 && !has('replacing', tokens);
	if (movesOwn && picked?.chosenBy !== 'place') return undefined;
	if (picked) return { intent: 'choose', ...picked };
	if (topics.length > 0 && !cues.books && !has('askingMore', tokens)) {
		return time.wanted.length && topics[0] === 'hours'
			? { intent: 'book' }
			: { intent: 'practice_info' };
	}
	if (time.wanted.some(({ direction }) => !direction)) return { intent: 'book' };
	if (manner.waits) return undefined;
	// Willing, but with no one slot named: the list is asked for again.
	const isWilling =
		manner.anyChoice ||
		has('takingOne', tokens) ||
		scan('place', without('placeRefused', tokens)).length > 1;
	if (isWilling && !time.mentions.some(({ role }) => role === 'refused')) return { intent: 'book' };
	const turnsDown = has('turningDown', tokens) || time.mentions.length > 0;
	if (has('leaving', tokens) && !has('askingMore', tokens)) return { intent: 'no' };
	return turnsDown || cues.seeksOther || cues.unable || cues.misses
		? { intent: 'more_options' }
		: undefined;
}

function answerToYesNo({ tokens, time, cues, manner }) {
	const answer = readYesNo(tokens, 'yes_no');
	const proposes = time.wanted.length > 0 && (answer !== 'yes' || has('objecting', tokens));
	if (cues.moves) return undefined;
	if (proposes && !cues.holds && !cues.attends)
		return { intent: cues.owns ? 'reschedule' : 'book' };
	if (answer === 'yes' && (cues.seeksOther || has('sparing', tokens))) return { intent: 'no' };
	if (answer) return { intent: answer };
	return manner.keeps ? { intent: 'no' } : undefined;
}

function answerToConsent({ tokens }) {
	const answer = readYesNo(tokens, 'consent');
	return answer && { intent: answer };
}

const ANSWER_TO = new Map([
	['slot', answerToSlots],
	['yes_no', answerToYesNo],
	['consent', answerToConsent],
	['name', ({ name }) => name && { intent: 'name' }],
]);

/** The intent of a message that answers the question we asked; nothing if it changes the subject. */
export const readAnswer = (message) => ANSWER_TO.get(message.expecting)?.(message);
