import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { useMe } from '@/hooks/useMe';
import { usePush } from '@/hooks/usePush';
import { accountStorage } from '@/lib/accountStorage';
import { BulletPoint } from '../ui/BulletPoint';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const ANSWERED = 'notification-request-answered';

/** Gives the reason before the system's prompt, which iOS shows only once. Settings can ask again. */
export function NotificationRequest() {
	const { notificationsEnabled } = useMe();
	const { permission, ask } = usePush();
	const answered = useQuery({ queryKey: [ANSWERED], queryFn: () => accountStorage.read(ANSWERED) });
	if (permission !== 'askable' || !notificationsEnabled || answered.data !== null) return null;

	async function dismiss() {
		await accountStorage.write(ANSWERED, true);
		await answered.refetch();
	}

	return (
		<Card>
			<BulletPoint
				icon="notifications-outline"
				title="Entérate cuando un paciente te necesite"
				text="Te avisamos si alguien pide hablar contigo, hace una pregunta clínica o cambia una cita cercana."
			/>
			<View className="flex-row flex-wrap gap-2">
				<Button label="Ahora no" variant="plain" className="grow" onPress={dismiss} />
				<Button label="Activar avisos" className="grow" onPress={() => ask(dismiss)} />
			</View>
		</Card>
	);
}
