import { z } from 'zod';
import { bookingSchema, moveSchema, outcomeSchema } from '#schemas/appointment';
import { presentAppointment, selectAppointments } from '#server/agenda/queries';
import { findRecipient } from '#server/conversations/recipient';
import * as answers from '#server/http/answers';
import { inOrder, instantQuery } from '#server/http/instants';
import { idParams, pageQuery, readPage } from '#server/http/paging';
import { loadPractice } from '#server/practice';
import { reminderLog } from '#server/reminders/log';
import * as changes from './professional-changes.js';

const listQuery = pageQuery
	.extend({ from: instantQuery, to: instantQuery, patientId: z.uuid() })
	.partial({ from: true, to: true, patientId: true })
	.refine(...inOrder);

const SCHEMAS = {
	list: {
		summary: 'Appointments, cancelled ones included',
		querystring: listQuery,
		response: { 200: answers.listOf(answers.appointment) },
	},
	read: {
		summary: 'An appointment with its reminders',
		params: idParams,
		response: { 200: answers.appointmentDetail },
	},
	book: {
		summary: 'Book for a patient',
		body: bookingSchema,
		response: { 200: answers.changedAppointment },
	},
	move: {
		summary: 'Move an appointment',
		params: idParams,
		body: moveSchema,
		response: { 200: answers.changedAppointment },
	},
	cancel: {
		summary: 'Cancel an appointment',
		params: idParams,
		response: { 200: answers.changedAppointment },
	},
	outcome: {
		summary: 'Mark whether the patient came',
		params: idParams,
		body: outcomeSchema,
		response: { 200: answers.changedAppointment },
	},
};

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

	app.get('/appointments', { schema: SCHEMAS.list }, async (request) => {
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

	app.get('/appointments/:id', { schema: SCHEMAS.read }, async (request) =>
		detail(await loadPractice(db, request.professionalId), request.params.id),
	);

	app.post(
		'/appointments',
		{ schema: SCHEMAS.book },
		answerWithDetail((practice, { body }) => changes.bookForPatient(core, practice, body)),
	);

	app.post(
		'/appointments/:id/move',
		{ schema: SCHEMAS.move },
		answerWithDetail((practice, { params, body }) =>
			changes.moveForPatient(core, practice, params.id, body),
		),
	);

	app.post(
		'/appointments/:id/cancel',
		{ schema: SCHEMAS.cancel },
		answerWithDetail((practice, { params }) => changes.cancelForPatient(core, practice, params.id)),
	);

	app.post(
		'/appointments/:id/outcome',
		{ schema: SCHEMAS.outcome },
		answerWithDetail((practice, { params, body }) =>
			changes.markOutcome(core, practice, params.id, body.status),
		),
	);
}
