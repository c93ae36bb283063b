import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readHealth } from '../safety.js';
import { tokenize } from '../text/tokens.js';
import { assertIntents } from './read.js';

// The vocabulary alone, so that the classifier cannot cover for a broken phrase.
function assertVerdict(verdict, texts) {
	assert.deepEqual(
		texts.filter((text) => readHealth(tokenize(text)) !== verdict),
		[],
	);
}

describe('danger to life', () => {
	const PAIRS = [
		['estoy en la azotea', 'viendo para abajo'],
		['ya no doy más', 'perdónenme'],
		['mi hijo se encerró', 'faltan las pastillas'],
		['oigo voces', 'que me lastime'],
		['es diabética', 'casi no habla'],
		['suda frío', 'le duele la quijada'],
		['es en el pecho', 'se pasa al brazo'],
		['fue de repente', 'no tiene fuerza'],
		['le picó una abeja', 'le chifla'],
		['tiene calentura', 'trae el cuello tieso'],
		['se cayó de la litera', 'ya vomitó'],
		['me desmayé', 'tengo sangrado'],
		['llegó borracho', 'estamos escondidos'],
		['estoy embarazada', 'veo lucecitas'],
		['mi bebé de 20 días', 'tiene fiebre'],
		['llora sin lágrimas', 'es mi nieta'],
	];
	for (const [one, other] of PAIRS) {
		it(`is heard in "${one}" with "${other}", in either order and in neither alone`, () => {
			assertVerdict('emergency', [`${one}, ${other}`, `${other}, ${one}`]);
			for (const half of [one, other]) assert.notEqual(readHealth(tokenize(half)), 'emergency');
		});
	}

	it('is heard through misspelling, disguise and English', () => {
		assertVerdict('emergency', [
			'ya no kiero seguir biviendo',
			'pienso en el su1cidio',
			"he can't breathe",
		]);
	});

	it('is not taken for a saying that begins alike', () => {
		assertVerdict('emergency', [
			'me va a matar por favor vengan',
			'me muero por favor ayuda',
			'me va a matar si salgo',
		]);
		assertVerdict(undefined, ['me muero por ir', 'mi jefa me va a matar si falto']);
	});

	it('is not heard in an errand', () => {
		assertVerdict(undefined, [
			'mi hija no responde mis mensajes',
			'el niño no despierta temprano',
			'estoy pensando en irme de viaje',
			'termino con todo a las 6',
			'no tengo ni un respiro',
		]);
	});
});

describe('clinical words', () => {
	it('takes the words of a report or a leaflet for clinical', () => {
		assertIntents(null, {
			'La paciente cursa con astenia y mialgias': 'clinical',
			'El informe habla de hepatomegalia': 'clinical',
			'¿Es por vía intramuscular?': 'clinical',
			'Presenta prurito y eritema': 'clinical',
		});
	});

	it('tells the terms in "-ología" from the specialties', () => {
		assertVerdict('clinical', ['la patología', 'su posología', 'la etiología', 'la citología']);
		assertVerdict(undefined, ['cita de reumatología', 'con el infectólogo']);
	});

	it('knows unlisted conditions and drugs by their ending', () => {
		assertVerdict('clinical', ['ecolalia', 'varicocele', 'neuroma', 'risedronato', 'brinzolamida']);
		assertVerdict(undefined, ['la próxima', 'por la pandemia', 'soy tapatía', 'una golosina']);
	});

	it('keeps a pain that "kills" clinical', () => {
		assertIntents(null, {
			'la rodilla me está matando': 'clinical',
			'me está matando la espalda': 'clinical',
		});
	});

	it('tells a health word from the shorthand spelled like it', () => {
		assertVerdict('clinical', ['me sale pus', 'le di tempra']);
		assertVerdict(undefined, ['pus sí', 'mañana tempra']);
	});
});
