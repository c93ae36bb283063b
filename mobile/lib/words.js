export const capitalized = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 cita", "3 citas". */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** Select options such as "1 hora" and "2 horas", in order and without repeats. */
export const amountOptions = (amounts, unit) =>
	[...new Set(amounts)]
		.sort((a, b) => a - b)
		.map((value) => ({ value, label: counted(value, unit) }));

/** "a", "a y b", "a, b y c". Hermes has no Intl.ListFormat. */
export const listed = (items) =>
	[items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' y ');
