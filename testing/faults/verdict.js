// Compares what WhatsApp saw with what the database holds, once the servers are at rest.
import { NOT_UNDERSTOOD } from '#server/assistant/replies/general';
import { audit } from '../audit.js';

const tally = (values) => {
	const counts = {};
	for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
	return counts;
};

const MESSAGES = `
	select m.id, m.sender, m.wa_message_id as "waId", m.delivery_status as status, w.wa_id as person
	from messages m join conversations c on c.id = m.conversation_id
	join patients p on p.id = c.patient_id join persons w on w.id = p.person_id
	order by m.seq`;

const DUE_REMINDERS = `
	select appointment_id || ' ' || send_at as moment, message_id as "messageId", status, reason
	from reminders where send_at < now() and reason is distinct from 'past'`;

// A patient who is not understood is told so first. Without that, it was the server that gave up.
const HANDOFFS = `
	select id, handoff_reason as reason, handoff_reason = 'unclear' and not exists (
		select from messages where conversation_id = c.id and text like '%' || $1 || '%'
	) as "gaveUp"
	from conversations c where handoff_reason is not null`;

function checkInbound(people, messages) {
	return people.flatMap(({ patient, acknowledged }) => {
		const stored = messages
			.filter(({ person, sender }) => person === patient.from && sender === 'patient')
			.map(({ waId }) => waId);
		if (stored.join() === acknowledged.join()) return [];
		const problem = stored.length === acknowledged.length ? 'reordered' : 'lost or doubled';
		return `messages of ${patient.from} were ${problem}: ${stored.length} of ${acknowledged.length}`;
	});
}

function checkOutbound(messages, copies) {
	return messages
		.filter(({ sender }) => sender !== 'patient')
		.filter(({ id, status }) => (copies[id] ? status !== 'delivered' : status !== 'failed'))
		.map(({ id, status }) => `message ${id} is ${status} after ${copies[id] ?? 0} arrivals`);
}

function checkReminders(reminders, copies) {
	const arrivals = tally(
		reminders.flatMap(({ moment, messageId }) => Array(copies[messageId] ?? 0).fill(moment)),
	);
	return reminders.flatMap(({ moment, messageId, status, reason }) => {
		if (arrivals[moment] > 1) return `the reminder ${moment} was doubled`;
		const isTrue = copies[messageId] ? status === 'sent' : status !== 'sent' && reason;
		return isTrue ? [] : `the reminder ${moment} is wrongly logged as ${status}`;
	});
}

/** `arrivals` has our id of each message that reached a phone, once for each time that it did. */
export async function reachVerdict(cluster, people, arrivals) {
	const messages = await cluster.query(MESSAGES);
	const reminders = await cluster.query(DUE_REMINDERS);
	const appointments = await cluster.query('select status from appointments');
	const handoffs = await cluster.query(HANDOFFS, [NOT_UNDERSTOOD]);
	const copies = tally(arrivals);

	return {
		figures: {
			acknowledged: people.flatMap((person) => person.acknowledged).length,
			delivered: Object.keys(copies).length,
			repeatedReplies: arrivals.length - Object.keys(copies).length,
			failedAndFlagged: messages.filter(({ status }) => status === 'failed').length,
			handoffs: tally(handoffs.map(({ reason }) => reason)),
			appointments: tally(appointments.map(({ status }) => status)),
			reminders: tally(reminders.map(({ status, reason }) => reason ?? status)),
		},
		breaches: [
			...checkInbound(people, messages),
			...checkOutbound(messages, copies),
			...checkReminders(reminders, copies),
			...handoffs.filter(({ gaveUp }) => gaveUp).map(({ id }) => `the server gave up on ${id}`),
			...(await audit(cluster)),
		],
	};
}

/** Ends the handoffs, asks everyone a question, and names those who get no answer. */
export async function findStuck(people) {
	for (const practice of new Set(people.map((person) => person.practice))) {
		for (const { id, needsAttention } of await practice.conversations()) {
			if (needsAttention) await practice.api.post(`/conversations/${id}/resolve`);
		}
	}
	const ask = async ({ patient }) => {
		const replies = await patient.act({ text: '¿cuándo es mi cita?' });
		return replies.length > 0 ? [] : `the conversation of ${patient.from} is stuck`;
	};
	return (await Promise.all(people.map(ask))).flat();
}
