import { consistsOf, has, without } from './text/phrases.js';

const TOPIC_LISTS = {
	address: 'askingAddress',
	hours: 'askingHours',
	modes: 'askingModes',
	duration: 'askingDuration',
};
const KEYWORDS = new Map([
	['confirmo', 'confirm'],
	['confirmar', 'confirm'],
	['cancelar', 'cancel'],
	['baja', 'stop'],
	['stop', 'stop'],
	['alta', 'start'],
]);

/** Keywords act unasked, so they are read as typed, never respelled, and never as a question. */
export function readKeyword(tokens) {
	return tokens.length === 1 && !tokens[0].clause.asks ? KEYWORDS.get(tokens[0].typed) : undefined;
}

/** A wish for no more messages wins `privacy`, so a data request beside it is also given apart. */
export function readPrivacy(tokens, expecting) {
	const meant = without('notPrivacy', tokens);
	const optsOut = readKeyword(tokens) === 'stop' || has('optingOut', meant);
	const asked = expecting === 'consent' ? without('withholdingData', meant) : meant;
	const asksForData = has('dataRights', asked) || consistsOf(['myData'], tokens);
	return { privacy: optsOut ? 'opt_out' : asksForData && 'data_rights', asksForData };
}

export function readMode(tokens) {
	const meant = without('modeRefused', tokens);
	const [online, inPerson] = [has('online', meant), has('inPerson', meant)];
	if (online !== inPerson) return online ? 'online' : 'in_person';
	if (online || meant === tokens) return undefined;
	const [notOnline, notInPerson] = [has('online', tokens), has('inPerson', tokens)];
	if (notOnline === notInPerson) return undefined;
	return notOnline ? 'in_person' : 'online';
}

export function readTopics(tokens) {
	const topics = Object.keys(TOPIC_LISTS).filter((topic) => has(TOPIC_LISTS[topic], tokens));
	const asked = tokens.filter(({ clause }) => clause.asks);
	const asksMode =
		(has('online', asked) || has('inPerson', asked)) && !has('bookingOutright', asked);
	return asksMode && !topics.length ? ['modes'] : topics;
}

/** What the patient's wording says about the course of the conversation. */
export function readManner(tokens, cues, { wanted }) {
	const waits = has('waiting', tokens) && !has('deciding', tokens);
	return {
		waits,
		keeps: cues.holds || (!waits && !wanted.length && has('leaving', tokens)),
		hedged: has('hedging', tokens) && !has('deciding', tokens),
		anyChoice: has('anySlot', tokens),
		another: !cues.moves && !cues.cancels && has('newAppointment', tokens),
		corrects: has('takingBack', tokens),
	};
}
