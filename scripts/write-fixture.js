// Keeps a small database as this release writes it, with the API's answers about it, for
// server/db/__tests__/releases.test.js. Run it for each release; never rewrite an earlier one's.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { DAY, HOUR, MINUTE } from '#server/clock';
import { PASSWORD, startSandbox } from '#testing/harness';
import { createTestDatabase, postgresProgram, startPostgres } from '#testing/postgres';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
const target = (type) =>
	new URL(`../server/db/__tests__/releases/${version}.${type}`, import.meta.url);

const environment = {
	SECRET_KEY: 'the key of a test database, and of nothing else',
	PUBLIC_URL: 'http://127.0.0.1:4000',
};

/** Leaves rows in every table, so some work is left unfinished. Resolves the main practice. */
async function live(world) {
	const { google, push, whatsapp } = world.standIns;
	const practice = await world.practice();
	const other = await world.practice({ profile: { displayName: 'Nut. Eva Ríos' }, pro: 'monthly' });
	const [regular, leaver, erased] = [world.patient(), world.patient(), world.patient()];
	await practice.api.patch('/me', { marketingOptIn: true });

	await erased.join(practice, 'Pablo Ruiz');
	await practice.api.delete(`/patients/${(await practice.patients())[0].id}`);
	await regular.join(practice, 'María Muñoz');
	await regular.book(practice, 'el jueves en la tarde');
	await regular.book(practice, 'quiero una cita el lunes');
	await regular.join(other, 'María Muñoz');
	const elsewhere = await regular.book(other, 'el viernes');
	await leaver.join(practice, "Seán O'Brien");
	const { id } = await leaver.book(practice, 'el martes');
	await world.advance(DAY + HOUR);
	await world.advance(5 * MINUTE);

	await regular.act({ text: 'hola' });
	await leaver.say('quiero hablar con una persona');
	push.failNext({ count: Infinity });
	google.revoke(other.account);
	await other.api.post(`/appointments/${elsewhere.id}/cancel`);
	await world.settle();
	whatsapp.failNext({ match: 'send', code: 131026 });
	await practice.api.post(`/appointments/${id}/cancel`);
	await practice.api.post('/calendar/authorize');
	await world.api.request('POST', '/auth/login', {
		email: other.email,
		password: 'no es la clave',
	});
	await world.settle();
	return practice;
}

async function answersTo({ api, appointments, conversations, patients }) {
	const each = async (list, path) => (await list()).map(({ id }) => path(id));
	const paths = [
		...['/me', '/availability', '/reminder-settings', '/billing/entitlement'],
		...['/appointments', '/conversations', '/patients'],
		...(await each(appointments, (id) => `/appointments/${id}`)),
		...(await each(conversations, (id) => `/conversations/${id}/messages`)),
		...(await each(patients, (id) => `/patients/${id}`)),
	];
	const answers = {};
	for (const path of paths) answers[path] = { ...(await api.get(path)), now: undefined };
	return answers;
}

/** Without the queue's tables, which are its library's to migrate, or psql's own commands. */
function dump(url) {
	const options = ['--inserts', '--no-owner', '--no-comments', '--exclude-schema=pgboss'];
	const sql = execFileSync(postgresProgram('pg_dump'), [...options, url], { encoding: 'utf8' });
	return sql
		.replace(/^(--|\\|SET |SELECT pg_catalog\.set_config).*\n/gm, '')
		.replace(/;\n+/g, ';\n')
		.trimStart();
}

const postgres = await startPostgres();
try {
	const { url } = await createTestDatabase(postgres.url);
	const world = await startSandbox({ databaseUrl: url, environment });
	try {
		const practice = await live(world);
		const { email, token } = practice;
		const now = new Date(world.clock.now());
		const answers = await answersTo(practice);
		const notes = { environment, now, email, password: PASSWORD, token, answers };
		writeFileSync(target('json'), `${JSON.stringify(notes, null, '\t')}\n`);
	} finally {
		await world.close();
	}
	writeFileSync(target('sql'), dump(url));
} finally {
	postgres.stop();
}
