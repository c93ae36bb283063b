import { z } from 'zod';
import { Refusal } from '#server/http/refusal';
import { randomToken } from '#server/keys';

/** How a trip to Google starts: the `url` to open, and the `state` that will come back. */
export const googleRedirectSchema = z.object({ url: z.string(), state: z.string() });

/** The only places that Google's answer is ever forwarded to. The first is the phone app. */
export const returnAddresses = ({ publicUrl, appOrigins }) => [
	'citas://oauth',
	`${new URL(publicUrl).origin}/app/oauth`,
	...appOrigins.flatMap((origin) => [`${origin}/app/oauth`, `${origin}/oauth`]),
];

/**
 * An OAuth state starts with its return address's place in the list. So the relay needs no lookup,
 * and even an expired flow gets back to the app, which can explain it.
 */
export function newState(settings, returnTo) {
	const place = returnTo ? returnAddresses(settings).indexOf(returnTo) : 0;
	if (place < 0) {
		const message = 'Esta dirección de la app no está autorizada en el servidor.';
		throw new Refusal(400, 'invalid_input', message, 'returnTo');
	}
	return `${place}.${randomToken()}`;
}

export const returnAddressOf = (settings, state) =>
	returnAddresses(settings)[Number.parseInt(state, 10)];
