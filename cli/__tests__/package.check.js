// `npm run test:package`. It needs the npm registry and takes minutes, so `npm test` leaves it out.
// The tarball is packed from the working tree; the git install takes the last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { bookFromLink, runDemo, scratchFolder } from '#testing/sandbox-command';

const ROOT = path.join(import.meta.dirname, '..', '..');

const npm = (cwd, ...args) => execFileSync('npm', [...args, '--loglevel=error'], { cwd });

/** Installs into one empty folder, and takes a booking from a sandbox run in another. */
async function installAndBook(t, source) {
	const prefix = scratchFolder();
	npm(prefix, 'install', '--prefix', prefix, source);
	const installed = (...names) => path.join(prefix, 'node_modules', ...names);
	assert.equal(existsSync(installed('expo')), false, "the app's tools stay out");

	const program = installed('.bin', 'citas');
	const sandbox = await runDemo(t, [], { program, cwd: scratchFolder() });
	assert.equal((await bookFromLink(sandbox, '5215511112222')).status, 'booked');
	for (const page of ['/sandbox/', '/privacidad']) {
		assert.equal((await fetch(sandbox.url + page)).status, 200, page);
	}
	return sandbox;
}

test("a tarball runs the sandbox, with the app's web build", async (t) => {
	const folder = scratchFolder();
	npm(ROOT, 'pack', '--pack-destination', folder);

	const { url, output } = await installAndBook(t, path.join(folder, readdirSync(folder)[0]));

	assert.ok(output().includes(`${url}/app/`));
	const page = await (await fetch(`${url}/app/`)).text();
	const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
	const bundle = await (await fetch(url + script)).text();
	const assets = new Set(bundle.match(/\/app\/assets\/[^"]+\.(ttf|png)/g));
	assert.ok(assets.size > 0);
	for (const asset of assets) assert.equal((await fetch(url + asset)).status, 200, asset);
});

test('an install from a git URL runs the sandbox, and says that it has no web build', async (t) => {
	const { output } = await installAndBook(t, `git+${pathToFileURL(ROOT)}`);

	assert.match(output(), /This install has no web build/);
});
