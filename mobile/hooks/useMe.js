import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchMe, updateMe } from '@/api/account';
import { queryClient } from '@/lib/queryClient';
import { useSession } from '@/stores/session';

const ME_KEY = ['me'];

export function useMeQuery() {
	const signedIn = useSession((session) => session.status === 'signedIn');
	return useQuery({ queryKey: ME_KEY, queryFn: fetchMe, enabled: signedIn });
}

/** The signed-in professional. The gate loads it first, so behind the gate it is never missing. */
export function useMe() {
	const { data } = useMeQuery();
	// Signing out empties the cache a moment before the screens that read it are gone.
	const [atMount] = useState(data);
	return data ?? atMount;
}

/** Reads the professional again after a write that changes it on the server. */
export const reloadMe = ({ throwOnError = false } = {}) =>
	queryClient.invalidateQueries({ queryKey: ME_KEY }, { throwOnError });

export async function saveMe(changes) {
	const me = await updateMe(changes);
	// A read that began before this write would bring the old values back.
	await queryClient.cancelQueries({ queryKey: ME_KEY });
	queryClient.setQueryData(ME_KEY, (current) => (current?.id === me.id ? me : undefined));
}
