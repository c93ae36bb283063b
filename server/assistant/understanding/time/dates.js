import { has } from '../text/phrases.js';
import { lookUp } from '../text/vocabulary.js';
import { dateOf, dayOf, monthOf, weekdayOf } from './calendar.js';

export const FIRST_YEAR = 2000;

export const yearIn = (words) => words.find(({ value }) => value >= FIRST_YEAR)?.value;

/** The next real date that fits whichever of date, month, year and weekday were given. */
export function nextDate({ date, month, year, weekday }, today) {
	const now = dateOf(today);
	const monthAt = (step) =>
		month ? dayOf((year ?? now.year) + step, month, date) : dayOf(now.year, now.month + step, date);
	const steps = year ? [0] : [0, 1, 2];
	const days = steps.map(monthAt).filter((day) => day >= today && dateOf(day).date === date);
	const onWeekday = month ? undefined : days.slice(0, 2).find((day) => weekdayOf(day) === weekday);
	return days.length ? [onWeekday ?? days[0]] : [];
}

/** The days of the month that the words name, or else of the one said earlier, or of this one. */
export function namedMonth(words, { today, month: said }) {
	const now = dateOf(today);
	const month = lookUp('monthTable', words);
	if (!month && said && !has('nextMonth', words)) return monthOf(said.year, said.month);
	if (!month) return monthOf(now.year, now.month + (has('nextMonth', words) ? 1 : 0));
	const isNextYear = month < now.month || has('nextYear', words);
	return monthOf(yearIn(words) ?? now.year + (isNextYear ? 1 : 0), month);
}
