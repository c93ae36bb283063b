import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openPage } from '#testing/accounts';
import { startSandbox } from '#testing/harness';

const OPERATOR_ADDRESS = 'Calle Operadora 9, Puebla';

let world;
before(async () => {
	world = await startSandbox({
		environment: { OPERATOR_NAME: 'Sol & <i>Luna</i>', OPERATOR_ADDRESS },
	});
});
after(() => world.close());

test("the service's notice and terms name the operator, as text", async () => {
	const { privacy, terms } = (await world.practice()).me.links;
	for (const url of [privacy, terms]) {
		const { status, text } = await openPage(url);
		assert.equal(status, 200);
		assert.ok(text.includes('Sol &#38; &#60;i&#62;Luna') && text.includes(OPERATOR_ADDRESS));
		assert.doesNotMatch(text, /<i>|undefined|!</);
	}
});

test("the link in a patient's first reply opens that practice's notice", async () => {
	const practice = await world.practice({ profile: { contactPhone: '33 1234 5678' } });
	const reply = await world.patient().say(practice.linkText);
	const [url] = reply.text.match(/http\S+\/aviso\/\w+/);
	const { text } = await openPage(url);
	const facts = [
		'Psic. Ana Torres',
		'Av. Reforma 10',
		'+52 33 1234 5678',
		'MIS DATOS',
		'sensibles',
	];
	for (const fact of facts) assert.ok(text.includes(fact), fact);
	assert.ok(!text.includes(practice.email));
	assert.equal((await openPage(url.toLowerCase())).text, text);
});

test("an online practice with no address gives the operator's for notifications", async () => {
	const { me } = await world.practice({ profile: { modes: ['online'], address: null } });
	const { text } = await openPage(me.links.patientNotice);
	assert.ok(text.includes(`domicilio para notificaciones en ${OPERATOR_ADDRESS}.`));
});

test("a practice's name and address stay text", async () => {
	const profile = { displayName: '<script>alert(1)</script>', address: '"><img src=x>' };
	const { text } = await openPage((await world.practice({ profile })).me.links.patientNotice);
	assert.ok(text.includes('&#60;script&#62;alert(1)'));
	assert.doesNotMatch(text, /<script|<img/);
});

test('an unknown code, or a practice with no name yet, gets a page that says what to do', async () => {
	const { me } = await world.practice({ profile: false });
	for (const code of [me.linkCode, 'ZZZZ2222', 'x', '%00']) {
		const { status, text } = await openPage(`${world.url}/aviso/${code}`);
		assert.deepEqual([status, /Abre el enlace completo/.test(text)], [404, true]);
	}
});
