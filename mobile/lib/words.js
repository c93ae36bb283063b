export const capitalized = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 cita", "3 citas". */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
