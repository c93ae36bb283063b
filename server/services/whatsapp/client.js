import { callService } from '../http.js';
import { messageBody } from './message-body.js';
import { phoneKey } from './phone.js';
import { TEMPLATES, templateDefinition } from './templates.js';

const NOT_A_TEST_RECIPIENT = 131030;

const errorCodeOf = (data) => (Number.isInteger(data?.error?.code) ? data.error.code : null);

/** Meta's own message can quote the token or a phone number, so only the codes are kept. */
class WhatsAppError extends Error {
	name = 'WhatsAppError';

	constructor(status, code) {
		super(`WhatsApp answered HTTP ${status}${code === null ? '' : ` with error ${code}`}`);
		Object.assign(this, { status, code });
	}
}

function outcomeOf({ status, data }) {
	const id = data?.messages?.[0]?.id;
	if (status === 200 && id) return { outcome: 'accepted', id };
	const code = errorCodeOf(data);
	const turnedAway = code !== null || (status >= 400 && status < 500);
	return turnedAway ? { outcome: 'refused', code } : { outcome: 'unknown' };
}

export function createWhatsAppClient(settings) {
	const { baseUrl, version, token, businessAccountId, timeoutMs } = settings;
	const root = new URL(`/${version}`, baseUrl ?? 'https://graph.facebook.com');

	const call = (node, path, json) =>
		callService(`${root}/${encodeURIComponent(node)}${path}`, {
			method: json ? 'POST' : 'GET',
			bearer: token,
			json,
			timeoutMs,
		});

	async function callOrThrow(node, path, json) {
		const { status, data } = await call(node, path, json);
		if (status !== 200 || !data) throw new WhatsAppError(status, errorCodeOf(data));
		return data;
	}

	const post = (phoneNumberId, body) =>
		call(phoneNumberId, '/messages', body).then(outcomeOf, (error) =>
			error.mayHaveArrived ? { outcome: 'unknown' } : { outcome: 'refused', code: null },
		);

	async function send({ phoneNumberId, ...message }) {
		const body = messageBody(message);
		const result = await post(phoneNumberId, body);
		// A test number's list of recipients holds Mexican phones without the 1 that they write from.
		const listedAs = result.code === NOT_A_TEST_RECIPIENT && body.to && phoneKey(body.to);
		return listedAs && listedAs !== body.to
			? post(phoneNumberId, { ...body, to: listedAs })
			: result;
	}

	/** Every template of the business account, as `{ name, language, status, category }`. */
	async function listTemplates() {
		const templates = [];
		const query = new URLSearchParams({ fields: 'name,language,status,category', limit: 100 });
		for (;;) {
			const { data, paging } = await callOrThrow(businessAccountId, `/message_templates?${query}`);
			templates.push(...data);
			if (!paging?.next) return templates;
			query.set('after', paging.cursors.after);
		}
	}

	/** Submits those of our templates that Meta lacks, and gives `{ name, status, submitted }` for all. */
	async function submitTemplates() {
		const existing = await listTemplates();
		const results = [];
		for (const template of Object.values(TEMPLATES)) {
			const { name, language } = template;
			const known = existing.find((other) => other.name === name && other.language === language);
			const { status } =
				known ??
				(await callOrThrow(businessAccountId, '/message_templates', templateDefinition(template)));
			results.push({ name, status, submitted: !known });
		}
		return results;
	}

	async function describeNumber(phoneNumberId) {
		const fields = 'display_phone_number,quality_rating';
		const number = await callOrThrow(phoneNumberId, `?fields=${fields}`);
		return {
			displayNumber: number.display_phone_number,
			qualityRating: number.quality_rating,
		};
	}

	return { send, listTemplates, submitTemplates, describeNumber };
}
