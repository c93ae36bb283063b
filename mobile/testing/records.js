// The API's records, for a practice whose clock says Friday 8 January 2027, 9:00 in Mexico City.

export const list = (items, more) => ({ items, next: null, ...more });

export const appointment = (changes) => ({
	id: 'a1',
	patientId: 'p1',
	patientName: 'María Pérez',
	start: '2027-01-08T11:10:00-06:00',
	end: '2027-01-08T12:00:00-06:00',
	mode: 'in_person',
	status: 'booked',
	source: 'assistant',
	...changes,
});

export const conversation = (changes) => ({
	id: 'c1',
	patientId: 'p1',
	patientName: 'María Pérez',
	waPhone: '+525512345678',
	handoffOpen: false,
	handoffReason: null,
	flagged: false,
	needsAttention: false,
	assistantPaused: false,
	noContact: false,
	lastMessageAt: '2027-01-08T14:30:00.000Z',
	lastMessage: { sender: 'patient', text: 'Me duele la espalda' },
	windowOpenUntil: '2027-01-09T14:30:00.000Z',
	...changes,
});

export const HANDOFF = { handoffOpen: true, handoffReason: 'clinical', needsAttention: true };

export const message = (changes) => ({
	id: 'm1',
	conversationId: 'c1',
	sender: 'patient',
	text: 'Me duele la espalda',
	createdAt: '2027-01-08T14:30:00.000Z',
	deliveryStatus: null,
	held: false,
	...changes,
});

export const patient = (changes) => ({
	id: 'p1',
	conversationId: 'c1',
	name: 'María Pérez',
	waPhone: '+525512345678',
	consentAt: '2027-01-05T03:00:00.000Z',
	noContact: false,
	assistantPaused: false,
	futureAppointments: 1,
	...changes,
});
