// Inputs that several of the sandbox's calls take.
import { z } from 'zod';
import { isUserId } from '#server/services/whatsapp/phone';

const NOT_A_PERSON = 'Escribe un teléfono como +52 55 1234 5678, o un id de usuario de WhatsApp.';

/** A phone as people write it, Mexican when it has ten digits and no plus, or a user id. */
export const personSchema = z
	.string(NOT_A_PERSON)
	.trim()
	.overwrite((text) => {
		if (isUserId(text)) return text;
		const compact = text.replace(/[\s().-]/g, '');
		return /^\d{10}$/.test(compact) ? `52${compact}` : compact.replace(/^\+/, '');
	})
	.refine((text) => isUserId(text) || /^\d{6,16}$/.test(text), NOT_A_PERSON);

export const accountSchema = z
	.string()
	.trim()
	.regex(/^[^\s@]+@[^\s@]+$/, 'Escribe un correo como ana@gmail.com.');

export const instantSchema = z.iso.datetime({
	offset: true,
	error: 'Escribe la fecha como 2027-01-11T09:00:00-06:00.',
});
