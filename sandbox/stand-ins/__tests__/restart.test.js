import assert from 'node:assert/strict';
import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { PHONE_NUMBER_ID, startServiceRig } from '#testing/service-rig';

const ANA = 'ana@gmail.com';
const PHONE = '5215512345678';

test('what a killed sandbox left on disk is enough to carry on', async (t) => {
	const folder = await mkdtemp(path.join(tmpdir(), 'stand-ins-'));
	const [running, leftBehind] = ['running', 'left'].map((name) => path.join(folder, name));
	const sendWith = ({ whatsapp }, text) =>
		whatsapp.send({ phoneNumberId: PHONE_NUMBER_ID, to: { waId: PHONE }, content: { text } });

	const first = await startServiceRig(t, { stateDir: running });
	const { calendar, refreshToken } = await first.connect(ANA);
	const { syncToken } = await calendar.listChanges({ syncToken: null, from: 0 });
	const day = { start: { date: '2027-01-11' }, end: { date: '2027-01-12' } };
	const { id } = first.standIns.google.insertEvent(ANA, day);
	first.receiver.status = 503;
	await first.standIns.whatsapp.inbound({ from: PHONE, text: 'sin acuse' });
	await sendWith(first, 'antes');
	await cp(running, leftBehind, { recursive: true });
	await appendFile(path.join(leftBehind, 'google.jsonl'), '["events","half a li');

	const second = await startServiceRig(t, { stateDir: leftBehind });
	t.after(() => rm(folder, { recursive: true }));
	await sendWith(second, 'después');
	await second.standIns.whatsapp.idle();
	const changes = await second.google.calendar(refreshToken).listChanges({ syncToken, from: 0 });

	assert.deepEqual([changes.full, changes.events.map((event) => event.id)], [false, [id]]);
	assert.equal(second.receiver.items('messages')[0].text, 'sin acuse');
	assert.deepEqual(
		second.standIns.whatsapp.sentTo(PHONE).map(({ text }) => text),
		['antes', 'después'],
	);
});
