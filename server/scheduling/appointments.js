// Every change to an appointment goes through here, whoever asks for it. `by` is 'patient' (who is
// answered in the chat), 'professional' (the patient is told now) or 'calendar' (told shortly).
import { sql } from 'kysely';
import { LIVE_STATUSES } from '#schemas/appointment';
import { lockAgenda } from '#server/agenda/lock';
import { raiseAlert } from '#server/alerts/raise';
import { addCalendarTasks } from '#server/calendar/tasks';
import { HOUR } from '#server/clock';
import { withdrawMessagesAbout } from '#server/outbox/withdraw';
import { planReminders, skipReminders } from '#server/reminders/plan';
import { findByRequest, releaseHold } from './holds.js';
import { NO_NOTICE_PENDING, notifyPatient, postponedNotice } from './notices.js';

const ALERT_WITHIN = 48 * HOUR;

async function update(tx, id, changes) {
	const appointment = await tx.db
		.updateTable('appointments')
		.set({ ...changes, revision: sql`revision + 1`, updatedAt: tx.now })
		.where('id', '=', id)
		.returningAll()
		.executeTakeFirstOrThrow();
	tx.announce(appointment.professionalId, 'appointment:updated', { appointmentId: id });
	return appointment;
}

/** Takes the agenda's lock and returns the appointment, if it is still live. */
async function lockLive(tx, practice, id) {
	await lockAgenda(tx, practice.id);
	return tx.db
		.selectFrom('appointments')
		.selectAll()
		.where('id', '=', id)
		.where('professionalId', '=', practice.id)
		.where('status', 'in', LIVE_STATUSES)
		.executeTakeFirst();
}

/** Null if the appointment is no longer live at the time that whoever asks was shown. */
async function lockAsShown(tx, practice, { id, startAt }) {
	const appointment = await lockLive(tx, practice, id);
	return Number(appointment?.startAt) === Number(startAt) ? appointment : null;
}

async function stopReminding(tx, appointment, reason) {
	await withdrawMessagesAbout(tx, appointment);
	await skipReminders(tx, appointment.id, reason);
}

/** Books, moves or cancels (`change` names which), with the reminders, notice and alert. */
async function apply(tx, practice, before, { change, by, values, editedAt }) {
	const noticeState = by === 'calendar' ? postponedNotice(tx, before, editedAt) : NO_NOTICE_PENDING;
	const appointment = await update(tx, before.id, { ...values, ...noticeState, status: change });
	if (change !== 'booked') await stopReminding(tx, appointment, change);
	if (change !== 'cancelled') await planReminders(tx, appointment);

	const soonest = Math.min(before.startAt, appointment.startAt);
	if (by === 'patient' && soonest - tx.now <= ALERT_WITHIN) {
		await raiseAlert(tx, practice.id, change, { appointmentId: appointment.id });
	}
	if (by !== 'professional') return appointment;
	return { ...appointment, notice: await notifyPatient(tx, practice, appointment, change) };
}

/** The professional may have connected another Google account while the event was being written. */
const isInPresentCalendar = (db, { professionalId, googleSub }) =>
	db
		.selectFrom('calendarConnections')
		.select('professionalId')
		.where((eb) => eb.and({ professionalId, googleSub }))
		.executeTakeFirst();

/** Turns a hold whose event is written into its appointment. Null if it was overtaken meanwhile. */
export async function completeHold(tx, practice, hold, by) {
	await lockAgenda(tx, practice.id);
	const current = await findByRequest(tx.db, hold);
	if (!current) {
		// It expired or its patient was erased, and our write may have landed after the clean-up.
		await addCalendarTasks(tx, [hold], 'write');
		return null;
	}
	if (current.status !== 'held') return current;
	if (!(await isInPresentCalendar(tx.db, hold))) {
		await releaseHold(tx, hold);
		return null;
	}
	if (!hold.movesId) return apply(tx, practice, hold, { change: 'booked', by });

	const before = await lockLive(tx, practice, hold.movesId);
	if (!before) {
		await releaseHold(tx, hold);
		return null;
	}
	await tx.db.deleteFrom('appointments').where('id', '=', hold.id).execute();
	const { startAt, endAt, mode, requestKey } = hold;
	const values = { startAt, endAt, mode, requestKey, setInCalendar: false };
	return apply(tx, practice, before, { change: 'moved', by, values });
}

/** Needs nothing from Google: the event is deleted afterwards, or on reconnecting. */
export async function cancelAppointment(tx, practice, shown, by) {
	const before = await lockAsShown(tx, practice, shown);
	if (!before) return null;
	await addCalendarTasks(tx, [before], 'delete');
	return apply(tx, practice, before, { change: 'cancelled', by });
}

export async function confirmAppointment(tx, practice, shown) {
	const before = await lockAsShown(tx, practice, shown);
	return before && update(tx, before.id, { status: 'confirmed' });
}

export async function recordOutcome(tx, appointment, status) {
	await stopReminding(tx, appointment, 'started');
	return update(tx, appointment.id, { status, ...NO_NOTICE_PENDING });
}

const overlapsAnother = (db, { id, professionalId, startAt, endAt }) =>
	db
		.selectFrom('appointments')
		.select('id')
		.where('professionalId', '=', professionalId)
		.where('endAt', '>', startAt)
		.where('startAt', '<', endAt)
		.where('status', 'in', LIVE_STATUSES)
		.where('id', '<>', id)
		.executeTakeFirst();

/** Follows an edit that the professional made in Google. Their time stands, even over another. */
export async function followCalendar(tx, practice, before, event) {
	const [by, editedAt] = ['calendar', event.updatedAt];
	if (event.deleted) {
		await apply(tx, practice, before, { change: 'cancelled', by, editedAt });
		return;
	}
	// An event may have no length, but a visit does.
	const end = event.end > event.start ? event.end : event.start + (before.endAt - before.startAt);
	const times = { startAt: new Date(event.start), endAt: new Date(end), setInCalendar: true };
	const isRestored = before.status === 'cancelled';
	const change = event.start === before.startAt.getTime() ? isRestored && 'booked' : 'moved';
	const appointment = change
		? await apply(tx, practice, before, { change, by, values: times, editedAt })
		: await update(tx, before.id, times);
	if (await overlapsAnother(tx.db, appointment)) {
		await raiseAlert(tx, practice.id, 'clash', { appointmentId: appointment.id });
	}
}
