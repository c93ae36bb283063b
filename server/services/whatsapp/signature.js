import { createHmac, timingSafeEqual } from 'node:crypto';

/** Meta signs the bytes that it sends, accents escaped, so a parsed body cannot be checked. */
export function isSignedByMeta(rawBody, header, appSecret) {
	const hex = /^sha256=([\da-f]{64})$/i.exec(header)?.[1];
	if (!hex) return false;
	const expected = createHmac('sha256', appSecret).update(rawBody).digest();
	return timingSafeEqual(expected, Buffer.from(hex, 'hex'));
}
