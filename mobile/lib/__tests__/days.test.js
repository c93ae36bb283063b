import { dayAndTime, midnightOf, weekOf } from '../days';

const timezone = 'America/Mexico_City';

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
