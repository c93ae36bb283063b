import { DAY, later, MINUTE } from '#server/clock';
import { PURPOSES } from './purposes.js';

// A little short of WhatsApp's 24 hours, since its clock is not ours.
const WINDOW = DAY - MINUTE;
// WhatsApp cuts nothing: it refuses a longer text under buttons. Typing works in their place.
const LONGEST_WITH_OPTIONS = 1024;

export const losesOptions = ({ text, options }) =>
	Boolean(options) && text.length > LONGEST_WITH_OPTIONS;

/** Until when free text may go to someone who last wrote at `openedAt`; null once it may not. */
export const windowOpenUntil = (openedAt, now) =>
	openedAt && later(openedAt, WINDOW) > now ? later(openedAt, WINDOW) : null;

/** The one place that decides whether, and in what form, an outbox row may go now. */
export function chooseForm(row, now) {
	const { answers, templateOnly } = PURPOSES[row.purpose];
	const { asTemplate, ...free } = row.content;
	const isOpen = !row.windowRefused && windowOpenUntil(row.windowOpenedAt, now);

	if (row.expiresAt && row.expiresAt <= now) return { expired: true };
	if (row.noContact && !(answers && isOpen)) return { withheld: true };
	if (isOpen && !templateOnly) {
		return { content: losesOptions(free) ? { text: free.text } : free };
	}
	return asTemplate ? { content: asTemplate } : { held: true };
}
