import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { newState } from '#sandbox/directory';
import { sandboxEnvironment } from '#sandbox/home';
import { readSettings } from '#server/settings';

const EXAMPLE = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
const complete = sandboxEnvironment(newState(), { url: 'http://127.0.0.1' });

const read = (changes) => readSettings({ ...complete, ...changes });

function faultsOf(environment) {
	try {
		readSettings(environment);
	} catch ({ message }) {
		return message.match(/(?<=^ {2}).*/gm);
	}
	return [];
}

test('.env.example leaves blank exactly the settings that are required', () => {
	const blank = parseEnv(EXAMPLE);
	const expected = Object.keys(blank).map((name) => `${name} is missing`);
	assert.deepEqual(faultsOf(blank).sort(), expected.sort());
});

test('a shell can load .env.example once it is filled in with spaces and signs', () => {
	const value = 'Av. Juárez #5 (planta baja) & $1';
	const script = `set -a\n${EXAMPLE.replaceAll("=''", () => `='${value}'`)}\nprintenv OPERATOR_ADDRESS`;
	assert.equal(execFileSync('sh', ['-ec', script], { encoding: 'utf8' }), `${value}\n`);
});

test('an origin matches as a browser sends it, however it was typed', () => {
	const { appOrigins } = read({
		APP_ORIGINS: 'https://App.Example.com/, http://localhost:8081/app',
	});
	assert.deepEqual(appOrigins, ['https://app.example.com', 'http://localhost:8081']);
});

test('a log level may be in capitals', () => {
	assert.equal(read({ LOG_LEVEL: 'DEBUG' }).logLevel, 'debug');
});

test('a value that could never work is refused once, with what would', () => {
	const wrong = { APP_ORIGINS: 'a.example b.example', LOG_LEVEL: 'loud', SERVICE_TIMEOUT_MS: '0' };
	assert.deepEqual(faultsOf({ ...complete, ...wrong }), [
		'APP_ORIGINS must list origins, such as https://app.example.com',
		'LOG_LEVEL must be one of debug, info, warn, error, silent',
		'SERVICE_TIMEOUT_MS must be a whole number from 1 to 3600000',
	]);
});
