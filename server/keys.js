import {
	createCipheriv,
	createDecipheriv,
	createHash,
	createHmac,
	hkdfSync,
	randomBytes,
	timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';

export const sha256 = (text) => createHash('sha256').update(text).digest('hex');

export const randomToken = () => randomBytes(32).toString('base64url');

export const sameSecret = (one, other) =>
	timingSafeEqual(Buffer.from(sha256(one)), Buffer.from(sha256(other)));

/** Encryption and keyed hashes, each under its own key derived from the operator's one secret. */
export function createKeys(secret) {
	const derive = (use) => Buffer.from(hkdfSync('sha256', secret, '', use, 32));
	const encryptionKey = derive('encryption');
	const hashKey = derive('hash');

	return {
		encrypt(text) {
			const iv = randomBytes(12);
			const cipher = createCipheriv(CIPHER, encryptionKey, iv);
			const body = Buffer.concat([cipher.update(text), cipher.final()]);
			return [iv, cipher.getAuthTag(), body].map((part) => part.toString('base64url')).join('.');
		},
		decrypt(sealed) {
			const [iv, tag, body] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
			const decipher = createDecipheriv(CIPHER, encryptionKey, iv).setAuthTag(tag);
			return Buffer.concat([decipher.update(body), decipher.final()]).toString();
		},
		/** `purpose` keeps a hash made for one use from standing in for another. */
		hash: (purpose, text) =>
			createHmac('sha256', hashKey).update(`${purpose}\n${text}`).digest('base64url'),
	};
}
