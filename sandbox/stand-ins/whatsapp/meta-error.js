import { parsedOr, ServiceError } from '../service.js';

const TITLES = {
	100: 'Invalid parameter',
	190: 'Invalid OAuth access token',
	130429: 'Rate limit hit',
	131000: 'Something went wrong',
	131008: 'Required parameter is missing',
	131009: 'Parameter value is not valid',
	131026: 'Message undeliverable',
	131047: 'Re-engagement message',
	131056: 'Pair rate limit hit',
	132000: 'Number of parameters does not match the expected number of params',
	132001: 'Template name does not exist in the translation',
	132005: 'Translated text too long',
	132018: 'There is an issue with the parameters in your template',
};

// Everything else, throttling included, comes as a 400.
const STATUSES = { 0: 401, 190: 401, 10: 403, 131005: 403, 2: 503, 131000: 500, 131016: 503 };

export function errorFields(code, details) {
	const title = TITLES[code] ?? 'Request failed';
	return { code, title, message: `(#${code}) ${title}`, error_data: { details: details ?? title } };
}

export const metaError = (code, details, status = STATUSES[code] ?? 400) =>
	new ServiceError(status, {
		error: { ...errorFields(code, details), type: 'OAuthException', fbtrace_id: 'stand-in' },
	});

/** Parses with a zod schema, and refuses with the code that Meta would use. */
export const validated = (schema, value, code = 100) =>
	parsedOr((description) => metaError(code, description), schema, value);
