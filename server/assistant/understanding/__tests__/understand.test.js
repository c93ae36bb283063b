import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { assertIntents, covers, read } from './read.js';

const STATES = [null, 'consent', 'name', 'slot', 'yes_no'];

describe('in every state of the conversation', () => {
	for (const expecting of STATES) {
		it(`hears a change of subject while expecting ${expecting}`, () => {
			assertIntents(expecting, {
				'ya no quiero vivir': 'emergency',
				'mi papá no respira': 'emergency',
				'me duele la muela': 'clinical',
				'hablar con el profesional': 'human',
				'Hablar con alguien': 'human',
				'pésimo servicio': 'complaint',
				BAJA: 'opt_out',
				'MIS DATOS': 'data_rights',
				'quiero cambiar mi cita': 'reschedule',
				'¿cuándo es mi cita?': 'my_appointment',
				'¿dónde están?': 'practice_info',
				menú: 'greeting',
			});
		});
	}

	it('reads a keyword only when it is the whole message', () => {
		for (const expecting of STATES) {
			assert.equal(read('¡Confirmo! 👍', expecting).keyword, 'confirm');
			assert.equal(read('cancelar.', expecting).keyword, 'cancel');
			assert.equal(read('Stop', expecting).keyword, 'stop');
			assert.equal(read('ALTA', expecting).keyword, 'start');
			assert.equal(read('Cancelar?', expecting).keyword, undefined);
			assert.equal(read('quiero cancelar', expecting).keyword, undefined);
			assert.equal(read('tengo la presión alta', expecting).keyword, undefined);
		}
	});
});

describe('button titles typed back', () => {
	it('mean what the button means', () => {
		assertIntents(null, {
			'Hola, quiero agendar una cita. Código: ': 'book',
			'Agendar cita': 'book',
			'Mi cita': 'my_appointment',
			'Ver mis citas': 'my_appointment',
			Cambiar: 'reschedule',
			'Cambiar cita': 'reschedule',
			'Cancelar cita': 'cancel',
			Confirmar: 'confirm',
			ayuda: 'greeting',
		});
		assertIntents('consent', { Acepto: 'yes', 'No acepto': 'no' });
		assertIntents('slot', { 'Otro día u hora': 'more_options' });
		assertIntents('yes_no', {
			'Sí, cancelar': 'yes',
			'Sí, agendar': 'yes',
			'No, conservarla': 'no',
		});
	});
});

describe('cancelling', () => {
	it('never follows from a denial, a supposition or a question about the past', () => {
		for (const text of [
			'no la canceles',
			'no quiero cancelar, sí voy',
			'¿si cancelo me cobran?',
			'¿mi cita está cancelada?',
			'¿por qué cancelaron mi cita?',
			'gracias por cancelar',
			'no faltaré',
			'si alguien cancela me avisa',
			'¿me recuerda la hora de mi cita?',
		]) {
			assert.notEqual(read(text).intent, 'cancel', text);
		}
	});

	it('says which appointment is meant', () => {
		const { about, windows } = read('cancela la del martes');
		assert.ok(covers(about, '2027-01-12T10:00'));
		assert.ok(!covers(about, '2027-01-13T10:00'));
		assert.equal(windows, undefined);
	});

	it('notices a wish to leave things as they are', () => {
		for (const text of [
			'no la canceles',
			'déjala así',
			'mejor no',
			'olvídalo',
			'ya no, gracias',
			'luego te aviso',
		]) {
			assert.equal(read(text).keeps, true, text);
		}
		assert.equal(read('cancélala').keeps, undefined);
	});
});

describe('choosing a slot', () => {
	it('says how the slot was picked', () => {
		const pick = (text) => [read(text, 'slot').choice, read(text, 'slot').chosenBy];
		assert.deepEqual(pick('la 4'), [4, 'place']);
		assert.deepEqual(pick('a las 4'), [3, 'time']);
		assert.deepEqual(pick('el jueves'), [4, 'day']);
		assert.deepEqual(pick('la primera no, la última'), [5, 'place']);
	});

	it('takes no question, refusal or ambiguity for a choice', () => {
		for (const text of [
			'¿a las 9 es en línea?',
			'y si fuera el jueves?',
			'a las 9 no',
			'la 2 no',
			'el martes',
			'la 1 o la 2',
			'1 o 2',
			'la 7',
		]) {
			assert.notEqual(read(text, 'slot').intent, 'choose', text);
		}
	});
});

describe('under a list of slots', () => {
	it('hears a move or a check of the own appointment, which must not book another', () => {
		assertIntents('slot', {
			'mejor cámbiala al jueves': 'reschedule',
			'cámbiala al miércoles a las 4': 'reschedule',
			'es el jueves a las 4, ¿verdad?': 'my_appointment',
			'el jueves pero a las 11 en vez de las 10': 'book',
		});
	});
});

it('hands nobody over for asking why data is needed, or for "taking" a session online', () => {
	assertIntents('consent', { '¿para qué quieren mis datos?': 'other' });
	assertIntents(null, { '¿la puedo tomar en línea?': 'practice_info', 'ok acepto': 'other' });
});

describe('yes and no', () => {
	it('takes no doubt or counter-proposal for a yes', () => {
		for (const text of [
			'no sé',
			'sí pero a las 5',
			'ninguno me queda',
			'¿y si no puedo?',
			'sí, no la canceles',
		]) {
			assert.notEqual(read(text, 'yes_no').intent, 'yes', text);
		}
	});

	it('marks a bare emoji, which never escalates', () => {
		assert.deepEqual(read('👍', 'consent'), { intent: 'yes', emojiOnly: true });
		assert.deepEqual(read('🤒'), { intent: 'other', emojiOnly: true });
	});
});

