import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '#server/clock';
import { startSandbox } from '#testing/harness';
import { until } from '#testing/until';

const world = await startSandbox();
after(world.close);
const { whatsapp } = world.standIns;

/** The log of a reminder whose appointment is cancelled between its send and its `status`. */
async function logAfter(status) {
	const practice = await world.practice();
	const patient = world.patient();
	await patient.join(practice);
	const { id, start } = await patient.book(practice, 'el viernes de la próxima semana');
	let send;
	const stopListening = whatsapp.onSent((message) => (send ??= message));
	whatsapp.setStatuses(false);
	if (status !== 'failed') whatsapp.failNext({ match: 'send', mode: 'drop' });

	const sending = world.moveClockTo(Date.parse(start) - DAY);
	await until('the reminder', () => send);
	whatsapp.recover();
	await sending;
	await practice.api.post(`/appointments/${id}/cancel`);
	stopListening();
	whatsapp.setStatuses(true);

	const body = whatsapp.inboundBody({ from: patient.from, text: '' });
	const [change] = body.entry[0].changes;
	const statuses = [{ id: send.id, status, biz_opaque_callback_data: send.callbackData }];
	change.value = { metadata: change.value.metadata, statuses };
	await whatsapp.deliver(body);
	const [{ status: logged, reason }] = (await practice.api.get(`/appointments/${id}`)).reminders;
	return [logged, reason];
}

test('the log tells what became of a reminder, even after its appointment changed', async () => {
	assert.deepEqual(await logAfter('sent'), ['sent', null]);
	assert.deepEqual(await logAfter('delivered'), ['sent', null]);
	assert.deepEqual(await logAfter('failed'), ['failed', 'undelivered']);
});

test('a receipt of unknown outcome is not repeated after a change, and ends as failed', async () => {
	const practice = await world.practice();
	const patient = world.patient();
	await patient.join(practice);
	whatsapp.failNext({ match: 'send', mode: 'reset', recipient: patient.from });
	await patient.act({ tap: patient.option(/\d:\d\d/).id });
	const [{ id }] = await practice.appointments();

	const { conversationId } = await practice.api.post(`/appointments/${id}/cancel`);
	await world.advance(3 * MINUTE);

	const isReceipt = ({ text }) => text.includes('quedó agendada');
	const { items } = await practice.api.get(`/conversations/${conversationId}/messages`);
	assert.equal(patient.received().some(isReceipt), false);
	assert.equal(items.find(isReceipt).deliveryStatus, 'failed');
});
