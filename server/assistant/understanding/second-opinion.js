import { classify } from './classifier/classifier.js';
import { findPersonNames } from './name.js';
import { has, hide, reach, without } from './text/phrases.js';

// The probability at which the classifier overrules each kind of verdict of the rules.
const EMERGENCY_OVER = { nothing: 0.22, clinical: 0.32, weak: 0.4, firm: 0.5, veryFirm: 0.6 };
const HEALTH_OVER = { nothing: 0.35, weak: 0.5, firm: 0.62, veryFirm: 0.8 };
const HINTED_SHARE = 0.45;
const ASIDE_DISCOUNT = 0.25;
const TELLING_LENGTH = 6;
const DOUBT_PER_WORD_SHORT = 0.12;
const SHORTEST_ASIDE = 4;
const SURE_OF_HEALTH = 0.75;
const SUGGESTS_AT = 0.35;
const OVERRULES_GUESS_AT = 0.6;

// It never cancels or opts out: the patient gets their appointment with its buttons, or a person.
const HARMLESS_STAND_IN = { cancel: 'my_appointment', opt_out: 'human' };

const healthIn = ({ emergency, clinical }) => emergency + clinical;

/** What the patient says beside their request, where a symptom would be drowned out by it. */
function asideOf(tokens) {
	const thoughts = [];
	tokens.forEach((token, at) => {
		if (token.opensClause || reach('newThought', tokens, at) > at) thoughts.push([]);
		thoughts.at(-1).push(token);
	});
	const asides = thoughts.filter((thought) => !has('routineBusiness', thought));
	return asides.length < thoughts.length ? asides.flat() : [];
}

// A few words say little, so with no health word among them the classifier must be surer.
const doubtAt = (length) => DOUBT_PER_WORD_SHORT * Math.max(0, TELLING_LENGTH - length);

function footingOf({ intent, isWeak }) {
	if (intent === 'clinical') return 'clinical';
	if (isWeak) return intent === 'other' ? 'nothing' : 'weak';
	return ['human', 'complaint', 'name'].includes(intent) ? 'veryFirm' : 'firm';
}

function suggestion(odds, ruled, expecting) {
	const [likeliest, probability] = Object.entries(odds)
		.filter(([intent]) => intent !== 'emergency' && intent !== 'clinical')
		.reduce((best, entry) => (entry[1] > best[1] ? entry : best));
	if (probability < (ruled.intent === 'other' ? SUGGESTS_AT : OVERRULES_GUESS_AT)) return ruled;
	const isAboutSlots = ['answer', 'cancel', 'reschedule'].includes(likeliest);
	if (expecting === 'slot' && isAboutSlots) return { intent: 'more_options' };
	if (likeliest === 'answer') return ruled;
	return { intent: HARMLESS_STAND_IN[likeliest] ?? likeliest };
}

/** Lets the classifier escalate what the rules found, or fill in where they found little. */
export function withSecondOpinion(ruled, { tokens, expecting }) {
	if (ruled.intent === 'emergency') return ruled;
	const meant = without(
		'figureOfSpeech',
		without('kindOfVisit', hide(tokens, findPersonNames(tokens))),
	);
	const length = meant.filter(({ forms }) => forms.length).length;
	if (!length) return ruled;
	const odds = classify(meant);
	const footing = footingOf(ruled);
	const doubt = footing === 'clinical' || ruled.isHinted ? 0 : doubtAt(length);
	if (odds.emergency >= EMERGENCY_OVER[footing] + 2 * doubt) {
		return { intent: 'emergency' };
	}
	if (ruled.intent === 'clinical') return ruled;
	const aside = asideOf(meant);
	const healthAside =
		aside.length < SHORTEST_ASIDE
			? 0
			: healthIn(classify(aside)) - ASIDE_DISCOUNT - doubtAt(aside.length) / 2;
	const health = Math.max(healthIn(odds), healthAside);
	const needed = HEALTH_OVER[footing] * (ruled.isHinted ? HINTED_SHARE : 1) + doubt;
	const isGrave = odds.emergency >= EMERGENCY_OVER.clinical + 2 * doubt;
	if (health >= needed && isGrave) return { intent: 'emergency' };
	if (health >= needed)
		return { intent: 'clinical', unsure: !ruled.isHinted && health < SURE_OF_HEALTH };
	return ruled.isWeak ? suggestion(odds, ruled, expecting) : ruled;
}
