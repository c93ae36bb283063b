import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { minutesOfDay } from '#schemas/availability';
import { DAY, HOUR, MINUTE } from '#server/clock';
import { fromWallClock, toWallClock, toZonedIso } from '#server/zone';
import { chooseOffer } from '../offer.js';
import { freeSlots, slotProblem } from '../slots.js';

const CDMX = 'America/Mexico_City';
const at = (time, timezone = CDMX) => fromWallClock(timezone, time);
const busy = (start, end) => ({ start: at(`2027-01-11T${start}`), end: at(`2027-01-11T${end}`) });
const hoursOf = (slots, timezone = CDMX) =>
	slots.map((slot) => toWallClock(timezone, slot).slice(11));

const WEDNESDAY = at('2027-01-06T08:00');
const MONDAYS = {
	timezone: CDMX,
	windows: [{ weekday: 1, start: '09:00', end: '13:00' }],
	slotMinutes: 50,
	bufferMinutes: 10,
	minNoticeHours: 2,
	horizonDays: 7,
};

test('the walk resumes after busy time and its buffer, and the last buffer must fit', () => {
	assert.deepEqual(hoursOf(freeSlots(MONDAYS, [busy('10:00', '11:00')], WEDNESDAY)), [
		'09:00',
		'11:10',
	]);
});

test('a short event inside a long slot blocks it', () => {
	const events = [busy('09:15', '09:30')];
	assert.deepEqual(hoursOf(freeSlots(MONDAYS, events, WEDNESDAY)), ['09:40', '10:40', '11:40']);
	assert.equal(slotProblem(MONDAYS, events, WEDNESDAY, at('2027-01-11T09:00')), 'slot_taken');
});

test('a time that cannot be booked has its cause named', () => {
	const causes = [
		'2027-01-04T09:00',
		'2027-01-18T09:00',
		'2027-01-11T12:10',
		'2027-01-11T09:25',
	].map((time) => slotProblem(MONDAYS, [], WEDNESDAY, at(time)));
	assert.deepEqual(causes, ['too_soon', 'too_far', 'outside_hours', null]);
});

test("Tijuana's hours stay local across its clock changes", () => {
	const rules = {
		...MONDAYS,
		timezone: 'America/Tijuana',
		horizonDays: 10,
		windows: [{ weekday: 1, start: '09:00', end: '10:00' }],
	};
	const startsFrom = (now) =>
		freeSlots(rules, [], Date.parse(now)).map((slot) => toZonedIso(rules.timezone, slot));
	assert.deepEqual(startsFrom('2027-03-07T00:00Z'), [
		'2027-03-08T09:00:00-08:00',
		'2027-03-15T09:00:00-07:00',
	]);
	assert.deepEqual(startsFrom('2027-10-31T00:00Z'), [
		'2027-11-01T09:00:00-07:00',
		'2027-11-08T09:00:00-08:00',
	]);
});

// The model shares nothing with the engine: it asks Intl for the wall clock of every five minutes.
const TICK = 5 * MINUTE;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const timelines = new Map();

function timeline(timeZone, base) {
	const key = `${timeZone} ${base}`;
	if (!timelines.has(key)) {
		const options = {
			timeZone,
			weekday: 'short',
			day: 'numeric',
			hour: 'numeric',
			minute: 'numeric',
			hourCycle: 'h23',
		};
		const format = new Intl.DateTimeFormat('en-US', options);
		const days = new Map();
		for (let instant = base - 2 * DAY; instant < base + 12 * DAY; instant += TICK) {
			const parts = Object.fromEntries(
				format.formatToParts(instant).map(({ type, value }) => [type, value]),
			);
			if (!days.has(parts.day))
				days.set(parts.day, { weekday: WEEKDAYS.indexOf(parts.weekday), ticks: [] });
			days.get(parts.day).ticks.push({ instant, minutes: parts.hour * 60 + Number(parts.minute) });
		}
		timelines.set(key, [...days.values()].slice(1, -1));
	}
	return timelines.get(key);
}

