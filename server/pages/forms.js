import formBody from '@fastify/formbody';
import { html } from 'ghtml';
import { sendPage } from './layout.js';

/** Makes a plugin's routes read HTML forms, and answer a person with a page when past a limit. */
export async function acceptForms(app) {
	await app.register(formBody);
	app.setErrorHandler((error, request, reply) => {
		if (error.status !== 429) throw error;
		const body = html`<p>${error.message}</p>`;
		return sendPage(reply.code(429), { title: 'Espera un momento', body });
	});
}

/** A labelled input with its error beside it. A password is never sent back. */
export function field({ name, label, type, autocomplete, value, error }) {
	const kept = type !== 'password' && typeof value === 'string' ? value : '';
	return html`<label for="${name}">${label}</label>
		<input
			id="${name}"
			name="${name}"
			type="${type}"
			value="${kept}"
			autocomplete="${autocomplete}"
			aria-invalid="${Boolean(error)}"
			aria-describedby="${name}-error"
			required
		/>
		<p id="${name}-error" class="error" role="alert">${error}</p>`;
}
