import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp } from '#testing/accounts';
import { startCitas } from '#testing/command';
import { startSandbox } from '#testing/harness';
import { scratchFolder } from '#testing/sandbox-command';

const marketing = (...args) => startCitas(['marketing', ...args]).ended;

test('a sandbox gives the same lists while it runs and once it has stopped', async (t) => {
	const directory = scratchFolder();
	const world = await startSandbox({ directory });
	t.after(world.close);
	await signUp(world, 'sigue@example.com', { marketingOptIn: true });
	const leaves = await signUp(world, 'baja@example.com', { marketingOptIn: true });
	await leaves.patch('/me', { marketingOptIn: false });

	const forms = [
		['export'],
		['withdrawals', '--since', '2027-01-06'],
		['history', 'Baja@Example.com'],
	];
	async function lists() {
		const outputs = [];
		for (const form of forms) outputs.push((await marketing(...form, '--data', directory)).output);
		return outputs;
	}

	const running = await lists();
	assert.match(running[0], /^\ufeffname,email,.*\r\n,sigue@example.com,false,http.*\r\n$/);
	assert.match(running[1], /\r\n2027-01-06T.*,settings,baja@example.com,\w{64}\r\n$/);
	assert.match(running[2], /,true,signup,.*\r\n.*,false,settings,/);
	await world.close();
	assert.deepEqual(await lists(), running);
});

test('a missing database or an ambiguous date gets a message that says what to pass', async () => {
	assert.match((await marketing('export')).output, /DATABASE_URL.*--data DIR/);
	const { code, output } = await marketing('withdrawals', '--since', '02/01/2027');
	assert.deepEqual([code, /as 2027-01-31/.test(output)], [1, true]);
});
