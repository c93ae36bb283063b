// Exports the app's web build to mobile/dist, or to the folder given, unless it is up to date.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import lockfile from 'proper-lockfile';

const ROOT = path.join(import.meta.dirname, '..');
const APP = path.join(ROOT, 'mobile');
const NOT_SOURCE = /^(\.|dist|node_modules$|__tests__$|testing$|ios$|android$)/;

const EXPORT_SETTINGS = {
	NODE_ENV: 'production',
	EXPO_OFFLINE: '1',
	EXPO_NO_TELEMETRY: '1',
	// This build talks to whichever server hands it out, whatever address is set for a phone.
	EXPO_NO_DOTENV: '1',
	EXPO_PUBLIC_API_URL: '',
};

const target = path.resolve(process.argv[2] ?? path.join(APP, 'dist'));
const stampIn = (folder) => path.join(folder, 'sources.sha256');

async function sourcesIn(folder) {
	const entries = await readdir(folder, { withFileTypes: true });
	const found = entries
		.filter((entry) => !NOT_SOURCE.test(entry.name))
		.map((entry) => {
			const file = path.join(folder, entry.name);
			return entry.isDirectory() ? sourcesIn(file) : file;
		});
	return (await Promise.all(found)).flat();
}

async function hashSources() {
	const files = [
		...(await sourcesIn(APP)),
		...(await sourcesIn(path.join(ROOT, 'schemas'))),
		path.join(ROOT, 'package-lock.json'),
	];
	const hash = createHash('sha256');
	for (const file of files.sort())
		hash.update(path.relative(ROOT, file)).update(await readFile(file));
	return hash.digest('hex');
}

async function exportTo(folder) {
	const cli = createRequire(path.join(APP, 'package.json')).resolve('expo/bin/cli');
	const expo = spawn(process.execPath, [cli, 'export', '-p', 'web', '--output-dir', folder], {
		cwd: APP,
		stdio: 'inherit',
		env: { ...process.env, ...EXPORT_SETTINGS },
	});
	const stop = () => expo.kill();
	process.on('SIGTERM', stop).on('SIGINT', stop);
	const [code] = await once(expo, 'exit');
	return code === 0 && existsSync(path.join(folder, 'index.html'));
}

/** Builds beside the target and renames, so that a running server never serves half a build. */
async function rebuild(hash) {
	const [next, previous] = [`${target}.next`, `${target}.previous`];
	const exported = await exportTo(next);
	if (exported) {
		await writeFile(stampIn(next), hash);
		if (existsSync(target)) await rename(target, previous);
		await rename(next, target);
	}
	for (const folder of [next, previous]) await rm(folder, { recursive: true, force: true });
	return exported;
}

await mkdir(path.dirname(target), { recursive: true });
// A sandbox and the browser suite may both ask at once: the second waits, then finds it built.
const release = await lockfile.lock(target, {
	realpath: false,
	stale: 30_000,
	retries: { retries: 900, factor: 1, minTimeout: 1000 },
});
try {
	const hash = await hashSources();
	const upToDate =
		existsSync(stampIn(target)) && (await readFile(stampIn(target), 'utf8')) === hash;
	if (!upToDate && !(await rebuild(hash))) process.exitCode = 1;
} finally {
	await release();
}
