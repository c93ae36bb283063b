// Redraws the PNG files of this folder: node mobile/assets/draw-icons.mjs
import path from 'node:path';
import { launchBrowser } from '../../e2e/support/browser.js';

/** A calendar page that is also a speech bubble, with a tick cut out of it. */
const mark = (scale) => `
	<mask id="mark">
		<g fill="#fff" stroke-linecap="round" stroke-linejoin="round">
			<path d="M34 27h32a12 12 0 0 1 12 12v23a12 12 0 0 1-12 12H43L30.5 83.2a1.5 1.5 0 0 1-2.4-1.2v-9.5A12 12 0 0 1 22 62V39a12 12 0 0 1 12-12z"/>
			<path d="M37.5 21v11M62.5 21v11" stroke="#000" stroke-width="10.5"/>
			<path d="M37.5 21v11M62.5 21v11" stroke="#fff" stroke-width="5.5"/>
			<path d="M38 53l8.5 8.5L62.5 45" fill="none" stroke="#000" stroke-width="6.5"/>
		</g>
	</mask>
	<rect width="100" height="100" fill="#fff" mask="url(#mark)" transform-origin="50 50" transform="scale(${scale})"/>`;

const GROUND = `
	<linearGradient id="blue" x2="0" y2="1"><stop stop-color="#2B96FF"/><stop offset="1" stop-color="#0A5FCB"/></linearGradient>
	<rect width="100" height="100" fill="url(#blue)"/>`;

const PICTURES = [
	{ file: 'icon.png', size: 1024, drawing: GROUND + mark(1) },
	{ file: 'logo.png', size: 192, drawing: GROUND + mark(1) },
	// Android crops an adaptive icon to its central two thirds.
	{ file: 'mark.png', size: 1024, drawing: mark(0.66) },
	{ file: 'notification.png', size: 96, drawing: mark(1.3) },
];

const browser = await launchBrowser();
for (const { file, size, drawing } of PICTURES) {
	const page = await browser.newPage({ viewport: { width: size, height: size } });
	await page.setContent(
		`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
	);
	await page.screenshot({ path: path.join(import.meta.dirname, file), omitBackground: true });
}
await browser.close();
