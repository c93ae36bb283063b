// Wall-clock arithmetic. A day is a count of days since 1970 and a time is minutes since midnight;
// both go through UTC only as a calendar, so no time zone takes part. date-fns would work in the
// process's zone and make a Date for each of the hundreds of days that one wish can span.
const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
export const LAST_DATE = 31;
const HORIZON_DAYS = 60;

export function readWallClock(text) {
	const minutes = Date.parse(`${text}Z`) / MS_PER_MINUTE;
	const day = Math.floor(minutes / MINUTES_PER_DAY);
	return { day, time: minutes - day * MINUTES_PER_DAY };
}

export function writeWallClock(minutes) {
	return new Date(minutes * MS_PER_MINUTE).toISOString().slice(0, 16);
}

/** Months count from 1 and may overflow into the next year. */
export function dayOf(year, month, date) {
	return Date.UTC(year, month - 1, date) / MS_PER_MINUTE / MINUTES_PER_DAY;
}

export function dateOf(day) {
	const date = new Date(day * MINUTES_PER_DAY * MS_PER_MINUTE);
	return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, date: date.getUTCDate() };
}

/** Monday is 0. */
export function weekdayOf(day) {
	return (day + 3) % 7;
}

export function mondayOf(day) {
	return day - weekdayOf(day);
}

/** The first such weekday on or after `day`. */
export function weekdayFrom(day, weekday) {
	return day + ((weekday - weekdayOf(day) + 7) % 7);
}

export function daysBetween(first, last) {
	const days = [];
	for (let day = first; day <= last; day++) days.push(day);
	return days;
}

export function daysAhead(first) {
	return daysBetween(first, first + HORIZON_DAYS);
}

export function weekOf(day) {
	return daysBetween(mondayOf(day), mondayOf(day) + 6);
}

export function monthOf(year, month) {
	return daysBetween(dayOf(year, month, 1), dayOf(year, month + 1, 0));
}

/** Easter Sunday, which is the first Sunday after the paschal full moon. Valid from 1900 to 2199. */
export function easterOf(year) {
	const cycle = year % 19;
	const daysToMoon = (19 * cycle + 24) % 30;
	const isLateMoon = daysToMoon === 29 || (daysToMoon === 28 && cycle > 10);
	return weekdayFrom(dayOf(year, 3, 22) + daysToMoon - Number(isLateMoon), 6);
}
