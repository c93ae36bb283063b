// Every way in which the stand-ins can fail, as arguments for their `failNext`.

const HANGS = [{ mode: 'stall' }, { mode: 'drop' }, { mode: 'reset' }];

const GOOGLE_ERRORS = [
	{ status: 500 },
	{ status: 503 },
	{ status: 429, code: 'rateLimitExceeded' },
	{ status: 403, code: 'userRateLimitExceeded' },
];
const GOOGLE_CALLS = ['list', 'get', 'insert', 'patch', 'delete'].map((call) => `events.${call}`);

export const googleFault = (dice) => ({
	match: dice.pick([...GOOGLE_CALLS, 'events.insert', 'events.patch', 'events', 'token']),
	...dice.pick([...HANGS, ...HANGS, ...GOOGLE_ERRORS]),
});

export const WHATSAPP_ERRORS = {
	gateway: { status: 502 },
	passing: { code: 131000 },
	numberTooFast: { code: 130429 },
	personTooFast: { code: 131056 },
	windowClosedLater: { code: 131047, viaWebhook: true },
	passingLater: { code: 131016, viaWebhook: true },
	undeliverableLater: { code: 131026, viaWebhook: true },
	templatePaused: { code: 132015 },
	deadToken: { code: 190 },
};

export const whatsappFault = (dice, errors = Object.values(WHATSAPP_ERRORS)) => ({
	match: 'send',
	...dice.pick([...HANGS, ...errors]),
});
