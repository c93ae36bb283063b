import { later } from '#server/clock';
import { SESSION_IDLE_LIMIT } from './sessions.js';

export async function purgeExpiredCredentials({ db, clock }) {
	const now = new Date(clock.now());
	await db.deleteFrom('oneTimeTokens').where('expiresAt', '<=', now).execute();
	await db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
	await db.deleteFrom('sessions').where('usedAt', '<=', later(now, -SESSION_IDLE_LIMIT)).execute();
}
