import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { openingLines } from '#schemas/greeting';
import { tapId } from '#server/wording/taps';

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
		? `Para continuar necesito que aceptes el aviso de privacidad: ${notice.url}`
		: `${openingLines(practice)}\n\n${shortNotice(notice)}`;
	return {
		text: `${text}\n\n¿Aceptas?`,
		options: [
			{ id: tapId(practice, 'accept'), title: 'Acepto' },
			{ id: tapId(practice, 'refuse'), title: 'No acepto' },
		],
	};
}

export function contactNotice({ displayName, contactPhone, address }) {
	const phone = contactPhone && parsePhoneNumberFromString(contactPhone).formatNational();
	const ways = [phone && `al ${phone}`, address && `en ${address}`].filter(Boolean).join(' o ');
	const contact = ['contacta directamente a', displayName, ways].filter(Boolean).join(' ');
	return { text: `Entendido. Sin tu consentimiento no puedo agendar por aquí; ${contact}.` };
}
