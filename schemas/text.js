import { z } from 'zod';

/** PostgreSQL refuses NUL, and lone surrogates in JSON, so neither may get past the edge. */
export const storable = (text) => text.replace(/\0/g, '').replace(/\p{Surrogate}/gu, '\uFFFD');

export const oneLine = (text) => storable(text).normalize('NFC').replace(/\s+/g, ' ').trim();

const tooLong = (max) => `Usa como máximo ${max} caracteres.`;

export const lineOfText = (max, missing = 'Escribe un texto.') =>
	z.string(missing).overwrite(oneLine).max(max, tooLong(max));

export const paragraph = (max, missing = 'Escribe un texto.') =>
	z
		.string(missing)
		.overwrite((text) => storable(text).trim())
		.max(max, tooLong(max));

/** A field that may be left blank: an empty string is stored as null. */
export const blankAsNull = (schema) =>
	z.preprocess(
		(value) => (typeof value === 'string' && !value.trim() ? null : value),
		schema.nullable(),
	);
