// What the professional does to the agenda from the app, with a reason for each refusal.
import { randomUUID } from 'node:crypto';
import { LIVE_STATUSES } from '#schemas/appointment';
import { lockAgenda } from '#server/agenda/lock';
import { selectAppointments } from '#server/agenda/queries';
import { found, Refusal } from '#server/http/refusal';
import { reasonNotLive } from '#server/practice';
import { cancelAppointment, completeHold, recordOutcome } from './appointments.js';
import { secureTime } from './holds.js';

const CONFLICTS = {
	slot_taken: 'Ese horario ya está ocupado o queda dentro del descanso de otra cita.',
	outside_hours: 'Ese horario queda fuera de tu horario de atención.',
	too_soon: 'Ese horario ya pasó o no cumple tu anticipación mínima.',
	too_far: 'Ese horario queda más allá de los días que tienes abiertos.',
	being_moved: 'Esta cita se está cambiando en este momento. Intenta de nuevo en un minuto.',
	not_live: 'Esta cita ya no está vigente.',
	already_started: 'Esta cita ya empezó. Marca si el paciente asistió.',
	not_started: 'Esta cita aún no empieza.',
	no_consent: 'Este paciente aún no acepta el aviso de privacidad.',
	no_name: 'Este paciente aún no tiene nombre. Agrégalo antes de agendar.',
	mode_not_offered: 'No ofreces esa modalidad. Actívala en tu perfil.',
	no_entitlement: 'Necesitas Pro para agendar citas nuevas.',
	onboarding: 'Termina de configurar tu consultorio para usar la agenda.',
};

export const conflict = (code) => new Refusal(409, code, CONFLICTS[code]);

export const findAppointment = async (db, practice, id) =>
	found(await selectAppointments(db, practice.id).where('a.id', '=', id).executeTakeFirst());

// Google keeps whole seconds, and a sync would take the lost fraction for a move.
const startOf = (text) => new Date(text).setUTCMilliseconds(0);

function requireAhead(appointment, now) {
	if (!LIVE_STATUSES.includes(appointment.status)) throw conflict('not_live');
	if (appointment.startAt <= now) throw conflict('already_started');
}

async function takeTime(core, practice, { start, clientId = randomUUID(), ...request }) {
	const instant = startOf(start);
	const { hold, problem } = await secureTime(core, practice, {
		...request,
		start: instant,
		source: 'professional',
		requestKey: [clientId, request.moving?.id ?? request.patient.id, instant].join(' '),
	});
	if (problem) throw conflict(problem);
	const appointment = await core.transact((tx) => completeHold(tx, practice, hold, 'professional'));
	if (!appointment) throw conflict('not_live');
	return appointment;
}

export async function bookForPatient(core, practice, { patientId, mode, ...time }) {
	const patient = found(
		await core.db
			.selectFrom('patients')
			.selectAll()
			.where('id', '=', patientId)
			.where('professionalId', '=', practice.id)
			.executeTakeFirst(),
	);
	const notLive = reasonNotLive(practice, core.clock.now());
	if (notLive in CONFLICTS) throw conflict(notLive);
	if (!patient.consentAt) throw conflict('no_consent');
	if (!patient.name) throw conflict('no_name');
	if (mode && !practice.modes.includes(mode)) throw conflict('mode_not_offered');
	return takeTime(core, practice, { ...time, patient, mode: mode ?? practice.modes[0] });
}

export async function moveForPatient(core, practice, id, time) {
	const moving = await findAppointment(core.db, practice, id);
	requireAhead(moving, core.clock.now());
	if (startOf(time.start) === moving.startAt.getTime()) return moving;
	const patient = { id: moving.patientId, name: moving.patientName };
	return takeTime(core, practice, { ...time, patient, moving, mode: moving.mode });
}

export const cancelForPatient = (core, practice, id) =>
	core.transact(async (tx) => {
		await lockAgenda(tx, practice.id);
		const appointment = await findAppointment(tx.db, practice, id);
		requireAhead(appointment, tx.now);
		return cancelAppointment(tx, practice, appointment, 'professional');
	});

export const markOutcome = (core, practice, id, status) =>
	core.transact(async (tx) => {
		await lockAgenda(tx, practice.id);
		const appointment = await findAppointment(tx.db, practice, id);
		if (appointment.status === 'cancelled') throw conflict('not_live');
		if (appointment.startAt > tx.now) throw conflict('not_started');
		return recordOutcome(tx, appointment, status);
	});
