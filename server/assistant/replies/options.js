// Buttons and list rows that more than one reply has.
import { capitalised, dayOf, shortWhenOf, timeOf } from '#server/wording/dates';
import { tapId } from '#server/wording/taps';

/** `titles` is by action; `subject` and `start` say what the actions apply to. */
export const buttons = (practice, titles, subject, start) =>
	Object.entries(titles).map(([action, title]) => ({
		id: tapId(practice, action, subject, start),
		title,
	}));

export const BOOK = { book: 'Agendar cita' };

/** The same times as numbered lines and as options, so that typing and tapping both work. */
export function timeChoices({ timezone }, starts, idOf) {
	const day = (start) => capitalised(dayOf(timezone, start));
	const lines = starts.map(
		(start, index) => `${index + 1}. ${day(start)}, ${timeOf(timezone, start)}`,
	);
	const options = starts.map((start, index) => ({
		id: idOf(start, index),
		title: shortWhenOf(timezone, start),
		description: day(start),
	}));
	return { lines: lines.join('\n'), options };
}
