import { loadPractice, practicesWithCodes } from '#server/practice';
import { readWithoutContext } from './reading.js';
import {
	possibleCodes,
	threadAnswered,
	threadContinued,
	threadMentioned,
	withoutCodes,
} from './routing.js';

async function threadQuoted(db, threads, quotedId) {
	if (!quotedId || threads.length < 2) return null;
	const quoted = await db
		.selectFrom('messages')
		.select('conversationId')
		.where('waMessageId', '=', quotedId)
		.where(
			'conversationId',
			'in',
			threads.map(({ conversationId }) => conversationId),
		)
		.executeTakeFirst();
	return threads.find(({ conversationId }) => conversationId === quoted?.conversationId);
}

/** A button's code is nearly always that of a practice that came with the person's threads. */
function practicesCoded(db, codes, threads) {
	const own = threads.map(({ practice }) => practice);
	const isOwn = (code) => own.some(({ linkCode }) => linkCode === code);
	return codes.every(isOwn) ? own : practicesWithCodes(db, codes);
}

/**
 * Resolves the `practice`, if it can be told, and the message's `text` without link codes. With
 * `answersWhich`, the message only says whose the messages that we are holding are.
 */
export async function findPractice(db, message, threads, now) {
	const { tap } = message;
	const codes = tap ? [tap.linkCode] : possibleCodes(message.text);
	const coded = await practicesCoded(db, codes, threads);
	const known = codes.filter((code) => coded.some(({ linkCode }) => linkCode === code));
	const found = { text: withoutCodes(message.text, known), hasCode: !tap && known.length > 0 };
	const inThread = ({ practice }, more) => ({ ...found, ...more, practice });

	if (message.professionalId) {
		return { ...found, practice: await loadPractice(db, message.professionalId) };
	}
	const quoted = !tap && (await threadQuoted(db, threads, message.quotedId));
	if (quoted) return inThread(quoted);
	if (known.length > 0) {
		const practice = coded.find(({ linkCode }) => linkCode === known[0]);
		return {
			...found,
			practice,
			answersWhich: message.whichAskedAt > 0 && tap?.action === 'practice',
		};
	}
	// A button of a practice that is gone is for no other.
	if (tap || threads.length === 0) return found;
	if (threads.length === 1) return inThread(threads[0]);

	const { keyword, intent } = readWithoutContext(message.text, now);
	// Once a practice has written, a bare "2" answers that practice, not our question.
	const isAnswer = threads.every(({ practiceWroteAt }) => practiceWroteAt < message.whichAskedAt);
	const named = isAnswer && intent !== 'emergency' && threadAnswered(threads, message.text);
	if (named) return inThread(named, { answersWhich: true });
	const continued = threadContinued(threads, { keyword, now });
	const mentioned = threadMentioned(threads, message.text) ?? continued;
	return continued && mentioned === continued ? inThread(continued) : found;
}
