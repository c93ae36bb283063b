/** GET /me for a practice that is fully set up. */
export const professional = (changes) => ({
	id: '5b1c1a52-0000-4000-8000-000000000001',
	email: 'ana@example.com',
	displayName: 'Psic. Ana López',
	specialty: 'psychology',
	address: 'Av. Reforma 10, CDMX',
	modes: ['in_person'],
	timezone: 'America/Mexico_City',
	contactPhone: null,
	videoLink: null,
	greeting: null,
	linkCode: 'AB23CD45',
	link: 'https://wa.me/525500000000?text=AB23CD45',
	marketingOptIn: false,
	marketingChangedAt: null,
	notificationsEnabled: true,
	onboardingStep: 3,
	now: '2027-01-08T15:00:00.000Z',
	calendar: { status: 'connected', account: 'ana@gmail.com', lastSyncAt: null },
	entitlement: {
		active: true,
		product: 'monthly',
		periodEnd: '2027-01-22T15:00:00.000Z',
		inTrial: true,
		trialAvailable: false,
	},
	assistant: { live: true, reason: null },
	links: {
		privacy: 'https://citas.example/privacidad',
		terms: 'https://citas.example/terminos',
		patientNotice: 'https://citas.example/aviso/AB23CD45',
	},
	...changes,
});

/** That practice's other resources, as a fake server's answers. */
export const SETTINGS = {
	'GET /availability': {
		windows: [{ weekday: 1, start: '09:00', end: '13:00' }],
		slotMinutes: 50,
		bufferMinutes: 10,
		minNoticeHours: 2,
		horizonDays: 30,
	},
	'GET /reminder-settings': { offsetsHours: [24, 2] },
};
