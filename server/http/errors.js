import { GoogleError } from '#server/services/google/errors';
import { NOT_FOUND, Refusal } from './refusal.js';

const BY_STATUS = {
	400: ['invalid_input', 'La solicitud no es válida: revisa que el cuerpo sea JSON bien formado.'],
	404: NOT_FOUND,
	413: ['too_large', 'La solicitud es demasiado grande.'],
	429: ['too_many_requests', 'Demasiados intentos. Espera un momento y vuelve a intentar.'],
	500: ['internal', 'Algo falló de nuestro lado. Intenta de nuevo.'],
};

export const refusalFor = (status) => new Refusal(status, ...BY_STATUS[status]);

function asRefusal(error) {
	if (error instanceof Refusal) return error;
	if (error instanceof GoogleError) {
		const message =
			error.kind === 'revoked'
				? 'Tu calendario está desconectado. Reconéctalo en Ajustes.'
				: 'No pudimos consultar tu calendario. Intenta de nuevo en un momento.';
		return new Refusal(503, 'calendar_unavailable', message);
	}
	if (error.validation) {
		// An id that cannot exist is one that is not found.
		if (error.validationContext === 'params') return refusalFor(404);
		const [{ message, instancePath }] = error.validation;
		return new Refusal(400, 'invalid_input', message, instancePath.split('/')[1] || undefined);
	}
	if (error.statusCode >= 400 && error.statusCode < 500) {
		return refusalFor(error.statusCode in BY_STATUS ? error.statusCode : 400);
	}
	return null;
}

export function answerError(error, request, reply) {
	const refusal = asRefusal(error);
	if (!refusal) request.log.error({ err: error, req: request }, 'request failed');
	const { status, code, message, field } = refusal ?? refusalFor(500);
	return reply.code(status).send({ error: { code, message, field } });
}
