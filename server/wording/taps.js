// A button stays tappable for ever, so its id says which practice it is from, what it does, and to
// what: `LINKCODE:action[:subject[:start]]`. The subject is an appointment or a booking attempt.
import { isLinkCode } from '#schemas/link-code';

export const tapId = ({ linkCode }, action, subject, start) =>
	[linkCode, action, subject, start && Number(start)].filter(Boolean).join(':');

export const appointmentTapId = (practice, action, { id, startAt }) =>
	tapId(practice, action, id, startAt);

/** Null for an id that is not one of ours. */
export function readTap(id) {
	const [, linkCode, action, subject, start] =
		/^(\w{8}):([a-z_]+)(?::([\w-]+))?(?::(\d{1,13}))?$/.exec(id ?? '') ?? [];
	return linkCode && isLinkCode(linkCode)
		? { linkCode, action, subject, start: Number(start) }
		: null;
}
