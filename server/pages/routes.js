import { isLinkCode } from '#schemas/link-code';
import { practicesWithCodes } from '#server/practice';
import { sendBadLink, sendPage } from './layout.js';
import { patientNotice } from './patient-notice.js';
import { privacyNotice } from './privacy-notice.js';
import { terms } from './terms.js';

export async function pageRoutes(app, { core: { db, settings } }) {
	const page = (summary) => ({ config: { public: true }, schema: { summary } });

	app.get('/privacidad', page('The privacy notice for professionals'), async (request, reply) =>
		sendPage(reply, privacyNotice(settings)),
	);

	app.get('/terminos', page('The terms of use'), async (request, reply) =>
		sendPage(reply, terms(settings)),
	);

	app.get('/aviso/:linkCode', page("A practice's notice for patients"), async (request, reply) => {
		const linkCode = request.params.linkCode.toUpperCase();
		const [practice] = isLinkCode(linkCode) ? await practicesWithCodes(db, [linkCode]) : [];
		if (!practice?.displayName) {
			return sendBadLink(
				reply,
				'Abre el enlace completo que recibiste en el chat de tu consultorio.',
			);
		}
		return sendPage(reply, patientNotice(practice, settings));
	});
}
