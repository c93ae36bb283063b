import { io } from 'socket.io-client';
import { SERVER_URL } from '@/lib/serverUrl';
import { forgetPatient } from './forgetPatient';
import {
	refresh,
	refreshAppointments,
	refreshCalendar,
	refreshConversation,
	refreshEverything,
	refreshPatients,
} from './refresh';

const conversationChanged = ({ conversationId }) => refreshConversation(conversationId);

// A message can also bring a new patient, their name or consent, or be a reminder of the log.
function patientChanged(event) {
	conversationChanged(event);
	refreshPatients();
	refresh(['appointment']);
}

// Reading /me tells a lost network (the banner) from an ended session (a 401).
const findOutWhy = () => refresh(['me']);

const HANDLERS = {
	connect: refreshEverything,
	connect_error: findOutWhy,
	disconnect: findOutWhy,
	'message:new': patientChanged,
	'message:updated': conversationChanged,
	'handoff:opened': conversationChanged,
	'handoff:resolved': conversationChanged,
	'conversation:updated': (event) => {
		patientChanged(event);
		refresh(['agenda']);
	},
	'appointment:updated': refreshAppointments,
	'calendar:updated': refreshCalendar,
	'patient:erased': forgetPatient,
};

/** Keeps the screens current from the server's events, until the returned function is called. */
export function followServer(token) {
	const socket = io(SERVER_URL, {
		auth: { token },
		// Long polling would need every request of a phone to reach the same server process.
		transports: ['websocket'],
		reconnectionDelay: 1000,
		reconnectionDelayMax: 10_000,
	});
	for (const [event, handler] of Object.entries(HANDLERS)) socket.on(event, handler);
	return () => void socket.off().disconnect();
}
