import { html } from 'ghtml';
import { marketingWording } from '#schemas/marketing';

// No page names the address: a forwarded email must not show whose link it was.

const ALERTS_GO_ON = html`<p class="muted">
	Tu cuenta, tu suscripción y los avisos de tus citas no cambian.
</p>`;

const stopButton = (url) =>
	html`<form method="post" action="${url}"><button>Dejar de recibir correos</button></form>`;

export const askPage = (url) => ({
	title: '¿Dejar de recibir novedades?',
	body: html`<p>Si lo confirmas, ya no te enviaremos correos con novedades y ofertas de Citas.</p>
		!${stopButton(url)} !${ALERTS_GO_ON}`,
});

export const resumedPage = (url) => ({
	title: 'Seguirás recibiendo novedades',
	body: html`<p>Puedes darte de baja cuando quieras, aquí o en Ajustes.</p>
		!${stopButton(url)}`,
});

const undoOffer = (url, privacyUrl) =>
	html`<h2>¿Fue un error?</h2>
		<p>${marketingWording()} <a href="${privacyUrl}">Aviso de privacidad</a></p>
		<form method="post" action="${url}/deshacer">
			<button class="secondary">Volver a recibirlos</button>
		</form>`;

export const stoppedPage = (url, { canUndo, privacyUrl }) => ({
	title: 'Te diste de baja',
	body: html`<p>Ya no recibirás correos con novedades y ofertas de Citas.</p>
		!${ALERTS_GO_ON}
		!${
			canUndo
				? undoOffer(url, privacyUrl)
				: html`<p class="muted">Puedes volver a activarlos en Ajustes, en la app.</p>`
		}`,
});
