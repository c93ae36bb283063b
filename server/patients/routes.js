import { z } from 'zod';
import { patientChangesSchema } from '#schemas/patient';
import { lineOfText } from '#schemas/text';
import { countFutureAppointments } from '#server/agenda/queries';
import * as answers from '#server/http/answers';
import { idParams, pageQuery, readPage } from '#server/http/paging';
import { found, Refusal } from '#server/http/refusal';
import { loadPractice } from '#server/practice';
import { erasePatient } from './erasure.js';
import {
	exportPatient,
	matching,
	presentPatient,
	selectPatients,
	updatePatient,
} from './records.js';

const listQuery = pageQuery.extend({ q: lineOfText(100).optional() });

const SCHEMAS = {
	list: {
		summary: 'Patients by name; `q` searches names and phones',
		querystring: listQuery,
		response: { 200: answers.listOf(answers.patient) },
	},
	read: { summary: 'A patient', params: idParams, response: { 200: answers.patientDetail } },
	change: {
		summary: 'Change the name, no-contact or the pause',
		params: idParams,
		body: patientChangesSchema,
		response: { 200: answers.patientDetail },
	},
	export: {
		summary: 'All that is held about a patient',
		params: idParams,
		response: { 200: answers.patientExport },
	},
	erase: {
		summary: 'Erase a patient and cancel their future appointments',
		params: idParams,
		response: { 204: z.undefined() },
	},
};

export async function patientRoutes(app, { core }) {
	const { db } = core;

	const findPatient = async ({ professionalId, params }) =>
		found(
			await selectPatients(db, professionalId).where('p.id', '=', params.id).executeTakeFirst(),
		);

	async function detail(request) {
		const patient = await findPatient(request);
		const count = await countFutureAppointments(db, { patientId: patient.id }, core.clock.now());
		return { ...presentPatient(patient), futureAppointments: count };
	}

	app.get('/patients', { schema: SCHEMAS.list }, async (request) => {
		const { q, ...page } = request.query;
		const all = selectPatients(db, request.professionalId);
		const { rows, next } = await readPage(core, q ? matching(all, q) : all, {
			...page,
			by: { searchName: 'p.searchName', id: 'p.id' },
		});
		return { items: rows.map(presentPatient), next };
	});

	app.get('/patients/:id', { schema: SCHEMAS.read }, detail);

	app.patch('/patients/:id', { schema: SCHEMAS.change }, async (request) => {
		const patient = await findPatient(request);
		if (request.body.name && !patient.consentAt) {
			const message = 'No podemos guardar su nombre hasta que acepte el aviso de privacidad.';
			throw new Refusal(409, 'no_consent', message, 'name');
		}
		await core.transact((tx) => updatePatient(tx, patient, request.body));
		return detail(request);
	});

	app.get('/patients/:id/export', { schema: SCHEMAS.export }, async (request) =>
		exportPatient(db, await loadPractice(db, request.professionalId), await findPatient(request)),
	);

	app.delete('/patients/:id', { schema: SCHEMAS.erase }, async (request, reply) => {
		const patient = await findPatient(request);
		const practice = await loadPractice(db, request.professionalId);
		await core.transact((tx) => erasePatient(tx, core.keys, practice, patient));
		return reply.code(204).send();
	});
}
