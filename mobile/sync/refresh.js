// What is read again after each kind of change, whether this phone made it or the server told of it.
import { queryClient } from '@/lib/queryClient';

const JOIN = { cancelRefetch: false };
const waiting = new Map();

/** A read under way may predate the change, so another follows it. A burst shares that one. */
function refreshOne(queryKey) {
	const name = String(queryKey);
	if (!waiting.has(name)) {
		const underWay = queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, JOIN);
		const next = underWay.then(() => {
			waiting.delete(name);
			return queryClient.invalidateQueries({ queryKey }, JOIN);
		});
		waiting.set(name, next);
	}
	return waiting.get(name);
}

export const refresh = (...queryKeys) => Promise.all(queryKeys.map(refreshOne));

export const refreshAppointments = () =>
	refresh(['agenda'], ['appointment'], ['history'], ['slots'], ['patient']);

export const refreshCalendar = () => refresh(['me'], ['busy'], ['slots']);

export const refreshConversation = (id) =>
	refresh(['inbox'], ['conversation', id], ['messages', id]);

export const refreshPatients = () => refresh(['patients'], ['patient']);

const PRACTICE_KEYS = [
	...[['agenda'], ['busy'], ['appointment'], ['history'], ['slots']],
	...[['inbox'], ['conversation'], ['messages'], ['patients'], ['patient']],
];

/** After missed events. What no screen shows is dropped, since it may name an erased patient. */
export function refreshEverything() {
	for (const queryKey of PRACTICE_KEYS) queryClient.removeQueries({ queryKey, type: 'inactive' });
	return refresh(['me'], ...PRACTICE_KEYS);
}
