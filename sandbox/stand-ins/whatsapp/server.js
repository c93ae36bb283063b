import { isUserId } from '#server/services/whatsapp/phone';
import { readWebhook } from '#server/services/whatsapp/webhook-items';
import { createListeners } from '../listeners.js';
import { bearerOf, createService, ServiceError } from '../service.js';
import { openState } from '../state.js';
import { inboundValue, newMessageId } from './inbound.js';
import { metaError } from './meta-error.js';
import { renderOutbound } from './outbound.js';
import { addressOf, createPeople } from './people.js';
import { createRates } from './rates.js';
import { createStatusReporter } from './statuses.js';
import { createTemplates } from './templates.js';
import { createWebhooks } from './webhooks.js';

const WINDOW_CLOSED = 131047;
const UNDELIVERABLE = 131026;
const VERSION = '/:version(^v\\d+\\.0$)';

const personIn = (body) => String(body?.to ?? body?.recipient ?? '');

// A status with no code stands for a gateway's error, which has no body from Meta.
const errorFor = ({ status, code }) =>
	status && code === undefined ? new ServiceError(status) : metaError(code ?? 131000, null, status);

/** WhatsApp's Cloud API, and the phones of the people who write to it. */
export async function startWhatsApp({ clock, stateDir, secrets, phoneNumberId, displayNumber }) {
	const state = openState(stateDir, 'whatsapp');
	const people = createPeople({ state, clock });
	const webhooks = createWebhooks({ state, clock, appSecret: secrets.whatsappAppSecret });
	const templates = createTemplates();
	const rates = createRates(clock);
	const listeners = createListeners();
	const enabled = { statuses: true, rateLimits: true };
	const businessPhone = displayNumber.replace(/\D/g, '');
	const metadata = { display_phone_number: businessPhone, phone_number_id: phoneNumberId };

	const envelope = (items) => {
		const value = { messaging_product: 'whatsapp', metadata, ...items };
		const entry = [{ id: '1', changes: [{ value, field: 'messages' }] }];
		return { object: 'whatsapp_business_account', entry };
	};
	const report = createStatusReporter({ clock, webhooks, envelope });
	const { app, operation, listen } = createService({
		errorFor,
		concerns: ({ recipient }, { body }) =>
			!recipient || addressOf(recipient) === addressOf(personIn(body)),
	});

	function arrive(sending, rendered) {
		const message = { id: sending.id, ...rendered, at: clock.now() };
		people.record(sending.person, 'received', message);
		if (enabled.statuses) for (const status of ['sent', 'delivered']) report(sending, status);
		const { person: to, callbackData } = sending;
		listeners.tell({ to, callbackData, ...message });
	}

	function send({ body }, _reply, fault) {
		const rendered = renderOutbound(body, templates);
		const input = personIn(body);
		if (!body.to && !isUserId(input)) throw metaError(131009, 'recipient is no user id');
		if (enabled.rateLimits) rates.admit(addressOf(input));
		const person = body.to ? input.replace(/\D/g, '') : input;
		const sending = {
			id: newMessageId(person),
			person,
			callbackData: body.biz_opaque_callback_data,
		};

		// Each of these is answered with a 200, and a user id in `to` is never heard of again.
		if (fault) report(sending, 'failed', fault.code ?? UNDELIVERABLE);
		else if (!isUserId(body.to)) {
			if (rendered.template || people.isWindowOpen(person)) arrive(sending, rendered);
			else report(sending, 'failed', WINDOW_CLOSED);
		}
		const contacts = [{ input, [body.to ? 'wa_id' : 'user_id']: person }];
		return { messaging_product: 'whatsapp', contacts, messages: [{ id: sending.id }] };
	}

	app.addHook('onRequest', async (request) => {
		if (bearerOf(request) !== secrets.whatsappToken) throw metaError(190);
		const { numberId = phoneNumberId } = request.params;
		if (numberId !== phoneNumberId) throw metaError(100, 'No such phone number');
	});
	const describe = () => ({
		id: phoneNumberId,
		display_phone_number: displayNumber,
		quality_rating: 'GREEN',
	});
	const listTemplates = ({ query }) => templates.page(query.after);
	const submitTemplate = ({ body }) => templates.submit(body);
	app.post(`${VERSION}/:numberId/messages`, operation('send', send));
	app.get(`${VERSION}/:numberId`, operation('number', describe));
	app.get(`${VERSION}/:account/message_templates`, operation('templates.list', listTemplates));
	app.post(`${VERSION}/:account/message_templates`, operation('templates.create', submitTemplate));

	function deliver(body) {
		const { messages = [], identityChanges = [] } = readWebhook(body) ?? {};
		for (const { waId, userId } of [
			...messages.map(({ sender }) => sender),
			...identityChanges.map(({ current }) => current),
		]) {
			if (waId && userId) people.link(waId, userId);
		}
		for (const { id, sender, sentAt, kind, text } of messages) {
			rates.noteInbound();
			people.openWindow(sender.waId ?? sender.userId, sentAt);
			people.record(sender.waId ?? sender.userId, 'written', { id, kind, text, at: sentAt });
		}
		return webhooks.deliver(body);
	}

	const sentTo = (person) =>
		people.chatOf(person).flatMap((entry) => (entry.direction === 'received' ? entry.message : []));

	/** The webhook body for `{ from, text | tap | media, quotedId?, id?, sentAt? }`. */
	const inboundBody = (action) =>
		envelope(
			inboundValue(action, {
				received: () => sentTo(action.from),
				userIdOf: people.userIdOf,
				businessPhone,
				now: clock.now(),
			}),
		);

	return {
		...(await listen()),
		connect: webhooks.connect,
		idle: webhooks.idle,
		isBusy: webhooks.isBusy,
		forgetTemplates: templates.forget,
		deliver,
		sentTo,
		inboundBody,
		inbound: (action) => deliver(inboundBody(action)),
		chatOf: (person) =>
			people.chatOf(person).map(({ direction, message }) => ({ direction, ...message })),
		setStatuses: (isOn) => void (enabled.statuses = isOn),
		setRateLimits: (isOn) => void (enabled.rateLimits = isOn),
		onSent: listeners.add,
		close: () => app.close().then(webhooks.close).then(state.close),
	};
}
