// This folder is pure: from a situation, which ../situation.js builds, to a decision (decision.js).
import { DAY } from '#server/clock';
import { emergency, NOT_RECEIVING } from '../replies/safety.js';
import { onOwnAppointment } from './asides.js';
import { andThen, leadWith, withoutQuestion, withoutRepeat } from './decision.js';
import { handOff, tryLater } from './fallbacks.js';
import { seekConsent, seekName } from './introduction.js';
import { afterAction } from './outcomes.js';
import { privacyRequest, withPrivacy } from './privacy.js';
import { answerReminder } from './reminders.js';
import { handleRequest } from './requests.js';

const HANDOFF_INTENTS = { human: 'requested', complaint: 'complaint' };

export const isGesture = ({ kind }) => ['reaction', 'revoke', 'sticker'].includes(kind);

const declareEmergency = ({ practice }) =>
	withoutQuestion({
		reply: emergency(practice),
		posting: { purpose: 'emergency' },
		handoff: 'clinical',
		alert: 'emergency',
	});

const handOffHealth = (situation) =>
	handOff(situation, situation.reading.unsure ? 'unclear' : 'clinical');

function sayNotLive({ notLive, dialogue, now }) {
	if (notLive === 'calendar_expired') return tryLater();
	if (now - dialogue.unavailableAt < DAY) return { flag: true };
	return {
		reply: { text: NOT_RECEIVING, fixed: true },
		flag: true,
		dialogue: { unavailableAt: now },
	};
}

/** The reply about an online appointment holds the practice's link. */
const hasLinkAskedFor = ({ reading, practice, appointments }) =>
	reading.asksForLink && practice.videoLink && appointments.some(({ mode }) => mode === 'online');

function converse(situation) {
	if (hasLinkAskedFor(situation) && !situation.notLive) return onOwnAppointment(situation);
	const reason =
		situation.message.tap?.action === 'human'
			? 'requested'
			: HANDOFF_INTENTS[situation.reading.intent];
	if (situation.notLive) {
		// The way to a person stays open while the agenda is closed.
		const closed = sayNotLive(situation);
		return reason
			? andThen(closed, leadWith(closed.reply?.text, handOff(situation, reason)))
			: closed;
	}
	if (reason) return handOff(situation, reason);
	if (!situation.patient.consentAt) return seekConsent(situation);
	return situation.patient.name ? handleRequest(situation) : seekName(situation);
}

/** The first line that applies decides. */
function byPrecedence(situation) {
	const { intent } = situation.reading;
	const privacy = privacyRequest(situation);
	if (intent === 'emergency') return withPrivacy(privacy, declareEmergency(situation));
	if (situation.throttled) return { ...withPrivacy(privacy, {}), reply: null, flag: true };
	if (privacy && situation.silenced) return withPrivacy(privacy, { alert: 'message' });
	if (privacy) return withPrivacy(privacy, intent === 'clinical' ? handOffHealth(situation) : {});
	const reminderAnswer = answerReminder(situation);
	if (reminderAnswer) return reminderAnswer;
	if (situation.silenced) return { alert: 'message' };
	return intent === 'clinical' ? handOffHealth(situation) : converse(situation);
}

/** What to do about one message. A decision with an `action` is finished by `resume`. */
export function decide(situation) {
	// "Ver mensaje" only reopens the window, which is what sends the message that was waiting.
	if (isGesture(situation.message) || situation.message.tap?.action === 'read') return {};
	return andThen({ dialogue: { misses: 0 } }, byPrecedence(situation));
}

export const resume = (situation, { action, ...decision }, result) =>
	withoutRepeat(situation, andThen(decision, afterAction(situation, action, result)));
