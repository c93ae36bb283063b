import { AuthRequest } from 'expo-auth-session';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** Where the server's relay sends Google's answer. Google itself only ever sees the server. */
export const returnAddress = () =>
	Platform.OS === 'web' ? `${window.location.origin}/app/oauth` : 'citas://oauth';

const LATE_LINK_MS = 1500;

const CAUSES = {
	closed: 'La ventana de Google se cerró antes de terminar.',
	blocked: 'Tu navegador bloqueó la ventana de Google. Permite las ventanas emergentes.',
	unopened: 'No se pudo abrir la ventana de Google. Revisa que tengas un navegador instalado.',
	access_denied: 'No diste el permiso en la pantalla de Google.',
	refused: 'Google no aceptó la solicitud.',
};

const failure = (code) => Object.assign(new Error(CAUSES[code]), { code });

/** Android may report the window as dismissed just before it delivers the link that closed it. */
async function promptOnAndroid(request, url) {
	let subscription;
	const link = new Promise((resolve) => {
		subscription = Linking.addEventListener('url', (event) => {
			if (event.url.startsWith(request.redirectUri)) resolve(request.parseReturnUrl(event.url));
		});
	});
	try {
		const result = await request.promptAsync({}, { url });
		if (result.type !== 'dismiss') return result;
		return await Promise.race([
			link,
			new Promise((resolve) => setTimeout(resolve, LATE_LINK_MS, result)),
		]);
	} finally {
		subscription.remove();
	}
}

/** Opens the Google page that the server prepared, and resolves to the parameters of its answer. */
export async function askGoogle({ url, state }) {
	// The server holds the client id and the PKCE verifier; this request only waits and compares state.
	const request = new AuthRequest({
		clientId: '',
		redirectUri: returnAddress(),
		state,
		usePKCE: false,
	});
	const prompt =
		Platform.OS === 'android' ? promptOnAndroid(request, url) : request.promptAsync({}, { url });
	const { type, params } = await prompt.catch((error) => {
		throw failure(error.code === 'ERR_WEB_BROWSER_BLOCKED' ? 'blocked' : 'unopened');
	});
	if (type === 'success') return params;
	if (type !== 'error') throw failure('closed');
	throw failure(params.error === 'access_denied' ? 'access_denied' : 'refused');
}
