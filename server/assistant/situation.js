import { reasonNotLive } from '#server/accounts/practice';
import { mayReplyAutomatically } from '#server/outbox/pace';
import { patientNoticeUrl } from '#server/pages/patient-notice';
import { expectedBy, openQuestion } from './dialogue/state.js';
import { read } from './reading.js';

function readMessage(message, context) {
	if (message.tap) return { intent: 'tap' };
	// A bare link code is a request to book; a voice note or a file with no caption says nothing.
	return message.text.trim() ? read(message.text, context) : { intent: 'other' };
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
	const question = openQuestion(dialogue, {
		now,
		receivedAt: message.receivedAt,
		lastSentAt: latest(({ practiceWroteAt }) => practiceWroteAt),
	});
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
		appointments: thread?.appointments ?? [],
		handoffOpen,
		silenced: handoffOpen || Boolean(thread?.assistantPaused),
		throttled: !mayReplyAutomatically(message, now),
		dialogue,
		...question,
		lastAskedAt: latest((one) => one.dialogue.askedAt),
		message,
		reading: readMessage(message, context),
		earlierName: dialogue.namedIn && (await nameGivenIn(db, dialogue.namedIn, context)),
	};
}
