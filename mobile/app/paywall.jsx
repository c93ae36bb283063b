import { Screen } from '@/components/ui/Screen';

export default function PaywallRoute() {
	return <Screen title="Pro" />;
}
