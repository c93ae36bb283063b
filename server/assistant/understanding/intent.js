import { readAnswer } from './answers.js';
import { schedulingIntent } from './scheduling.js';
import { consistsOf, has, hide, without } from './text/phrases.js';

const LONGEST_BARE_MODE = 7;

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

/** "¿Puedo llevar a mi esposa?", but not "¿puedo llevar a mi hijo el martes?". */
const asksAboutVisit = ({ tokens, time, cues }) =>
	!time.mentions.length &&
	!(cues.booksOutright || cues.cancels || cues.moves || cues.misses) &&
	has('aboutTheVisit', tokens);

function unprompted(message) {
	const { tokens, time, cues, mode } = message;
	const scheduling = schedulingIntent(cues, time);
	if (asksOnlyAboutPractice(message, scheduling))
		return { intent: 'practice_info', isCertain: message.topics.includes('duration') };
	if (scheduling) return { intent: scheduling };
	if (has('aboutConsent', tokens)) return { intent: 'other' };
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

/**
 * The intent that the rules find, health apart. `isWeak` marks one resting on little evidence, and
 * `isCertain` one that the classifier may not trade for another routine intent.
 */
export function readIntent(message) {
	const { tokens, privacy } = message;
	if (privacy) return { intent: privacy };
	if (has('complaining', without('notComplaining', tokens))) return { intent: 'complaint' };
	if (has('offTopic', tokens) && !has('visit', tokens)) return { intent: 'other' };
	if (has('askingForPerson', tokens) || message.asksForLink || asksAboutVisit(message))
		return { intent: 'human', isCertain: true };
	if (has('needingPerson', without('notNeedingPerson', tokens))) return { intent: 'human' };
	return readAnswer(message) ?? unprompted(message);
}
