// Patients who keep writing whatever happens to the servers.
import { setTimeout as sleep } from 'node:timers/promises';
import { answerTo, OPENINGS } from '../chatter.js';
import { until } from '../until.js';

const OPENING_WEIGHTS = { book: 4, move: 3, cancel: 2, ask: 1 };
const PATIENCE_MS = 12_000;

/** Each of `people` is `{ patient, practice }`, and gets `acknowledged`: message ids, in order. */
export function createCrowd({ standIns: { whatsapp } }, dice, people) {
	let allowed = 0;
	let begun = 0;
	let acknowledged = 0;

	/** As Meta does: the same webhook again and again, until some server acknowledges it. */
	async function write(person, action) {
		const body = whatsapp.inboundBody({ from: person.patient.from, ...action });
		const isTaken = async () => (await whatsapp.deliver(body)) === 200;
		await until('a webhook to be acknowledged', isTaken, { every: 300 });
		person.acknowledged.push(body.entry[0].changes[0].value.messages[0].id);
		acknowledged++;
	}

	async function chat(person, ownDice, count) {
		const { patient, practice } = person;
		let reply;
		for (let sent = 0; sent < count; sent++) {
			await until('a turn to write', () => begun < allowed && ++begun, {
				every: 100,
				within: 600_000,
			});
			const opening = `${OPENINGS[ownDice.weighted(OPENING_WEIGHTS)](ownDice)} ${practice.me.linkCode}`;
			const earlier = patient.received().length;
			await write(person, (reply && answerTo(ownDice, reply)) ?? { text: opening });

			// Some write again at once, and the rest when they are answered or tire of waiting.
			const patience = Date.now() + (ownDice.chance(0.15) ? 0 : PATIENCE_MS);
			while (patient.received().length === earlier && Date.now() < patience) await sleep(100);
			reply = patient.received().slice(earlier).at(-1);
		}
	}

	return {
		/** Resolves once everyone has had `messagesEach` acknowledged. */
		start: (messagesEach) =>
			Promise.all(people.map((person) => chat(person, dice.fork(), messagesEach))),
		/** Lets the crowd write up to this many messages in all. */
		allow: (total) => void (allowed = total),
		untilAcknowledged: (total) => until(`${total} messages`, () => acknowledged >= total),
	};
}
