import { lock } from '#server/db/transaction';

/**
 * Taken before any change to a professional's appointments. Without it, racing inserts can deadlock
 * on the constraint that forbids overlaps.
 */
export const lockAgenda = (tx, professionalId) => lock(tx, `agenda ${professionalId}`);
