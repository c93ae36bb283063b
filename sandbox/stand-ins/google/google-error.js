import { ServiceError } from '../service.js';

const REASONS = {
	400: 'invalid',
	401: 'authError',
	403: 'rateLimitExceeded',
	404: 'notFound',
	409: 'duplicate',
	410: 'deleted',
	429: 'rateLimitExceeded',
};

export const apiError = (status, message, reason = REASONS[status] ?? 'backendError') =>
	new ServiceError(status, {
		error: { code: status, message, errors: [{ domain: 'global', reason, message }] },
	});

export const oauthError = (error, description, status = 400) =>
	new ServiceError(status, { error, error_description: description });
