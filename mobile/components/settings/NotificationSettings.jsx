import * as Linking from 'expo-linking';
import { View } from 'react-native';
import { usePush } from '@/hooks/usePush';
import { useSavedSwitch } from '@/hooks/useSavedSwitch';
import { notifyFailure } from '@/lib/notify';
import { FailureNotice, Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

const STILL_MARKED = 'Mensajes sigue marcando en rojo a quien te necesita.';

const openSystemSettings = () =>
	Linking.openSettings().catch(() => notifyFailure('No se pudieron abrir los ajustes.'));

/** Why alerts that are switched on would not reach this device. */
function Obstacle() {
	const { permission, registration, ask } = usePush();
	const notices = {
		unsupported: {
			message: `Los avisos llegan a la app del teléfono, no al navegador. ${STILL_MARKED}`,
		},
		askable: {
			message: 'Falta tu permiso para avisarte en este teléfono.',
			action: { label: 'Permitir avisos', onPress: () => ask() },
		},
		denied: {
			tone: 'warning',
			title: 'Tu teléfono bloquea los avisos',
			message: `Permítelos en los ajustes del sistema. ${STILL_MARKED}`,
			action: { label: 'Abrir ajustes del sistema', onPress: openSystemSettings },
		},
		granted: registration.isError && {
			tone: 'warning',
			message: 'No pudimos registrar este teléfono para recibir avisos.',
			action: { label: 'Reintentar', variant: 'secondary', onPress: () => registration.refetch() },
		},
	};
	return notices[permission] ? <Notice {...notices[permission]} /> : null;
}

export function NotificationSettings() {
	const { value, change, error, retry } = useSavedSwitch('notificationsEnabled');
	return (
		<View className="gap-2">
			<Section title="Avisos">
				<SwitchRow
					writes
					title="Notificaciones"
					detail="Cuando un paciente te necesita o cambia una cita cercana."
					value={value}
					onChange={change}
				/>
			</Section>
			<FailureNotice title="No se guardó el cambio" error={error} onRetry={retry} />
			{value && <Obstacle />}
		</View>
	);
}
