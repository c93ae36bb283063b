import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { CLASSES } from '../classifier/features.js';
import { vocabularyForms } from '../text/vocabulary.js';
import { understand } from '../understand.js';
import { NOW, OFFERED } from './read.js';

const INTENTS = [
	...CLASSES.filter((name) => name !== 'answer'),
	'choose',
	'more_options',
	'yes',
	'no',
	'name',
];
const WALL_CLOCK = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;
const TIME_WORDS =
	`el la las los a al de del en y o no ni hasta antes después entre desde hoy mañana tarde noche
	lunes viernes semana mes días enero febrero próxima otra misma mismo hora día más primera última ocho
	quince media cuarto para pm cambiar cita puedo salgo mejor que sigue ese , ? . - : constructor`.split(
		/\s+/,
	);

const figure = fc.oneof(
	fc.nat(32).map(String),
	fc.nat().map(String),
	fc
		.tuple(fc.nat(99), fc.constantFrom(':', '/', '-', '.'), fc.nat(99))
		.map((parts) => parts.join('')),
	fc.tuple(fc.nat(9999), fc.nat(99), fc.nat(9999)).map((parts) => parts.join('/')),
);
const sentenceOf = (words) =>
	fc
		.array(fc.oneof({ arbitrary: fc.constantFrom(...words), weight: 5 }, figure), {
			maxLength: 30,
			size: 'max',
		})
		.map((parts) => parts.join(' '));

const message = fc.record({
	text: fc.oneof(
		fc.string({ unit: 'binary', maxLength: 200 }),
		fc.string({ unit: 'grapheme', maxLength: 200 }),
		sentenceOf([...vocabularyForms()]),
		{ arbitrary: sentenceOf(TIME_WORDS), weight: 4 },
	),
	now: fc.constantFrom(NOW, '2027-12-31T23:59', '2028-02-29T00:00'),
	expecting: fc.constantFrom(null, 'consent', 'name', 'slot', 'yes_no'),
	offered: fc.subarray(OFFERED),
});

function assertWellFormed(input) {
	const { intent, choice, name, windows = [], about = [] } = understand(input);
	assert.ok(INTENTS.includes(intent));
	assert.equal(intent === 'choose', choice >= 1 && choice <= input.offered.length);
	assert.ok(name === undefined || input.text.includes(name));
	for (const { from, to } of [...windows, ...about]) {
		assert.match(from, WALL_CLOCK);
		assert.match(to, WALL_CLOCK);
		assert.ok(from < to);
	}
	windows.forEach(({ from }, index) => assert.ok(from >= (windows[index - 1]?.to ?? input.now)));
}

it('gives a well-formed reading of any text', () => {
	fc.assert(fc.property(message, assertWellFormed), { seed: 20270111, numRuns: 4000 });
});

it('reads the longest message, whatever it repeats', () => {
	for (const piece of [
		'a',
		'9',
		'no ',
		'el lunes a las 5 o ',
		'soy Ana ',
		'hola ',
		'zxqvbnrt ',
		'¿',
		'😀a',
	]) {
		for (const expecting of [null, 'name', 'slot']) {
			assertWellFormed({
				text: piece.repeat(4096).slice(0, 4096),
				now: NOW,
				expecting,
				offered: OFFERED,
			});
		}
	}
});
