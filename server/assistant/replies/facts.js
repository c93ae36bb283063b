// What the practice's profile can answer.
import { minutesOfDay, WEEKDAY_NAMES } from '#schemas/availability';
import { capitalised, clockTime } from '#server/wording/dates';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** One line for each run of days with the same hours. */
function weeklyHours(windows) {
	const runs = [];
	for (const weekday of MONDAY_FIRST) {
		const hours = windows
			.filter((window) => window.weekday === weekday)
			.sort((one, other) => one.start.localeCompare(other.start))
			.map(
				({ start, end }) => `${clockTime(minutesOfDay(start))} a ${clockTime(minutesOfDay(end))}`,
			)
			.join(' y ');
		if (runs.at(-1)?.hours === hours) runs.at(-1).days.push(WEEKDAY_NAMES[weekday]);
		else runs.push({ hours, days: [WEEKDAY_NAMES[weekday]] });
	}
	return runs
		.filter(({ hours }) => hours)
		.map(({ days, hours }) => {
			const span = days.length > 2 ? `${days[0]} a ${days.at(-1)}` : days.join(' y ');
			return `${capitalised(span)}: ${hours}`;
		});
}

export function modesOffered({ modes }) {
	if (modes.length > 1) return 'Hay citas presenciales y en línea.';
	return modes[0] === 'online'
		? 'Las citas son solo en línea.'
		: 'Las citas son solo presenciales.';
}

const FACTS = {
	// An online practice's address is only for its privacy notice, and may be a home.
	address: (practice) =>
		practice.modes.includes('in_person')
			? `El consultorio está en ${practice.address}`
			: modesOffered(practice),
	hours: ({ windows }) => ['Horario de atención:', ...weeklyHours(windows)].join('\n'),
	modes: modesOffered,
	duration: ({ slotMinutes }) => `Cada cita dura ${slotMinutes} minutos.`,
};

export const practiceFacts = (practice, topics = ['address', 'hours', 'modes']) =>
	[...new Set(topics.map((topic) => FACTS[topic](practice)))].join('\n\n');
