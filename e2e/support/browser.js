import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

// Only a failing test waits this long. A loaded machine can take many seconds to start the bundle.
const PATIENCE_MS = 60_000;

function findChromium() {
	const onPath = process.env.PATH.split(path.delimiter).map((folder) =>
		path.join(folder, 'chromium'),
	);
	const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
	if (!found) throw new Error('The browser suite needs `chromium` on PATH, or CHROMIUM_PATH.');
	return found;
}

export const launchBrowser = () => chromium.launch({ executablePath: findChromium() });

/** A page on a fresh phone, with nothing stored. `options` are Playwright's context options. */
export async function newPhone(browser, options) {
	const context = await browser.newContext({
		viewport: PHONE,
		hasTouch: true,
		locale: 'es-MX',
		timezoneId: 'America/Mexico_City',
		permissions: ['clipboard-read', 'clipboard-write'],
		...options,
	});
	context.setDefaultTimeout(PATIENCE_MS);
	return context.newPage();
}

/** Screens lower in a stack stay in the page, hidden, so text is looked for among what shows. */
export const shown = (page, text, options) =>
	page.getByText(text, options).filter({ visible: true }).first();

export const see = (page, text, options) => shown(page, text, options).waitFor();

export const button = (page, name) =>
	page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Drags a finger sideways. Playwright's own touchscreen can only tap. */
export async function swipe(page, { y, fromX, toX }) {
	const devtools = await page.context().newCDPSession(page);
	const touch = (type, ...xs) =>
		devtools.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y })) });
	await touch('touchStart', fromX);
	for (const share of [0.25, 0.5, 0.75, 1]) await touch('touchMove', fromX + share * (toX - fromX));
	await touch('touchEnd');
}

/** Retries `check` until it stops throwing: for state on the server that no screen announces. */
export async function eventually(check) {
	const deadline = Date.now() + PATIENCE_MS;
	for (;;) {
		try {
			return await check();
		} catch (error) {
			if (Date.now() > deadline) throw error;
			await new Promise((resolve) => setTimeout(resolve, 100));
		}
	}
}
