// What is said once a decision's action has been carried out.
import { chooseOffer, onSameDays } from '#server/scheduling/offer';
import { bookableRange } from '#server/scheduling/slots';
import { appointmentMessage } from '#server/wording/appointment-messages';
import { confirmed } from '../replies/appointments.js';
import * as replies from '../replies/booking.js';
import { showAfresh } from './booking.js';
import { andThen, ask, leadWith, tell } from './decision.js';
import { namesSomeoneElse } from './facts.js';
import { handOff, staleButton, tryLater } from './fallbacks.js';
import { changesMode } from './goal.js';

function purposeOfList(situation, moving) {
	const { practice, appointments, patient } = situation;
	if (moving) return replies.letUsMove(practice, moving);
	const name = !namesSomeoneElse(situation) && patient.name;
	return appointments.length > 0 && replies.alreadyBooked(practice, appointments, name);
}

/** A move is announced once, whereas a further appointment is pointed out in every list. */
const continuesMove = ({ asked, interrupted, dialogue }, goal) =>
	goal.moving && asked === 'slot' && !interrupted && dialogue.goal?.id === goal.id;

function afterOffer(situation, { goal, moving }, free) {
	const { practice } = situation;
	const others = free.filter((start) => start !== moving?.startAt || changesMode(goal, moving));
	if (others.length === 0) return leadWith(replies.NO_SLOTS, handOff(situation, 'requested'));

	const { timezone } = practice;
	// To ask for another day is to turn down the whole of each day shown.
	const seen = situation.reading.otherDay ? onSameDays(others, goal.seen, timezone) : goal.seen;
	const { fit, slots } = chooseOffer(others, { wish: goal.wish, seen, timezone });
	const lastStart = bookableRange(practice, situation.now).to;
	const isBeyond = fit === 'nearest' && goal.wish.windows.every(({ from }) => from > lastStart);
	const list = {
		slots,
		purpose: purposeOfList(situation, moving),
		mayMeanMove: !moving && situation.appointments.length > 0,
	};
	const purpose = !continuesMove(situation, goal) && list.purpose;
	const reply = replies.slotQuestion(practice, goal, { ...list, purpose, fit });
	const asking = ask(situation, 'slot', reply, {
		offered: slots,
		goal: { ...goal, seen: fit === 'again' ? [] : seen },
		// When repeated, the list must stand alone: with its purpose, and with no "No tengo lugar".
		question: replies.slotQuestion(practice, goal, list),
	});
	return leadWith(isBeyond && replies.openUntil(practice, lastStart), asking);
}

/** Said only once the calendar event exists. */
function afterTaking({ practice }, { moving }, appointment) {
	const hasNewTime = moving && moving.startAt !== Number(appointment.startAt);
	const receipt = appointmentMessage(hasNewTime ? 'moved' : 'booked', practice, appointment);
	// A receipt that failed must not be sent again once the appointment has changed or begun.
	const posting = { appointmentId: appointment.id, expiresAt: appointment.startAt };
	return andThen(tell(receipt), { posting, flag: false, dialogue: { cancelled: null } });
}

function afterCancelling({ practice, now }, appointment) {
	const cancelled = { start: Number(appointment.startAt), mode: appointment.mode, at: now };
	const receipt = appointmentMessage('cancelled', practice, appointment);
	return andThen(tell(receipt), { dialogue: { cancelled } });
}

export function afterAction(situation, action, { free, appointment, problem, calendarFailed }) {
	if (calendarFailed) return tryLater();
	if (action.type === 'offer') return afterOffer(situation, action, free);
	if (problem) return leadWith(replies.SLOT_GONE, showAfresh(situation, action.goal));
	if (!appointment) {
		// It changed between our reading and our writing, so what we read of it is no longer true.
		const changed = (action.appointment ?? action.moving)?.id;
		return staleButton({
			...situation,
			appointments: situation.appointments.filter(({ id }) => id !== changed),
		});
	}
	if (action.type === 'take') return afterTaking(situation, action, appointment);
	if (action.type === 'confirm') return tell(confirmed(situation.practice, appointment));
	return afterCancelling(situation, appointment);
}
