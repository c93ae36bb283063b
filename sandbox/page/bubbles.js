import { byId, element, icon } from './dom.js';

const MARKUP = /(https?:\/\/\S*[^\s.,;:!?)]|(?<![\p{L}\d])\*\S(?:[^*\n]*\S)?\*(?![\p{L}\d]))/u;
const MEDIA = { audio: ['microphone', 'Nota de voz'], image: ['camera', 'Foto'] };

function formatted(text) {
	return text.split(MARKUP).map((part, position) => {
		if (position % 2 === 0) return part;
		if (part.startsWith('*')) return element('strong', {}, part.slice(1, -1));
		return element('a', { href: part, target: '_blank', rel: 'noreferrer' }, part);
	});
}

function mediaLabel(kind) {
	const [name, label] = MEDIA[kind] ?? ['list', 'Archivo'];
	return element('span', { className: 'media' }, icon(name), label);
}

function openList({ listLabel, options }, tap) {
	const row = (option) =>
		element(
			'button',
			{
				onclick() {
					byId('list').close();
					tap(option);
				},
			},
			element('span', {}, option.title),
			option.description && element('small', {}, option.description),
		);
	byId('list-title').textContent = listLabel;
	byId('list-rows').replaceChildren(...options.map(row));
	byId('list').show();
}

function choicesOf(message, tap) {
	const { listLabel, options = [] } = message;
	if (listLabel) {
		return [element('button', { onclick: () => openList(message, tap) }, icon('list'), listLabel)];
	}
	return options.map((option) => element('button', { onclick: () => tap(option) }, option.title));
}

/** One message of the chat. `tap` is called with the option that the patient chooses. */
export function bubble(message, { hour, tap }) {
	const { direction, kind = 'text', text, template } = message;
	const body = element(
		'p',
		{},
		!['text', 'tap'].includes(kind) && mediaLabel(kind),
		...formatted(text),
		element('time', {}, template ? `plantilla · ${hour}` : hour),
	);
	return element('div', { className: `bubble ${direction}` }, body, ...choicesOf(message, tap));
}
