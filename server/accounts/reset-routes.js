import { html } from 'ghtml';
import { newPasswordSchema, PASSWORD_LIMITS } from '#schemas/account';
import { acceptForms, field } from '#server/pages/forms';
import { mailTo, sendBadLink, sendPage } from '#server/pages/layout';
import { TAKES_CREDENTIALS } from './address-limit.js';
import { isResetToken, resetPassword } from './password-reset.js';

const formPage = (error) => ({
	title: 'Elige una contraseña nueva',
	body: html`<p>Al guardarla se cerrará tu sesión en todos tus teléfonos.</p>
		<form method="post">
			!${field({
				name: 'password',
				label: `Contraseña nueva (${PASSWORD_LIMITS.min} caracteres o más)`,
				type: 'password',
				autocomplete: 'new-password',
				error,
			})}
			<button>Guardar contraseña</button>
		</form>`,
});

const DONE_PAGE = {
	title: 'Tu contraseña cambió',
	body: html`<p>Abre la app Citas e inicia sesión con tu contraseña nueva.</p>`,
};

export async function resetRoutes(app, { core }) {
	await acceptForms(app);

	const sendSpent = (reply) =>
		sendBadLink(
			reply,
			html`Sirve una sola vez y dura 24 horas. Pide otro en !${mailTo(core.settings.operatorEmail)}.`,
		);

	const open = { config: { public: true }, schema: { summary: 'The password reset page' } };
	app.get('/restablecer/:token', open, async ({ params }, reply) =>
		(await isResetToken(core, params.token)) ? sendPage(reply, formPage()) : sendSpent(reply),
	);

	const submit = { config: TAKES_CREDENTIALS, schema: { summary: "The reset page's form" } };
	app.post('/restablecer/:token', submit, async (request, reply) => {
		const { token } = request.params;
		if (!(await isResetToken(core, token))) return sendSpent(reply);
		const { data: password, error } = newPasswordSchema.safeParse(request.body?.password);
		if (error) return sendPage(reply.code(400), formPage(error.issues[0].message));
		const changed = await resetPassword(core, token, password);
		return changed ? sendPage(reply, DONE_PAGE) : sendSpent(reply);
	});
}
