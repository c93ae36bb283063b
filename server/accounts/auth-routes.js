import { z } from 'zod';
import { signInSchema, signUpSchema } from '#schemas/account';
import { marketingChoice } from '#schemas/marketing';
import { lineOfText } from '#schemas/text';
import { forgetDevice } from '#server/alerts/devices';
import { TAKES_CREDENTIALS } from './address-limit.js';
import { signInWithGoogle } from './google-sign-in.js';
import { googleRedirectSchema, newState } from './return-address.js';
import { endSession } from './sessions.js';
import { signIn } from './sign-in.js';
import { createAccount } from './sign-up.js';

const googleStart = z.object({
	nonce: z.hash('sha256', { error: 'El nonce debe ser un SHA-256 en hexadecimal.' }).toLowerCase(),
	returnTo: z.string().optional(),
});

const googleProof = z.object({
	idToken: z.string('Falta el idToken de Google.'),
	nonceSecret: z.string('Falta el secreto del nonce.'),
	marketingOptIn: marketingChoice.optional(),
});

const signInOptions = (summary, body) => ({
	config: TAKES_CREDENTIALS,
	schema: { summary, body, response: { 200: z.object({ token: z.string() }) } },
});

export async function authRoutes(app, { core }) {
	app.post('/auth/signup', signInOptions('Create an account', signUpSchema), ({ body }) =>
		createAccount(core, body),
	);

	app.post('/auth/login', signInOptions('Sign in with a password', signInSchema), ({ body }) =>
		signIn(core, body),
	);

	app.post('/auth/google', signInOptions('Sign in or up with Google', googleProof), ({ body }) =>
		signInWithGoogle(core, body),
	);

	app.post(
		'/auth/google/start',
		{
			config: { public: true },
			schema: {
				summary: "Get the address of Google's sign-in",
				body: googleStart,
				response: { 200: googleRedirectSchema },
			},
		},
		async ({ body: { nonce, returnTo } }) => {
			const state = newState(core.settings, returnTo);
			return { url: core.google.signInUrl({ state, nonce }), state };
		},
	);

	app.post(
		'/auth/logout',
		{
			schema: {
				summary: 'End this session, with its sockets and pushes',
				body: z.object({ pushToken: lineOfText(200).nullish() }).nullish(),
				response: { 204: z.undefined() },
			},
		},
		async ({ professionalId, sessionId, body }, reply) => {
			await core.transact(async (tx) => {
				await endSession(tx, professionalId, sessionId);
				if (body?.pushToken) await forgetDevice(tx, professionalId, body.pushToken);
			});
			return reply.code(204).send();
		},
	);
}
