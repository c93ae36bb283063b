import { has } from '../text/phrases.js';
import { lookUp, tableOf } from '../text/vocabulary.js';
import {
	dateOf,
	dayOf,
	daysAhead,
	daysBetween,
	easterOf,
	LAST_DATE,
	mondayOf,
	weekdayFrom,
	weekdayOf,
	weekOf,
} from './calendar.js';
import { FIRST_YEAR, namedMonth, nextDate, yearIn } from './dates.js';

const SATURDAY = 5;
const SUNDAY = 6;
const FURTHEST_COUNT = 400;

const numbersIn = (words) => words.map(({ value }) => value).filter((n) => n !== undefined);
const countIn = (words) =>
	Math.min(numbersIn(words)[0] ?? (has('pair', words) ? 2 : 1), FURTHEST_COUNT);

/** `frame` marks a stretch, such as a week, inside which a weekday can be named. */
const stretch = (days) => ({ days, frame: days });
const single = (day) => ({ days: [day] });

/** Part of a month, which is next month's when this month's is over and none was named. */
function partOfMonth(pick) {
	return (words, context) => {
		const month = namedMonth(words, context);
		const days = pick(month, words);
		if (days.at(-1) >= context.today) return stretch(days);
		return stretch(pick(namedMonth(words, { today: month.at(-1) + 1 }), words));
	};
}

function ordinalIn(words) {
	return has('lastOne', words) ? -1 : (lookUp('ordinalTable', words) ?? numbersIn(words)[0]) - 1;
}

function partOfWeek(first, last) {
	return (words, { today }) => {
		const days = daysBetween(mondayOf(today) + first, mondayOf(today) + last);
		const isNext = days.at(-1) < today || has('followingOne', words);
		const every = daysAhead(today).filter((day) => days.some((one) => (day - one) % 7 === 0));
		return { days: days.map((day) => day + (isNext ? 7 : 0)), every };
	};
}

function recurring(fits, today) {
	const days = daysAhead(today).filter((day) => fits(weekdayOf(day)));
	return { days, every: days };
}

function startingDay(words, today) {
	const weekday = lookUp('weekdayTable', words);
	if (weekday !== undefined) return weekdayFrom(today, weekday);
	return today + (has('dayAfterTomorrow', words) ? 2 : Number(has('tomorrow', words)));
}

// "En ocho" and "en quince" count today as the first day.
const weeksMeant = (count) => ({ 8: 7, 15: 14, 22: 21 })[count] ?? count;

