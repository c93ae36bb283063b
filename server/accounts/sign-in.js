import { MINUTE } from '#server/clock';
import { Refusal } from '#server/http/refusal';
import { countAttempt, forgetAttempts } from './attempts.js';
import { passwordMatches } from './passwords.js';
import { openSession } from './sessions.js';
import { accountWith } from './sign-up.js';

const FAILURES = { max: 10, window: 15 * MINUTE };

const signInsOf = (email) => `sign-in ${email}`;

const wrongCredentials = () =>
	new Refusal(401, 'wrong_credentials', 'El correo o la contraseña no son correctos.');

export const forgiveFailures = (db, keys, email) => forgetAttempts(db, keys, signInsOf(email));

/** The account with this email and password, under the limit on failed sign-ins. */
export async function checkPassword(core, { email, password }) {
	// Counted before the check, or guesses sent all at once would each find the count at zero.
	const { count, wait } = await countAttempt(core, signInsOf(email), FAILURES.window);
	if (count > FAILURES.max) {
		const message = `Demasiados intentos. Vuelve a intentar en ${Math.ceil(wait / MINUTE)} min.`;
		throw new Refusal(429, 'too_many_requests', message);
	}
	const account = await accountWith(core.db, 'email', email);
	if (!account?.passwordHash || !(await passwordMatches(account.passwordHash, password))) {
		throw wrongCredentials();
	}
	await forgiveFailures(core.db, core.keys, email);
	return account;
}

export async function signIn(core, credentials) {
	const { id, passwordHash } = await checkPassword(core, credentials);
	return core.transact(async (tx) => {
		// A reset that landed during the check must not leave the old password a session.
		const unchanged = await tx.db
			.selectFrom('professionals')
			.select('id')
			.where((eb) => eb.and({ id, passwordHash }))
			.forShare()
			.executeTakeFirst();
		if (!unchanged) throw wrongCredentials();
		return openSession(tx, id);
	});
}
