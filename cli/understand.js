import { createInterface } from 'node:readline';
import { z } from 'zod';

const wallClock = z.iso
	.datetime({
		local: true,
		precision: -1,
		error: 'must be a wall-clock time such as 2027-01-11T09:15',
	})
	.refine((time) => !time.endsWith('Z'), 'must have no time zone');

const messageSchema = z.object({
	id: z.unknown().optional(),
	text: z.string().max(4096),
	now: wallClock,
	expecting: z.enum(['consent', 'name', 'slot', 'yes_no']).nullish(),
	offered: z.array(wallClock).nullish(),
});

function parseMessage(line) {
	const { data, error } = messageSchema.safeParse(JSON.parse(line));
	if (!error) return data;
	const [{ path, message }] = error.issues;
	throw new Error([path.join('.'), message].filter(Boolean).join(': '));
}

export function addUnderstandCommand(program) {
	program
		.command('understand')
		.summary('read patient messages as the assistant does')
		.description(
			'Reads one JSON message a line from standard input, {"id", "text", "now", "expecting", ' +
				'"offered"}, and writes what the assistant understands of each.',
		)
		.action(async () => {
			const { understand } = await import('#server/assistant/understanding/understand');
			let number = 0;
			for await (const line of createInterface({ input: process.stdin })) {
				number++;
				if (!line.trim()) continue;
				try {
					const { id, ...message } = parseMessage(line.trim());
					console.log(JSON.stringify({ id, ...understand(message) }));
				} catch (error) {
					console.error(`Line ${number}: ${error.message}`);
					process.exitCode = 1;
				}
			}
		});
}
