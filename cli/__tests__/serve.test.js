import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newState } from '#sandbox/directory';
import { sandboxEnvironment } from '#sandbox/home';
import { startCitas } from '#testing/command';
import { freePort } from '#testing/ports';

const nowhere = `127.0.0.1:${await freePort()}`;
const complete = {
	...sandboxEnvironment(newState(), { url: `http://${nowhere}` }),
	DATABASE_URL: `postgres://citas:contrasena@${nowhere}/citas`,
	PORT: '0',
};

const serve = (environment) => startCitas(['serve'], { environment }).ended;
const settingsNamedIn = (output) => output.match(/(?<=^ {2})\w+/gm);

test('with no settings it names every one that is missing, and has no default key', async () => {
	const { code, output } = await serve({});

	const optional = /_API_URL$|^APP_ORIGINS$|^PORT$/;
	const required = Object.keys(complete).filter((name) => !optional.test(name));
	assert.equal(code, 1);
	assert.deepEqual(settingsNamedIn(output).sort(), required.sort());
});

test('it names only the settings that are wrong, and never their values', async () => {
	const wrong = { SECRET_KEY: 'muy-corta', WHATSAPP_TOKEN: '  ', PUBLIC_URL: 'citas.example' };

	const { code, output } = await serve({ ...complete, ...wrong });

	assert.equal(code, 1);
	assert.deepEqual(settingsNamedIn(output).sort(), Object.keys(wrong).sort());
	assert.doesNotMatch(output, /muy-corta/);
});

test('a port or a proxy that cannot be one is named too', async () => {
	const wrong = { PORT: '70000', TRUSTED_PROXIES: '10.0.0.0/8, balanceador' };

	const { code, output } = await serve({ ...complete, ...wrong });

	assert.equal(code, 1);
	assert.deepEqual(settingsNamedIn(output), Object.keys(wrong));
});

test('a database out of reach is reported without its password', async () => {
	const { code, output } = await serve(complete);

	assert.equal(code, 1);
	assert.match(output, /^Cannot reach the database at DATABASE_URL/);
	assert.doesNotMatch(output, /contrasena/);
});
