import { useMutation } from '@tanstack/react-query';
import { revokeSession } from '@/api/auth';
import { endSession, useSession } from '@/stores/session';

/** Signs out on this phone even when the server cannot be told. */
export const useSignOut = () =>
	useMutation({
		mutationFn: () => revokeSession(useSession.getState().pushToken),
		onSettled: () => endSession(),
	});
