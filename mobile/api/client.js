import { create as createHttpClient } from 'axios';
import { SERVER_URL } from '@/lib/serverUrl';
import { startReachReport } from '@/stores/connection';
import { endSession, useSession } from '@/stores/session';

const TIMEOUT_MS = 15_000;

/** A failed call. `message` is Spanish and fit to show; `field` names the input at fault. */
class ApiError extends Error {
	constructor({ code, message, field, status }) {
		super(message);
		Object.assign(this, { code, field, status });
	}

	/** Whether the very same call could succeed if tried again. */
	get transient() {
		return !this.status || this.status >= 500;
	}
}

const TIMED_OUT = { code: 'timeout', message: 'El servidor tardó demasiado en responder.' };
const OFFLINE = { code: 'offline', message: 'No hay conexión. Revisa tu internet.' };
const UNEXPLAINED = { code: 'server_error', message: 'Algo falló en el servidor.' };

export const http = createHttpClient({
	baseURL: SERVER_URL,
	timeout: TIMEOUT_MS,
	transitional: { clarifyTimeoutError: true },
});

async function explain({ response, code }, token, reportReach) {
	if (code === 'ETIMEDOUT') return new ApiError(TIMED_OUT);
	reportReach(Boolean(response));
	if (!response) return new ApiError(OFFLINE);
	// A late answer to an earlier session's call must not end the present one.
	if (response.status === 401 && token && token === useSession.getState().token) {
		await endSession({ expired: true });
	}
	return new ApiError({ ...UNEXPLAINED, ...response.data?.error, status: response.status });
}

async function send(request) {
	const { token } = useSession.getState();
	const headers = token ? { Authorization: `Bearer ${token}` } : {};
	const reportReach = startReachReport();
	try {
		const { data } = await http.request({ ...request, headers });
		reportReach(true);
		return data;
	} catch (error) {
		throw await explain(error, token, reportReach);
	}
}

/** Each call resolves to the answer's body, or throws an ApiError. */
export const api = {
	get: (url, params) => send({ method: 'get', url, params }),
	post: (url, data = {}) => send({ method: 'post', url, data }),
	put: (url, data) => send({ method: 'put', url, data }),
	patch: (url, data) => send({ method: 'patch', url, data }),
	delete: (url) => send({ method: 'delete', url }),
};

/** Asks only so as to learn whether the server is there, which `send` records either way. */
export const probeServer = () => Promise.allSettled([api.get('/health')]);
