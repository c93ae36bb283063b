import { Paywall } from '@/components/paywall/Paywall';
import { useSession } from '@/stores/session';

// With nothing left due, the gate opens the Agenda.
const leave = () => useSession.setState({ paywallDue: false });

export default function FirstPaywallRoute() {
	return <Paywall onDecline={leave} onActive={leave} />;
}
