import { MEXICO_ZONES } from '#schemas/profile';

const PATIENTS_EACH = 8;
// Those that change their clocks come first, so that a small run has them.
const CHANGING = ['Tijuana', 'Ciudad_Juarez', 'Matamoros'].map((city) => `America/${city}`);
const ZONES = [
	...new Set([
		CHANGING[0],
		'America/Mexico_City',
		...CHANGING,
		...MEXICO_ZONES.map(({ id }) => id),
	]),
];

export const OPENS_AT = 8;
export const CLOSES_AT = 20;

function practiceOptions(dice, index) {
	const hours = { start: `${OPENS_AT}:00`, end: `${CLOSES_AT}:00` };
	const weekdays = index % 3 === 2 ? [1, 2, 3, 4, 5] : [0, 1, 2, 3, 4, 5, 6];
	return {
		profile: {
			displayName: `Consultorio ${index + 1}`,
			timezone: ZONES[index % ZONES.length],
			modes: index % 4 === 3 ? ['in_person', 'online'] : ['in_person'],
		},
		availability: {
			windows: weekdays.map((weekday) => ({ weekday, ...hours })),
			slotMinutes: dice.pick([30, 50, 60, 90]),
			bufferMinutes: dice.pick([0, 10, 15]),
		},
		// A trial runs out in the middle of the month.
		pro: index % 10 === 9 ? 'monthly' : 'yearly',
	};
}

/** Practices, each with its `regulars`: one also goes to the practice before, one has no phone. */
export async function gatherCast(stage, dice, count) {
	const practices = [];
	for (let index = 0; index < count; index++) {
		const practice = await stage.practice(practiceOptions(dice, index));
		const regulars = Array.from({ length: PATIENTS_EACH - 1 }, () => stage.patient());
		regulars.push(
			stage.patient(`MX.${1_000_000 + index}`),
			...(practices.at(-1)?.regulars.slice(0, 1) ?? []),
		);
		practices.push({ ...practice, regulars });
	}
	return practices;
}
