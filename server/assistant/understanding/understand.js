import { readLonePlace } from './choice.js';
import { readEmoji } from './emoji.js';
import { readIntent } from './intent.js';
import { readKeyword } from './keyword.js';
import { readManner } from './manner.js';
import { readName } from './name.js';
import { asksForLink, readMode, readTopics } from './practice.js';
import { readPrivacy } from './privacy.js';
import { readHealth } from './safety.js';
import { readCues } from './scheduling.js';
import { withSecondOpinion } from './second-opinion.js';
import { hide } from './text/phrases.js';
import { tokenize } from './text/tokens.js';
import { aboutOf, readTime, wishOf } from './time/wish.js';

const ABOUT_EXISTING = ['cancel', 'confirm', 'my_appointment'];

function timeFields(time, cues, intent) {
	if (ABOUT_EXISTING.includes(intent)) return { about: aboutOf(time, ['refused', 'wanted']) };
	const givesUp = intent === 'reschedule' || cues.cancels || cues.misses;
	return { about: aboutOf(time, givesUp ? ['refused'] : []), ...wishOf(time) };
}

function withoutEmpty(reading) {
	const isSet = ([, value]) => value !== undefined && value !== false;
	return Object.fromEntries(Object.entries(reading).filter(isSet));
}

/** Reads one patient message. docs/understanding.md describes the input and every field. */
export function understand({ text, now, expecting, offered }) {
	if (!/[\p{L}\p{N}]/u.test(text)) return { intent: readEmoji(text, expecting), emojiOnly: true };

	const everyToken = tokenize(text);
	const named = readName(everyToken, text, expecting);
	const tokens = hide(everyToken, named ? [named] : []);
	const slots = (expecting === 'slot' && offered) || [];
	const cues = readCues(tokens);
	const timeAs = (moves) => readTime(tokens, { now, offered: slots, moves });
	const stated = timeAs(cues.moves);
	const message = {
		tokens,
		expecting,
		cues,
		name: named?.name,
		time: stated,
		...readPrivacy(tokens, expecting),
		topics: readTopics(tokens),
		mode: readMode(tokens),
		asksForLink: asksForLink(tokens),
		manner: readManner(tokens, cues, stated),
	};
	const health = readHealth(tokens);
	const isHinted = health === 'hint';
	const ruled = health && !isHinted ? { intent: health } : { ...readIntent(message), isHinted };
	const { intent, choice, chosenBy, unsure } = withSecondOpinion(ruled, message);
	const namesRange = stated.wanted.some(({ link }) => link === 'range');
	// A move that no verb announced still has an old time and a new one.
	const time = intent === 'reschedule' && !cues.moves && !namesRange ? timeAs(true) : stated;
	return withoutEmpty({
		intent,
		choice,
		chosenBy,
		unsure,
		name: message.name,
		...timeFields(time, cues, intent),
		mode: message.mode,
		topics: message.topics.length ? message.topics : undefined,
		privacy: message.privacy,
		asksForData: message.asksForData,
		asksForLink: message.asksForLink,
		place: readLonePlace(tokens),
		keyword: readKeyword(everyToken),
		...message.manner,
	});
}
