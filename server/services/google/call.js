import { callService } from '../http.js';
import { GoogleError } from './errors.js';

/** Like `callService`, but no answer is a `GoogleError` too. */
export const callGoogle = (url, options) =>
	callService(url, options).catch((error) => {
		throw new GoogleError('unavailable', error.message);
	});
