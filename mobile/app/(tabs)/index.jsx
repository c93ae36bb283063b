import { Arrival } from '@/components/arrival/Arrival';
import { ShareLinkButton } from '@/components/ShareLinkButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function AgendaRoute() {
	return (
		<Screen title="Agenda" inTabs>
			<Arrival />
			<EmptyState
				icon="calendar-outline"
				title="Sin citas"
				message="Comparte tu link y tus pacientes agendarán por WhatsApp."
			>
				<ShareLinkButton />
			</EmptyState>
		</Screen>
	);
}
