import { parsePhoneNumberFromString } from 'libphonenumber-js';

// WhatsApp lets a person hide their number behind a user name.
const NO_PHONE = 'Sin teléfono';

export const maskedPhone = (phone) => (phone ? `•••• ${phone.slice(-4)}` : NO_PHONE);

export const fullPhone = (phone) =>
	phone ? (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone) : NO_PHONE;

/** No name is kept before consent, so until then a patient goes by the end of their phone. */
export const patientLabel = (name, phone) =>
	name ?? (phone ? `Paciente ${maskedPhone(phone)}` : 'Paciente sin nombre');
