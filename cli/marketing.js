import { pipeline } from 'node:stream/promises';
import { sha256 } from '#server/keys';
import { sinceSchema } from '#server/marketing/since';
import { checkedBy, DATA_OPTION, EMAIL_ARGUMENT } from './arguments.js';
import { withCore } from './open.js';

async function print(chunks) {
	try {
		await pipeline(chunks, process.stdout, { end: false });
	} catch (error) {
		// The reader had enough, as `head` does.
		if (error.code !== 'EPIPE') throw error;
	}
}

/** A running sandbox holds its database, so its lists are fetched from it, at `path`. */
async function printList({ data }, path, csvOf) {
	const { runningSandboxUrl } = await import('#sandbox/directory');
	const sandboxUrl = data && (await runningSandboxUrl(data));
	if (sandboxUrl) {
		const response = await fetch(`${sandboxUrl}/sandbox/marketing/${path}`);
		if (!response.ok) throw new Error(`The running sandbox answered ${response.status}.`);
		return print(response.body);
	}
	const lists = await import('#server/marketing/lists');
	return withCore({ data }, (core) => print(csvOf(lists, core)));
}

export function addMarketingCommands(program) {
	const marketing = program.command('marketing').description('CSV lists for sending news by email');

	marketing
		.command('export')
		.description('the professionals who are opted in now, with proof and unsubscribe links')
		.option(...DATA_OPTION)
		.action((options) => printList(options, 'export', (lists, core) => lists.subscribersCsv(core)));

	marketing
		.command('withdrawals')
		.description('who withdrew or deleted their account, to clean an older list')
		.requiredOption('--since <date>', 'the day of that older export', checkedBy(sinceSchema))
		.option(...DATA_OPTION)
		.action(({ since, ...options }) =>
			printList(options, `withdrawals?since=${since.toISOString()}`, (lists, core) =>
				lists.withdrawalsCsv(core, since),
			),
		);

	marketing
		.command('history')
		.description("an address's whole consent record, even after its account was deleted")
		.argument(...EMAIL_ARGUMENT)
		.option(...DATA_OPTION)
		.action((email, options) =>
			printList(options, `history/${sha256(email)}`, (lists, core) =>
				lists.historyCsv(core, sha256(email)),
			),
		);
}
