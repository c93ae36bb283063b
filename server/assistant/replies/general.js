import { BOOK, buttons } from './options.js';

export const NOT_UNDERSTOOD = 'Perdón, no te entendí.';
export const PLEASE_TYPE =
	'Solo puedo leer texto, no audios ni adjuntos. Por favor escribe tu mensaje o toca una opción.';
export const STALE_BUTTON = 'Esa opción ya no está vigente.';
export const TO_BE_SURE = 'Para no equivocarme, responde sí o no.';
export const NO_HURRY = 'Claro, aquí te espero.';
export const NOTED = 'Lo tomo en cuenta para buscarte horario.';
export const LEFT_AS_IS = 'De acuerdo, lo dejamos así.';
export const HELLO = '¡Hola!';
export const WELCOME = 'Con gusto. Aquí estoy si necesitas algo más.';

const HUMAN = { human: 'Hablar con alguien' };

export const thanksFor = (name) => `Gracias, ${name}.`;

export const bookedUnder = (name) => `Las citas de este número quedan a nombre de ${name}.`;

export const farewell = (practice) => ({ text: WELCOME, options: buttons(practice, BOOK) });

export const menu = (practice, hasAppointments) => ({
	text: 'Soy el asistente automático y puedo agendar, cambiar o cancelar tu cita. ¿En qué te ayudo?',
	options: buttons(practice, {
		...BOOK,
		...(hasAppointments && { mine: 'Ver mis citas' }),
		...HUMAN,
	}),
});

export const nameQuestion = (practice) => ({
	text: '¿A nombre de quién agendo? Escribe el nombre y apellido.',
	options: buttons(practice, HUMAN),
});
