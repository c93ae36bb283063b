import { later, MINUTE } from '#server/clock';
import { mayReplyAutomatically } from '#server/outbox/pace';
import { patientNoticeUrl } from '#server/pages/patient-notice';
import { reasonNotLive } from '#server/practice';
import { fitsWindows } from '#server/scheduling/offer';
import { expectedBy, openQuestion } from './dialogue/state.js';
import { typedTap } from './dialogue/typed-buttons.js';
import { read } from './reading.js';

// WhatsApp stamps a message by its own clock, and may deliver it much later.
const CLOCK_SLACK = MINUTE;
const TAPPED = { intent: 'tap' };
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
	if (message.tap) return TAPPED;
	if (!message.text.trim()) return { intent: 'other' };
	return (mayBeAnswer ? readAsAnswer : read)(message.text, context);
}

/**
 * "Me equivoqué, era la de las 11" seems to point at an appointment. If there is none at that time
 * it names the slot that was meant, as it would under a list.
 */
function withMeantSlot(reading, text, context, appointments) {
	const { intent, corrects, about, wish } = reading;
	const offered = appointments.map(({ startAt }) => startAt);
	if (intent !== 'book' || !corrects || !about || wish) return reading;
	if (offered.some((start) => fitsWindows(about, start))) return reading;
	const meant = read(text, { ...context, expecting: 'slot', offered }).wish;
	return meant ? { ...reading, about: undefined, wish: meant } : reading;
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
	const literal = readMessage(message, context, mayBeAnswer);
	const reading = withMeantSlot(literal, message.text, context, appointments);
	const tap = typedTap({ ...question, reading, justReminded, dialogue });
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
		message: tap ? { ...message, tap } : message,
		reading: tap ? TAPPED : reading,
		earlierName: dialogue.namedIn && (await nameGivenIn(db, dialogue.namedIn, context)),
	};
}
