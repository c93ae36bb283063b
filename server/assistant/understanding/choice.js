import { askedIn } from './text/clauses.js';
import { consistsOf, has, hide, scan, without } from './text/phrases.js';
import { lookUp } from './text/vocabulary.js';
import { daysOf } from './time/day-sets.js';
import { hoursOf } from './time/hour-spans.js';
import { timeOf } from './time/hours.js';
import { isAlternative, ofKind } from './time/select.js';

const numberIn = (words) =>
	lookUp('ordinalTable', words) ?? words.find(({ value }) => value !== undefined)?.value;

function placeIn(words, count) {
	if (has('nextToLast', words)) return count - 1;
	if (has('lastOne', words)) return count;
	if (has('middleOne', words)) return count % 2 ? (count + 1) / 2 : undefined;
	if (has('earliestOne', words)) return 1;
	return numberIn(words);
}

/** The places in the list that the message names and does not take back. */
function placesNamed(tokens) {
	const spans = scan('place', without('placeRefused', tokens));
	const corrected = spans.findLastIndex(
		(span, index) => index > 0 && has('correction', tokens.slice(spans[index - 1].end, span.start)),
	);
	return spans.slice(Math.max(0, corrected)).map(({ start, end }) => tokens.slice(start, end));
}

/** The place, counted from the first, that a message such as "2" or "la primera" consists of. */
export function readLonePlace(tokens) {
	const spans = scan('place', tokens);
	if (spans.length !== 1 || !consistsOf(['place', 'besidePlace'], tokens)) return undefined;
	return numberIn(tokens.slice(spans[0].start, spans[0].end));
}

function fitsHour(one, time) {
	if (!one.clock) return hoursOf([one]).some(([from, to]) => time >= from && time < to);
	return (one.half ? [one.half] : ['am', 'pm']).some((half) => timeOf(one.clock, half) === time);
}

function slotsFitting(wanted, slots, today) {
	const days = ofKind(wanted, 'day');
	const hours = ofKind(wanted, 'hour');
	const onTime = slots.filter(({ time }) => hours.every((one) => fitsHour(one, time)));
	if (!days.length) return onTime;
	// A weekday means the listed one, even when that is today or beyond its next occurrence.
	const listedDays = daysOf(days, today, { everyWeek: true });
	return onTime.filter(({ day }) => listedDays.includes(day));
}

function onlyOne(fitting, chosenBy) {
	return fitting.length === 1 ? { choice: fitting[0].place, chosenBy } : undefined;
}

function byTime(wanted, tokens, slots, today) {
	const isOpen = (one, index) =>
		one.bound || one.direction || one.link === 'range' || (index > 0 && isAlternative(one));
	if (wanted.some(isOpen)) return undefined;
	const namesClock = wanted.some(({ clock }) => clock);
	const namesDay = wanted.some(
		(one) => one.days?.length <= 2 && !one.frame && one.list !== 'weekend',
	);
	if (!namesClock && !namesDay && !has('pointing', tokens)) return undefined;
	return onlyOne(slotsFitting(wanted, slots, today), namesClock ? 'time' : 'day');
}

/** "Las de las 11 no, la otra sí." */
function byElimination(mentions, tokens, slots, today) {
	if (!mentions.length || !has('remainingOne', tokens)) return undefined;
	const refused = slotsFitting(mentions, slots, today);
	return onlyOne(
		slots.filter((slot) => !refused.includes(slot)),
		'day',
	);
}

function byPlace(words, wanted, slots, today) {
	const place = placeIn(words, slots.length);
	const fitting = slotsFitting(wanted, slots, today);
	if (place > slots.length) {
		// A lone number beyond the list can only be one of its hours.
		const hour = { clock: { hour: place, minute: 0 } };
		return onlyOne(
			fitting.filter(({ time }) => fitsHour(hour, time)),
			'time',
		);
	}
	// "La primera del jueves" counts within that day.
	const isRank = wanted.length > 0 && words.every(({ value }) => value === undefined);
	const ranked = isRank ? fitting.at(place === slots.length ? -1 : place - 1) : undefined;
	const slot = fitting.find((one) => one.place === place) ?? ranked;
	return slot && { choice: slot.place, chosenBy: 'place' };
}

function isEnquiry(tokens) {
	if (has('wondering', tokens)) return true;
	const asked = askedIn(tokens);
	return asked.length > 0 && !has('requesting', tokens) && !consistsOf(['courtesy'], asked);
}

/** The one offered slot that the message picks, if it picks exactly one. */
export function readChoice(tokens, { wanted, mentions, references, today, offered }) {
	const leansOnAppointment =
		references.some(({ list }) => list === 'sameHour') &&
		!mentions.some(({ list }) => list === 'clockTime');
	if (!offered.length || leansOnAppointment || isEnquiry(tokens)) return undefined;
	const slots = offered.map((slot, index) => ({ ...slot, place: index + 1 }));
	// "El 2" is a date and "la 1" an hour, but with a list in view they are places in it.
	const isPlace = ({ start, end, bound }) =>
		!bound &&
		consistsOf(['placeOrTime'], tokens.slice(start, end)) &&
		tokens[end - 1].value <= slots.length &&
		tokens[start - 1]?.word !== 'de';
	const times = wanted.filter((one) => !isPlace(one));
	const places = placesNamed(
		hide(
			tokens,
			mentions.filter((one) => !isPlace(one)),
		),
	);
	if (!places.length && !times.length) return byElimination(mentions, tokens, slots, today);
	if (!places.length) return byTime(times, tokens, slots, today);
	const distinct = new Set(places.map((words) => placeIn(words, slots.length)));
	if (distinct.size > 1 || distinct.has(undefined) || distinct.has(0)) return undefined;
	return byPlace(places[0], times, slots, today);
}
