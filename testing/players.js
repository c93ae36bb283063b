// Plays professionals and patients against a running server, over HTTP and through the stand-ins.
import assert from 'node:assert/strict';
import { apiClient, setUpPractice, weekdayHours } from '#sandbox/practice-setup';
import { repliesTo } from '#sandbox/settle';
import { linkText } from '#schemas/link-code';
import { DAY } from '#server/clock';
import { localMidnight, toInstant } from '#server/zone';

export const PASSWORD = 'una clave larga';

const PROFILE = {
	displayName: 'Psic. Ana Torres',
	specialty: 'psychology',
	modes: ['in_person'],
	address: 'Av. Reforma 10, CDMX',
	timezone: 'America/Mexico_City',
};

const AVAILABILITY = {
	windows: weekdayHours(['09:00', '14:00'], ['16:00', '20:00']),
	slotMinutes: 50,
	bufferMinutes: 10,
};

export const slotsIn = (message) => message.options.filter(({ title }) => /\d:\d\d/.test(title));

export const titlesIn = (message) => message.options.map(({ title }) => title);

function playPatient({ standIns: { whatsapp }, settle }, from) {
	const act = (action) => repliesTo({ from, ...action }, { whatsapp, settle });
	const received = () => whatsapp.sentTo(from);

	function only(replies) {
		assert.equal(replies.length, 1, `expected one reply, got ${JSON.stringify(replies)}`);
		return replies[0];
	}

	/** The newest option with this title, or that matches this pattern. */
	function option(title) {
		const matches = (one) => (title.test ? title.test(one.title) : one.title === title);
		const found = received().findLast(({ options }) => options.some(matches));
		assert.ok(found, `no option ${title} in ${JSON.stringify(received().at(-1))}`);
		return found.options.find(matches);
	}

	const patient = {
		from,
		received,
		option,
		/** `{ text }`, `{ tap }` or `{ media }`; resolves every reply. */
		act,
		/** These expect exactly one reply, and resolve it. `tap` takes a title, a pattern or an option. */
		say: async (text) => only(await act({ text })),
		tap: async (what) => only(await act({ tap: (what.id ? what : option(what)).id })),

		/** From the link to the first question after the name. */
		async join(practice, name = 'Luis Pérez') {
			await patient.say(practice.linkText);
			await patient.tap('Acepto');
			return patient.say(name);
		},

		/** Books the first slot that `wish` gets, or that matches `slot`, and resolves the appointment. */
		async book(practice, wish = 'quiero una cita el lunes', slot = /\d:\d\d/) {
			const before = new Set((await practice.appointments()).map(({ id }) => id));
			// A wish for a time that is on offer already books at once.
			const reply = await patient.say(`${wish} ${practice.me.linkCode}`);
			const receipt = /agendada/.test(reply.text) ? reply : await patient.tap(slot);
			assert.match(receipt.text, /agendada/);
			return (await practice.appointments()).find(({ id }) => !before.has(id));
		},
	};
	return patient;
}

/**
 * `stage` has the server's `url`, `clock`, `standIns` and `settle`, and the `pro` product that it
 * lets a practice buy.
 */
export function playersOn(stage) {
	const { url, clock, standIns } = stage;
	let count = 0;

	return {
		/** The instant of a local "HH:mm" on the next such weekday (0 is Sunday) after today. */
		next(weekday, time, timezone = PROFILE.timezone) {
			const today = localMidnight(timezone, clock.now());
			const days = (weekday - new Date(today).getUTCDay() + 7) % 7 || 7;
			return toInstant(timezone, today + days * DAY + Date.parse(`1970-01-01T${time}Z`));
		},

		/** A live practice. Pass false for `profile`, `account`, `availability` or `pro` to skip that step. */
		async practice(settings = {}) {
			const number = ++count;
			const { profile, availability, pro = stage.pro } = settings;
			const { account = `agenda${number}@example.com` } = settings;
			const email = settings.email ?? `profesional${number}@example.com`;
			const signIn = { email, password: PASSWORD };
			// Each has an address of their own, since one address gets 60 sign-ups a minute.
			const origin = { 'x-forwarded-for': `198.18.${number >> 8}.${number & 255}` };
			const { token } = await apiClient(url, null, origin).post('/auth/signup', signIn);
			const api = apiClient(url, token);
			const device = `ExponentPushToken[phone-${number}]`;
			const me = await setUpPractice(api, standIns.google, {
				device,
				profile: profile !== false && { ...PROFILE, ...profile },
				availability: availability !== false && { ...AVAILABILITY, ...availability },
				account,
				pro,
			});
			await stage.settle();
			const list = async (path) => (await api.get(path)).items;
			return {
				...signIn,
				id: me.id,
				token,
				api,
				me,
				account,
				linkText: linkText(me.linkCode),
				appointments: () => list('/appointments?limit=500'),
				conversations: () => list('/conversations'),
				patients: () => list('/patients'),
				events: async () => standIns.google.listEvents(account),
				pushes: () => standIns.push.sent().filter(({ to }) => to === device),
			};
		},

		patient: (from = `52155${String(++count).padStart(8, '0')}`) => playPatient(stage, from),
	};
}
