import pino from 'pino';

// Drivers and parsers quote the values that they choke on, and those may be a patient's words.
const withoutValues = (message = '') =>
	message.replace(/["'`].*["'`]/gs, '"…"').replace(/\d{7,}/g, '…');

const describeError = (error) => ({
	type: error.name,
	code: error.code ?? error.kind,
	constraint: error.constraint,
	message: withoutValues(error.message),
	at: error.stack?.match(/^ {4}at .*$/gm)?.map((frame) => frame.trim()),
});

/** Logs hold ids and codes only: never message text, phones or tokens. */
export const createLog = (level, destination = process.stderr) =>
	pino(
		{
			level,
			serializers: {
				err: describeError,
				// The route's pattern, because a URL can hold a token or a patient's name.
				req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
			},
		},
		destination,
	);
