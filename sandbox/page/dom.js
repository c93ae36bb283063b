const TOAST_MS = 6000;
let toastTimer;

export const byId = (id) => document.getElementById(id);

/** Strings among the children become text, never markup. */
export function element(tag, properties, ...children) {
	const node = Object.assign(document.createElement(tag), properties);
	node.append(...children.filter(Boolean));
	return node;
}

export function icon(name) {
	const [svg, use] = ['svg', 'use'].map((tag) =>
		document.createElementNS('http://www.w3.org/2000/svg', tag),
	);
	use.setAttribute('href', `icons.svg#${name}`);
	svg.ariaHidden = 'true';
	svg.append(use);
	return svg;
}

export function toast(text) {
	byId('toast').textContent = text;
	clearTimeout(toastTimer);
	toastTimer = setTimeout(() => byId('toast').replaceChildren(), TOAST_MS);
}

/** Opens a dialog's form with these values. It closes when an action works, and else shows why. */
export function openForm(id, values, save) {
	const dialog = byId(id);
	const form = dialog.querySelector('form');
	const problem = form.querySelector('.error');
	for (const [name, value] of Object.entries(values)) {
		form.elements[name][typeof value === 'boolean' ? 'checked' : 'value'] = value;
	}

	async function attempt(action) {
		if (form.ariaBusy) return;
		form.ariaBusy = 'true';
		try {
			await action(Object.fromEntries(new FormData(form)));
			dialog.close();
		} catch (error) {
			problem.textContent = error.message;
		} finally {
			form.ariaBusy = null;
		}
	}

	form.onsubmit = (event) => {
		event.preventDefault();
		attempt(save);
	};
	form.querySelector('[data-close]').onclick = () => dialog.close();
	problem.replaceChildren();
	dialog.showModal();
	return attempt;
}
