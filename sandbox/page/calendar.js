import { call, liveView } from './api.js';
import { byId, openForm, toast } from './dom.js';
import { addDays } from './time.js';
import { drawWeek } from './week.js';

const NEXT_SYNC =
	'Guardado en Google. El asistente revisa el calendario cada 5 minutos: avanza el reloj.';

const clockTime = (hour) => (hour < 24 ? `${String(hour).padStart(2, '0')}:00` : '23:59');

export function startCalendar(sandbox) {
	const { times } = sandbox;
	const accountField = byId('account');
	let account = sandbox.demo?.googleAccount ?? '';
	let daysAhead = 0;

	const today = () => times.dateOf(sandbox.now);
	const firstDate = () => addDays(today(), daysAhead);
	const accountPath = () => `/google/${encodeURIComponent(account)}`;

	function eventOf({ summary, date, start, end, busy }) {
		if (end <= start) throw new Error('El fin debe ser posterior al inicio.');
		const edge = (time) => ({ dateTime: `${date}T${time}:00`, timeZone: times.timeZone });
		return {
			summary,
			start: edge(start),
			end: edge(end),
			transparency: busy ? 'opaque' : 'transparent',
		};
	}

	async function change(method, path, body) {
		await call(method, `${accountPath()}/events${path}`, body);
		await sandbox.refresh();
	}

	function openEvent(title, values, save) {
		byId('event-title').textContent = title;
		return openForm('event-dialog', values, (fields) => save(eventOf(fields)));
	}

	function add(date, hour) {
		if (!account) return toast('Primero escribe la cuenta de Google que conectaste.');
		const hours = { start: clockTime(hour), end: clockTime(hour + 1) };
		byId('delete-event').hidden = true;
		openEvent('Nuevo evento', { summary: 'Ocupado', date, ...hours, busy: true }, (event) =>
			change('POST', '', event),
		);
	}

	function edit({ id, summary = '', start, end, transparency, extendedProperties }) {
		const values = {
			summary,
			date: start.date ?? times.dateOf(start.dateTime),
			start: start.date ? clockTime(0) : times.hourOf(start.dateTime),
			end: end.date ? clockTime(24) : times.hourOf(end.dateTime),
			busy: transparency !== 'transparent',
		};
		async function apply(method, event) {
			await change(method, `/${id}`, event);
			if (extendedProperties) toast(NEXT_SYNC);
		}
		byId('delete-event').hidden = false;
		const attempt = openEvent('Editar evento', values, (event) => apply('PATCH', event));
		byId('delete-event').onclick = () => attempt(() => apply('DELETE'));
	}

	accountField.value = account;
	accountField.onchange = () => {
		if (!accountField.reportValidity()) return;
		account = accountField.value;
		sandbox.refresh();
	};
	for (const button of document.querySelectorAll('[data-days]')) {
		button.onclick = () => {
			const days = Number(button.dataset.days);
			daysAhead = days && daysAhead + days;
			sandbox.refresh();
		};
	}
	byId('add-event').onclick = () => add(firstDate(), 10);
	byId('revoke').onclick = () =>
		openForm('revoke-dialog', {}, async () => {
			await call('POST', `${accountPath()}/revoke`, {});
			toast('Acceso revocado. El asistente lo notará en su siguiente consulta.');
		});

	function weekPath() {
		const midnight = (offset) => times.instantOf(`${addDays(firstDate(), offset)}T00:00`);
		const query = new URLSearchParams({
			singleEvents: true,
			timeMin: midnight(0),
			timeMax: midnight(7),
		});
		return account && `${accountPath()}/events?${query}`;
	}

	const update = liveView(weekPath, (events) =>
		drawWeek(byId('week'), {
			firstDate: firstDate(),
			today: today(),
			events,
			times,
			onEdit: edit,
			onAdd: add,
		}),
	);
	return () => {
		for (const control of document.querySelectorAll('[data-days], #revoke'))
			control.disabled = !account;
		return update();
	};
}
