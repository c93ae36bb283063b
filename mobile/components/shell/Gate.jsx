import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { NO_HEADER } from '@/constants/navigation';
import { ONBOARDING_STEPS } from '@/constants/onboarding';
import { useMeQuery } from '@/hooks/useMe';
import { restoreSession, useSession } from '@/stores/session';
import { Launch } from './Launch';
import { LiveData } from './LiveData';

/** Offers only the routes of the account's stage; the router leaves a route that stops being offered. */
export function Gate() {
	const status = useSession((session) => session.status);
	const paywallDue = useSession((session) => session.paywallDue);
	const { data: me, error, refetch } = useMeQuery();

	useEffect(() => {
		restoreSession();
	}, []);

	const signedIn = status === 'signedIn';
	if (status === 'loading' || (signedIn && !me)) return <Launch error={error} onRetry={refetch} />;
	const onboarded = signedIn && me.onboardingStep >= ONBOARDING_STEPS;

	return (
		<>
			{onboarded && <LiveData />}
			<Stack screenOptions={NO_HEADER}>
				<Stack.Protected guard={!signedIn}>
					<Stack.Screen name="(auth)" />
				</Stack.Protected>
				<Stack.Protected guard={signedIn && !onboarded}>
					<Stack.Screen name="(onboarding)/onboarding" />
				</Stack.Protected>
				<Stack.Protected guard={onboarded && paywallDue}>
					<Stack.Screen name="(onboarding)/pro" />
				</Stack.Protected>
				<Stack.Protected guard={onboarded && !paywallDue}>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="(details)" />
					<Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
				</Stack.Protected>
				<Stack.Protected guard={signedIn}>
					<Stack.Screen name="delete-account" />
				</Stack.Protected>
				<Stack.Protected guard={false}>
					<Stack.Screen name="[...unknown]" />
				</Stack.Protected>
			</Stack>
		</>
	);
}
