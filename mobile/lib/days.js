// A day is a date of the practice's calendar, "2027-01-11". Its arithmetic is done in UTC, where no
// day is short or long, so the phone's own zone never matters.
import { fromZonedTime } from 'date-fns-tz';
import { millisecondsInDay } from 'date-fns/constants';
import { clockTime, formatInstant } from './dates';

export const dayOf = (instant, timezone) => formatInstant(instant, timezone, 'yyyy-MM-dd');

export const daysAfter = (day, count) =>
	new Date(Date.parse(day) + count * millisecondsInDay).toISOString().slice(0, 10);

export const mondayOf = (day) => daysAfter(day, -((new Date(day).getUTCDay() + 6) % 7));

export const weekOf = (day) => [0, 1, 2, 3, 4, 5, 6].map((step) => daysAfter(mondayOf(day), step));

export const midnightOf = (day, timezone) => fromZonedTime(`${day}T00:00:00`, timezone);

export const formatDay = (day, pattern) => formatInstant(`${day}T12:00:00Z`, 'UTC', pattern);

/** "lunes 11 de enero", with its year when that is not today's. */
export function dayName(day, today = day) {
	const year = day.slice(0, 4) === today.slice(0, 4) ? '' : " 'de' yyyy";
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
