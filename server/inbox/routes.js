import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { replySchema } from '#schemas/message';
import { resolveConversation } from '#server/conversations/attention';
import { presentMessage, selectMessages } from '#server/conversations/messages';
import * as answers from '#server/http/answers';
import { idParams, pageQuery, readPage } from '#server/http/paging';
import { found } from '#server/http/refusal';
import { windowOpenUntil } from '#server/outbox/window';
import { retryMessage, sendProfessionalReply } from './professional-reply.js';

const PREVIEW_LENGTH = 160;
const NEEDS_ATTENTION = sql`(c.handoff_reason is not null or c.flagged)`;

const listQuery = pageQuery.extend({ filter: z.enum(['all', 'attention']).optional() });
const messageParams = idParams.extend({ messageId: z.uuid() });

const SCHEMAS = {
	list: {
		summary: 'Conversations, the most recent first',
		querystring: listQuery,
		response: { 200: answers.inbox },
	},
	read: { summary: 'A conversation', params: idParams, response: { 200: answers.conversation } },
	resolve: {
		summary: 'End the handoff and clear the flag',
		params: idParams,
		response: { 200: answers.conversation },
	},
	messages: {
		summary: 'The newest messages, oldest first; `next` leads to earlier ones',
		params: idParams,
		querystring: pageQuery,
		response: { 200: answers.listOf(answers.message) },
	},
	reply: {
		summary: 'Write to the patient',
		params: idParams,
		body: replySchema,
		response: { 200: answers.message },
	},
	retry: {
		summary: 'Send a failed message again',
		params: messageParams,
		response: { 200: answers.message },
	},
};

const ownConversations = (db, professionalId) =>
	db.selectFrom('conversations as c').where('c.professionalId', '=', professionalId);

const selectConversations = (db, professionalId) =>
	ownConversations(db, professionalId)
		.innerJoin('patients as p', 'p.id', 'c.patientId')
		.innerJoin('persons as w', 'w.id', 'p.personId')
		.select(['c.id', 'c.professionalId', 'c.patientId', 'c.handoffReason', 'c.flagged'])
		.select(['c.lastMessageAt', 'p.name as patientName', 'p.assistantPaused', 'p.noContact'])
		.select(['p.personId', 'w.phone as waPhone'])
		// What the person wrote to another practice is no business of this one.
		.select(sql`least(w.window_opened_at, c.patient_wrote_at)`.as('windowOpenedAt'))
		.select((eb) =>
			jsonObjectFrom(
				eb
					.selectFrom('messages as m')
					.select(['m.sender', sql`left(m.text, ${PREVIEW_LENGTH})`.as('text')])
					.whereRef('m.conversationId', '=', 'c.id')
					.orderBy('m.seq', 'desc')
					.limit(1),
			).as('lastMessage'),
		);

const present = ({ personId, windowOpenedAt, ...conversation }, now) => ({
	...conversation,
	handoffOpen: Boolean(conversation.handoffReason),
	needsAttention: Boolean(conversation.handoffReason) || conversation.flagged,
	windowOpenUntil: windowOpenUntil(windowOpenedAt, now),
});

export async function inboxRoutes(app, { core }) {
	const { db, clock } = core;

	const findConversation = async ({ professionalId, params }) =>
		found(
			await selectConversations(db, professionalId)
				.where('c.id', '=', params.id)
				.executeTakeFirst(),
		);

	async function findThread(request) {
		const conversation = await findConversation(request);
		return { ...conversation, conversationId: conversation.id };
	}

	const findMessage = async (thread, id) =>
		presentMessage(
			found(await selectMessages(db, thread.id).where('m.id', '=', id).executeTakeFirst()),
		);

	app.get('/conversations', { schema: SCHEMAS.list }, async (request) => {
		const { filter, ...page } = request.query;
		const all = selectConversations(db, request.professionalId);
		const { rows, next } = await readPage(
			core,
			filter === 'attention' ? all.where(NEEDS_ATTENTION) : all,
			{
				...page,
				by: { lastMessageAt: 'c.lastMessageAt', id: 'c.id' },
				direction: 'desc',
			},
		);
		const counted = await ownConversations(db, request.professionalId)
			.where(NEEDS_ATTENTION)
			.select((eb) => eb.fn.countAll().as('attentionCount'))
			.executeTakeFirst();
		return { items: rows.map((row) => present(row, clock.now())), next, ...counted };
	});

	app.get('/conversations/:id', { schema: SCHEMAS.read }, async (request) =>
		present(await findConversation(request), clock.now()),
	);

	app.post('/conversations/:id/resolve', { schema: SCHEMAS.resolve }, async (request) => {
		const thread = await findThread(request);
		await core.transact((tx) => resolveConversation(tx, thread));
		return present(await findConversation(request), clock.now());
	});

	app.get('/conversations/:id/messages', { schema: SCHEMAS.messages }, async (request) => {
		const { id } = await findConversation(request);
		const page = { ...request.query, by: { seq: 'm.seq' }, direction: 'desc' };
		const { rows, next } = await readPage(core, selectMessages(db, id), page);
		return { items: rows.reverse().map(presentMessage), next };
	});

	app.post('/conversations/:id/messages', { schema: SCHEMAS.reply }, async (request) => {
		const thread = await findThread(request);
		const id = await core.transact((tx) => sendProfessionalReply(tx, thread, request.body));
		return findMessage(thread, id);
	});

	app.post(
		'/conversations/:id/messages/:messageId/retry',
		{ schema: SCHEMAS.retry },
		async (request) => {
			const thread = await findThread(request);
			const message = await findMessage(thread, request.params.messageId);
			await core.transact((tx) => retryMessage(tx, thread, message));
			return findMessage(thread, message.id);
		},
	);
}
