import { Screen } from '@/components/ui/Screen';

export default function SignInRoute() {
	return <Screen title="Inicia sesión" />;
}
