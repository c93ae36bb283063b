import { html } from 'ghtml';
import { z } from 'zod';
import { signInSchema } from '#schemas/account';
import { Refusal } from '#server/http/refusal';
import { pageUrls } from '#server/pages/addresses';
import { acceptForms, field } from '#server/pages/forms';
import { mailTo, sendPage } from '#server/pages/layout';
import { TAKES_CREDENTIALS } from './address-limit.js';
import { deleteAccount } from './deletion.js';
import { checkPassword } from './sign-in.js';

const CONFIRM = 'Escribe ELIMINAR para confirmar';

const deletionForm = signInSchema.extend({
	confirmation: z.string(`${CONFIRM}.`).regex(/^\s*eliminar\s*$/i, `${CONFIRM}.`),
});

const FIELDS = [
	{ name: 'email', label: 'Correo', type: 'email', autocomplete: 'username' },
	{ name: 'password', label: 'Contraseña', type: 'password', autocomplete: 'current-password' },
	{ name: 'confirmation', label: CONFIRM, type: 'text', autocomplete: 'off' },
];

const STORE_NOTE = html`<p>
	Eliminar la cuenta no cancela una suscripción: cancélala en
	<a href="https://apps.apple.com/account/subscriptions">App Store</a> o en
	<a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</p>`;

const formPage = (settings, { typed, errors = {} } = {}) => ({
	title: 'Elimina tu cuenta de Citas',
	body: html`<p>
			Se borran de inmediato, y para siempre, tu perfil, tus pacientes, sus mensajes y citas, y
			nuestro acceso a tu Google Calendar. Los eventos se quedan en tu calendario. Tus pacientes no
			reciben aviso ni más recordatorios; si necesitas sus datos, expórtalos antes desde la app.
		</p>
		!${STORE_NOTE}
		<form method="post" action="#formulario" id="formulario">
			!${FIELDS.map((input) =>
				field({ ...input, value: typed?.[input.name], error: errors[input.name]?.[0] }),
			)}
			<button class="destructive">Eliminar mi cuenta</button>
		</form>
		<h2>Si entras con Google u olvidaste tu contraseña</h2>
		<p>
			Elimínala desde Ajustes en la app, o escribe a !${mailTo(settings.operatorEmail)} desde el
			correo de tu cuenta.
		</p>
		<h2>Qué conserva ${settings.operatorName}</h2>
		<p>
			Solo constancias sin nombre: fechas de consentimiento y de borrado, junto a una huella (hash)
			del teléfono de los pacientes que hayas borrado antes y, si aceptaste novedades, de tu correo.
			Más en el
			<a href="${pageUrls(settings).privacy}">aviso de privacidad</a>.
		</p>`,
});

/** Google Play requires a way to delete an account that works without the app. */
export async function deletionRoutes(app, { core }) {
	await acceptForms(app);

	const open = { config: { public: true }, schema: { summary: 'The account deletion page' } };
	app.get('/eliminar-cuenta', open, async (request, reply) =>
		sendPage(reply, formPage(core.settings)),
	);

	const submit = { config: TAKES_CREDENTIALS, schema: { summary: "The deletion page's form" } };
	app.post('/eliminar-cuenta', submit, async ({ body: typed }, reply) => {
		const askAgain = (status, errors) =>
			sendPage(reply.code(status), formPage(core.settings, { typed, errors }));

		const { data, error } = deletionForm.safeParse(typed ?? {});
		if (error) return askAgain(400, z.flattenError(error).fieldErrors);
		try {
			const account = await checkPassword(core, data);
			await deleteAccount(core, account.id);
		} catch (refusal) {
			if (!(refusal instanceof Refusal)) throw refusal;
			return askAgain(refusal.status, { password: [refusal.message] });
		}
		return sendPage(reply, { title: 'Eliminamos tu cuenta', body: STORE_NOTE });
	});
}
