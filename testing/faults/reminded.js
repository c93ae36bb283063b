import { HOUR } from '#server/clock';

const OFFSETS_HOURS = [1, 2, 3];

export const ALWAYS_OPEN = {
	windows: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '00:00', end: '24:00' })),
	slotMinutes: 30,
	bufferMinutes: 0,
	minNoticeHours: 0,
};

/**
 * The servers run on the real clock. So a patient who takes no other part gets an appointment for
 * each offset, timed so that its reminder comes due at `dueAt`, in the middle of the faults.
 */
export async function planReminders(practice, patientId, dueAt) {
	await practice.api.put('/reminder-settings', { offsetsHours: OFFSETS_HOURS });
	for (const hours of OFFSETS_HOURS) {
		const start = new Date(dueAt + hours * HOUR).toISOString();
		const { status, body } = await practice.api.request('POST', '/appointments', {
			patientId,
			start,
		});
		// No visit can run past midnight.
		if (status !== 200 && body.error.code !== 'outside_hours') throw new Error(body.error.message);
	}
}
