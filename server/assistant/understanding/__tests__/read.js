import assert from 'node:assert/strict';
import { understand } from '../understand.js';

// A Monday morning.
export const NOW = '2027-01-11T09:15';
export const OFFERED = [
	'2027-01-12T09:00',
	'2027-01-12T11:10',
	'2027-01-13T16:00',
	'2027-01-14T10:00',
	'2027-01-15T17:30',
];

export function read(text, expecting = null, now = NOW) {
	return understand({ text, now, expecting, offered: expecting === 'slot' ? OFFERED : undefined });
}

export function covers(windows, time) {
	return windows.some(({ from, to }) => from <= time && time < to);
}

export function assertIntents(expecting, expected) {
	const found = Object.keys(expected).map((text) => [text, read(text, expecting).intent]);
	assert.deepEqual(Object.fromEntries(found), expected);
}
