import { Screen } from '@/components/ui/Screen';

export default function InboxRoute() {
	return <Screen title="Mensajes" />;
}
