// What people do. Each action gets `{ dice, practice, appointment }`, the last being one of that
// practice's that lies ahead, if there is one. None expects success: the ledger judges the result.
import { connectCalendar } from '#sandbox/practice-setup';
import { DAY, HOUR, MINUTE } from '#server/clock';
import { localMidnight, toInstant } from '#server/zone';
import { answerTo, OPENINGS } from '../chatter.js';
import { CLOSES_AT, OPENS_AT } from './cast.js';

const LONGEST_EXCHANGE = 7;
const OFFSETS = [[24, 2], [24], [48, 24, 1], [3, 1], [72, 12]];

export const WEIGHTS = {
	patientBooks: 20,
	patientMoves: 5,
	patientCancels: 3,
	patientAnswersReminder: 8,
	patientTapsOldButton: 3,
	patientOptsOutOrIn: 1,
	professionalBooks: 5,
	professionalMoves: 5,
	professionalCancels: 2,
	professionalResolves: 2,
	professionalChangesOffsets: 1,
	calendarMove: 5,
	calendarDelete: 2,
	calendarErrand: 4,
};

/** The ones that change a given appointment. */
export const CHANGES = [
	'calendarMove',
	'calendarDelete',
	'professionalMoves',
	'professionalCancels',
];

const iso = (instant) => new Date(instant).toISOString();

export function createActions({ clock, standIns: { google } }, calendarEdits) {
	function someTime({ dice, practice }) {
		const { timezone } = practice.me;
		const day = localMidnight(timezone, clock.now()) + dice.between(1, 4) * DAY;
		return toInstant(timezone, day + dice.between(OPENS_AT * 4, CLOSES_AT * 4) * 15 * MINUTE);
	}

	async function converse(dice, patient, opening) {
		let action = opening;
		for (let turns = 0; action && turns < LONGEST_EXCHANGE; turns++) {
			const reply = (await patient.act(action)).at(-1);
			action = reply && answerTo(dice, reply);
		}
	}

	const patientOf = ({ dice, practice, appointment }) =>
		practice.regulars.find(({ from }) => from === appointment?.person) ??
		dice.pick(practice.regulars);

	const opens = (wish) => (scene) => {
		const { dice, practice } = scene;
		const patient = wish === 'book' ? dice.pick(practice.regulars) : patientOf(scene);
		return converse(dice, patient, { text: `${OPENINGS[wish](dice)} ${practice.me.linkCode}` });
	};

	// A request may die with the server. One that fails otherwise is logged, and counted there.
	const call = ({ api }, ...request) => api.request(...request).catch(() => ({}));
	const list = async (practice, path) => (await call(practice, 'GET', path)).body?.items ?? [];

	const span = (start, length) => ({
		start: { dateTime: iso(start) },
		end: { dateTime: iso(start + length) },
	});

	function editEvent({ practice, appointment }, edit) {
		const events = google.listEvents(practice.account);
		if (!events.some(({ id }) => id === appointment?.eventId)) return;
		calendarEdits.note(appointment, edit(practice.account, appointment.eventId));
	}

	return {
		patientBooks: opens('book'),
		patientMoves: opens('move'),
		patientCancels: opens('cancel'),

		patientAnswersReminder({ dice, practice }) {
			const lastOf = (patient) => patient.received().at(-1);
			const reminded = practice.regulars.filter((one) => /recordamos/.test(lastOf(one)?.text));
			const patient = dice.pick(reminded);
			if (!patient) return undefined;
			const answer = dice.chance(0.5)
				? { tap: dice.pick(lastOf(patient).options).id }
				: { text: dice.pick(['CONFIRMO', 'confirmo', 'Cancelar']) };
			return converse(dice, patient, answer);
		},

		patientTapsOldButton(scene) {
			const patient = patientOf(scene);
			const option = scene.dice.pick(patient.received().flatMap(({ options }) => options));
			return option && converse(scene.dice, patient, { tap: option.id });
		},

		patientOptsOutOrIn(scene) {
			const patient = patientOf(scene);
			patient.hasOptedOut = !patient.hasOptedOut;
			return patient.act({ text: patient.hasOptedOut ? 'BAJA' : 'ALTA' });
		},

		async professionalBooks(scene) {
			const start = iso(someTime(scene));
			const patientId = scene.dice.pick(await list(scene.practice, '/patients'))?.id;
			if (patientId) await call(scene.practice, 'POST', '/appointments', { patientId, start });
		},

		professionalMoves(scene) {
			const { practice, appointment } = scene;
			const time = { start: iso(someTime(scene)) };
			return appointment && call(practice, 'POST', `/appointments/${appointment.id}/move`, time);
		},

		professionalCancels: ({ practice, appointment }) =>
			appointment && call(practice, 'POST', `/appointments/${appointment.id}/cancel`, {}),

		async professionalResolves({ practice }) {
			for (const { id, needsAttention } of await list(practice, '/conversations')) {
				if (needsAttention) await call(practice, 'POST', `/conversations/${id}/resolve`, {});
			}
		},

		professionalChangesOffsets: ({ dice, practice }) =>
			call(practice, 'PUT', '/reminder-settings', { offsetsHours: dice.pick(OFFSETS) }),

		calendarMove: (scene) =>
			editEvent(scene, (account, id) => {
				const { start, end } = scene.appointment;
				return google.patchEvent(account, id, span(someTime(scene), end - start));
			}),

		calendarDelete: (scene) => editEvent(scene, google.deleteEvent),

		calendarErrand: (scene) =>
			google.insertEvent(
				scene.practice.account,
				span(someTime(scene), scene.dice.between(1, 4) * HOUR),
			),

		/** Now and then with another Google account. */
		async professionalReconnects({ dice, practice }) {
			if (dice.chance(0.25)) practice.account = `otra.${practice.account}`;
			await connectCalendar(practice.api, google, practice.account);
		},
	};
}
