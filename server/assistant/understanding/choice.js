import { once } from './text/once.js';
import { consistsOf, find, has, hide, without } from './text/phrases.js';
import { tableOf } from './text/vocabulary.js';
import { readWallClock, weekdayOf } from './time/calendar.js';
import { daysOf, hoursOf } from './time/combine.js';
import { timeOf } from './time/hours.js';

const ordinals = once(() => tableOf('ordinalTable'));

function placeIn(words, count) {
	if (has('nextToLast', words)) return count - 1;
	if (has('lastOne', words)) return count;
	if (has('middleOne', words)) return count % 2 ? (count + 1) / 2 : undefined;
	if (has('earliestOne', words)) return 1;
	const ordinal = words.find(({ word }) => ordinals().has(word));
	return ordinal
		? Number(ordinals().get(ordinal.word))
		: words.find(({ value }) => value !== undefined)?.value;
}

function placesNamed(tokens, count) {
	const open = without('placeRefused', tokens);
	const spans = find('place', open);
	const corrected = spans.findLastIndex(
		(span, index) => index > 0 && has('correction', tokens.slice(spans[index - 1].end, span.start)),
	);
	return spans.slice(Math.max(0, corrected)).map((span) => ({
		...span,
		place: placeIn(tokens.slice(span.start, span.end), count),
	}));
}

function fitsHour(one, time) {
	if (!one.clock) return hoursOf([one]).some(([from, to]) => time >= from && time < to);
	return (one.half ? [one.half] : ['am', 'pm']).some((half) => timeOf(one.clock, half) === time);
}

function slotsFitting(wanted, slots, today) {
	const dayMentions = wanted.filter(({ kind }) => kind === 'day');
	const hourMentions = wanted.filter(({ kind }) => kind === 'hour');
	const fitting = (everyWeek) => {
		const days = dayMentions.length ? daysOf(dayMentions, today, { everyWeek }) : undefined;
		return slots.filter(
			({ day, time }) =>
				(!days || days.includes(day)) && hourMentions.every((one) => fitsHour(one, time)),
		);
	};
	const nearest = fitting(false);
	const isListedSooner = slots.some(({ day }) =>
		dayMentions.some((one) => one.weekday === weekdayOf(day) && one.days.includes(day)),
	);
	return nearest.length || isListedSooner ? nearest : fitting(true);
}

function byTime(wanted, tokens, slots, today) {
	const isOpen = (one) =>
		one.bound ||
		one.link === 'range' ||
		one.link === 'or' ||
		one.link === 'orElse' ||
		one.direction;
	if (!wanted.length || wanted.some(isOpen)) return undefined;
	const namesClock = wanted.some(({ clock }) => clock);
	const namesOneDay = wanted.some(
		(one) => one.days && !one.frame && one.days.length <= 2 && one.list !== 'weekend',
	);
	if (!namesClock && !namesOneDay && !has('pointing', tokens)) return undefined;
	const fitting = slotsFitting(wanted, slots, today);
	if (fitting.length !== 1) return undefined;
	return { choice: fitting[0].place, chosenBy: namesClock ? 'time' : 'day' };
}

/** A lone number beyond the list can only be one of its hours. */
function byBareHour(number, slots) {
	const fitting = slots.filter(({ time }) =>
		fitsHour({ clock: { hour: number, minute: 0 } }, time),
	);
	return fitting.length === 1 ? { choice: fitting[0].place, chosenBy: 'time' } : undefined;
}

function isEnquiry(tokens) {
	if (has('wondering', tokens)) return true;
	const asked = tokens.filter(({ clause }) => clause.asks);
	return asked.length > 0 && !has('requesting', tokens) && !consistsOf(['courtesy'], asked);
}

/** The one offered slot that the message picks, if it picks exactly one. */
export function readChoice(tokens, { wanted, mentions, today }, offered) {
	if (!offered.length || isEnquiry(tokens)) return undefined;
	const slots = offered.map((start, index) => ({ ...readWallClock(start), place: index + 1 }));
	// "El 2" reads as a date too, but with a list in view it is a place whenever it can be.
	const isPlace = (one) =>
		one.list === 'dateNamed' &&
		one.end - one.start <= 2 &&
		!one.month &&
		!one.bound &&
		tokens[one.start].word === 'el' &&
		one.date <= slots.length;
	const times = wanted.filter((one) => !isPlace(one));
	const places = placesNamed(
		hide(
			tokens,
			mentions.filter((one) => !isPlace(one)),
		),
		slots.length,
	);
	if (!places.length) return byTime(times, tokens, slots, today);
	const { place, start, end } = places[0];
	if (!place || places.some((other) => other.place !== place)) return undefined;
	if (!times.length) {
		return place <= slots.length ? { choice: place, chosenBy: 'place' } : byBareHour(place, slots);
	}
	const fitting = slotsFitting(times, slots, today);
	const isRank = tokens.slice(start, end).every(({ value }) => value === undefined);
	const slot =
		fitting.find((one) => one.place === place) ??
		(isRank && fitting.at(place === slots.length ? -1 : place - 1));
	return slot ? { choice: slot.place, chosenBy: 'place' } : undefined;
}
