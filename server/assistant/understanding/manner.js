import { consistsOf, has } from './text/phrases.js';

/** What the patient's wording says about the course of the conversation. */
export function readManner(tokens, cues, { wanted }) {
	const waits = has('waiting', tokens) && !has('deciding', tokens);
	return {
		waits,
		keeps: cues.holds || (!waits && !wanted.length && has('leaving', tokens)),
		hedged: has('hedging', tokens) && !has('deciding', tokens),
		anyChoice: has('anySlot', tokens),
		another: !cues.moves && !cues.cancels && has('newAppointment', tokens),
		otherDay: has('askingOtherDay', tokens),
		everyOne: has('everyOne', tokens) && consistsOf(['everyOne', 'besideEveryOne'], tokens),
		corrects: has('takingBack', tokens),
	};
}
