import { GoogleError } from './errors.js';
import { blocksTime, eventBody, isLive, spanOf, stateOf } from './events.js';

const LARGEST_PAGE = 2500;
// No mask asks for a title or a description, so what else the calendar holds never reaches us.
const BUSY_FIELDS = 'id,status,start,end,transparency,eventType,attendees(self,responseStatus)';
const STATE_FIELDS = 'id,status,start,end,updated';

const iso = (instant) => new Date(instant).toISOString();
const isMissing = ({ reason }) => reason === 'notFound' || reason === 'deleted';

function nullIfMissing(error) {
	if (isMissing(error)) return null;
	throw error;
}

/** One professional's primary calendar, through the SDK's `api` and that person's `auth`. */
export function createCalendar(api, auth) {
	const events = async (method, parameters, options) =>
		(await api.events[method]({ auth, calendarId: 'primary', ...parameters }, options)).data;

	async function listAll(query, itemFields) {
		const fields = `nextPageToken,nextSyncToken,timeZone,items(${itemFields})`;
		const items = [];
		let page;
		do {
			const pageToken = page?.nextPageToken;
			page = await events('list', { ...query, maxResults: LARGEST_PAGE, fields, pageToken });
			// Every real page names the zone. Anything else must not pass for an empty calendar.
			if (!page?.timeZone) throw new GoogleError('unavailable', 'unexpected answer');
			items.push(...(page.items ?? []));
		} while (page.nextPageToken);
		return { items, timeZone: page.timeZone, syncToken: page.nextSyncToken };
	}

	const listOccurrences = ({ from, to }) =>
		listAll(
			{ singleEvents: true, timeMin: iso(from), timeMax: iso(to), maxAttendees: 1 },
			BUSY_FIELDS,
		);

	async function getEvent(id) {
		try {
			const event = await events('get', { eventId: id, fields: STATE_FIELDS });
			// An all-day event has no zone of its own, and only a list tells the calendar's.
			const page =
				event.start?.date && (await events('list', { maxResults: 1, fields: 'timeZone' }));
			return stateOf(event, page?.timeZone);
		} catch (error) {
			return error.reason === 'deleted' ? { id, deleted: true } : nullIfMissing(error);
		}
	}

	async function createEvent(event) {
		try {
			await events('insert', { requestBody: { id: event.id, ...eventBody(event) }, fields: 'id' });
		} catch (error) {
			if (error.status !== 409) throw error;
			const earlier = await getEvent(event.id);
			if (!earlier) throw error;
			if (earlier.deleted) throw new GoogleError('gone', 'deleted');
		}
	}

	const patchIfPresent = (eventId, requestBody) =>
		events('patch', { eventId, requestBody, fields: 'id' }).catch(nullIfMissing);

	async function writeEvent(event) {
		const { start, end, ...rest } = eventBody(event);
		const patched = await patchIfPresent(event.id, {
			...rest,
			status: 'confirmed',
			// A patch merges, so the dates of an event that was made all-day have to be cleared.
			start: { ...start, date: null },
			end: { ...end, date: null },
		});
		if (!patched) await createEvent(event);
	}

	async function listChanges({ syncToken, from }) {
		// Series stay unexpanded: one edit to an endless one would bring hundreds of occurrences.
		const query = { showDeleted: true, ...(syncToken ? { syncToken } : { timeMin: iso(from) }) };
		try {
			const list = await listAll(query, STATE_FIELDS);
			const changed = list.items.map((event) => stateOf(event, list.timeZone));
			return { events: changed, syncToken: list.syncToken ?? null, full: !syncToken };
		} catch (error) {
			if (syncToken && error.status === 410) return listChanges({ syncToken: null, from });
			throw error;
		}
	}

	return {
		getEvent,
		createEvent,
		writeEvent,
		listChanges,

		async listBusy(range) {
			const { items, timeZone } = await listOccurrences(range);
			const busy = items.filter(blocksTime).map((event) => spanOf(event, timeZone));
			return busy.sort((a, b) => a.start - b.start);
		},

		async listEvents(range) {
			const { items } = await listOccurrences(range);
			return items.filter(isLive).map(({ id }) => ({ id }));
		},

		async renameEvent(id, title) {
			await patchIfPresent(id, { summary: title });
		},

		async blankEvent(id) {
			await patchIfPresent(id, { summary: '', description: '' });
		},

		async deleteEvent(eventId) {
			await events('delete', { eventId }).catch(nullIfMissing);
		},

		async watch({ id, token, address }) {
			const requestBody = { id, token, address, type: 'web_hook' };
			// A channel's id is good for one try only.
			const channel = await events('watch', { requestBody }, { retry: false });
			return { resourceId: channel.resourceId, expiresAt: Number(channel.expiration) };
		},

		async stopWatch({ id, resourceId }) {
			await api.channels.stop({ auth, requestBody: { id, resourceId } }).catch(nullIfMissing);
		},
	};
}
