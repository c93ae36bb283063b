export const GREETING_LENGTH = 300;

/**
 * The first lines that a new patient reads. The practice is always named, because one WhatsApp
 * number serves many.
 */
export const openingLines = ({ displayName, greeting }) =>
	`Hola, soy el asistente automático de ${displayName}. ${
		greeting || 'Te ayudo a agendar, cambiar o cancelar tu cita a cualquier hora.'
	}`;
