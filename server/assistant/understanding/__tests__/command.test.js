import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { NOW } from './read.js';

const ROOT = fileURLToPath(new URL('../../../../', import.meta.url));
const COMMAND = ['cli/citas.js', 'understand'];

// The reader was tuned on these batches, so its floors lie above the targets for unseen messages.
const FLOORS = {
	intent: 98,
	timeWish: 93,
	clinicalCaught: 100,
	emergencyCaught: 100,
	routineKept: 99,
	noWrongAction: 99.5,
};

function runNode(args, options) {
	return spawnSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8', ...options });
}

describe('the labelled batches', () => {
	for (const batch of readdirSync(`${ROOT}corpus/batches`)) {
		it(`still reads ${batch}`, () => {
			const scoring = ['corpus/score.mjs', `corpus/batches/${batch}`, '--json', '--misses'];
			const { stdout, stderr } = runNode([...scoring, '--', process.execPath, ...COMMAND]);
			for (const [measure, { percent }] of Object.entries(JSON.parse(stdout))) {
				assert.ok(percent >= FLOORS[measure], `${measure} fell to ${percent}%:\n${stderr}`);
			}
		});
	}
});

describe('citas understand', () => {
	const line = (fields) => JSON.stringify({ id: 'a', text: 'mañana a las 5', now: NOW, ...fields });

	it('answers the same in any time zone', () => {
		for (const TZ of ['Pacific/Kiritimati', 'America/Tijuana']) {
			const { stdout } = runNode(COMMAND, { input: line(), env: { ...process.env, TZ } });
			assert.deepEqual(JSON.parse(stdout).windows, [
				{ from: '2027-01-12T17:00', to: '2027-01-12T17:30' },
			]);
		}
	});

	it('names each bad line, and still answers the others', () => {
		const input = [
			'{oops',
			line({ now: 'ayer' }),
			'',
			line({ text: 'a'.repeat(4097) }),
			line(),
		].join('\n');
		const { status, stdout, stderr } = runNode(COMMAND, { input });
		assert.equal(status, 1);
		assert.match(
			stderr,
			/^Line 1: .*JSON.*\nLine 2: now: must be a wall-clock time.*\nLine 4: text: .*4096/s,
		);
		assert.equal(JSON.parse(stdout).intent, 'book');
	});
});
