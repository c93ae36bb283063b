import { sql } from 'kysely';
import { purgeExpiredCredentials } from '#server/accounts/upkeep';
import { forgetStrangers } from '#server/persons/persons';
import { DAY, HOUR, later } from './clock.js';

const WITHOUT_CONSENT = 30 * DAY;
// WhatsApp redelivers a webhook for 7 days, and retries an undelivered message for 30.
const DELIVERY_MEMORY = 30 * DAY;

async function purge(tx) {
	const before = (age) => later(tx.now, -age);
	const { rows: unconsented } = await sql`
		delete from patients p using conversations c
		where c.patient_id = p.id and p.consent_at is null
			and p.created_at < ${before(WITHOUT_CONSENT)} and c.last_message_at < ${before(DAY)}
		returning p.id as patient_id, c.id as conversation_id, p.professional_id, p.person_id
	`.execute(tx.db);
	for (const { professionalId, personId, ...ids } of unconsented)
		tx.announce(professionalId, 'patient:erased', ids);

	await tx.db.deleteFrom('seenMessages').where('seenAt', '<', before(DELIVERY_MEMORY)).execute();
	await tx.db
		.deleteFrom('inbound')
		.where('receivedAt', '<', before(DELIVERY_MEMORY))
		.where('failures', '>', 0)
		.execute();
	await tx.db
		.deleteFrom('outbox')
		.where('state', '=', 'accepted')
		.where('createdAt', '<', before(DELIVERY_MEMORY))
		.execute();
	await forgetStrangers(
		tx,
		unconsented.map(({ personId }) => personId),
	);
}

/** Hourly: forgets what we have no more reason to keep. */
export async function runUpkeep(core, key) {
	await purgeExpiredCredentials(core);
	await core.transact(async (tx) => {
		await purge(tx);
		tx.wakeAt('upkeep', key, later(tx.now, HOUR));
	});
}
