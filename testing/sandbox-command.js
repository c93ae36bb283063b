// `citas sandbox` as someone at a terminal meets it: through what it prints and its own calls.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { apiClient } from '#sandbox/practice-setup';
import { startCitas } from './command.js';
import { slotsIn } from './players.js';

/** An empty folder that is removed when this process ends. */
export function scratchFolder() {
	const folder = mkdtempSync(path.join(tmpdir(), 'citas-'));
	process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
	return folder;
}

/** Runs the demo sandbox, until the test `t` ends at the latest. `options` are `startCitas`'s. */
export async function runDemo(t, args, options) {
	const command = startCitas(['sandbox', '--port', '0', ...args], options);
	t.after(() => command.stop());
	const [, url, email, password] = await command.untilPrinted(
		/(http:\S+)\/sandbox\/\n.*sign-in: (\S+) \/ (\S+)\n/,
	);
	const api = apiClient(url);
	const { token } = await api.post('/auth/login', { email, password });
	return { ...command, url, api, token, professional: apiClient(url, token) };
}

/** The four messages from the demo practice's link to an appointment. Resolves the appointment. */
export async function bookFromLink({ api, professional }, from) {
	async function send(action) {
		const { replies } = await api.post('/sandbox/whatsapp/inbound', { from, ...action });
		assert.equal(replies.length, 1);
		return replies[0];
	}
	const { link } = await professional.get('/me');

	const notice = await send({ text: new URL(link).searchParams.get('text') });
	await send({ tap: notice.options.find(({ title }) => title === 'Acepto').id });
	const slot = slotsIn(await send({ text: 'Luis Pérez' })).at(-1);
	const receipt = await send({ tap: slot.id });

	assert.match(receipt.text, /agendada/);
	const { items } = await professional.get('/appointments');
	return items.find(({ id }) => receipt.options[0].id.includes(id));
}
