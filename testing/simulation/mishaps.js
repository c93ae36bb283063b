// What goes wrong between two rounds, and for how many rounds.
import { googleFault, WHATSAPP_ERRORS, whatsappFault } from '../service-faults.js';

const WEIGHTS = {
	nothing: 40,
	googleHiccup: 12,
	writeUnanswered: 6,
	whatsappHiccup: 12,
	googleOutage: 2,
	whatsappOutage: 2,
	crash: 8,
	downtime: 2,
	revocation: 3,
	syncTokensExpire: 2,
};

export function createMishaps(stage, dice, reconnect) {
	const { google, whatsapp } = stage.standIns;
	const counts = {};
	let remedies = [];

	const endAfter = (rounds, remedy) => remedies.push({ rounds, remedy });
	const outage = (service, fault) => () => {
		service.failNext({ ...dice.pick(fault), count: Infinity });
		endAfter(dice.between(1, 3), service.recover);
	};

	const MISHAPS = {
		nothing() {},
		googleHiccup: () => google.failNext({ ...googleFault(dice), count: dice.between(1, 3) }),
		// Twice, so that the client's own retry goes unanswered too.
		writeUnanswered: () =>
			google.failNext({
				match: dice.pick(['events.insert', 'events.patch']),
				mode: 'drop',
				count: 2,
			}),
		whatsappHiccup: () => whatsapp.failNext({ ...whatsappFault(dice), count: dice.between(1, 3) }),
		googleOutage: outage(google, [{ status: 503 }, { mode: 'reset' }, { match: 'events.patch' }]),
		whatsappOutage: outage(whatsapp, [{ code: 131000 }, { code: 190 }, { mode: 'reset' }]),
		crash: () => stage.crashAfter(dice.between(1, 300)),
		async downtime() {
			if (!stage.isUp()) return;
			await stage.stop();
			endAfter(dice.between(1, 3), stage.start);
		},
		revocation(practice) {
			google.revoke(practice.account);
			// Reconnecting may itself meet a fault; the professional tries again.
			const tryTo = () => reconnect(practice).catch(() => endAfter(1, tryTo));
			endAfter(dice.between(1, 8), tryTo);
		},
		syncTokensExpire: (practice) => google.expireSyncTokens(practice.account),
	};

	const AT_A_REMINDER = {
		refusedThenChanged: () =>
			whatsapp.failNext({ match: 'send', ...WHATSAPP_ERRORS.personTooFast }),
		sentInSilence() {
			whatsapp.failNext({ match: 'send', mode: 'drop' });
			stage.relay.jam();
		},
	};

	function cause(name, practice) {
		if (name !== 'nothing') counts[name] = (counts[name] ?? 0) + 1;
		return (AT_A_REMINDER[name] ?? MISHAPS[name])(practice);
	}

	async function applyRemedies(isDue) {
		const due = remedies.filter(isDue);
		remedies = remedies.filter((one) => !due.includes(one));
		for (const { remedy } of due) await remedy();
	}

	return {
		counts,
		async strike(practice) {
			await applyRemedies((one) => --one.rounds === 0);
			await cause(dice.weighted(WEIGHTS), practice);
		},
		strikeReminder: cause,
		async endAll() {
			stage.standIns.recover();
			stage.crashAfter(Infinity);
			await stage.settle();
			stage.relay.setFaithful(true);
			// A reconnection that comes before the restart fails, and is due again.
			for (let tries = 0; tries < 3; tries++) await applyRemedies(() => true);
			await stage.relay.flush();
		},
	};
}
