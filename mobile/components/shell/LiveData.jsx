import { useEffect } from 'react';
import { useWeekAppointments } from '@/hooks/useAgenda';
import { useInbox } from '@/hooks/useInbox';
import { useNow } from '@/hooks/useNow';
import { daysAfter } from '@/lib/days';
import { useOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { followServer } from '@/sync/realtime';

/** Follows the server, and keeps two weeks and the Inbox ready for offline use on whatever screen. */
export function LiveData() {
	const token = useSession((session) => session.token);
	const online = useOnline();
	const { today } = useNow();
	useWeekAppointments(today);
	useWeekAppointments(daysAfter(today, 7));
	useInbox();

	// Coming back online connects at once, instead of waiting out the backoff.
	useEffect(() => (online ? followServer(token) : undefined), [token, online]);
	return null;
}
