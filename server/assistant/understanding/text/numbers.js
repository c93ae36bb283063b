import { tableOf } from './vocabulary.js';

const RANGES = [
	['<hour>', 0, 24],
	['<day>', 1, 31],
	['<minute>', 0, 59],
	['<military>', 100, 2359],
	['<year>', 2000, 2099],
	['<many>', 6, 300],
	['<reading>', 70, 399],
	['<lowOxygen>', 40, 89],
	['<dangerousSugar>', 15, 50],
	['<dangerousSugar>', 400, 1500],
	['<dangerousPressure>', 190, 300],
	['<number>', 0, Infinity],
];

export function valueOf(word) {
	const digits = /^\d+$/.test(word) ? word : tableOf('numberTable').get(word);
	return digits === undefined ? undefined : Number(digits);
}

/** The kinds of number that a phrase can ask for and this value can be. */
export function numberForms(value) {
	return RANGES.filter(([, low, high]) => value >= low && value <= high).map(([form]) => form);
}

/** Reads the number written out from word `at` on: "treinta y uno", "dos mil veintisiete". */
export function compoundAt(words, at) {
	const [first, second, third] = words.slice(at, at + 3).map(({ word }) => word);
	if (/^\d/.test(first)) return undefined;
	if (first === 'dos' && second === 'mil' && valueOf(third) < 100) {
		const rest = compoundAt(words, at + 2) ?? { value: valueOf(third), size: 1 };
		return { value: 2000 + rest.value, size: 2 + rest.size };
	}
	const tens = valueOf(first);
	if (tens >= 20 && tens % 10 === 0 && second === 'y' && valueOf(third) < 10) {
		return { value: tens + valueOf(third), size: 3 };
	}
	const isSpelledTeen =
		first === 'diez' && second === 'y' && valueOf(third) >= 6 && valueOf(third) <= 9;
	if (isSpelledTeen) return { value: 10 + valueOf(third), size: 3 };
	if (first === 'veinti' && valueOf(second) < 10) return { value: 20 + valueOf(second), size: 2 };
	return undefined;
}
