import { html } from 'ghtml';
import { pageUrls } from '#server/pages/addresses';
import { mailTo, sendBadLink, sendPage } from '#server/pages/layout';
import { latestConsent, setMarketingChoice } from './consent.js';
import { subscriberOf, unsubscribeUrl } from './unsubscribe-link.js';
import { askPage, resumedPage, stoppedPage } from './unsubscribe-pages.js';

// Links get forwarded, so one may take back its own withdrawal but never one made in the app.
const canUndo = (consent) => consent?.place === 'link' && !consent.optedIn;

async function unsubscribeRoutes(app, { core }) {
	const { db, keys, settings } = core;

	// One-click (RFC 8058) comes URL-encoded or multipart. The link says all, so any body will do.
	app.removeAllContentTypeParsers();
	app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => done(null));

	const refuse = (request, reply) =>
		sendBadLink(
			reply,
			html`Copia el enlace completo de tu correo. También puedes darte de baja en Ajustes, en la
			app, o escribiendo a !${mailTo(settings.operatorEmail)}.`,
		);
	app.setNotFoundHandler(refuse);

	/** Runs `act`, if there is one, and then shows the choice as it now stands. */
	function route(method, path, { summary, act, optedInPage = askPage }) {
		async function handler(request, reply) {
			const id = subscriberOf(keys, request.params.token);
			if (!id) return refuse(request, reply);
			if (act) await core.transact((tx) => act(tx, id));
			const consent = await latestConsent(db, id);
			const url = unsubscribeUrl(core, id);
			if (consent?.optedIn) return sendPage(reply, optedInPage(url));
			const privacyUrl = pageUrls(settings).privacy;
			return sendPage(reply, stoppedPage(url, { canUndo: canUndo(consent), privacyUrl }));
		}
		app.route({ method, url: path, config: { public: true }, schema: { summary }, handler });
	}

	// Mail scanners open every link, so a GET changes nothing.
	route('GET', '/:token', { summary: 'The unsubscribe page' });

	route('POST', '/:token', {
		summary: 'Unsubscribe, from the page or by RFC 8058 one-click',
		act: (tx, id) => setMarketingChoice(tx, id, false, 'link'),
	});

	route('POST', '/:token/deshacer', {
		summary: 'Undo an unsubscription that was made by link',
		optedInPage: resumedPage,
		async act(tx, id) {
			if (canUndo(await latestConsent(tx.db, id))) await setMarketingChoice(tx, id, true, 'link');
		},
	});
}

export async function marketingRoutes(app, { core }) {
	await app.register(unsubscribeRoutes, { core, prefix: '/baja' });
}
