/* global axe */
import assert from 'node:assert/strict';
import path from 'node:path';
import axeCore from 'axe-core';
import { PHONE, SMALL_PHONE } from './browser.js';

async function settle() {
	await document.fonts.ready;
	// Toasts fade by script, and one caught halfway would fail on contrast.
	const STILL_FRAMES = 5;
	let stillFor = 0;
	const observer = new MutationObserver(() => (stillFor = 0));
	observer.observe(document.body, { subtree: true, childList: true, attributes: true });
	for (let frame = 0; stillFor++ < STILL_FRAMES && frame < 300; frame++) {
		await new Promise(requestAnimationFrame);
	}
	observer.disconnect();
	const ending = document
		.getAnimations()
		.filter(({ effect }) => effect.getTiming().iterations !== Infinity);
	await Promise.allSettled(ending.map((animation) => animation.finished));
}

async function seriousAxeFindings() {
	const { violations } = await axe.run({ resultTypes: ['violations'] });
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

function layoutFindings() {
	const TARGET = 44;
	const CONTROLS =
		'a[href], button, input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=checkbox], [role=radio]';
	const showing = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
	const nameOf = (element) => element.ariaLabel ?? element.textContent.slice(0, 60);
	const inSideScroller = ({ parentElement: parent }) =>
		Boolean(parent) &&
		(/auto|scroll/.test(getComputedStyle(parent).overflowX) || inSideScroller(parent));

	const findings = [];
	for (const element of [...document.querySelectorAll(`${CONTROLS}, [dir=auto]`)].filter(showing)) {
		const { width, height, left, right } = element.getBoundingClientRect();
		if (element.matches(CONTROLS) && Math.round(Math.min(width, height)) < TARGET) {
			findings.push(`target of ${Math.round(width)}x${Math.round(height)}: ${nameOf(element)}`);
		}
		if ((left < -1 || right > innerWidth + 1) && !inSideScroller(element)) {
			findings.push(`off the side: ${nameOf(element)}`);
		}
	}
	if (document.documentElement.scrollWidth > innerWidth) findings.push('the page scrolls sideways');
	return findings;
}

/**
 * Fails on a serious axe finding, a target under 44 points or anything off the side, at both phone
 * widths. With SCREENSHOTS set to a folder, it also saves a picture at each.
 */
export async function audit(page, name) {
	await page.evaluate(axeCore.source);
	const findings = [];
	for (const size of [SMALL_PHONE, PHONE]) {
		await page.setViewportSize(size);
		await page.evaluate(settle);
		if (process.env.SCREENSHOTS) {
			await page.screenshot({
				path: path.join(process.env.SCREENSHOTS, `${name}-${size.width}.png`),
			});
		}
		const found = [
			...(await page.evaluate(seriousAxeFindings)),
			...(await page.evaluate(layoutFindings)),
		];
		findings.push(...found.map((finding) => `${name} at ${size.width}: ${finding}`));
	}
	assert.deepEqual(findings, []);
}
