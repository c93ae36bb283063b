import { Stack } from 'expo-router';
import { NO_HEADER } from '@/constants/navigation';
import { useSession } from '@/stores/session';

export default function AuthLayout() {
	const returning = useSession((session) => session.returning);
	return (
		<Stack
			screenOptions={{ ...NO_HEADER, animation: 'fade' }}
			initialRouteName={returning ? 'sign-in' : 'sign-up'}
		/>
	);
}
