import { call, liveView } from './api.js';
import { bubble } from './bubbles.js';
import { byId, element, toast } from './dom.js';
import { startPatients } from './patients.js';
import { dateInWords } from './time.js';

const PRACTICE_LINK = /^\s*https:\/\/wa\.me\/\d+\?(\S+)\s*$/;
const FIRST_STEP =
	'Eres el paciente. El link de un consultorio deja listo el primer mensaje: solo envíalo.';

const note = (text) => element('p', { className: 'note' }, text);

function startComposer(send) {
	const [form, draft] = [byId('composer'), byId('draft')];

	// A practice's link does what it does on a phone: it fills the box with its text.
	draft.oninput = () => {
		const linked = new URLSearchParams(PRACTICE_LINK.exec(draft.value)?.[1]).get('text');
		if (linked) draft.value = linked;
	};
	draft.onkeydown = (event) => {
		if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
		event.preventDefault();
		form.requestSubmit();
	};
	form.onsubmit = async (event) => {
		event.preventDefault();
		const text = draft.value.trim();
		if (!text) return;
		draft.value = '';
		if (!(await send({ text }))) draft.value ||= text;
	};
	for (const button of form.querySelectorAll('[data-media]')) {
		button.onclick = () => send({ media: button.dataset.media });
	}
}

export function startChat(sandbox) {
	const { times } = sandbox;
	const log = byId('messages');
	const phone = startPatients(sandbox.refresh);
	let shown = { phone: null, count: 0 };
	let awaited = 0;

	function notePresence(change) {
		awaited += change;
		byId('presence').textContent = awaited ? 'escribiendo…' : sandbox.displayNumber;
	}

	async function send(action) {
		notePresence(1);
		try {
			await call('POST', '/whatsapp/inbound', { from: phone(), ...action });
			await sandbox.refresh();
			return true;
		} catch (error) {
			toast(error.message);
			return false;
		} finally {
			notePresence(-1);
		}
	}

	function openChat(isNew) {
		shown = { phone: phone(), count: 0 };
		byId('list').close();
		byId('draft').value = (isNew && sandbox.demo?.linkText) || '';
		log.replaceChildren(note(FIRST_STEP));
	}

	function draw(messages) {
		if (shown.phone !== phone() || messages.length < shown.count) openChat(messages.length === 0);
		for (; shown.count < messages.length; shown.count++) {
			const message = messages[shown.count];
			const date = times.dateOf(message.at);
			if (date !== shown.date) log.append(note(dateInWords(date)));
			shown.date = date;
			const tap = (option) => send({ tap: option.id, quotedId: message.id });
			log.append(bubble(message, { hour: times.hourOf(message.at), tap }));
		}
		log.scrollTop = log.scrollHeight;
	}

	startComposer(send);
	notePresence(0);
	byId('list').onkeydown = ({ key }) => key === 'Escape' && byId('list').close();
	byId('list').onclick = ({ target }) => target === byId('list') && target.close();
	return liveView(() => `/whatsapp/chat?to=${encodeURIComponent(phone())}`, draw);
}
