import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const BUILD_SCRIPT = path.join(ROOT, 'scripts', 'build-web.js');

export const WEB_DIR = path.join(ROOT, 'mobile', 'dist');

/**
 * Says where the app is, once it is there. In a checkout it first brings the web build up to date,
 * in the background. Returns a function that abandons that build.
 */
export function offerWebApp(url) {
	const canBuild = existsSync(BUILD_SCRIPT) && existsSync(path.join(ROOT, 'node_modules', 'expo'));
	const announce = () => console.log(`The professional's app:  ${url}/app/`);
	if (!canBuild) {
		if (existsSync(path.join(WEB_DIR, 'index.html'))) announce();
		else console.log("This install has no web build of the professional's app; the rest works.");
		return () => {};
	}
	console.log("Preparing the professional's app (a minute or two the first time)…");
	const build = spawn(process.execPath, [BUILD_SCRIPT], { stdio: ['ignore', 'ignore', 'inherit'] });
	build.on('exit', (code) =>
		code === 0 ? announce() : console.log('The web build did not finish.'),
	);
	return () => build.removeAllListeners('exit').kill();
}
