import { element } from './dom.js';
import { addDays, dateInWords } from './time.js';

const USUAL_HOURS = { first: 8, last: 20 };

const hoursOf = (time) => Number(time.slice(0, 2)) + time.slice(3) / 60;
const range = (length, from = 0) => Array.from({ length }, (_, at) => from + at);

function withVariables(node, variables) {
	for (const [name, value] of Object.entries(variables)) node.style.setProperty(`--${name}`, value);
	return node;
}

/** The part of each event that falls on a date, with `from` and `to` in hours. */
function piecesOn(date, events, times) {
	const [opens, closes] = [`${date}T00:00`, `${addDays(date, 1)}T00:00`];
	return events
		.flatMap((event) => {
			const [start, end] = [event.start, event.end].map((edge) =>
				edge.date ? `${edge.date}T00:00` : times.localOf(edge.dateTime),
			);
			if (start >= closes || end <= opens) return [];
			const from = start < opens ? 0 : hoursOf(start.slice(11));
			const to = end >= closes ? 24 : hoursOf(end.slice(11));
			const isAllDay = to - from === 24;
			const label = isAllDay ? 'Todo el día' : `${start.slice(11)}–${end.slice(11)}`;
			return { event, from, to, isAllDay, label };
		})
		.sort((a, b) => a.from - b.from);
}

/** Events that overlap share the day's width, each in the first lane that is free. */
function assignLanes(pieces) {
	let laneEnds = [];
	for (const piece of pieces) {
		if (laneEnds.every((end) => end <= piece.from)) laneEnds = [];
		const free = laneEnds.findIndex((end) => end <= piece.from);
		Object.assign(piece, { lane: free < 0 ? laneEnds.length : free, laneEnds });
		laneEnds[piece.lane] = piece.to;
	}
	return pieces;
}

function eventButton({ event, from, to, label, lane, laneEnds }, { first, last }, onEdit) {
	const title = event.summary || '(Sin título)';
	const node = element(
		'button',
		{ className: 'event', title: `${title}, ${label}`, onclick: () => onEdit(event) },
		element('strong', {}, title),
		element('span', {}, label),
	);
	node.classList.toggle('appointment', Boolean(event.extendedProperties?.private?.appointmentId));
	node.classList.toggle('free', event.transparency === 'transparent');
	const [top, bottom] = [Math.max(from, first), Math.min(to, last)];
	return withVariables(node, {
		top: top - first,
		length: bottom - top,
		lane,
		lanes: laneEnds.length,
	});
}

/** Draws seven days into `grid`. A click on an empty hour calls `onAdd` with its date and hour. */
export function drawWeek(grid, { firstDate, today, events, times, onEdit, onAdd }) {
	const days = range(7)
		.map((offset) => addDays(firstDate, offset))
		.map((date) => ({ date, pieces: assignLanes(piecesOn(date, events, times)) }));
	const timed = days.flatMap(({ pieces }) => pieces).filter(({ isAllDay }) => !isAllDay);
	const first = Math.floor(Math.min(USUAL_HOURS.first, ...timed.map(({ from }) => from)));
	const last = Math.ceil(Math.max(USUAL_HOURS.last, ...timed.map(({ to }) => to)));

	function dayColumn({ date, pieces }) {
		const buttons = pieces.map((piece) => eventButton(piece, { first, last }, onEdit));
		const hours = element('div', { className: 'hours' }, ...buttons);
		hours.onclick = ({ target, offsetY }) => {
			if (target !== hours) return;
			onAdd(date, first + Math.floor((offsetY / hours.clientHeight) * (last - first)));
		};
		const name = dateInWords(date, { weekday: 'short', day: 'numeric', month: 'short' });
		const heading = element('h3', {}, name.replace(/,| de/g, ''));
		return element('div', { className: date === today ? 'day today' : 'day' }, heading, hours);
	}

	const labels = range(last - first, first).map((hour) => element('span', {}, `${hour}:00`));
	const ruler = element('div', { className: 'ruler', ariaHidden: 'true' }, ...labels);
	withVariables(grid, { hours: last - first }).replaceChildren(ruler, ...days.map(dayColumn));
}
