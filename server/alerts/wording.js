// A push passes through Expo, Apple and Google and shows on a locked screen: no names, no text.
const WORDING = {
	emergency: ['Posible emergencia', 'Un paciente podría estar en peligro. Abre su conversación.'],
	handoff: ['Un paciente te necesita', 'Abre la conversación para responderle.'],
	message: ['Nuevo mensaje', 'Un paciente te escribió y espera tu respuesta.'],
	booked: ['Nueva cita', 'Se agendó una cita en las próximas 48 horas.'],
	moved: ['Una cita cambió de horario', 'El cambio afecta tus próximas 48 horas.'],
	cancelled: ['Cita cancelada', 'Se canceló una cita de las próximas 48 horas.'],
	clash: ['Dos citas se enciman', 'Una cita que moviste en Google Calendar coincide con otra.'],
	event_unclear: [
		'Revisa una cita',
		'Su evento ahora dura todo el día en Google Calendar. La cita conserva su horario.',
	],
	delivery_failed: [
		'Un mensaje no se entregó',
		'Un paciente no recibió un mensaje o recordatorio.',
	],
	calendar_expired: [
		'Reconecta tu calendario',
		'El asistente no puede agendar hasta que lo reconectes en Ajustes.',
	],
};

export const isUrgent = ({ kind }) => kind === 'emergency';

export function pushFor(alert, deviceToken) {
	const { kind, conversationId, appointmentId } = alert;
	const [title, body] = WORDING[kind];
	return {
		to: deviceToken,
		title,
		body,
		data: {
			kind,
			...(conversationId && { conversationId }),
			...(appointmentId && { appointmentId }),
		},
		sound: 'default',
		// At the default priority, Android may hold a push until the phone wakes.
		priority: 'high',
		channelId: isUrgent(alert) ? 'urgent' : 'alerts',
		interruptionLevel: isUrgent(alert) ? 'time-sensitive' : 'active',
	};
}
