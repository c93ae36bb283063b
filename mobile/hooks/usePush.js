import { useMutation, useQuery } from '@tanstack/react-query';
import { registerDevice } from '@/api/account';
import { notifyFailure } from '@/lib/notify';
import { askPushPermission, readPushPermission, readPushToken } from '@/lib/push';
import { useSession } from '@/stores/session';

async function registerThisPhone() {
	const pushToken = await readPushToken();
	await registerDevice(pushToken);
	useSession.setState({ pushToken });
	return pushToken;
}

/** The notification permission. Whenever it is granted, this phone is registered with the server. */
export function usePush() {
	// Never fresh, so that a change made in the system's settings is seen on coming back.
	const permission = useQuery({
		queryKey: ['push-permission'],
		queryFn: readPushPermission,
		staleTime: 0,
	});
	const registration = useQuery({
		queryKey: ['push-registration'],
		queryFn: registerThisPhone,
		enabled: permission.data === 'granted',
		staleTime: Infinity,
	});
	const asking = useMutation({
		mutationFn: askPushPermission,
		onError: () => notifyFailure('No se pudo pedir el permiso para avisarte.'),
		onSettled: () => permission.refetch(),
	});
	const ask = (onAnswered) => asking.mutate(undefined, { onSuccess: onAnswered });
	return { permission: permission.data, registration, ask };
}
