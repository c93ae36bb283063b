import { readWallClock } from './calendar.js';
import { findMentions } from './mentions.js';
import { resolveReferences } from './references.js';
import { assignRoles } from './roles.js';
import { withRole } from './select.js';
import { pointedWindows, wantedWindows } from './windows.js';

/** The days and hours of a message, each with its role, and the clock that they were read by. */
export function readTime(tokens, { now, offered, moves }) {
	const { day: today, time } = readWallClock(now);
	const context = { today, time, offered: offered.map(readWallClock) };
	const found = findMentions(tokens, context);
	const roled = assignRoles(found, tokens, { moves, isChoosing: offered.length > 0 });
	const mentions = resolveReferences(roled, context);
	const references = withRole(roled, 'wanted').filter(
		(one) => one.shift === 0 || one.direction !== undefined,
	);
	return { ...context, mentions, references, wanted: withRole(mentions, 'wanted') };
}

/** What only the dialogue can work out, since it depends on the appointment being moved. */
function relativeWish({ references, mentions, offered }) {
	const isAnchored = offered.length > 0 || mentions.some(({ clock }) => clock);
	const direction = references.find((one) => one.direction)?.direction;
	return {
		...(references.some(({ list }) => list === 'sameDay') && { sameDay: true }),
		...(references.some((one) => one.direction === 0) && { sameHour: true }),
		...(direction && !isAnchored && { shift: direction > 0 ? 'later' : 'earlier' }),
	};
}

/** `windows` and `wish`, where the message asks for a time or only rules some out. */
export function wishOf(time) {
	const { mentions, wanted, references } = time;
	const stated = wanted.length ? wanted : withRole(mentions, 'refused');
	if (!stated.length && !references.length) return {};
	const clocks = wanted.filter(({ clock }) => clock);
	return {
		windows: stated.length ? wantedWindows(mentions, time) : undefined,
		wish: {
			namesDay: stated.some(({ kind, isToday }) => kind === 'day' || isToday),
			namesHour: stated.some(({ kind }) => kind === 'hour'),
			exact: clocks.length === 1 && !clocks[0].bound && clocks[0].link !== 'range',
			latest: wanted.some(({ isLatest }) => isLatest),
			...relativeWish(time),
		},
	};
}

/** Windows for the existing appointment: the time marked as such, or else one of `otherRoles`. */
export function aboutOf(time, otherRoles) {
	const candidates = ['old', ...otherRoles].map((role) => withRole(time.mentions, role));
	const windows = pointedWindows(candidates.find(({ length }) => length) ?? [], time);
	return windows.length ? windows : undefined;
}
