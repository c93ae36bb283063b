import { MARKETING_WORDING_VERSION } from '#schemas/marketing';
import { sha256 } from '#server/keys';

const record = (tx, entry) =>
	tx.db
		.insertInto('marketingConsents')
		.values({ ...entry, wordingVersion: MARKETING_WORDING_VERSION, changedAt: tx.now })
		.execute();

/** The only writer of the choice. Repeating the present value changes and records nothing. */
export async function setMarketingChoice(tx, professionalId, optedIn, place) {
	const changed = await tx.db
		.updateTable('professionals')
		.set({ marketingOptIn: optedIn, marketingChangedAt: tx.now })
		.where('id', '=', professionalId)
		.where('marketingOptIn', '<>', optedIn)
		.returning('email')
		.executeTakeFirst();
	if (!changed) return;
	const { email } = changed;
	await record(tx, { professionalId, email, emailSha256: sha256(email), optedIn, place });
}

/** The entry in force, or undefined for someone who never opted in or no longer has an account. */
export const latestConsent = (db, professionalId) =>
	db
		.selectFrom('marketingConsents')
		.select(['optedIn', 'place'])
		.where('professionalId', '=', professionalId)
		.orderBy('id', 'desc')
		.limit(1)
		.executeTakeFirst();

/** Leaves only the address's hash. Someone who never opted in is on no list, and leaves nothing. */
export async function anonymiseConsents(tx, professionalId) {
	const entry = await tx.db
		.updateTable('marketingConsents')
		.set({ professionalId: null, email: null })
		.where('professionalId', '=', professionalId)
		.returning('emailSha256')
		.executeTakeFirst();
	if (entry) await record(tx, { ...entry, optedIn: false, place: 'deletion' });
}
