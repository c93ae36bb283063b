import { z } from 'zod';

// The consent record cites these by version: add an entry for new words, and never edit an old one.
export const MARKETING_WORDINGS = {
	'2027-01': (email) =>
		`Quiero recibir novedades y ofertas de Citas en ${email || 'mi correo'}. ` +
		'Es opcional y puedo darme de baja cuando quiera.',
};

export const MARKETING_WORDING_VERSION = '2027-01';

/** What a professional agrees to. Before an address is known it says "mi correo". */
export const marketingWording = MARKETING_WORDINGS[MARKETING_WORDING_VERSION];

export const marketingChoice = z.boolean('Indica true o false.');

/** The screens with a toggle. The server itself records 'signup' and 'link'. */
export const marketingPlace = z.enum(['paywall', 'settings'], 'Indica paywall o settings.');
