import { sameSecret } from '#server/keys';

const SIGNATURE_LENGTH = 22;

/** The account's random id and a signature: nothing to store, nothing to expire, no address. */
function tokenFor(keys, professionalId) {
	const signature = keys.hash('unsubscribe', professionalId).slice(0, SIGNATURE_LENGTH);
	// In hexadecimal, since mail apps cut a final "-" or "_" off a link.
	return `${professionalId}.${Buffer.from(signature, 'base64url').toString('hex')}`;
}

export const unsubscribeUrl = ({ settings, keys }, professionalId) =>
	`${settings.publicUrl}/baja/${tokenFor(keys, professionalId)}`;

/** The id of the professional whom a genuine token was made for, or null. */
export function subscriberOf(keys, token) {
	const [professionalId] = token.split('.');
	return sameSecret(token, tokenFor(keys, professionalId)) ? professionalId : null;
}
