import { reach } from './phrases.js';

/** The words that stand inside a question. */
export const askedIn = (tokens) => tokens.filter(({ clause }) => clause.asks);

/** People leave out commas, so "porque" or "pero" opens a thought as punctuation does. */
export const opensThought = (tokens, at) =>
	tokens[at].opensClause || reach('newThought', tokens, at) > at;
