import { startGoogle } from './google/server.js';
import { startPush } from './push.js';
import { startWhatsApp } from './whatsapp/server.js';

/** Starts the three stand-ins, each on a loopback port of its own. */
export async function startStandIns(settings) {
	const [whatsapp, google, push] = await Promise.all(
		[startWhatsApp, startGoogle, startPush].map((start) => start(settings)),
	);
	return {
		whatsapp,
		google,
		push,
		async close() {
			await Promise.all([whatsapp.close(), google.close(), push.close()]);
		},
	};
}
