import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { startStandIns } from '#sandbox/stand-ins/start';
import { createGoogle } from '#server/services/google/client';
import { createWhatsAppClient } from '#server/services/whatsapp/client';
import { readWebhook } from '#server/services/whatsapp/webhook-items';

export const PHONE_NUMBER_ID = '100200300';
export const CODE_VERIFIER = 'v'.repeat(43);
export const SECRETS = {
	whatsappAppSecret: 'app-secret',
	whatsappToken: 'whatsapp-token',
	googleClientId: 'client-id',
	googleClientSecret: 'client-secret',
};

const TIMEOUT_MS = 20_000;

/** Stands where our webhook would, and keeps what arrives. */
async function startReceiver() {
	const receiver = { requests: [], status: 200 };
	const server = createServer(async (request, response) => {
		const raw = await buffer(request);
		receiver.requests.push({ raw, signature: request.headers['x-hub-signature-256'] });
		response.writeHead(receiver.status).end();
		server.emit('webhook');
	}).listen(0, '127.0.0.1');
	await once(server, 'listening');
	return Object.assign(receiver, {
		url: `http://127.0.0.1:${server.address().port}/`,
		next: () => once(server, 'webhook'),
		items: (kind) => receiver.requests.flatMap(({ raw }) => readWebhook(JSON.parse(raw))[kind]),
		close: () => server.close().closeAllConnections(),
	});
}

/** The real clients on fresh stand-ins, with no database and a clock that moves only when told. */
export async function startServiceRig(t, { stateDir } = {}) {
	const clock = { at: Date.parse('2027-01-06T09:00:00-06:00'), now: () => clock.at };
	const standIns = await startStandIns({
		clock,
		stateDir,
		secrets: SECRETS,
		phoneNumberId: PHONE_NUMBER_ID,
		displayNumber: '+52 55 0000 0000',
	});
	const receiver = await startReceiver();
	standIns.whatsapp.connect(receiver.url);
	t.after(() => standIns.close().then(receiver.close));

	const whatsappWith = (changes) =>
		createWhatsAppClient({
			baseUrl: standIns.whatsapp.url,
			version: 'v26.0',
			token: SECRETS.whatsappToken,
			businessAccountId: '1',
			timeoutMs: TIMEOUT_MS,
			...changes,
		});
	const googleWith = (changes) =>
		createGoogle({
			clientId: SECRETS.googleClientId,
			clientSecret: SECRETS.googleClientSecret,
			redirectUri: 'https://citas.example/oauth/google/callback',
			baseUrl: standIns.google.url,
			timeoutMs: TIMEOUT_MS,
			clock,
			...changes,
		});
	const google = googleWith();

	function consent(account, grant) {
		const url = google.consentUrl({ state: 'state', codeVerifier: CODE_VERIFIER });
		return standIns.google.consent({ url, account, grant });
	}

	async function connect(account, grant) {
		const { code } = await consent(account, grant);
		const connection = await google.exchangeCode({ code, codeVerifier: CODE_VERIFIER });
		return { ...connection, calendar: google.calendar(connection.refreshToken) };
	}

	const whatsapp = whatsappWith();
	return {
		clock,
		standIns,
		receiver,
		whatsapp,
		whatsappWith,
		google,
		googleWith,
		consent,
		connect,
	};
}
