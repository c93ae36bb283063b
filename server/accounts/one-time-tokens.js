import { DAY, later, MINUTE } from '#server/clock';
import { randomToken, sha256 } from '#server/keys';

const LIFETIMES = { calendar_consent: 30 * MINUTE, password_reset: DAY };

export async function issueToken(tx, { purpose, professionalId, token = randomToken() }) {
	const expiresAt = later(tx.now, LIFETIMES[purpose]);
	await tx.db
		.insertInto('oneTimeTokens')
		.values({ tokenHash: sha256(token), purpose, professionalId, expiresAt })
		.execute();
	return token;
}

const isLive = (purpose, token, now) => (eb) =>
	eb.and({ tokenHash: sha256(token), purpose }).and('expiresAt', '>', now);

/** The id of the professional whom a live token was issued for. */
export async function holderOf({ db, clock }, purpose, token) {
	const row = await db
		.selectFrom('oneTimeTokens')
		.select('professionalId')
		.where(isLive(purpose, token, new Date(clock.now())))
		.executeTakeFirst();
	return row?.professionalId;
}

/** Like `holderOf`, but only one caller ever gets the answer. */
export async function spendToken(tx, purpose, token) {
	const row = await tx.db
		.deleteFrom('oneTimeTokens')
		.where(isLive(purpose, token, tx.now))
		.returning('professionalId')
		.executeTakeFirst();
	return row?.professionalId;
}

export const withdrawTokens = (tx, purpose, professionalId) =>
	tx.db
		.deleteFrom('oneTimeTokens')
		.where((eb) => eb.and({ purpose, professionalId }))
		.execute();
