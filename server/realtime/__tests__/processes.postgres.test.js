import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { apiClient } from '#sandbox/practice-setup';
import { tryPassword } from '#testing/accounts';
import { startCluster } from '#testing/cluster';
import { openSocket } from '#testing/sockets';

let cluster, urls;
before(async () => {
	cluster = await startCluster();
	urls = cluster.servers.map(({ url }) => url);
});
after(() => cluster.close());

const socketsOf = (t, { token }) => Promise.all(urls.map((url) => openSocket(t, url, token)));

test("an event reaches its professional's sockets on both processes, and nobody else's", async (t) => {
	const [practice, other] = [await cluster.practice(), await cluster.practice()];
	const [own, strangers] = [await socketsOf(t, practice), await socketsOf(t, other)];
	await cluster.patient().say(practice.linkText);
	const [{ id }] = await practice.conversations();
	for (const phone of own) assert.equal((await phone.heard('message:new')).conversationId, id);

	await cluster.patient().say(other.linkText);
	for (const phone of strangers) {
		await phone.heard('message:new');
		assert.ok(!JSON.stringify(phone.events).includes(id));
	}
});

for (const [method, path] of [
	['POST', '/auth/logout'],
	['DELETE', '/me'],
]) {
	test(`${method} ${path} on one process ends the token and its sockets on both`, async (t) => {
		const practice = await cluster.practice();
		const phones = await socketsOf(t, practice);
		await practice.api.request(method, path);
		for (const phone of phones) assert.equal(await phone.ended, 'io server disconnect');
		assert.equal((await apiClient(urls[1], practice.token).request('GET', '/me')).status, 401);
	});
}

test('the limits on signing in are shared by the processes', async () => {
	await cluster.query('delete from attempts');
	const onEach = (count, call) =>
		Promise.all(Array.from({ length: count }, (_, index) => call(apiClient(urls[index % 2]))));
	const refused = (answers) => answers.filter(({ status }) => status === 429).length;
	assert.equal(refused(await onEach(14, (api) => tryPassword({ api }, 'nadie@example.com'))), 4);
	assert.equal(refused(await onEach(50, (api) => api.request('POST', '/auth/signup', {}))), 4);
});
