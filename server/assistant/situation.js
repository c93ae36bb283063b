import { later, MINUTE } from '#server/clock';
import { mayReplyAutomatically } from '#server/outbox/pace';
import { patientNoticeUrl } from '#server/pages/patient-notice';
import { reasonNotLive } from '#server/practice';
import { expectedBy, openQuestion } from './dialogue/state.js';
import { read } from './reading.js';

// WhatsApp stamps a message by its own clock, and may deliver it much later.
const CLOCK_SLACK = MINUTE;
const SAYS_NOTHING_ELSE = ['thanks', 'greeting', 'other'];

/**
 * "Cancélala" is a yes to "¿Cancelo tu cita?" but no yes to "¿Asistirás?". So the message is read
 * on its own, and its reading as an `answer` stands only where it says nothing else.
 */
function readAsAnswer(text, context) {
	const reading = read(text, context);
	const { intent: answer } = read(text, { ...context, expecting: 'yes_no' });
	if (!['yes', 'no'].includes(answer)) return reading;
	return {
		...reading,
		answer,
		intent: SAYS_NOTHING_ELSE.includes(reading.intent) ? answer : reading.intent,
	};
}

function readMessage(message, context, mayBeAnswer) {
	if (message.tap) return { intent: 'tap' };
	if (!message.text.trim()) return { intent: 'other' };
	return (mayBeAnswer ? readAsAnswer : read)(message.text, context);
}

async function nameGivenIn(db, messageId, context) {
	const earlier = await db
		.selectFrom('messages')
		.select('text')
		.where('id', '=', messageId)
		.executeTakeFirst();
	return earlier && read(earlier.text, { ...context, expecting: 'consent' }).name;
}

/** All that the dialogue may know, as plain data. `thread` is undefined at first contact. */
export async function buildSituation(
	{ db, settings },
	{ now, practice, message, thread, threads },
) {
	const dialogue = thread?.dialogue ?? {};
	const latest = (timeOf) => Math.max(0, ...threads.map((one) => Number(timeOf(one) ?? 0)));
	const appointments = thread?.appointments ?? [];
	const lastSentAt = latest(({ practiceWroteAt }) => practiceWroteAt);
	const writtenBy = Math.min(message.receivedAt, later(message.sentAt, CLOCK_SLACK));
	const question = openQuestion(dialogue, { now, writtenBy, lastSentAt });
	const justReminded = appointments.some(
		({ remindedAt, status }) => remindedAt >= lastSentAt && status !== 'confirmed',
	);
	const mayBeAnswer = justReminded || ['cancel', 'attend', 'slot'].includes(question.asked);
	const context = {
		timezone: practice.timezone,
		// "Mañana" counts from when it was written, however late WhatsApp delivers it.
		writtenAt: message.sentAt,
		expecting: expectedBy(question),
		offered: dialogue.offered,
	};
	const handoffOpen = Boolean(thread?.handoffReason);

	return {
		now,
		practice,
		notLive: reasonNotLive(practice, now),
		notice: {
			url: patientNoticeUrl(settings, practice.linkCode),
			address: practice.address ?? settings.operatorAddress,
		},
		patient: { id: thread?.patientId, name: thread?.name, consentAt: thread?.consentAt },
		appointments,
		justReminded,
		writtenBy,
		handoffOpen,
		silenced: handoffOpen || Boolean(thread?.assistantPaused),
		throttled: !mayReplyAutomatically(message, now),
		dialogue,
		...question,
		lastAskedAt: Math.max(
			message.whichAskedAt,
			latest((one) => one.dialogue.askedAt),
		),
		message,
		reading: readMessage(message, context, mayBeAnswer),
		earlierName: dialogue.namedIn && (await nameGivenIn(db, dialogue.namedIn, context)),
	};
}
