import { useEffect, useState } from 'react';
import { dayOf } from '@/lib/days';
import { useMe, useMeQuery } from './useMe';

const TICK_MS = 20_000;

/** The server's `now`, and `today` in the practice's `timezone`. The phone's clock may be wrong. */
export function useNow() {
	const { now: serverTime, timezone } = useMe();
	const { dataUpdatedAt: readAt } = useMeQuery();
	const [phoneTime, setPhoneTime] = useState(Date.now);

	useEffect(() => {
		const timer = setInterval(() => setPhoneTime(Date.now()), TICK_MS);
		return () => clearInterval(timer);
	}, []);

	const now = Date.parse(serverTime) + Math.max(0, readAt && phoneTime - readAt);
	return { now, today: dayOf(now, timezone), timezone };
}
