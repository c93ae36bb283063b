import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { MODE_LABELS, modeSchema } from './appointment.js';
import { GREETING_LENGTH } from './greeting.js';
import { marketingChoice, marketingPlace } from './marketing.js';
import { blankAsNull, lineOfText, paragraph } from './text.js';

const PROFILE_LIMITS = { displayName: 80, address: 200, videoLink: 300 };

export const SPECIALTY_LABELS = {
	psychology: 'Psicología',
	nutrition: 'Nutrición',
	dentistry: 'Odontología',
	physiotherapy: 'Fisioterapia',
	general_medicine: 'Medicina general',
	psychiatry: 'Psiquiatría',
	pediatrics: 'Pediatría',
	gynecology: 'Ginecología',
	dermatology: 'Dermatología',
	speech_therapy: 'Terapia de lenguaje',
	optometry: 'Optometría',
	podiatry: 'Podología',
	other: 'Otra especialidad',
};

export const MEXICO_ZONES = [
	['Mexico_City', 'Ciudad de México', 'Guadalajara', 'Puebla'],
	['Monterrey', 'Monterrey', 'Saltillo', 'Durango'],
	['Merida', 'Mérida', 'Campeche'],
	['Cancun', 'Cancún', 'Chetumal'],
	['Chihuahua', 'Chihuahua'],
	['Ciudad_Juarez', 'Ciudad Juárez'],
	['Ojinaga', 'Ojinaga'],
	['Matamoros', 'Matamoros', 'Reynosa', 'Nuevo Laredo'],
	['Hermosillo', 'Hermosillo', 'Ciudad Obregón'],
	['Mazatlan', 'Mazatlán', 'Culiacán', 'La Paz', 'Tepic'],
	['Bahia_Banderas', 'Bahía de Banderas'],
	['Tijuana', 'Tijuana', 'Mexicali', 'Ensenada'],
].map(([name, ...cities]) => ({
	id: `America/${name}`,
	label: cities.join(', '),
	city: cities[0],
}));

function canonicalZone(typed) {
	const name = typed.replace(/ /g, '_');
	// Looked up first, because an old phone's own zone data may lack Ciudad Juárez.
	const mexican = MEXICO_ZONES.find(({ id }) => id.toLowerCase() === name.toLowerCase());
	if (mexican) return mexican.id;
	// Newer engines also take a bare offset, which would miss every clock change.
	if (!/^[a-z]/i.test(name)) return null;
	try {
		return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
	} catch {
		return null;
	}
}

// Mexico dropped these prefixes in 2019, but people and their address books still write them.
const OLD_PREFIX = /^(?:(?:\+|00)?521|04[45]|01)(?=\d{10}$)/;

function internationalPhone(typed) {
	const compact = typed.replace(/^\D*?(?=[+\d])|[\s\p{Cf}\p{Pd}().]/gu, '');
	const phone = parsePhoneNumberFromString(compact.replace(OLD_PREFIX, ''), 'MX');
	return phone?.isValid() ? phone.number : null;
}

function httpsLink(typed) {
	const link = /^[a-z][a-z+.-]*:/i.test(typed) ? typed : `https://${typed}`;
	const shape = /^https:\/\/([a-z\d-]+\.)+[a-z]{2,}(:\d+)?([/?#]\S*)?$/i;
	return shape.test(link) ? link.replace(/^https/i, 'https') : null;
}

/** Text that `read` turns into its stored form, or refuses with null. */
const readAs = (read, max, message) =>
	lineOfText(max, message)
		.refine((typed) => read(typed) !== null, { error: message, abort: true })
		.overwrite((typed) => read(typed) ?? typed);

const NAME_MISSING = 'Escribe tu nombre como lo verán tus pacientes.';
const MODES_MISSING = 'Elige al menos una modalidad.';
export const ADDRESS_MISSING =
	'Escribe la dirección de tu consultorio para las citas presenciales.';

const profileFields = {
	displayName: lineOfText(PROFILE_LIMITS.displayName, NAME_MISSING).regex(
		/[\p{L}\p{N}]/u,
		NAME_MISSING,
	),
	specialty: z.enum(Object.keys(SPECIALTY_LABELS), 'Elige tu especialidad de la lista.'),
	modes: z
		.array(modeSchema, MODES_MISSING)
		.min(1, MODES_MISSING)
		.overwrite((modes) => Object.keys(MODE_LABELS).filter((mode) => modes.includes(mode))),
	address: blankAsNull(lineOfText(PROFILE_LIMITS.address)).optional(),
	timezone: readAs(canonicalZone, 60, 'Elige una zona horaria, como America/Mexico_City.'),
	contactPhone: blankAsNull(
		readAs(internationalPhone, 40, 'Escribe los 10 dígitos del teléfono, con lada.'),
	).optional(),
	videoLink: blankAsNull(
		readAs(httpsLink, PROFILE_LIMITS.videoLink, 'Escribe un enlace que empiece con https://.'),
	).optional(),
};

export const profileSchema = z
	.object(profileFields)
	.refine(({ modes, address }) => address || !modes.includes('in_person'), {
		path: ['address'],
		error: ADDRESS_MISSING,
		// Shown with the other fields' errors, not only once those are mended.
		when: ({ value }) => Array.isArray(value?.modes),
	});

export const meChangesSchema = z
	.object({
		...profileFields,
		greeting: blankAsNull(paragraph(GREETING_LENGTH)),
		notificationsEnabled: z.boolean('Indica true o false.'),
		marketingOptIn: marketingChoice,
		marketingPlace,
	})
	.partial();
