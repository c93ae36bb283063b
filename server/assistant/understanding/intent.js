import { readYesNo } from './answers.js';
import { readChoice } from './choice.js';
import { schedulingIntent } from './scheduling.js';
import { consistsOf, find, has, hide, without } from './text/phrases.js';

const LONGEST_BARE_MODE = 7;

function answerToSlots({ tokens, time, cues, topics, manner }) {
	if (cues.cancels && !time.wanted.length) return undefined;
	if (cues.asksOwn && cues.owns) return undefined;
	const picked = readChoice(tokens, time);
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
		find('place', without('placeRefused', tokens)).length > 1;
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
	if (answer === 'yes' && cues.seeksOther) return { intent: 'no' };
	if (answer === 'yes' && has('sparing', tokens)) return { intent: 'no' };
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

function smallTalk(tokens) {
	if (has('thanking', tokens)) return 'thanks';
	if (has('acknowledging', without('greeting', tokens))) return 'thanks';
	return has('greeting', tokens) ? 'greeting' : undefined;
}

function asksOnlyAboutPractice({ time, cues, topics }, scheduling) {
	const wantsModeAtTime = time.wanted.length > 0 && topics.every((topic) => topic === 'modes');
	if (!topics.length || cues.booksOutright || wantsModeAtTime) return false;
	if (scheduling === 'my_appointment') return !topics.includes('hours') && !cues.asksOwn;
	return !scheduling || (scheduling === 'book' && !time.wanted.length);
}

function unprompted(message) {
	const { tokens, time, cues, mode } = message;
	const scheduling = schedulingIntent(cues, time);
	if (asksOnlyAboutPractice(message, scheduling))
		return { intent: 'practice_info', isCertain: message.topics.includes('duration') };
	if (scheduling) return { intent: scheduling };
	if (consistsOf(['thanking', 'greeting', 'acknowledging', 'courtesy'], tokens)) {
		return { intent: smallTalk(tokens) ?? (has('hailing', tokens) ? 'greeting' : 'other') };
	}
	if (message.manner.waits && !time.wanted.length)
		return { intent: has('announcing', tokens) ? 'greeting' : 'thanks' };
	if (mode && !time.mentions.length && tokens.length <= LONGEST_BARE_MODE)
		return { intent: 'book', isCertain: true };
	if (has('leaving', tokens) && !time.wanted.length) return { intent: 'thanks', isWeak: true };
	if (has('perhapsNeedingPerson', tokens)) return { intent: 'human', isWeak: true };
	const isBareTime = consistsOf(
		['besideWish', 'timeFiller', 'courtesy'],
		hide(tokens, time.wanted, '<time>'),
	);
	if (time.wanted.some(({ direction }) => !direction) && isBareTime)
		return { intent: 'book', isCertain: true };
	const guess = time.mentions.length || time.references.length || mode ? 'book' : smallTalk(tokens);
	return { intent: guess ?? 'other', isWeak: true };
}

/** The intent that the rules find, health apart. `isWeak` marks one resting on little evidence. */
export function readIntent(message) {
	const { tokens, privacy, expecting } = message;
	if (privacy) return { intent: privacy };
	if (has('complaining', without('notComplaining', tokens))) return { intent: 'complaint' };
	if (has('offTopic', tokens) && !has('visit', tokens)) return { intent: 'other' };
	if (has('askingForPerson', tokens)) return { intent: 'human', isCertain: true };
	if (has('needingPerson', without('notNeedingPerson', tokens))) return { intent: 'human' };
	return ANSWER_TO.get(expecting)?.(message) || unprompted(message);
}
