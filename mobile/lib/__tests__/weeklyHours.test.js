import { availabilitySchema } from '#schemas/availability';
import {
	addRange,
	copyDay,
	openDay,
	PRESETS,
	rangesOf,
	sameHours,
	timeOptions,
} from '../weeklyHours';

const usable = (windows) =>
	availabilitySchema.safeParse({ windows, slotMinutes: 50, bufferMinutes: 10 }).success;
const range = (weekday, start, end) => ({ weekday, start, end });

test.each(PRESETS)('the preset $label can be saved as it is', ({ windows }) => {
	expect(usable(windows)).toBe(true);
});

test('a preset is recognised in whatever order the server lists it', () => {
	expect(sameHours(PRESETS[2].windows, [...PRESETS[2].windows].reverse())).toBe(true);
	expect(sameHours(PRESETS[2].windows, PRESETS[0].windows)).toBe(false);
});

test('copying replaces the hours of the chosen days and leaves the others', () => {
	const week = [
		range(1, '09:00', '12:00'),
		range(1, '16:00', '18:00'),
		range(2, '10:00', '11:00'),
		range(3, '07:00', '08:00'),
	];
	const copied = copyDay(week, 1, [2, 0]);
	expect(rangesOf(copied, 2)).toEqual([range(2, '09:00', '12:00'), range(2, '16:00', '18:00')]);
	expect(rangesOf(copied, 0)).toHaveLength(2);
	expect(rangesOf(copied, 3)).toEqual([range(3, '07:00', '08:00')]);
});

test('a day that is switched on takes the hours of the first working day, or the morning', () => {
	expect(rangesOf(openDay([range(0, '08:00', '10:00'), range(2, '15:00', '20:00')], 6), 6)).toEqual(
		[range(6, '15:00', '20:00')],
	);
	expect(openDay([], 6)).toEqual([range(6, '09:00', '14:00')]);
});

test.each([
	['09:00', '14:00', '16:00', '19:00'],
	['15:00', '20:00', '10:00', '13:00'],
	['12:00', '19:00', '21:00', '23:00'],
	['04:00', '24:00', '00:00', '02:00'],
])('a range added to %s-%s is %s-%s', (start, end, addedStart, addedEnd) => {
	const windows = addRange([range(1, start, end)], 1);
	expect(windows[1]).toEqual(range(1, addedStart, addedEnd));
	expect(usable(windows)).toBe(true);
});

test('a time saved off the quarter hour is still offered, in its place', () => {
	const labels = timeOptions('09:10').map(({ label }) => label);
	expect(labels.slice(36, 39)).toEqual(['9:00', '9:10', '9:15']);
});
