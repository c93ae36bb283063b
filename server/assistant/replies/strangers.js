// For a message whose practice is not known.
import { tapId } from '#server/wording/taps';

const OPEN_THE_LINK =
	'abre el link que te compartió tu profesional de salud, o escribe aquí su código de 8 caracteres.';

export const NO_CODE = `Hola, soy un asistente automático de citas. Para empezar, ${OPEN_THE_LINK}`;
export const UNKNOWN_CODE = `No encontré ningún consultorio con ese código. Por favor ${OPEN_THE_LINK}`;
export const NOTHING_HELD =
	'No tienes citas ni conversaciones con ningún consultorio aquí, y no te escribiremos.';
export const IF_URGENT = 'Si es una emergencia, llama al 911.';

export const whichPracticeQuestion = (threads) => ({
	text: [
		'¿Para qué consultorio es tu mensaje?',
		...threads.map(({ displayName }, index) => `${index + 1}. ${displayName ?? 'Consultorio'}`),
	].join('\n'),
	options: threads.map((thread) => ({
		id: tapId(thread, 'practice'),
		title: thread.displayName ?? 'Consultorio',
	})),
	listLabel: 'Elegir consultorio',
});
