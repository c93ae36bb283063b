import { backoff, DAY, later, MINUTE, SECOND } from '#server/clock';
import { notePushError } from './devices.js';
import { RECEIPT_DELAY } from './receipts.js';
import { isUrgent, pushFor } from './wording.js';

const BATCH = 50;
const RETRY = { first: 2 * SECOND, longest: 5 * MINUTE };
const STALE_AFTER = DAY;

const dueAlerts = (db, professionalId, now) =>
	db
		.selectFrom('alerts')
		.selectAll()
		.where('professionalId', '=', professionalId)
		.where((eb) => eb('retryAt', 'is', null).or('retryAt', '<=', now))
		.orderBy('id')
		.limit(BATCH)
		.execute();

const devicesOf = (db, professionalId) =>
	db
		.selectFrom('devices')
		.innerJoin('professionals', 'professionals.id', 'devices.professionalId')
		.select(['token', 'notificationsEnabled'])
		.where('professionalId', '=', professionalId);

/** One `{ alert, deviceToken }` for each push to make. Alerts that would read alike give one. */
function planPushes(alerts, devices, now) {
	const pushes = new Map();
	for (const alert of alerts.filter(({ createdAt }) => now - createdAt < STALE_AFTER)) {
		for (const { token, notificationsEnabled } of devices) {
			if (!notificationsEnabled && !isUrgent(alert)) continue;
			if (alert.onlyDevice && alert.onlyDevice !== token) continue;
			const likeness = [token, alert.kind, alert.conversationId, alert.appointmentId].join();
			pushes.set(likeness, { alert, deviceToken: token });
		}
	}
	return [...pushes.values()];
}

/** No tickets when Expo fails as a whole. */
async function requestTickets({ push, log }, pushes) {
	if (pushes.length === 0) return [];
	const messages = pushes.map(({ alert, deviceToken }) => pushFor(alert, deviceToken));
	return push.send(messages).catch((err) => {
		log.warn({ err }, 'push service unavailable');
		return [];
	});
}

async function settle(tx, log, { alert, deviceToken, ticket, sentAt }) {
	const error = ticket?.details?.error;
	if (!ticket || error === 'MessageRateExceeded') {
		const { professionalId, kind, conversationId, appointmentId, createdAt, failures } = alert;
		await tx.db
			.insertInto('alerts')
			.values({
				...{ professionalId, kind, conversationId, appointmentId, createdAt },
				onlyDevice: deviceToken,
				failures: failures + 1,
				retryAt: later(tx.now, backoff(failures, RETRY)),
			})
			.execute();
	} else if (ticket.status === 'ok') {
		await tx.db
			.insertInto('pushTickets')
			.values({ id: ticket.id, professionalId: alert.professionalId, deviceToken, sentAt })
			.execute();
		tx.wakeAt('receipts', alert.professionalId, later(sentAt, RECEIPT_DELAY));
	} else {
		await notePushError(tx, log, { error, deviceToken, sentAt });
	}
}

async function wakeForNext(tx, professionalId) {
	const next = await tx.db
		.selectFrom('alerts')
		.select('retryAt')
		.where('professionalId', '=', professionalId)
		.orderBy('retryAt', (order) => order.asc().nullsFirst())
		.limit(1)
		.executeTakeFirst();
	if (next) tx.wakeAt('alerts', professionalId, next.retryAt ?? tx.now);
}

/** Pushes a professional's waiting alerts to their phones. A phone that fails is retried alone. */
export async function sendAlerts(core, professionalId) {
	const sentAt = new Date(core.clock.now());
	const alerts = await dueAlerts(core.db, professionalId, sentAt);
	const pushes = planPushes(alerts, await devicesOf(core.db, professionalId).execute(), sentAt);
	const tickets = await requestTickets(core, pushes);

	await core.transact(async (tx) => {
		const ids = alerts.map(({ id }) => id);
		if (ids.length > 0) await tx.db.deleteFrom('alerts').where('id', 'in', ids).execute();
		for (const [index, push] of pushes.entries()) {
			// The phone may have signed out, or been found dead, since the push was planned.
			const device = devicesOf(tx.db, professionalId).where('token', '=', push.deviceToken);
			if (!(await device.forKeyShare('devices').executeTakeFirst())) continue;
			await settle(tx, core.log, { ...push, ticket: tickets[index], sentAt });
		}
		await wakeForNext(tx, professionalId);
	});
}
