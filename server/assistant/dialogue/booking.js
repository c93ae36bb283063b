import { DAY } from '#server/clock';
import { chooseOffer } from '#server/scheduling/offer';
import { bookableRange } from '#server/scheduling/slots';
import { appointmentMessage } from '#server/wording/appointment-messages';
import * as replies from '../replies/booking.js';
import { modesOffered } from '../replies/general.js';
import { handOff, staleButton } from './fallbacks.js';
import { andThen, ask, leadWith, tell, withoutQuestion } from './state.js';
import { joinWishes, relativeTo, stillAhead, wishForDayOf, wishForTime } from './wish.js';

const MOST_BOOKED_ALONE = 6;

/** A goal's id goes in its buttons, which are stale once it is reached or replaced. */
export const newGoal = ({ message }) => ({ id: message.id.slice(0, 8), seen: [] });

/** The goal that typed words continue. After a day's silence they start afresh. */
export const goalUnderWay = ({ dialogue, now }) =>
	now - dialogue.goal?.touchedAt <= DAY ? dialogue.goal : null;

/** The goal, with any day, hour or mode that this message adds. */
export function withMessage({ practice, reading, now }, goal) {
	const wish = joinWishes(practice.timezone, stillAhead(goal.wish, now), reading.wish);
	const seen = reading.wish ? [] : goal.seen;
	return { ...goal, wish, seen, mode: reading.mode ?? goal.mode, touchedAt: now };
}

const movingIn = (s, goal) => s.appointments.find(({ id }) => id === goal.moving);

const changesMode = (goal, moving) => moving && goal.mode !== moving.mode;

/** Why a goal cannot go on, as a decision, or null. */
function obstacle(s, goal) {
	if (goal.moving)
		return movingIn(s, goal) ? null : andThen(staleButton(s), { dialogue: { goal: null } });
	const bookedAlone = s.appointments.filter(({ source }) => source === 'assistant').length;
	if (bookedAlone < MOST_BOOKED_ALONE) return null;
	return leadWith(replies.tooManyAppointments(s.appointments.length), handOff(s, 'requested'));
}

/** The next step towards a booking or a move: ask the mode, or look for slots. */
export function pursue(s, wanted) {
	const { modes, timezone } = s.practice;
	const blocked = obstacle(s, wanted);
	if (blocked) return blocked;

	const isOffered = modes.includes(wanted.mode);
	if (!isOffered && modes.length > 1) {
		return ask(s, 'mode', replies.modeQuestion(s.practice, wanted), { goal: wanted });
	}
	const moving = movingIn(s, wanted);
	const stated =
		wanted.wish && relativeTo(timezone, (moving ?? s.appointments[0])?.startAt, wanted.wish);
	// A change of mode alone keeps the time.
	const wish =
		stated ?? (isOffered && changesMode(wanted, moving) ? wishForTime(moving.startAt) : null);
	const goal = { ...wanted, wish, mode: isOffered ? wanted.mode : modes[0] };
	return withoutQuestion({
		lead: wanted.mode && !isOffered && !s.reading.topics ? modesOffered(s.practice) : '',
		action: { type: 'offer', goal, moving },
		dialogue: { goal },
	});
}

export const book = (s, goal = goalUnderWay(s)) => pursue(s, withMessage(s, goal ?? newGoal(s)));

/** `earlier` is what the patient asked for before saying which appointment. */
export function move(s, appointment, earlier) {
	const fresh = { ...newGoal(s), moving: appointment.id, wish: earlier?.wish };
	const goal = withMessage(s, { ...fresh, mode: earlier?.mode ?? appointment.mode });
	const { timezone } = s.practice;
	// "Cámbiala a las 5" keeps the day.
	const wish =
		goal.wish && joinWishes(timezone, wishForDayOf(timezone, appointment.startAt), goal.wish);
	return pursue(s, { ...goal, wish });
}

export function showOthers(s, goal) {
	const seen = [...goal.seen, ...(s.asked === 'slot' ? s.dialogue.offered : [])];
	return pursue(s, withMessage(s, { ...goal, seen }));
}

export const showDay = (s, goal, slot) =>
	pursue(s, {
		...withMessage(s, goal),
		wish: s.reading.wish ?? wishForDayOf(s.practice.timezone, slot),
		seen: [],
	});

export const showSlot = (s, goal, slot) =>
	pursue(s, { ...withMessage(s, goal), wish: wishForTime(slot), seen: [] });

/** Offers again what the patient has just cancelled; null if there is no such thing. */
export function undoCancellation(s) {
	const { cancelled } = s.dialogue;
	if (!(s.now - cancelled?.at <= DAY) || s.appointments.length > 0) return null;
	const goal = { ...newGoal(s), mode: cancelled.mode };
	return leadWith(replies.JUST_CANCELLED, showSlot(s, goal, cancelled.start));
}

export function take(s, wanted, start) {
	const goal = s.practice.modes.includes(s.reading.mode)
		? { ...wanted, mode: s.reading.mode }
		: wanted;
	return obstacle(s, goal) ?? { action: { type: 'take', goal, start, moving: movingIn(s, goal) } };
}

export function afterOffer(s, { goal, moving }, free) {
	const { practice } = s;
	const others = free.filter((start) => start !== moving?.startAt || changesMode(goal, moving));
	if (others.length === 0) return leadWith(replies.NO_SLOTS, handOff(s, 'requested'));

	const { fit, slots } = chooseOffer(others, { ...goal, timezone: practice.timezone });
	const lastStart = bookableRange(practice, s.now).to;
	const isBeyond = fit === 'nearest' && goal.wish.windows.every(({ from }) => from > lastStart);
	const existing = moving ? null : s.appointments[0];
	const question = replies.slotQuestion(practice, goal, {
		slots,
		fit,
		moving,
		existing,
		name: s.patient.name,
	});
	const state = { offered: slots, goal: fit === 'again' ? { ...goal, seen: [] } : goal };
	return leadWith(
		isBeyond && replies.openUntil(practice, lastStart),
		ask(s, 'slot', question, state),
	);
}

export const afterLosingSlot = (s, { goal }) =>
	leadWith(replies.SLOT_GONE, pursue(s, { ...goal, seen: [], touchedAt: s.now }));

/** Said only once the calendar event exists. */
export function afterTaking(s, { moving }, appointment) {
	const hasNewTime = moving && moving.startAt !== Number(appointment.startAt);
	const receipt = appointmentMessage(hasNewTime ? 'moved' : 'booked', s.practice, appointment);
	// A receipt that failed must not be sent again once the appointment has changed or begun.
	const posting = { appointmentId: appointment.id, expiresAt: appointment.startAt };
	return andThen(tell(receipt), { posting, flag: false, dialogue: { cancelled: null } });
}
