import { randomInt } from 'node:crypto';
import { isLinkCode, LINK_CODE_ALPHABET, LINK_CODE_LENGTH } from '#schemas/link-code';
import { Refusal } from '#server/http/refusal';
import { setMarketingChoice } from '#server/marketing/consent';
import { hashPassword } from './passwords.js';
import { openSession } from './sessions.js';

function newLinkCode() {
	const pick = () => LINK_CODE_ALPHABET[randomInt(LINK_CODE_ALPHABET.length)];
	const code = Array.from({ length: LINK_CODE_LENGTH }, pick).join('');
	return isLinkCode(code) ? code : newLinkCode();
}

export const accountWith = (db, column, value) =>
	db
		.selectFrom('professionals')
		.select(['id', 'email', 'passwordHash'])
		.where(column, '=', value)
		.executeTakeFirst();

/** `identity` is the email with a password hash or a Google id. Resolves to the new id. */
export async function insertAccount(tx, identity, marketingOptIn) {
	for (;;) {
		const created = await tx.db
			.insertInto('professionals')
			.values({ ...identity, linkCode: newLinkCode(), createdAt: tx.now })
			.onConflict((conflict) => conflict.doNothing())
			.returning('id')
			.executeTakeFirst();
		if (created) {
			if (marketingOptIn) await setMarketingChoice(tx, created.id, true, 'signup');
			return created.id;
		}
		// With the email free, it was the link code that another practice already has.
		if (await accountWith(tx.db, 'email', identity.email)) {
			const message = 'Ya existe una cuenta con este correo. Inicia sesión.';
			throw new Refusal(409, 'email_taken', message, 'email');
		}
	}
}

/** Creates a password account from what `signUpSchema` gives, and signs it in. */
export async function createAccount(core, { email, password, marketingOptIn }) {
	const passwordHash = await hashPassword(password);
	return core.transact(async (tx) =>
		openSession(tx, await insertAccount(tx, { email, passwordHash }, marketingOptIn)),
	);
}
