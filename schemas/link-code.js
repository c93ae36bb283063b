export const LINK_CODE_LENGTH = 8;

/** No 0, O, 1 or I, which people misread. */
export const LINK_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const SHAPE = new RegExp(`^[${LINK_CODE_ALPHABET}]{${LINK_CODE_LENGTH}}$`);

/** Two digits keep a code from ever being a Spanish word. */
export const isLinkCode = (text) => SHAPE.test(text) && /\d.*\d/.test(text);

export const linkText = (linkCode) => `Hola, quiero agendar una cita. Código: ${linkCode}`;
