import { html } from 'ghtml';
import { pageUrls } from './addresses.js';
import { mailTo } from './layout.js';
import { ARCO_TERMS, operatorDetails, PROVIDERS, versionLine } from './legal.js';

/** The service's own notice, for professionals: of their accounts, the operator is the controller. */
export const privacyNotice = (settings) => ({
	title: 'Aviso de privacidad',
	body: html`<p class="muted">
			Para profesionales que usan la app Citas. Si eres paciente, tu aviso es el que recibiste en el
			chat de tu consultorio.
		</p>
		<h2>Quién es responsable de tus datos</h2>
		<p>!${operatorDetails(settings)}.</p>
		<h2>Qué datos usamos</h2>
		<ul>
			<li>Tu correo y una huella (hash) de tu contraseña, o tu identificador de Google.</li>
			<li>
				Tu perfil: nombre, especialidad, dirección, modalidades, zona horaria, horarios, saludo y,
				si los das, teléfono y enlace de videollamada.
			</li>
			<li>El permiso para usar tu Google Calendar, que guardamos cifrado.</li>
			<li>El estado de tu suscripción y el identificador de tu teléfono para notificaciones.</li>
			<li>Tu decisión sobre las novedades por correo, con su fecha.</li>
		</ul>
		<p>No te pedimos datos sensibles ni de tarjetas. No usamos cookies ni rastreadores.</p>
		<h2>Para qué</h2>
		<p>
			Para darte el servicio: mantener tu cuenta, atender a tus pacientes en tu nombre, llevar tu
			agenda y avisarte cuando te necesiten. Quien tenga tu link puede ver tu nombre, dirección,
			horarios y teléfono de contacto.
		</p>
		<h2 id="novedades">Novedades y ofertas por correo</h2>
		<p>
			Son opcionales y solo te las enviamos si marcas la casilla. No afectan tu prueba ni tu precio.
			Puedes darte de baja en Ajustes o con el enlace de cada correo. De cada cambio guardamos la
			fecha, la pantalla, la versión del texto y el correo. Nunca escribimos a tus pacientes con
			publicidad.
		</p>
		<h2>Tu Google Calendar</h2>
		<p>
			Leemos los horarios de los eventos de tu calendario principal para saber cuándo estás libre, y
			creamos, movemos y borramos los eventos de tus citas. No guardamos el contenido de tus otros
			eventos. Estos datos no se usan para publicidad ni para entrenar modelos, conforme a la
			<a href="https://developers.google.com/terms/api-services-user-data-policy"
				>política de datos de usuario de las API de Google</a
			>, incluidos sus requisitos de uso limitado. Puedes retirar el permiso desde tu cuenta de
			Google.
		</p>
		<h2>Los datos de tus pacientes</h2>
		<p>
			Tú eres su responsable, y nosotros los tratamos por tu cuenta según los
			<a href="${pageUrls(settings).terms}">términos</a>.
		</p>
		<h2>Quién más interviene</h2>
		<p>
			No vendemos tus datos ni los transferimos, salvo que lo exija la ley. Nos apoyamos en estos
			proveedores, que pueden estar fuera de México, y en el que envíe las novedades si las
			aceptaste:
		</p>
		!${PROVIDERS}
		<h2>Cuánto tiempo los guardamos</h2>
		<p>
			Hasta que <a href="${pageUrls(settings).deletion}">elimines tu cuenta</a>. Si alguna vez
			aceptaste novedades, conservamos esas fechas con una huella (hash) de tu correo, como
			constancia y para no volver a escribirte.
		</p>
		<h2>Tus derechos ARCO</h2>
		<p>
			En Ajustes puedes ver, corregir y eliminar tus datos. Para acceder a ellos, rectificarlos,
			cancelarlos, oponerte a su uso, limitarlo o revocar tu consentimiento, también puedes escribir
			a !${mailTo(settings.operatorEmail)} desde el correo de tu cuenta, con tu nombre y lo que
			necesitas.
		</p>
		!${ARCO_TERMS}
		<h2>Cambios a este aviso</h2>
		<p>Se publican en esta misma página. Para cualquier uso nuevo te pediremos consentimiento.</p>
		!${versionLine('2027-01')}`,
});
