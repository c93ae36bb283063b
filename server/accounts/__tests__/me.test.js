import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { connectCalendar, weekdayHours } from '#sandbox/practice-setup';
import { MINUTE } from '#server/clock';
import { signUp, submitForm, tryPassword } from '#testing/accounts';
import { PASSWORD, startSandbox } from '#testing/harness';

let world;
before(async () => (world = await startSandbox()));
after(() => world.close());

describe('the profile', () => {
	test('can be filled in any order, and the server counts the finished steps', async () => {
		const api = await signUp(world, 'pasos@example.com');
		const stepAfter = async (changes) => (await api.patch('/me', changes)).onboardingStep;
		assert.equal(await stepAfter({ modes: ['in_person'] }), 0);
		assert.equal(await stepAfter({ specialty: 'nutrition', displayName: 'Nut. Eva' }), 0);
		assert.equal(await stepAfter({ address: 'Calle 5', onboardingStep: 3 }), 1);
		await connectCalendar(api, world.standIns.google, 'pasos@gmail.com');
		assert.equal(await stepAfter({}), 2);
		const windows = weekdayHours(['09:00', '13:00']);
		await api.put('/availability', { windows, slotMinutes: 50, bufferMinutes: 10 });
		assert.equal(await stepAfter({}), 3);
		assert.equal((await api.get('/me')).assistant.reason, 'no_entitlement');
		await api.post('/billing/purchase', { productId: 'monthly' });
		assert.deepEqual((await api.get('/me')).assistant, { live: true, reason: null });
	});

	test('once finished cannot become incomplete, and a refused change saves nothing', async () => {
		const { api } = await world.practice();
		async function refusedField(changes) {
			const { body } = await api.request('PATCH', '/me', { ...changes, marketingOptIn: true });
			return body.error.field;
		}
		assert.equal(await refusedField({ address: '' }), 'address');
		assert.equal(await refusedField({ displayName: null }), 'displayName');
		assert.equal(await refusedField({ modes: [] }), 'modes');
		assert.equal(await refusedField({ greeting: 'a'.repeat(301) }), 'greeting');
		await api.patch('/me', { modes: ['online'], address: null });
		assert.equal(await refusedField({ modes: ['online', 'in_person'] }), 'address');
		const me = await api.get('/me');
		assert.deepEqual([me.onboardingStep, me.modes, me.marketingOptIn], [3, ['online'], false]);
	});

	test('is sent without the password hash or the calendar token', async () => {
		const { me } = await world.practice();
		assert.doesNotMatch(JSON.stringify(me), /argon2|passwordHash|RefreshToken/);
	});

	test("ignores fields that are not the professional's to set", async () => {
		const { api, me } = await world.practice();
		const changes = { id: 'x', email: 'x@example.com', linkCode: '22222222', passwordHash: '' };
		const { id, email, linkCode } = await api.patch('/me', changes);
		assert.deepEqual([id, email, linkCode], [me.id, me.email, me.linkCode]);
	});
});

describe('deleting an account', () => {
	const statusOf = async ({ api }) => (await api.request('GET', '/me')).status;

	async function calendarReader(practice) {
		const sealed = await world.core.db
			.selectFrom('calendarConnections')
			.select('sealedRefreshToken')
			.where('professionalId', '=', practice.id)
			.executeTakeFirst();
		const calendar = world.core.google.calendar(world.core.keys.decrypt(sealed.sealedRefreshToken));
		const now = world.clock.now();
		return () => calendar.listBusy({ from: now, to: now + MINUTE });
	}

	test('says what will go, revokes the grant and leaves the events', async () => {
		const practice = await world.practice();
		const patient = world.patient();
		await patient.join(practice);
		await patient.book(practice);
		assert.deepEqual(await practice.api.get('/me/deletion'), {
			futureAppointments: 1,
			patients: 1,
		});
		const read = await calendarReader(practice);

		await practice.api.delete('/me');
		assert.equal(await statusOf(practice), 401);
		assert.equal((await tryPassword(world, practice.email)).status, 401);
		await assert.rejects(read, { kind: 'revoked' });
		assert.equal((await practice.events()).length, 1);
		assert.equal((await (await signUp(world, practice.email)).get('/me')).onboardingStep, 0);
	});

	test('keeps a grant that another professional uses', async () => {
		const leaving = await world.practice({ account: 'compartida@gmail.com' });
		const staying = await world.practice({ account: 'compartida@gmail.com' });
		await leaving.api.delete('/me');
		await assert.doesNotReject(await calendarReader(staying));
	});

	test('goes ahead while Google is down', async (t) => {
		const practice = await world.practice();
		world.standIns.google.failNext({ count: Infinity, status: 503 });
		t.after(world.standIns.google.recover);
		await practice.api.delete('/me');
		assert.equal(await statusOf(practice), 401);
	});

	test('works from the public page, with the password and the typed word', async () => {
		const practice = await world.practice();
		const form = { email: practice.email, password: PASSWORD, confirmation: ' Eliminar ' };
		const submit = (changes) => submitForm(`${world.url}/eliminar-cuenta`, { ...form, ...changes });

		const unconfirmed = await submit({ confirmation: '"><b>sí' });
		assert.equal(unconfirmed.status, 400);
		assert.ok(unconfirmed.text.includes(`value="${practice.email}"`));
		assert.ok(!unconfirmed.text.includes('<b>') && !unconfirmed.text.includes(PASSWORD));
		assert.equal((await submit({ password: 'equivocada' })).status, 401);
		assert.equal(await statusOf(practice), 200);

		assert.match((await submit()).text, /Eliminamos tu cuenta/);
		assert.equal(await statusOf(practice), 401);
	});
});
