import { sql } from 'kysely';
import { z } from 'zod';
import { Refusal } from './refusal.js';

export const idParams = z.object({ id: z.uuid() });

export const pageQuery = z.object({
	cursor: z.string().max(1000).optional(),
	limit: z.coerce.number().int().min(1).max(500).default(100),
});

// Cursors are signed, so only values that this same list gave out reach its query.
const signCursor = (keys, by, body) =>
	`${body}.${keys.hash(`page ${Object.values(by)}`, body).slice(0, 16)}`;

function readCursor(keys, by, cursor) {
	const [body] = cursor.split('.');
	if (cursor !== signCursor(keys, by, body)) {
		throw new Refusal(400, 'invalid_input', 'El cursor de la página no es válido.', 'cursor');
	}
	return JSON.parse(Buffer.from(body, 'base64url'));
}

/**
 * One page of `query`, by keyset, so that its cost does not grow with the pages before it.
 * `by` maps a selected field to its column, in sort order; together they must be unique.
 */
export async function readPage({ keys }, query, { by, direction = 'asc', cursor, limit }) {
	const columns = Object.values(by).map((column) => sql.ref(column));
	let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
	if (cursor) {
		const after = sql.join(readCursor(keys, by, cursor));
		page = page.where(
			sql`(${sql.join(columns)})`,
			direction === 'asc' ? '>' : '<',
			sql`(${after})`,
		);
	}
	const rows = await page.limit(limit + 1).execute();
	if (rows.length <= limit) return { rows, next: null };
	const last = JSON.stringify(Object.keys(by).map((field) => rows[limit - 1][field]));
	return {
		rows: rows.slice(0, limit),
		next: signCursor(keys, by, Buffer.from(last).toString('base64url')),
	};
}
