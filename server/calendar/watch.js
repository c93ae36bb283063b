// A watch channel only makes a sync come sooner. Google loses some notices, so polling goes on.
import { randomUUID } from 'node:crypto';
import { DAY } from '#server/clock';
import { sameSecret } from '#server/keys';
import { updateConnection } from './connection.js';

export const WATCH_PATH = '/webhooks/google';

const RENEW_BEFORE = DAY;

const channelToken = (keys, professionalId) =>
	`${professionalId}.${keys.hash('calendar watch', professionalId)}`;

/** The professional whose channel sent this token, or null if we did not issue it. */
export function watcherOf(keys, token) {
	const [professionalId] = token.split('.');
	return sameSecret(token, channelToken(keys, professionalId)) ? professionalId : null;
}

/** Channels cannot be renewed: a new one is opened before the old one ends. */
export async function keepWatching({ db, keys, clock, settings }, practice, calendar, old) {
	if (!settings.publicUrl.startsWith('https://') || old?.renewAt > clock.now()) return;
	const id = randomUUID();
	const { resourceId, expiresAt } = await calendar.watch({
		id,
		token: channelToken(keys, practice.id),
		address: settings.publicUrl + WATCH_PATH,
	});
	// Google may grant less time than usual.
	const renewAt = Math.max(expiresAt - RENEW_BEFORE, (clock.now() + expiresAt) / 2);
	await updateConnection(db, practice)
		.set({ channel: JSON.stringify({ id, resourceId, renewAt }) })
		.execute();
	if (old) await calendar.stopWatch(old);
}
