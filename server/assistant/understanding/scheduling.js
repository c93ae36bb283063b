import { has, without } from './text/phrases.js';

/** What the message says about appointments, once negated and postponed verbs are set aside. */
export function readCues(tokens) {
	const meant = without('setAside', tokens);
	return {
		cancels: has('cancelling', meant),
		moves: has('moving', meant),
		misses: has('missing', meant),
		unable: has('unable', meant),
		books: has('booking', without('missing', meant)),
		attends: has('attending', without('notAttending', tokens)),
		holds: has('holding', tokens),
		asksOwn: has('askingOwnAppointment', tokens),
		wondersOwn: has(
			'ownAppointmentIfAsked',
			tokens.filter(({ clause }) => clause.asks),
		),
		owns: has('ownAppointment', tokens),
		seeksOther: has('anotherTime', meant),
		adds: has('extraAppointment', meant),
	};
}

/** The scheduling intent of a message that answers no question of ours. */
export function schedulingIntent(cues, { wanted, mentions }) {
	const namesNew = wanted.length > 0;
	const givesUp = mentions.some(({ role }) => role === 'old' || role === 'refused');
	if (cues.moves) return 'reschedule';
	if (cues.cancels || cues.misses) {
		const wantsAnother = cues.seeksOther || (namesNew && (givesUp || cues.books));
		if (wantsAnother || (cues.misses && !cues.cancels && cues.books)) return 'reschedule';
		return cues.attends && !cues.cancels && cues.holds ? 'confirm' : 'cancel';
	}
	if (cues.adds) return 'book';
	if (cues.asksOwn) return 'my_appointment';
	if (cues.wondersOwn && !cues.books && !cues.unable && !(namesNew && givesUp))
		return 'my_appointment';
	if (cues.attends) return 'confirm';
	const hasOld = cues.owns || mentions.some(({ role }) => role === 'old');
	if (hasOld && (cues.seeksOther || (namesNew && (givesUp || cues.unable)))) return 'reschedule';
	if (cues.unable && !namesNew && !cues.books) return cues.seeksOther ? 'reschedule' : 'cancel';
	if (cues.books) return 'book';
	if (cues.seeksOther && !namesNew) return 'reschedule';
	return cues.holds ? 'confirm' : undefined;
}
