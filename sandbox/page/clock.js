import { call } from './api.js';
import { byId, openForm, toast } from './dom.js';
import { dateInWords } from './time.js';

export function startClock(sandbox) {
	const { times } = sandbox;
	const steps = document.querySelectorAll('[data-minutes]');
	const moveTo = (now) => call('POST', '/clock', { now }).then(sandbox.refresh);

	for (const step of steps) {
		step.onclick = async () => {
			for (const one of steps) one.disabled = true;
			const target = new Date(Date.parse(sandbox.now) + step.dataset.minutes * 60_000);
			await moveTo(target).catch((error) => toast(error.message));
			for (const one of steps) one.disabled = false;
		};
	}
	byId('pick-time').onclick = () =>
		openForm('time-dialog', { time: times.localOf(sandbox.now) }, ({ time }) =>
			moveTo(times.instantOf(time)),
		);

	return () => {
		const { now } = sandbox;
		byId('now').textContent = `${dateInWords(times.dateOf(now))}, ${times.hourOf(now)}`;
		byId('now').title = times.timeZone;
	};
}
