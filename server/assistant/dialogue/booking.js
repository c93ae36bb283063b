// The steps of a booking or a move, up to the action that asks the calendar.
import { DAY } from '#server/clock';
import { JUST_CANCELLED, modeQuestion, tooManyAppointments } from '../replies/booking.js';
import { modesOffered } from '../replies/facts.js';
import { andThen, ask, leadWith, withoutQuestion } from './decision.js';
import { handOff, staleButton } from './fallbacks.js';
import { appointmentMovedBy, changesMode, goalUnderWay, newGoal, withMessage } from './goal.js';
import { joinWishes, relativeTo, wishForDayOf, wishForTime, withoutDay } from './wish.js';

const MOST_BOOKED_ALONE = 6;

/** Why a goal cannot go on, as a decision, or null. */
function obstacle(situation, goal) {
	if (goal.moving) {
		return appointmentMovedBy(situation, goal)
			? null
			: andThen(staleButton(situation), { dialogue: { goal: null } });
	}
	const bookedAlone = situation.appointments.filter(({ source }) => source === 'assistant').length;
	if (bookedAlone < MOST_BOOKED_ALONE) return null;
	return leadWith(
		tooManyAppointments(situation.appointments.length),
		handOff(situation, 'requested'),
	);
}

/** Asks the mode, or looks for slots. */
function nextStep(situation, wanted) {
	const { modes, timezone } = situation.practice;
	const blocked = obstacle(situation, wanted);
	if (blocked) return blocked;

	const isOffered = modes.includes(wanted.mode);
	if (!isOffered && modes.length > 1) {
		return ask(situation, 'mode', modeQuestion(situation.practice, wanted), { goal: wanted });
	}
	const moving = appointmentMovedBy(situation, wanted);
	const stated =
		wanted.wish &&
		relativeTo(timezone, (moving ?? situation.appointments[0])?.startAt, wanted.wish);
	// A change of mode alone keeps the time.
	const wish =
		stated ?? (isOffered && changesMode(wanted, moving) ? wishForTime(moving.startAt) : null);
	const goal = { ...wanted, wish, mode: isOffered ? wanted.mode : modes[0] };
	return withoutQuestion({
		lead:
			wanted.mode && !isOffered && !situation.reading.topics
				? modesOffered(situation.practice)
				: '',
		action: { type: 'offer', goal, moving },
		dialogue: { goal },
	});
}

export const book = (situation, goal = goalUnderWay(situation)) =>
	nextStep(situation, withMessage(situation, goal ?? newGoal(situation)));

/** `earlier` is what the patient asked for before we knew which appointment it was about. */
export function move(situation, appointment, earlier) {
	const fresh = { ...newGoal(situation), moving: appointment.id, wish: earlier?.wish };
	const goal = withMessage(situation, { ...fresh, mode: earlier?.mode ?? appointment.mode });
	const { timezone } = situation.practice;
	// "Cámbiala a las 5" keeps the day.
	const wish =
		goal.wish && joinWishes(timezone, wishForDayOf(timezone, appointment.startAt), goal.wish);
	return nextStep(situation, { ...goal, wish });
}

const seenSoFar = ({ asked, dialogue }, goal) => [
	...goal.seen,
	...(asked === 'slot' ? dialogue.offered : []),
];

export const showOthers = (situation, goal) =>
	book(situation, { ...goal, seen: seenSoFar(situation, goal) });

/** "Otro día" drops the day that was asked for and keeps the part of the day. */
export function showOtherDays(situation, goal) {
	const wanted = withMessage(situation, { ...goal, wish: withoutDay(goal.wish) });
	return nextStep(situation, { ...wanted, seen: seenSoFar(situation, goal) });
}

export const showAfresh = (situation, goal) =>
	nextStep(situation, { ...goal, seen: [], touchedAt: situation.now });

export function showDay(situation, goal, slot) {
	const { wish } = situation.reading;
	// The list has settled which day a weekday means.
	const day = wish?.namesHour ? wish : wishForDayOf(situation.practice.timezone, slot);
	return showAfresh(situation, withMessage(situation, goal, day));
}

export const showSlot = (situation, goal, slot) =>
	showAfresh(situation, { ...withMessage(situation, goal), wish: wishForTime(slot) });

/** Offers again what the patient has just cancelled; null if there is no such thing. */
export function undoCancellation(situation) {
	const { cancelled } = situation.dialogue;
	if (!cancelled || situation.now - cancelled.at > DAY || cancelled.start < situation.now)
		return null;
	const goal = { ...newGoal(situation), mode: cancelled.mode };
	return leadWith(JUST_CANCELLED, showSlot(situation, goal, cancelled.start));
}

export function take(situation, wanted, start) {
	const { mode } = situation.reading;
	const goal = situation.practice.modes.includes(mode) ? { ...wanted, mode } : wanted;
	const moving = appointmentMovedBy(situation, goal);
	return obstacle(situation, goal) ?? { action: { type: 'take', goal, start, moving } };
}
