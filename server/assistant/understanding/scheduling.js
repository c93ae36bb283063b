import { askedIn } from './text/clauses.js';
import { has, scan, without } from './text/phrases.js';

const lastPlace = (name, tokens) => scan(name, tokens).at(-1)?.start ?? -1;

/** What the message says about appointments, once negated and postponed verbs are set aside. */
export function readCues(tokens) {
	const meant = without('setAside', tokens);
	const attendsAt = lastPlace('attending', without('notAttending', tokens));
	// In "iba a moverla, pero sí voy" the last word is the one that counts.
	const insistsAt =
		attendsAt < 0 || has('onCondition', tokens) ? -1 : lastPlace('insisting', tokens);
	const stands = (name) => lastPlace(name, meant) > insistsAt;
	return {
		cancels: stands('cancelling'),
		moves: stands('moving'),
		misses: stands('missing') && !has('modeRefused', tokens),
		unable: stands('unable'),
		books: has('booking', without('missing', meant)),
		booksOutright: has('bookingOutright', meant),
		attends: attendsAt >= 0,
		holds: has('holding', tokens),
		asksOwn: has('askingOwnAppointment', without('notAsking', tokens)),
		wondersOwn: has('ownAppointmentIfAsked', askedIn(tokens)),
		owns: has('ownAppointment', tokens),
		seeksOther: has('anotherTime', meant),
		adds: has('extraAppointment', meant),
	};
}

/** The scheduling intent of a message that answers no question of ours. */
export function schedulingIntent(cues, { wanted, mentions }) {
	const namesNew = wanted.length > 0;
	const namesOld = mentions.some(({ role }) => role === 'old');
	const givesUp = namesOld || mentions.some(({ role }) => role === 'refused');
	const asksNew = wanted.some(({ isRequested }) => isRequested);
	if (cues.moves) return 'reschedule';
	if (cues.cancels || cues.misses) {
		const isFirstBooking =
			!cues.cancels &&
			!cues.owns &&
			!namesOld &&
			cues.books &&
			!cues.seeksOther &&
			namesNew &&
			!givesUp;
		if (isFirstBooking) return 'book';
		const wantsAnother =
			cues.seeksOther ||
			asksNew ||
			(namesNew && givesUp) ||
			(cues.books && (namesNew || !cues.cancels));
		return wantsAnother ? 'reschedule' : 'cancel';
	}
	if (cues.adds) return 'book';
	if (cues.asksOwn) return 'my_appointment';
	const swaps = (namesNew && (givesUp || cues.unable)) || cues.seeksOther;
	if (cues.wondersOwn && !cues.books && !cues.unable && !swaps) return 'my_appointment';
	if (cues.attends && !(swaps && asksNew)) return 'confirm';
	const isFirstVisit = cues.booksOutright && !namesOld && !cues.unable;
	if ((cues.owns || namesOld) && swaps && !isFirstVisit) return 'reschedule';
	if (cues.unable && !namesNew && !cues.books) return cues.seeksOther ? 'reschedule' : 'cancel';
	if (cues.books) return 'book';
	if (cues.seeksOther && !namesNew) return 'reschedule';
	return cues.holds ? 'confirm' : undefined;
}
