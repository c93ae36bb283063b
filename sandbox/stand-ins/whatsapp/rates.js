import { metaError } from './meta-error.js';

const NUMBER = { burst: 80, msPerMessage: 1000 / 80, code: 130429 };
const PAIR = { burst: 45, msPerMessage: 6000, code: 131056 };

/** Meta's throughput for the number, which inbound messages use up too, and its rate per person. */
export function createRates(clock) {
	// For the number and each person, the instant by which their whole allowance will be back.
	const restoredAt = new Map();

	const afterOneMore = (key, { msPerMessage }) =>
		Math.max(restoredAt.get(key) ?? 0, clock.now()) + msPerMessage;
	const allows = (key, rate) =>
		afterOneMore(key, rate) - clock.now() <= rate.burst * rate.msPerMessage;
	const spend = (key, rate) => restoredAt.set(key, afterOneMore(key, rate));

	return {
		noteInbound() {
			if (allows('number', NUMBER)) spend('number', NUMBER);
		},

		admit(person) {
			if (!allows('number', NUMBER)) throw metaError(NUMBER.code);
			if (!allows(person, PAIR)) throw metaError(PAIR.code);
			spend('number', NUMBER);
			spend(person, PAIR);
		},
	};
}
