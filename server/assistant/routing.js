// Pure: whose patient is writing, on a number that serves many practices.
import { isLinkCode, LINK_CODE_ALPHABET, LINK_CODE_LENGTH } from '#schemas/link-code';
import { MINUTE } from '#server/clock';
import { foldName } from '#server/patients/names';

const EXCHANGE_LASTS = 30 * MINUTE;
// A lookahead, so that a code run into its neighbours is still found.
const CODE_SHAPE = new RegExp(`(?=([${LINK_CODE_ALPHABET}]{${LINK_CODE_LENGTH}}))`, 'gi');

/** Everything in a text that could be a link code. Only one that exists counts. */
export const possibleCodes = (text) =>
	[...new Set([...text.matchAll(CODE_SHAPE)].map(([, code]) => code.toUpperCase()))].filter(
		isLinkCode,
	);

/** The code's digits must not be read as a day or an hour. */
export const withoutCodes = (text, codes) =>
	codes.reduce(
		(rest, code) => rest.replace(new RegExp(`(c[oó]digo:?\\s*)?${code}`, 'gi'), ' '),
		text,
	);

const latestBy = (threads, field) =>
	threads.reduce((latest, thread) => (thread[field] > latest[field] ? thread : latest));

/** Among the threads of someone who has several, the one that a message continues, if that is clear. */
export function threadContinued(threads, { keyword, now }) {
	const reminding = threads.filter(({ appointments }) =>
		appointments.some(({ remindedAt }) => remindedAt),
	);
	if (['confirm', 'cancel'].includes(keyword) && reminding.length > 0) {
		return reminding.length === 1 ? reminding[0] : null;
	}
	if (['stop', 'start'].includes(keyword)) return latestBy(threads, 'practiceWroteAt');

	const recent = latestBy(threads, 'patientWroteAt');
	const isOvertaken = threads.some(
		(other) => other !== recent && other.practiceWroteAt >= recent.patientWroteAt,
	);
	return now - recent.patientWroteAt < EXCHANGE_LASTS && !isOvertaken ? recent : null;
}

// Titles are shortened in a practice's name, and spelled out in a message.
const TITLES = {
	doctor: 'dr',
	doctora: 'dra',
	psicologo: 'psic',
	psicologa: 'psic',
	nutriologo: 'nut',
	nutriologa: 'nut',
	licenciado: 'lic',
	licenciada: 'lic',
};
const NAME_FOLLOWS = new Set(['con', ...Object.values(TITLES)]);
const MOST_WORDS_IN_AN_ANSWER = 5;

const wordsOf = (text) =>
	(foldName(text ?? '').match(/[a-z]{3,}|\bdr\b/g) ?? []).map((word) =>
		Object.hasOwn(TITLES, word) ? TITLES[word] : word,
	);

function bestMatch(threads, words) {
	const shared = (thread) =>
		wordsOf(thread.displayName).filter((word) => words.includes(word)).length;
	const [best, second] = threads.toSorted((one, other) => shared(other) - shared(one));
	return shared(best) > shared(second) ? best : null;
}

/** The thread named by a typed answer to "¿para qué consultorio?": its number, or part of its name. */
export function threadAnswered(threads, text) {
	const place = /^\W*(?:(?:el|la|opci[oó]n|n[uú]mero)\s+)*(\d{1,2})\W*$/i.exec(text);
	if (place) return threads[place[1] - 1] ?? null;
	const words = wordsOf(text);
	return words.length <= MOST_WORDS_IN_AN_ANSWER ? bestMatch(threads, words) : null;
}

/** The thread whose professional a message mentions, as in "una cita con el Dr. Salas". */
export function threadMentioned(threads, text) {
	const words = wordsOf(text);
	const names = words.filter(
		(word, at) => NAME_FOLLOWS.has(words[at - 1]) && !NAME_FOLLOWS.has(word),
	);
	return bestMatch(threads, names);
}
