import { isAlternative } from './select.js';

function startsGroup(group, one, later) {
	// "Después de las 5 o los sábados" offers hours or days, not both at once.
	if (one.followsOr && group.leadsWith !== one.kind && !group[one.kind].length) return true;
	if (
		one.link === 'orElse' &&
		one.kind === 'day' &&
		group.day.length &&
		!group.hour.length &&
		later[0]?.kind === 'hour'
	)
		return true;
	if (!group.day.length || !group.hour.length || one.kind !== group.leadsWith) return false;
	const hasPartner = later.some(({ kind }) => kind !== one.kind);
	if (one.kind === 'hour') return hasPartner;
	if (isAlternative(one)) return true;
	const narrows = one.frame || group.day.every(({ frame }) => frame);
	return hasPartner && !narrows;
}

/** "La otra semana, el lunes a las 4 o el martes a las 5" names its week once. */
function shareStretch(groups) {
	const stretches = groups[0]?.day.filter(({ frame }) => frame) ?? [];
	for (const group of groups.slice(1)) {
		if (group.day.every(({ every }) => every)) group.day.push(...stretches);
	}
}

/** Pairs days with their hours: "mañana en la tarde o el viernes temprano" is two groups. */
export function groupsOf(all) {
	const mentions = all.filter((one) => !one.isAvailability);
	const groups = all.length ? [{ leadsWith: mentions[0]?.kind, day: [], hour: [] }] : [];
	mentions.forEach((one, index) => {
		const opens = startsGroup(groups.at(-1), one, mentions.slice(index + 1));
		if (opens) groups.push({ leadsWith: one.kind, day: [], hour: [] });
		groups.at(-1)[one.kind].push(opens ? { ...one, link: undefined } : one);
	});
	shareStretch(groups);
	for (const one of all.filter(({ isAvailability }) => isAvailability)) {
		for (const group of groups) {
			const isSettled = group[one.kind].some(
				(other) =>
					!other.isAvailability && (other.clock || (other.days && !other.every && !other.frame)),
			);
			if (!isSettled) group[one.kind].push({ ...one, link: undefined });
		}
	}
	return groups;
}

/** Replaces each pair of mentions that forms a range by what `join` makes of the two. */
export function joinRanges(mentions, join) {
	const joined = [];
	for (const one of mentions) {
		const first = one.link === 'range' && joined.pop();
		joined.push(first ? { ...join(first, one), link: first.link } : one);
	}
	return joined;
}
