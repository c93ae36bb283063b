// A goal is a booking or a move under way; state.js lists its fields.
import { DAY } from '#server/clock';
import { joinWishes, stillAhead } from './wish.js';

/** A goal's id goes in its buttons, which are stale once it is reached or replaced. */
export const newGoal = ({ message }) => ({ id: message.id.slice(0, 8), seen: [] });

/** The goal that typed words continue. After a day's silence they start afresh. */
export const goalUnderWay = ({ dialogue, now }) =>
	now - dialogue.goal?.touchedAt <= DAY ? dialogue.goal : null;

/** The goal, with any day, hour or mode that this message adds. */
export function withMessage({ practice, reading, now }, goal, added = reading.wish) {
	const wish = joinWishes(practice.timezone, stillAhead(goal.wish, now), added);
	const seen = added ? [] : goal.seen;
	return { ...goal, wish, seen, mode: reading.mode ?? goal.mode, touchedAt: now };
}

export const appointmentMovedBy = ({ appointments }, goal) =>
	appointments.find(({ id }) => id === goal?.moving);

export const changesMode = (goal, moving) => moving && goal.mode !== moving.mode;