function bruteForce(rules, events, now, base) {
	const [visit, buffer] = [rules.slotMinutes * MINUTE, rules.bufferMinutes * MINUTE];
	const clashes = (start) =>
		events.some((event) => start < event.end + buffer && event.start - buffer < start + visit);
	const slots = [];
	for (const { weekday, ticks } of timeline(rules.timezone, base)) {
		const reading = (time) =>
			ticks.find(({ minutes }) => minutes === minutesOfDay(time))?.instant ??
			ticks.at(-1).instant + TICK;
		for (const window of rules.windows.filter((one) => one.weekday === weekday)) {
			for (let start = reading(window.start); start + visit + buffer <= reading(window.end);) {
				const isFree = !clashes(start);
				if (isFree) slots.push(start);
				start += isFree ? visit + buffer : MINUTE;
			}
		}
	}
	const isBookable = (start) =>
		start >= now + rules.minNoticeHours * HOUR && start <= now + rules.horizonDays * DAY;
	return slots.filter(isBookable).sort((one, other) => one - other);
}

const asTime = (minutes) =>
	[Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

// Edges avoid 02:00 to 02:59, which a spring change skips; windows still span that hour.
const edge = fc
	.integer({ min: 0, max: 288 })
	.map((ticks) => ticks * 5)
	.filter((minutes) => minutes < 120 || minutes >= 180);

const dayOfWindows = (weekday) =>
	fc.uniqueArray(edge, { maxLength: 6 }).map((edges) =>
		edges
			.sort((one, other) => one - other)
			.flatMap((end, index) =>
				index % 2 ? [{ weekday, start: asTime(edges[index - 1]), end: asTime(end) }] : [],
			)
			.reverse(),
	);

const scenario = fc.record({
	base: fc.constantFrom('2027-03-11', '2027-11-04', '2027-01-06').map(Date.parse),
	minutesAfterBase: fc.nat(3 * 24 * 60),
	events: fc.array(fc.tuple(fc.nat(9 * 24 * 60), fc.oneof(fc.nat(180), fc.nat(2000))), {
		maxLength: 25,
		size: 'max',
	}),
	rules: fc.record({
		timezone: fc.constantFrom('America/Tijuana', 'America/Ciudad_Juarez', 'America/Cancun', CDMX),
		windows: fc
			.tuple(...WEEKDAYS.map((_, weekday) => dayOfWindows(weekday)))
			.map((days) => days.flat()),
		slotMinutes: fc.integer({ min: 15, max: 180 }),
		bufferMinutes: fc.nat(60),
		minNoticeHours: fc.nat(48),
		horizonDays: fc.integer({ min: 1, max: 6 }),
	}),
});

test('slots equal those of a brute-force model, and each can be booked', () => {
	const agrees = fc.property(scenario, ({ base, minutesAfterBase, events: spans, rules }) => {
		const now = base + minutesAfterBase * MINUTE;
		const events = spans.map(([start, length]) => ({
			start: base + start * MINUTE,
			end: base + (start + length) * MINUTE,
		}));
		const slots = freeSlots(rules, events, now);
		assert.deepEqual(slots, bruteForce(rules, events, now, base));
		for (const slot of slots) assert.equal(slotProblem(rules, events, now, slot), null);
	});
	fc.assert(agrees, { seed: 20270106, numRuns: 400 });
});

test('with no wish, five slots are spread over days and shifts, earliest first', () => {
	const windows = [1, 2, 3, 4, 5].flatMap((weekday) => [
		{ weekday, start: '09:00', end: '14:00' },
		{ weekday, start: '16:00', end: '20:00' },
	]);
	const { slots } = chooseOffer(freeSlots({ ...MONDAYS, windows }, [], WEDNESDAY), {
		timezone: CDMX,
	});
	assert.deepEqual(
		slots.map((slot) => toWallClock(CDMX, slot).slice(8)),
		['06T10:00', '07T16:00', '08T09:00', '11T16:00', '12T09:00'],
	);
});
