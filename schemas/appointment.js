import { z } from 'zod';

export const MODE_LABELS = { in_person: 'Presencial', online: 'En línea' };

export const LIVE_STATUSES = ['booked', 'confirmed', 'moved'];

export const modeSchema = z.enum(Object.keys(MODE_LABELS), 'Elige presencial o en línea.');

export const instantSchema = z.iso
	.datetime({
		offset: true,
		error: 'Escribe la fecha y hora con su zona, por ejemplo 2027-01-11T09:00:00-06:00.',
	})
	.refine((text) => /^(19[7-9]|2[01]\d)/.test(text), 'El año debe estar entre 1970 y 2199.');

export const moveSchema = z.object({ start: instantSchema, clientId: z.uuid().optional() });

export const bookingSchema = moveSchema.extend({
	patientId: z.uuid('Elige a un paciente.'),
	mode: modeSchema.optional(),
});

export const outcomeSchema = z.object({
	status: z.enum(['completed', 'no_show'], 'Indica si asistió (completed) o no (no_show).'),
});
