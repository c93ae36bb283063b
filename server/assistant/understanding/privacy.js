import { readKeyword } from './keyword.js';
import { consistsOf, has, without } from './text/phrases.js';

/** A wish for no more messages wins `privacy`, so a data request beside it is also given apart. */
export function readPrivacy(tokens, expecting) {
	const meant = without('notPrivacy', tokens);
	const optsOut = readKeyword(tokens) === 'stop' || has('optingOut', meant);
	const asked = expecting === 'consent' ? without('withholdingData', meant) : meant;
	const asksForData = has('dataRights', asked) || consistsOf(['myData'], tokens);
	return { privacy: optsOut ? 'opt_out' : asksForData && 'data_rights', asksForData };
}
