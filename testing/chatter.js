// What a random patient does next. An action is `{ text }` or `{ tap }`.
import { slotsIn } from './players.js';

const NAMES = ['Luis Pérez', 'María López', 'José Hernández', 'Sofía Ramírez', 'Carmen Díaz'];
const DAYS = ['mañana', 'pasado mañana', 'el lunes', 'el miércoles', 'el viernes', 'el domingo'];

/** Ways to start an exchange. */
export const OPENINGS = {
	book: (dice) => `quiero una cita ${dice.pick(DAYS)}`,
	move: (dice) => `quiero cambiar mi cita para ${dice.pick(DAYS)}`,
	cancel: () => 'quiero cancelar mi cita',
	ask: () => '¿cuándo es mi cita?',
};

/** The answer to a message from the assistant, or undefined if it asks nothing. */
export function answerTo(dice, message) {
	if (/A nombre de quién/.test(message.text)) return { text: dice.pick(NAMES) };
	const titled = (pattern) => message.options.filter(({ title }) => pattern.test(title));
	const slots = slotsIn(message);
	const option = dice.pick([...slots, ...titled(/^(Acepto|Presencial|En línea|Sí, )/)]);
	if (!option) return undefined;
	const isTyped = slots.length > 1 && dice.chance(0.25);
	return isTyped ? { text: `la ${slots.indexOf(option) + 1}` } : { tap: option.id };
}
