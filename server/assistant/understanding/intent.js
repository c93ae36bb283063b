import { readYesNo } from './answers.js';
import { readChoice } from './choice.js';
import { schedulingIntent } from './scheduling.js';
import { consistsOf, has, without } from './text/phrases.js';

function answerToSlots({ tokens, time, cues, offered, topics }) {
	if (cues.cancels && !time.wanted.length) return undefined;
	if (cues.asksOwn && cues.owns) return undefined;
	const asksAboutSlot = topics.length > 0 && tokens.some(({ clause }) => clause.asks);
	const picked = readChoice(tokens, time, offered);
	if (picked) return { intent: 'choose', ...picked };
	if (asksAboutSlot && !cues.books) return { intent: 'practice_info' };
	const isVague = time.wanted.every(({ direction }) => direction);
	if (!isVague) return { intent: 'book' };
	const turnsDown = has('turningDown', tokens) || time.mentions.length > 0;
	if (has('leaving', tokens)) return { intent: 'no' };
	return turnsDown || cues.seeksOther || cues.unable || cues.misses
		? { intent: 'more_options' }
		: undefined;
}

function answerToQuestion({ tokens, time, cues, expecting }) {
	const answer = readYesNo(tokens, expecting);
	if (expecting === 'consent') return answer && { intent: answer };
	const proposes = time.wanted.length > 0 && (answer !== 'yes' || has('objecting', tokens));
	if (cues.moves) return undefined;
	if (proposes && !cues.holds && !cues.attends)
		return { intent: cues.owns ? 'reschedule' : 'book' };
	if (answer === 'yes' && (cues.holds || cues.seeksOther)) return { intent: 'no' };
	if (answer) return { intent: answer };
	return cues.holds ? { intent: 'no' } : undefined;
}

function answerToUs(message) {
	if (message.expecting === 'slot') return answerToSlots(message);
	if (message.expecting === 'name') return message.name && { intent: 'name' };
	return message.expecting ? answerToQuestion(message) : undefined;
}

function smallTalk(tokens) {
	if (has('thanking', tokens)) return 'thanks';
	if (has('greeting', tokens)) return 'greeting';
	return has('acknowledging', tokens) ? 'thanks' : undefined;
}

function unprompted({ tokens, time, cues, topics, mode }) {
	const scheduling = schedulingIntent(cues, time);
	const asksOnly =
		topics.length > 0 && !has('bookingOutright', tokens) && !(cues.books && time.wanted.length);
	if (
		asksOnly &&
		(!scheduling ||
			scheduling === 'book' ||
			(scheduling === 'my_appointment' && !topics.includes('hours')))
	)
		return { intent: 'practice_info' };
	if (scheduling) return { intent: scheduling };
	if (consistsOf(['thanking', 'greeting', 'acknowledging', 'courtesy'], tokens)) {
		return { intent: smallTalk(tokens) ?? 'greeting' };
	}
	const guess = time.mentions.length || mode ? 'book' : smallTalk(tokens);
	return { intent: guess ?? 'other', isWeak: true };
}

/** The intent that the rules find, health apart. `isWeak` marks one resting on little evidence. */
export function readIntent(message) {
	const { tokens, privacy } = message;
	if (privacy) return { intent: privacy };
	if (has('complaining', without('notComplaining', tokens))) return { intent: 'complaint' };
	if (has('offTopic', tokens)) return { intent: 'other' };
	if (has('needingPerson', without('notNeedingPerson', tokens))) return { intent: 'human' };
	return answerToUs(message) ?? unprompted(message);
}
