import { startGoogle } from './google/server.js';
import { startPush } from './push.js';
import { startWhatsApp } from './whatsapp/server.js';

/** Starts the three stand-ins, each on a loopback port of its own. */
export async function startStandIns(settings) {
	const services = await Promise.all(
		[startWhatsApp, startGoogle, startPush].map((start) => start(settings)),
	);
	const [whatsapp, google, push] = services;
	return {
		whatsapp,
		google,
		push,
		/** Ends every injected fault. */
		recover: () => services.forEach((service) => service.recover()),
		close: () => Promise.all(services.map((service) => service.close())),
	};
}
