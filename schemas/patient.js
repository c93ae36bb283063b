import { z } from 'zod';
import { lineOfText } from './text.js';

export const NAME_LENGTH = 80;

export const patientNameSchema = z.object({
	name: lineOfText(NAME_LENGTH, 'Escribe el nombre.').min(1, 'Escribe el nombre.'),
});

export const patientChangesSchema = patientNameSchema
	.extend({ noContact: z.boolean(), assistantPaused: z.boolean() })
	.partial();
