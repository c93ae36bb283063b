import { deleteAccount, describeDeletion } from '#server/accounts/deletion';
import { createResetLink } from '#server/accounts/password-reset';
import { accountWith } from '#server/accounts/sign-up';
import { grantPeriods } from '#server/billing/entitlement';
import { SetupError } from '#server/settings';

// Each of these resolves to the line that the operator reads.

async function accountOf({ db }, email) {
	const account = await accountWith(db, 'email', email);
	if (!account) throw new SetupError(`No account has the address ${email}.`);
	return account;
}

export async function grantPro(core, email, grant) {
	const { id } = await accountOf(core, email);
	const { periodEnd } = await core.transact((tx) => grantPeriods(tx, id, grant));
	return `${email} has Pro until ${periodEnd.toISOString()}.`;
}

export async function resetLink(core, email) {
	const { id, passwordHash } = await accountOf(core, email);
	if (!passwordHash) throw new SetupError(`${email} signs in with Google, and has no password.`);
	return createResetLink(core, id);
}

export async function removeAccount(core, email, { confirmed }) {
	const { id } = await accountOf(core, email);
	const { patients, futureAppointments } = await describeDeletion(core, id);
	const what = `${email} (patients: ${patients}, future appointments: ${futureAppointments})`;
	if (!confirmed) throw new SetupError(`This deletes ${what} for good. Add --yes to go ahead.`);
	await deleteAccount(core, id);
	return `Deleted ${what}.`;
}
