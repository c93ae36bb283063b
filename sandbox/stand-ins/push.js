import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';
import { DAY } from '#server/clock';
import { createService, parsedOr, ServiceError } from './service.js';
import { openState } from './state.js';

const MESSAGE_BYTES = 4096;
const RECEIPT_LIFE = DAY;
const TOKEN = /^Expo(nent)?PushToken\[.+\]$|^[a-z\d]{8}(-[a-z\d]{4}){3}-[a-z\d]{12}$/i;

const messageSchema = z.looseObject({
	to: z.union([z.string(), z.array(z.string())]),
	title: z.string().optional(),
	body: z.string().optional(),
	data: z.looseObject({}).optional(),
	priority: z.enum(['default', 'normal', 'high']).optional(),
	channelId: z.string().optional(),
});
const receiptsSchema = z.object({ ids: z.array(z.string()).max(1000) });

const expoError = (status, code, message = code) =>
	new ServiceError(status, { errors: [{ code, message }] });
const invalid = (description) => expoError(400, 'VALIDATION_ERROR', description);
const failure = (error) => ({ status: 'error', message: error, details: { error } });

/** Expo's push service. */
export async function startPush({ clock, stateDir }) {
	const state = openState(stateDir, 'push');
	const pushes = state.table('pushes');
	const deadTokens = state.table('deadTokens');
	const { app, operation, listen } = createService({
		errorFor: ({ status = 503, code = 'INTERNAL_SERVER_ERROR' }) => expoError(status, code),
	});

	function ticketFor(message) {
		if (!TOKEN.test(message.to) || deadTokens.get(message.to)?.reportedIn === 'ticket') {
			return failure('DeviceNotRegistered');
		}
		if (Buffer.byteLength(JSON.stringify(message)) > MESSAGE_BYTES) return failure('MessageTooBig');
		const id = randomUUID();
		pushes.set(id, {
			message: { ...message, at: clock.now() },
			lost: !!deadTokens.get(message.to),
		});
		return { status: 'ok', id };
	}

	app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (request, bytes) =>
		JSON.parse(request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes),
	);

	app.post(
		'/--/api/v2/push/send',
		operation('send', ({ body }) => {
			const messages = parsedOr(invalid, z.array(messageSchema), [body].flat()).flatMap((message) =>
				[message.to].flat().map((to) => ({ ...message, to })),
			);
			if (messages.length > 100) throw expoError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
			const tickets = messages.map(ticketFor);
			return { data: typeof body.to === 'string' ? tickets[0] : tickets };
		}),
	);

	app.post(
		'/--/api/v2/push/getReceipts',
		operation('receipts', ({ body }) => {
			const receipts = parsedOr(invalid, receiptsSchema, body)
				.ids.filter((id) => pushes.get(id)?.message.at + RECEIPT_LIFE > clock.now())
				.map((id) => [id, pushes.get(id).lost ? failure('DeviceNotRegistered') : { status: 'ok' }]);
			return { data: Object.fromEntries(receipts) };
		}),
	);

	return {
		...(await listen()),
		sent: () => pushes.values().flatMap(({ message, lost }) => (lost ? [] : [message])),
		/** The app was uninstalled. Expo says so in the ticket, or only later in the receipt. */
		unregister: (token, { reportedIn = 'ticket' } = {}) =>
			void deadTokens.set(token, { reportedIn }),
		close: () => app.close().then(state.close),
	};
}
