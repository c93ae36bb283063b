import { openDatabase } from '#server/db/database';
import { createEvents } from '#server/db/events';
import { openQueue } from '#server/db/queue';
import { createTransactions } from '#server/db/transaction';
import { createPushClient } from '#server/services/expo-push';
import { CALLBACK_PATH, createGoogle } from '#server/services/google/client';
import { createWhatsAppClient } from '#server/services/whatsapp/client';
import { JOBS } from './jobs.js';
import { createKeys } from './keys.js';

/**
 * What every route, job and command is handed: settings, clock, database, queue and the service
 * clients. `kind` is 'sandbox' or 'production'. Closing the core closes the engine.
 */
export async function openCore({ kind, settings, engine, clock, log }) {
	let db, queue;
	try {
		db = await openDatabase(engine, kind);
		queue = await openQueue({ engine, names: Object.keys(JOBS), log });
	} catch (error) {
		await engine.close();
		throw error;
	}
	const events = createEvents({ db, listen: engine.listen, log });
	const timeoutMs = settings.serviceTimeoutMs;

	return {
		kind,
		settings,
		clock,
		log,
		db,
		queue,
		events,
		...createTransactions({ db, queue, events, clock }),
		keys: createKeys(settings.secretKey),
		whatsapp: createWhatsAppClient({
			baseUrl: settings.whatsappApiUrl,
			version: settings.whatsappApiVersion,
			token: settings.whatsappToken,
			businessAccountId: settings.whatsappBusinessAccountId,
			timeoutMs,
		}),
		google: createGoogle({
			clientId: settings.googleClientId,
			clientSecret: settings.googleClientSecret,
			redirectUri: settings.publicUrl + CALLBACK_PATH,
			baseUrl: settings.googleApiUrl ?? null,
			timeoutMs,
			clock,
		}),
		push: createPushClient({
			baseUrl: settings.expoApiUrl ?? null,
			accessToken: settings.expoAccessToken ?? null,
		}),
		async close() {
			await events.allSent();
			await queue.close();
			await engine.close();
		},
	};
}
