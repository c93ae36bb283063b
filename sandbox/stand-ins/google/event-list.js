import { hasOffset } from './event-times.js';
import { apiError } from './google-error.js';
import { occurrencesOf } from './recurrence.js';

const NOT_IMITATED = [
	'updatedMin',
	'orderBy',
	'q',
	'iCalUID',
	'privateExtendedProperty',
	'sharedExtendedProperty',
];
const NOT_WITH_SYNC_TOKEN = ['timeMin', 'timeMax', ...NOT_IMITATED];

const isDeleted = ({ status }) => status === 'cancelled';
const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

function decode(token) {
	try {
		return { ...JSON.parse(Buffer.from(token, 'base64url')) };
	} catch {
		return {};
	}
}

function spanOf({ timeMin, timeMax }) {
	if (![timeMin, timeMax].every((bound) => bound === undefined || hasOffset(bound))) {
		throw apiError(400, 'timeMin and timeMax need an offset.', 'badRequest');
	}
	const from = timeMin ? Date.parse(timeMin) : -Infinity;
	const to = timeMax ? Date.parse(timeMax) : Infinity;
	if (from >= to) throw apiError(400, 'The specified time range is empty.', 'timeRangeEmpty');
	return { from, to };
}

function versionToSyncFrom(calendar, query) {
	if (query.showDeleted === 'false' || NOT_WITH_SYNC_TOKEN.some((name) => query[name])) {
		throw apiError(400, 'This parameter cannot be used with a sync token.');
	}
	const { account, syncEra, version } = decode(query.syncToken);
	if (account !== calendar.account || syncEra !== calendar.syncEra) {
		throw apiError(410, 'Sync token is no longer valid.', 'fullSyncRequired');
	}
	return version;
}

/** `{ event, version }` for all that a query matches, in the order in which it last changed. */
export function matchingEvents(calendar, query) {
	const span = spanOf(query);
	const since = query.syncToken ? versionToSyncFrom(calendar, query) : 0;
	const withDeleted = query.syncToken || query.showDeleted === 'true';
	const matches = [];
	for (const { event, startsAt, endsAt, version } of calendar.records.values()) {
		const series = calendar.records.get(event.recurringEventId)?.event ?? event;
		if (version <= since || (!withDeleted && (isDeleted(event) || isDeleted(series)))) continue;
		if (event.recurrence && query.singleEvents === 'true') {
			const unedited = occurrencesOf(event, span, calendar.timeZone).filter(
				({ id }) => !calendar.records.has(id),
			);
			matches.push(...unedited.map((occurrence) => ({ event: occurrence, version })));
		} else if (startsAt < span.to && (event.recurrence || endsAt > span.from)) {
			matches.push({ event, version });
		}
	}
	return matches.sort((a, b) => a.version - b.version);
}

function asListed({ event }) {
	const { id, status, recurringEventId, originalStartTime } = event;
	return isDeleted(event) ? { id, status, recurringEventId, originalStartTime } : event;
}

/** One page of events.list. A page token is good only for the query that gave it. */
export function listPage(calendar, query, largestPage) {
	const { pageToken, maxResults = 250, ...filter } = query;
	let matches = matchingEvents(calendar, filter);
	const unknown = NOT_IMITATED.find((name) => query[name]);
	if (unknown) throw apiError(501, `The stand-in does not imitate ${unknown}.`, 'notImplemented');

	const asked = JSON.stringify(Object.entries(filter).sort());
	if (pageToken) {
		const last = decode(pageToken);
		if (last.asked !== asked) throw apiError(400, 'Invalid page token value.');
		matches = matches.filter(
			({ event, version }) =>
				version > last.version || (version === last.version && event.id > last.id),
		);
	}
	const page = matches.slice(0, Math.min(maxResults, largestPage));
	const { account, syncEra, version, timeZone } = calendar;
	const last = page.at(-1);
	const onward =
		page.length < matches.length
			? { nextPageToken: encode({ asked, version: last.version, id: last.event.id }) }
			: { nextSyncToken: encode({ account, syncEra, version }) };
	return {
		kind: 'calendar#events',
		summary: account,
		timeZone,
		items: page.map(asListed),
		...onward,
	};
}
