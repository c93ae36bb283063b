import { z } from 'zod';
import { marketingChoice } from './marketing.js';

export const PASSWORD_LIMITS = { min: 8, max: 200 };

const { min, max } = PASSWORD_LIMITS;
const EMAIL_FORMAT = 'Escribe un correo válido, como nombre@ejemplo.com.';
const PASSWORD_MISSING = 'Escribe tu contraseña.';

// Pasted addresses often carry invisible characters, and no real address has a space.
export const emailSchema = z
	.string('Escribe tu correo.')
	.overwrite((email) => email.replace(/[\s\p{Cf}]/gu, '').toLowerCase())
	.min(1, { error: 'Escribe tu correo.', abort: true })
	.max(254, { error: EMAIL_FORMAT, abort: true })
	.regex(z.regexes.email, EMAIL_FORMAT);

const password = z.string(PASSWORD_MISSING).max(max, `Usa como máximo ${max} caracteres.`);

export const newPasswordSchema = password.min(min, `Usa al menos ${min} caracteres.`);

export const signInSchema = z.object({
	email: emailSchema,
	password: password.min(1, PASSWORD_MISSING),
});

export const signUpSchema = z.object({
	email: emailSchema,
	password: newPasswordSchema,
	marketingOptIn: marketingChoice.optional(),
});
