import { DAY } from '#server/clock';
import { Refusal } from '#server/http/refusal';
import { randomToken, sha256 } from '#server/keys';

/** Tells every process to close a session's sockets, or without an id, all of the account's. */
export const SESSION_ENDED = 'session:ended';

export const SESSION_IDLE_LIMIT = 540 * DAY;

export async function openSession(tx, professionalId) {
	const token = randomToken();
	await tx.db
		.insertInto('sessions')
		.values({ professionalId, tokenHash: sha256(token), usedAt: tx.now })
		.execute();
	return { token };
}

export async function findSession({ db, clock }, token) {
	if (typeof token !== 'string') return undefined;
	const now = clock.now();
	const session = await db
		.selectFrom('sessions')
		.select(['id', 'professionalId', 'usedAt'])
		.where('tokenHash', '=', sha256(token))
		.where('usedAt', '>', new Date(now - SESSION_IDLE_LIMIT))
		.executeTakeFirst();
	// Once a day is enough, and keeps a write out of ordinary requests.
	if (session && now - session.usedAt > DAY) {
		await db
			.updateTable('sessions')
			.set({ usedAt: new Date(now) })
			.where('id', '=', session.id)
			.execute();
	}
	return session;
}

export const signedOut = () =>
	new Refusal(401, 'unauthorized', 'Tu sesión terminó. Inicia sesión de nuevo.');

export async function requireSession(core, authorizationHeader) {
	const session = await findSession(core, authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1]);
	if (!session) throw signedOut();
	return session;
}

export async function endSession(tx, professionalId, sessionId) {
	await tx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
	tx.announce(professionalId, SESSION_ENDED, { sessionId });
}

export async function endAllSessions(tx, professionalId) {
	await tx.db.deleteFrom('sessions').where('professionalId', '=', professionalId).execute();
	tx.announce(professionalId, SESSION_ENDED);
}
