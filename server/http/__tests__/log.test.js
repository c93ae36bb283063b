import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createResetLink } from '#server/accounts/password-reset';
import { DAY } from '#server/clock';
import { createLog } from '#server/log';
import { unsubscribeUrl } from '#server/marketing/unsubscribe-link';
import { googleProof, openPage, submitForm, tryPassword } from '#testing/accounts';
import { PASSWORD, startSandbox } from '#testing/harness';
import { busyPractice } from '#testing/route-walk';

test('the fullest log holds no token, address, phone, name or message, failures included', async (t) => {
	let log = '';
	const world = await startSandbox({ log: createLog('debug', { write: (line) => (log += line) }) });
	t.after(world.close);
	const { core, standIns } = world;
	const practice = await busyPractice(world, 'Ximena Quiroga');
	const { api, patient, ids } = practice;
	const messages = `/conversations/${ids.conversationId}/messages`;

	const proof = await googleProof(world, 'privada@gmail.com');
	await world.api.request('POST', '/auth/google', { ...proof, nonceSecret: 'otro' });
	await tryPassword(world, practice.email, 'clave equivocada');
	await api.get('/patients?q=Ximena');
	const links = [await createResetLink(core, practice.id), unsubscribeUrl(core, practice.id)];
	for (const link of [...links, `${links[1]}/x`]) await openPage(link);
	await submitForm(links[0], { password: 'corta' });

	for (const service of ['whatsapp', 'google', 'push']) {
		standIns[service].failNext({ count: 4, status: 500 });
	}
	await patient.act({ text: 'me salieron ronchas' });
	await api.post(messages, { text: 'Toma loratadina' });
	await world.advance(5 * DAY);

	// The database's own error quotes the row that it refused.
	await sql`alter table messages add check (text not like '%insomnio%')`.execute(core.db);
	assert.equal((await api.request('POST', messages, { text: 'Sobre tu insomnio' })).status, 500);

	assert.match(log, /request failed/);
	assert.match(log, /"route":"\/baja\/:token"/);
	const secrets = [
		...[practice.token, practice.email, PASSWORD, 'equivocada', proof.idToken, 'privada@'],
		...links.map((link) => link.slice(-30)),
		...[core.settings.whatsappToken, core.settings.googleClientSecret, 'ya29.', '1//'],
		...[
			'PushToken',
			'wamid',
			patient.from.slice(-10),
			'Ximena',
			'ronchas',
			'loratadina',
			'insomnio',
		],
	];
	assert.deepEqual(
		secrets.filter((secret) => log.includes(secret)),
		[],
	);
});
