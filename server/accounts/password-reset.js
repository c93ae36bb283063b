import { holderOf, issueToken, spendToken, withdrawTokens } from './one-time-tokens.js';
import { hashPassword } from './passwords.js';
import { endAllSessions } from './sessions.js';
import { forgiveFailures } from './sign-in.js';

const PURPOSE = 'password_reset';

/** The product sends no email, so the operator hands this link over. It ends any earlier one. */
export async function createResetLink(core, professionalId) {
	const token = await core.transact(async (tx) => {
		await withdrawTokens(tx, PURPOSE, professionalId);
		return issueToken(tx, { purpose: PURPOSE, professionalId });
	});
	return `${core.settings.publicUrl}/restablecer/${token}`;
}

export const isResetToken = async (core, token) => Boolean(await holderOf(core, PURPOSE, token));

/** Sets the password and signs out every phone. False when the link is spent or expired. */
export async function resetPassword(core, token, password) {
	const passwordHash = await hashPassword(password);
	return core.transact(async (tx) => {
		const professionalId = await spendToken(tx, PURPOSE, token);
		if (!professionalId) return false;
		const { email } = await tx.db
			.updateTable('professionals')
			.set({ passwordHash })
			.where('id', '=', professionalId)
			.returning('email')
			.executeTakeFirstOrThrow();
		await endAllSessions(tx, professionalId);
		await forgiveFailures(tx.db, core.keys, email);
		return true;
	});
}
