/** When the server was down and when WhatsApp or Google failed it: the only excuses there are. */
export function recordTroubles({ news, clock }) {
	const troubles = [];
	const note = (kind, to = clock.now()) => troubles.push({ kind, from: clock.now(), to });

	news.on('whatsapp failed', () => note('whatsapp'));
	news.on('google failed', (practiceId) => note(practiceId));
	news.on('down', () => note('down', Infinity));
	news.on('up', () => (troubles.findLast(({ kind }) => kind === 'down').to = clock.now()));

	const any = (kinds, from, to) =>
		troubles.some((one) => kinds.includes(one.kind) && one.from <= to && one.to >= from);

	return {
		hinderedSending: (from, to) => any(['down', 'whatsapp'], from, to),
		hinderedSync: (practiceId, from, to) => any(['down', practiceId], from, to),
	};
}
