import { liveView } from './api.js';
import { byId, element } from './dom.js';
import { dateInWords } from './time.js';

const PUSHES_SHOWN = 30;

export function showDemoSignIn(demo) {
	const facts = demo
		? { Consultorio: demo.displayName, Correo: demo.email, Contraseña: demo.password }
		: { 'Sin demo': 'Crea una cuenta por la API y pega su link en el chat.' };
	// A sandbox without the demo has no web build either.
	byId('open-app').hidden = !demo;
	byId('demo').replaceChildren(
		...Object.entries(facts).flatMap(([name, value]) => [
			element('dt', {}, name),
			element('dd', {}, value),
		]),
	);
}

export function startPushes({ times }) {
	function pushRow({ title, body, at }) {
		const day = dateInWords(times.dateOf(at), { day: 'numeric', month: 'short' });
		const when = element('time', {}, `${day}, ${times.hourOf(at)}`);
		return element('li', {}, element('strong', {}, title), when, element('p', {}, body));
	}
	const none = 'Aún no hay. Prueba escribir «quiero hablar con una persona».';

	return liveView(
		() => '/push/sent',
		(pushes) => {
			const rows = pushes.slice(-PUSHES_SHOWN).reverse().map(pushRow);
			byId('pushes').replaceChildren(
				...(rows.length ? rows : [element('li', { className: 'hint' }, none)]),
			);
		},
	);
}
