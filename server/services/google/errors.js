/**
 * Any failure of a call to Google. `kind` is one of:
 * - revoked: the grant is dead or lacks the calendar, so only reconnecting helps
 * - rejected: this code, ID token or request will never be accepted
 * - gone: the event was deleted, and its id cannot be used again
 * - unavailable: nothing is known, and a later try may work
 *
 * `reason` is Google's short code. Its descriptions are left out, as they can quote the request.
 */
export class GoogleError extends Error {
	name = 'GoogleError';

	constructor(kind, reason, status = null) {
		super(['Google', kind, status, reason].filter(Boolean).join(': '));
		Object.assign(this, { kind, reason, status });
	}
}

export const reasonOf = (data) => {
	const reason = data?.error?.errors?.[0]?.reason ?? data?.error;
	return typeof reason === 'string' && /^\w{1,64}$/.test(reason) ? reason : 'unexpected answer';
};

/** The reason decides, not the status: a 403 is more often a rate limit than a lost permission. */
export function calendarError({ status, data }) {
	const reason = reasonOf(data);
	if (reason === 'insufficientPermissions') return new GoogleError('revoked', reason, status);
	return new GoogleError(status === 400 ? 'rejected' : 'unavailable', reason, status);
}
