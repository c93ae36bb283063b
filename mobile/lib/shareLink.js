import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { notify, notifyFailure } from './notify';

const invitationText = ({ displayName, link }) =>
	`Hola, ya puedes agendar, cambiar o cancelar tu cita con ${displayName} por WhatsApp, a cualquier hora. Solo abre este link y envía el mensaje: ${link}`;

async function copy(text, confirmation) {
	if (await Clipboard.setStringAsync(text)) notify(confirmation);
	else notifyFailure('No se pudo copiar. Selecciona el link y cópialo a mano.');
}

export const copyLink = (me) => copy(me.link, 'Link copiado');

export async function shareLink(me) {
	const message = invitationText(me);
	if (Platform.OS === 'web') await copy(message, 'Mensaje copiado. Pégalo en WhatsApp.');
	else await Share.share({ message }).catch(() => notifyFailure('No se pudo compartir el link.'));
}
