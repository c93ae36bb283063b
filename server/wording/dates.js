import { es } from 'date-fns/locale/es';
import { WEEKDAY_NAMES } from '#schemas/availability';
import { toLocal } from '#server/zone';

const localDate = (timezone, instant) => new Date(toLocal(timezone, instant));

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** "4:05 p.m.", from minutes since midnight. */
export function clockTime(minutes) {
	const hour = Math.floor(minutes / 60) % 24;
	return `${hour % 12 || 12}:${String(minutes % 60).padStart(2, '0')} ${hour < 12 ? 'a.m.' : 'p.m.'}`;
}

export function timeOf(timezone, instant) {
	const date = localDate(timezone, instant);
	return clockTime(date.getUTCHours() * 60 + date.getUTCMinutes());
}

/** "lunes 11 de enero". Always a date, never "mañana", since a message may be read days later. */
export function dayOf(timezone, instant) {
	const date = localDate(timezone, instant);
	return `${WEEKDAY_NAMES[date.getUTCDay()]} ${date.getUTCDate()} de ${es.localize.month(date.getUTCMonth())}`;
}

/** "lunes 11 de enero a las 4:00 p.m." */
export function whenOf(timezone, instant) {
	const time = timeOf(timezone, instant);
	return `${dayOf(timezone, instant)} a ${time.startsWith('1:') ? 'la' : 'las'} ${time}`;
}

/** "Mié 30, 11:10 a.m.": it fits a button. */
export function shortWhenOf(timezone, instant) {
	const [weekday, day] = dayOf(timezone, instant).split(' ');
	return `${capitalised(weekday.slice(0, 3))} ${day}, ${timeOf(timezone, instant)}`;
}
