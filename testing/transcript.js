// Plays a conversation written as a transcript, and checks that the assistant says just that.
//
//   ## A title               starts a conversation, with a practice and a patient of its own
//   > text                   the patient types; LINK is the practice's ready text
//   > [Title]                the patient taps the newest option with that title
//   > (audio) caption        the patient sends a voice note, an image and so on
//   > one | two | three      messages that arrive together, before any reply
//   @ step                   something else happens; see STEPS
//   < text                   a message to the patient, its further lines indented, its options last
import assert from 'node:assert/strict';
import { HOUR } from '#server/clock';
import { fromWallClock } from '#server/zone';

const STEPS = {
	'already a patient': ({ patient, practice }) => patient.join(practice),
	'already booked': ({ patient, practice }, wish) => patient.book(practice, wish),
	'profile is': ({ practice }, json) => practice.api.patch('/me', JSON.parse(json)),
	'hours pass': ({ world }, hours) => world.advance(hours * HOUR),
	'it is': ({ world, practice }, time) =>
		world.moveClockTo(fromWallClock(practice.me.timezone, time)),
	async 'professional writes'({ practice }, text) {
		const [{ id }] = await practice.conversations();
		await practice.api.post(`/conversations/${id}/messages`, { text });
	},
	async 'professional resolves'({ practice }) {
		const [{ id }] = await practice.conversations();
		await practice.api.post(`/conversations/${id}/resolve`);
	},
};

async function sendTogether({ world, patient }, texts) {
	const { whatsapp } = world.standIns;
	const bodies = texts.map((text) => whatsapp.inboundBody({ from: patient.from, text }));
	await whatsapp.deliver({ ...bodies[0], entry: bodies.flatMap(({ entry }) => entry) });
}

function send(scene, typed) {
	const { patient, practice } = scene;
	const line = typed.replace('LINK', practice.linkText);
	const [, title] = /^\[(.+)\]$/.exec(line) ?? [];
	const [, media, text] = /^\((\w+)\) ?(.+)?$/.exec(line) ?? [];
	if (title) return patient.act({ tap: patient.option(title).id });
	if (media) return patient.act({ media, text });
	return line.includes(' | ')
		? sendTogether(scene, line.split(' | '))
		: patient.act({ text: line });
}

function render({ world, practice }, { text, options }) {
	const lines = text
		.replaceAll(practice.me.linkCode, 'CODE')
		.replaceAll(world.url, 'https://citas.example')
		.split('\n')
		.filter(Boolean);
	if (options.length > 0) lines.push(options.map(({ title }) => `[${title}]`).join(' '));
	return lines.map((line, index) => (index === 0 ? `< ${line}` : `  ${line}`));
}

export const conversationsIn = (file) =>
	file
		.split(/^## /m)
		.slice(1)
		.map((section) => {
			const [title, ...lines] = section.trim().split('\n');
			return { title, lines };
		});

/** Resolves the transcript of what really happens when the `>` and `@` lines are played. */
export async function play(world, lines) {
	const scene = { world, practice: await world.practice(), patient: world.patient() };
	const played = [];
	for (const line of lines.filter((one) => /^[>@]/.test(one))) {
		const before = scene.patient.received().length;
		const [, step, argument] = /^@ ([a-z ]+)(?:: (.+))?$/.exec(line) ?? [];
		if (step) assert.ok(step in STEPS, `unknown step: ${line}`);
		await (step ? STEPS[step](scene, argument) : send(scene, line.slice(2)));
		await world.settle();
		const replies = step?.startsWith('already') ? [] : scene.patient.received().slice(before);
		played.push(line, ...replies.flatMap((reply) => render(scene, reply)));
	}
	return played;
}
