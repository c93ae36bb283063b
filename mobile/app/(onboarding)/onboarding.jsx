import { Screen } from '@/components/ui/Screen';

export default function OnboardingRoute() {
	return <Screen title="Perfil" />;
}
