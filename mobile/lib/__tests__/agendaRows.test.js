import { appointment } from '@/testing/records';
import { agendaRows } from '../agendaRows';
import { dayAndTime, midnightOf, weekOf } from '../days';

const timezone = 'America/Mexico_City';
const outline = (options) =>
	agendaRows({ appointments: [], busyTimes: [], timezone, ...options }).map(
		(row) => row.hours ?? row.id,
	);

test('a week runs from Monday to Sunday, across a new year', () => {
	const week = weekOf('2027-01-03');
	expect([week[0], week[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

test('a day begins at the midnight of the practice, also after a clock change', () => {
	const midnights = ['2027-03-14', '2027-03-15'].map((day) => midnightOf(day, 'America/Tijuana'));
	expect(midnights.map((date) => date.toISOString())).toEqual([
		'2027-03-14T08:00:00.000Z',
		'2027-03-15T07:00:00.000Z',
	]);
});

test("one o'clock is singular", () => {
	expect(dayAndTime('2027-01-11T07:30:00Z', timezone)).toBe('lunes 11 de enero a la 1:30');
	expect(dayAndTime('2027-01-11T17:10:00Z', timezone)).toBe('lunes 11 de enero a las 11:10');
});

test('a week lists only the days that have something, in order of time', () => {
	const rows = outline({
		days: weekOf('2027-01-08'),
		appointments: [
			appointment({ id: 'morning' }),
			appointment({ id: 'evening', start: '2027-01-09T01:00:00Z' }),
		],
		busyTimes: [{ id: 'b', start: '2027-01-08T14:00:00-06:00', end: '2027-01-08T15:00:00-06:00' }],
	});
	expect(rows).toEqual(['2027-01-08', 'morning', '14:00 – 15:00', 'evening']);
});

test('an event of several days shows its part of each, and is no appointment', () => {
	const trip = { id: 'b', start: '2027-01-05T18:00:00-06:00', end: '2027-01-07T09:00:00-06:00' };
	expect(outline({ days: weekOf('2027-01-08'), busyTimes: [trip] })).toEqual([
		...['2027-01-05', '18:00 – 24:00'],
		...['2027-01-06', 'Todo el día'],
		...['2027-01-07', '0:00 – 9:00'],
		'empty',
	]);
});
