import { ADDRESS_MISSING } from '#schemas/profile';
import { Refusal } from '#server/http/refusal';
import { setMarketingChoice } from '#server/marketing/consent';
import { hasProfile } from '#server/practice';
import { signedOut } from './sessions.js';

/** Takes what `meChangesSchema` gives. A profile may be filled in any order, but never emptied. */
export async function changeProfile(tx, id, changes) {
	const { marketingOptIn, marketingPlace = 'settings', ...fields } = changes;
	const before = await tx.db
		.selectFrom('professionals')
		.select(['displayName', 'specialty', 'modes', 'address'])
		.where('id', '=', id)
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow(signedOut);
	// The schema lets no other required field be blank.
	if (hasProfile(before) && !hasProfile({ ...before, ...fields })) {
		throw new Refusal(400, 'invalid_input', ADDRESS_MISSING, 'address');
	}
	if (Object.keys(fields).length > 0) {
		await tx.db.updateTable('professionals').set(fields).where('id', '=', id).execute();
	}
	if (marketingOptIn !== undefined) {
		await setMarketingChoice(tx, id, marketingOptIn, marketingPlace);
	}
}
