import { useMutation } from '@tanstack/react-query';
import { authorizeCalendar, connectCalendar } from '@/api/calendar';
import { askGoogle, returnAddress } from '@/lib/googleWindow';
import { reloadMe } from './useMe';

async function connect() {
	const answer = await askGoogle(await authorizeCalendar(returnAddress()));
	const connection = await connectCalendar(answer);
	await reloadMe();
	return connection;
}

/** Runs Google's consent. The phone only ever holds a code that it cannot redeem. */
export const useCalendarConnect = () => useMutation({ mutationFn: connect });
