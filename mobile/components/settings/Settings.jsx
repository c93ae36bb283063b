import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { reloadMe, useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { subscriptionSummary } from '@/lib/planTerms';
import { ReconnectNotice } from '../calendar/ReconnectNotice';
import { MarketingSwitch } from '../marketing/MarketingSwitch';
import { AssistantStatus } from '../status/AssistantStatus';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { LinkCard } from './LinkCard';
import { NotificationSettings } from './NotificationSettings';
import { PracticeSection } from './PracticeSection';

export function Settings() {
	const me = useMe();
	const signOut = useSignOut();
	const connected = me.calendar?.status === 'connected';
	// An unsubscribe link, Google or the end of a period may have changed what is shown here.
	useFocusEffect(useCallback(() => void reloadMe(), []));

	return (
		<Screen title="Ajustes" inTabs className="gap-5 pt-2">
			{!connected && <ReconnectNotice />}
			{me.assistant.reason !== 'calendar_expired' && <AssistantStatus />}
			<LinkCard />
			<PracticeSection />
			<Section title="Servicios">
				<Row
					icon="calendar-outline"
					title="Google Calendar"
					detail={connected ? me.calendar.account : 'Sin acceso'}
					onPress={() => router.push('/settings/calendar')}
				/>
				<Row
					icon="card-outline"
					title="Suscripción"
					detail={subscriptionSummary(me)}
					onPress={() => router.push('/settings/subscription')}
				/>
			</Section>
			<NotificationSettings />
			<MarketingSwitch place="settings" />
			<Section title="Tu cuenta" note={me.email}>
				<Row
					icon="shield-checkmark-outline"
					title="Privacidad"
					onPress={() => router.push('/settings/privacy')}
				/>
				<Row
					icon="log-out-outline"
					title="Cerrar sesión"
					trailing={signOut.isPending && <Spinner />}
					onPress={() => signOut.mutate()}
				/>
				<Row
					danger
					icon="trash-outline"
					title="Eliminar cuenta"
					onPress={() => router.push('/delete-account')}
				/>
			</Section>
		</Screen>
	);
}
