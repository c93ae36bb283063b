import { html } from 'ghtml';
import { sendBadLink, sendPage } from '#server/pages/layout';
import { CALLBACK_PATH } from '#server/services/google/client';
import { returnAddresses, returnAddressOf } from './return-address.js';

const FORWARDED = ['state', 'code', 'error'];

// The button stays for browsers that open an app only on a tap.
const FORWARD_FRAGMENT = `
const link = document.getElementById('return');
const state = new URLSearchParams(location.hash.slice(1)).get('state');
const address = JSON.parse(link.dataset.addresses)[Number.parseInt(state, 10)];
if (address) {
	link.href = address + location.hash;
	location.replace(link.href);
}
`;

/**
 * Google accepts only an https redirect, so it returns here and we forward to the app. Nothing is
 * redeemed on the way: a code or ID token is worthless without what the app alone holds.
 */
export async function relayRoutes(app, { core: { settings } }) {
	const config = { public: true };
	const schema = { summary: "Forward Google's answer to the app" };

	app.get(CALLBACK_PATH, { config, schema }, async ({ query }, reply) => {
		if (query.state) {
			const address = returnAddressOf(settings, query.state);
			if (!address) return sendBadLink(reply, 'Vuelve a la app e intenta de nuevo.');
			const answer = FORWARDED.filter((name) => query[name]).map((name) => [name, query[name]]);
			return reply.redirect(`${address}?${new URLSearchParams(answer)}`);
		}
		// An ID token comes in the fragment, which only the browser sees.
		const addresses = returnAddresses(settings);
		return sendPage(reply, {
			title: 'Volviendo a Citas',
			body: html`<p>Si la app no se abre sola, toca el botón.</p>
				<a
					id="return"
					class="button"
					href="${addresses[0]}"
					data-addresses="${JSON.stringify(addresses)}"
					>Abrir la app</a
				>
				<script src="relay.js"></script>`,
		});
	});

	app.get('/oauth/google/relay.js', { config }, async (request, reply) =>
		reply.type('text/javascript').send(FORWARD_FRAGMENT),
	);
}
