// Wishes about messages and requests about personal data, which take effect in any state.
import { DATA_REQUEST_NOTED, RESUMED, STOPPED } from '../replies/privacy.js';
import { withoutQuestion } from './decision.js';

function contactWish({ keyword, privacy, intent }) {
	if (keyword === 'start') return { line: RESUMED, patient: { noContact: false } };
	const stops = keyword === 'stop' || [privacy, intent].includes('opt_out');
	return stops ? { line: STOPPED, patient: { noContact: true } } : null;
}

/** `{ line, ...changes }` for a wish about messages, a request about personal data, or both. */
export function privacyRequest({ reading, handoffOpen }) {
	const wish = contactWish(reading);
	if (!reading.asksForData && reading.intent !== 'data_rights') return wish;
	return {
		...wish,
		line: [wish?.line, DATA_REQUEST_NOTED].filter(Boolean).join(' '),
		alert: 'handoff',
		handoff: handoffOpen ? undefined : 'requested',
	};
}

export function withPrivacy(request, decision) {
	if (!request) return decision;
	const { line, ...changes } = request;
	const text = [decision.reply?.text, line].filter(Boolean).join('\n\n');
	return withoutQuestion({ ...changes, ...decision, reply: { ...decision.reply, text } });
}
