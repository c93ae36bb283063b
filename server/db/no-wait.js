import { sql } from 'kysely';

/**
 * Ends a statement, inside a transaction, whose result nobody reads. On PostgreSQL it then travels
 * in one packet with the next statement, which throws its error if it fails.
 */
export const NO_WAIT = '/* no wait */';

export const noWait = sql.raw(NO_WAIT);
