// A decision has the changes to the dialogue state in `dialogue`, and any of: `reply`, `lead` (words
// that go before it), `action`, `patient` (changes to the record), `consent`, `handoff`, `flag`,
// `alert`. `posting` is how the outbox must treat the reply, where that is not as any other.

const NO_QUESTION = { asked: null, question: null, offered: null, about: null, putOff: false };

export const ask = ({ now }, asked, reply, state) => ({
	reply,
	dialogue: { ...NO_QUESTION, asked, askedAt: now, question: reply, ...state },
});

/** A reply that ends whatever was under way. */
export const tell = (reply) => ({ reply, dialogue: { ...NO_QUESTION, goal: null } });

/** A reply that leaves the open question open, though a bare "sí" no longer answers it. */
export const remark = (reply) => ({ reply });

export const withoutQuestion = (decision) => ({
	...decision,
	dialogue: { ...NO_QUESTION, ...decision.dialogue },
});

/** `second` after `first`, as one decision with one reply. */
export const andThen = (first, second) => ({
	...first,
	...second,
	lead: [first.lead, second.lead].filter(Boolean).join('\n\n'),
	dialogue: { ...first.dialogue, ...second.dialogue },
});

export const leadWith = (lead, decision) => andThen({ lead }, decision);

const optionIds = (reply) => reply?.options?.map(({ id }) => id).join();

/** Quick messages in a row that lead to the very same options get them once. */
export function withoutRepeat({ crossed, dialogue: { question, askedAt } }, decision) {
	const isRepeat = crossed && !decision.lead && optionIds(decision.reply) === optionIds(question);
	return isRepeat ? andThen(decision, { reply: null, dialogue: { askedAt } }) : decision;
}
