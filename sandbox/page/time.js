const DAY_MS = 86_400_000;

/** Reads and writes times in the practice's zone, whatever the browser's is. */
export function timesIn(timeZone) {
	const sortable = new Intl.DateTimeFormat('sv-SE', {
		timeZone,
		dateStyle: 'short',
		timeStyle: 'short',
	});
	const localOf = (instant) => sortable.format(new Date(instant)).replace(' ', 'T');

	function instantOf(local) {
		const asIfUtc = Date.parse(`${local}Z`);
		const closer = (guess) => guess + asIfUtc - Date.parse(`${localOf(guess)}Z`);
		// The second step matters only beside a clock change.
		return new Date(closer(closer(asIfUtc))).toISOString();
	}

	return {
		timeZone,
		localOf,
		instantOf,
		dateOf: (instant) => localOf(instant).slice(0, 10),
		hourOf: (instant) => localOf(instant).slice(11),
	};
}

export const addDays = (date, days) =>
	new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const dateInWords = (date, parts = { weekday: 'long', day: 'numeric', month: 'long' }) =>
	new Date(date).toLocaleDateString('es-MX', { ...parts, timeZone: 'UTC' });
