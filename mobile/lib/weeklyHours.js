import { minutesOfDay } from '#schemas/availability';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const DAY_MINUTES = 24 * 60;
const TIME_STEP_MINUTES = 15;
const MORNING = { start: '09:00', end: '14:00' };

const onWeekdays = (...ranges) =>
	[1, 2, 3, 4, 5].flatMap((weekday) => ranges.map((range) => ({ weekday, ...range })));

export const PRESETS = [
	{ label: 'Mañanas', windows: onWeekdays(MORNING) },
	{ label: 'Tardes', windows: onWeekdays({ start: '15:00', end: '20:00' }) },
	{ label: 'Turno partido', windows: onWeekdays(MORNING, { start: '16:00', end: '20:00' }) },
];

const timeAt = (minutes) =>
	[Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

export const timeLabel = (time) => time.replace(/^0/, '');

const QUARTER_HOURS = Array.from({ length: DAY_MINUTES / TIME_STEP_MINUTES + 1 }, (_, index) =>
	timeAt(index * TIME_STEP_MINUTES),
);

/** Every quarter hour, plus `current`, which the API lets be any minute. */
export const timeOptions = (current) =>
	[...new Set([...QUARTER_HOURS, current])]
		.sort()
		.map((value) => ({ value, label: timeLabel(value) }));

export const rangesOf = (windows, weekday) =>
	windows.filter((window) => window.weekday === weekday);

export const withoutDay = (windows, weekday) =>
	windows.filter((window) => window.weekday !== weekday);

const fingerprint = (windows) =>
	windows
		.map(({ weekday, start, end }) => weekday + start + end)
		.sort()
		.join();

export const sameHours = (some, others) => fingerprint(some) === fingerprint(others);

/** Gives each of `targets` the hours of `source`, in place of its own. */
export const copyDay = (windows, source, targets) => [
	...windows.filter((window) => !targets.includes(window.weekday)),
	...targets.flatMap((weekday) =>
		rangesOf(windows, source).map((window) => ({ ...window, weekday })),
	),
];

/** A day that is switched on starts with the hours of the week's first working day. */
export function openDay(windows, weekday) {
	const model = MONDAY_FIRST.find((day) => rangesOf(windows, day).length > 0);
	return model === undefined ? [{ weekday, ...MORNING }] : copyDay(windows, model, [weekday]);
}

/** Adds a range after the day's last one or, late in the day, before its first. */
export function addRange(windows, weekday) {
	const times = rangesOf(windows, weekday).flatMap(({ start, end }) =>
		[start, end].map(minutesOfDay),
	);
	const [first, last] = [Math.min(...times), Math.max(...times)];
	const [start, end] =
		last <= 19 * 60
			? [last + 120, Math.min(last + 300, 23 * 60)]
			: [Math.max(0, first - 300), Math.max(60, first - 120)];
	return [...windows, { weekday, start: timeAt(start), end: timeAt(end) }];
}
