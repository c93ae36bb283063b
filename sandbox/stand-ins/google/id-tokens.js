import { createHash, randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const LIFE_SECONDS = 3600;

const subOf = (account) => String(createHash('sha256').update(account).digest().readBigUInt64BE());

export function createIdTokens({ clock, clientId }) {
	const header = { alg: 'RS256', kid: randomUUID() };
	// An RSA key takes a moment to make, and many sandboxes never need one.
	let keyPair;
	const keys = () => (keyPair ??= generateKeyPair(header.alg));

	return {
		publicKeys: async () => ({
			keys: [{ ...(await exportJWK((await keys()).publicKey)), ...header }],
		}),

		/** `claims` add to the usual ones or replace them. */
		async sign(account, claims) {
			const iat = Math.floor(clock.now() / 1000);
			const usual = {
				iss: 'https://accounts.google.com',
				aud: clientId,
				iat,
				exp: iat + LIFE_SECONDS,
			};
			const identity = { sub: subOf(account), email: account, email_verified: true };
			return new SignJWT({ ...usual, ...identity, ...claims })
				.setProtectedHeader(header)
				.sign((await keys()).privateKey);
		},
	};
}
