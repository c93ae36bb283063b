import { call } from './api.js';
import { byId, openForm } from './dom.js';

const STORAGE_KEY = 'sandbox-patients';

const suggestedPhone = (position) => `+52 55 7000 ${String(position).padStart(4, '0')}`;

/** The phones that this browser has chatted from. Gives a function that tells the chosen one. */
export function startPatients(onSwitch) {
	const select = byId('patients');
	const phones = () => [...select.options].map(({ value }) => value);
	const saved = JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? { phones: [suggestedPhone(1)] };
	for (const phone of saved.phones)
		select.add(new Option(phone, phone, false, phone === saved.chosen));

	select.onchange = () => {
		localStorage.setItem(STORAGE_KEY, JSON.stringify({ phones: phones(), chosen: select.value }));
		onSwitch();
	};

	async function add(fields) {
		const phone = fields.phone.trim();
		// The server is the judge of what a phone number is.
		await call('GET', `/whatsapp/chat?to=${encodeURIComponent(phone)}`);
		if (!phones().includes(phone)) select.add(new Option(phone));
		select.value = phone;
		select.onchange();
	}
	byId('add-patient').onclick = () =>
		openForm('patient-dialog', { phone: suggestedPhone(select.length + 1) }, add);

	return () => select.value;
}
