import { DAY } from '#server/clock';
import { lock } from '#server/db/transaction';
import { Refusal } from '#server/http/refusal';
import { sha256 } from '#server/keys';
import { countAttempt } from './attempts.js';
import { openSession } from './sessions.js';
import { accountWith, insertAccount } from './sign-up.js';

const notProven = () =>
	new Refusal(
		401,
		'google_rejected',
		'No pudimos confirmar tu cuenta de Google. Intenta de nuevo.',
	);

/**
 * The ID token travels in a URL, so it counts only with the secret whose hash is its nonce, and
 * only once.
 */
async function provenIdentity(core, { idToken, nonceSecret }) {
	const identity = await core.google.verifyIdToken(idToken).catch((error) => {
		if (error.kind === 'rejected') throw notProven();
		core.log.warn({ err: error }, 'Google sign-in unavailable');
		throw new Refusal(503, 'google_unavailable', 'Google no responde. Intenta de nuevo.');
	});
	if (identity.nonce !== sha256(nonceSecret)) throw notProven();
	if (!identity.emailVerified) {
		const message = 'Google no ha verificado ese correo. Crea tu cuenta con una contraseña.';
		throw new Refusal(401, 'email_unverified', message);
	}
	const { count } = await countAttempt(core, `nonce ${identity.nonce}`, DAY);
	if (count > 1) throw notProven();
	return { googleSub: identity.sub, email: identity.email.toLowerCase(), emailVerified: true };
}

/** Signs in, or signs up. The marketing choice counts only when the account is new. */
export async function signInWithGoogle(core, { marketingOptIn, ...proof }) {
	const identity = await provenIdentity(core, proof);
	return core.transact(async (tx) => {
		await lock(tx, `google ${identity.googleSub}`);
		const known = await accountWith(tx.db, 'googleSub', identity.googleSub);
		if (known) return openSession(tx, known.id);
		// Nobody verified that account's address, so a match proves nothing about who owns it.
		if ((await accountWith(tx.db, 'email', identity.email))?.passwordHash) {
			const message = 'Ese correo ya tiene una cuenta con contraseña. Inicia sesión con ella.';
			throw new Refusal(409, 'password_account', message);
		}
		return openSession(tx, await insertAccount(tx, identity, marketingOptIn));
	});
}
