import { stringify } from 'csv-stringify/sync';
import { MARKETING_WORDINGS } from '#schemas/marketing';
import { unsubscribeUrl } from './unsubscribe-link.js';

const BATCH = 1000;

const CSV_FORMAT = {
	record_delimiter: 'windows',
	escape_formulas: true,
	// Where Excel splits on semicolons, an unquoted one would start a new cell.
	quoted_match: ';',
	cast: { boolean: String, date: (date) => date.toISOString() },
};

/** Yields CSV text a batch at a time, by keyset on `key`, so memory does not grow with the list. */
async function* csvOf(query, key, columns) {
	// Without the byte order mark, Excel reads UTF-8 as its own code page and breaks the accents.
	yield stringify([Object.keys(columns)], { ...CSV_FORMAT, bom: true });
	const cells = Object.values(columns);
	const batch = query.select(`${key} as key`).orderBy(key).limit(BATCH);
	let rows = await batch.execute();
	while (rows.length > 0) {
		yield stringify(
			rows.map((row) => cells.map((cell) => cell(row))),
			CSV_FORMAT,
		);
		rows = await batch.where(key, '>', rows.at(-1).key).execute();
	}
}

/** The professionals who are opted in now, each with the entry that proves it. */
export function subscribersCsv(core) {
	const subscribers = core.db
		.selectFrom('professionals as p')
		.innerJoinLateral(
			(eb) =>
				eb
					.selectFrom('marketingConsents')
					.select(['emailSha256', 'place', 'wordingVersion', 'changedAt'])
					.whereRef('professionalId', '=', 'p.id')
					.orderBy('id', 'desc')
					.limit(1)
					.as('consent'),
			(join) => join.onTrue(),
		)
		.select(['p.id', 'p.email', 'p.emailVerified', 'p.displayName'])
		.selectAll('consent')
		.where('p.marketingOptIn', '=', true);

	return csvOf(subscribers, 'p.id', {
		name: (row) => row.displayName,
		email: (row) => row.email,
		email_verified: (row) => row.emailVerified,
		unsubscribe_url: (row) => unsubscribeUrl(core, row.id),
		consented_at: (row) => row.changedAt,
		consent_place: (row) => row.place,
		wording_version: (row) => row.wordingVersion,
		wording: (row) => MARKETING_WORDINGS[row.wordingVersion](row.email),
		email_sha256: (row) => row.emailSha256,
	});
}

/** Addresses whose last word, given at `since` or later, is a withdrawal or a deleted account. */
export function withdrawalsCsv({ db }, since) {
	const withdrawals = db
		.selectFrom('marketingConsents as entry')
		.select(['email', 'emailSha256', 'place', 'changedAt'])
		.where('optedIn', '=', false)
		.where('changedAt', '>=', since)
		.where(({ not, exists, selectFrom }) =>
			not(
				exists(
					selectFrom('marketingConsents as newer')
						.select('newer.id')
						.whereRef('newer.emailSha256', '=', 'entry.emailSha256')
						.whereRef('newer.id', '>', 'entry.id'),
				),
			),
		);

	return csvOf(withdrawals, 'entry.id', {
		withdrawn_at: (row) => row.changedAt,
		place: (row) => row.place,
		email: (row) => row.email,
		email_sha256: (row) => row.emailSha256,
	});
}

/** Every entry for one address, found by its hash so that a deleted account's are included. */
export function historyCsv({ db }, emailSha256) {
	const entries = db
		.selectFrom('marketingConsents as entry')
		.select(['optedIn', 'place', 'wordingVersion', 'changedAt'])
		.where('emailSha256', '=', emailSha256);

	return csvOf(entries, 'entry.id', {
		changed_at: (row) => row.changedAt,
		opted_in: (row) => row.optedIn,
		place: (row) => row.place,
		wording_version: (row) => row.wordingVersion,
	});
}
