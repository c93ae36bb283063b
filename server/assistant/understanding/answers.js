import { has, scan } from './text/phrases.js';

/** 'yes' or 'no' when the message plainly answers the question that we asked. */
export function readYesNo(tokens, expecting) {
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

/** The intent of a message with no letters or digits. */
export function readEmoji(text, expecting) {
	const isAsked = expecting === 'consent' || expecting === 'yes_no';
	if (isAsked && /[👎❌🚫🙅]/u.test(text)) return 'no';
	if (isAsked && /[👍👌✅✔☑🆗]/u.test(text)) return 'yes';
	if (/[👋🙋]/u.test(text)) return 'greeting';
	return /[👍👌✅✔☑🆗🙏😊🙂☺😀😃😁🤗🥰😘❤💕💖💙💚💜🫶🙌👏🤝😉]/u.test(text) ? 'thanks' : 'other';
}
