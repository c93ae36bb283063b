import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parsePhrase } from '../text/phrase-syntax.js';
import { has } from '../text/phrases.js';
import { respell } from '../text/spelling.js';
import { tokenize } from '../text/tokens.js';
import { listNames, phrasesOf } from '../text/vocabulary.js';

describe('the vocabulary', () => {
	const phrases = listNames().flatMap(phrasesOf);

	it('holds only phrases that parse', () => {
		for (const phrase of phrases) assert.ok(parsePhrase(phrase).length > 0, phrase);
	});

	it('refers only to lists that exist', () => {
		const referred = new Set(phrases.join(' ').match(/(?<=@)\w+/g));
		assert.deepEqual(
			[...referred].filter((name) => !listNames().includes(name)),
			[],
		);
	});

	it('holds no stem too short to match', () => {
		assert.deepEqual(
			phrases.filter((phrase) => /(?<![a-zñ])[a-zñ]{1,2}\*/.test(phrase)),
			[],
		);
	});

	it('expects no word after the end of a clause, where none could match', () => {
		assert.deepEqual(
			phrases.filter((phrase) => /(?<!!)\$ [a-zñ@<_]/.test(phrase)),
			[],
		);
	});

	it('names the phrase when one is malformed', () => {
		assert.throws(() => parsePhrase('mi (cita|consulta'), /Unclosed "\(" in the phrase "mi \(cita/);
		assert.throws(() => parsePhrase('sesión'), /Cannot read "sesión"/);
	});

	it('matches no phrase across punctuation', () => {
		assert.ok(has('holding', tokenize('no la canceles')));
		assert.ok(!has('holding', tokenize('no, cancela')));
	});
});

describe('spelling', () => {
	it('follows sound, shorthand and slips of the thumb', () => {
		const typed = ['sita', 'juebes', 'kiero', 'xfa', 'manana', 'cacnelar', 'miercoels'];
		assert.deepEqual(typed.map(respell), [
			'cita',
			'jueves',
			'quiero',
			'por favor',
			'mañana',
			'cancelar',
			'miercoles',
		]);
	});

	it('leaves everyday words alone', () => {
		const words = ['alegria', 'encima', 'escuelas', 'vi', 'volando'];
		assert.deepEqual(words.map(respell), words);
	});
});
