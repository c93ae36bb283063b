// Fixed words. Nothing here depends on what the patient wrote, so nothing here can be advice.
import { practiceMessage } from '#server/wording/appointment-messages';

const nameOf = ({ displayName }) => displayName ?? 'tu profesional';

const CALL_FOR_HELP =
	'Si tu vida o la de alguien más está en peligro, llama ahora al *911*.\n\nSi estás en crisis emocional o piensas en hacerte daño, llama a la Línea de la Vida: *800 911 2000* (gratuita, las 24 horas).';

/** It has a template, so that it goes even if WhatsApp says that the window is closed. */
export const emergency = (practice) => ({
	text: practice
		? `${CALL_FOR_HELP}\n\nYa le avisé a ${nameOf(practice)}, pero no esperes su respuesta para pedir ayuda.`
		: CALL_FOR_HELP,
	asTemplate: practiceMessage('emergency', practice ?? {}).asTemplate,
});

export const HANDOFF = {
	clinical: (practice) =>
		`Soy un asistente automático y no puedo orientarte sobre temas de salud, pero ya le avisé a ${nameOf(practice)}, quien te responderá personalmente por aquí. Si es una emergencia, llama al 911.`,
	requested: (practice) =>
		`Ya le avisé a ${nameOf(practice)}, quien te responderá por aquí en cuanto pueda. Mientras tanto dejo de contestar yo, pero le llegará todo lo que escribas.`,
	complaint: (practice) =>
		`Lamento lo ocurrido. Ya le pasé tu mensaje a ${nameOf(practice)}, quien te responderá por aquí.`,
	unclear: (practice) =>
		`Prefiero no adivinar, así que le pasé tu mensaje a ${nameOf(practice)}, quien te responderá por aquí. Si es una emergencia, llama al 911.`,
};

export const changeLeftToProfessional = (practice) =>
	`${nameOf(practice)} te responderá por aquí para cambiar tu cita.`;

export const NOT_RECEIVING =
	'El consultorio no está recibiendo citas por este medio; por favor contacta directamente';

export const TRY_LATER = 'Por ahora no puedo consultar la agenda. Por favor intenta más tarde.';
