import { randomUUID } from 'node:crypto';
import { checkedTimes, instantOf } from './event-times.js';
import { apiError } from './google-error.js';
import { occurrenceById, readRule } from './recurrence.js';

const DEFAULT_ZONE = 'America/Mexico_City';
const EVENT_ID = /^[a-v\d]{5,1024}$/;

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Patch semantics: objects merge, null removes, and arrays are replaced whole. */
function merged(target, changes) {
	const entries = new Map(Object.entries(isObject(target) ? target : {}));
	for (const [key, value] of Object.entries(changes)) {
		if (value === null) entries.delete(key);
		else entries.set(key, isObject(value) ? merged(entries.get(key), value) : value);
	}
	return Object.fromEntries(entries);
}

/**
 * Every account's primary calendar. A record is `{ event, startsAt, endsAt, version }`, and the
 * calendar's own version is that of its last change, which is what sync tokens hold.
 */
export function createCalendars({ state, clock, onChange }) {
	const saved = state.table('events');
	const settings = state.table('settings');
	const calendars = new Map();

	function calendarOf(account) {
		if (!calendars.has(account)) {
			const defaults = { timeZone: DEFAULT_ZONE, syncEra: 0, ...settings.get(account) };
			calendars.set(account, { account, records: new Map(), version: 0, ...defaults });
		}
		return calendars.get(account);
	}

	function index(record) {
		const calendar = calendarOf(record.account);
		calendar.records.set(record.event.id, record);
		calendar.version = Math.max(calendar.version, record.version);
	}
	saved.values().forEach(index);

	function save(account, draft) {
		const { timeZone, version: previous } = calendarOf(account);
		const version = previous + 1;
		if (draft.recurrence) readRule(draft.recurrence);
		const event = {
			...draft,
			...checkedTimes(draft, timeZone),
			attendees: draft.attendees?.map((one) =>
				one.email === account ? { ...one, self: true } : one,
			),
			etag: `"${version}"`,
			updated: new Date(clock.now()).toISOString(),
		};
		const [startsAt, endsAt] = [event.start, event.end].map((edge) => instantOf(edge, timeZone));
		index(saved.set(`${account} ${event.id}`, { account, event, startsAt, endsAt, version }));
		onChange(account);
		return event;
	}

	/** Deleted events are found too, with their details. */
	function get(account, id) {
		const { records, timeZone } = calendarOf(account);
		const series = records.get(id.split('_')[0])?.event;
		const event =
			records.get(id)?.event ?? (series?.recurrence && occurrenceById(series, id, timeZone));
		if (!event) throw apiError(404, 'Not Found');
		return event;
	}

	return {
		calendarOf,
		get,

		insert(account, body) {
			const id = body.id ?? randomUUID().replaceAll('-', '');
			if (!EVENT_ID.test(id)) throw apiError(400, 'Invalid resource id value.');
			if (calendarOf(account).records.has(id)) {
				throw apiError(409, 'The requested identifier already exists.');
			}
			const created = new Date(clock.now()).toISOString();
			const defaults = { kind: 'calendar#event', status: 'confirmed', eventType: 'default' };
			return save(account, merged(defaults, { ...body, id, created }));
		},

		patch: (account, id, changes) => save(account, merged(get(account, id), { ...changes, id })),

		remove(account, id) {
			const event = get(account, id);
			if (event.status === 'cancelled') throw apiError(410, 'Resource has been deleted');
			save(account, { ...event, status: 'cancelled' });
		},

		configure(account, changes) {
			const { timeZone, syncEra } = Object.assign(calendarOf(account), changes);
			settings.set(account, { timeZone, syncEra });
		},
	};
}
