import { z } from 'zod';
import { validated } from './meta-error.js';

const words = (max) => z.string().max(max).regex(/\S/, 'Must not be blank');
const optionId = (max) => words(max).refine((id) => id === id.trim(), 'Space around an id');
const allDiffer = (options, key) => new Set(options.map((one) => one[key])).size === options.length;

const envelopeSchema = z
	.object({
		messaging_product: z.literal('whatsapp'),
		recipient_type: z.literal('individual').optional(),
		to: z.string().min(1).optional(),
		recipient: z.string().min(1).optional(),
		type: z.enum(['text', 'interactive', 'template']),
		biz_opaque_callback_data: z.string().max(512).optional(),
	})
	.refine(({ to, recipient }) => to ?? recipient, 'The parameter to is required');

const textSchema = z.object({ body: words(4096) });

const menu = (type, action) =>
	z.object({
		type: z.literal(type),
		header: z.object({ type: z.literal('text'), text: words(60) }).optional(),
		body: z.object({ text: words(1024) }),
		footer: z.object({ text: words(60) }).optional(),
		action: z.object(action),
	});

const buttonSchema = z
	.object({ type: z.literal('reply'), reply: z.object({ id: optionId(256), title: words(20) }) })
	.transform(({ reply }) => reply);

const rowSchema = z.object({
	id: optionId(200),
	title: words(24),
	description: z.string().max(72).optional(),
});

const rowsOf = (sections) => sections.flatMap(({ rows }) => rows);

const interactiveSchema = z.discriminatedUnion('type', [
	menu('button', {
		buttons: z
			.array(buttonSchema)
			.min(1)
			.max(3)
			.refine((all) => allDiffer(all, 'id') && allDiffer(all, 'title'), 'Duplicate button'),
	}),
	menu('list', {
		button: words(20),
		sections: z
			.array(z.object({ title: words(24).optional(), rows: z.array(rowSchema).min(1) }))
			.min(1)
			.refine((all) => all.length === 1 || all.every(({ title }) => title), 'Untitled section')
			.refine((all) => rowsOf(all).length <= 10, 'More than 10 rows')
			.refine(
				(all) => allDiffer(rowsOf(all), 'id') && allDiffer(rowsOf(all), 'title'),
				'Duplicate row',
			),
	}),
]);

function renderMenu(interactive) {
	const { header, body, footer, action } = validated(interactiveSchema, interactive, 131009);
	return {
		text: [header, body, footer].flatMap((part) => part?.text ?? []).join('\n\n'),
		options: action.buttons ?? rowsOf(action.sections),
		listLabel: action.button,
		template: null,
	};
}

/** Checks a send against Meta's limits, and gives the message as the patient would see it. */
export function renderOutbound(body, templates) {
	const { type } = validated(envelopeSchema, body);
	if (type === 'template') return templates.render(body.template);
	if (type === 'interactive') return renderMenu(body.interactive);
	return { text: validated(textSchema, body.text).body, options: [], template: null };
}
