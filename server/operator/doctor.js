import { sql } from 'kysely';
import { MINUTE, SECOND } from '#server/clock';
import { randomToken } from '#server/keys';
import { CALLBACK_PATH } from '#server/services/google/client';
import { phoneKey } from '#server/services/whatsapp/phone';
import { TEMPLATES } from '#server/services/whatsapp/templates';

const LONGEST_WAIT = MINUTE;

// A check resolves to what it found, with a remedy when that is a fault.

async function checkDatabase({ db, keys }) {
	const { rows } = await sql`select current_setting('server_version') as version`.execute(db);
	const connection = await db
		.selectFrom('calendarConnections')
		.select('sealedRefreshToken')
		.limit(1)
		.executeTakeFirst();
	try {
		if (connection) keys.decrypt(connection.sealedRefreshToken);
	} catch {
		return {
			found: 'SECRET_KEY does not open the stored calendar tokens',
			remedy: 'Restore the SECRET_KEY that this database was written with.',
		};
	}
	return { found: `PostgreSQL ${rows[0].version}, migrated` };
}

const noAnswerFrom = (service) => ({
	found: `no answer from ${service}`,
	remedy: "Check this machine's outbound https.",
});

const outageAt = (service, { status }) => ({
	found: `${service} answered HTTP ${status}`,
	remedy: 'The fault is theirs. Try again later.',
});

function whatsappFault(error, setting) {
	if (!error.status) return noAnswerFrom('Meta');
	if (error.status >= 500) return outageAt('Meta', error);
	const remedy =
		error.status === 401 || error.code === 190
			? 'Set WHATSAPP_TOKEN to a system user token that never expires.'
			: `Check ${setting}, and that the system user has access to it.`;
	return { found: error.message, remedy };
}

async function checkNumber({ whatsapp, settings }) {
	try {
		const number = await whatsapp.describeNumber(settings.whatsappPhoneNumberId);
		const found = `${number.displayNumber}, quality ${number.qualityRating}`;
		if (phoneKey(number.displayNumber.replace(/\D/g, '')) !== phoneKey(settings.whatsappNumber)) {
			return { found, remedy: 'Set WHATSAPP_NUMBER to this number: every link is made from it.' };
		}
		if (number.qualityRating === 'RED') {
			return { found, remedy: 'See why in WhatsApp Manager before Meta restricts the number.' };
		}
		return { found };
	} catch (error) {
		return whatsappFault(error, 'WHATSAPP_PHONE_NUMBER_ID');
	}
}

function templateState({ name, language }, submitted) {
	const known = submitted.find((other) => other.name === name && other.language === language);
	if (!known) return 'MISSING';
	return known.status === 'APPROVED' ? known.category : known.status;
}

async function checkTemplates({ whatsapp }) {
	try {
		const submitted = await whatsapp.listTemplates();
		const faulty = Object.values(TEMPLATES)
			.map((template) => ({ name: template.name, state: templateState(template, submitted) }))
			.filter(({ state }) => state !== 'UTILITY');
		if (faulty.length === 0) return { found: 'all approved as utility' };
		return {
			found: faulty.map(({ name, state }) => `${name} ${state}`).join(', '),
			remedy: faulty.some(({ state }) => state === 'MISSING')
				? 'Run `citas templates submit`.'
				: 'Wait for a pending one; appeal any other in WhatsApp Manager.',
		};
	} catch (error) {
		return whatsappFault(error, 'WHATSAPP_BUSINESS_ACCOUNT_ID');
	}
}

/** Google checks the client before the code, so a made-up code tells whether the client is right. */
async function checkGoogle({ google, settings, kind }) {
	const redirect = settings.publicUrl + CALLBACK_PATH;
	const error = await google
		.exchangeCode({ code: 'doctor', codeVerifier: randomToken() })
		.catch((refusal) => refusal);
	if (error.kind !== 'rejected') {
		if (!error.status) return noAnswerFrom('Google');
		if (error.status >= 500) return outageAt('Google', error);
		return {
			found: `Google answered HTTP ${error.status} with ${error.reason}`,
			remedy:
				'Copy GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET from a client of type Web application.',
		};
	}
	if (kind === 'production' && !redirect.startsWith('https:')) {
		const remedy = 'Set PUBLIC_URL to an https address: Google and Meta accept no other.';
		return { found: `the redirect is ${redirect}`, remedy };
	}
	return { found: `client accepted; it must list the redirect ${redirect}` };
}

async function checkQueue({ db, queue, clock }) {
	const jobs = await queue.backlog();
	const overdue = await db
		.selectFrom('timers')
		.select(['queue', (eb) => eb.fn.countAll().as('count')])
		.where('dueAt', '<', new Date(clock.now() - LONGEST_WAIT))
		.groupBy('queue')
		.execute();
	const late = [
		...jobs
			.filter(({ seconds }) => seconds * SECOND > LONGEST_WAIT)
			.map(({ name, jobs: count, seconds }) => `${name}: ${count} waiting, up to ${seconds} s`),
		...overdue.map(({ queue: name, count }) => `${name}: ${count} overdue`),
	];
	if (late.length === 0) return { found: 'nothing has waited over a minute' };
	return {
		found: late.join('; '),
		remedy: 'Start `citas serve`. If it is running, read its log, then add a process.',
	};
}

const CHECKS = {
	Database: checkDatabase,
	'WhatsApp number': checkNumber,
	'WhatsApp templates': checkTemplates,
	Google: checkGoogle,
	Queue: checkQueue,
};

export const examine = (core) =>
	Promise.all(
		Object.entries(CHECKS).map(async ([name, check]) => ({ name, ...(await check(core)) })),
	);
