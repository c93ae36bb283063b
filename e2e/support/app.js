import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, afterEach, before } from 'node:test';
import { promisify } from 'node:util';
import { startSandbox } from '#testing/harness';
import { launchBrowser, newPhone } from './browser.js';

const ROOT = path.join(import.meta.dirname, '../..');

/** WEB_DIR names a build to use as it is. Otherwise mobile/dist is brought up to date. */
export async function webBuild() {
	if (process.env.WEB_DIR) return process.env.WEB_DIR;
	await promisify(execFile)(process.execPath, [path.join(ROOT, 'scripts/build-web.js')]);
	return path.join(ROOT, 'mobile/dist');
}

/**
 * Gives a test file a sandbox that serves the app, and a browser. What it returns becomes the
 * harness's world before the first test, plus `open`. An uncaught error in a page fails its test.
 */
export function withApp(sandboxOptions) {
	const pages = [];
	const pageErrors = [];
	let browser;

	const world = {
		/** A fresh phone at `route`, signed in as `practice` (anything with a `token`) when given. */
		async open(practice, route = '/', phoneOptions) {
			const page = await newPhone(browser, phoneOptions);
			pages.push(page);
			page.on('pageerror', (error) => pageErrors.push(error.stack));
			if (practice) {
				await page.goto(`${world.url}/health`);
				await page.evaluate(
					(token) => sessionStorage.setItem('citas.token', token),
					practice.token,
				);
			}
			await page.goto(`${world.url}/app${route}`);
			return page;
		},
	};

	before(async () => {
		Object.assign(world, await startSandbox({ webDir: await webBuild(), ...sandboxOptions }));
		browser = await launchBrowser();
	});

	afterEach(async () => {
		for (const page of pages.splice(0)) await page.context().close();
		assert.deepEqual(pageErrors.splice(0), []);
	});

	after(async () => {
		await browser?.close();
		await world.close?.();
	});

	return world;
}
