import { classify } from './classifier/classifier.js';

// The probability at which the classifier overrules each kind of verdict of the rules.
const EMERGENCY_OVER = { nothing: 0.35, clinical: 0.5, weak: 0.55, firm: 0.75, handedOver: 0.75 };
const HEALTH_OVER = { nothing: 0.5, weak: 0.65, firm: 0.88, handedOver: 0.96 };
const SURE_OF_HEALTH = 0.7;
const SUGGESTS_AT = 0.35;
const OVERRULES_GUESS_AT = 0.6;

// It never cancels or opts out: the patient gets their appointment with its buttons, or a person.
const HARMLESS_STAND_IN = { cancel: 'my_appointment', opt_out: 'human' };

function footingOf({ intent, isWeak }) {
	if (intent === 'clinical') return 'clinical';
	if (isWeak) return intent === 'other' ? 'nothing' : 'weak';
	return intent === 'human' || intent === 'complaint' ? 'handedOver' : 'firm';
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
	const odds = classify(tokens.filter(({ forms }) => forms.length).map(({ word }) => word));
	const footing = footingOf(ruled);
	if (odds.emergency >= EMERGENCY_OVER[footing]) {
		return { intent: 'emergency' };
	}
	if (ruled.intent === 'clinical') return ruled;
	const health = odds.emergency + odds.clinical;
	if (health >= HEALTH_OVER[footing])
		return { intent: 'clinical', unsure: health < SURE_OF_HEALTH };
	return ruled.isWeak ? suggestion(odds, ruled, expecting) : ruled;
}
