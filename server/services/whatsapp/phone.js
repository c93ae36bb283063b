/**
 * The E.164 form by which people are matched. WhatsApp may write a Mexican mobile with the old
 * prefix 521, and that is the same person as 52.
 */
export const phoneKey = (waId) => `+${waId.replace(/\D/g, '').replace(/^521(?=\d{10}$)/, '52')}`;

/** A business-scoped user id, which is all that we get of someone who writes under a username. */
export const isUserId = (text) => /^[A-Z]{2}\.(ENT\.)?[A-Za-z\d]{1,128}$/.test(text);
