import { matchingEvents } from './event-list.js';

export const accountName = (account) => account.trim().toLowerCase();

/** In Google's own app a new time replaces the old one, whether either is all-day or not. */
const asOwnerEdit = ({ start, end, ...changes }) => ({
	...changes,
	...(start && { start: { date: null, dateTime: null, ...start } }),
	...(end && { end: { date: null, dateTime: null, ...end } }),
});

/** What the owner of an account can do. Each takes the account's address first. */
export function ownerControls({ oauth, idTokens, calendars, channels }) {
	const events = (account, query) =>
		matchingEvents(calendars.calendarOf(account), query).map(({ event }) => event);
	const controls = {
		listEvents: (account, query = {}) => events(account, query),
		allEvents: (account) => events(account, { showDeleted: 'true' }),
		insertEvent: calendars.insert,
		patchEvent: (account, id, changes) => calendars.patch(account, id, asOwnerEdit(changes)),
		deleteEvent: calendars.remove,
		revoke: oauth.revoke,
		channels: channels.openOf,
		signIdToken: idTokens.sign,
		setTimeZone: (account, timeZone) => calendars.configure(account, { timeZone }),
		expireSyncTokens: (account) =>
			calendars.configure(account, { syncEra: calendars.calendarOf(account).syncEra + 1 }),
	};
	return Object.fromEntries(
		Object.entries(controls).map(([name, control]) => [
			name,
			(account, ...rest) => control(accountName(account), ...rest),
		]),
	);
}
