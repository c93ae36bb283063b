import { Agent, request } from 'undici';

const keepAlive = new Agent({ connectTimeout: 5000, keepAliveTimeout: 30_000 });

const NEVER_CONNECTED =
	/^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|E(NET|HOST)UNREACH|UND_ERR_CONNECT_TIMEOUT)$|CERT/;

/** The service gave no answer. The original error is dropped, as it may quote the request. */
class NoAnswer extends Error {
	name = 'NoAnswer';

	constructor(reason) {
		super(`No answer (${reason})`);
		this.mayHaveArrived = !NEVER_CONNECTED.test(reason);
	}
}

function jsonOrNull(text) {
	try {
		return JSON.parse(text);
	} catch {
		return null;
	}
}

function encode({ json, form }) {
	if (json) return { type: 'application/json', body: JSON.stringify(json) };
	if (form)
		return { type: 'application/x-www-form-urlencoded', body: `${new URLSearchParams(form)}` };
	return {};
}

/**
 * Resolves `{ status, data }` for any status, with null data when the answer is not JSON. Without
 * an answer it throws an error whose `mayHaveArrived` says whether the service may have acted.
 */
export async function callService(url, { method = 'GET', bearer, timeoutMs, ...payload }) {
	const { type, body } = encode(payload);
	const signal = AbortSignal.timeout(timeoutMs);
	try {
		const response = await request(url, {
			method,
			body,
			headers: { 'content-type': type, authorization: bearer && `Bearer ${bearer}` },
			signal,
			dispatcher: keepAlive,
		});
		return { status: response.statusCode, data: jsonOrNull(await response.body.text()) };
	} catch (error) {
		throw new NoAnswer(signal.aborted ? 'timeout' : String(error.code ?? error.name));
	}
}
