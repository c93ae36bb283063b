import { sql } from 'kysely';
import { z } from 'zod';
import { DAY, SECOND } from '#server/clock';
import * as answers from '#server/http/answers';
import { inOrder, instantQuery } from '#server/http/instants';
import { Refusal } from '#server/http/refusal';
import { loadPractice } from '#server/practice';
import { toZonedIso } from '#server/zone';
import { readCalendar, requestSync } from './connection.js';
import { WATCH_PATH, watcherOf } from './watch.js';

const LONGEST_RANGE_DAYS = 62;
const FRESH_FOR = 10 * SECOND;

const busyQuery = z
	.object({ from: instantQuery, to: instantQuery })
	.refine(...inOrder)
	.refine(
		({ from, to }) => Date.parse(to) - Date.parse(from) <= LONGEST_RANGE_DAYS * DAY,
		`Consulta como máximo ${LONGEST_RANGE_DAYS} días a la vez.`,
	);

const SCHEMAS = {
	busy: {
		summary: "The calendar's busy time, without our own appointments",
		querystring: busyQuery,
		response: { 200: answers.listOf(answers.busyTime) },
	},
};

/** Of these event ids, the ones that the Agenda shows as appointments, or that are on their way out. */
async function ourEventIds(db, professionalId, ids) {
	const { rows } = await sql`
		select calendar_event_id as id from appointments
		where calendar_event_id = any(${ids}) and professional_id = ${professionalId}
			and status <> 'cancelled'
		union all
		select event_id from calendar_tasks where professional_id = ${professionalId} and kind = 'delete'
	`.execute(db);
	return new Set(rows.map(({ id }) => id));
}

export async function calendarRoutes(app, { core }) {
	app.get('/calendar/busy', { schema: SCHEMAS.busy }, async (request) => {
		const practice = await loadPractice(core.db, request.professionalId);
		const range = { from: Date.parse(request.query.from), to: Date.parse(request.query.to) };
		const events = await readCalendar(core, practice, range);
		// Someone who looks at the agenda expects it to match their calendar.
		if (core.clock.now() - practice.lastSyncAt > FRESH_FOR) {
			await core.transact((tx) => requestSync(tx, practice.id));
		}
		const ours = await ourEventIds(
			core.db,
			practice.id,
			events.map(({ id }) => id),
		);
		const items = events
			.filter(({ id }) => !ours.has(id))
			.map(({ id, start, end, allDay }) => ({
				id,
				start: toZonedIso(practice.timezone, start),
				end: toZonedIso(practice.timezone, end),
				allDay,
			}));
		return { items, next: null };
	});

	app.register(async (notices) => {
		// A notice has no body, whatever content type it claims.
		notices.removeAllContentTypeParsers();
		notices.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);
		notices.post(WATCH_PATH, { config: { public: true } }, async (request, reply) => {
			const professionalId = watcherOf(core.keys, request.headers['x-goog-channel-token'] ?? '');
			if (!professionalId) throw new Refusal(401, 'bad_channel', 'Canal desconocido.');
			await core.transact((tx) => requestSync(tx, professionalId));
			return reply.code(204).send();
		});
	});
}
