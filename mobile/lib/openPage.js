import { openBrowserAsync } from 'expo-web-browser';
import { notifyFailure } from './notify';
import { SERVER_URL } from './serverUrl';

export const PRIVACY_URL = `${SERVER_URL}/privacidad`;
export const TERMS_URL = `${SERVER_URL}/terminos`;

/** Shows a web page over the app, so that a half-filled form is still there afterwards. */
export const openPage = (url) =>
	openBrowserAsync(url).catch(() => notifyFailure('No se pudo abrir la página.'));
