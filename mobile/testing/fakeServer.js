import { AxiosError } from 'axios';
import { http } from '@/api/client';

/** Throw one of these from an answer to make the call fail. */
export const refusal = (status, error) =>
	new AxiosError('refused', 'ERR_BAD_RESPONSE', {}, {}, { status, data: { error } });
export const noNetwork = () => new AxiosError('Network Error', 'ERR_NETWORK');
export const timeout = () => new AxiosError('timeout', 'ETIMEDOUT');

/** An answer that always fails with one of the above. */
export const failing = (error) => () => Promise.reject(error);

/**
 * Answers the app's calls from `answers`, keyed like 'GET /me'. An answer is a body, or a function of
 * `{body, params}`. Any other GET is an empty list. `sent(key)` lists the bodies that a call was given.
 */
export function fakeServer(answers) {
	const calls = [];
	http.defaults.adapter = async ({ method, url, data, params, headers }) => {
		const call = {
			key: `${method.toUpperCase()} ${url}`,
			body: data && JSON.parse(data),
			params,
			headers,
		};
		calls.push(call);
		const answer = answers[call.key] ?? (method === 'get' ? { items: [], next: null } : {});
		return { status: 200, data: typeof answer === 'function' ? await answer(call) : answer };
	};
	const sent = (key) => calls.filter((call) => call.key === key).map((call) => call.body);
	return { answers, calls, sent };
}
