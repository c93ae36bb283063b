// A place in a row of buttons, typed: "2" or "la primera". Lists of times have their own reading.
import { readTap } from '#server/wording/taps';

const ASKED_WITH_BUTTONS = ['mode', 'menu', 'attend', 'cancel'];

/** The tap that the message stands for. Buttons show no numbers, so a number never cancels. */
export function typedTap({ reading: { place }, asked, crossed, justReminded, dialogue }) {
	if (!place || crossed || justReminded || !ASKED_WITH_BUTTONS.includes(asked)) return null;
	const tap = readTap(dialogue.question.options[place - 1]?.id);
	return tap?.action === 'cancel_yes' ? null : tap;
}
