// The reader speaks in wall-clock times; the dialogue, in instants.
import { NAME_LENGTH } from '#schemas/patient';
import { oneLine } from '#schemas/text';
import { fromWallClock, toWallClock } from '#server/zone';
import { understand } from './understanding/understand.js';

const PARTICLES = /^(de|del|la|las|los|y)$/;

/** "ANA LÓPEZ" and "ana lópez" are "Ana López"; a name typed in mixed case is left as it is. */
function tidyName(typed) {
	const name = oneLine(typed).slice(0, NAME_LENGTH).toWellFormed();
	if (name !== name.toLowerCase() && name !== name.toUpperCase()) return name;
	return name
		.toLowerCase()
		.replace(/\p{L}+/gu, (word, at) =>
			at > 0 && PARTICLES.test(word) ? word : word[0].toUpperCase() + word.slice(1),
		);
}

export function read(text, { timezone, writtenAt, expecting = null, offered }) {
	const toInstants = (windows) =>
		windows?.map(({ from, to }) => ({
			from: fromWallClock(timezone, from),
			to: fromWallClock(timezone, to),
		}));
	const { windows, wish, about, name, ...reading } = understand({
		text,
		now: toWallClock(timezone, writtenAt),
		expecting,
		offered: offered?.map((start) => toWallClock(timezone, start)),
	});
	return {
		...reading,
		name: name && tidyName(name),
		about: toInstants(about),
		wish: wish && { ...wish, windows: toInstants(windows ?? []) },
	};
}

/** For a message whose practice, and so whose zone and open question, is not known yet. */
export const readWithoutContext = (text, now) =>
	read(text, { timezone: 'America/Mexico_City', writtenAt: now });
