/** A request that we turn down. `message` is Spanish and fit to show; `field` names a body field. */
export class Refusal extends Error {
	constructor(status, code, message, field) {
		super(message);
		Object.assign(this, { status, code, field });
	}
}

export const NOT_FOUND = ['not_found', 'No encontramos lo que buscas.'];

/** Another professional's record gets the same answer as one that does not exist. */
export function found(record) {
	if (!record) throw new Refusal(404, ...NOT_FOUND);
	return record;
}
