import { askedIn } from './text/clauses.js';
import { consistsOf, has, without } from './text/phrases.js';

const TOPIC_LISTS = {
	address: 'askingAddress',
	hours: 'askingHours',
	modes: 'askingModes',
	duration: 'askingDuration',
};

/** 'online' or 'in_person', asked for by name or by refusing the other. */
export function readMode(tokens) {
	const meant = without('modeRefused', tokens);
	const [online, inPerson] = [has('online', meant), has('inPerson', meant)];
	if (online !== inPerson) return online ? 'online' : 'in_person';
	if (online || meant === tokens) return undefined;
	const [notOnline, notInPerson] = [has('online', tokens), has('inPerson', tokens)];
	if (notOnline === notInPerson) return undefined;
	return notOnline ? 'in_person' : 'online';
}

/** Which facts about the practice the message asks for. */
export function readTopics(tokens) {
	const topics = Object.keys(TOPIC_LISTS).filter((topic) => has(TOPIC_LISTS[topic], tokens));
	const asked = askedIn(tokens);
	const asksMode =
		(has('online', asked) || has('inPerson', asked)) && !has('bookingOutright', asked);
	return asksMode && !topics.length ? ['modes'] : topics;
}

/** True when the message asks for the video link and says nothing else. */
export const asksForLink = (tokens) =>
	has('videoLink', tokens) && consistsOf(['videoLink', 'besideLink', 'courtesy'], tokens);
