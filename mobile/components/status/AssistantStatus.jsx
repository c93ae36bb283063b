import { router } from 'expo-router';
import { useMe } from '@/hooks/useMe';
import { Notice } from '../ui/Notice';

const OBSTACLES = {
	no_entitlement: {
		message: 'Necesitas Pro para que responda, agende y envíe recordatorios.',
		action: { label: 'Activar Pro', onPress: () => router.push('/paywall') },
	},
	calendar_expired: {
		message: 'Perdimos el acceso a tu Google Calendar y no podemos agendar.',
		action: {
			label: 'Reconectar calendario',
			onPress: () => router.navigate('/settings/calendar', { withAnchor: true }),
		},
	},
};

/** Whether the assistant is taking bookings, and if not, why and what to do. */
export function AssistantStatus() {
	const { assistant } = useMe();
	if (assistant.live)
		return <Notice tone="success" message="Tu asistente está activo y recibe citas." />;
	return (
		<Notice tone="warning" title="Tu asistente no está activo" {...OBSTACLES[assistant.reason]} />
	);
}
