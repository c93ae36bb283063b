import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { buttons } from './options.js';

export const STOPPED =
	'Listo, no te enviaremos más recordatorios ni avisos. Si cambias de opinión, escribe ALTA.';
export const RESUMED = 'Listo, volverás a recibir recordatorios y avisos de tus citas.';
export const DATA_REQUEST_NOTED =
	'Recibí tu solicitud sobre tus datos personales; el consultorio te responderá por aquí en un máximo de 20 días hábiles.';

/** The law's short notice: who, where, which data, what for, how to limit it, and the full text. */
const shortNotice = ({ address, url }) =>
	`*Aviso de privacidad.* El consultorio, con domicilio en ${address}, usará tu nombre, teléfono, citas y mensajes (pueden revelar datos sensibles de salud) solo para agendar y enviarte recordatorios por WhatsApp. Escribe BAJA para no recibirlos o MIS DATOS para tus derechos ARCO. Aviso completo: ${url}`;

export function consentQuestion(practice, notice, { isRepeat }) {
	const text = isRepeat
		? `Para agendar necesito tu permiso para usar tus datos, como explica el aviso de privacidad: ${notice.url}`
		: shortNotice(notice);
	return {
		text: `${text}\n\n¿Aceptas?`,
		options: buttons(practice, { accept: 'Acepto', refuse: 'No acepto' }),
	};
}

export function contactNotice({ displayName, contactPhone, address, modes }) {
	const phone = contactPhone && parsePhoneNumberFromString(contactPhone).formatNational();
	// An online practice's address may be a home.
	const office = modes.includes('in_person') && address;
	const ways = [phone && `al ${phone}`, office && `en ${office}`].filter(Boolean).join(' o ');
	const contact = ['contacta directamente a', displayName, ways].filter(Boolean).join(' ');
	return {
		text: `Entendido. Sin tu consentimiento no puedo agendar por aquí; ${contact.replace(/\.$/, '')}.`,
	};
}
