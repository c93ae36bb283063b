// Carries out a decision's action and resolves the result that `resume` takes.
import {
	cancelAppointment,
	completeHold,
	confirmAppointment,
} from '#server/scheduling/appointments';
import { findFreeSlots } from '#server/scheduling/busy-time';
import { secureTime } from '#server/scheduling/holds';
import { GoogleError } from '#server/services/google/errors';

export const needsCalendar = (action) => action?.type === 'offer' || action?.type === 'take';

/** The part that calls Google, and so runs outside any transaction. */
export async function askCalendar(
	core,
	{ practice, patient, message },
	{ type, goal, start, moving },
) {
	try {
		if (type === 'offer') return { free: await findFreeSlots(core, practice, { moving }) };
		if (!Number.isFinite(start)) return { problem: 'outside_hours' };
		return await secureTime(core, practice, {
			patient,
			start,
			moving,
			mode: goal.mode,
			source: 'assistant',
			requestKey: `${message.id} ${start}`,
		});
	} catch (err) {
		if (!(err instanceof GoogleError)) throw err;
		core.log.warn({ err, professionalId: practice.id }, 'calendar unavailable to a patient');
		return { calendarFailed: true };
	}
}

/** The part that commits together with its receipt. */
export function changeAppointment(tx, practice, { type, hold, appointment }) {
	if (hold) return completeHold(tx, practice, hold, 'patient');
	return type === 'cancel'
		? cancelAppointment(tx, practice, appointment, 'patient')
		: confirmAppointment(tx, practice, appointment);
}
