import { existsSync } from 'node:fs';
import path from 'node:path';
import staticFiles from '@fastify/static';

const NOT_BUILT = `<!doctype html><html lang="es"><meta charset="utf-8">
<meta http-equiv="refresh" content="5"><meta name="viewport" content="width=device-width">
<title>Citas</title><p>La versión web de la app aún no está lista. La primera vez tarda uno o dos
minutos; la terminal muestra el avance. Mientras, <a href="/sandbox/">prueba el chat</a>.</p></html>`;

/** Serves the app's web build at /app/. It may appear, or be replaced, while the sandbox runs. */
export async function webAppRoutes(app, { webDir }) {
	await app.register(staticFiles, { root: webDir, serve: false, suppressWarning: true });

	app.get('/app', (_request, reply) => reply.redirect('/app/'));
	app.get('/app/*', (request, reply) => {
		if (!existsSync(path.join(webDir, 'index.html'))) {
			return reply.code(503).type('text/html').send(NOT_BUILT);
		}
		const file = request.params['*'];
		// Any other path is one of the app's own routes. Asset folders keep their packages' names.
		return reply.sendFile(path.extname(file) ? file : 'index.html', { dotfiles: 'allow' });
	});
}
