import { oneLine } from '#schemas/text';
import { fit } from './fit.js';
import { TEMPLATES, templateValues } from './templates.js';

const LIMITS = {
	text: 4096,
	menuBody: 1024,
	buttons: 3,
	buttonTitle: 20,
	rows: 10,
	rowTitle: 24,
	rowDescription: 72,
};

/** Meta refuses equal titles, and two long names can become equal once cut. */
function distinctTitles(options, limit) {
	const taken = new Set();
	return options.map((option) => {
		const whole = oneLine(option.title);
		let title = fit(whole, limit);
		for (let copy = 2; taken.has(title); copy++) title = `${fit(whole, limit - 3)} ${copy}`;
		taken.add(title);
		return title;
	});
}

function buttonsAction(options) {
	const titles = distinctTitles(options, LIMITS.buttonTitle);
	return {
		buttons: options.map(({ id }, at) => ({ type: 'reply', reply: { id, title: titles[at] } })),
	};
}

function listAction(options, label = 'Ver opciones') {
	const titles = distinctTitles(options, LIMITS.rowTitle);
	const rows = options.slice(0, LIMITS.rows).map(({ id, title, description }, at) => {
		const detail = oneLine(description || (title.length > LIMITS.rowTitle ? title : ''));
		return { id, title: titles[at], description: fit(detail, LIMITS.rowDescription) || undefined };
	});
	return { button: fit(oneLine(label), LIMITS.buttonTitle), sections: [{ rows }] };
}

function freeForm({ text, options = [], listLabel }) {
	if (options.length === 0) return { type: 'text', text: { body: fit(text, LIMITS.text) } };
	const isList = Boolean(listLabel) || options.length > LIMITS.buttons;
	return {
		type: 'interactive',
		interactive: {
			type: isList ? 'list' : 'button',
			body: { text: fit(text, LIMITS.menuBody) },
			action: isList ? listAction(options, listLabel || undefined) : buttonsAction(options),
		},
	};
}

function fromTemplate({ template: key, values, payloads = [] }) {
	const { name, language } = TEMPLATES[key];
	const body = {
		type: 'body',
		parameters: templateValues(key, values).map((text) => ({ type: 'text', text })),
	};
	const buttons = payloads.map((payload, index) => ({
		type: 'button',
		sub_type: 'quick_reply',
		index: String(index),
		parameters: [{ type: 'payload', payload }],
	}));
	return {
		type: 'template',
		template: { name, language: { code: language }, components: [body, ...buttons] },
	};
}

/** The Cloud API's request for one message, within Meta's limits. */
export const messageBody = ({ to, content, callbackData }) => ({
	messaging_product: 'whatsapp',
	recipient_type: 'individual',
	// Without the plus Meta may prepend our country code. A user id placed in `to` is silently lost.
	...(to.waId ? { to: `+${to.waId.replace(/\D/g, '')}` } : { recipient: to.userId }),
	biz_opaque_callback_data: callbackData?.toString(),
	...(content.template ? fromTemplate(content) : freeForm(content)),
});
