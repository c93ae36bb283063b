import { z } from 'zod';
import { TEMPLATES, templateDefinition } from '#server/services/whatsapp/templates';
import { metaError, validated } from './meta-error.js';

const VARIABLE = /\{\{(\d+)\}\}/g;
const BODY_LENGTH = 1024;
const PAGE_SIZE = 4;

const variablesIn = (text) => [...text.matchAll(VARIABLE)].map(([, number]) => Number(number));

const bodySchema = z
	.object({
		type: z.literal('BODY'),
		text: z
			.string()
			.max(BODY_LENGTH)
			.refine((text) => !/^\{\{|\}\}\W*$|\}\}\s*\{\{/.test(text), 'A variable stands at an edge')
			.refine((text) => variablesIn(text).every((n, at) => n === at + 1), 'Skipped variable'),
		example: z.object({ body_text: z.tuple([z.array(z.string().min(1))]) }),
	})
	.refine(
		({ text, example }) => example.body_text[0].length === variablesIn(text).length,
		'Each variable needs an example',
	);

const definitionSchema = z.object({
	name: z.string().regex(/^[a-z\d_]{1,512}$/),
	language: z.string().regex(/^[a-z]{2}(_[A-Z]{2})?$/),
	category: z.enum(['UTILITY', 'MARKETING', 'AUTHENTICATION']),
	message_send_ttl_seconds: z.int().min(30).max(43_200).optional(),
	components: z.tuple([
		bodySchema,
		z.object({
			type: z.literal('BUTTONS'),
			buttons: z
				.array(z.object({ type: z.literal('QUICK_REPLY'), text: z.string().min(1).max(25) }))
				.max(10),
		}),
	]),
});

const sendSchema = z.object({
	name: z.string(),
	language: z.object({ code: z.string() }),
	components: z
		.array(
			z.discriminatedUnion('type', [
				z.object({
					type: z.literal('body'),
					parameters: z.array(z.object({ type: z.literal('text'), text: z.string().min(1) })),
				}),
				z.object({
					type: z.literal('button'),
					sub_type: z.literal('quick_reply'),
					index: z.coerce.number(),
					parameters: z.tuple([
						z.object({ type: z.literal('payload'), payload: z.string().min(1).max(128) }),
					]),
				}),
			]),
		)
		.default([]),
});

function filledBody({ text }, components) {
	const values = components.find(({ type }) => type === 'body')?.parameters ?? [];
	if (values.length !== variablesIn(text).length) throw metaError(132000);
	if (values.some((value) => /[\n\t]| {5}/.test(value.text))) throw metaError(132018);
	const filled = text.replace(VARIABLE, (_, number) => values[number - 1].text);
	if (filled.length > BODY_LENGTH) throw metaError(132005);
	return filled;
}

function quickReplies({ buttons }, components) {
	const given = components.filter(({ type }) => type === 'button');
	if (given.some(({ index }) => !buttons[index])) throw metaError(132018, 'No such button');
	return buttons.map(({ text }, at) => ({
		id: given.find(({ index }) => index === at)?.parameters[0].payload ?? text,
		title: text,
	}));
}

/** The account's templates. It starts with ours, and whatever passes Meta's rules is approved. */
export function createTemplates() {
	const approved = new Map();

	function submit(body) {
		const definition = validated(definitionSchema, body);
		const key = `${definition.name} ${definition.language}`;
		if (approved.has(key)) throw metaError(100, 'Content in this language already exists');
		approved.set(key, { ...definition, id: String(approved.size + 1), status: 'APPROVED' });
		const { id, status, category } = approved.get(key);
		return { id, status, category };
	}

	Object.values(TEMPLATES).map(templateDefinition).forEach(submit);

	return {
		submit,
		forget: () => approved.clear(),

		page(after = 0) {
			const end = Number(after) + PAGE_SIZE;
			const data = [...approved.values()]
				.slice(Number(after), end)
				.map(({ id, name, language, status, category }) => ({
					id,
					name,
					language,
					status,
					category,
				}));
			const next = end < approved.size ? `?after=${end}` : undefined;
			return { data, paging: { cursors: { after: String(end) }, next } };
		},

		render(request) {
			const { name, language, components } = validated(sendSchema, request, 131008);
			const template = approved.get(`${name} ${language.code}`);
			if (!template) throw metaError(132001);
			const [body, buttons] = template.components;
			const text = filledBody(body, components);
			return { text, options: quickReplies(buttons, components), template: name };
		},
	};
}
