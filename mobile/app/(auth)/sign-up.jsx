import { Screen } from '@/components/ui/Screen';

export default function SignUpRoute() {
	return <Screen title="Crea tu cuenta" />;
}
