import { z } from 'zod';

export const REMINDER_LIMITS = { count: 3, minHours: 1, maxHours: 72 };

const { count, minHours, maxHours } = REMINDER_LIMITS;
const RANGE = `Cada recordatorio va de ${minHours} a ${maxHours} horas enteras antes de la cita.`;

export const reminderSettingsSchema = z.object({
	offsetsHours: z
		.array(z.int(RANGE).min(minHours, RANGE).max(maxHours, RANGE), 'Indica los recordatorios.')
		.max(count, `Puedes tener hasta ${count} recordatorios.`)
		.refine((hours) => new Set(hours).size === hours.length, 'Hay dos recordatorios iguales.'),
});
