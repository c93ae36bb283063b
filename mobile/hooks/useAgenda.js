import { useQuery } from '@tanstack/react-query';
import { fetchAppointments, fetchBusyTimes } from '@/api/appointments';
import { daysAfter, midnightOf, mondayOf } from '@/lib/days';
import { KEPT_FOR_MS } from '@/sync/offlineCache';
import { useMe } from './useMe';

function useWeekQuery(name, day, fetchRange, enabled) {
	const { timezone } = useMe();
	const monday = mondayOf(day);
	const [from, to] = [monday, daysAfter(monday, 7)].map((edge) =>
		midnightOf(edge, timezone).toISOString(),
	);
	return useQuery({
		queryKey: [name, from, to],
		queryFn: () => fetchRange({ from, to }),
		gcTime: KEPT_FOR_MS,
		enabled,
	});
}

export const useWeekAppointments = (day) => useWeekQuery('agenda', day, fetchAppointments, true);

export function useWeekBusyTimes(day) {
	const connected = useMe().calendar?.status === 'connected';
	return useWeekQuery('busy', day, fetchBusyTimes, connected);
}
