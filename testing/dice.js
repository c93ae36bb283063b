import { createHash } from 'node:crypto';

/** Random choices that the same seed repeats. */
export function createDice(seed) {
	let rolls = 0;
	const roll = () =>
		createHash('sha256').update(`${seed} ${rolls++}`).digest().readUInt32BE() / 2 ** 32;
	const between = (least, most) => least + Math.floor(roll() * (most - least + 1));
	const pick = (items) => items[between(0, items.length - 1)];

	return {
		between,
		pick,
		chance: (probability) => roll() < probability,
		/** A key of `{ key: whole weight }`. */
		weighted: (weights) =>
			pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
		/** Dice for someone who acts at the same time as others, and must not use up their rolls. */
		fork: () => createDice(`${seed} ${rolls++}`),
	};
}
