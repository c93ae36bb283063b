import { has, hide, reach, scan } from '../text/phrases.js';

const ROLE_OF_CUE = {
	wanting: 'wanted',
	refusing: 'refused',
	excepting: 'refused',
	replacing: 'old',
	existing: 'old',
	bygone: 'past',
	turning: 'wanted',
};
const CUES = Object.keys(ROLE_OF_CUE);
const FURTHEST_LEAD = 5;
const FURTHEST_TRAIL = 2;

/** Mentions that follow one another with nothing of substance between share one role. */
function runsOf(mentions, tokens) {
	const runs = [];
	for (const one of mentions) {
		const run = runs.at(-1);
		const previous = run?.at(-1);
		const sameClause = previous && tokens[previous.end - 1].clause === tokens[one.start].clause;
		const isListed = previous?.list === 'weekdayNamed' && one.list === 'weekdayNamed';
		const joins =
			one.link &&
			one.link !== 'orElse' &&
			(sameClause || (isListed && one.start === previous.end && tokens[one.start].word !== 'el'));
		if (joins) run.push(one);
		else runs.push([one]);
	}
	return runs;
}

function roleOf(run, { lead, trail, following }, tokens) {
	const [start, end] = [run[0].start, run.at(-1).end];
	if (reach('goneBy', tokens, end) > end) return { role: 'past' };
	if (reach('whenBooked', tokens, end) > end) return { role: 'old' };
	const leads =
		lead &&
		tokens[lead.end - 1].clause === tokens[start].clause &&
		start - lead.end <= FURTHEST_LEAD;
	const led = leads ? ROLE_OF_CUE[lead.list] : undefined;
	if (led && led !== 'wanted') return { role: led };
	const trails =
		trail &&
		tokens[trail.start].clause === tokens[end - 1].clause &&
		trail.start - end <= FURTHEST_TRAIL;
	if (!trails || ['excepting', 'replacing', 'turning', 'wanting'].includes(trail.list)) {
		return { role: 'wanted' };
	}
	// In "puedo el lunes no puedo el martes" each verb has its own day.
	const leadsNext =
		following &&
		following[0].start - trail.end <= 1 &&
		tokens[following[0].start].clause === tokens[trail.start].clause;
	if (leads && lead.list === 'wanting' && leadsNext) return { role: 'wanted' };
	return { role: ROLE_OF_CUE[trail.list], spent: trail };
}

/** In a move, "del jueves al lunes" is the old time and the new, not a range. */
function splitMove(run, tokens) {
	const startsNew = (one, index) =>
		index > 0 &&
		one.link !== 'or' &&
		run.slice(0, index).some(({ kind }) => kind === one.kind) &&
		has('towards', tokens.slice(run[index - 1].end, one.start + 1));
	const at = run.findIndex(startsNew);
	if (at < 0) return run;
	return run.map((one, index) => ({
		...one,
		role: index < at ? 'old' : 'wanted',
		link: index === at ? undefined : one.link,
	}));
}

function settleMove(runs, tokens) {
	const first = runs[0];
	const opening = tokens.slice(Math.max(0, first[0].start - 2), first[0].start + 1);
	const isOrigin = first[0].role === 'old' || has('movedFrom', opening);
	if (!isOrigin || first[0].role === 'refused') return runs;
	const others = runs.slice(1);
	if (others.some((run) => run[0].role === 'wanted')) {
		const split = splitMove(first, tokens);
		return [split === first ? first.map((one) => ({ ...one, role: 'old' })) : split, ...others];
	}
	return [splitMove(first, tokens), ...others];
}

/** "El martes, no, perdón, el miércoles": a correction withdraws what it replaces. */
function withdrawCorrected(mentions, tokens) {
	return mentions.map((one, index) => {
		const at = mentions.findIndex(
			(other, place) => place > index && other.kind === one.kind && other.role === 'wanted',
		);
		if (one.role !== 'wanted' || at < 0) return one;
		const between = tokens.slice(mentions[at - 1].end, mentions[at].start);
		return has('correction', between) ? { ...one, role: 'past' } : one;
	});
}

/** Marks each mention as `wanted`, `refused`, `old` (the existing appointment) or `past`. */
export function assignRoles(mentions, tokens, { moves }) {
	if (!mentions.length) return mentions;
	const cues = scan(CUES, hide(tokens, mentions));
	const plain = runsOf(mentions, tokens);
	let spent;
	const runs = plain.map((run, index) => {
		const floor = plain[index - 1]?.at(-1).end ?? 0;
		const following = plain[index + 1];
		const before = cues.filter(({ start }) => start >= floor && start < run[0].start);
		const lead = before.at(-1) === spent ? undefined : before.at(-1);
		const ceiling = following?.[0].start ?? tokens.length;
		const trail = cues.find(({ start }) => start >= run.at(-1).end && start < ceiling);
		const verdict = roleOf(run, { lead, trail, following }, tokens);
		spent = verdict.spent;
		return run.map((one) => ({ ...one, role: verdict.role }));
	});
	const settled = moves || runs[0][0].role === 'old' ? settleMove(runs, tokens) : runs;
	return withdrawCorrected(settled.flat(), tokens);
}
