import { router } from 'expo-router';
import { useMe } from '@/hooks/useMe';
import { subscriptionSummary } from '@/lib/planTerms';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

export function SubscriptionSettings() {
	const me = useMe();
	const { active } = me.entitlement;
	return (
		<Screen title="Suscripción" back="/settings" inTabs>
			<Card>
				<Chip label={active ? 'Activa' : 'Inactiva'} tone={active ? 'success' : 'neutral'} />
				<Text variant="title">{subscriptionSummary(me)}</Text>
				<Text className="text-muted">
					Pro incluye el asistente de WhatsApp, las citas nuevas y los recordatorios. Tu agenda y
					tus pacientes siguen aquí aunque termine.
				</Text>
			</Card>
			{!active && <Button label="Ver planes" onPress={() => router.push('/paywall')} />}
			<ManageSubscriptionButton />
			<Text variant="caption" className="px-4">
				Los cambios de plan y la cancelación se hacen en la tienda de tu teléfono.
			</Text>
		</Screen>
	);
}
