import { html } from 'ghtml';
import { mailTo } from './layout.js';

// Paragraphs that more than one of the legal pages carries.

export const operatorDetails = (settings) =>
	html`<strong>${settings.operatorName}</strong>, con domicilio en ${settings.operatorAddress},
		teléfono ${settings.operatorPhone} y correo !${mailTo(settings.operatorEmail)}`;

export const ARCO_TERMS = html`<p>
	Es gratuito. Recibirás respuesta en un máximo de 20 días hábiles y, si procede, se hará efectiva
	en los 15 días hábiles siguientes. Si no estás conforme, puedes acudir a la Secretaría
	Anticorrupción y Buen Gobierno.
</p>`;

export const PROVIDERS = html`<ul>
	<li>Meta, que transporta los mensajes de WhatsApp.</li>
	<li>
		Google, en cuyo calendario se anota cada cita con el nombre del paciente y la modalidad, sin
		teléfono ni mensajes.
	</li>
	<li>
		Expo, Apple y Google, que entregan las notificaciones al teléfono del profesional, sin nombres
		ni mensajes.
	</li>
	<li>El proveedor que aloja el servidor y la base de datos.</li>
</ul>`;

export const versionLine = (version) => html`<p class="muted">Versión ${version}</p>`;
