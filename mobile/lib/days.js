// A day is a date of the practice's calendar, "2027-01-11". date-fns reads and writes it in the same
// zone, the phone's, so which zone that is never matters.
import { fromZonedTime } from 'date-fns-tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { clockTime, formatInstant } from './dates';

const DAY = 'yyyy-MM-dd';

export const dayOf = (instant, timezone) => formatInstant(instant, timezone, DAY);

export const daysAfter = (day, count) => format(addDays(parseISO(day), count), DAY);

export const mondayOf = (day) => format(startOfISOWeek(parseISO(day)), DAY);

export const weekOf = (day) => [0, 1, 2, 3, 4, 5, 6].map((step) => daysAfter(mondayOf(day), step));

export const midnightOf = (day, timezone) => fromZonedTime(`${day}T00:00:00`, timezone);

export const formatDay = (day, pattern) => format(parseISO(day), pattern, { locale: es });

export const inSameYear = (day, other) => isSameYear(parseISO(day), parseISO(other));

/** "lunes 11 de enero", with its year when that is not today's. */
export function dayName(day, today = day) {
	const year = inSameYear(day, today) ? '' : " 'de' yyyy";
	return formatDay(day, `EEEE d 'de' MMMM${year}`);
}

/** "hoy", "ayer" or "mañana"; undefined for any other day. */
export const nearDayName = (day, today) =>
	({ [daysAfter(today, -1)]: 'ayer', [today]: 'hoy', [daysAfter(today, 1)]: 'mañana' })[day];

/** "lunes 11 de enero a las 11:10". */
export function dayAndTime(instant, timezone, name = dayName(dayOf(instant, timezone))) {
	const time = clockTime(instant, timezone);
	return `${name} ${time.startsWith('1:') ? 'a la' : 'a las'} ${time}`;
}