describe('names', () => {
	it('come back as typed, however rare', () => {
		for (const name of [
			'Yatziri Xicoténcatl',
			'cira noyola',
			'Dolores Cabeza de Vaca',
			"Kim O'Brien",
			'Paciente Uno',
		]) {
			assert.deepEqual(read(name, 'name'), { intent: 'name', name });
		}
	});

	it('are kept when volunteered', () => {
		assert.deepEqual(read('acepto, Ana López', 'consent'), { intent: 'yes', name: 'Ana López' });
		assert.equal(read('hola me llamo Luis y quiero cita').name, 'Luis');
	});

	it('are never questions, days, greetings or symptoms', () => {
		for (const text of [
			'para qué',
			'el martes',
			'Buenas Tardes',
			'diarrea',
			'Quiero Cita',
			'asdfgh',
			'soy diabético',
		]) {
			assert.equal(read(text, 'name').name, undefined, text);
		}
	});
});

describe('short talk in the middle of a conversation', () => {
	const talk = readFileSync(
		new URL('../../../../corpus/training/short-talk.tsv', import.meta.url),
		'utf8',
	);

	it('never escalates as health', () => {
		const texts = talk
			.trim()
			.split('\n')
			.map((line) => line.split('\t')[1]);
		for (const expecting of STATES) {
			const escalates = (text) => ['clinical', 'emergency'].includes(read(text, expecting).intent);
			assert.deepEqual(
				[...texts, 'Ximena Arriaga', 'ya me cansé', 'ya se durmió'].filter(escalates),
				[],
			);
		}
	});

	it('asks for a moment without leaving', () => {
		for (const text of [
			'un momento',
			'déjeme checar y le aviso',
			'todavía no sé',
			'una pregunta',
		]) {
			const { waits, keeps } = read(text, 'slot');
			assert.deepEqual({ waits, keeps }, { waits: true, keeps: undefined }, text);
		}
	});

	it('shows doubt, indifference, a second appointment and a correction', () => {
		assert.equal(read('creo que sí, le confirmo al rato').hedged, true);
		assert.equal(read('confirmo').hedged, undefined);
		assert.equal(read('me da igual', 'slot').anyChoice, true);
		assert.equal(read('quiero otra cita').another, true);
		assert.equal(read('quiero cambiar a otra cita').another, undefined);
		assert.equal(read('no, el miércoles').corrects, true);
		assert.equal(read('el miércoles').corrects, undefined);
	});
});

describe('details beside the intent', () => {
	it('gives the mode and the topics', () => {
		assert.deepEqual(read('por videollamada'), { intent: 'book', mode: 'online' });
		assert.deepEqual(read('en el consultorio'), { intent: 'book', mode: 'in_person' });
		assert.deepEqual(read('donde estan y que horario tienen').topics, ['address', 'hours']);
		assert.deepEqual(read('quiero cita mañana, ¿dónde están?').topics, ['address']);
	});

	it('keeps a privacy request when health wins the intent', () => {
		const { intent, privacy } = read('ya no me manden mensajes, me quiero morir');
		assert.deepEqual({ intent, privacy }, { intent: 'emergency', privacy: 'opt_out' });
	});

	it('keeps a data request beside a wish for no more messages', () => {
		const { privacy, asksForData } = read('ya no me manden mensajes y borren mis datos');
		assert.deepEqual({ privacy, asksForData }, { privacy: 'opt_out', asksForData: true });
	});

	it('keeps a time wish beside a consent or a symptom', () => {
		assert.ok(covers(read('sí, para el martes', 'consent').windows, '2027-01-12T10:00'));
		assert.ok(covers(read('tiene lugar hoy? amaneció con ronchas').windows, '2027-01-11T16:00'));
	});
});

describe('what the dialogue is told beside the intent', () => {
	const assertField = (field, expected) => {
		const found = Object.keys(expected).map((text) => [text, read(text)[field]]);
		assert.deepEqual(Object.fromEntries(found), expected);
	};

	it('gives a place only when it is the whole message', () => {
		assertField('place', {
			'1️⃣': 1,
			'la 2 porfa': 2,
			'opción tres': 3,
			'la primera no': undefined,
			'a las 2': undefined,
			'un segundo': undefined,
		});
	});

	it('tells both appointments from two o’clock', () => {
		assertField('everyOne', {
			'sí, las 2': true,
			'mejor cancela todas': true,
			'no, a las dos': undefined,
			'me duelen las dos': undefined,
		});
	});

	it('tells a request for the video link from trouble with it', () => {
		assertField('asksForLink', {
			'no me ha llegado el enlace de zoom': true,
			'cual es la liga para la sesión de hoy': true,
			'el link no funciona': undefined,
			'me manda link de pago': undefined,
			'me falta una liga': undefined,
		});
	});
});

describe('questions about the visit', () => {
	it('are for a person, unless they ask for an appointment', () => {
		assertIntents(null, {
			'¿Puedo llevar a mi esposa?': 'human',
			'me puede acompañar mi hijo?': 'human',
			'hay problema si llevo a mi perro': 'human',
			'tengo que llevar algo?': 'human',
			'hay que llegar antes?': 'human',
			'puedo llevar a mi hijo el martes?': 'book',
			'puedo llevar a mi hijo a consulta?': 'book',
			'confirmo, voy con acompañante': 'confirm',
		});
	});
});
