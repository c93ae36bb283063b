import { linkText } from '#schemas/link-code';
import { accountWith } from '#server/accounts/sign-up';
import { loadPractice } from '#server/practice';
import { apiClient, setUpPractice, weekdayHours } from './practice-setup.js';

export const DEMO_SIGN_IN = { email: 'demo@citas.example', password: 'demo-citas' };

const DEMO_PRACTICE = {
	// The app's web build registers no phone, and without one the page would never show a push.
	device: 'ExponentPushToken[demo]',
	profile: {
		displayName: 'Psic. Ana Torres',
		specialty: 'psychology',
		modes: ['in_person'],
		address: 'Av. Álvaro Obregón 120, Roma Norte, CDMX',
		timezone: 'America/Mexico_City',
	},
	account: 'ana.torres@gmail.example',
	availability: {
		windows: weekdayHours(['09:00', '14:00'], ['16:00', '20:00']),
		slotMinutes: 50,
		bufferMinutes: 10,
	},
	pro: 'yearly',
};

async function demoPractice(db) {
	const account = await accountWith(db, 'email', DEMO_SIGN_IN.email);
	return account && loadPractice(db, account.id);
}

/** Signs the demo practice up through the API like any other, unless an earlier run finished that. */
export async function ensureDemo({ db }, url, google) {
	const practice = await demoPractice(db);
	// The purchase is the last step.
	if (practice?.periodEnd) return;
	const { token } = await apiClient(url).post(
		practice ? '/auth/login' : '/auth/signup',
		DEMO_SIGN_IN,
	);
	await setUpPractice(apiClient(url, token), google, DEMO_PRACTICE);
}

/** Null when there is none, as after deleting its account. */
export async function describeDemo({ db }) {
	const practice = await demoPractice(db);
	if (!practice) return null;
	const { displayName, timezone, linkCode, calendarAccount: googleAccount } = practice;
	return { ...DEMO_SIGN_IN, displayName, timezone, googleAccount, linkText: linkText(linkCode) };
}
