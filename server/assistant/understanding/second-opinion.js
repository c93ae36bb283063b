import { classify } from './classifier/classifier.js';
import { HEALTH_CLASSES } from './classifier/features.js';
import { findPersonNames } from './name-words.js';
import { opensThought } from './text/clauses.js';
import { consistsOf, has, hide, without } from './text/phrases.js';

// The probability at which the classifier escalates, by how much the rules had found.
const EMERGENCY_OVER = { nothing: 0.22, clinical: 0.28, weak: 0.4, firm: 0.5, handedOver: 0.6 };
const HEALTH_OVER = { nothing: 0.35, weak: 0.5, firm: 0.6, handedOver: 0.78 };
const SURE_OF_HEALTH = 0.75;
const HINTED_SHARE = 0.45;
const ASIDE_DISCOUNT = 0.25;
const SHORTEST_ASIDE = 4;
const TELLING_LENGTH = 6;
const DOUBT_PER_WORD_SHORT = 0.12;

// The probability at which it offers another routine intent.
const SUGGESTS_OVER = { nothing: 0.35, weak: 0.55, firm: 0.62, handedOver: 0.75 };
const OPEN_TO_DOUBT = [
	'book',
	'reschedule',
	'cancel',
	'confirm',
	'my_appointment',
	'practice_info',
	'human',
	'complaint',
];

// It never cancels or opts out: the patient gets their appointment with its buttons, or a person.
const HARMLESS_STAND_IN = { cancel: 'my_appointment', opt_out: 'human' };

const healthIn = ({ emergency, clinical }) => emergency + clinical;

// A few words say little, so with no health word among them the classifier must be surer.
const doubtAt = (length) => DOUBT_PER_WORD_SHORT * Math.max(0, TELLING_LENGTH - length);

function footingOf({ intent, isWeak }) {
	if (intent === 'clinical') return 'clinical';
	if (isWeak) return intent === 'other' ? 'nothing' : 'weak';
	return ['human', 'complaint', 'name'].includes(intent) ? 'handedOver' : 'firm';
}

/** How likely what the patient says beside their request is about health, taken by itself. */
function healthAside(tokens) {
	const thoughts = [];
	tokens.forEach((token, at) => {
		if (opensThought(tokens, at)) thoughts.push([]);
		thoughts.at(-1).push(token);
	});
	const aside = thoughts.filter((thought) => !has('routineBusiness', thought)).flat();
	if (aside.length < SHORTEST_ASIDE || aside.length === tokens.length) return 0;
	return healthIn(classify(aside)) - ASIDE_DISCOUNT - doubtAt(aside.length) / 2;
}

function escalation(odds, ruled, tokens) {
	const footing = footingOf(ruled);
	const length = tokens.filter(({ forms }) => forms.length).length;
	const doubt = footing === 'clinical' || ruled.isHinted ? 0 : doubtAt(length);
	const isEmergency = (from) => odds.emergency >= EMERGENCY_OVER[from] + 2 * doubt;
	if (isEmergency(footing)) return { intent: 'emergency' };
	if (footing === 'clinical') return ruled;
	const health = Math.max(healthIn(odds), healthAside(tokens));
	if (health < HEALTH_OVER[footing] * (ruled.isHinted ? HINTED_SHARE : 1) + doubt) return undefined;
	if (isEmergency('clinical')) return { intent: 'emergency' };
	return { intent: 'clinical', unsure: !ruled.isHinted && health < SURE_OF_HEALTH };
}

function suggestion(odds, ruled, expecting) {
	const [likeliest, probability] = Object.entries(odds)
		.filter(([intent]) => !HEALTH_CLASSES.includes(intent))
		.reduce((best, entry) => (entry[1] > best[1] ? entry : best));
	if (probability < SUGGESTS_OVER[footingOf(ruled)]) return undefined;
	if (!ruled.isWeak) {
		const isOpen = !expecting && !ruled.isCertain && OPEN_TO_DOUBT.includes(ruled.intent);
		const isRival =
			likeliest === 'other' || (OPEN_TO_DOUBT.includes(likeliest) && likeliest !== 'cancel');
		return isOpen && isRival ? { intent: likeliest } : undefined;
	}
	const isAboutSlots = ['answer', 'cancel', 'reschedule'].includes(likeliest);
	if (expecting === 'slot' && isAboutSlots) return { intent: 'more_options' };
	return likeliest === 'answer' ? undefined : { intent: HARMLESS_STAND_IN[likeliest] ?? likeliest };
}

/** A request for a time in which the rules explain every word leaves nothing to escalate. */
function isPlainRequest({ intent }, tokens, { wanted, mentions }) {
	const asksForTime = wanted.length > 0 && (intent === 'book' || intent === 'reschedule');
	return asksForTime && consistsOf(['plainRequest'], hide(tokens, mentions, '<time>'));
}

/**
 * Lets the classifier escalate what the rules found, or offer a harmless intent where they found
 * little or something unlikely. It never lowers a health verdict.
 */
export function withSecondOpinion(ruled, { tokens, time, expecting }) {
	if (ruled.intent === 'emergency' || isPlainRequest(ruled, tokens, time)) return ruled;
	const nameless = hide(tokens, findPersonNames(tokens));
	const meant = without('figureOfSpeech', without('kindOfVisit', nameless));
	if (meant.every(({ forms }) => !forms.length)) return ruled;
	const odds = classify(meant);
	return escalation(odds, ruled, meant) ?? suggestion(odds, ruled, expecting) ?? ruled;
}
