const DEVICES_KEPT = 10;

/** A token belongs to the account that last registered it, since a phone can change hands. */
export async function registerDevice(tx, { token, professionalId, sessionId }) {
	const owner = { professionalId, sessionId, registeredAt: tx.now };
	await tx.db
		.insertInto('devices')
		.values({ token, ...owner })
		.onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
		.execute();
	const oldest = tx.db
		.selectFrom('devices')
		.select('token')
		.where('professionalId', '=', professionalId)
		.orderBy('registeredAt', 'desc')
		.offset(DEVICES_KEPT);
	await tx.db.deleteFrom('devices').where('token', 'in', oldest).execute();
}

export const forgetDevice = (tx, professionalId, token) =>
	tx.db
		.deleteFrom('devices')
		.where((eb) => eb.and({ professionalId, token }))
		.execute();

/** Acts on the error in a ticket or receipt for a push to `deviceToken` made at `sentAt`. */
export async function notePushError(tx, log, { error, deviceToken, sentAt }) {
	if (error !== 'DeviceNotRegistered') {
		log.warn({ code: error }, 'push not delivered');
		return;
	}
	// A phone that has registered again since then is alive after all.
	await tx.db
		.deleteFrom('devices')
		.where('token', '=', deviceToken)
		.where('registeredAt', '<=', sentAt)
		.execute();
}
