// Pure. `s` is the situation that situation.js builds; state.js describes a decision.
import { DAY } from '#server/clock';
import { appointmentMessage } from '#server/wording/appointment-messages';
import { confirmed } from '../replies/appointments.js';
import { DATA_REQUEST_NOTED, RESUMED, STOPPED } from '../replies/privacy.js';
import { emergency, NOT_RECEIVING, TRY_LATER } from '../replies/safety.js';
import { afterLosingSlot, afterOffer, afterTaking } from './booking.js';
import { handOff, staleButton } from './fallbacks.js';
import { seekConsent, seekName } from './introduction.js';
import { answerReminder } from './reminders.js';
import { handleRequest } from './requests.js';
import { andThen, leadWith, tell, withoutQuestion, withoutRepeat } from './state.js';

const HANDOFF_INTENTS = { human: 'requested', complaint: 'complaint' };

export const isGesture = ({ kind }) => ['reaction', 'revoke', 'sticker'].includes(kind);

function contactWish({ keyword, privacy, intent }) {
	if (keyword === 'start') return { line: RESUMED, patient: { noContact: false } };
	const stops = keyword === 'stop' || [privacy, intent].includes('opt_out');
	return stops ? { line: STOPPED, patient: { noContact: true } } : null;
}

/** `{ line, ...changes }` for a wish about messages, a request about personal data, or both. */
function privacyRequest({ reading, handoffOpen }) {
	const wish = contactWish(reading);
	if (!reading.asksForData && reading.intent !== 'data_rights') return wish;
	return {
		...wish,
		line: [wish?.line, DATA_REQUEST_NOTED].filter(Boolean).join(' '),
		alert: 'handoff',
		handoff: handoffOpen ? undefined : 'requested',
	};
}

function withPrivacy(request, decision) {
	if (!request) return decision;
	const { line, ...changes } = request;
	const text = [decision.reply?.text, line].filter(Boolean).join('\n\n');
	return withoutQuestion({ ...changes, ...decision, reply: { ...decision.reply, text } });
}

const declareEmergency = ({ practice }) =>
	withoutQuestion({
		reply: emergency(practice),
		posting: { purpose: 'emergency' },
		handoff: 'clinical',
		alert: 'emergency',
	});

const handOffHealth = (s) => handOff(s, s.reading.unsure ? 'unclear' : 'clinical');

const tryLater = () => ({ reply: { text: TRY_LATER, fixed: true }, flag: true });

function sayNotLive({ notLive, dialogue, now }) {
	if (notLive === 'calendar_expired') return tryLater();
	if (now - dialogue.unavailableAt < DAY) return { flag: true };
	return {
		reply: { text: NOT_RECEIVING, fixed: true },
		flag: true,
		dialogue: { unavailableAt: now },
	};
}

function converse(s) {
	const reason =
		s.message.tap?.action === 'human' ? 'requested' : HANDOFF_INTENTS[s.reading.intent];
	if (s.notLive) {
		// The way to a person stays open while the agenda is closed.
		const { reply, ...closed } = sayNotLive(s);
		return reason
			? andThen(closed, leadWith(reply?.text, handOff(s, reason)))
			: { reply, ...closed };
	}
	if (reason) return handOff(s, reason);
	if (!s.patient.consentAt) return seekConsent(s);
	return s.patient.name ? handleRequest(s) : seekName(s);
}

/** The first line that applies decides. */
function byPrecedence(s) {
	const { intent } = s.reading;
	const privacy = privacyRequest(s);
	if (intent === 'emergency') return withPrivacy(privacy, declareEmergency(s));
	if (s.throttled) return { ...withPrivacy(privacy, {}), reply: null, flag: true };
	if (privacy && s.silenced) return withPrivacy(privacy, { alert: 'message' });
	if (privacy) return withPrivacy(privacy, intent === 'clinical' ? handOffHealth(s) : {});
	const reminderAnswer = answerReminder(s);
	if (reminderAnswer) return reminderAnswer;
	if (s.silenced) return { alert: 'message' };
	return intent === 'clinical' ? handOffHealth(s) : converse(s);
}

/** What to do about one message. A decision with an `action` is finished by `resume`. */
export function decide(s) {
	// "Ver mensaje" only reopens the window, which is what sends the message that was waiting.
	if (isGesture(s.message) || s.message.tap?.action === 'read') return {};
	return andThen({ dialogue: { misses: 0 } }, byPrecedence(s));
}

function afterAction(s, action, { free, appointment, problem, calendarFailed }) {
	if (calendarFailed) return tryLater();
	if (action.type === 'offer') return afterOffer(s, action, free);
	if (problem) return afterLosingSlot(s, action);
	if (!appointment) {
		// It changed between our reading and our writing, so what we read of it is no longer true.
		const changed = (action.appointment ?? action.moving)?.id;
		return staleButton({ ...s, appointments: s.appointments.filter(({ id }) => id !== changed) });
	}
	if (action.type === 'take') return afterTaking(s, action, appointment);
	if (action.type === 'confirm') return tell(confirmed(s.practice, appointment));
	const cancelled = { start: Number(appointment.startAt), mode: appointment.mode, at: s.now };
	return andThen(tell(appointmentMessage('cancelled', s.practice, appointment)), {
		dialogue: { cancelled },
	});
}

export const resume = (s, { action, ...decision }, result) =>
	withoutRepeat(s, andThen(decision, afterAction(s, action, result)));
