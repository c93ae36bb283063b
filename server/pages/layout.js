import { readFileSync } from 'node:fs';
import { html } from 'ghtml';

const STYLE = readFileSync(new URL('./page.css', import.meta.url), 'utf8');

/** ghtml escapes every value unless it follows a "!". `title` is text; `body` is markup. */
export const sendPage = (reply, { title, body }) =>
	reply
		.type('text/html; charset=utf-8')
		.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' })
		.send(
			html`<!doctype html>
				<html lang="es-MX">
					<head>
						<meta charset="utf-8" />
						<meta name="viewport" content="width=device-width, initial-scale=1" />
						<link rel="icon" href="data:," />
						<title>${title} · Citas</title>
						!${`<style>${STYLE}</style>`}
					</head>
					<body>
						<header>Citas</header>
						<main>
							<h1>${title}</h1>
							!${body}
						</main>
					</body>
				</html>`,
		);

/** The same page whatever is wrong with the link, so that it reveals nothing. */
export const sendBadLink = (reply, advice) =>
	sendPage(reply.code(404), { title: 'Este enlace no es válido', body: html`<p>!${advice}</p>` });

export const mailTo = (email) => html`<a href="mailto:${email}">${email}</a>`;
