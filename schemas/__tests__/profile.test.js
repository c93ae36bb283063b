import assert from 'node:assert/strict';
import { test } from 'node:test';
import { meChangesSchema, MEXICO_ZONES, profileSchema } from '../profile.js';

const read = (field, value) => meChangesSchema.parse({ [field]: value })[field];
const refuses = (field, value) =>
	assert.equal(
		meChangesSchema.safeParse({ [field]: value }).error?.issues[0].path[0],
		field,
		value,
	);

test('a phone is one number however it is typed', () => {
	const spellings = [
		'5512345678',
		'(55) 1234-5678',
		'55.12.34.56.78',
		'+52 55 1234 5678',
		'+52 1 55 1234 5678',
		'5215512345678',
		'0052 55 1234 5678',
		'044 55 1234 5678',
		'01 (55) 1234 5678',
		'Tel. 55 1234‑5678',
		'\u202a+52 55 1234 5678\u202c',
	];
	for (const typed of spellings) assert.equal(read('contactPhone', typed), '+525512345678', typed);
	assert.equal(read('contactPhone', '+1 (619) 555-0100'), '+16195550100');
	assert.equal(read('contactPhone', '  '), null);
	for (const typed of ['1234 5678', 'llámame', '55 1234 5678 9']) refuses('contactPhone', typed);
});

test('a video link is https, with or without its scheme typed', () => {
	assert.equal(read('videoLink', ' meet.google.com/abc-def '), 'https://meet.google.com/abc-def');
	assert.equal(read('videoLink', 'Https://zoom.us/j/1?pwd=Ab'), 'https://zoom.us/j/1?pwd=Ab');
	const others = ['http://zoom.us/j/1', 'javascript:alert(1)', 'mi sala', 'https://a.com@b.com'];
	for (const typed of others) refuses('videoLink', typed);
});

test('any IANA zone is accepted in any letter case, and an offset is not', () => {
	for (const { id } of MEXICO_ZONES) {
		assert.equal(new Intl.DateTimeFormat('en', { timeZone: id }).resolvedOptions().timeZone, id);
		assert.equal(read('timezone', id.toUpperCase()), id);
	}
	assert.equal(read('timezone', 'europe/madrid'), 'Europe/Madrid');
	for (const typed of ['-06:00', 'America/Guadalajara', '']) refuses('timezone', typed);
});

test('a name becomes one line, and must have something to read', () => {
	assert.equal(read('displayName', ' Dra.\n Mari\u0301a\0  Núñez '), 'Dra. María Núñez');
	for (const typed of ['', ' \u200b ', 'a'.repeat(81)]) refuses('displayName', typed);
});

test('only in-person visits need an address, and it is asked for with the other fields', () => {
	const faults = (modes) =>
		profileSchema.safeParse({ modes, address: ' ' }).error.issues.map(({ path }) => path[0]);
	assert.deepEqual(faults(['online']), ['displayName', 'specialty', 'timezone']);
	assert.deepEqual(faults(['in_person']), ['displayName', 'specialty', 'timezone', 'address']);
});
