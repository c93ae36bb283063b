/** Splits at WhatsApp's *bold* marks: every second part is bold. */
export const boldParts = (text) => text.split(/\B\*([^\s*](?:[^*\n]*[^\s*])?)\*\B/);
