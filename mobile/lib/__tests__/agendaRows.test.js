import { appointment } from '@/testing/records';
import { agendaRows } from '../agendaRows';
import { weekOf } from '../days';

const timezone = 'America/Mexico_City';
const outline = (options) =>
	agendaRows({ appointments: [], busyTimes: [], timezone, ...options }).map(
		(row) => row.hours ?? row.id,
	);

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
