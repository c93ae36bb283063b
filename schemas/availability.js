import { z } from 'zod';

export const WEEKDAY_NAMES = [
	'domingo',
	'lunes',
	'martes',
	'miércoles',
	'jueves',
	'viernes',
	'sábado',
];

export const AVAILABILITY_LIMITS = {
	slotMinutes: { min: 15, max: 180, initial: 50 },
	bufferMinutes: { min: 0, max: 60, initial: 10 },
	minNoticeHours: { min: 0, max: 168, initial: 2 },
	horizonDays: { min: 1, max: 365, initial: 30 },
};

export function minutesOfDay(time) {
	const [hours, minutes] = time.split(':');
	return Number(hours) * 60 + Number(minutes);
}

const TIME_FORMAT = 'Escribe la hora como HH:mm, por ejemplo 09:30.';

const timeOfDay = z
	.string(TIME_FORMAT)
	.trim()
	.regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/, { error: TIME_FORMAT, abort: true })
	.overwrite((time) => time.padStart(5, '0'));

function bounded(field, label) {
	const { min, max } = AVAILABILITY_LIMITS[field];
	const message = `${label} debe ser un número entero entre ${min} y ${max}.`;
	return z.int(message).min(min, message).max(max, message);
}

const WEEKDAY_RANGE = 'El día va de 0 (domingo) a 6 (sábado).';

const weeklyWindow = z.object({
	weekday: z.int(WEEKDAY_RANGE).min(0, WEEKDAY_RANGE).max(6, WEEKDAY_RANGE),
	start: timeOfDay,
	end: timeOfDay,
});

/** Why one of the weekly windows cannot be used, or null when it can. */
export function windowProblem({ windows, slotMinutes, bufferMinutes }, index) {
	const { weekday, start, end } = windows[index];
	const name = `El horario del ${WEEKDAY_NAMES[weekday]} de ${start} a ${end}`;
	if (end <= start) return `${name} debe terminar después de empezar.`;
	const clash = windows
		.slice(0, index)
		.find((other) => other.weekday === weekday && other.start < end && start < other.end);
	if (clash) return `${name} se encima con el de ${clash.start} a ${clash.end}.`;
	const needed = slotMinutes + bufferMinutes;
	if (minutesOfDay(end) - minutesOfDay(start) < needed) {
		return `${name} es muy corto: una cita con su descanso necesita ${needed} minutos.`;
	}
	return null;
}

export const availabilitySchema = z
	.object({
		windows: z
			.array(weeklyWindow, 'Agrega al menos un horario.')
			.min(1, 'Agrega al menos un horario.')
			.max(70, 'Usa como máximo 70 horarios por semana.'),
		slotMinutes: bounded('slotMinutes', 'La duración en minutos'),
		bufferMinutes: bounded('bufferMinutes', 'El descanso en minutos'),
		minNoticeHours: bounded('minNoticeHours', 'La anticipación en horas').optional(),
		horizonDays: bounded('horizonDays', 'El plazo en días').optional(),
	})
	.superRefine((availability, context) => {
		availability.windows.forEach((_, index) => {
			const message = windowProblem(availability, index);
			if (message) context.addIssue({ code: 'custom', path: ['windows', index], message });
		});
	});
