import { has } from '../text/phrases.js';
import { MINUTES_PER_DAY } from './calendar.js';

const HOUR = 60;
export const NOON = 12 * HOUR;
const LAST_BARE_AFTERNOON_HOUR = 7;

const part = (from, to, half) => () => ({ range: [from * HOUR, to * HOUR], half });

function halfOf(words) {
	if (has('beforeNoon', words)) return 'am';
	return has('afterNoon', words) ? 'pm' : undefined;
}

/** The time of day of a clock reading, given the half of the day if it is known. */
export function timeOf({ hour, minute }, half) {
	if (hour >= 12 || hour === 0) return hour * HOUR + minute;
	const isAfternoon = half ? half === 'pm' : hour <= LAST_BARE_AFTERNOON_HOUR;
	return hour * HOUR + minute + (isAfternoon ? NOON : 0);
}

/** From one hour to another, each in the half of the day that keeps them in order. */
export function rangeOf(first, last) {
	const edge = (one, half, side) =>
		one.clock ? timeOf(one.clock, half) : (one.edge ?? one.range?.[side]);
	let to = edge(last, last.half, 1);
	let from = edge(first, first.half ?? (last.half === 'pm' ? 'pm' : undefined), 0);
	if (from >= to && first.clock && !first.half && from >= NOON + 60) from -= NOON;
	if (from >= to && to < NOON) to += NOON;
	return [from, to];
}

function amountsIn(words) {
	return words.flatMap(({ word, value, figures }) => {
		const spoken = { una: 1, media: 30, cuarto: 15 };
		return figures ?? value ?? (Object.hasOwn(spoken, word) ? spoken[word] : []);
	});
}

function reading(hour, minute, words) {
	const isMidnight = hour === 12 && words.some(({ word }) => word === 'noche');
	const isPadded = words.some(({ word }) => /^0[67]\b/.test(word));
	return {
		clock: { hour: isMidnight ? 24 : hour, minute },
		half: halfOf(words) ?? (isPadded ? 'am' : undefined),
		isRough: has('roughly', words),
	};
}

/** What each list of hour phrases in vocabulary/hours.txt means. An earlier list wins a tie. */
export const HOUR_MEANINGS = {
	clockTime(words) {
		const [hour, minute = 0] = amountsIn(words);
		if (hour >= 100) return reading(Math.floor(hour / 100), hour % 100, words);
		return reading(hour, has('minus', words) ? -minute : minute, words);
	},
	minutesToHour(words) {
		const [minutes, hour] = amountsIn(words);
		return reading(hour, -minutes, words);
	},
	bareHourRange(words) {
		const [first, last, minute = 0] = amountsIn(words);
		return { range: rangeOf({ clock: { hour: first, minute: 0 } }, reading(last, minute, words)) };
	},
	earlyMorning: part(6, 10.5, 'am'),
	notEarly: part(10, 24),
	notLate: part(0, 17.5),
	midMorning: part(9.5, 12, 'am'),
	morning: part(6, 12, 'am'),
	midday: () => ({ range: [NOON, 14 * HOUR], edge: NOON, half: 'pm' }),
	lunchtime: () => ({ range: [13 * HOUR, 16 * HOUR], edge: 14 * HOUR, half: 'pm' }),
	earlyAfternoon: part(12, 16.5, 'pm'),
	midAfternoon: part(15, 18, 'pm'),
	afternoon: part(12, 21, 'pm'),
	afterLunch: part(14.5, 20, 'pm'),
	evening: part(17, 22, 'pm'),
	night: part(18, 24, 'pm'),
	latestHours: () => ({ range: [16 * HOUR, MINUTES_PER_DAY], half: 'pm', isLatest: true }),
	rightNow: (words, { time }) => ({ range: [time, time + 3 * HOUR], isToday: true }),
	laterToday: (words, { time }) => ({ range: [time, MINUTES_PER_DAY], isToday: true }),
	thisMorning: () => ({ ...HOUR_MEANINGS.morning(), isToday: true }),
	thisAfternoon: () => ({ ...HOUR_MEANINGS.afternoon(), isToday: true }),
	tonight: () => ({ ...HOUR_MEANINGS.night(), isToday: true }),
	inHours(words, { time }) {
		const [amount = 1] = amountsIn(words);
		const start = time + (has('minuteWord', words) ? amount : Math.min(amount, 72) * HOUR);
		return { range: [start - 15, start + HOUR], isToday: true };
	},
	// These lean on an earlier mention, which references.js supplies.
	sameHour: () => ({ direction: 0 }),
	later: (words) => ({ direction: 1, step: stepIn(words) }),
	earlier: (words) => ({ direction: -1, step: stepIn(words) }),
};

function stepIn(words) {
	const [amount] = amountsIn(words);
	return amount && (has('minuteWord', words) ? amount : amount * HOUR);
}
