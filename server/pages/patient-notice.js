import { html } from 'ghtml';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ARCO_TERMS, operatorDetails, PROVIDERS, versionLine } from './legal.js';

/** Kept with each patient's consent. Change it whenever this page or the chat's summary changes. */
export const PATIENT_NOTICE_VERSION = '2027-01';

export const patientNoticeUrl = (settings, linkCode) => `${settings.publicUrl}/aviso/${linkCode}`;

function controller({ displayName, address, contactPhone }, settings) {
	const phone = contactPhone && parsePhoneNumberFromString(contactPhone).formatInternational();
	const domicile = address
		? `con domicilio en ${address}`
		: `con domicilio para notificaciones en ${settings.operatorAddress}`;
	return html`<strong>${displayName}</strong>, ${domicile}${phone && ` y teléfono ${phone}`}`;
}

/** A practice's full notice: the professional controls their patients' data, and we process it. */
export const patientNotice = (practice, settings) => ({
	title: 'Aviso de privacidad para pacientes',
	body: html`<div class="card">
			<p>
				${practice.displayName} usa tu nombre, tu número y tus mensajes solo para agendar y
				recordarte tus citas, y para responderte.
			</p>
			<p>
				En el chat de WhatsApp, escribe <strong>MIS DATOS</strong> para verlos, corregirlos o
				borrarlos, o <strong>BAJA</strong> para no recibir más mensajes.
			</p>
		</div>
		<h2>Quién es responsable de tus datos</h2>
		<p>!${controller(practice, settings)}.</p>
		<p>
			El asistente lo opera !${operatorDetails(settings)}, que trata tus datos solo por cuenta del
			consultorio.
		</p>
		<h2>Qué datos se usan</h2>
		<ul>
			<li>Tu número o identificador de WhatsApp y el nombre que nos des.</li>
			<li>Los mensajes de la conversación. No se guardan audios, fotos ni archivos.</li>
			<li>La fecha, la modalidad y el estado de tus citas.</li>
			<li>La fecha de tu consentimiento y el mensaje con que lo diste.</li>
		</ul>
		<p>
			Tus citas y lo que escribas pueden revelar tu estado de salud, así que se tratan como
			<strong>datos personales sensibles</strong>. No se forma un expediente clínico, y para agendar
			no necesitas contar síntomas.
		</p>
		<h2>Para qué</h2>
		<ul>
			<li>Agendar, cambiar, confirmar y cancelar tus citas.</li>
			<li>Enviarte recordatorios y avisos sobre ellas.</li>
			<li>Que el profesional lea la conversación y te responda.</li>
		</ul>
		<p>
			Todo esto requiere tu consentimiento expreso, que das al responder «Acepto». Si la cita es
			para un menor de edad, lo da su madre, padre o tutor. Tus datos no se venden ni se usan para
			publicidad o para entrenar modelos.
		</p>
		<p>
			Te atiende un asistente automático que no da consejo médico. Escribe «hablar con el
			profesional» cuando quieras. En una emergencia, llama al 911.
		</p>
		<h2>Quién más interviene</h2>
		<p>
			Tus datos no se transfieren a terceros, salvo que lo exija la ley. Para dar el servicio
			intervienen estos proveedores, que pueden estar fuera de México:
		</p>
		!${PROVIDERS}
		<h2>Cuánto tiempo se guardan</h2>
		<p>
			Si no aceptas, solo se guardan tu número y tus mensajes, y se borran a los 30 días. Si
			aceptas, se guardan hasta que pidas borrarlos o el consultorio los borre o cierre su cuenta.
			Después solo puede quedar una constancia sin nombre: una huella (hash) de tu número con las
			fechas de consentimiento y de borrado. Si el consultorio cierra su cuenta, las citas ya
			anotadas permanecen en su calendario.
		</p>
		<h2>Cómo limitar su uso</h2>
		<p>
			Escribe <strong>BAJA</strong> y el consultorio dejará de enviarte recordatorios y avisos.
			Escribe <strong>ALTA</strong> para recibirlos de nuevo.
		</p>
		<h2>Tus derechos ARCO</h2>
		<p>
			Puedes acceder a tus datos, rectificarlos, cancelarlos, oponerte a su uso o revocar tu
			consentimiento. Escribe <strong>MIS DATOS</strong> en el mismo chat, o entrega un escrito en
			el domicilio del responsable. Indica tu nombre y qué necesitas; se te puede pedir una
			identificación.
		</p>
		!${ARCO_TERMS}
		<h2>Cambios a este aviso</h2>
		<p>Se publican en esta misma página. Para cualquier uso nuevo se te pedirá consentimiento.</p>
		!${versionLine(PATIENT_NOTICE_VERSION)}`,
});
