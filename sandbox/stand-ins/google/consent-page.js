import { html } from 'ghtml';
import { includesCalendar } from './oauth.js';

const STYLE = `
* { box-sizing: border-box }
body { margin: 0; padding: 16px; background: #f0f4f9; color: #1f1f1f; font: 16px/1.45 Roboto, -apple-system, Inter, system-ui, sans-serif }
main { max-width: 440px; margin: 4vh auto; padding: 28px 24px; border-radius: 24px; background: #fff }
h1 { margin: 20px 0 8px; font-size: 26px; font-weight: 500; line-height: 1.2 }
.notice { margin: 0; padding: 10px 14px; border-radius: 10px; background: #fef3c7; color: #5c3d00; font-size: 14px }
label { display: block; margin-top: 20px; font-weight: 500 }
input[type=email] { width: 100%; margin-top: 6px; padding: 13px 14px; border: 1px solid #747775; border-radius: 6px; font: inherit }
.choice { display: flex; gap: 12px; align-items: center; min-height: 44px; margin-top: 12px; font-weight: 400 }
.choice input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: #0b57d0 }
.actions { display: flex; flex-direction: row-reverse; gap: 8px; margin-top: 28px }
button { min-height: 44px; padding: 0 24px; border: 0; border-radius: 22px; background: none; color: #0b57d0; font: inherit; font-weight: 500; cursor: pointer }
button:first-child { background: #0b57d0; color: #fff }
button:active { opacity: .8 }`;

const CALENDAR_CHOICES = `
<label class="choice"><input type="checkbox" name="calendar" checked>Ver, crear, cambiar y borrar eventos de tu calendario</label>
<label class="choice"><input type="checkbox" name="offline" checked>Mantener el acceso cuando no uses la app</label>
<p>Desmarca una casilla o cancela para probar cómo responde la app.</p>`;

/** The form posts to its own address, which still carries the request. */
export function consentPage({ scope, login_hint: account = '' }) {
	const wantsCalendar = includesCalendar(scope);
	const title = wantsCalendar ? 'Citas quiere acceder a tu calendario' : 'Inicia sesión en Citas';
	return html`<!doctype html>
		<html lang="es-MX">
			<head>
				<meta charset="utf-8" />
				<meta name="viewport" content="width=device-width, initial-scale=1" />
				<link rel="icon" href="data:," />
				<title>Simulación de Google</title>
				!${`<style>${STYLE}</style>`}
			</head>
			<body>
				<main>
					<p class="notice">
						<strong>Simulación.</strong> Esto no es Google: escribe cualquier correo, sin
						contraseña.
					</p>
					<h1>${title}</h1>
					<form method="post">
						<label for="account">Cuenta de Google</label>
						<input id="account" name="account" type="email" value="${account}" required autofocus />
						!${wantsCalendar ? CALENDAR_CHOICES : ''}
						<div class="actions">
							<button name="decision" value="allow">Permitir</button>
							<button name="decision" value="deny" formnovalidate>Cancelar</button>
						</div>
					</form>
				</main>
			</body>
		</html>`;
}

export function grantChosenIn({ decision, calendar, offline }) {
	if (decision !== 'allow') return 'deny';
	if (!calendar) return 'no_scope';
	return offline ? 'all' : 'no_refresh_token';
}

/** A code goes back in the query, and an ID token in the fragment. */
export function returnAddress({ redirect_uri: address, response_type: type }, answer) {
	const fields = new URLSearchParams(Object.entries(answer).filter(([, value]) => value));
	return `${address}${type === 'code' ? '?' : '#'}${fields}`;
}
