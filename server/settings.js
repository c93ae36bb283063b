import { z } from 'zod';

const text = () => z.string('is missing');
const httpUrl = (error) => z.url({ protocol: /^https?$/, error });
const address = () =>
	text()
		.pipe(httpUrl('must be an http or https address'))
		.transform((url) => url.replace(/\/+$/, ''));

function whole(min, max) {
	const error = `must be a whole number from ${min} to ${max}`;
	return z
		.string()
		.regex(/^\d+$/, error)
		.transform(Number)
		.refine((n) => n >= min && n <= max, error);
}

const listOf = (item) =>
	z
		.string()
		.default('')
		.transform((value) => value.split(/[\s,]+/).filter(Boolean))
		.pipe(z.array(item));

const addressOrRange = z.union(
	[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
	'must list IP addresses or ranges, such as 10.0.0.0/8',
);

// As a browser sends it, since origins are compared as text.
const origin = httpUrl('must list origins, such as https://app.example.com').transform(
	(url) => new URL(url).origin,
);

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

export const portSchema = whole(0, 65535);

// .env.example describes each one.
const environmentSchema = z.object({
	DATABASE_URL: text().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
	PUBLIC_URL: address(),
	SECRET_KEY: text().min(32, 'must have at least 32 characters'),
	HOST: text().default('127.0.0.1'),
	PORT: portSchema.default(4000),
	TRUSTED_PROXIES: listOf(addressOrRange),
	APP_ORIGINS: listOf(origin),
	LOG_LEVEL: text()
		.toLowerCase()
		.pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
		.default('info'),

	WHATSAPP_TOKEN: text(),
	WHATSAPP_APP_SECRET: text(),
	WHATSAPP_VERIFY_TOKEN: text(),
	WHATSAPP_PHONE_NUMBER_ID: text(),
	WHATSAPP_BUSINESS_ACCOUNT_ID: text(),
	WHATSAPP_NUMBER: text()
		.overwrite((number) => number.replace(/\D/g, ''))
		.min(11, 'must include the country code'),
	WHATSAPP_API_VERSION: text().default('v26.0'),
	WHATSAPP_MESSAGES_PER_SECOND: whole(0, 100_000).default(80),
	WHATSAPP_API_URL: address().default('https://graph.facebook.com'),

	GOOGLE_CLIENT_ID: text(),
	GOOGLE_CLIENT_SECRET: text(),
	GOOGLE_API_URL: address().optional(),
	EXPO_ACCESS_TOKEN: text().optional(),
	EXPO_API_URL: address().optional(),
	SERVICE_TIMEOUT_MS: whole(1, 3_600_000).default(6000),

	OPERATOR_NAME: text(),
	OPERATOR_ADDRESS: text(),
	OPERATOR_EMAIL: text().pipe(z.email('must be an email address')),
	OPERATOR_PHONE: text(),
});

/** A fault that the operator can mend: commands print its message, without a stack. */
export class SetupError extends Error {}

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, next) => next.toUpperCase());

/** WHATSAPP_APP_SECRET becomes `whatsappAppSecret`, and so on. A blank value counts as missing. */
export function readSettings(environment) {
	const given = Object.entries(environment)
		.map(([name, value]) => [name, value?.trim()])
		.filter(([, value]) => value);
	const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
	if (error) {
		const faults = new Set(error.issues.map(({ path, message }) => `  ${path[0]} ${message}`));
		throw new SetupError(['Fix these settings (see .env.example):', ...faults].join('\n'));
	}
	return Object.fromEntries(Object.entries(data).map(([name, value]) => [camelCase(name), value]));
}
