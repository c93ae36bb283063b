import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { until } from './until.js';

const CITAS = fileURLToPath(new URL('../cli/citas.js', import.meta.url));

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Starts `citas` as a process of its own. It inherits no setting: it has only `environment`. */
export function startCitas(args, { environment, cwd, program = CITAS } = {}) {
	const env = { PATH: process.env.PATH, ...environment };
	const child = spawn(process.execPath, [program, ...args], { env, cwd, stdio: 'pipe' });
	running.add(child);
	let output = '';
	for (const stream of [child.stdout, child.stderr]) {
		stream.setEncoding('utf8').on('data', (text) => (output += text));
	}
	const ended = once(child, 'close').then(([code, signal]) => {
		running.delete(child);
		return { code, signal, output };
	});

	const waitFor = (what, check) =>
		until(what, () => {
			if (!running.has(child)) throw new Error(`citas ended before ${what}:\n${output}`);
			return check();
		});

	return {
		pid: child.pid,
		/** Resolves `{ code, signal, output }`. */
		ended,
		output: () => output,
		isRunning: () => running.has(child),
		untilPrinted: (pattern) => waitFor(`printing ${pattern}`, () => pattern.exec(output)),
		untilHealthy: (url) =>
			waitFor('being ready', async () => (await fetch(`${url}/health`).catch(() => null))?.ok),
		stop(signal = 'SIGTERM') {
			child.kill(signal);
			return ended;
		},
	};
}
