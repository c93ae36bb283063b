import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '#server/clock';
import { refusalFor } from '#server/http/errors';
import { countAttempt } from './attempts.js';

/** The `config` of a route that takes a password or an ID token. All of them share one count. */
export const TAKES_CREDENTIALS = { public: true, rateLimit: { max: 60, timeWindow: MINUTE } };

export function addressLimit(app, core) {
	class DatabaseStore {
		incr(address, done, window) {
			countAttempt(core, `address ${address}`, window).then(
				({ count, wait }) => done(null, { current: count, ttl: wait }),
				done,
			);
		}

		child() {
			return this;
		}
	}

	return app.register(rateLimit, {
		global: false,
		store: DatabaseStore,
		errorResponseBuilder: () => refusalFor(429),
	});
}
