import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { dayOf, easterOf } from '../time/calendar.js';
import { covers, read } from './read.js';

const spans = (windows) => windows.map(({ from, to }) => `${from.slice(5)} ${to.slice(5)}`);

describe('a time wish, read on Monday 11 January', () => {
	const WISHES = {
		'de hoy en ocho': ['01-18T00:00 01-19T00:00'],
		'dentro de 3 días': ['01-14T00:00 01-15T00:00'],
		'el veintidós de abril del dos mil veintisiete': ['04-22T00:00 04-23T00:00'],
		'15/03 a las 17:30 hrs': ['03-15T17:30 03-15T18:00'],
		'mñn al cuarto para las cinco': ['01-12T16:45 01-12T17:15'],
		'mañana en la tarde a las 5': ['01-12T17:00 01-12T17:30'],
		'mañana temprano, a las 7': ['01-12T07:00 01-12T07:30'],
		'del 28 de enero al 3 de febrero': ['01-28T00:00 02-04T00:00'],
		'el viernes de 10 a 1': ['01-15T10:00 01-15T13:00'],
		'el jueves de la otra semana': ['01-21T00:00 01-22T00:00'],
		'el martes no puedo, mejor el jueves': ['01-14T00:00 01-15T00:00'],
		'el martes, no, perdón, el miércoles': ['01-13T00:00 01-14T00:00'],
		'salgo a las 6, ¿tiene el jueves?': ['01-14T18:00 01-15T00:00'],
		'la próxima semana menos el miércoles': ['01-18T00:00 01-20T00:00', '01-21T00:00 01-25T00:00'],
		'mañana en la tarde o el viernes en la mañana': [
			'01-12T12:00 01-12T21:00',
			'01-15T06:00 01-15T12:00',
		],
		'perdón, era el viernes': ['01-15T00:00 01-16T00:00'],
		'hay lugar el miércoles o no': ['01-13T00:00 01-14T00:00'],
		'el 31 de febrero': [],
	};
	for (const [text, expected] of Object.entries(WISHES)) {
		it(`"${text}"`, () => assert.deepEqual(spans(read(text).windows), expected));
	}

	it('never starts before now', () => {
		assert.deepEqual(spans(read('hoy en la mañana').windows), ['01-11T09:15 01-11T12:00']);
	});

	it('crosses the end of the year', () => {
		const { windows } = read('el 4 de enero', null, '2026-12-30T16:45');
		assert.deepEqual(windows, [{ from: '2027-01-04T00:00', to: '2027-01-05T00:00' }]);
	});

	it('tells the old time from the new', () => {
		const { about, windows } = read('mueve la del 12 al jueves');
		assert.deepEqual(spans(about), ['01-12T00:00 01-13T00:00']);
		assert.deepEqual(spans(windows), ['01-14T00:00 01-15T00:00']);
	});

	it('starts on the date after "a partir del"', () => {
		const { windows } = read('a partir del 12 de febrero');
		assert.ok(covers(windows, '2027-02-12T10:00') && !covers(windows, '2027-02-11T10:00'));
	});
});

describe('the shape of a wish', () => {
	const setIn = (text) => Object.keys(read(text).wish).filter((key) => read(text).wish[key]);

	it('says what was named', () => {
		assert.deepEqual(setIn('el martes'), ['namesDay']);
		assert.deepEqual(setIn('en la tarde'), ['namesHour']);
		assert.deepEqual(setIn('el martes a las 5'), ['namesDay', 'namesHour', 'exact']);
		assert.deepEqual(setIn('de las 4 a las 6'), ['namesHour']);
		assert.deepEqual(setIn('lo más tarde que tenga'), ['namesHour', 'latest']);
	});

	it('leaves to the dialogue what depends on the appointment', () => {
		assert.deepEqual(setIn('el jueves a la misma hora'), ['namesDay', 'sameHour']);
		assert.equal(read('el mismo día pero a las 5').wish.sameDay, true);
		assert.equal(read('una hora después').wish.shift, 'later');
		assert.equal(read('más temprano').wish.shift, 'earlier');
	});
});

it('finds Easter, for "semana santa"', () => {
	assert.deepEqual([2025, 2027, 2038, 2049].map(easterOf), [
		dayOf(2025, 4, 20),
		dayOf(2027, 3, 28),
		dayOf(2038, 4, 25),
		dayOf(2049, 4, 18),
	]);
});
