import { Readable } from 'node:stream';
import { z } from 'zod';
import { historyCsv, subscribersCsv, withdrawalsCsv } from '#server/marketing/lists';
import { sinceSchema } from '#server/marketing/since';

/** What `citas marketing … --data DIR` reads while this sandbox holds that directory. */
export function marketingRoutes(app, { core }) {
	const list = (path, schema, csvOf) =>
		app.get(`/sandbox/marketing/${path}`, { schema }, (request, reply) =>
			reply.type('text/csv; charset=utf-8').send(Readable.from(csvOf(request))),
		);

	list('export', {}, () => subscribersCsv(core));
	list('withdrawals', { querystring: z.object({ since: sinceSchema }) }, ({ query }) =>
		withdrawalsCsv(core, query.since),
	);
	list('history/:hash', { params: z.object({ hash: z.hash('sha256') }) }, ({ params }) =>
		historyCsv(core, params.hash),
	);
}