/** What each list of day phrases in vocabulary/days.txt means. An earlier list wins a tie. */
export const DAY_MEANINGS = {
	today: (words, { today }) => single(today),
	tomorrow: (words, { today }) => single(today + 1),
	dayAfterTomorrow: (words, { today }) => single(today + 2),
	weekdayNamed(words, { today }) {
		const weekday = lookUp('weekdayTable', words);
		const { every } = recurring((other) => other === weekday, today);
		const next = weekdayFrom(today + 1, weekday);
		if (has('habitual', words)) return { days: every, every, weekday };
		if (has('otherOne', words)) return single(mondayOf(today) + 7 + weekday);
		const mayBeToday = every[0] === today && has('thisOne', words);
		return { days: mayBeToday ? [today, next] : [next], every, weekday };
	},
	dateNamed(words, context) {
		const { today } = context;
		const date = numbersIn(words).find((number) => number <= LAST_DATE) ?? 1;
		const weekday = lookUp('weekdayTable', words);
		const year = yearIn(words);
		const month = lookUp('monthTable', words);
		if (has('nextMonth', words) || has('nextYear', words)) {
			return { days: namedMonth(words, context).slice(date - 1, date) };
		}
		const inSaidMonth = month || !context.month ? [] : nextDate({ ...context.month, date }, today);
		const days = inSaidMonth.length ? inSaidMonth : nextDate({ date, month, year, weekday }, today);
		return { days, date, month };
	},
	dateInFigures(words, { today }) {
		const { figures } = words.find((word) => word.figures);
		const [first, second, year] = figures[0] > LAST_DATE ? figures.toReversed() : figures;
		const [date, month] = second > 12 ? [second, first] : [first, second];
		if (month < 1 || month > 12) return { days: [] };
		return { days: nextDate({ date, month, year: year < 100 ? FIRST_YEAR + year : year }, today) };
	},
	holiday(words, { today }) {
		const holidays = tableOf('holidayTable');
		const { word } = words.findLast((token) => holidays.has(token.word));
		const [date, month] = holidays.get(word).split('-').map(Number);
		return { days: nextDate({ date, month }, today) };
	},
	weeksFromDay(words, { today }) {
		const count = has('weekWord', words) ? 7 * countIn(words) : weeksMeant(countIn(words));
		return single(startingDay(words, today) + count);
	},
	daysFromDay: (words, { today }) => single(startingDay(words, today) + countIn(words)),
	holyWeek(words, { today }) {
		const { year } = dateOf(today);
		return stretch(weekOf([easterOf(year), easterOf(year + 1)].find((day) => day >= today)));
	},
	inDays(words, { today }) {
		const count = countIn(words);
		const slack = has('roughly', words) ? 1 : 0;
		const days = daysBetween(today + weeksMeant(count) - slack, today + count + slack);
		return count < 7 ? { days } : { days, frame: weekOf(days[0]) };
	},
	inWeeks(words, { today }) {
		const day = today + 7 * countIn(words);
		const slack = has('roughly', words) ? 3 : 0;
		return { days: daysBetween(day - slack, day + slack), frame: weekOf(day) };
	},
	inMonths(words, { today }) {
		const { year, month, date } = dateOf(today);
		const day = dayOf(year, month + countIn(words), date);
		return stretch(daysBetween(day - 3, day + 4));
	},
	comingDays(words, { today }) {
		const count = numbersIn(words)[0] ? countIn(words) : undefined;
		const length = has('weekWord', words) ? 7 * (count ?? 3) : (count ?? 7);
		return stretch(daysBetween(today, today + length));
	},
	thisWeek: (words, { today }) => stretch(daysBetween(today, weekdayFrom(today + 1, SUNDAY))),
	nextWeek: (words, { today }) => stretch(weekOf(today + 7)),
	weekAfterNext: (words, { today }) => stretch(weekOf(today + 14)),
	weekOfDate(words, context) {
		const [day] = DAY_MEANINGS.dateNamed(words, context).days;
		return stretch(day ? weekOf(day + (weekdayOf(day) === SUNDAY ? 1 : 0)) : []);
	},
	weekend(words, context) {
		if (!has('habitual', words)) return partOfWeek(SATURDAY, SUNDAY)(words, context);
		return recurring((weekday) => weekday >= SATURDAY, context.today);
	},
	workweek: (words, { today }) => recurring((weekday) => weekday < SATURDAY, today),
	earlyWeek: partOfWeek(0, 1),
	midWeek: partOfWeek(1, 3),
	lateWeek: partOfWeek(3, 5),
	wholeMonth: (words, { today }) => stretch(namedMonth(words, { today })),
	earlyMonth: partOfMonth((days) => days.slice(0, 10)),
	midMonth: partOfMonth((days) => days.slice(9, 20)),
	lateMonth: partOfMonth((days) => days.slice(-10)),
	halfOfMonth: partOfMonth((days, words) =>
		ordinalIn(words) ? days.slice(15) : days.slice(0, 15),
	),
	weekOfMonth: partOfMonth((days, words) => {
		const place = ordinalIn(words);
		if (place < 0) return daysBetween(mondayOf(days.at(-4)), days.at(-1));
		const first = days[0] + 7 * Math.min(place, 4);
		return daysBetween(Math.max(days[0], mondayOf(first + 2)), first + 6);
	}),
	weekdayOfMonth: partOfMonth((days, words) => {
		const weekday = lookUp('weekdayTable', words);
		const fitting = days.filter((day) =>
			weekday === undefined
				? !has('workweek', words) || weekdayOf(day) < SATURDAY
				: weekdayOf(day) === weekday,
		);
		return [fitting.at(ordinalIn(words)) ?? fitting.at(-1)];
	}),
	payday(words, { today }) {
		const day = daysAhead(today).find((one) => [1, 16].includes(dateOf(one + 1).date));
		return single(day);
	},
	nextYear(words, { today }) {
		return stretch(daysAhead(dayOf(dateOf(today).year + 1, 1, 1)));
	},
	// These lean on an earlier mention, which references.js supplies.
	sameWeek: () => ({ days: [], shift: 0, isWeek: true }),
	sameDay: () => ({ days: [], shift: 0 }),
	dayAfter: () => ({ days: [], shift: 1 }),
	dayBefore: () => ({ days: [], shift: -1 }),
	daysMoved(words) {
		const length = countIn(words) * (has('weekWord', words) ? 7 : 1);
		return {
			days: [],
			shift: has('backwards', words) || words.at(-1).word === 'antes' ? -length : length,
		};
	},
	afterThat: () => ({ days: [], shift: 0, bound: 'boundAfter' }),
	weekAfter: () => ({ days: [], shift: 7 }),
};
