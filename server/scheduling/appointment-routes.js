import { z } from 'zod';
import { bookingSchema, moveSchema, outcomeSchema } from '#schemas/appointment';
import { loadPractice } from '#server/accounts/practice';
import { inOrder, instantQuery } from '#server/http/instants';
import { idParams, pageQuery, readPage } from '#server/http/paging';
import { findRecipient } from '#server/conversations/recipient';
import { reminderLog } from '#server/reminders/log';
import { presentAppointment, selectAppointments } from './appointment-queries.js';
import * as changes from './professional-changes.js';

const listQuery = pageQuery
	.extend({ from: instantQuery, to: instantQuery, patientId: z.uuid() })
	.partial({ from: true, to: true, patientId: true })
	.refine(...inOrder);

export async function appointmentRoutes(app, { core }) {
	const { db } = core;

	async function detail(practice, id) {
		const row = await changes.findAppointment(db, practice, id);
		const { conversationId } = await findRecipient(db, row.patientId);
		const reminders = await reminderLog(db, practice, id);
		return { ...presentAppointment(practice, row), conversationId, reminders };
	}

	const answerWithDetail = (change) => async (request) => {
		const practice = await loadPractice(db, request.professionalId);
		const { id, notice } = await change(practice, request);
		return { ...(await detail(practice, id)), notice };
	};

	app.get('/appointments', { schema: { querystring: listQuery } }, async (request) => {
		const { from, to, patientId, ...page } = request.query;
		const practice = await loadPractice(db, request.professionalId);
		const query = selectAppointments(db, practice.id)
			.$if(Boolean(from), (some) => some.where('a.startAt', '>=', new Date(from)))
			.$if(Boolean(to), (some) => some.where('a.startAt', '<', new Date(to)))
			.$if(Boolean(patientId), (some) => some.where('a.patientId', '=', patientId));
		const { rows, next } = await readPage(core, query, {
			...page,
			by: { startAt: 'a.startAt', id: 'a.id' },
			direction: patientId ? 'desc' : 'asc',
		});
		return { items: rows.map((row) => presentAppointment(practice, row)), next };
	});

	app.get('/appointments/:id', { schema: { params: idParams } }, async (request) =>
		detail(await loadPractice(db, request.professionalId), request.params.id),
	);

	app.post(
		'/appointments',
		{ schema: { body: bookingSchema } },
		answerWithDetail((practice, { body }) => changes.bookForPatient(core, practice, body)),
	);

	app.post(
		'/appointments/:id/move',
		{ schema: { params: idParams, body: moveSchema } },
		answerWithDetail((practice, { params, body }) =>
			changes.moveForPatient(core, practice, params.id, body),
		),
	);

	app.post(
		'/appointments/:id/cancel',
		{ schema: { params: idParams } },
		answerWithDetail((practice, { params }) => changes.cancelForPatient(core, practice, params.id)),
	);

	app.post(
		'/appointments/:id/outcome',
		{ schema: { params: idParams, body: outcomeSchema } },
		answerWithDetail((practice, { params, body }) =>
			changes.markOutcome(core, practice, params.id, body.status),
		),
	);
}
