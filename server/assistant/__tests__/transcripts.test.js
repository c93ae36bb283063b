import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { after, describe, test } from 'node:test';
import { startSandbox } from '#testing/harness';
import { conversationsIn, play } from '#testing/transcript';

const FOLDER = new URL('./transcripts/', import.meta.url);

// Every conversation begins on Wednesday 6 January 2027 at 8:00.
const shared = await startSandbox();
after(shared.close);

for (const file of readdirSync(FOLDER)) {
	describe(file, () => {
		for (const { title, lines } of conversationsIn(readFileSync(new URL(file, FOLDER), 'utf8'))) {
			test(title, async (t) => {
				const movesClock = lines.some((line) => /^@ (hours pass|it is)/.test(line));
				const world = movesClock ? await startSandbox() : shared;
				if (movesClock) t.after(world.close);
				assert.equal((await play(world, lines)).join('\n'), lines.join('\n'));
			});
		}
	});
}
