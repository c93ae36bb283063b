import { router } from 'expo-router';
import { Paywall } from '@/components/paywall/Paywall';
import { goBack } from '@/lib/goBack';

export default function PaywallRoute() {
	return <Paywall onDecline={() => goBack('/')} onActive={() => router.dismissTo('/')} />;
}
