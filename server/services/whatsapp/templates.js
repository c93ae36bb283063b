import { oneLine } from '#schemas/text';
import { fit } from './fit.js';

const HOUR_SECONDS = 3600;
const VARIABLE = /\{\{(\w+)\}\}/g;

// The lengths keep the longest filled body within Meta's 1,024; an empty value is refused.
const PARAMETERS = {
	practice: { length: 140, whenEmpty: 'tu consultorio', example: 'Psic. Ana Torres' },
	when: { length: 80, whenEmpty: 'día acordado', example: 'lunes 11 de enero a las 11:10 a.m.' },
	place: { length: 600, whenEmpty: 'Por confirmar', example: 'Presencial, en Av. Reforma 10' },
};

function utilityTemplate({ name, body, buttons, ttlHours }) {
	const parameters = [...body.matchAll(VARIABLE)].map(([, parameter]) => parameter);
	return {
		name,
		language: 'es_MX',
		category: 'UTILITY',
		body,
		parameters,
		example: parameters.map((parameter) => PARAMETERS[parameter].example),
		buttons,
		ttl: ttlHours * HOUR_SECONDS,
	};
}

// Meta reviews the wording, so a change to an approved template needs a new name.
// `when` ends in "a.m." or "p.m.", whose full stop also ends the sentence.
export const TEMPLATES = {
	reminder: utilityTemplate({
		name: 'cita_recordatorio',
		body: 'Te recordamos tu cita con {{practice}} el {{when}}\nModalidad: {{place}}\n\n¿Nos confirmas tu asistencia? Toca un botón, o responde CONFIRMO o CANCELAR.',
		buttons: ['Confirmar', 'Cambiar', 'Cancelar'],
		ttlHours: 2,
	}),
	reminderConfirmed: utilityTemplate({
		name: 'cita_recordatorio_confirmada',
		body: 'Te recordamos tu cita con {{practice}} el {{when}}\nModalidad: {{place}}\n\nYa está confirmada, no necesitas responder. Te esperamos.',
		buttons: ['Cambiar', 'Cancelar'],
		ttlHours: 2,
	}),
	booked: utilityTemplate({
		name: 'cita_agendada',
		body: 'Tu cita con {{practice}} quedó agendada para el {{when}}\nModalidad: {{place}}\n\nSi no puedes asistir, cámbiala o cancélala aquí.',
		buttons: ['Cambiar', 'Cancelar'],
		ttlHours: 12,
	}),
	moved: utilityTemplate({
		name: 'cita_cambiada',
		body: 'Tu cita con {{practice}} cambió de horario. Ahora es el {{when}}\nModalidad: {{place}}\n\nSi no puedes asistir, cámbiala o cancélala aquí.',
		buttons: ['Cambiar', 'Cancelar'],
		ttlHours: 12,
	}),
	cancelled: utilityTemplate({
		name: 'cita_cancelada',
		body: 'Tu cita con {{practice}} del {{when}} fue cancelada. Si necesitas otro horario, puedes pedirlo aquí.',
		buttons: ['Agendar cita'],
		ttlHours: 12,
	}),
	messageWaiting: utilityTemplate({
		name: 'mensaje_pendiente',
		body: 'Tienes un mensaje de {{practice}} sobre tu conversación con el consultorio. Toca el botón o responde aquí para leerlo.',
		buttons: ['Ver mensaje'],
		ttlHours: 12,
	}),
	emergency: utilityTemplate({
		name: 'lineas_de_emergencia',
		body: 'Recibimos tu mensaje para {{practice}}. Si tu vida o la de alguien más está en peligro, llama ahora al 911. Si estás en crisis emocional o piensas en hacerte daño, llama a la Línea de la Vida: 800 911 2000 (gratuita, las 24 horas).',
		buttons: ['Hablar con alguien'],
		ttlHours: 12,
	}),
};

function cleanValue(parameter, values) {
	const { length, whenEmpty } = PARAMETERS[parameter];
	return fit(oneLine(values[parameter] ?? ''), length) || whenEmpty;
}

/** The values in the order of the template's variables, as Meta accepts them. */
export const templateValues = (key, values) =>
	TEMPLATES[key].parameters.map((parameter) => cleanValue(parameter, values));

/** The filled body, as the patient reads it. */
export const templateText = (key, values) =>
	TEMPLATES[key].body.replace(VARIABLE, (_, parameter) => cleanValue(parameter, values));

/** A template as it is submitted for Meta's review, with numbered variables. */
export const templateDefinition = ({ name, language, category, ttl, ...template }) => ({
	name,
	language,
	category,
	message_send_ttl_seconds: ttl,
	components: [
		{
			type: 'BODY',
			text: template.body.replace(
				VARIABLE,
				(_, parameter) => `{{${template.parameters.indexOf(parameter) + 1}}}`,
			),
			example: { body_text: [template.example] },
		},
		{ type: 'BUTTONS', buttons: template.buttons.map((text) => ({ type: 'QUICK_REPLY', text })) },
	],
});
