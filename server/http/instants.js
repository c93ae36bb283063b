import { z } from 'zod';
import { instantSchema } from '#schemas/appointment';

/** An instant in a query string, where an unescaped "+" in its offset arrives as a space. */
export const instantQuery = z
	.string()
	.overwrite((text) => text.replace(/ (\d\d:\d\d)$/, '+$1'))
	.pipe(instantSchema);

export const inOrder = [
	({ from, to }) => !from || !to || Date.parse(from) < Date.parse(to),
	{ error: 'El final del periodo debe ser posterior a su inicio.', path: ['to'] },
];
