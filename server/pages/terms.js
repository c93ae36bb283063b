import { html } from 'ghtml';
import { PRODUCTS, TRIAL_DAYS } from '#schemas/billing';
import { pageUrls } from './addresses.js';
import { operatorDetails, PROVIDERS, versionLine } from './legal.js';

function priceLine({ label, price, currency }) {
	const amount = price.toLocaleString('es-MX', { style: 'currency', currency });
	return html`<li>${label}: ${amount} ${currency}, con impuestos.</li>`;
}

export const terms = (settings) => ({
	title: 'Términos de uso',
	body: html`<p>
			Citas es un servicio de !${operatorDetails(settings)}. Al crear una cuenta aceptas estos
			términos.
		</p>
		<h2>El servicio</h2>
		<p>
			Un asistente automático atiende a tus pacientes por WhatsApp: agenda, cambia y cancela citas
			en tu Google Calendar y envía recordatorios. Es una herramienta administrativa. No es un
			dispositivo médico, un expediente clínico ni un servicio de emergencias, y no diagnostica ni
			receta.
		</p>
		<p>
			El asistente puede no entender un mensaje, incluso uno urgente, y WhatsApp, Google o las
			notificaciones pueden fallar. Revisa tus conversaciones con regularidad: la atención de tus
			pacientes es tu responsabilidad.
		</p>
		<h2>Tu cuenta</h2>
		<p>
			Es para profesionales de la salud mayores de edad. Mantén tus datos al día y tu contraseña en
			secreto. No uses el servicio para publicidad, mensajes no solicitados ni nada contrario a la
			ley o a las políticas de WhatsApp; si lo haces, podemos cerrar tu cuenta.
		</p>
		<h2>Citas Pro</h2>
		<p>El asistente, las citas nuevas y los recordatorios requieren Pro:</p>
		<ul>
			!${PRODUCTS.map(priceLine)}
		</ul>
		<p>
			El plan mensual empieza con ${TRIAL_DAYS} días gratis, una vez por cuenta. Nada se te cobra
			sin tu autorización. Una suscripción comprada en App Store o Google Play se renueva sola hasta
			que la canceles ahí; un periodo contratado directamente con nosotros no se renueva solo. Sin
			Pro conservas el acceso a tu agenda, tus conversaciones y tus pacientes.
		</p>
		<h2>Los datos de tus pacientes</h2>
		<p>
			Tú eres el responsable de esos datos, y nosotros la persona encargada. Los tratamos solo para
			darte el servicio y según tus instrucciones, los mantenemos seguros y confidenciales, no
			reclamamos su propiedad y te avisamos sin demora si sufren una vulneración.
		</p>
		<p>
			Publicamos en tu nombre un aviso de privacidad para tus pacientes y les pedimos su
			consentimiento. A ti te toca revisar ese aviso y responder sus solicitudes ARCO en un máximo
			de 20 días hábiles; la app te permite exportar, corregir y borrar sus datos. Autorizas que
			intervengan estos proveedores:
		</p>
		!${PROVIDERS}
		<h2>Terminar</h2>
		<p>
			Puedes <a href="${pageUrls(settings).deletion}">eliminar tu cuenta</a> cuando quieras. Se
			borran también los datos de tus pacientes, así que exporta antes lo que necesites.
		</p>
		<h2>Cambios y ley aplicable</h2>
		<p>
			Publicamos los cambios en esta página. Rigen las leyes federales de México, y puedes acudir a
			Profeco (55 5568 8722 u 800 468 8722). Consulta también el
			<a href="${pageUrls(settings).privacy}">aviso de privacidad</a>.
		</p>
		!${versionLine('2027-01')}`,
});
